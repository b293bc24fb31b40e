import { expect, test } from 'vitest';
import { getNumberEntry } from '.';
import { gradeAnswer, questionSchema } from '../registry';

const createQuestion = (fields) => ({ type: 'numericInput', prompt: '?', hint: 'hint', ...fields });
const gradeValue = (fields, value) => gradeAnswer(createQuestion(fields), { value });

test.each([
  ...['٥٦', '۵۶', '5٦', ' 56 ', '056', '56.0'].map((value) => ['56', value, 'correct']),
  ...['٠٫٥', '0,5', '.5', '١/٢'].map((value) => ['0.5', value, 'correct']),
  ['56', '٦٥', 'incorrect'],
  ['36', '٣/٦', 'incorrect'],
  ['3', '-3', 'incorrect'],
  ['1/3', '0.3333333333333333', 'incorrect'],
  ['1000', '1,000', 'invalid'],
  ['1', '1,000', 'invalid'],
  ['5', '-', 'invalid'],
  ['0', '', 'invalid'],
])('correctValue %s, typed %j: %s', (correctValue, value, expectedStatus) => {
  expect(gradeValue({ correctValue }, value).status).toBe(expectedStatus);
});

test.each([
  ['1/2', 'reducedFraction', '2/4'],
  ['1/2', 'reducedFraction', '0.5'],
  ['0.5', 'decimal', '1/2'],
  ['2', 'integer', '4/2'],
])('correctValue %s as %s prompts for the format when %s is typed', (correctValue, requiredFormat, value) => {
  expect(gradeValue({ correctValue, requiredFormat }, value)).toEqual({
    status: 'invalid',
    reason: requiredFormat,
  });
  expect(gradeValue({ correctValue, requiredFormat }, correctValue).status).toBe('correct');
  expect(gradeValue({ correctValue, requiredFormat }, '6/8').status).toBe('incorrect');
});

test('a common error is recognized by value', () => {
  const fields = { correctValue: '3/4', commonErrors: [{ value: '1/2', feedback: 'Count again' }] };
  expect(gradeValue(fields, '٠,٥')).toMatchObject({ status: 'incorrect', feedback: 'Count again' });
  expect(gradeValue(fields, '7').feedback).toBeUndefined();
});

test.each([
  { correctValue: 'نصف' },
  { correctValue: '1,000' },
  { correctValue: '1/3', requiredFormat: 'decimal' },
])('the schema rejects the unanswerable question %j', (fields) => {
  expect(questionSchema.safeParse(createQuestion(fields)).success).toBe(false);
});

test.each([
  [{ correctValue: '12' }, 'line', []],
  [{ correctValue: '-3.5' }, 'line', ['minus', 'separator']],
  [{ correctValue: '1/2', commonErrors: [{ value: '0.2' }] }, 'fraction', []],
  [{ correctValue: '7/3' }, 'mixedNumber', []],
  [{ correctValue: '3/7', commonErrors: [{ value: '7/3' }] }, 'fraction', []],
  [{ correctValue: '2', commonErrors: [{ value: '1/8' }] }, 'mixedNumber', []],
  [{ correctValue: '1/2', requiredFormat: 'decimal' }, 'line', ['separator']],
])('%j needs the layout %s and the keys %j', (fields, layout, symbolKeys) => {
  expect(getNumberEntry(createQuestion(fields))).toEqual({ layout, symbolKeys });
});
