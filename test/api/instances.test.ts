import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { runWithConnection } from '@sunbula/runtime';
import { afterAll, expect, test } from 'vitest';
import { replaceDatabaseName } from '../../dev/database';
import { MAX_PASSWORD_FAILURE_COUNT } from '../../server/src/accounts/rate-limits';
import { createLogger } from '../../server/src/logger';
import { buildAnswer, createApiClient } from '../support/api-client';
import { CORRECT_ANSWER } from '../support/lessons';
import { SERVER_SOURCE_ARGUMENTS, spawnServer } from '../support/server-process';
import { createScenario, startFileServer } from './fixture';
import { connectSocket, SOCKET_POLL_OPTIONS } from './socket-client';

const { server, database } = await startFileServer({ logger: createLogger('silent') });
const settings = { DATABASE_URL: database.url, SMTP_URL: server.smtp.url };
const secondInstance = await spawnServer(SERVER_SOURCE_ARGUMENTS, settings);
const secondApi = createApiClient(secondInstance.url);
afterAll(() => secondInstance.stop());

async function subscribeOnSecondInstance({ api, family, child }, token = family.token) {
  const [challenge] = await api.get(`/challenges?childId=${child.id}`);
  const connection = await connectSocket(secondInstance.url, token);
  await connection.subscribe({ challengeId: challenge.id, childId: child.id });
  return connection;
}

test('an answer sent to one instance updates a leaderboard open on the other', async () => {
  const scenario = await createScenario(server);
  const { updates } = await subscribeOnSecondInstance(scenario);
  await scenario.attempt.sendAnswers([buildAnswer(scenario.stepIds[0], CORRECT_ANSWER)]);
  await expect.poll(() => updates.at(-1)?.entries, SOCKET_POLL_OPTIONS).toMatchObject([{ points: 10 }]);
});

test('sign-out disconnects the sockets of that session only, and account deletion all others', async () => {
  const scenario = await createScenario(server);
  const { email, password } = scenario.family;
  const { token } = await server.api.post('/auth/signin', { email, password });
  const { socket } = await subscribeOnSecondInstance(scenario);
  const { socket: otherSocket } = await subscribeOnSecondInstance(scenario, token);

  await scenario.api.post('/auth/signout');
  await expect.poll(() => socket.connected, SOCKET_POLL_OPTIONS).toBe(false);
  expect(otherSocket.connected).toBe(true);

  await createApiClient(server.url, token).delete('/family', { password });
  await expect.poll(() => otherSocket.connected, SOCKET_POLL_OPTIONS).toBe(false);
});

test("a password reset disconnects the family's sockets", async () => {
  const scenario = await createScenario(server);
  const { email, password } = scenario.family;
  const { socket } = await subscribeOnSecondInstance(scenario);

  await server.api.post('/auth/reset', { email });
  const [code] = (await server.smtp.takeMail(email)).text.match(/\d{6}/);
  await server.api.post('/auth/reset/confirm', { email, code, password });

  await expect.poll(() => socket.connected, SOCKET_POLL_OPTIONS).toBe(false);
});

test('the rate limit counts the failures of both instances', async () => {
  const { email, password } = await server.createFamily();
  const clients = [server.api, secondApi];
  for (let count = 0; count < MAX_PASSWORD_FAILURE_COUNT; count++)
    await clients[count % 2].sendRequest('POST', '/auth/signin', { email, password: 'incorrect' });
  for (const client of clients)
    expect((await client.sendRequest('POST', '/auth/signin', { email, password })).status).toBe(429);
});

test('updates between instances resume each time the database connections are dropped', async () => {
  const scenario = await createScenario(server, { grade: 3 });
  await scenario.attempt.sendAnswers([buildAnswer(scenario.stepIds[0], CORRECT_ANSWER)]);
  const { updates } = await subscribeOnSecondInstance(scenario);

  for (const avatarId of ['avatar-2', 'avatar-3']) {
    await database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'sunbula'`,
    );
    await expect
      .poll(
        async () => {
          await scenario.api.sendRequest('PATCH', `/children/${scenario.child.id}`, { avatarId });
          return updates.at(-1)?.entries;
        },
        { ...SOCKET_POLL_OPTIONS, interval: 250 },
      )
      .toMatchObject([{ avatarId }]);
  }
});

test('requests get 503 while the database refuses connections, and succeed afterwards', async () => {
  const { api, attempt, stepIds } = await createScenario(server);
  const answers = [buildAnswer(stepIds[0], CORRECT_ANSWER)];
  const name = new URL(database.url).pathname.slice(1);

  await runWithConnection(replaceDatabaseName(database.url, 'postgres'), async (client) => {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
      [name],
    );
    try {
      await expect
        .poll(async () => (await api.sendRequest('GET', '/health')).status, SOCKET_POLL_OPTIONS)
        .toBe(503);
      await expect(attempt.sendAnswers(answers)).rejects.toThrow('503 unavailable');
    } finally {
      await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    }
  });

  expect(await attempt.sendAnswers(answers)).toEqual(['stored']);
});

test('SIGTERM lets a request in progress finish', async () => {
  const { email, password } = await server.createFamily();
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = createRequest(`${secondInstance.url}/auth/signin`, { method: 'POST', headers });
  await once(request, 'continue');

  const exitCode = secondInstance.stop('SIGTERM');
  await expect
    .poll(() => secondApi.get('/health').catch(() => 'refused'), SOCKET_POLL_OPTIONS)
    .toBe('refused');
  const [response] = await once(request.end(JSON.stringify({ email, password })), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

// Without `exec` in the script, npm signals only the shell, and dash leaves the server running.
test('SIGTERM to `npm start` stops the server', async () => {
  await import('../../server/build');
  const instance = await spawnServer(['start', '--silent'], settings, 'npm');
  expect(await instance.stop('SIGTERM')).toBe(0);
  await expect(fetch(`${instance.url}/health`)).rejects.toThrow();
});

test('the server names each missing setting, without a stack trace', async () => {
  const failure = await spawnServer(SERVER_SOURCE_ARGUMENTS, {
    ...settings,
    SMTP_URL: '',
    MAIL_FROM: '',
  }).catch(String);
  expect(failure).toMatch(/code 1.*SMTP_URL: must be set.*MAIL_FROM: must be set/s);
  expect(failure).not.toMatch(/^\s+at /m);
});

test.each([
  ['SMTP_URL', server.smtp.url],
  ['DATABASE_URL', database.url],
])('an unescaped password in %s is reported by name and not printed', async (name, validUrl) => {
  const { protocol, host } = new URL(validUrl);
  const invalidSettings = { ...settings, [name]: `${protocol}//user:secret#1@${host}` };
  const failure = await spawnServer(SERVER_SOURCE_ARGUMENTS, invalidSettings).catch(String);
  expect(failure).toContain(name);
  expect(failure).toContain('percent-encode');
  expect(failure).not.toMatch(/secret|^\s+at /m);
});
