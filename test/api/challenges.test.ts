import { afterEach, describe, expect, test } from 'vitest';
import { MAX_COUNTED_ENTRIES } from '../../server/src/models/leaderboard.model';
import { buildAnswer } from '../support/api-client';
import { CORRECT_ANSWER, INCORRECT_ANSWER, insertRow } from '../support/lessons';
import { createScenario, startFileServer } from './fixture';
import { connectSocket, SOCKET_POLL_OPTIONS } from './socket-client';

const { server, database, clock } = await startFileServer();
afterEach(() => delete clock.now);

const BEFORE_START = '2030-05-01T07:59:59.999Z';
const STARTS_AT = '2030-05-01T08:00:00.000Z';
const IN_WINDOW = '2030-05-01T12:00:00.000Z';
const ENDS_AT = '2030-05-02T08:00:00.000Z';

async function createChallengeScenario(subjectId = null) {
  clock.now = new Date(IN_WINDOW);
  const scenario = await createScenario(server);
  const challenge = await insertRow(database, 'challenges', {
    grade: 2,
    subjectId,
    startsAt: STARTS_AT,
    endsAt: ENDS_AT,
  });
  return {
    ...scenario,
    challengeId: challenge.id,
    getLeaderboard: () =>
      scenario.api.get(`/challenges/${challenge.id}/leaderboard?childId=${scenario.child.id}`),
  };
}

const buildWindowAnswer = (stepId, answer = CORRECT_ANSWER) =>
  buildAnswer(stepId, answer, { answeredAt: IN_WINDOW });

describe('points', () => {
  test.each([
    ['earned at startsAt', STARTS_AT, IN_WINDOW, null, 10],
    ['earned in its subject', IN_WINDOW, IN_WINDOW, 'mathematics', 10],
    ['earned in another subject', IN_WINDOW, IN_WINDOW, 'arabic', undefined],
    ['earned and received before startsAt', BEFORE_START, BEFORE_START, null, undefined],
    ['earned before startsAt and received in the window', BEFORE_START, IN_WINDOW, null, undefined],
    ['postdated into the window', IN_WINDOW, BEFORE_START, null, undefined],
    ['earned in the window and received at endsAt', IN_WINDOW, ENDS_AT, null, undefined],
    ['earned at endsAt', ENDS_AT, ENDS_AT, null, undefined],
  ])('%s', async (_name, answeredAt, receivedAt, subjectId, expectedPoints) => {
    const { attempt, stepIds, getLeaderboard, getProgress } = await createChallengeScenario(subjectId);
    clock.now = new Date(receivedAt);
    await attempt.sendAnswers([buildAnswer(stepIds[0], CORRECT_ANSWER, { answeredAt })]);
    expect((await getLeaderboard()).ownEntry?.points).toBe(expectedPoints);
    expect((await getProgress()).points).toBe(10);
  });

  test('a replayed step keeps the points that it earned first', async () => {
    const { family, child, lesson, attempt, stepIds, getLeaderboard, getProgress } =
      await createChallengeScenario();
    await attempt.sendAnswers([
      buildWindowAnswer(stepIds[0], INCORRECT_ANSWER),
      buildWindowAnswer(stepIds[0]),
    ]);
    const replay = await family.startAttempt(child.id, lesson.id);
    await replay.sendAnswers([buildWindowAnswer(stepIds[0]), buildWindowAnswer(stepIds[1])]);
    expect((await getLeaderboard()).ownEntry.points).toBe(15);
    expect((await getProgress()).points).toBe(25);
  });

  test('a step of another grade earns none, even in practice that ends in the own grade', async () => {
    const { family, child, lesson, stepIds, getLeaderboard } = await createChallengeScenario();
    const listedIds = [(await createScenario(server, { grade: 1 })).stepIds[0], stepIds[0]];
    const practice = await family.startAttempt(child.id, lesson.id, { kind: 'practice', stepIds: listedIds });
    await practice.sendAnswers(listedIds.map((stepId) => buildWindowAnswer(stepId)));
    expect((await getLeaderboard()).ownEntry.points).toBe(10);
  });

  test('a child of another grade earns none', async () => {
    const { getLeaderboard } = await createChallengeScenario();
    const { attempt, stepIds } = await createScenario(server, { grade: 3 });
    await attempt.sendAnswers([buildWindowAnswer(stepIds[0])]);
    expect(await getLeaderboard()).toEqual({ entries: [], ownEntry: null });
  });
});

