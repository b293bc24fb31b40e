import { exec } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { CommandError, PROJECT_DIRECTORY, runWithConnection } from '@sunbula/runtime';
import { computeHash } from '../content/src/hash';
import { writeOutputFile } from '../content/src/rendering/output-directory';

const LOAD_STATE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/sunbula/content-load');

/** Runs the loader and returns its report. */
export async function loadStarterContent(databaseUrl: string, mediaDirectory: string): Promise<string> {
  const { stdout } = await promisify(exec)('npm run --silent content:load', {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
  }).catch((error: Error & { stdout: string }) => {
    throw new CommandError(`${error.stdout}${error.message}`);
  });
  return stdout.trim();
}

function hashModificationTimes(directories: string[]): string {
  const filePaths = directories
    .filter(existsSync)
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) => path.join(directory, name)),
    );
  return computeHash(filePaths.map((filePath) => `${filePath} ${statSync(filePath).mtimeMs}`).join('\n'));
}

/** The table's OID tells a recreated or restored database from one with the same version. */
async function readCatalogState(databaseUrl: string): Promise<string> {
  const { rows } = await runWithConnection(databaseUrl, (client) =>
    client.query('SELECT tableoid, version FROM catalog_version'),
  );
  return JSON.stringify(rows);
}

/**
 * Calls `load` unless the files in `inputDirectories` and the database's curriculum are as its last call left
 * them. `npm ci` deletes the default `statePath`, so changed dependencies cause a load too.
 */
export async function loadIfChanged(
  databaseUrl: string,
  inputDirectories: string[],
  load: () => Promise<void>,
  statePath = LOAD_STATE_PATH,
): Promise<void> {
  // The files are hashed before the load, so that an edit during it is loaded at the next start.
  const inputHash = hashModificationTimes(inputDirectories);
  const computeState = async () =>
    computeHash(databaseUrl + inputHash + (await readCatalogState(databaseUrl)));
  if (existsSync(statePath) && readFileSync(statePath, 'utf8') === (await computeState())) return;
  await load();
  writeOutputFile(statePath, await computeState());
}
