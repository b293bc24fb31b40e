import { z } from 'zod';
import { getCellId, type ColumnMistake, type EntryCell } from '../../columns/grid';
import { layOutColumns, type ColumnLayout } from '../../columns/layout';
import { columnProblemSchema } from '../../columns/problem';
import { questionShape, type GradeResult } from '../common';

export const columnArithmeticSchema = columnProblemSchema.safeExtend({
  ...questionShape,
  type: z.literal('columnArithmetic'),
});
export type ColumnArithmeticQuestion = z.infer<typeof columnArithmeticSchema>;

const cellTextsSchema = z.record(z.string().regex(/^1?\d-\d$/), z.string().regex(/^\d$/));

export const columnArithmeticAnswerSchema = z.object({
  /** The written digits by cell id. */
  digits: cellTextsSchema,
  /** The pupil's notes by cell id, which are not graded: a carry, or 1 where a column lends. */
  carries: cellTextsSchema.optional(),
  /** In a product of decimals, the column on whose right the pupil set the separator. */
  separatorColumn: z.int().min(0).max(9).optional(),
});
export type ColumnArithmeticAnswer = z.infer<typeof columnArithmeticAnswerSchema>;

const MISTAKES_BY_ROLE = {
  sum: 'incorrectSum',
  difference: 'incorrectDifference',
  product: 'incorrectProduct',
  placeholder: 'missingZero',
  broughtDown: 'incorrectBroughtDown',
} as const;

export function isLongCalculation({ operation }: ColumnArithmeticQuestion): boolean {
  return operation === 'multiplication' || operation === 'division';
}

/** Returns the separator that the pupil must set; the others are printed with the problem. */
export function findEntrySeparator({ separators }: ColumnLayout) {
  return separators.find(({ stage }) => stage > 0);
}

export function solveColumns(question: ColumnArithmeticQuestion): ColumnArithmeticAnswer {
  const layout = layOutColumns(question);
  const writtenCells = layout.entryCells.filter(({ role, isOptional }) => !isOptional || role === 'quotient');
  const carries =
    question.operation === 'subtraction'
      ? layout.carryCells
          .filter((cell) => hasBorrowed(layout, cell.column))
          .map(({ row, column }) => ({ row, column: column - 1, text: '1' }))
      : layout.carryCells.filter(({ text }) => text);
  return {
    digits: Object.fromEntries(writtenCells.map((cell) => [getCellId(cell), cell.text])),
    carries: Object.fromEntries(carries.map((cell) => [getCellId(cell), cell.text])),
    separatorColumn: findEntrySeparator(layout)?.column,
  };
}

/** A column of a subtraction has borrowed if its new value exceeds the minuend's digit. */
function hasBorrowed({ carryCells, printedCells }: ColumnLayout, column: number): boolean {
  const [newValue, digit] = [carryCells, printedCells].map((cells) =>
    cells.find((cell) => cell.column === column),
  );
  return Number(newValue?.text) > Number(digit?.text);
}

function identifyMistake(
  cell: EntryCell,
  { entryCells }: ColumnLayout,
  getDigit: (cell: EntryCell) => string,
): ColumnMistake {
  const digit = Number(getDigit(cell));
  if (cell.role === 'quotient') return digit < Number(cell.text) ? 'quotientTooSmall' : 'quotientTooLarge';
  const rowCells = entryCells.filter(
    ({ row, role, isOptional }) => row === cell.row && role !== 'broughtDown' && !isOptional,
  );
  if (
    rowCells.map(getDigit).reverse().join() === rowCells.map(({ text }) => text).join() &&
    rowCells.includes(cell)
  )
    return 'reversedDigits';
  return cell.typicalErrors?.find(([, value]) => value === digit)?.[0] ?? MISTAKES_BY_ROLE[cell.role];
}

/** Only the first incorrect cell in working order is reported, because the later ones depend on it. */
export function gradeColumnArithmetic(
  question: ColumnArithmeticQuestion,
  { digits, separatorColumn }: ColumnArithmeticAnswer,
): GradeResult {
  const layout = layOutColumns(question);
  const getDigit = (cell: EntryCell) => digits[getCellId(cell)] ?? (cell.isOptional ? '0' : '');
  const cell = layout.entryCells.find((entryCell) => getDigit(entryCell) !== entryCell.text);
  if (cell) {
    // A mistake before the first empty cell is graded: it can leave the pupil with nothing that fits the rest.
    if (getDigit(cell) === '') return { status: 'invalid', reason: 'incomplete' };
    const mistake = identifyMistake(cell, layout, getDigit);
    return { status: 'incorrect', incorrectItemIds: [getCellId(cell)], mistake };
  }
  const separator = findEntrySeparator(layout);
  if (!separator || separator.column === separatorColumn) return { status: 'correct' };
  return separatorColumn === undefined
    ? { status: 'invalid', reason: 'missingSeparator' }
    : { status: 'incorrect', incorrectItemIds: [], mistake: 'misplacedSeparator' };
}
