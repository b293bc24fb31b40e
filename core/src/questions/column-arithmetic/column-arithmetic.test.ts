import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCellId } from '../../columns/grid';
import { layOutColumns } from '../../columns/layout';
import { parseColumnProblem } from '../../columns/problem';
import { getExpectedAnswer, gradeAnswer, questionSchema } from '../registry';

const createQuestion = (expression) =>
  questionSchema.parse({
    type: 'columnArithmetic',
    prompt: '?',
    hint: 'hint',
    ...parseColumnProblem(expression),
  });

/** Grades `keys`, one digit per cell in working order; a space leaves a cell empty. */
function gradeKeys(expression, keys, otherFields = {}) {
  const question = createQuestion(expression);
  const entries = layOutColumns(question).entryCells.map((cell, index) => [
    getCellId(cell),
    keys[index]?.trim(),
  ]);
  return gradeAnswer(question, {
    digits: Object.fromEntries(entries.filter(([, digit]) => digit)),
    ...otherFields,
  });
}

function readRow({ entryCells, separators }, rowIndex) {
  const hasSeparator = (cell) => separators.some((separator) => getCellId(separator) === getCellId(cell));
  const cells = entryCells
    .filter(({ row }) => row === rowIndex)
    .sort((first, second) => first.column - second.column);
  return Number(cells.map((cell) => cell.text + (hasSeparator(cell) ? '.' : '')).join(''));
}

const createOperand = (max) =>
  fc
    .tuple(fc.integer({ min: 1, max }), fc.nat(3))
    .map(([digits, decimalCount]) => digits / 10 ** decimalCount);

const CALCULATIONS = fc.oneof(
  fc
    .array(createOperand(99_999), { minLength: 2, maxLength: 4 })
    .map((values) => [values.join('+'), values.reduce((sum, value) => sum + value)]),
  fc
    .tuple(createOperand(99_999), createOperand(99_999))
    .map(([a, b]) => [`${Math.max(a, b)}-${Math.min(a, b)}`, Math.abs(a - b)]),
  fc.tuple(createOperand(99_999), createOperand(999)).map(([a, b]) => [`${a}×${b}`, a * b]),
  fc
    .tuple(fc.integer({ min: 1, max: 999_999 }), fc.integer({ min: 1, max: 999 }))
    .map(([a, b]) => [`${a}÷${b}`, Math.floor(a / b), a % b]),
  fc
    .tuple(createOperand(9), fc.integer({ min: 1, max: 99 }))
    .map(([a, b]) => [`${(a * b).toFixed(3)}÷${b}`, a, 0]),
);

test('the grid of any calculation spells its result, in distinct cells, and grades as correct', () => {
  const property = fc.property(CALCULATIONS, ([expression, result, remainder]) => {
    const question = createQuestion(expression);
    const layout = layOutColumns(question);
    expect(readRow(layout, layout.rowCount - 1)).toBeCloseTo(remainder ?? result, 6);
    if (remainder !== undefined) expect(readRow(layout, 0)).toBe(result);
    const cellIds = [...layout.printedCells, ...layout.entryCells, ...layout.carryCells].map(getCellId);
    expect([...new Set(cellIds)].filter((id) => /^\d+-\d+$/.test(id))).toEqual(cellIds);
    expect(gradeAnswer(question, getExpectedAnswer(question))).toEqual({ status: 'correct' });
  });
  fc.assert(property, { seed: 1, numRuns: 600 });
});

test('a change of any digit is reported at its cell', () => {
  const property = fc.property(
    CALCULATIONS,
    fc.nat(),
    fc.integer({ min: 1, max: 9 }),
    ([expression], index, offset) => {
      const question = createQuestion(expression);
      const { entryCells } = layOutColumns(question);
      const cell = entryCells[index % entryCells.length];
      const answer = getExpectedAnswer(question);
      answer.digits[getCellId(cell)] = String((Number(cell.text) + offset) % 10);
      expect(gradeAnswer(question, answer)).toEqual({
        status: 'incorrect',
        incorrectItemIds: [getCellId(cell)],
        mistake: expect.any(String),
      });
    },
  );
  fc.assert(property, { seed: 2, numRuns: 300 });
});

test.each([
  ['357 + 128', '584', 'correct'],
  ['357 + 128', '58', 'incomplete'],
  ['357 + 128', '574', 'forgottenCarry'],
  ['357 + 128', '585', 'unneededCarry'],
  ['357 + 128', '125', 'swappedCarry'],
  ['357 + 128', '485', 'reversedDigits'],
  ['357 + 128', '684', 'incorrectSum'],
  ['523 - 498', '52', 'correct'],
  ['523 - 498', '520', 'correct'],
  ['542 - 127', '524', 'forgottenDecrement'],
  ['541 - 127', '624', 'forgottenBorrow'],
  ['503 - 278', '532', 'forgottenDecrement'],
  ['46 - 12', '85', 'additionInstead'],
  ['47 × 6', '242', 'forgottenCarry'],
  ['13 × 12', '62031651', 'correct'],
  ['13 × 12', '6231', 'missingZero'],
  ['75 ÷ 4', '14358233', 'correct'],
  ['75 ÷ 4', '14357', 'quotientTooSmall'],
  ['75 ÷ 4', '2', 'quotientTooLarge'],
  ['75 ÷ 4', '1437', 'incorrectBroughtDown'],
  ['879 ÷ 14', '06483928211', 'correct'],
  ['879 ÷ 14', ' 6483928211', 'correct'],
  ['0.2 × 0.3', '600', 'missingSeparator'],
])('%s with the keys "%s" is %s', (expression, keys, expectedResult) => {
  const { mistake, reason, status } = gradeKeys(expression, keys);
  expect(mistake ?? reason ?? status).toBe(expectedResult);
});

test("a product's separator is graded, and carries are not", () => {
  expect(gradeKeys('0.2 × 0.3', '600', { separatorColumn: 0 }).status).toBe('correct');
  expect(gradeKeys('0.2 × 0.3', '600', { separatorColumn: 1 }).mistake).toBe('misplacedSeparator');
  expect(gradeKeys('357 + 128', '584', { carries: { '0-0': '1' } }).status).toBe('correct');
});

test('the expected answer notes each column that lends', () => {
  expect(getExpectedAnswer(createQuestion('7503 - 278')).carries).toEqual({ '0-1': '1', '0-2': '1' });
});

test('a problem is read in either digit style', () => {
  expect(parseColumnProblem('\u200F١٢ ٥٠٠ − ٣٫٥')).toEqual({
    operation: 'subtraction',
    operands: ['12500', '3.5'],
  });
});

test.each([
  ['3 - 5', 'negative'],
  ['1 + 2 × 3', 'exactly one of the operators'],
  ['8 ÷ 0', 'must not be 0'],
  ['4.5 ÷ 0.5', 'divisor must be an integer'],
  ['7.1 ÷ 4', 'no remainder'],
  ['999999999 + 1', 'at most 9 digits'],
  ['12 + ', 'must be a number'],
])('%s is rejected', (expression, expectedMessage) => {
  expect(parseColumnProblem(expression)).toContain(expectedMessage);
});
