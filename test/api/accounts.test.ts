import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { MAX_RESET_MAIL_COUNT } from '@sunbula/core';
import { afterEach, describe, expect, test } from 'vitest';
import { createLogger } from '../../server/src/logger';
import {
  MAX_PASSWORD_FAILURE_COUNT,
  RESET_CODE_LIFETIME_MINUTES,
} from '../../server/src/accounts/rate-limits';
import { expireSessions } from '../../server/src/models/session.model';
import { buildAnswer, createApiClient, TEST_PASSWORD } from '../support/api-client';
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
const confirmReset = (email, code, password = NEW_PASSWORD) =>
  server.api.sendRequest('POST', '/auth/reset/confirm', { email, code, password });
const getEndReason = async (api) => (await api.sendRequest('GET', '/family')).error?.reason;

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

  test('incorrect passwords in the PIN form lock only that session', async () => {
    const { api, email, password } = await server.createFamily();
    const setPin = (client, password) =>
      client.sendRequest('PUT', '/family/pin', { pinHash: PIN_HASH, password });
    for (let count = 0; count < MAX_PASSWORD_FAILURE_COUNT; count++) await setPin(api, 'incorrect');

    const { status, headers } = await setPin(api, password);
    expect([status, headers.get('Access-Control-Expose-Headers')]).toEqual([429, 'Retry-After']);
    expect((await api.sendRequest('DELETE', '/family', { password })).status).toBe(429);
    const otherDevice = createApiClient(server.url, (await signIn(email, password)).data.token);
    expect((await setPin(otherDevice, password)).status).toBe(200);
  });

  test.each([
    ['١٢٣٤٥٦٧٨', '12345678'],
    ['12345678', '\u200f۱۲۳۴۵۶۷۸'],
    ['سر\u200e١٢٣456', 'سر123456'],
  ])('the password %j also matches %j', async (password, typedPassword) => {
    const { email } = await server.createFamily({ password });
    expect((await signIn(email, typedPassword)).status).toBe(200);
  });

  test.each([
    ['١٢٣٤٥٦٧٨', '12345678'],
    ['\u200f١٢٣٤5678', '\u200f١٢٣٤5678'],
  ])(
    'the password %j as release 1.1.0 stored it matches %j, and then any digit set',
    async (password, typedPassword) => {
      const { email } = await server.createFamily();
      await database.query('UPDATE parent_users SET password_hash = $2 WHERE email = $1', [
        email,
        await hash(password),
      ]);
      expect((await signIn(email, '12345679')).status).toBe(401);
      expect((await signIn(email, typedPassword)).status).toBe(200);
      expect((await signIn(email, '۱۲۳۴۵۶۷۸')).status).toBe(200);
    },
  );

  test('a token expires after a year without use, and use extends it', async () => {
    const { api, id } = await server.createFamily();
    const ageSession = (interval) =>
      database.query('UPDATE sessions SET last_used_at = last_used_at - $2::interval WHERE family_id = $1', [
        id,
        interval,
      ]);
    for (const [interval, expectedReason] of [['11 months'], ['11 months'], ['13 months', 'expired']]) {
      await ageSession(interval);
      expect(await getEndReason(api)).toBe(expectedReason);
    }
    await expireSessions(database.pool);
    expect(await database.query('SELECT FROM sessions WHERE family_id = $1', [id])).toEqual([]);
    expect(await getEndReason(api)).toBe('expired');
  });

  test('a 401 names why the session ended, and a later deletion of the account', async () => {
    const { api: firstDevice, email, password } = await server.createFamily();
    const addDevice = async (password) =>
      createApiClient(server.url, (await signIn(email, password)).data.token);
    const devices = [firstDevice, await addDevice(password)];
    await firstDevice.post('/auth/signout');
    await confirmReset(email, await requestResetCode(email));
    devices.push(await addDevice(NEW_PASSWORD));
    expect(await Promise.all(devices.map(getEndReason))).toEqual(['signedOut', 'passwordReset', undefined]);

    await devices[2].delete('/family', { password: NEW_PASSWORD });
    const batch = { attemptId: randomUUID(), answers: [buildAnswer(randomUUID(), {})] };
    for (const device of devices)
      expect((await device.sendRequest('POST', '/answers', batch)).error.reason).toBe('accountDeleted');
    expect(await getEndReason(createApiClient(server.url, 'unknown-token'))).toBeUndefined();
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

    expect((await confirmReset(email, code, 'another-password')).error.code).toBe('invalidResetCode');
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

  test('the request over the limit is refused alike for an unknown email, and keeps the last code', async () => {
    const emails = [(await server.createFamily()).email, 'nobody@example.test'];
    let lastCode;
    for (let count = 0; count < MAX_RESET_MAIL_COUNT; count++) {
      lastCode = await requestResetCode(emails[0]);
      expect(await server.api.post('/auth/reset', { email: emails[1] })).toBeNull();
    }
    for (const email of emails) {
      expect(await server.api.sendRequest('POST', '/auth/reset', { email })).toMatchObject({
        status: 429,
        error: { code: 'rateLimited', message: 'The limit is 5 reset codes per email in 60 minutes' },
      });
    }
    expect((await confirmReset(emails[0], lastCode)).status).toBe(200);
    expect(server.smtp.messages).toEqual([]);
  });

  test('both requests can be repeated: the first code and the new session stay valid', async () => {
    const { email } = await server.createFamily();
    const request = { email, id: randomUUID() };
    await server.api.post('/auth/reset', request);
    const [code] = (await server.smtp.takeMail(email)).text.match(/\d{6}/);
    await server.api.post('/auth/reset', request);
    expect((await confirmReset(email, code)).status).toBe(200);
    const { token } = (await signIn(email, NEW_PASSWORD)).data;

    expect((await confirmReset(email, code)).status).toBe(200);
    expect(await createApiClient(server.url, token).get('/family')).toMatchObject({ email });
  });
});
