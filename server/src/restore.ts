import { parseArgs } from 'node:util';
import {
  CommandError,
  commonSettingsSchema,
  readSettings,
  resolveArgumentPath,
  runCommand,
} from '@sunbula/runtime';
import { restoreBackup } from './backups/backups';

await runCommand(async () => {
  const [directory, extraArgument] = parseArgs({ allowPositionals: true }).positionals;
  if (!directory || extraArgument) throw new CommandError('Usage: npm run restore -- DIRECTORY');
  const settings = readSettings(commonSettingsSchema);
  const description = await restoreBackup(settings, resolveArgumentPath(directory));
  console.log(`Restored ${description} and ${settings.MEDIA_DIRECTORY}. Next, run npm run content:load.`);
});
