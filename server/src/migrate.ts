import { readSettings, runCommand } from '@sunbula/runtime';
import { settingsSchema } from './config/settings';
import { migrateDatabase } from './database/migrations';

await runCommand(async () => {
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }));
  const names = await migrateDatabase(DATABASE_URL);
  console.log(names.length === 0 ? 'The database is up to date.' : `Applied ${names.join(', ')}.`);
});
