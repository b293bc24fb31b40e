import { EMPTY_PROGRESS, gradeAnswer, reduceProgress } from '@sunbula/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { isAnswerUnfinished } from './feedback';
import { createForegroundTimer } from './foreground-timer';
import { createLessonSession } from './lesson-session';
import { createAttempt } from './load-activity';

const question = {
  type: 'numericInput',
  prompt: '2 + 3',
  hint: 'Count on',
  solution: '2 + 3 = 5',
  correctValue: '5',
};
const lesson = { id: 'lesson', skills: [{ id: 'skill', prerequisiteLessonId: null }] };
const steps = [
  { id: 'narration', lessonId: 'lesson', kind: 'narration' },
  { id: 'question', lessonId: 'lesson', kind: 'question', skillId: 'skill', payload: question },
];

function createFixture() {
  const device = { progress: EMPTY_PROGRESS, events: [], timeMs: 0 };
  function recordEvent(_childId, event) {
    device.events.push(event);
    device.progress = reduceProgress(device.progress, event);
  }
  function openSession(payload = question) {
    const timer = createForegroundTimer(() => device.timeMs);
    const session = createLessonSession({
      childId: 'child',
      bundles: [{ lesson, steps: [steps[0], { ...steps[1], payload }], questions: [] }],
      attempt:
        device.progress.unfinishedAttempts[0] ??
        createAttempt('attempt', { kind: 'lesson', lessonId: lesson.id, steps }),
      recorder: { getProgress: () => device.progress, recordAttempt: recordEvent, recordAnswer: recordEvent },
      createId: () => crypto.randomUUID(),
      getForegroundMs: timer.getElapsedMs,
    });
    session.openAttempt();
    return { session, timer, getQuestionState: () => session.store.getState().stepStates[1] };
  }
  function openQuestion(payload = question) {
    const opened = openSession(payload);
    opened.session.completeStep(0);
    opened.session.goToNextStep();
    return opened;
  }
  return { device, openSession, openQuestion };
}

test('neither Next nor a swipe passes an uncompleted step', () => {
  const { session } = createFixture().openSession();
  session.goToNextStep();
  session.goToStep(1);
  session.submitAnswer(1, { value: '5' });
  expect(session.store.getState()).toMatchObject({ stepIndex: 0, stepStates: [{}, { tries: [] }] });
});

test('invalid input records nothing and keeps the first try', () => {
  const { device, openQuestion } = createFixture();
  const { session, getQuestionState } = openQuestion();
  session.submitAnswer(1, { value: '-' });
  expect(getQuestionState()).toMatchObject({ invalidReason: 'unparsable', tries: [] });
  session.submitAnswer(1, { value: '٥' });
  expect(device.progress.points).toBe(10);
});

test('a double tap is one try; the second try brings the solution', () => {
  const { device, openQuestion } = createFixture();
  const { session, getQuestionState } = openQuestion();
  session.submitAnswer(1, { value: '4' });
  device.timeMs += 200;
  session.submitAnswer(1, { value: '4' });
  expect(getQuestionState().feedback.correction.guidance).toBe('Count on');
  device.timeMs += 2000;
  session.submitAnswer(1, { value: '4' });
  expect(getQuestionState().feedback.correction.guidance).toBe('2 + 3 = 5');
});

