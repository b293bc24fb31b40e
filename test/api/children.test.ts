import { randomUUID } from 'node:crypto';
import { runWithConnection } from '@sunbula/runtime';
import { describe, expect, test } from 'vitest';
import { MAX_CHILD_COUNT } from '../../server/src/controllers/child.controller';
import { migrateDatabase } from '../../server/src/database/migrations';
import { buildAnswer, buildChildRequest } from '../support/api-client';
import { CORRECT_ANSWER, insertRow } from '../support/lessons';
import { createScenario, startFileServer } from './fixture';

const { server, database } = await startFileServer();

async function createRankedChild(grade: number) {
  const { api, child, attempt, stepIds } = await createScenario(server, { grade });
  await attempt.sendAnswers([buildAnswer(stepIds[0], CORRECT_ANSWER)]);
  const [challenge] = await api.get(`/challenges?childId=${child.id}`);
  return {
    child,
    editChild: (changes) => api.patch(`/children/${child.id}`, changes),
    getLeaderboard: ({ id } = challenge) => api.get(`/challenges/${id}/leaderboard?childId=${child.id}`),
  };
}

describe('nicknames', async () => {
  const { api, createChild } = await server.createFamily();
  const otherFamily = await server.createFamily();
  for (const nickname of ['أَسَد Max', 'كوكب صغير']) await otherFamily.createChild({ nickname });
  const child = await createChild({ nickname: 'قمر الليل' });

  test.each([
    ['اســد MAX', 409, 'nicknameTaken'],
    ['کوکب صغیر', 409, 'nicknameTaken'],
    ['sexyboy', 422, 'nicknameBlocked'],
    ['kos omak', 422, 'nicknameBlocked'],
    ['سلمىالبطلة', 422, 'nicknameContainsFirstName'],
    ['0599123457', 422, 'nicknameContainsPhoneNumber'],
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

  test('vowel marks do not count towards the length of a stored name', async () => {
    const names = { firstName: 'عَبْدُ الرَّحْمَنِ مُحَمَّدُ الْأَمِينُ', nickname: 'نَحْلَةٌ نَشِيطَةٌ' };
    expect(await createChild(names)).toMatchObject(names);
  });

  test('after an upgrade, stored look-alikes both stay editable and a third is taken', async () => {
    const nicknames = ['فراشة ذكية', 'فراشة ذکیة'];
    const childIds = [];
    for (const nickname of nicknames) {
      const { id } = await createChild();
      await database.query('UPDATE children SET nickname = $2, normalized_nickname = $2 WHERE id = $1', [
        id,
        nickname,
      ]);
      childIds.push(id);
    }
    await migrateDatabase(database.url);
    for (const [index, nickname] of nicknames.entries())
      expect(await api.patch(`/children/${childIds[index]}`, { nickname, grade: 3 })).toMatchObject({
        nickname,
      });
    await expect(createChild({ nickname: 'فراشه ذكيه' })).rejects.toThrow('409');
  });

  test('after an upgrade, a stored nickname with the first name is kept but not shown to others', async () => {
    const { child, editChild, getLeaderboard } = await createRankedChild(1);
    await database.query(`UPDATE children SET nickname = 'سلمىالبطلة' WHERE id = $1`, [child.id]);
    await migrateDatabase(database.url);

    const { nickname, nicknameAlias } = await editChild({ avatarId: 'avatar-3' });
    expect([nickname, nicknameAlias]).toEqual(['سلمىالبطلة', expect.stringMatching(/^سنبلة [٠-٩]+$/)]);
    const entry = { nickname: nicknameAlias };
    expect(await getLeaderboard()).toMatchObject({ entries: [entry], ownEntry: entry });
    await editChild({ nickname: 'زهرة اللوز' });
    expect((await getLeaderboard()).entries).toMatchObject([{ nickname: 'زهرة اللوز' }]);
  });
});

test('concurrent repeats of Add child store one child', async () => {
  const { api } = await server.createFamily();
  const request = buildChildRequest({ id: randomUUID() });
  const [child, ...repeats] = await Promise.all([1, 2, 3].map(() => api.post('/children', request)));
  expect(repeats).toEqual([child, child]);
  expect(await api.get('/children')).toEqual([{ ...child, ...request }]);
});

test('concurrent Add child requests stop at the limit', async () => {
  const { api, id } = await server.createFamily();
  await database.query(
    `INSERT INTO children (family_id, first_name, grade, nickname, avatar_id)
     SELECT $1, 'ليلى', 1, 'sibling ' || generate_series(2, $2), 'avatar-1'`,
    [id, MAX_CHILD_COUNT],
  );
  // The lock makes the requests overlap, however fast the machine is.
  const responses = await runWithConnection(database.url, async (client) => {
    await client.query('BEGIN; SELECT FROM families FOR UPDATE');
    const pendingResponses = [1, 2].map(() => api.sendRequest('POST', '/children', buildChildRequest()));
    const listBlockedQueries = () =>
      database.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
    await expect.poll(listBlockedQueries, { timeout: 10_000 }).toHaveLength(2);
    return pendingResponses;
  });
  expect((await Promise.all(responses)).flatMap(({ error }) => error?.code ?? [])).toEqual([
    'childLimitReached',
  ]);
  expect(await api.get('/children')).toHaveLength(MAX_CHILD_COUNT);
});

test('a child who changes grade leaves its active leaderboard, stays on a closed one, and can return', async () => {
  const { child, editChild, getLeaderboard } = await createRankedChild(5);
  const closedChallenge = await insertRow(database, 'challenges', {
    grade: 5,
    startsAt: '2020-01-01',
    endsAt: '2020-01-08',
  });
  await insertRow(database, 'challenge_entries', {
    challengeId: closedChallenge.id,
    childId: child.id,
    points: 70,
  });

  await editChild({ grade: 6 });
  expect(await getLeaderboard()).toEqual({ entries: [], ownEntry: null });
  expect((await getLeaderboard(closedChallenge)).entries).toMatchObject([{ points: 70 }]);
  await editChild({ grade: 5 });
  expect((await getLeaderboard()).ownEntry).toMatchObject({ rank: 1, points: 10 });
});
