import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { buildAnswer, buildAttemptRequest } from '../support/api-client';
import {
  buildQuestionStep,
  CORRECT_ANSWER,
  INCORRECT_ANSWER,
  insertLesson,
  insertRow,
} from '../support/lessons';
import { createScenario, startFileServer } from './fixture';

const { server, database, clock } = await startFileServer();
afterEach(() => delete clock.now);

const answerSteps = (attempt, stepIds, answer = CORRECT_ANSWER) =>
  attempt.sendAnswers(stepIds.map((stepId) => buildAnswer(stepId, answer)));

async function insertQuestion({ lesson, skill }, overrides = {}): Promise<string> {
  const step = buildQuestionStep({ lessonId: lesson.id, skillId: skill.id, sortOrder: 99, ...overrides });
  return (await insertRow(database, 'steps', step)).id;
}

const archiveSteps = (stepIds) =>
  database.query('UPDATE steps SET archived_at = now() WHERE id = ANY($1)', [stepIds]);

describe('lists', () => {
  test('a request without a list gets the sequence, and an answer adds its bank question', async () => {
    const scenario = await createScenario(server);
    const { attempt, stepIds } = scenario;
    const bankId = await insertQuestion(scenario, { isBankQuestion: true });
    expect(await attempt.update()).toMatchObject({ kind: 'lesson', stepIds, total: 3 });
    await answerSteps(attempt, [bankId]);
    expect(await attempt.complete()).toMatchObject({ stepIds: [...stepIds, bankId], correct: 1, total: 4 });
  });

  test("a test takes the subject's questions, and recommends a missed question's own lesson", async () => {
    const { family, child, lesson, stepIds, getProgress } = await createScenario(server);
    const lastLesson = await insertLesson(database);
    const foreignId = (await insertLesson(database, { subjectId: 'arabic' })).steps[0].id;
    const listedIds = [stepIds[0], lastLesson.steps[0].id];
    const attempt = await family.startAttempt(child.id, lastLesson.id, {
      kind: 'test',
      stepIds: [foreignId, randomUUID(), ...listedIds],
    });

    expect(await answerSteps(attempt, [stepIds[0], foreignId], INCORRECT_ANSWER)).toEqual([
      'stored',
      'rejected',
    ]);

    expect(await attempt.complete({ currentStep: 4 })).toMatchObject({
      stepIds: listedIds,
      currentStep: 2,
      total: 2,
    });
    expect(await getProgress()).toMatchObject({
      recommendations: [{ lessonId: lesson.id, sourceLessonId: lesson.id }],
      passedLessonIds: [],
      unpassedLessons: [],
      completedAttempts: [
        { kind: 'test', lessonIds: [lesson.id, lastLesson.id], missedStepIds: [stepIds[0]] },
      ],
    });
  });

  test('a test does not count the unanswered questions of a lesson that was unpublished', async () => {
    const { family, child, lesson, stepIds } = await createScenario(server);
    const lastLesson = await insertLesson(database);
    const attempt = await family.startAttempt(child.id, lastLesson.id, {
      kind: 'test',
      stepIds: [...stepIds, lastLesson.steps[0].id],
    });
    await database.query('UPDATE lessons SET published = false WHERE id = $1', [lesson.id]);
    await answerSteps(attempt, [stepIds[0], lastLesson.steps[0].id]);
    expect(await attempt.complete()).toMatchObject({ correct: 2, total: 2 });
  });

  test('practice passes a completed lesson when it is complete, and not at a peak within it', async () => {
    const { family, child, lesson, attempt, stepIds, getProgress } = await createScenario(server);
    await attempt.complete();
    const startPractice = () => family.startAttempt(child.id, lesson.id, { kind: 'practice', stepIds });

    const unevenPractice = await startPractice();
    await answerSteps(unevenPractice, stepIds.slice(0, 2));
    await answerSteps(unevenPractice, stepIds.slice(2), INCORRECT_ANSWER);
    await unevenPractice.complete();
    expect((await getProgress()).passedLessonIds).toEqual([]);

    const faultlessPractice = await startPractice();
    await answerSteps(faultlessPractice, stepIds);
    await faultlessPractice.complete();
    expect((await getProgress()).passedLessonIds).toEqual([lesson.id]);
  });
});

describe('edits during an attempt', () => {
  test.each([true, false])(
    'replacing an answered question keeps 100%% (own list: %s)',
    async (hasOwnList) => {
      const scenario = await createScenario(server, { questionCount: 4 });
      const { family, child, lesson, stepIds } = scenario;
      const attempt = await family.startAttempt(child.id, lesson.id, hasOwnList ? { stepIds } : {});
      await answerSteps(attempt, stepIds);
      await archiveSteps([stepIds[3]]);
      await insertQuestion(scenario);
      expect(await attempt.complete()).toMatchObject({ correct: 4, total: 4, score: 1 });
    },
  );

  test('an archived question counts only if it was answered, and leaves the review', async () => {
    const scenario = await createScenario(server, { questionCount: 4 });
    const { family, child, lesson, stepIds, getProgress } = scenario;
    const attempt = await family.startAttempt(child.id, lesson.id, { stepIds });
    await answerSteps(attempt, [stepIds[0]], INCORRECT_ANSWER);
    await archiveSteps(stepIds.slice(0, 2));
    await insertQuestion(scenario);
    await answerSteps(attempt, stepIds.slice(2));
    expect(await attempt.complete()).toMatchObject({ correct: 2, total: 3 });
    expect((await getProgress()).questionHistory[lesson.id].missed).toBe('');
  });

  test('a queued attempt of version 1 at a rewritten lesson is scored on its answers', async () => {
    const scenario = await createScenario(server);
    const { family, child, lesson, stepIds } = scenario;
    await archiveSteps(stepIds);
    await insertQuestion(scenario);
    const attempt = await family.startAttempt(child.id, lesson.id);
    await answerSteps(attempt, stepIds);
    expect(await attempt.complete()).toMatchObject({ correct: 3, total: 3 });
  });
});

