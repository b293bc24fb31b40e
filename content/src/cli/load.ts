import { parseArgs } from 'node:util';
import { readDatabaseUrl, readMediaDirectory, runCommand } from '@sunbula/runtime';
import { loadContent } from '../load/load-content';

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
