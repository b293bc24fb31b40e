import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeAttemptResult, computeSkillResults } from './attempt-result';
import { canContinueLesson, computeLessonStates, findNextLessonId } from './lesson-states';
import { EMPTY_PROGRESS, reduceProgress } from './reducer';
import { classifySkills } from './rules';

const TIME = '2027-01-08T16:00:00Z';
const createLesson = (id, semester, prerequisiteLessonId = null) => ({
  id,
  subjectId: 'arabic',
  semester,
  skills: [{ id: `${id}-skill`, prerequisiteLessonId }],
});
const lessons = [createLesson('first', 1), createLesson('second', 1, 'first'), createLesson('third', 2)];
const [first, second, third] = lessons;

const toAnswers = (tries) =>
  tries.map(([stepId, isCorrect], index) => ({ id: String(index), stepId, isCorrect, answeredAt: TIME }));

/** Applies one attempt; each of `tries` is `[stepId, isCorrect]`. */
function playLesson(progress, lesson, tries, status = 'completed') {
  const attemptId = crypto.randomUUID();
  const createAttemptEvent = (status) => ({
    type: 'attempt',
    attemptId,
    attempt: { lessonId: lesson.id, status, startedAt: TIME },
    skillIds: lesson.skills.map(({ id }) => id),
  });
  const answerEvents = toAnswers(tries).map((answer) => ({
    type: 'answer',
    attemptId,
    answer,
    skill: lesson.skills[0],
  }));
  return [createAttemptEvent('inProgress'), ...answerEvents, createAttemptEvent(status)].reduce(
    reduceProgress,
    progress,
  );
}
const listLocks = (progress) => computeLessonStates(lessons, progress).map(({ isLocked }) => isLocked);

describe('points and mastery', () => {
  test('a first try earns 10, a later try 5, and only first tries move mastery', () => {
    const progress = playLesson(EMPTY_PROGRESS, first, [
      ['a', true],
      ['a', true],
      ['b', false],
      ['b', false],
      ['b', true],
    ]);
    expect(progress.points).toBe(15);
    expect(progress.mastery['first-skill']).toBeCloseTo(0.455);
  });

  test('the summary agrees with the reducer for any sequence of tries', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.constantFrom(...'abc'), fc.boolean())), (tries) => {
        const summary = computeAttemptResult([...'abc'], toAnswers(tries));
        expect(summary.points).toBe(playLesson(EMPTY_PROGRESS, first, tries).points);
        expect(summary.points).toBeLessThanOrEqual(30);
        expect(summary.correct + summary.missedStepIds.length).toBe(
          new Set(tries.map(([stepId]) => stepId)).size,
        );
      }),
      { seed: 6 },
    );
  });

  test('a lesson without questions scores 1 and passes on completion', () => {
    expect(computeAttemptResult([], []).score).toBe(1);
    expect(playLesson(EMPTY_PROGRESS, { ...first, skills: [] }, []).passedLessonIds).toEqual(['first']);
  });

  test('a skill below 50% is only a need', () => {
    const { strengths, needs } = classifySkills([0.49, 0.5, 0.2, 0.9].map((value) => ({ value })));
    expect(strengths).toEqual([{ value: 0.9 }, { value: 0.5 }]);
    expect(needs).toEqual([{ value: 0.2 }, { value: 0.49 }]);
  });
});

