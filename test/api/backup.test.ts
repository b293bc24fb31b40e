import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createBackup, restoreBackup } from '../../server/src/backups/backups';
import { buildAnswer, createApiClient } from '../support/api-client';
import { createEmptyDatabase } from '../support/database';
import { createTemporaryDirectory } from '../support/lesson-files';
import { CORRECT_ANSWER } from '../support/lessons';
import { startTestServer } from '../support/server';
import { startFileServer } from './fixture';
import { createPopulatedFamily } from './route-table';
import { dumpTables } from './table-dump';

const { server, database } = await startFileServer();
const family = await createPopulatedFamily(server);
const clipUrl = await server.addMediaFile('تسجيل المعلمة.mp3', 'audio'.repeat(1000));
const settings = { DATABASE_URL: database.url, MEDIA_DIRECTORY: server.mediaDirectory };

async function runScript(name: string, directory: string, environment: object): Promise<string> {
  const env = { ...process.env, ...environment };
  return (await promisify(execFile)('npm', ['run', name, '--', directory], { env })).stdout;
}

test('a backup of a running server restores its rows, sessions and media on another one', async () => {
  const backupDirectory = path.join(createTemporaryDirectory(), 'nightly backup');
  expect(await runScript('backup', backupDirectory, settings)).toContain('(families: 1)');
  expect(statSync(backupDirectory).mode & 0o077).toBe(0);

  const [newDatabase, mediaDirectory] = [await createEmptyDatabase(), createTemporaryDirectory()];
  await runScript('restore', backupDirectory, {
    DATABASE_URL: newDatabase.url,
    MEDIA_DIRECTORY: mediaDirectory,
  });
  const restoredRows = await dumpTables(newDatabase);
  const newServer = await startTestServer({ createDatabase: async () => newDatabase, mediaDirectory });
  onTestFinished(newServer.close);

  expect(restoredRows).toEqual(await dumpTables(database));
  expect(await (await fetch(newServer.url + clipUrl)).text()).toBe('audio'.repeat(1000));
  const batch = { attemptId: family.attemptId, answers: [buildAnswer(family.stepId, CORRECT_ANSWER)] };
  expect(await createApiClient(newServer.url, family.token).post('/answers', batch)).toMatchObject({
    results: [{ status: 'stored' }],
  });
});

test('a wrong database, an unsafe directory or a damaged backup is named, and changes no database', async () => {
  const emptyDatabase = await createEmptyDatabase();
  onTestFinished(emptyDatabase.drop);
  const emptySettings = { DATABASE_URL: emptyDatabase.url, MEDIA_DIRECTORY: createTemporaryDirectory() };
  const directory = createTemporaryDirectory();

  await expect(createBackup({ ...settings, DATABASE_URL: emptyDatabase.url }, directory)).rejects.toThrow(
    'not migrated',
  );
  await expect(createBackup(settings, path.join(server.mediaDirectory, 'a'))).rejects.toThrow(
    'inside MEDIA_DIRECTORY',
  );
  await expect(restoreBackup(emptySettings, directory)).rejects.toThrow('is not a backup');
  await createBackup(settings, directory);
  await expect(createBackup(settings, directory)).rejects.toThrow('is not empty');
  await expect(restoreBackup(settings, directory)).rejects.toThrow('a restore overwrites nothing');

  for (const filePath of readdirSync(directory).map((name) => path.join(directory, name))) {
    const bytes = readFileSync(filePath);
    truncateSync(filePath, Math.floor(bytes.length / 2));
    await expect(restoreBackup(emptySettings, directory), filePath).rejects.toThrow(
      /Truncated|pg_restore failed/,
    );
    writeFileSync(filePath, bytes);
  }
  expect(await dumpTables(emptyDatabase)).toEqual({});
});
