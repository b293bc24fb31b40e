import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rename, rmdir } from 'node:fs/promises';
import { runWithConnection } from '@sunbula/runtime';
import { expect, test } from 'vitest';
import { hashSecret } from '../../server/src/accounts/credentials';
import { MAX_SIGN_UP_COUNT } from '../../server/src/accounts/rate-limits';
import { MAX_OPEN_REQUEST_COUNT } from '../../server/src/http/client-queues';
import { createLogger } from '../../server/src/logger';
import { RECENT_GAME_RESULT_COUNT } from '../../server/src/models/game-result.model';
import { MAX_LISTED_HOME_TASK_COUNT } from '../../server/src/models/home-task.model';
import { MAX_SESSION_SOCKET_COUNT } from '../../server/src/realtime/leaderboard-socket';
import { MAX_PACKETS_PER_MINUTE } from '../../server/src/realtime/packet-limit';
import { TEST_PASSWORD } from '../support/api-client';
import { createScenario, startFileServer } from './fixture';
import { createPopulatedFamily } from './route-table';
import { connectSocket } from './socket-client';

const logLines: string[] = [];
const logger = createLogger('warn', { write: (line) => logLines.push(line) });
const { server, database } = await startFileServer({ logger, poolSize: 6, trustedProxies: ['loopback'] });

async function createSubscription() {
  const { api, family, child } = await createScenario(server);
  const [challenge] = await api.get(`/challenges?childId=${child.id}`);
  return { token: family.token, subscription: { challengeId: challenge.id, childId: child.id } };
}

test('a file is served while password hashes wait', async () => {
  const clipUrl = server.url + (await server.addMediaFile('clip.mp3', 'audio'));
  await (await fetch(clipUrl)).text();
  let pendingCount = 80;
  const hashes = Array.from({ length: pendingCount }, () =>
    hashSecret(TEST_PASSWORD).then(() => pendingCount--),
  );
  expect(await (await fetch(clipUrl)).text()).toBe('audio');
  // Two hashes finish per turn of the event loop at most, however slow the machine is.
  expect(pendingCount).toBeGreaterThan(4);
  await Promise.all(hashes);
});

test("one client's blocked requests leave connections for the others, and its excess is refused", async () => {
  const [{ api, id }, neighbour] = [await server.createFamily(), await server.createFamily()];
  const lockClient = await database.pool.connect();
  await lockClient.query('BEGIN');
  await lockClient.query('SELECT FROM families WHERE id = $1 FOR UPDATE', [id]);
  const responses = Array.from({ length: MAX_OPEN_REQUEST_COUNT + 1 }, () =>
    api.sendRequest('PATCH', '/family', { language: 'en' }),
  );
  try {
    expect(await Promise.race(responses)).toMatchObject({ status: 429, error: { code: 'rateLimited' } });
    expect(await neighbour.api.get('/children')).toEqual([]);
  } finally {
    await lockClient.query('ROLLBACK');
    lockClient.release();
  }
  expect((await Promise.all(responses)).filter(({ error }) => error)).toHaveLength(1);
});

test("a write that an editor's open transaction blocks gives up its connection", async () => {
  const { api, childId, homeTask } = await createPopulatedFamily(server);
  await database.query('DELETE FROM home_task_entries');
  await runWithConnection(database.url, async (client) => {
    await client.query(`BEGIN; DELETE FROM steps WHERE kind = 'homeTask'; DELETE FROM challenges`);
    await expect(api.put('/home-tasks', homeTask)).rejects.toThrow('503');
    await expect(api.get(`/challenges?childId=${childId}`)).rejects.toThrow('503');
  });
  expect(logLines.filter((line) => /lock timeout.*Request failed/.test(line))).toHaveLength(2);
});

