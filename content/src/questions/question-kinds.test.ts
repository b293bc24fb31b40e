import { readFileSync } from 'node:fs';
import { getExpectedAnswer, gradeAnswer, questionSchema } from '@sunbula/core';
import { expect, test } from 'vitest';
import { parse } from 'yaml';
import { buildLessonDocument, parseLesson } from '../../../test/support/lesson-files';
import { checkRegions } from '../check/check-pictures';
import { compileLesson } from '../compile/compile-lesson';
import { EMPTY_MEDIA_RESOLVER } from '../compile/media-resolver';
import { listSpokenFields } from '../compile/speech-requests';

const parseStep = (fields) =>
  parseLesson(buildLessonDocument({ steps: [{ ...fields, hint: 'h', solution: 's' }] }));
const compileStep = (fields) =>
  questionSchema.parse(compileLesson(parseStep(fields), EMPTY_MEDIA_RESOLVER).steps[0].payload);
const selectTexts = (items, ids) => ids.map((id) => items.find((item) => item.id === id).text);

const manual = readFileSync(new URL('../../../docs/lesson-questions.md', import.meta.url), 'utf8');
const examples = [...manual.matchAll(/```yaml\n(.*?)```/gs)].flatMap(([, source]) => parse(source));

test.each(examples)('the documented example %j compiles to a solvable question', (example) => {
  const question = compileStep(example);
  expect(gradeAnswer(question, getExpectedAnswer(question)).status).toBe('correct');
  expect(checkRegions(question)).toEqual([]);
});

test("a target that an edit has removed from the question's picture is reported", () => {
  const question = compileStep({ tap: '?', image: '🍎 🐟 🌹', regions: '3' });
  expect(checkRegions({ ...question, picture: { source: '🍎 🐟' } })).toEqual([
    { field: 'payload.picture', message: 'has no region with the target id "3"' },
  ]);
});

test.each([
  ['قَ_لَ_مٌ', 'قَ☐مٌ', ['لَ']],
  ['قَلَمٌ', '☐☐☐', ['قَ', 'لَ', 'مٌ']],
  ['مَدْ-رَ-سَةٌ 🔊', '☐☐☐', ['مَدْ', 'رَ', 'سَةٌ']],
  ['I like figs', '☐ ☐ ☐', ['I', 'like', 'figs']],
  ['She _is going_ to _fly_.', 'She ☐ to ☐.', ['is going', 'fly']],
  ['٩ - _٤_ = ٥', '٩ - ☐ = ٥', ['٤']],
])('fill reads the answer %s', (answer, expectedText, expectedTiles) => {
  const { text, tiles, correctTileIds } = compileStep({ fill: '?', answer, incorrect: ['x => no'] });
  expect([text, selectTexts(tiles, correctTileIds)]).toEqual([expectedText, expectedTiles]);
});

test.each(['قَ_لَ_مٌ 🔊', 'قَ-لَ-مٌ 🔊', 'قَلَمٌ🔊'])('%s dictates the whole word', (answer) => {
  const spokenFields = listSpokenFields(parseStep({ fill: '?', answer }));
  expect(spokenFields.find(({ field }) => field === 'answer').request.text).toBe('قَلَمٌ');
});

test.each([
  [{ words: 'جَاءَ _الْوَلَدُ_ وَ_أُخْتُهُ_.' }, 3, ['الْوَلَدُ', 'وَأُخْتُهُ.']],
  [{ words: 'We played / _in the park_' }, 2, ['in the park']],
  [{ words: 'جَاءَ الْوَلَدُ.', correct: 'الولد' }, 2, ['الْوَلَدُ.']],
  [{ letters: 'سَرِيرٌ', correct: 'ر' }, 4, ['رِ', 'رٌ']],
  [{ letters: '٥_٥_٧' }, 3, ['٥']],
  [{ correct: '٠,٥، ٢', incorrect: ['٣ => no'] }, 3, ['٠,٥', '٢']],
])('tap reads %j', (fields, expectedCount, expectedTexts) => {
  const { targets, correctTargetIds } = compileStep({ tap: '?', ...fields });
  expect([targets.length, selectTexts(targets, correctTargetIds).sort()]).toEqual([
    expectedCount,
    expectedTexts.sort(),
  ]);
});

test("a target's own feedback replaces the shared one", () => {
  const { targets } = compileStep({
    tap: '?',
    words: 'a _b_ c.',
    incorrect: ['c => own'],
    feedback: 'shared',
  });
  expect(targets.map(({ feedback }) => feedback)).toEqual(['shared', undefined, 'own']);
});

test.each([
  [{ fill: '?', answer: 'a _b c' }, 'answer: each "_" must be one of a pair'],
  [{ fill: '?', answer: '٣ + ☐ = ٥' }, 'between underscores'],
  [{ tap: '?', words: 'a b' }, 'correct: is required'],
  [{ tap: '?', words: 'a _b_', incorrect: ['c => no'] }, '"c" is not in the text'],
  [{ tap: '?', letters: 'a _b_' }, 'one word or number'],
  [{ tap: '?', words: '_a_ b', letters: '_a_b' }, 'only one of'],
  [{ tap: '?', image: '🍎 🐟', regions: '7' }, '"7" is not a region of image'],
  [{ columns: '?', problem: '3 - 5' }, 'must not be negative'],
  [{ trace: '?', glyph: 'باب' }, 'glyph: must be one digit'],
])('%j is rejected', (fields, expectedMessage) => {
  expect(() => parseStep(fields)).toThrow(expectedMessage);
});
