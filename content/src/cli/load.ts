import { parseArgs } from 'node:util';
import { loadContent } from '../load/load-content';
import { runCommand } from './run-command';
import { readDatabaseUrl, readMediaDirectory } from './settings';

await runCommand(async () => {
  parseArgs({ options: {} });
  const mediaDirectory = readMediaDirectory();
  const { written, unchanged, skipped, unpublished } = await loadContent(readDatabaseUrl(), {
    mediaDirectory,
  });
  for (const path of skipped) console.log(`Skipped ${path}: an editor changed it in the database.`);
  for (const path of unpublished) console.log(`Unpublished ${path}: the file no longer exists.`);
  console.log(
    `Lessons: ${written.length} written, ${unchanged.length} unchanged, ${skipped.length} skipped.`,
  );
});
