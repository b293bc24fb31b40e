import { toArabicIndicDigits } from '@sunbula/core';
import { expect, test } from 'vitest';
import { stringify } from 'yaml';
import {
  buildLessonDocument,
  LESSON_PATH,
  parseLesson,
  writeLessonDirectory,
} from '../../../test/support/lesson-files';
import { formatFinding } from '../finding';
import { readLessonFiles } from './read-lesson-files';

const cleanText = stringify(buildLessonDocument());

test.each([
  ['a BOM', `\uFEFF${cleanText}`],
  ['CRLF', cleanText.replaceAll('\n', '\r\n')],
  ['CR', cleanText.replaceAll('\n', '\r')],
  ['no-break spaces', cleanText.replaceAll(' ', '\u00A0')],
  ['Arabic-Indic digits', toArabicIndicDigits(cleanText)],
  ['Persian digits', cleanText.replace(/\d/g, (digit) => String.fromCharCode(0x6f0 + Number(digit)))],
  ['unquoted numbers', cleanText.replace(/"(\d+)"/g, '$1')],
  ['decomposed letters', cleanText.normalize('NFD')],
  ['emoji variation selectors', cleanText.replace(/[🍎🔊]/gu, '$&\uFE0F')],
])('a file with %s reads like the clean file', (_name, text) => {
  expect(text).not.toBe(cleanText);
  expect(parseLesson(text)).toEqual(parseLesson(cleanText));
});

test('scalars keep their spelling', () => {
  const lesson = parseLesson(
    cleanText.replace('answer: "12"', 'answer: 0.50').replace('correct: 🍎', 'correct: True'),
  );
  expect(lesson.steps[6].answer).toBe('0.50');
  expect(lesson.steps[3].correct.text.display).toBe('True');
});

test.each([
  [buildLessonDocument({}, { choose: { hint: undefined } }), 'step 4: hint: is required'],
  [buildLessonDocument({}, { choose: { hnit: 'x' } }), 'step 4: Unrecognized key: "hnit"'],
  [
    buildLessonDocument({}, { choose: { incorrect: ['٣'] } }),
    'step 4: incorrect.1: must have text on both sides',
  ],
  [buildLessonDocument({}, { explain: { explain: '((٣' } }), 'step 1: explain: has "((" without'],
  [buildLessonDocument({}, { explain: { image: '🍎★' } }), 'step 1: image: "★" is not a Noto emoji'],
  [
    buildLessonDocument({}, { explain: { image: 'svg absent' } }),
    'step 1: image: content/illustrations/absent.svg does not',
  ],
  [buildLessonDocument({}, { explain: { image: 'array 9999 2' } }), 'step 1: image: the row count must be'],
  [buildLessonDocument({ steps: [{ speak: 'x' }] }), 'step 1: must have one of the keys explain'],
  [buildLessonDocument({ unit: 'one' }), 'unit: must be an integer from 1 to 9999, got "one"'],
  ['', 'is empty'],
  ['title: a\nitems: [٠,٥, ١]', 'line 2: the comma in "٠,٥" separates two values'],
  ['title: a\ntitle: b', 'Map keys must be unique at line 2'],
  [Buffer.from(`\uFEFF${cleanText}`, 'utf16le'), 'is not valid UTF-8'],
  ['#'.repeat(100_001), 'has 100001 bytes; the limit is 100000'],
])('malformed file %# gets a finding that names the cause', (content, expectedMessage) => {
  const { lessons, findings } = readLessonFiles(writeLessonDirectory({ [LESSON_PATH]: content }));
  expect(lessons).toEqual([]);
  expect(findings.map(formatFinding)).toEqual([
    expect.stringContaining(`${LESSON_PATH}: ${expectedMessage}`),
  ]);
});

test('a file outside a subject and grade directory is reported', () => {
  const { findings } = readLessonFiles(writeLessonDirectory({ 'maths/grade-2/a.yaml': cleanText }));
  expect(findings.map(formatFinding)).toEqual([
    expect.stringContaining('maths/grade-2/a.yaml: the path must be'),
  ]);
});
