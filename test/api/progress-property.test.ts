import { randomUUID } from 'node:crypto';
import { buildAnswerEvent, buildAttemptEvent, EMPTY_PROGRESS, reduceProgress } from '@sunbula/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildAnswer, buildAttemptRequest } from '../support/api-client';
import {
  buildQuestionStep,
  CORRECT_ANSWER,
  INCORRECT_ANSWER,
  insertLesson,
  insertSkill,
} from '../support/lessons';
import { startFileServer } from './fixture';

const { server, database, clock } = await startFileServer();
const { api, createChild } = await server.createFamily();

const basicSkill = await insertSkill(database);
const advancedSkill = await insertSkill(database, { prerequisiteSkillId: basicSkill.id });
for (const skills of [[basicSkill, basicSkill], [advancedSkill, basicSkill], [advancedSkill, null], [null]]) {
  const steps = [false, true].flatMap((isBankQuestion) =>
    skills.map((skill) => buildQuestionStep({ skillId: skill?.id, isBankQuestion })),
  );
  await insertLesson(database, { steps });
}
const lessons = await api.get('/lessons?subject=mathematics&grade=2');
for (const lesson of lessons) {
  lesson.steps = await api.get(`/lessons/${lesson.id}/steps`);
  lesson.pool = [...lesson.steps, ...(await api.get(`/lessons/${lesson.id}/questions`))];
}

/** Advances the clock that the server and the events share by three hours, and returns the time. */
function advanceClock(): string {
  clock.now = new Date((clock.now?.getTime() ?? Date.now()) + 3 * 3_600_000);
  return clock.now.toISOString();
}

/** Returns builders for the events of a new attempt. Its list grows by the questions that it answers. */
function createAttempt(childId, kind, lesson) {
  const id = randomUUID();
  const request = buildAttemptRequest(childId, lesson.id, { kind, startedAt: advanceClock() });
  const pool = kind === 'lesson' ? lesson.pool : lessons.flatMap((other) => other.pool);
  const steps = [...lesson.steps];
  return {
    buildUpdate: (changes = {}) =>
      buildAttemptEvent(id, { ...request, updatedAt: advanceClock(), ...changes }, lesson, steps),
    buildAnswers: (tries) =>
      tries.map(({ stepIndex, isCorrect }) => {
        const step = pool[stepIndex % pool.length];
        if (!steps.includes(step)) steps.splice(1, 0, step);
        const fields = { isCorrect, answeredAt: advanceClock() };
        const answer = buildAnswer(step.id, isCorrect ? CORRECT_ANSWER : INCORRECT_ANSWER, fields);
        return buildAnswerEvent(
          id,
          answer,
          lessons.find((other) => other.id === step.lessonId),
          step,
        );
      }),
  };
}

const sendUpdate = ({ attemptId, attempt }) => api.put(`/attempts/${attemptId}`, attempt);
const sendAnswers = (events) =>
  api.post('/answers', { attemptId: events[0].attemptId, answers: events.map(({ answer }) => answer) });

/** Converts the unordered lists to sets, and leaves out the unlocks, to which the server adds. */
function normalizeProgress({ unlockedLessonIds, ...progress }) {
  const normalizeAttempt = (attempt) => ({ ...attempt, lessonIds: new Set(attempt.lessonIds) });
  return {
    ...progress,
    passedLessonIds: new Set(progress.passedLessonIds),
    unpassedLessons: new Set(progress.unpassedLessons),
    masteredSkillIds: new Set(progress.masteredSkillIds),
    recommendations: new Set(progress.recommendations),
    unfinishedAttempts: progress.unfinishedAttempts.map(normalizeAttempt),
    completedAttempts: progress.completedAttempts.map(normalizeAttempt),
  };
}