describe('two devices', () => {
  test('a stale update moves neither the position nor the minutes back', async () => {
    const { attempt, stepIds } = await createScenario(server, { questionCount: 9 });
    const furthest = { currentStep: 8, currentStepId: stepIds[7], minutes: 9 };
    await attempt.update(furthest);
    for (const list of [{}, { stepIds }])
      expect(
        await attempt.update({ currentStep: 4, currentStepId: stepIds[3], minutes: 3, ...list }),
      ).toMatchObject(furthest);
  });

  test('an attempt without answers neither supersedes one with answers nor takes over Continue', async () => {
    const { family, child, lesson, attempt, stepIds, getProgress } = await createScenario(server);
    const listUnfinishedIds = async () => (await getProgress()).unfinishedAttempts.map(({ id }) => id);
    await answerSteps(attempt, [stepIds[0]]);
    const otherLesson = await family.startAttempt(child.id, (await insertLesson(database)).id);
    const sameLesson = await family.startAttempt(child.id, lesson.id);
    const practice = await family.startAttempt(child.id, lesson.id, { kind: 'practice' });
    expect(await listUnfinishedIds()).toEqual([attempt.id, practice.id, sameLesson.id, otherLesson.id]);

    await answerSteps(practice, [stepIds[0]]);
    await answerSteps(sameLesson, [stepIds[0]]);
    expect(await listUnfinishedIds()).toEqual([sameLesson.id, practice.id, otherLesson.id]);
  });

  test('replaying an attempt that is completed changes neither its result nor the points', async () => {
    const { attempt, stepIds, getProgress } = await createScenario(server, { questionCount: 6 });
    await answerSteps(attempt, stepIds.slice(2), INCORRECT_ANSWER);
    await answerSteps(attempt, stepIds);
    const completedAttempt = await attempt.complete({ minutes: 7, score: 1 });

    await answerSteps(attempt, stepIds);

    expect(await attempt.update({ currentStep: 2 })).toEqual(completedAttempt);
    expect(await getProgress()).toMatchObject({
      points: 40,
      completedAttempts: [{ id: attempt.id, correct: 2, total: 6, points: 40 }],
    });
  });

  test('an attempt cannot move to a sibling or to another family', async () => {
    const { family, attempt, lesson } = await createScenario(server);
    for (const [{ api, createChild }, expectedStatus] of [
      [family, 409],
      [await server.createFamily(), 404],
    ]) {
      const request = buildAttemptRequest((await createChild()).id, lesson.id);
      expect((await api.sendRequest('PUT', `/attempts/${attempt.id}`, request)).status).toBe(expectedStatus);
    }
  });
});

describe('time', () => {
  test('minutes belong to the day on which they were spent, and history follows the latest activity', async () => {
    clock.now = new Date('2027-02-24T12:00:00Z');
    const { api, family, child, lesson, attempt: lastWeeksAttempt } = await createScenario(server);
    const startAttempt = (kind, startedAt) =>
      family.startAttempt(child.id, lesson.id, { kind, startedAt, updatedAt: startedAt });
    await lastWeeksAttempt.update({ minutes: 30 });

    clock.now = new Date('2027-03-04T12:00:00Z');
    const resetClockAttempt = await startAttempt('test', '2020-01-01T00:00:00Z');
    await resetClockAttempt.complete({ minutes: 4, finishedAt: '2020-01-01T00:04:00Z', sentAt: clock.now });

    clock.now = new Date('2027-03-05T12:00:00Z');
    const queuedAttempt = await startAttempt('practice', '2027-03-03T16:00:00Z');
    for (let count = 0; count < 2; count++)
      await queuedAttempt.update({ minutes: 12, updatedAt: '2027-03-03T16:12:00Z' });
    await queuedAttempt.complete({ minutes: 13, finishedAt: '2027-03-05T09:00:00Z' });
    await lastWeeksAttempt.update({ minutes: 40 });

    const { week } = await api.get(`/children/${child.id}/dashboard`);
    expect(week.map(({ minutes }) => minutes)).toEqual([0, 0, 0, 0, 12, 4, 11]);
    expect((await api.get(`/attempts?childId=${child.id}`)).map(({ id }) => id)).toEqual([
      lastWeeksAttempt.id,
      queuedAttempt.id,
      resetClockAttempt.id,
    ]);
  });

  test('pages list each attempt once when their times are equal', async () => {
    const { api, child, lesson, attempt } = await createScenario(server);
    for (let index = 0; index < 24; index++)
      await insertRow(database, 'attempts', {
        childId: child.id,
        lessonId: lesson.id,
        startedAt: '2020-01-01',
      });

    const firstPage = await api.get(`/attempts?childId=${child.id}`);
    const secondPage = await api.get(`/attempts?childId=${child.id}&beforeAttemptId=${firstPage.at(-1).id}`);

    expect(firstPage[0]).toMatchObject({ id: attempt.id, lessonTitle: lesson.title });
    expect([firstPage.length, secondPage.length]).toEqual([20, 5]);
    expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(25);
  });
});