describe('locks and recommendations', () => {
  const passedFirst = playLesson(EMPTY_PROGRESS, first, [['a', true]]);

  test('the next lesson unlocks only after a completed lesson reaches the threshold', () => {
    expect(listLocks(EMPTY_PROGRESS)).toEqual([false, true, false]);
    expect(listLocks(playLesson(EMPTY_PROGRESS, first, [['a', true]], 'inProgress'))).toEqual([
      false,
      true,
      false,
    ]);
    expect(
      listLocks(
        playLesson(EMPTY_PROGRESS, first, [
          ['a', false],
          ['a', true],
        ]),
      ),
    ).toEqual([false, true, false]);
    expect(listLocks(passedFirst)).toEqual([false, false, false]);
  });

  test('a pass never reverts', () => {
    expect(
      listLocks(
        playLesson(passedFirst, first, [
          ['a', false],
          ['b', false],
        ]),
      ),
    ).toEqual([false, false, false]);
  });

  const failLesson = (progress, lesson) => playLesson(progress, lesson, [['a', false]]);
  const masterLesson = (progress, lesson) =>
    playLesson(
      progress,
      lesson,
      [...'abcde'].map((id) => [id, true]),
    );

  test('a recommendation moves on from a mastered prerequisite to the lesson that is weak', () => {
    const last = createLesson('last', 1, 'second');
    const listRecommendedIds = ({ recommendations }) => recommendations.map(({ lessonId }) => lessonId);
    const failed = [last, second].reduce(failLesson, EMPTY_PROGRESS);
    expect(listRecommendedIds(failed)).toEqual(['second', 'first']);

    const firstMastered = masterLesson(failed, first);
    expect(listRecommendedIds(firstMastered)).toEqual(['second', 'second']);
    expect(findNextLessonId(first, [last], firstMastered)).toBe('second');

    const secondMastered = masterLesson(firstMastered, second);
    expect(listRecommendedIds(secondMastered)).toEqual(['last']);
    expect(findNextLessonId(second, [last], secondMastered)).toBe('last');
  });

  test('the next lesson is a playable one, from the class position on', () => {
    const failed = failLesson(passedFirst, second);
    expect(findNextLessonId(second, lessons, failed, (id) => id !== 'first')).toBe('second');
    const positioned = { ...EMPTY_PROGRESS, classPositions: { arabic: 'second' } };
    expect(findNextLessonId(second, lessons, masterLesson(positioned, second))).toBe('third');
  });

  test('a skill stays among the mastered ones when its mastery falls', () => {
    expect(failLesson(masterLesson(EMPTY_PROGRESS, first), first).masteredSkillIds).toEqual(['first-skill']);
  });

  test('a weak skill leads to its prerequisite and back, and closes at 50%', () => {
    const lowMasterySnapshot = playLesson(passedFirst, second, [
      ['a', false],
      ['b', false],
    ]);
    expect(lowMasterySnapshot.recommendations).toEqual([
      { skillId: 'second-skill', lessonId: 'first', sourceLessonId: 'second' },
    ]);
    expect(findNextLessonId(second, lessons, lowMasterySnapshot)).toBe('first');
    expect(findNextLessonId(first, lessons, lowMasterySnapshot)).toBe('second');
    expect(playLesson(lowMasterySnapshot, second, [['a', true]]).recommendations).toHaveLength(1);

    const recoveredSnapshot = playLesson(lowMasterySnapshot, second, [
      ['a', true],
      ['b', true],
    ]);
    expect(recoveredSnapshot.recommendations).toEqual([]);
    expect(findNextLessonId(second, lessons, recoveredSnapshot)).toBe('third');
    expect(findNextLessonId(third, lessons, playLesson(recoveredSnapshot, third, [['a', true]]))).toBeNull();
  });
});

test('the result of a skill names the lesson of its missed question, weakest skill first', () => {
  const steps = [
    { id: 'a', skillId: 'count', lessonId: 'first' },
    { id: 'b', skillId: 'add', lessonId: 'first' },
    { id: 'c', skillId: 'add', lessonId: 'second' },
  ];
  expect(computeSkillResults(steps, { correctStepIds: ['a', 'b'], missedStepIds: ['c'] })).toEqual([
    { skillId: 'add', lessonId: 'second', correct: 1, total: 2 },
    { skillId: 'count', lessonId: 'first', correct: 1, total: 1 },
  ]);
});

test('Continue offers a lesson of another grade only while it is recommended', () => {
  const lesson = { ...first, grade: 1 };
  const recommendations = [{ skillId: 'second-skill', lessonId: 'first', sourceLessonId: 'second' }];
  expect(canContinueLesson(lesson, 1, EMPTY_PROGRESS)).toBe(true);
  expect(canContinueLesson(lesson, 2, EMPTY_PROGRESS)).toBe(false);
  expect(canContinueLesson(lesson, 2, { ...EMPTY_PROGRESS, recommendations })).toBe(true);
});
