import { gradeAnswer, stepSchema } from '@sunbula/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildLessonDocument, parseLesson, SOURCE_STEPS } from '../../../test/support/lesson-files';
import { compileLesson } from './compile-lesson';
import { EMPTY_MEDIA_RESOLVER } from './media-resolver';
import { listSpokenFields } from './speech-requests';

const compileSteps = (document) => compileLesson(parseLesson(document), EMPTY_MEDIA_RESOLVER).steps;
const listIds = (rows) => rows.map(({ id }) => id);

test('steps without generated media satisfy the payload schema and have a language', () => {
  const steps = compileSteps();
  for (const step of steps) {
    expect(stepSchema.parse(step)).toMatchObject({ language: 'ar', narrationAudio: null, mediaUrl: null });
  }
  expect(steps[3].payload.sourceSentence).toEqual({ stepId: steps[2].id, sentenceIndex: 1 });
});

test('ids are the same in every release', () => {
  const { id, lessonId, skillId, payload } = compileSteps()[3];
  expect([id, lessonId, skillId, payload.correctOptionId]).toMatchInlineSnapshot(`
    [
      "b63bba4a-bfb9-5f06-8024-c364e8f694c8",
      "190bd46d-0513-51bb-a257-4fd2105ea928",
      "0420f672-8db2-5a0d-8cb1-c9c4b950fe94",
      "5ee167c5",
    ]
  `);
});

test('step ids survive insertion and reordering', () => {
  const sourceSteps = Object.values(SOURCE_STEPS);
  const originalIds = listIds(compileSteps());
  fc.assert(
    fc.property(fc.shuffledSubarray(sourceSteps, { minLength: 1 }), (steps) => {
      const [, ...ids] = listIds(
        compileSteps(buildLessonDocument({ steps: [{ explain: 'أَهْلًا.' }, ...steps] })),
      );
      expect(ids).toEqual(steps.map((step) => originalIds[sourceSteps.indexOf(step)]));
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('step and item ids survive wording fixes', () => {
  const originalSteps = compileSteps();
  const rewordedSteps = compileSteps(
    buildLessonDocument(
      {},
      {
        explain: { explain: 'نَصٌّ جَدِيدٌ.' },
        choose: { choose: 'سُؤَالٌ؟', hint: 'تَلْمِيحٌ.', incorrect: ['🍌 ((|مَوْزٌ)) 🔊 => لَا.'] },
      },
    ),
  );
  expect(listIds(rewordedSteps)).toEqual(listIds(originalSteps));
  expect(listIds(rewordedSteps[3].payload.options)).toEqual(listIds(originalSteps[3].payload.options));
});

test.each([
  [3, { choose: { correct: '🍐' } }],
  [3, { choose: { incorrect: ['🍇 => لَا.'] } }],
  [4, { order: { items: ['٣', '٢', '١'] } }],
  [5, { match: { pairs: ['🍎 => ٢', '🍎🍎 => ١'] } }],
  [6, { number: { answer: '13' } }],
])('step index %i gets a new id after the change %j', (stepIndex, stepOverrides) => {
  const changedIds = listIds(compileSteps(buildLessonDocument({}, stepOverrides)));
  const originalIds = listIds(compileSteps());
  expect(changedIds.filter((id) => !originalIds.includes(id))).toEqual([changedIds[stepIndex]]);
});

test('the listed order of cards is never the answer', () => {
  const [order, match] = compileSteps()
    .slice(4)
    .map(({ payload }) => payload);
  const pairs = match.sourceItems.map(({ id }, index) => [id, match.targetItems[index].id]);
  expect(gradeAnswer(order, { order: listIds(order.items) }).status).toBe('incorrect');
  expect(gradeAnswer(match, { pairs }).status).toBe('incorrect');
});

test('an item without text is labelled by its spoken form, or else by its emoji', () => {
  const listLabels = (lessonPath) =>
    compileLesson(parseLesson(undefined, lessonPath), EMPTY_MEDIA_RESOLVER)
      .steps[3].payload.options.map(({ label }) => label)
      .sort();
  expect(listLabels('arabic/grade-1/a.yaml')).toEqual([expect.stringMatching(/^تفاح/), 'مَوْزَةٌ']);
  expect(listLabels('english/grade-1/a.yaml')).toEqual(['red apple', 'مَوْزَةٌ']);
});

test('questions are spoken in grade 2, and only their marked items in grade 3', () => {
  const listFields = (grade) =>
    listSpokenFields(parseLesson(undefined, `mathematics/grade-${grade}/a.yaml`))
      .filter(({ stepNumber }) => stepNumber === 4)
      .map(({ field }) => field);
  expect(listFields(2)).toEqual(['choose', 'incorrect.1', 'incorrect.1', 'hint', 'solution']);
  expect(listFields(3)).toEqual(['incorrect.1']);
});
