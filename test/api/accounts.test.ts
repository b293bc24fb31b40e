import { afterEach, describe, expect, test } from 'vitest';
import { RESET_CODE_LIFETIME_MINUTES } from '../../server/src/controllers/password-reset.controller';
import { createLogger } from '../../server/src/lib/logger';
import { MAX_PASSWORD_FAILURE_COUNT, MAX_RESET_MAIL_COUNT } from '../../server/src/lib/rate-limits';
import { buildChildRequest, TEST_PASSWORD } from '../support/api-client';
import { MAIL_FROM } from '../support/server';
import { startFileServer } from './fixture';
import { PIN_HASH } from './route-table';
import { dumpTables } from './table-dump';

const logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const { server, database, clock } = await startFileServer({ logger });
afterEach(() => delete clock.now);

const NEW_PASSWORD = 'new-password';
const signIn = (email, password) => server.api.sendRequest('POST', '/auth/signin', { email, password });
const confirmReset = (email, code) =>
  server.api.sendRequest('POST', '/auth/reset/confirm', { email, code, password: NEW_PASSWORD });

async function requestResetCode(email: string): Promise<string> {
  await server.api.post('/auth/reset', { email });
  return (await server.smtp.takeMail(email)).text.match(/\d{6}/)[0];
}

describe('sessions', () => {
  test('an email matches whatever its case, spacing and direction marks', async () => {
    const family = await server.createFamily({ email: 'Umm.Yusuf@Example.test' });
    expect((await signIn(' \u200fUMM.yusuf@example.test ', TEST_PASSWORD)).data.family.id).toBe(family.id);
    await expect(server.createFamily({ email: 'umm.yusuf@example.test' })).rejects.toThrow('409 emailTaken');
  });

  test('an incorrect password and an unknown email give the same error', async () => {
    const { email } = await server.createFamily();
    const expected = {
      status: 401,
      error: { code: 'invalidCredentials', message: 'Wrong email or password' },
    };
    expect(await signIn(email, 'incorrect')).toMatchObject(expected);
    expect(await signIn('unknown@example.test', TEST_PASSWORD)).toMatchObject(expected);
  });

  test('signing out revokes only that token', async () => {
    const { api, email, id } = await server.createFamily();
    await signIn(email, TEST_PASSWORD);
    await api.post('/auth/signout');
    expect((await api.sendRequest('GET', '/family')).status).toBe(401);
    expect(await database.query('SELECT FROM sessions WHERE family_id = $1', [id])).toHaveLength(1);
  });

  test('setting the PIN needs the password', async () => {
    const { api, password } = await server.createFamily();
    expect(
      (await api.sendRequest('PUT', '/family/pin', { pinHash: PIN_HASH, password: 'incorrect' })).status,
    ).toBe(403);
    expect((await api.get('/family')).pinHash).toBeNull();
    expect((await api.put('/family/pin', { pinHash: PIN_HASH, password })).pinHash).toBe(PIN_HASH);
  });

  test('failures lock one account, not its neighbours, until a password reset', async () => {
    const { email } = await server.createFamily();
    const neighbour = await server.createFamily();
    for (let count = 0; count < MAX_PASSWORD_FAILURE_COUNT; count++)
      expect((await signIn(email, 'incorrect')).status).toBe(401);

    const { status, headers } = await signIn(email, TEST_PASSWORD);
    expect(status).toBe(429);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await signIn(neighbour.email, TEST_PASSWORD)).status).toBe(200);

    await confirmReset(email, await requestResetCode(email));
    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test('the database holds no plain secret and the log no personal data', async () => {
    const { api, email, token, password, createChild } = await server.createFamily();
    const child = await createChild();
    await api.get(`/children/${child.id}/progress`);

    const storedText = JSON.stringify(await dumpTables(database));
    expect(storedText).toContain('$argon2id$');
    for (const secret of [token, password]) expect(storedText).not.toContain(secret);
    await expect.poll(() => logLines.join()).toContain('"route":"/children/:id/progress"');
    for (const value of [email, token, password, child.id, child.firstName, '127.0.0.1'])
      expect(logLines.join()).not.toContain(value);
  });
});

describe('password reset', () => {
  test.each([
    ['ar', 'رمز تغيير كلمة المرور في سنبلة'],
    ['en', 'Your Sunbula password reset code'],
  ])('the mail is in the language %s', async (language, subject) => {
    const { email } = await server.createFamily({ language });
    await server.api.post('/auth/reset', { email });
    expect(await server.smtp.takeMail(email)).toMatchObject({ from: MAIL_FROM, subject });
  });

  test('a code works once, in Arabic-Indic digits too, and revokes every session', async () => {
    const { api, email } = await server.createFamily();
    const code = await requestResetCode(email);

    expect(
      (
        await confirmReset(
          email,
          code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
        )
      ).status,
    ).toBe(200);

    expect((await confirmReset(email, code)).error.code).toBe('invalidResetCode');
    expect((await api.sendRequest('GET', '/family')).status).toBe(401);
    expect((await signIn(email, TEST_PASSWORD)).status).toBe(401);
    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i incorrect guesses the code gives %i', async (guessCount, expectedStatus) => {
    const { email } = await server.createFamily();
    const code = await requestResetCode(email);
    const incorrectCode = code === '000000' ? '111111' : '000000';
    await Promise.all(Array.from({ length: guessCount }, () => confirmReset(email, incorrectCode)));
    expect((await confirmReset(email, code)).status).toBe(expectedStatus);
  });

  test('a code expires', async () => {
    const { email } = await server.createFamily();
    const code = await requestResetCode(email);
    clock.now = new Date(Date.now() + RESET_CODE_LIFETIME_MINUTES * 60_000);
    expect((await confirmReset(email, code)).status).toBe(400);
  });

  test('an unknown email and a request over the limit succeed without effect', async () => {
    const { email } = await server.createFamily();
    let lastCode;
    for (let count = 0; count < MAX_RESET_MAIL_COUNT; count++) lastCode = await requestResetCode(email);

    expect(await server.api.post('/auth/reset', { email })).toBeNull();
    expect(await server.api.post('/auth/reset', { email: 'unknown@example.test' })).toBeNull();
    expect((await confirmReset(email, lastCode)).status).toBe(200);
    expect(server.smtp.messages).toEqual([]);
  });
});

describe('nicknames', async () => {
  const { api, createChild } = await server.createFamily();
  await (await server.createFamily()).createChild({ nickname: 'أَسَد Max' });
  const child = await createChild({ nickname: 'قمر الليل' });

  test.each([
    ['اســد MAX', 409, 'nicknameTaken'],
    ['shit', 422, 'nicknameBlocked'],
    ['سلمى ٢٠', 422, 'nicknameContainsFirstName'],
  ])('%s is rejected with %i', async (nickname, status, code) => {
    const expected = { status, error: { code, message: 'Choose another nickname' } };
    expect(await api.sendRequest('POST', '/children', buildChildRequest({ nickname }))).toMatchObject(
      expected,
    );
    expect(await api.sendRequest('PATCH', `/children/${child.id}`, { nickname })).toMatchObject(expected);
  });

  test('a first name cannot change to a word of the nickname', async () => {
    expect((await api.sendRequest('PATCH', `/children/${child.id}`, { firstName: 'قمر' })).status).toBe(422);
  });
});
