import {
  createGrid,
  printOperand,
  printOperator,
  type ColumnCell,
  type ColumnGrid,
  type EntryCell,
} from './grid';
import { alignOperands, COLUMN_OPERATORS, type Operand } from './problem';

/** The typical mistakes in a column whose own sum or product is `value` and that receives `carry`. */
export function listCarryErrors(value: number, carry: number): NonNullable<EntryCell['typicalErrors']> {
  const errors: EntryCell['typicalErrors'] = [];
  if (carry > 0) errors.push(['forgottenCarry', value % 10]);
  if (value + carry >= 10) errors.push(['swappedCarry', Math.floor((value + carry) / 10)]);
  return errors;
}

interface SumOptions {
  addendCells: ColumnCell[];
  carryRow: number;
  resultRow: number;
  startColumn?: number;
  endColumn: number;
  /** The stage of the whole sum; without it each column is a stage. */
  stage?: number;
}

/** Adds `addendCells` column by column, from `endColumn` leftwards. */
export function writeSum(grid: ColumnGrid, options: SumOptions): void {
  const { addendCells, carryRow, resultRow, startColumn = 0, endColumn } = options;
  let carry = 0;
  for (let column = endColumn; column >= startColumn; column--) {
    const stage = options.stage ?? endColumn - column + 1;
    const sources = addendCells.filter((cell) => cell.column === column);
    const sum = sources.reduce((total, { text }) => total + Number(text), 0);
    const typicalErrors = listCarryErrors(sum, carry);
    if (carry === 0 && column < endColumn) typicalErrors.push(['unneededCarry', (sum + 1) % 10]);
    const text = String((sum + carry) % 10);
    grid.entryCells.push({
      row: resultRow,
      column,
      text,
      stage,
      role: 'sum',
      carryRow,
      sources,
      typicalErrors,
    });
    carry = Math.floor((sum + carry) / 10);
    if (column > startColumn)
      grid.carryCells.push({ row: carryRow, column: column - 1, text: String(carry || ''), stage });
  }
}

/** Stacks aligned `operands` under a row of carries, and sets the result's separator under theirs. */
export function stackOperands(operands: Operand[], operator: string, resultDigitCount = 0) {
  const grid = createGrid();
  const endColumn = Math.max(resultDigitCount, ...operands.map(({ digits }) => digits.length)) - 1;
  const operandCells = operands.flatMap((operand, index) =>
    printOperand(grid, operand, { row: index + 1, column: endColumn }),
  );
  printOperator(grid, operator, { row: operands.length, startColumn: 0, endColumn, stage: 0 });
  const resultRow = operands.length + 1;
  const decimalCount = operands[0]?.decimalCount;
  if (decimalCount) grid.separators.push({ row: resultRow, column: endColumn - decimalCount, stage: 0 });
  return { grid, operandCells, resultRow, endColumn };
}

export function layOutAddition(operands: readonly string[]): ColumnGrid {
  const addends = alignOperands(operands);
  const total = addends.reduce((sum, { digits }) => sum + Number(digits), 0);
  const { grid, operandCells, ...result } = stackOperands(
    addends,
    COLUMN_OPERATORS.addition,
    String(total).length,
  );
  writeSum(grid, { ...result, addendCells: operandCells, carryRow: 0 });
  return grid;
}