async function expectServerToMatchReducer(childId, events) {
  const expected = events.reduce(reduceProgress, EMPTY_PROGRESS);
  const actual = await api.get(`/children/${childId}/progress`);
  expect(normalizeProgress(actual)).toEqual(normalizeProgress(expected));
  expect(actual.unlockedLessonIds).toEqual(expect.arrayContaining(expected.unlockedLessonIds));

  const recomputedMastery = await api.put('/mastery', { childId });
  expect(Object.fromEntries(recomputedMastery.map(({ skillId, value }) => [skillId, value]))).toEqual(
    expected.mastery,
  );
}

const batchShape = {
  lessonIndex: fc.nat(lessons.length - 1),
  tries: fc.array(fc.record({ stepIndex: fc.nat(13), isCorrect: fc.boolean() }), {
    minLength: 1,
    maxLength: 6,
  }),
  isRepeated: fc.boolean(),
};

test('the stored progress equals the reduced events, for attempts of every kind', () => {
  const operationArbitrary = fc.record({
    ...batchShape,
    kind: fc.constantFrom('lesson', 'lesson', 'practice', 'test'),
    type: fc.constantFrom('answer', 'move', 'complete', 'complete', 'restart', 'openEmpty'),
  });
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 6, maxLength: 16 }),
    async (operations) => {
      delete clock.now;
      const child = await createChild();
      const events = [];
      const openAttempts = new Map();
      async function updateAttempt(attempt, changes?) {
        events.push(attempt.buildUpdate(changes));
        await sendUpdate(events.at(-1));
        return attempt;
      }

      for (const [index, { type, kind, lessonIndex, tries, isRepeated }] of operations.entries()) {
        const key = `${kind}/${lessonIndex}`;
        const startAttempt = () => updateAttempt(createAttempt(child.id, kind, lessons[lessonIndex]));
        if (type === 'restart' || !openAttempts.has(key)) openAttempts.set(key, await startAttempt());
        const attempt = openAttempts.get(key);
        const answerEvents = attempt.buildAnswers(tries);
        events.push(...answerEvents);
        if (isRepeated) await sendAnswers(answerEvents.slice(0, 2));
        await sendAnswers(answerEvents);

        if (type === 'openEmpty') await startAttempt();
        if (type === 'move')
          await updateAttempt(attempt, { currentStep: 1 + (index % 3), minutes: index % 5 });
        if (type === 'complete') {
          await updateAttempt(attempt, { status: 'completed' });
          openAttempts.delete(key);
        }
      }
      await expectServerToMatchReducer(child.id, events);
    },
  );
  return fc.assert(property, { seed: 2027, numRuns: 40 });
}, 180_000);

test('concurrent batches of one child each count once, in stored order', () => {
  const property = fc.asyncProperty(
    fc.array(fc.record(batchShape), { minLength: 8, maxLength: 16 }),
    async (batches) => {
      delete clock.now;
      const child = await createChild();
      const attempts = lessons.map((lesson) => createAttempt(child.id, 'lesson', lesson));
      const updates = attempts.map(({ buildUpdate }) => buildUpdate());
      await Promise.all(updates.map(sendUpdate));

      // Every attempt gets an answer, which decides its position in the snapshot.
      const firstBatches = lessons.map((_, lessonIndex) => ({ ...batches[0], lessonIndex }));
      const requests = [...firstBatches, ...batches].flatMap(({ lessonIndex, tries, isRepeated }) => {
        const events = attempts[lessonIndex].buildAnswers(tries);
        return isRepeated ? [events, events] : [events];
      });
      const results = (await Promise.all(requests.map(sendAnswers))).flatMap((response) => response.results);

      const eventsById = new Map(requests.flat().map((event) => [event.answer.id, event]));
      const answerIds = [...eventsById.keys()].sort();
      expect(results.flatMap(({ id, status }) => (status === 'stored' ? id : [])).sort()).toEqual(answerIds);
      const rows = await database.query(
        'SELECT id FROM step_answers WHERE id = ANY($1) ORDER BY sequence_number',
        [answerIds],
      );
      await expectServerToMatchReducer(child.id, [...updates, ...rows.map(({ id }) => eventsById.get(id))]);
    },
  );
  return fc.assert(property, { seed: 2027, numRuns: 12 });
}, 180_000);
