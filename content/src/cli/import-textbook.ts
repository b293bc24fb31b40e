import path from 'node:path';
import { runWithDatabase } from '../database';
import { formatReport, parseImportArguments, USAGE } from '../textbook-import/command-line';
import { importTextbook } from '../textbook-import/import-textbook';
import { runCommand } from './run-command';
import { readDatabaseUrl, readMediaDirectory } from './settings';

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
  // npm runs a script in the project's root; INIT_CWD is where the command was typed.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', options.filePath);
  const mediaDirectory = readMediaDirectory();
  const report = await runWithDatabase(readDatabaseUrl(), (client) =>
    importTextbook(client, { ...options, filePath, mediaDirectory, onProgress: printProgress }),
  );
  console.log(formatReport(report, options.pageOffset));
});