test('a socket that exceeds the packet limit is closed', async () => {
  const { token, subscription } = await createSubscription();
  const { socket, subscribe } = await connectSocket(server.url, token);
  for (let count = 0; count < MAX_PACKETS_PER_MINUTE / 2; count++)
    expect(await subscribe(subscription)).toEqual({ data: null });
  for (let count = 0; count < 2 * MAX_PACKETS_PER_MINUTE; count++)
    socket.emit('leaderboard:subscribe', subscription);
  await once(socket, 'disconnect');
  expect(await (await connectSocket(server.url, token)).subscribe(subscription)).toEqual({ data: null });
});

test('a session has a limited number of subscribed sockets', async () => {
  const { token, subscription } = await createSubscription();
  const results = await Promise.all(
    Array.from({ length: MAX_SESSION_SOCKET_COUNT + 1 }, async () =>
      (await connectSocket(server.url, token)).subscribe(subscription),
    ),
  );
  expect(results.flatMap(({ error }) => error?.code ?? [])).toEqual(['rateLimited']);
});

test.each([
  ['192.0.2.1', '198.51.100.7, ::ffff:192.0.2.1', '192.0.2.2'],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', '2001:db8:0:2::1'],
])(
  'sign-ups that a proxy forwards for %s share a limit with "%s" and not with %s',
  async (address, sameAddress, otherAddress) => {
    async function signUpFrom(forwardedFor: string): Promise<number> {
      const response = await fetch(`${server.url}/auth/signup`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
        body: JSON.stringify({
          email: `${randomUUID()}@example.test`,
          password: TEST_PASSWORD,
          displayName: 'أب',
        }),
      });
      return response.status;
    }
    await database.query('DELETE FROM rate_limits');
    await signUpFrom(address);
    await database.query('UPDATE rate_limits SET points = $1', [MAX_SIGN_UP_COUNT - 1]);
    expect([
      await signUpFrom(address),
      await signUpFrom(sameAddress),
      await signUpFrom(otherAddress),
    ]).toEqual([201, 429, 201]);
  },
);

test("long lists are cut, but keep each floor's best result and the tasks that wait for the parent", async () => {
  const { api, child, lesson } = await createScenario(server);
  await database.query(
    `INSERT INTO game_results (child_id, game_id, floor, stars, score, played_at)
     SELECT $1, 'letters', 1, CASE number WHEN 1 THEN 3 ELSE 1 END, 50, to_timestamp(number)
     FROM generate_series(1, 300) number`,
    [child.id],
  );
  await database.query(
    `WITH task AS (
       INSERT INTO steps (lesson_id, sort_order, kind, payload)
       SELECT $2, generate_series(1, 300), 'homeTask', '{"instruction": "قس"}' RETURNING id, sort_order
     )
     INSERT INTO home_task_entries (child_id, step_id, state, created_at)
     SELECT $1, id, CASE sort_order WHEN 1 THEN 'done' ELSE 'todo' END, to_timestamp(sort_order) FROM task`,
    [child.id, lesson.id],
  );
  const results = await api.get(`/game-results?childId=${child.id}`);
  expect([results.length, results[0].stars]).toEqual([RECENT_GAME_RESULT_COUNT + 1, 3]);
  const tasks = await api.get(`/home-tasks?childId=${child.id}`);
  expect([tasks.length, tasks.at(-1).state]).toEqual([MAX_LISTED_HOME_TASK_COUNT, 'done']);
});

test('/health and the log report a media directory that vanishes or is replaced by an empty one', async () => {
  const { api, mediaDirectory } = server;
  await rename(mediaDirectory, `${mediaDirectory}.moved`);
  await api.get('/health');
  expect(await api.get('/health')).toEqual({ status: 'degraded', media: 'unreadable' });
  expect(logLines.filter((line) => line.includes('The media directory is unavailable'))).toHaveLength(1);
  await mkdir(mediaDirectory);
  expect(await api.get('/health')).toEqual({ status: 'degraded', media: 'empty' });
  await rmdir(mediaDirectory);
  await rename(`${mediaDirectory}.moved`, mediaDirectory);
  expect(await api.get('/health')).toEqual({ status: 'ok', media: 'ok' });
});
