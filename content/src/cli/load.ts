import { parseArgs } from 'node:util';
import { loadContent } from '../load/load-content';
import { readEnvironment } from './environment';
import { runCommand } from './run-command';

await runCommand(async () => {
  parseArgs({ options: {} });
  const { databaseUrl, mediaDirectory } = readEnvironment();
  const { written, unchanged, skipped, unpublished } = await loadContent(databaseUrl, { mediaDirectory });
  for (const path of skipped) console.log(`Skipped ${path}: an editor changed it in the database.`);
  for (const path of unpublished) console.log(`Unpublished ${path}: the file no longer exists.`);
  console.log(
    `Lessons: ${written.length} written, ${unchanged.length} unchanged, ${skipped.length} skipped.`,
  );
});