describe('schedule', () => {
  test('the status follows the clock', async () => {
    const { api, child, challengeId } = await createChallengeScenario();
    for (const [time, status] of [
      [BEFORE_START, 'upcoming'],
      [STARTS_AT, 'active'],
      [ENDS_AT, 'closed'],
    ]) {
      clock.now = new Date(time);
      expect(await api.get(`/challenges?childId=${child.id}`)).toContainEqual(
        expect.objectContaining({ id: challengeId, status }),
      );
      expect(await database.query('SELECT status FROM challenges WHERE id = $1', [challengeId])).toEqual([
        { status },
      ]);
    }
  });

  test('a new week has one challenge, which counts points earned before anyone lists it', async () => {
    const { api, child, attempt, stepIds } = await createScenario(server, { grade: 6 });
    clock.now = new Date('2031-01-03T22:00:00Z');
    await attempt.sendAnswers([buildAnswer(stepIds[0], CORRECT_ANSWER, { answeredAt: clock.now })]);

    const [challenges] = await Promise.all([1, 2, 3].map(() => api.get(`/challenges?childId=${child.id}`)));

    expect(challenges).toMatchObject([
      {
        grade: 6,
        status: 'active',
        startsAt: '2031-01-03T22:00:00.000Z',
        endsAt: '2031-01-10T22:00:00.000Z',
      },
    ]);
    const { ownEntry } = await api.get(`/challenges/${challenges[0].id}/leaderboard?childId=${child.id}`);
    expect(ownEntry.points).toBe(10);
  });
});

describe('leaderboard', () => {
  test.each([60, MAX_COUNTED_ENTRIES + 60])(
    'ties share a rank, and the own rank follows %i entries',
    async (entryCount) => {
      const { family, child, challengeId, attempt, stepIds, getLeaderboard } =
        await createChallengeScenario();
      await database.query(
        `WITH rivals AS (
         INSERT INTO children (family_id, first_name, grade, nickname, avatar_id, points)
         SELECT $1, 'ليلى', 2, concat($3::integer, '-', number), 'avatar-2', 20 + (number + 1) / 2
         FROM generate_series(1, $3) number RETURNING id, points
       )
       INSERT INTO challenge_entries SELECT $2, id, points FROM rivals`,
        [family.id, challengeId, entryCount],
      );
      await attempt.sendAnswers([buildWindowAnswer(stepIds[0])]);

      const { entries, ownEntry } = await getLeaderboard();

      expect(entries).toHaveLength(50);
      expect(entries.slice(0, 4).map(({ rank }) => rank)).toEqual([1, 1, 3, 3]);
      expect(Object.keys(entries[0])).toEqual(['rank', 'nickname', 'avatarId', 'points']);
      expect(ownEntry).toEqual({
        rank: entryCount + 1,
        nickname: child.nickname,
        avatarId: 'avatar-1',
        points: 10,
      });
    },
  );

  test.each([undefined, 'unknown-token', { nested: true }])(
    'a socket with the token %j is refused',
    async (token) => {
      await expect(connectSocket(server.url, token)).rejects.toThrow('unauthenticated');
    },
  );

  test("only a subscription for the family's own child receives updates", async () => {
    const { family, child, challengeId, attempt, stepIds } = await createChallengeScenario();
    const subscription = { challengeId, childId: child.id };
    const ownSocket = await connectSocket(server.url, family.token);
    const foreignSocket = await connectSocket(server.url, (await server.createFamily()).token);
    expect((await foreignSocket.subscribe(subscription)).error.code).toBe('notFound');
    expect(await ownSocket.subscribe(subscription)).toEqual({ data: null });

    for (const stepId of stepIds) await attempt.sendAnswers([buildWindowAnswer(stepId)]);

    const entries = [{ rank: 1, nickname: child.nickname, avatarId: 'avatar-1', points: 30 }];
    await expect.poll(() => ownSocket.updates.at(-1), SOCKET_POLL_OPTIONS).toEqual({ challengeId, entries });
    expect((await foreignSocket.subscribe(null)).error.code).toBe('invalidRequest');
    expect(foreignSocket.updates).toEqual([]);
  });
});
