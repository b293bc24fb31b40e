import { rmSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { CommandError, runWithConnection } from '@sunbula/runtime';
import { renderUnicodeCompact } from 'uqr';
import { expect, onTestFinished, test, vi } from 'vitest';
import { assertDatabaseIsMigrated, migrateDatabase } from '../server/src/database/migrations';
import { createEmptyDatabase, createTemporaryDatabase } from '../test/support/database';
import { createTemporaryDirectory } from '../test/support/lesson-files';
import { loadIfChanged } from './content';
import { createDatabaseIfMissing, replaceDatabaseName } from './database';
import { findLanAddress } from './network';
import { formatStartMessage } from './start-message';
import { createTestLoginIfMissing, TEST_LOGIN } from './test-logins';

test('the database, its tables and the test login are created once', async () => {
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);
  await expect(assertDatabaseIsMigrated(database.url)).rejects.toThrow('Run "npm run migrate"');
  await runWithConnection(replaceDatabaseName(database.url, 'postgres'), (client) =>
    client.query(`DROP DATABASE ${new URL(database.url).pathname.slice(1)}`),
  );
  const connectionError = await migrateDatabase(database.url).catch((error) => error);
  expect(connectionError).toBeInstanceOf(CommandError);
  expect(connectionError.message).toContain('set DATABASE_URL');

  for (let runCount = 0; runCount < 2; runCount++) {
    await createDatabaseIfMissing(database.url);
    await migrateDatabase(database.url);
    await createTestLoginIfMissing(database.url);
  }

  expect(await database.query('SELECT email FROM parent_users')).toEqual([{ email: TEST_LOGIN.email }]);
});

test('the lessons load again only after a change to a file or the curriculum, or a failed load', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const inputDirectory = createTemporaryDirectory();
  const filePath = path.join(inputDirectory, 'lesson.yaml');
  const statePath = path.join(createTemporaryDirectory(), 'state');
  const updateCurriculum = () => database.query('UPDATE lessons SET published = false');
  const load = vi.fn(updateCurriculum);
  const startDevelopment = () => loadIfChanged(database.url, [inputDirectory], load, statePath);

  const changes = [
    () => writeFileSync(filePath, ''),
    () => utimesSync(filePath, 0, 0),
    updateCurriculum,
    async () => {
      rmSync(filePath);
      load.mockRejectedValueOnce(new Error('invalid lesson'));
      await expect(startDevelopment()).rejects.toThrow('invalid lesson');
    },
  ];
  for (const applyChange of changes) {
    await applyChange();
    load.mockClear();
    await startDevelopment();
    await startDevelopment();
    expect(load).toHaveBeenCalledOnce();
  }
});

test('the network address skips loopback and virtual interfaces, and falls back to localhost', () => {
  const lo = [{ family: 'IPv4', address: '127.0.0.1', internal: true }];
  const docker0 = [{ family: 'IPv4', address: '172.17.0.1', internal: false }];
  const wlan0 = [
    { family: 'IPv6', address: 'fe80::1', internal: false },
    { family: 'IPv4', address: '192.168.1.20', internal: false },
  ];
  expect(findLanAddress({ lo, docker0, wlan0 })).toBe('192.168.1.20');
  expect(findLanAddress({ lo, docker0 })).toBe('localhost');
});

test("the QR code opens in any phone's browser, and the steps for Expo Go name the missing login", () => {
  const options = { host: '192.168.1.20', port: 8081, apiUrl: 'http://192.168.1.20:3000' };
  const message = formatStartMessage({ ...options, isLoggedIn: false });
  expect(message).toContain(renderUnicodeCompact('http://192.168.1.20:8081'));
  expect(message).toContain('npx expo login');
  expect(formatStartMessage({ ...options, isLoggedIn: true })).not.toContain('npx expo login');
});
