import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDaysToDateKey } from '../calendar/dates';
import { getActivityKey } from '../curriculum/activity';
import { EMPTY_PROGRESS, reduceProgress } from '../progress/reducer';
import { isPlanComplete, listWeekLessonIds, planToday } from './plan';
import { listWeekDays } from './week';

/** A Sunday on which the rotation of four subjects starts with the first. */
const TODAY = '2027-01-10';
const SUBJECT_IDS = [...'abcd'];
const lessons = SUBJECT_IDS.flatMap((subjectId) =>
  Array.from({ length: 30 }, (_, index) => {
    const id = `${subjectId}${index + 1}`;
    const prerequisiteLessonId = index > 0 ? `${subjectId}${index}` : null;
    return { id, subjectId, semester: 1, unit: 1, skills: [{ id: `skill-${id}`, prerequisiteLessonId }] };
  }),
);

const buildContext = (progress, overrides = {}) => ({
  lessons,
  progress,
  today: TODAY,
  isPlayable: () => true,
  ...overrides,
});
const describePlan = ({ items }) =>
  items.map(({ activity, isDone }) => getActivityKey(activity) + (isDone ? ' done' : ''));
const setPosition = (progress, lessonId) =>
  reduceProgress(progress, { type: 'classPosition', subjectId: lessonId[0], lessonId });

let attemptCount = 0;
function playAttempt(
  progress,
  lessonIds,
  { kind = 'lesson', isCorrect = true, isFinished = true, date = TODAY } = {},
) {
  const attemptId = `attempt-${++attemptCount}`;
  const time = `${date}T15:00:00Z`;
  const skills = lessonIds.map((lessonId) => lessons.find(({ id }) => id === lessonId).skills[0]);
  const buildUpdate = (status) => ({
    type: 'attempt',
    attemptId,
    lessonIds,
    skillIds: skills.map(({ id }) => id),
    attempt: { kind, lessonId: lessonIds.at(-1), status, currentStep: 1, minutes: 1, startedAt: time },
  });
  const answers = lessonIds.flatMap((lessonId, index) =>
    [1, 2, 3].map((order) => ({
      type: 'answer',
      attemptId,
      lessonId,
      skill: skills[index],
      answer: { id: `${lessonId}-${order}`, stepId: `${lessonId}-${order}`, isCorrect, answeredAt: time },
    })),
  );
  const events = [buildUpdate('inProgress'), ...answers, ...(isFinished ? [buildUpdate('completed')] : [])];
  return events.reduce(reduceProgress, progress);
}

function playItem(progress, { activity, lessonIds }, options) {
  return playAttempt(progress, lessonIds, {
    kind: activity.type === 'lesson' ? 'lesson' : 'practice',
    ...options,
  });
}

test('the subjects rotate by day, and one with a class position comes first at that position', () => {
  expect(describePlan(planToday(buildContext(EMPTY_PROGRESS)))).toEqual([
    'lesson-a1',
    'lesson-b1',
    'lesson-c1',
  ]);
  const nextDay = { today: addDaysToDateKey(TODAY, 1) };
  expect(describePlan(planToday(buildContext(EMPTY_PROGRESS, nextDay)))).toEqual([
    'lesson-b1',
    'lesson-c1',
    'lesson-d1',
  ]);
  expect(describePlan(planToday(buildContext(setPosition(EMPTY_PROGRESS, 'd9'))))[0]).toBe('lesson-d9');
});

test('a plan holds the unfinished lesson, the weakest recommendation and one review', () => {
  const date = addDaysToDateKey(TODAY, -1);
  const failed = playAttempt(setPosition(EMPTY_PROGRESS, 'b5'), ['b5'], { isCorrect: false, date });
  const progress = playAttempt(failed, ['d1'], { isFinished: false, date });
  expect(describePlan(planToday(buildContext(progress)))).toEqual(['lesson-d1', 'lesson-b4', 'review-b']);
});

