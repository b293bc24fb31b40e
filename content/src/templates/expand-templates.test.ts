import { gradeAnswer, toWesternDigits } from '@sunbula/core';
import { expect, test } from 'vitest';
import {
  buildLessonDocument,
  parseLesson,
  SOURCE_STEPS,
  SUM_TEMPLATE,
} from '../../../test/support/lesson-files';
import { compileLesson } from '../compile/compile-lesson';
import { EMPTY_MEDIA_RESOLVER } from '../compile/media-resolver';
import { listSpokenFields } from '../compile/speech-requests';

const parseBank = (bank, steps = [SOURCE_STEPS.explain]) => parseLesson(buildLessonDocument({ steps, bank }));
const compileQuestions = (bank, steps) =>
  compileLesson(parseBank(bank, steps), EMPTY_MEDIA_RESOLVER).steps.filter(({ kind }) => kind === 'question');
const listOperands = ({ payload }) => toWesternDigits(payload.caption).split(' + ').map(Number);

const WORD_TEMPLATE = {
  template: 'word',
  table: 'word; picture\ncat; 🐈\n\ndog; 🐕\nhen; 🐔\n',
  choose: 'مَا هَذَا؟',
  image: '$picture',
  correct: '$word',
  incorrect: ['$word2 => $picture2', '$word3 => $picture3'],
  hint: 'نَنْظُرُ.',
  solution: '$word',
};

test('variants are distinct, satisfy the condition and grade their own values', () => {
  const questions = compileQuestions([SUM_TEMPLATE]);
  expect(new Set(questions.map(({ payload }) => payload.caption)).size).toBe(14);
  for (const question of questions) {
    const [a, b] = listOperands(question);
    expect(a + b).toBeLessThan(10);
    expect(question).toMatchObject({ isBankQuestion: true, templateKey: 'sum' });
    expect(gradeAnswer(question.payload, { value: `${a + b}` }).status).toBe('correct');
    expect(gradeAnswer(question.payload, { value: `${a * b}` }).feedback).toContain('ضَرْبٌ');
  }
  expect(compileQuestions([SUM_TEMPLATE])).toEqual(questions);
});

test('a variant whose mistake equals the answer, or whose options are equal, is dropped', () => {
  const template = { ...SUM_TEMPLATE, vars: { a: '2..3', b: '2..3', sum: 'a + b' }, count: '3' };
  expect(compileQuestions([template]).map(listOperands)).not.toContainEqual([2, 2]);
  expect(() => compileQuestions([{ ...template, count: '4' }])).toThrow(
    'bank 1: template: gives 3 of 4 variants',
  );
  expect(() => compileQuestions([{ ...WORD_TEMPLATE, incorrect: ['$word => x'] }])).toThrow(
    'two cards are equal',
  );
});

test("a variant's id depends on its values only", () => {
  const [question] = compileQuestions([SUM_TEMPLATE]);
  const [a, b] = listOperands(question).map(String);
  const changedTemplate = { ...SUM_TEMPLATE, vars: { b: '1..20', a: '0..30', sum: 'b + a' }, hint: 'نَجْمَعُ.' };
  const [sequenceQuestion, ...bank] = compileQuestions(
    [WORD_TEMPLATE, changedTemplate],
    [{ ask: 'sum', with: { a, b } }],
  );
  expect(sequenceQuestion).toMatchObject({ id: question.id, isBankQuestion: false, templateKey: 'sum' });
  expect(bank.map(({ id }) => id)).not.toContain(question.id);
  expect(bank).toHaveLength(3 + 13);
});

test('a table gives one variant per row, with distractors from its other rows', () => {
  const questions = compileQuestions([WORD_TEMPLATE], [{ ask: 'word', row: '2' }]);
  const getAnswer = ({ payload }) => payload.options.find(({ id }) => id === payload.correctOptionId).text;
  expect(questions.map(getAnswer)).toEqual(['dog', 'cat', 'hen']);
  for (const { payload } of questions)
    expect(payload.options.map(({ text }) => text).sort()).toEqual(['cat', 'dog', 'hen']);
});

test('a three-place decimal is graded exactly and shown with a comma', () => {
  const template = { ...SUM_TEMPLATE, vars: { a: ['1.125'], b: '0.001..0.001', sum: 'a + b' }, count: '1' };
  const [{ payload }] = compileQuestions([template]);
  expect(payload.caption).toBe('١,١٢٥ + ٠,٠٠١');
  expect(gradeAnswer(payload, { value: '1.126' }).status).toBe('correct');
});

test('a bank question refers to the last listening text, speaks no correction and may have no skill', () => {
  const lesson = parseBank([{ ...SOURCE_STEPS.choose, skill: 'none' }], [SOURCE_STEPS.listen]);
  const [listening, question] = compileLesson(lesson, EMPTY_MEDIA_RESOLVER).steps;
  expect(question).toMatchObject({ skillId: null, payload: { sourceSentence: { stepId: listening.id } } });
  const spokenFields = listSpokenFields(lesson).filter(({ stepNumber }) => stepNumber === 2);
  expect(spokenFields.map(({ field }) => field)).toEqual(['choose', 'incorrect.1', 'hint']);
});

test.each([
  ['bank 1: template: in "c": unknown variable "c" (with a=', [{ ...SUM_TEMPLATE, hint: '$c' }]],
  ['bank 1: template: hint: is required', [{ ...SUM_TEMPLATE, hint: undefined }]],
  ['no values satisfy "where"', [{ ...SUM_TEMPLATE, where: 'a > 99' }]],
  ['bank 1: table: row 1 has 1 cells', [{ ...WORD_TEMPLATE, table: 'word; picture\ncat, 🐈' }]],
  ['exactly one template named "sum"', [SUM_TEMPLATE, SUM_TEMPLATE]],
  ['bank 1: a bank holds only questions', [SOURCE_STEPS.explain]],
  ['step 1: ask: "with" sets "c"', [SUM_TEMPLATE], [{ ask: 'sum', with: { c: '1' } }]],
  [
    'step 1: ask: the template has no such variant',
    [SUM_TEMPLATE],
    [{ ask: 'sum', with: { a: '9', b: '9' } }],
  ],
])('reports %s', (expectedMessage, bank, steps = undefined) => {
  expect(() => parseBank(bank, steps)).toThrow(expectedMessage);
});
