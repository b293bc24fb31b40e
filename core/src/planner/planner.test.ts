import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSeededRandom } from '../numbers/random';
import { buildAnswerEvent, buildAttemptEvent } from '../progress/events';
import { EMPTY_PROGRESS, reduceProgress } from '../progress/reducer';
import { findFollowUp } from './follow-up';
import { planLesson } from './lesson-plan';
import { chooseRepeatKind, planPractice } from './practice-plan';
import { resumeAttempt } from './resume';
import { listDueSkillIds, planReview, selectReviewLessons } from './review-plan';
import { planTest, selectTestLessons } from './test-plan';

const TODAY = '2027-01-08';
const random = createSeededRandom('planner');
let lastIdNumber = 0;
const createId = () => `00000000-0000-4000-8000-${String(++lastIdNumber).padStart(12, '0')}`;
const listIds = (items) => items.map(({ id }) => id);
const listQuestions = ({ steps }) => steps.filter(({ kind }) => kind === 'question');

/** A narration or a text, then questions that alternate between the skills. Every third one is typed. */
function createContent({
  sequenceCount = 6,
  bankCount = 16,
  skillCount = 2,
  hasText = false,
  ...fields
} = {}) {
  const lessonId = createId();
  const skills = Array.from({ length: skillCount }, () => ({ id: createId(), prerequisiteLessonId: null }));
  const opening = {
    id: createId(),
    lessonId,
    kind: hasText ? 'listening' : 'narration',
    payload: { sentences: [] },
  };
  const questions = Array.from({ length: sequenceCount + bankCount }, (_, index) => ({
    id: createId(),
    lessonId,
    kind: 'question',
    skillId: skills[index % skillCount].id,
    isBankQuestion: index >= sequenceCount,
    templateKey: `template-${index % (skillCount * 3)}`,
    payload: {
      type: index % 3 ? 'multipleChoice' : 'numericInput',
      sourceSentence: hasText ? { stepId: opening.id, sentenceIndex: 0 } : undefined,
    },
  }));
  return {
    lesson: { id: lessonId, subjectId: 'arabic', semester: 1, unit: 1, skills, ...fields },
    steps: [opening, ...questions.slice(0, sequenceCount)],
    questions: questions.slice(sequenceCount),
  };
}

/** Completes `plan` on `date`. `isCorrect` decides the first try of each question. */
function playPlan(progress, contents, plan, isCorrect = (_question, _index) => true, date = TODAY) {
  const findLesson = (id) => contents.find(({ lesson }) => lesson.id === id).lesson;
  const [attemptId, time] = [createId(), `${date}T16:00:00.000Z`];
  const request = {
    kind: plan.kind,
    lessonId: plan.lessonId,
    currentStep: 1,
    minutes: 1,
    startedAt: time,
    updatedAt: time,
  };
  const buildUpdate = (status) =>
    buildAttemptEvent(attemptId, { ...request, status }, findLesson(plan.lessonId), plan.steps);
  const answers = listQuestions(plan).map((question, index) => {
    const answer = {
      id: createId(),
      stepId: question.id,
      isCorrect: isCorrect(question, index),
      answeredAt: time,
    };
    return buildAnswerEvent(attemptId, answer, findLesson(question.lessonId), question);
  });
  return [buildUpdate('inProgress'), ...answers, buildUpdate('completed')].reduce(reduceProgress, progress);
}

const playLesson = (progress, content, isCorrect?, date?) =>
  playPlan(progress, [content], planLesson(content, progress, random), isCorrect, date);
const openUpTo = ({ lesson }) => ({ ...EMPTY_PROGRESS, classPositions: { arabic: lesson.id } });

describe('a lesson', () => {
  test('plays its sequence first, and unseen variants of its questions on a repeat', () => {
    const content = createContent();
    expect(planLesson(content, EMPTY_PROGRESS, random).steps).toEqual(content.steps);

    const repeat = planLesson(content, playLesson(EMPTY_PROGRESS, content), random);

    expect(repeat.steps).toMatchObject(
      content.steps.map(({ kind, skillId }) => (skillId ? { skillId, isBankQuestion: true } : { kind })),
    );
    expect(repeat.steps.slice(1, -1)).toMatchObject(
      content.steps.slice(1, -1).map(({ templateKey }) => ({ templateKey })),
    );
    expect(repeat.steps.at(-1).payload.type).toBe('numericInput');
  });

  test('asks the seen questions first when too few are unseen', () => {
    const content = createContent({ sequenceCount: 4, bankCount: 2, skillCount: 1 });
    const repeat = planLesson(content, playLesson(EMPTY_PROGRESS, content), random);
    expect(listQuestions(repeat).map(({ isBankQuestion }) => isBankQuestion)).toEqual([
      false,
      false,
      true,
      true,
    ]);
  });

  test('without a bank repeats its sequence, also in place of practice', () => {
    const content = createContent({ bankCount: 0 });
    const plan = planPractice(content, playLesson(EMPTY_PROGRESS, content), random);
    expect(plan).toMatchObject({ kind: 'lesson', steps: content.steps });
  });

  test('is taught again after a score below 50%', () => {
    expect([0.49, 0.5].map(chooseRepeatKind)).toEqual(['lesson', 'practice']);
  });
});

