import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  CommandError,
  commonSettingsSchema,
  PROJECT_DIRECTORY,
  readSettings,
  resolveArgumentPath,
  runCommand,
} from '@sunbula/runtime';
import { lightFormat } from 'date-fns/lightFormat';
import { createBackup } from './backups/backups';

await runCommand(async () => {
  const defaultDirectory = path.join(
    PROJECT_DIRECTORY,
    'backups',
    lightFormat(new Date(), 'yyyy-MM-dd-HHmmss'),
  );
  const [directory = defaultDirectory, extraArgument] = parseArgs({ allowPositionals: true }).positionals;
  if (extraArgument) throw new CommandError('Usage: npm run backup -- [DIRECTORY]');
  const settings = readSettings(commonSettingsSchema);
  const description = await createBackup(settings, resolveArgumentPath(directory));
  console.log(`Backed up ${description} and ${settings.MEDIA_DIRECTORY} to ${directory}`);
});