test('preparing answers changes neither what is recorded nor the feedback', () => {
  function runActions(actions) {
    const { device, openQuestion } = createFixture();
    const { session, getQuestionState } = openQuestion();
    for (const { method, value } of actions) {
      session[method](1, { value });
      if (method === 'submitAnswer') device.timeMs += 400;
    }
    const answers = device.events.filter(({ type }) => type === 'answer').map(({ answer }) => answer);
    expect(new Set(answers.map(({ id }) => id)).size).toBe(answers.length);
    const { feedback, invalidReason, isCompleted } = getQuestionState();
    const tries = answers.map(({ answer, isCorrect }) => ({ answer, isCorrect }));
    return { tries, feedback, invalidReason, isCompleted, points: device.progress.points };
  }
  const action = fc.record({
    method: fc.constantFrom('prepareAnswer', 'submitAnswer'),
    value: fc.constantFrom('', '3', '4', '4', '5'),
  });
  fc.assert(
    fc.property(fc.array(action), (actions) => {
      expect(runActions(actions)).toEqual(
        runActions(actions.filter(({ method }) => method === 'submitAnswer')),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a try that is prepared and then submitted is graded once', () => {
  function countGradeReads(action) {
    const readCorrectValue = vi.fn(() => '5');
    action(Object.defineProperty({ ...question }, 'correctValue', { get: readCorrectValue }));
    return readCorrectValue.mock.calls.length;
  }
  const readCount = countGradeReads((payload) => {
    const { session } = createFixture().openQuestion(payload);
    session.prepareAnswer(1, { value: '4' });
    session.submitAnswer(1, { value: '4' });
  });
  expect(readCount).toBe(countGradeReads((payload) => gradeAnswer(payload, { value: '4' })));
});

test('a resumed attempt has its furthest step, tries and shuffle seed', () => {
  const { device, openSession, openQuestion } = createFixture();
  const { session } = openQuestion();
  session.submitAnswer(1, { value: '4' });
  session.goToStep(0);

  const resumedSession = openSession();
  expect(resumedSession.session.store.getState().stepIndex).toBe(1);
  expect(resumedSession.getQuestionState().draft).toEqual({ value: '4' });
  expect(resumedSession.session.getShuffleSeed(steps[1])).toBe(session.getShuffleSeed(steps[1]));
  resumedSession.session.submitAnswer(1, { value: '5' });
  expect(device.progress.points).toBe(5);
});

const toItems = (ids) => [...ids].map((id) => ({ id, text: id }));
const buildOrder = (ids) => ({ type: 'dragOrder', items: toItems(ids), correctOrder: [...ids] });
const buildMatch = (sourceIds) => ({
  type: 'tapMatch',
  sourceItems: toItems(sourceIds),
  targetItems: toItems('xy'),
  correctPairs: [...sourceIds].map((id) => [id, 'x']),
});

test.each([
  ['adds a card', buildOrder('ab'), buildOrder('abc'), { order: [...'ba'] }],
  ['changes the correct order', buildOrder('ab'), buildOrder('ba'), { order: [...'ba'] }],
  ['removes a linked card', buildMatch('ab'), buildMatch('ac'), { pairs: [[...'ay'], [...'by']] }],
])('an edit that %s discards the resumed draft and keeps the try', (_edit, original, edited, answer) => {
  const { openSession, openQuestion } = createFixture();
  openQuestion(original).session.submitAnswer(1, answer);
  expect(openSession(edited).getQuestionState()).toMatchObject({ draft: undefined, tries: [{ answer }] });
});

test('retyping an incorrect answer, such as the 1 of 12, is an edit', () => {
  const { session, getQuestionState } = createFixture().openQuestion();
  session.submitAnswer(1, { value: '1' });
  expect(getQuestionState().isDraftEdited).toBe(false);
  session.setDraft(1, { value: '1' });
  expect(getQuestionState().isDraftEdited).toBe(true);
});

test.each([
  ['', true],
  ['-', true],
  ['10/2', false],
  ['1,000', false],
])('the invalid input "%s" is unfinished: %s', (value, expected) => {
  const { session, getQuestionState } = createFixture().openQuestion({
    ...question,
    requiredFormat: 'integer',
  });
  session.submitAnswer(1, { value });
  expect(isAnswerUnfinished(getQuestionState().invalidReason)).toBe(expected);
});

test('completion is the last event and counts foreground minutes only', () => {
  const { device, openQuestion } = createFixture();
  const { session, timer } = openQuestion();
  device.timeMs += 3 * 60_000;
  timer.setIsRunning(false);
  device.timeMs += 60 * 60_000;
  timer.setIsRunning(true);
  session.submitAnswer(1, { value: '5' });
  session.goToNextStep();
  const eventCount = device.events.length;

  device.timeMs += 5 * 60_000;
  session.goToNextStep();
  session.saveMinutes();
  session.openAttempt();
  expect(device.events).toHaveLength(eventCount);
  expect(device.events.at(-1).attempt).toMatchObject({ status: 'completed', minutes: 3 });
  expect(session.store.getState().result).toMatchObject({ score: 1, points: 10 });
});