test('practice uses up the unseen questions, then asks the least recently seen ones first', () => {
  const content = createContent({ bankCount: 13, skillCount: 1 });
  let progress = playLesson(EMPTY_PROGRESS, content);
  const plans = [1, 2, 3].map(() => {
    const plan = planPractice(content, progress, random);
    progress = playPlan(progress, [content], plan);
    return plan;
  });
  expect(plans.flatMap(({ steps }) => steps)).toEqual(expect.arrayContaining(content.questions));
  expect(plans[2].steps.filter(({ isBankQuestion }) => !isBankQuestion)).toEqual(
    expect.arrayContaining(content.steps.slice(1, 3)),
  );
  expect(plans[2].steps[0].isBankQuestion).toBe(false);
});

test('every plan has distinct questions in its limits, each after its text, and ends on a typed one', () => {
  const contentArbitrary = fc.record({
    sequenceCount: fc.integer({ min: 5, max: 9 }),
    bankCount: fc.integer({ min: 5, max: 20 }),
    skillCount: fc.integer({ min: 1, max: 3 }),
    hasText: fc.boolean(),
  });
  const planners = {
    lesson: [5, 9, (contents, progress) => planLesson(contents[0], progress, random)],
    practice: [5, 8, (contents, progress) => planPractice(contents[0], progress, random)],
    review: [5, 8, (contents, progress) => planReview(contents, progress, '2027-01-12', random)],
    test: [10, 15, (contents, progress) => planTest(contents, progress, random)],
  };
  const property = fc.property(
    fc.array(contentArbitrary, { minLength: 1, maxLength: 8 }),
    fc.array(fc.constantFrom(...Object.values(planners)), { minLength: 3, maxLength: 7 }),
    (options, activities) => {
      const contents = options.map(createContent);
      let progress = EMPTY_PROGRESS;
      for (const [minCount, maxCount, createPlan] of activities) {
        const plan = createPlan(contents, progress);
        const [stepIds, questions] = [listIds(plan.steps), listQuestions(plan)];
        expect(new Set(stepIds).size).toBe(stepIds.length);
        expect(questions.length).toBeGreaterThanOrEqual(minCount);
        expect(questions.length).toBeLessThanOrEqual(maxCount);
        expect(stepIds.length - questions.length).toBeLessThanOrEqual(2);
        for (const { id, payload } of questions.filter(({ payload }) => payload.sourceSentence))
          expect(stepIds.slice(0, stepIds.indexOf(id))).toContain(payload.sourceSentence.stepId);
        if (plan.kind !== 'lesson') {
          const types = plan.steps.map(({ kind, payload }) => payload.type ?? kind);
          expect(types).not.toContain('narration');
          expect(types.at(-1)).toBe(types.includes('numericInput') ? 'numericInput' : 'multipleChoice');
        }
        progress = playPlan(progress, contents, plan, () => random() < 0.6);
      }
    },
  );
  fc.assert(property, { seed: 13, numRuns: 60 });
});

describe('a test', () => {
  const contents = Array.from({ length: 60 }, (_, index) =>
    createContent({ unit: 1 + Math.floor(index / 6) }),
  );
  const lessons = contents.map(({ lesson }) => lesson);

  test('covers each skill of the open lessons of its unit, and names the unavailable ones', () => {
    const progress = openUpTo(contents[9]);
    const isAvailable = (id) => id !== lessons[7].id;
    const selection = selectTestLessons(lessons, progress, { semester: 1, unit: 2 }, random, isAvailable);
    const selected = [contents[6], contents[8], contents[9]];
    expect(selection).toMatchObject({
      lessons: selected.map(({ lesson }) => lesson),
      omittedLessons: [lessons[7]],
    });

    const plan = planTest(selected, progress, random);
    expect(plan).toMatchObject({ kind: 'test', lessonId: lessons[9].id });
    expect(new Set(plan.steps.map(({ skillId }) => skillId)).size).toBe(6);
  });

  test('of a semester needs 15 lessons, from every unit so far', () => {
    const selection = selectTestLessons(lessons, openUpTo(contents[44]), { semester: 1 }, random);
    expect(selection.lessons).toHaveLength(15);
    expect([...new Set(selection.lessons.map(({ unit }) => unit))]).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });
});

