import type { Operand } from './problem';

export type ColumnMistake =
  | 'incorrectSum'
  | 'incorrectDifference'
  | 'incorrectProduct'
  | 'forgottenCarry'
  | 'unneededCarry'
  | 'swappedCarry'
  | 'forgottenBorrow'
  | 'forgottenDecrement'
  | 'additionInstead'
  | 'missingZero'
  | 'quotientTooSmall'
  | 'quotientTooLarge'
  | 'incorrectBroughtDown'
  | 'reversedDigits'
  | 'misplacedSeparator';

/** Rows count from the top and columns from the visual left, in either text direction. */
export interface GridPosition {
  row: number;
  column: number;
}

interface Staged {
  /**
   * 0 is the problem as set. Each later stage is one column of a sum, difference or short product, one
   * row of a long product, or one quotient digit with its subtraction.
   */
  stage: number;
}

/** A digit of an operand, an operator, or a carry. Digits are Western. */
export interface ColumnCell extends GridPosition, Staged {
  text: string;
}

/** A digit that the pupil writes. */
export interface EntryCell extends ColumnCell {
  role: 'sum' | 'difference' | 'product' | 'placeholder' | 'quotient' | 'broughtDown';
  /** A leading zero, which may stay empty. */
  isOptional?: boolean;
  /** The row in which its carry or borrow is noted. */
  carryRow?: number;
  /** The cells from which the digit is computed. */
  sources: GridPosition[];
  /** The digit that each typical mistake would give; the first match names the mistake. */
  typicalErrors?: [mistake: ColumnMistake, digit: number][];
}

/** A horizontal line under `row`, across `startColumn` to `endColumn` inclusive. */
export interface ColumnRule extends Staged {
  row: number;
  startColumn: number;
  endColumn: number;
}

export interface ColumnGrid {
  /** The operands' digits and the operators. */
  printedCells: ColumnCell[];
  /** In working order. */
  entryCells: EntryCell[];
  /**
   * Every position where a carry (drawn circled) can stand, in rows that hold nothing else; `text` is
   * empty where none does. In a subtraction it is the new value of the digit below, which is struck out.
   */
  carryCells: ColumnCell[];
  /** Decimal commas, each at the right edge of its cell. */
  separators: (GridPosition & Staged)[];
  rules: ColumnRule[];
  /** The vertical line of the division bracket is the left edge of this cell. */
  bracket?: GridPosition;
}

export function createGrid(): ColumnGrid {
  return { printedCells: [], entryCells: [], carryCells: [], separators: [], rules: [] };
}

export function getCellId({ row, column }: GridPosition): string {
  return `${row}-${column}`;
}

/** Prints `operand` with its last digit at `end`, and returns its cells. */
export function printOperand(
  grid: ColumnGrid,
  { digits, decimalCount }: Operand,
  end: GridPosition,
): ColumnCell[] {
  const { row } = end;
  const startColumn = end.column - digits.length + 1;
  const cells = [...digits].map((text, index) => ({ row, column: startColumn + index, text, stage: 0 }));
  grid.printedCells.push(...cells);
  if (decimalCount > 0) grid.separators.push({ row, column: end.column - decimalCount, stage: 0 });
  return cells;
}

/** Draws `rule`, and prints `operator` on the right of the row above it. */
export function printOperator(grid: ColumnGrid, operator: string, rule: ColumnRule): void {
  grid.printedCells.push({ row: rule.row, column: rule.endColumn + 1, text: operator, stage: rule.stage });
  grid.rules.push(rule);
}
