import { randomUUID } from 'node:crypto';
import { EMPTY_PROGRESS, reduceProgress, summarizeAttempt } from '@sunbula/core';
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

const { server, database } = await startFileServer();
const { api, createChild } = await server.createFamily();

const basicSkill = await insertSkill(database);
const advancedSkill = await insertSkill(database, { prerequisiteSkillId: basicSkill.id });
for (const skills of [
  [basicSkill, basicSkill, basicSkill, basicSkill, basicSkill],
  [advancedSkill, advancedSkill, basicSkill, advancedSkill],
  [advancedSkill, null],
  [null],
]) {
  await insertLesson(database, { steps: skills.map((skill) => buildQuestionStep({ skillId: skill?.id })) });
}
const lessons = await api.get('/lessons?subject=mathematics&grade=2');
for (const lesson of lessons) lesson.steps = await api.get(`/lessons/${lesson.id}/steps`);

function buildAttemptEvent(attemptId, lesson, attempt) {
  return { type: 'attempt', attemptId, attempt, skillIds: lesson.skills.map(({ id }) => id) };
}

function buildAnswerEvent(attemptId, lesson, { stepIndex, isCorrect }) {
  const step = lesson.steps[stepIndex % lesson.steps.length];
  const answer = buildAnswer(step.id, isCorrect ? CORRECT_ANSWER : INCORRECT_ANSWER, { isCorrect });
  return {
    type: 'answer',
    attemptId,
    answer,
    skill: lesson.skills.find(({ id }) => id === step.skillId) ?? null,
  };
}

function sendAnswerEvents(events) {
  return api.post('/answers', {
    attemptId: events[0].attemptId,
    answers: events.map(({ answer }) => answer),
  });
}

/** The two lists of lessons are sets. */
function sortLessonSets(progress) {
  return {
    ...progress,
    passedLessonIds: progress.passedLessonIds.toSorted(),
    unpassedLessons: progress.unpassedLessons.toSorted((left, right) =>
      left.lessonId.localeCompare(right.lessonId),
    ),
  };
}

async function expectServerToMatchReducer(childId, events) {
  const expected = events.reduce(reduceProgress, EMPTY_PROGRESS);
  expect(sortLessonSets(await api.get(`/children/${childId}/progress`))).toEqual(sortLessonSets(expected));

  const recomputedMastery = await api.put('/mastery', { childId });
  expect(Object.fromEntries(recomputedMastery.map(({ skillId, value }) => [skillId, value]))).toEqual(
    expected.mastery,
  );

  for (const attempt of await api.get(`/attempts?childId=${childId}`)) {
    const answers = events.flatMap(({ attemptId, answer }) => (attemptId === attempt.id && answer) || []);
    const { correct, total, score } = summarizeAttempt(
      lessons.find(({ id }) => id === attempt.lessonId).steps,
      answers,
    );
    expect(attempt).toMatchObject({ correct, total, score });
  }
}

const batchShape = {
  lessonIndex: fc.nat(lessons.length - 1),
  tries: fc.array(fc.record({ stepIndex: fc.nat(4), isCorrect: fc.boolean() }), {
    minLength: 1,
    maxLength: 6,
  }),
  isRepeated: fc.boolean(),
};

test('the stored progress equals the reduced events', () => {
  const operationArbitrary = fc.record({
    ...batchShape,
    type: fc.constantFrom('answer', 'answer', 'advance', 'complete', 'restart'),
  });
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 4, maxLength: 14 }),
    async (operations) => {
      const child = await createChild();
      const events = [];
      const openAttempts = new Map();
      async function sendAttemptEvent(event) {
        events.push(event);
        await api.put(`/attempts/${event.attemptId}`, event.attempt);
        return event;
      }

      for (const [index, { type, lessonIndex, tries, isRepeated }] of operations.entries()) {
        const lesson = lessons[lessonIndex];
        if (type === 'restart' || !openAttempts.has(lesson)) {
          const request = buildAttemptRequest(child.id, lesson.id, { currentStepId: lesson.steps[0].id });
          openAttempts.set(lesson, await sendAttemptEvent(buildAttemptEvent(randomUUID(), lesson, request)));
        }
        const { attemptId, attempt } = openAttempts.get(lesson);
        const answerEvents = tries.map((answerTry) => buildAnswerEvent(attemptId, lesson, answerTry));
        events.push(...answerEvents);
        if (isRepeated) await sendAnswerEvents(answerEvents.slice(0, 2));
        await sendAnswerEvents(answerEvents);

        if (type !== 'advance' && type !== 'complete') continue;
        const changes = {
          status: type === 'complete' ? 'completed' : 'inProgress',
          currentStep: index + 1,
          minutes: index,
        };
        await sendAttemptEvent(buildAttemptEvent(attemptId, lesson, { ...attempt, ...changes }));
        if (type === 'complete') openAttempts.delete(lesson);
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
      const child = await createChild();
      const attemptEvents = lessons.map((lesson) =>
        buildAttemptEvent(
          randomUUID(),
          lesson,
          buildAttemptRequest(child.id, lesson.id, { currentStepId: null }),
        ),
      );
      for (const { attemptId, attempt } of attemptEvents) await api.put(`/attempts/${attemptId}`, attempt);

      const requests = batches.flatMap(({ lessonIndex, tries, isRepeated }) => {
        const { attemptId } = attemptEvents[lessonIndex];
        const events = tries.map((answerTry) => buildAnswerEvent(attemptId, lessons[lessonIndex], answerTry));
        return isRepeated ? [events, events] : [events];
      });
      const results = (await Promise.all(requests.map(sendAnswerEvents))).flatMap(
        (response) => response.results,
      );

      const eventsById = new Map(requests.flat().map((event) => [event.answer.id, event]));
      const answerIds = [...eventsById.keys()].sort();
      expect(results.flatMap(({ id, status }) => (status === 'stored' ? id : [])).sort()).toEqual(answerIds);
      const rows = await database.query(
        'SELECT id FROM step_answers WHERE id = ANY($1) ORDER BY sequence_number',
        [answerIds],
      );
      await expectServerToMatchReducer(child.id, [
        ...attemptEvents,
        ...rows.map(({ id }) => eventsById.get(id)),
      ]);
    },
  );
  return fc.assert(property, { seed: 2027, numRuns: 12 });
}, 180_000);
