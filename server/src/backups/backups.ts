import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { CommandError, runWithConnection, runWithMediaLock, STARTER_MEDIA_DIRECTORY } from '@sunbula/runtime';
import type pg from 'pg';
import * as tar from 'tar';
import { migrateDatabase } from '../database/migrations';
import { runPostgresProgram } from './postgres-program';

const DUMP_FILE_NAME = 'sunbula.dump';
const MEDIA_FILE_NAME = 'media.tar';

interface Installation {
  DATABASE_URL: string;
  MEDIA_DIRECTORY: string;
}

/** Rejects for a database that is not Sunbula's. */
async function describeDatabase(client: pg.Client): Promise<string> {
  const { rows } = await client.query<{ count: string }>('SELECT count(*) FROM families');
  return `database "${client.database}" (families: ${rows[0]?.count})`;
}

function rethrowFileError(error: NodeJS.ErrnoException): never {
  throw error.syscall || error.code?.startsWith('TAR_')
    ? new CommandError(error.message, { cause: error })
    : error;
}

/** The dump comes first: media added meanwhile is harmless, and the lock keeps the content tools from deleting any. */
async function writeBackupFiles(client: pg.Client, installation: Installation, outputDirectory: string) {
  await mkdir(path.dirname(outputDirectory), { recursive: true });
  // Only the owner can read this directory, and it gets its name once it is complete.
  const partialDirectory = await mkdtemp(`${outputDirectory}.partial-`);
  try {
    await runWithMediaLock(client, async () => {
      const dumpPath = path.join(partialDirectory, DUMP_FILE_NAME);
      await runPostgresProgram('pg_dump', installation.DATABASE_URL, [
        '--format=custom',
        `--file=${dumpPath}`,
      ]);
      const file = path.join(partialDirectory, MEDIA_FILE_NAME);
      await tar.create({ file, cwd: installation.MEDIA_DIRECTORY, follow: true, strict: true }, ['.']);
    });
    await rename(partialDirectory, outputDirectory);
  } finally {
    await rm(partialDirectory, { recursive: true, force: true });
  }
}

/** Writes the database and the media directory to `outputDirectory`, and describes the database. */
export async function createBackup(installation: Installation, outputDirectory: string): Promise<string> {
  const { DATABASE_URL, MEDIA_DIRECTORY } = installation;
  if ((outputDirectory + path.sep).startsWith(MEDIA_DIRECTORY + path.sep))
    throw new CommandError(
      `${outputDirectory} is inside MEDIA_DIRECTORY, which anyone can download. Choose another directory.`,
    );
  if (existsSync(outputDirectory) && (await readdir(outputDirectory).catch(rethrowFileError)).length > 0)
    throw new CommandError(`${outputDirectory} is not empty. Choose a new directory.`);
  if ((await readdir(MEDIA_DIRECTORY)).length === 0)
    console.warn(`Warning: MEDIA_DIRECTORY ${MEDIA_DIRECTORY} is empty.`);

  return runWithConnection(DATABASE_URL, async (client) => {
    const description = await describeDatabase(client);
    await writeBackupFiles(client, installation, outputDirectory).catch(rethrowFileError);
    return description;
  });
}

async function assertDatabaseIsEmpty(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(`SELECT FROM pg_tables WHERE schemaname = 'public'`);
  if (!rowCount) return;
  throw new CommandError(
    `Database "${client.database}" is not empty, and a restore overwrites nothing. Create a new database and set DATABASE_URL to it.`,
  );
}

/** The database comes last and in one transaction, so that a failed restore can be repeated. */
export async function restoreBackup(
  { DATABASE_URL, MEDIA_DIRECTORY }: Installation,
  backupDirectory: string,
): Promise<string> {
  const missingName = [DUMP_FILE_NAME, MEDIA_FILE_NAME].find(
    (name) => !existsSync(path.join(backupDirectory, name)),
  );
  if (missingName) throw new CommandError(`${backupDirectory} is not a backup: it has no ${missingName}.`);
  await runWithConnection(DATABASE_URL, assertDatabaseIsEmpty);

  await tar
    .extract({
      file: path.join(backupDirectory, MEDIA_FILE_NAME),
      cwd: MEDIA_DIRECTORY,
      strict: true,
      // The repository's own files belong to the installed release, which may be newer than the backup.
      keep: MEDIA_DIRECTORY === STARTER_MEDIA_DIRECTORY,
    })
    .catch(rethrowFileError);
  const dumpPath = path.join(backupDirectory, DUMP_FILE_NAME);
  // A new PostgreSQL server lacks the editors' roles.
  await runPostgresProgram('pg_restore', DATABASE_URL, [
    '--no-owner',
    '--no-privileges',
    '--single-transaction',
    dumpPath,
  ]);
  await migrateDatabase(DATABASE_URL);
  return runWithConnection(DATABASE_URL, describeDatabase);
}
