import { randomUUID } from 'node:crypto';
import * as core from '@sunbula/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  buildAnswer,
  buildAttemptRequest,
  buildChildRequest,
  createApiClient,
  createFamily,
} from '../support/api-client';
import { BACKENDS } from './backends';
import { SHARED_IMAGE_URL } from './sample-lessons';

describe.each(Object.keys(BACKENDS))('the API contract on %s', (backendName) => {
  let backend, family, api, child, lessons;
  beforeAll(async () => {
    backend = await BACKENDS[backendName]();
    lessons = backend.lessons;
  });
  afterAll(() => backend.close());
  beforeEach(async () => {
    family = await createFamily(backend.url);
    api = family.api;
    child = await family.createChild({ grade: 1 });
  });

  async function getOutcome(method, path, body?, client = api) {
    const { status, error } = await client.sendRequest(method, path, body);
    return `${status} ${error?.code ?? 'ok'}`;
  }

  /** Answers the lesson's first questions, one option id each. */
  async function answerLesson({ lesson, steps }, optionIds) {
    const attempt = await family.startAttempt(child.id, lesson.id);
    await attempt.sendAnswers(optionIds.map((optionId, index) => buildAnswer(steps[index].id, { optionId })));
    return attempt;
  }

  test('sessions', async () => {
    const anonymousClient = createApiClient(backend.url);
    const { email, password } = family;
    const session = core.sessionSchema.parse(
      await anonymousClient.post('/auth/signin', { email: ` ${email.toUpperCase()} `, password }),
    );
    expect(await api.get('/family')).toEqual(session.family);
    expect(await getOutcome('POST', '/auth/signin', { email, password: 'incorrect' }, anonymousClient)).toBe(
      '401 invalidCredentials',
    );
    expect(await getOutcome('POST', '/auth/signup', { email, password, displayName: 'A' })).toBe(
      '409 emailTaken',
    );
    expect(await getOutcome('POST', '/auth/reset', { email: 'unknown@example.test' })).toBe('200 ok');
    expect(await getOutcome('POST', '/auth/reset/confirm', { email, password, code: '000000' })).toBe(
      '400 invalidResetCode',
    );
    expect(await getOutcome('GET', '/health', undefined, anonymousClient)).toBe('200 ok');
    expect(await api.post('/auth/signout')).toBeDefined();
    expect(await getOutcome('GET', '/children')).toBe('401 unauthenticated');
  });

  test('the PIN and account deletion need the password', async () => {
    const pinHash = `$2b$06$${'a'.repeat(53)}`;
    expect(await getOutcome('PUT', '/family/pin', { pinHash, password: 'incorrect' })).toBe(
      '403 incorrectPassword',
    );
    expect(await api.put('/family/pin', { pinHash, password: family.password })).toMatchObject({ pinHash });
    expect(await getOutcome('DELETE', '/family', { password: 'incorrect' })).toBe('403 incorrectPassword');
    expect(await api.delete('/family', { password: family.password })).toBeDefined();
    expect(await api.sendRequest('GET', '/family')).toMatchObject({
      status: 401,
      error: { code: 'unauthenticated', reason: 'accountDeleted' },
    });
  });

  test('children', async () => {
    const postChild = (overrides) => getOutcome('POST', '/children', buildChildRequest(overrides));
    expect(await api.get('/children')).toEqual([core.childSchema.parse(child)]);
    expect(await postChild({ nickname: child.nickname })).toBe('409 nicknameTaken');
    expect(await postChild({ nickname: 'stupid' })).toBe('422 nicknameBlocked');
    expect(await postChild({ nickname: '059 912 3457 x' })).toBe('422 nicknameContainsPhoneNumber');
    expect(await api.post('/children', child)).toEqual(child);
    expect(await postChild({ grade: 7 })).toBe('400 invalidRequest');
    expect(await api.patch(`/children/${child.id}`, { grade: 3 })).toEqual({ ...child, grade: 3 });
    expect(await api.delete(`/children/${child.id}`)).toBeDefined();
    expect(await getOutcome('GET', `/children/${child.id}/progress`)).toBe('404 notFound');
    expect(await postChild({ nickname: child.nickname })).toBe('201 ok');
  });

  test('the curriculum', async () => {
    const { lesson, steps } = lessons[1];
    const listSubjectIds = async (grade) =>
      core.subjectSchema
        .array()
        .parse(await api.get(`/subjects?grade=${grade}`))
        .map(({ id }) => id);
    expect(await listSubjectIds(2)).toEqual(['arabic', 'mathematics', 'english', 'islamic']);
    expect(await listSubjectIds(5)).toEqual(core.SUBJECT_IDS);
    expect(await api.get(`/lessons?subject=mathematics&grade=1&childId=${child.id}`)).toMatchObject([
      { isLocked: false },
      { id: lesson.id, isLocked: true },
    ]);
    expect(await api.get(`/lessons/${lesson.id}`)).toEqual(lesson);
    expect(await api.get(`/lessons/${lesson.id}/steps`)).toMatchObject(steps);
    expect(await api.get(`/lessons/${lesson.id}/media`)).toContainEqual({
      url: SHARED_IMAGE_URL,
      byteSize: 5,
    });
    expect(await (await fetch(backend.url + SHARED_IMAGE_URL)).text()).toBe('image');
    expect(await getOutcome('GET', `/lessons/${randomUUID()}`)).toBe('404 notFound');
  });

  test('an answer is graded by the server and stored once, and a bad one does not fail its batch', async () => {
    const { lesson, steps } = lessons[0];
    const attempt = await family.startAttempt(child.id, lesson.id);
    const answers = [
      buildAnswer(steps[0].id, { optionId: 'incorrect' }, { isCorrect: true }),
      buildAnswer(randomUUID(), { optionId: 'correct' }),
      buildAnswer(steps[0].id, { optionId: 'unknown' }),
      buildAnswer(steps[0].id, { optionId: 'correct' }),
    ];
    expect(await attempt.sendAnswers(answers)).toEqual(['stored', 'rejected', 'rejected', 'stored']);
    expect(await attempt.sendAnswers(answers)).toEqual(['duplicate', 'rejected', 'rejected', 'duplicate']);
    await attempt.update({ currentStep: 2, currentStepId: steps[1].id });
    expect(core.progressSnapshotSchema.parse(await api.get(`/children/${child.id}/progress`))).toMatchObject({
      points: 5,
      mastery: { [steps[0].skillId]: 0.35 },
      unfinishedAttempts: [
        { id: attempt.id, currentStepId: steps[1].id, answers: [{ isCorrect: false }, { isCorrect: true }] },
      ],
    });
    expect(await getOutcome('POST', '/answers', { attemptId: randomUUID(), answers })).toBe('404 notFound');
    expect(await getOutcome('POST', '/answers', { attemptId: attempt.id, answers: [] })).toBe(
      '400 invalidRequest',
    );
  });

  test('completion is final and unlocks the next lesson', async () => {
    const attempt = await answerLesson(lessons[0], ['incorrect', 'correct', 'correct', 'correct', 'correct']);
    await attempt.complete();
    expect(await attempt.update()).toMatchObject({ status: 'completed' });
    expect(core.attemptSchema.array().parse(await api.get(`/attempts?childId=${child.id}`))).toMatchObject([
      { correct: 4, total: 5, score: 0.8 },
    ]);
    expect(await api.get(`/children/${child.id}/progress`)).toMatchObject({
      passedLessonIds: [lessons[0].lesson.id],
      unfinishedAttempts: [],
      recommendations: [],
    });
    const [{ value }] = core.masterySchema.array().parse(await api.get(`/mastery?childId=${child.id}`));
    expect(await api.put('/mastery', { childId: child.id })).toMatchObject([{ value }]);
  });

  test('a test spans the lessons that the class position opens', async () => {
    const [first, second] = lessons;
    const lessonId = second.lesson.id;
    expect(await api.put(`/children/${child.id}/class-position`, { lessonId })).toEqual({
      mathematics: lessonId,
    });
    const stepIds = [first.steps[0].id, second.steps[0].id];
    const attempt = await family.startAttempt(child.id, lessonId, { kind: 'test', stepIds });
    await attempt.sendAnswers([buildAnswer(stepIds[0], { optionId: 'incorrect' })]);
    expect(await attempt.complete()).toMatchObject({ activity: 'unitTest', stepIds, correct: 0, total: 2 });
    expect(await api.get(`/children/${child.id}/progress`)).toMatchObject({
      classPositions: { mathematics: lessonId },
      questionHistory: { [first.lesson.id]: { missed: stepIds[0].slice(-6) } },
      completedAttempts: [{ id: attempt.id, lessonIds: [first.lesson.id, lessonId] }],
      unpassedLessons: [],
    });
    expect(await api.post('/reports', { childId: child.id, stepId: stepIds[0], reason: 'text' })).toBeNull();
  });

  test('a recommendation moves on once its lesson is passed', async () => {
    await answerLesson(lessons[1], ['incorrect']);
    await (await answerLesson(lessons[0], ['correct'])).complete();
    expect(await api.get(`/recommendations?childId=${child.id}`)).toMatchObject([
      { lessonId: lessons[1].lesson.id, subjectId: 'mathematics', grade: 1 },
    ]);
  });

  test('low mastery recommends the prerequisite lesson', async () => {
    await answerLesson(lessons[1], ['incorrect']);
    const [recommendation] = core.recommendationSchema
      .array()
      .parse(await api.get(`/recommendations?childId=${child.id}`));
    expect(recommendation.lessonId).toBe(lessons[0].lesson.id);
    await api.patch(`/recommendations/${recommendation.id}`, { dismissed: true });
    expect(await api.get(`/recommendations?childId=${child.id}`)).toEqual([]);
    expect((await api.get(`/children/${child.id}/progress`)).recommendations).toHaveLength(1);
  });

  test('a game result is stored once, with its time corrected by sentAt', async () => {
    const times = { playedAt: '2001-01-01T09:00:00.000Z', sentAt: '2001-01-02T09:00:00.000Z' };
    const request = {
      id: randomUUID(),
      childId: child.id,
      gameId: 'letters',
      floor: 1,
      stars: 2,
      score: 70,
      ...times,
    };
    await api.post('/game-results', request);
    const result = core.gameResultSchema.parse(await api.post('/game-results', request));
    expect(await api.get(`/game-results?childId=${child.id}`)).toEqual([result]);
    expect(Math.round((Date.now() - Date.parse(result.playedAt)) / 3_600_000)).toBe(24);
  });

  test('a home task never moves back and keeps its confirmed note', async () => {
    const request = { childId: child.id, stepId: lessons[0].steps.at(-1).id };
    await api.put('/home-tasks', { ...request, state: 'done', note: '٦' });
    await api.put('/home-tasks', { ...request, state: 'confirmed' });
    await api.put('/home-tasks', { ...request, state: 'todo' });
    await api.put('/home-tasks', { ...request, state: 'done', note: '٧' });
    expect(
      core.homeTaskEntrySchema.array().parse(await api.get(`/home-tasks?childId=${child.id}`)),
    ).toMatchObject([{ state: 'confirmed', note: '٦' }]);
  });

  test('a leaderboard shows nicknames and counts a step once', async () => {
    const challenge = core.challengeSchema.array().parse(await api.get(`/challenges?childId=${child.id}`))[0];
    const leaderboardPath = `/challenges/${challenge.id}/leaderboard?childId=${child.id}`;
    expect((await api.get(leaderboardPath)).ownEntry).toBeNull();
    await answerLesson(lessons[0], ['correct']);
    await answerLesson(lessons[0], ['correct']);
    const leaderboard = await api.get(leaderboardPath);
    expect(leaderboard.ownEntry).toMatchObject({ nickname: child.nickname, points: 10 });
    expect(JSON.stringify(leaderboard)).not.toContain(child.firstName);
  });

  test("another family's child is not found", async () => {
    const otherClient = (await createFamily(backend.url)).api;
    const request = buildAttemptRequest(child.id, lessons[0].lesson.id);
    expect(await getOutcome('PUT', `/attempts/${randomUUID()}`, request, otherClient)).toBe('404 notFound');
    expect(await getOutcome('GET', `/children/${child.id}/progress`, undefined, otherClient)).toBe(
      '404 notFound',
    );
  });
});
