import {
  createGrid,
  printOperand,
  printOperator,
  type ColumnCell,
  type ColumnGrid,
  type EntryCell,
} from './grid';
import { COLUMN_OPERATORS, parseOperand } from './problem';

const QUOTIENT_ROW = 0;
const DIVIDEND_ROW = 1;

/** Writes `value` leftwards from its ones digit, which is `onesCell`, and returns its cells. */
function writeNumber(grid: ColumnGrid, value: number, onesCell: Omit<EntryCell, 'text'>): EntryCell[] {
  const cells = [...String(value)]
    .reverse()
    .map((text, index) => ({ ...onesCell, column: onesCell.column - index, text }));
  grid.entryCells.push(...cells);
  return cells;
}

/** The divisor stands on the left of the bracket. A leading zero of the quotient has no subtraction. */
export function layOutDivision(operands: readonly string[]): ColumnGrid {
  const [dividend, divisor] = [parseOperand(operands[0]), parseOperand(operands[1])];
  const divisorValue = Number(divisor.digits);
  const startColumn = divisor.digits.length;
  const endColumn = startColumn + dividend.digits.length - 1;
  const onesColumn = endColumn - dividend.decimalCount;

  const grid: ColumnGrid = { ...createGrid(), bracket: { row: DIVIDEND_ROW, column: startColumn } };
  const dividendCells = printOperand(grid, dividend, { row: DIVIDEND_ROW, column: endColumn });
  const divisorCells = printOperand(grid, divisor, { row: DIVIDEND_ROW, column: startColumn - 1 });
  grid.rules.push(
    { row: QUOTIENT_ROW, startColumn, endColumn, stage: 0 },
    { row: DIVIDEND_ROW, startColumn: 0, endColumn: startColumn - 1, stage: 0 },
  );
  if (dividend.decimalCount > 0) grid.separators.push({ row: QUOTIENT_ROW, column: onesColumn, stage: 0 });

  let row = DIVIDEND_ROW;
  let partialDividend = 0;
  let partialCells: ColumnCell[] = [];
  for (const [index, dividendCell] of dividendCells.entries()) {
    const { column } = dividendCell;
    const stage = index + 1;
    const writeValue = (value: number, cell: Omit<EntryCell, 'text' | 'column' | 'stage'>) =>
      writeNumber(grid, value, { ...cell, column, stage });

    const digit = Number(dividendCell.text);
    partialDividend = partialDividend * 10 + digit;
    partialCells = partialCells.concat(
      row === DIVIDEND_ROW
        ? dividendCell
        : writeValue(digit, { row, role: 'broughtDown', sources: [dividendCell] }),
    );
    const quotientDigit = Math.floor(partialDividend / divisorValue);
    const isLeadingZero = quotientDigit === 0 && row === DIVIDEND_ROW && column < endColumn;
    const quotientCells = writeValue(quotientDigit, {
      row: QUOTIENT_ROW,
      role: 'quotient',
      isOptional: isLeadingZero && column < onesColumn,
      sources: [...partialCells, ...divisorCells],
    });
    if (isLeadingZero) continue;

    const productCells = writeValue(quotientDigit * divisorValue, {
      row: row + 1,
      role: 'product',
      sources: [...quotientCells, ...divisorCells],
    });
    printOperator(grid, COLUMN_OPERATORS.subtraction, { row: row + 1, startColumn, endColumn, stage });
    row += 2;
    partialDividend %= divisorValue;
    partialCells = writeValue(partialDividend, {
      row,
      role: 'difference',
      sources: [...partialCells, ...productCells],
    });
  }
  return grid;
}