test('a new class position changes a plan: wholly before it is begun, and then only in its subject', () => {
  const plan = planToday(buildContext(EMPTY_PROGRESS));
  expect(describePlan(planToday(buildContext(setPosition(EMPTY_PROGRESS, 'd9')), plan))).toContain(
    'lesson-d9',
  );
  const progress = setPosition(playAttempt(EMPTY_PROGRESS, ['a1']), 'b7');
  expect(describePlan(planToday(buildContext(progress), plan))).toEqual([
    'lesson-a1 done',
    'lesson-c1',
    'lesson-b7',
  ]);
});

test('a lesson that the pupil chose instead counts, as does the work of another device', () => {
  const plan = planToday(buildContext(EMPTY_PROGRESS));
  const progress = playAttempt(setPosition(EMPTY_PROGRESS, 'b7'), ['b7']);
  for (const previousPlan of [plan, undefined]) {
    const [first, ...others] = describePlan(planToday(buildContext(progress), previousPlan));
    expect(first).toBe('lesson-b7 done');
    expect(others).toEqual([
      expect.stringMatching(/^lesson-[acd]1$/),
      expect.stringMatching(/^lesson-[acd]1$/),
    ]);
  }
});

test('offline, a plan holds only what is stored', () => {
  const plan = planToday(buildContext(EMPTY_PROGRESS));
  const isPlayable = (lessonId) => ['b1', 'b2', 'd1'].includes(lessonId);
  expect(describePlan(planToday(buildContext(EMPTY_PROGRESS, { isPlayable }), plan))).toEqual([
    'lesson-b1',
    'lesson-d1',
  ]);
});

test('whatever the results and their order, a day’s items stay in place until each is ticked', () => {
  const evening = fc.array(
    fc.record({ choice: fc.nat(2), isCorrect: fc.boolean(), isFinished: fc.constantFrom(true, true, false) }),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(fc.array(evening, { maxLength: 10 }), (evenings) => {
      let progress = setPosition(EMPTY_PROGRESS, 'c4');
      let plan;
      for (const [dayOffset, plays] of evenings.entries()) {
        const today = addDaysToDateKey(TODAY, dayOffset);
        plan = planToday(buildContext(progress, { today }), plan);
        expect(new Set(describePlan(plan)).size).toBe(3);
        for (const { choice, ...options } of plays) {
          const expectedItems = plan.items.map((item, index) => ({
            ...item,
            isDone: item.isDone || (index === choice && options.isFinished),
          }));
          progress = playItem(progress, plan.items[choice], { ...options, date: today });
          plan = planToday(buildContext(progress, { today }), plan);
          expect(plan.items).toEqual(expectedItems);
        }
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('the week’s download lets a pupil complete all seven days offline', () => {
  fc.assert(
    fc.property(fc.subarray(['a3', 'b9', 'c1', 'd20']), fc.nat(3), (positionIds, startOffset) => {
      let progress = positionIds.reduce(setPosition, EMPTY_PROGRESS);
      const context = buildContext(progress, { today: addDaysToDateKey(TODAY, startOffset) });
      const storedIds = listWeekLessonIds(context, planToday(context));
      expect(storedIds).toHaveLength(21);
      for (let dayOffset = 0; dayOffset < 7; dayOffset++) {
        const day = {
          today: addDaysToDateKey(context.today, dayOffset),
          isPlayable: (id) => storedIds.includes(id),
        };
        const plan = planToday(buildContext(progress, day));
        expect(plan).toEqual(planToday(buildContext(progress, { today: day.today })));
        for (const item of plan.items) progress = playItem(progress, item, { date: day.today });
        expect(isPlanComplete(planToday(buildContext(progress, day), plan))).toBe(true);
      }
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('the week starts on Saturday, and a game floor counts on its day in Palestine', () => {
  const gameResults = [{ playedAt: '2027-01-08T22:30:00Z' }, { playedAt: '2027-01-04T10:00:00Z' }];
  const days = listWeekDays('2027-01-15', ['2027-01-07', '2027-01-12'], gameResults);
  expect(days.filter(({ isActive }) => isActive).map(({ date }) => date)).toEqual([
    '2027-01-09',
    '2027-01-12',
  ]);
});
