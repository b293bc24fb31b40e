import {
  readDatabaseUrl,
  readMediaDirectory,
  resolveArgumentPath,
  runCommand,
  runWithConnection,
} from '@sunbula/runtime';
import { formatReport, parseImportArguments, USAGE } from '../textbook-import/command-line';
import { importTextbook } from '../textbook-import/import-textbook';

const LOGGED_PAGE_INTERVAL = 10;

function printProgress(completedCount: number, pageCount: number): void {
  const line = `Page ${completedCount} of ${pageCount}`;
  if (completedCount === pageCount) console.log(line);
  else if (process.stdout.isTTY) process.stdout.write(`${line}\r`);
  else if (completedCount === 1 || completedCount % LOGGED_PAGE_INTERVAL === 0) console.log(line);
}

await runCommand(async () => {
  const options = parseImportArguments(process.argv.slice(2));
  if (!options) return console.log(USAGE);
  const filePath = resolveArgumentPath(options.filePath);
  const pageListPath = options.pageListPath && resolveArgumentPath(options.pageListPath);
  const mediaDirectory = readMediaDirectory();
  const report = await runWithConnection(readDatabaseUrl(), (client) =>
    importTextbook(client, { ...options, filePath, pageListPath, mediaDirectory, onProgress: printProgress }),
  );
  console.log(formatReport(report));
});
