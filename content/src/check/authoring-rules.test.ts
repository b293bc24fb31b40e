import { expect, test } from 'vitest';
import {
  buildLessonDocument,
  parseLesson,
  SOURCE_STEPS,
  SUM_TEMPLATE,
} from '../../../test/support/lesson-files';
import { formatFinding } from '../finding';
import { formatCoverage } from '../syllabus/coverage';
import { checkAuthoringRules } from './authoring-rules';
import { checkBookRules } from './book-rules';

const { explain, example, choose, order } = SOURCE_STEPS;
const ROW = { id: '1-1', unit: 1, title: 'العَدّ', page: 4, kind: 'lesson', parts: 1, letters: 'رد' };
const ASK = { ask: 'a' };
const STEPS = [explain, example, ASK, ASK, example, ASK, ASK, ASK, { homeTask: 'نَعُدُّ الْمَلَاعِقَ.' }];
const TEMPLATES = ['a', 'b', 'c'].map((template) => ({
  ...SUM_TEMPLATE,
  template,
  wordProblem: String(template === 'c'),
}));

function buildBook(overrides, lessonPath, rows = [ROW]) {
  const lesson = parseLesson(
    buildLessonDocument({ syllabus: '1-1', steps: STEPS, bank: TEMPLATES, ...overrides }),
    lessonPath,
  );
  return { lesson, book: { ...lesson, rows } };
}

function checkLesson(overrides, lessonPath, rows) {
  const { lesson, book } = buildBook(overrides, lessonPath, rows);
  return [...checkAuthoringRules(lesson, [book]), ...checkBookRules(book, [lesson])].map(formatFinding);
}

const addToBank = (...questions) => ({ bank: [...TEMPLATES, ...questions] });
const buildChoices = (questionCount) =>
  Array.from({ length: questionCount }, (_, index) => ({
    ...choose,
    correct: `a${index}`,
    incorrect: ['bbbb => لَا.'],
  }));

test('a lesson that meets the standard, and a short one without a bank, have no findings', () => {
  expect(checkLesson()).toEqual([]);
  const shortLesson = { steps: [explain, choose, order, SOURCE_STEPS.match, STEPS.at(-1)], bank: [] };
  expect(checkLesson(shortLesson, 'science/grade-3/a.yaml', [{ ...ROW, kind: 'short' }])).toEqual([]);
});

test.each([
  ['syllabus: "9-9" is not a lesson row', { syllabus: '9-9' }],
  ["must contain the book's title", { title: 'الجمع' }],
  ['printedPage: expected 4, got 5', { printedPage: '5' }],
  ['at least 1 example between questions', { steps: [explain, example, example, ASK, ASK, ASK, ASK, ASK] }],
  ['at most 7 questions, got 8', { steps: [...STEPS, ASK, ASK, ASK] }],
  ['at least 40 questions in the pool, got 28', { bank: TEMPLATES.slice(0, 2) }],
  ['"wordProblem: true", got 0', { bank: TEMPLATES.slice(0, 2) }],
  ['unit 1: no lesson has a home task', { steps: STEPS.slice(0, -1) }],
  ['bank 4: incorrect: "only"', addToBank({ ...choose, incorrect: ['الْمَوْزُ فَقَطْ 🔊 => لَا.'] })],
  ['bank 4: items: a capital', addToBank({ ...order, items: ['She', 'is', 'tall'] })],
  ['"مَوْزَةٌ" needs 🔊', addToBank({ ...choose, incorrect: ['مَوْزَةٌ => لَا.'] })],
  [
    'the limit is 420',
    addToBank({ ...SUM_TEMPLATE, count: '30', hint: 'نَجْمَعُ، '.repeat(15) + '${say(a)} ${say(b)}' }),
  ],
  ['40 of 82 questions are multiple choice', addToBank(...buildChoices(40))],
  ['the correct option is the shortest in 12 of 12', addToBank(...buildChoices(12))],
  ['a language lesson has no keypad question', {}, 'english/grade-2/a.yaml'],
  ['instructions in Arabic', addToBank({ ...choose, choose: 'Choose.' }), 'english/grade-2/a.yaml'],
  [
    '"بَابٌ" has a letter that is not taught',
    addToBank({ ...order, items: ['دَارٌ', 'بَابٌ'] }),
    'arabic/grade-1/a.yaml',
  ],
])('reports %s', (expectedMessage, overrides, lessonPath = undefined) => {
  expect(checkLesson(overrides, lessonPath)).toContainEqual(expect.stringContaining(expectedMessage));
});

test("a template's finding is reported for one variant, with its values", () => {
  expect(checkLesson(addToBank({ ...SUM_TEMPLATE, hint: 'نَعُدُّ $a.' }))).toEqual([
    expect.stringMatching(/bank 4 \(a=\d, b=\d\): hint: digits and signs need a spoken form/),
  ]);
});

test('a row is covered by as many lessons as it has parts, and a review row is not counted', () => {
  const formatRows = (rows) => {
    const { lesson, book } = buildBook({}, undefined, rows);
    return formatCoverage([book], [lesson]);
  };
  const otherRows = [
    { ...ROW, id: '1-2' },
    { ...ROW, id: '1-3', kind: 'review' },
  ];
  expect(formatRows([ROW, ...otherRows])).toEqual([
    'mathematics grade 2 semester 1: 1 of 2 rows covered; 1 lessons',
  ]);
  expect(formatRows([{ ...ROW, parts: 2 }])).toEqual([expect.stringContaining('0 of 1 rows')]);
});
