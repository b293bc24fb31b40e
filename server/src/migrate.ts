import { readSettings, settingsSchema } from './config/settings';
import { runCommand } from './lib/command';
import { migrateDatabase } from './lib/migrations';

await runCommand(async () => {
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }));
  const names = await migrateDatabase(DATABASE_URL);
  console.log(names.length === 0 ? 'The database is up to date.' : `Applied ${names.join(', ')}.`);
});