describe('a review', () => {
  test.each([
    [0.79, '2027-01-09', '2027-01-10'],
    [0.8, '2027-01-14', '2027-01-15'],
    [0.95, '2027-01-28', '2027-01-29'],
  ])('of a skill at %d is not due on %s, but on %s', (value, earlyDate, dueDate) => {
    const progress = { mastery: { sum: value }, lastAnswerDates: { sum: TODAY } };
    const lessons = [{ skills: [{ id: 'sum' }, { id: 'unanswered' }] }];
    expect([earlyDate, dueDate].map((date) => listDueSkillIds(lessons, progress, date))).toEqual([
      [],
      ['sum'],
    ]);
  });

  test('asks missed questions and due skills, until each is answered correctly', () => {
    const contents = [createContent(), createContent(), createContent()];
    const lessons = contents.map(({ lesson }) => lesson);
    let progress = playLesson(EMPTY_PROGRESS, contents[0], () => true, '2026-12-01');
    progress = playLesson(progress, contents[1]);
    progress = playLesson(progress, contents[2], (_question, index) => index !== 1);
    expect(listIds(selectReviewLessons(lessons, progress, TODAY).lessons)).toEqual([
      lessons[0].id,
      lessons[2].id,
    ]);
    expect(selectReviewLessons(lessons, progress, TODAY, () => false).omittedLessons).toHaveLength(2);

    const plan = planReview([contents[0], contents[2]], progress, TODAY, random);

    expect(plan.steps).toContain(contents[2].steps[2]);
    expect(plan.steps.map(({ skillId }) => skillId)).toEqual(
      expect.arrayContaining(listIds(lessons[0].skills)),
    );
    expect(selectReviewLessons(lessons, playPlan(progress, contents, plan), TODAY).lessons).toEqual([]);
  });
});

describe('follow-ups', () => {
  /** Misses and then solves every question, and returns the inserted questions. */
  function listFollowUps(content, kind = 'lesson') {
    const [steps, tries] = [[...content.steps], []];
    for (let stepIndex = 1; stepIndex < steps.length; stepIndex++) {
      tries.push(...[false, true].map((isCorrect) => ({ stepId: steps[stepIndex].id, isCorrect })));
      const followUp = findFollowUp({ kind, steps, stepIndex, tries }, [content], EMPTY_PROGRESS, random);
      if (followUp) steps.splice(stepIndex + 1, 0, followUp);
    }
    return steps.filter((step) => !content.steps.includes(step));
  }

  test('are at most two, of the same template, else of the same skill', () => {
    const content = createContent();
    const { templateKey, skillId } = content.steps[1];
    expect(listFollowUps(content)).toMatchObject([{ templateKey }, { templateKey }]);
    const questions = content.questions.filter((question) => question.templateKey !== templateKey);
    expect(listFollowUps({ ...content, questions })).toMatchObject([{ skillId }, { skillId }]);
  });

  test('are not added in a test, without a bank, or after a correct first try', () => {
    const content = createContent();
    expect(listFollowUps(content, 'test')).toEqual([]);
    expect(listFollowUps({ ...content, questions: [] })).toEqual([]);
    const list = {
      ...content,
      kind: 'lesson',
      stepIndex: 1,
      tries: [{ stepId: content.steps[1].id, isCorrect: true }],
    };
    expect(findFollowUp(list, [content], EMPTY_PROGRESS, random)).toBeUndefined();
  });
});

test.each([
  ['abcde', 'c'],
  ['bxde', 'd'],
  ['ab', 'b'],
  ['xy', undefined],
])('the list abcde at step c resumes in a lesson with the steps %s at %s', (liveIds, expectedId) => {
  const content = { lesson: { id: 'lesson' }, steps: [...liveIds].map((id) => ({ id })), questions: [] };
  const resumed = resumeAttempt({ lessonId: 'lesson', stepIds: [...'abcde'], currentStep: 3 }, [content]);
  expect(resumed?.steps[resumed.stepIndex].id).toBe(expectedId);
  expect(listIds(resumed?.steps ?? [])).not.toContain('x');
});

test('the progress of a school year in which every question is answered is below 200 KB', () => {
  let progress = EMPTY_PROGRESS;
  for (let index = 0; index < 250; index++) {
    const content = createContent();
    const plan = {
      kind: 'lesson',
      lessonId: content.lesson.id,
      steps: [...content.steps, ...content.questions],
    };
    progress = playPlan(progress, [content], plan, () => random() < 0.75);
  }
  expect(JSON.stringify(progress).length).toBeLessThan(200_000);
});
