import {
  getCellId,
  type ColumnArithmeticAnswer,
  type ColumnCell,
  type ColumnLayout,
  type EntryCell,
} from '@sunbula/core';

type CellTexts = ColumnArithmeticAnswer['digits'];

/** The quotient and the dividend. */
const DIVISION_HEADER_ROW_COUNT = 2;

export function setCellText(texts: CellTexts = {}, cell: ColumnCell, text: string | undefined): CellTexts {
  const entries = Object.entries({ ...texts, [getCellId(cell)]: text ?? '' });
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** The first empty cell in working order, unless it is a leading zero that the pupil has passed over. */
export function findNextIndex({ entryCells }: ColumnLayout, digits: CellTexts): number {
  const isFilled = (cell: EntryCell) => getCellId(cell) in digits;
  const nextIndex = entryCells.findIndex(
    (cell, index) => !isFilled(cell) && !(cell.isOptional && entryCells.slice(index).some(isFilled)),
  );
  return nextIndex === -1 ? entryCells.length : nextIndex;
}

/** Returns where the carry into `cell` is noted or, in a subtraction, the column that lends to it. */
export function findCarryCell(
  { carryCells }: ColumnLayout,
  cell: EntryCell | undefined,
): ColumnCell | undefined {
  if (!cell) return undefined;
  const ownColumn = cell.role === 'product' ? cell.sources[0]?.column : cell.column;
  const carryColumn = cell.role === 'difference' ? cell.column - 1 : ownColumn;
  return carryCells.find(({ row, column }) => row === cell.carryRow && column === carryColumn);
}

/** The values of the minuend's digits after the borrows in `carries`; undefined for an unchanged one. */
export function listBorrowedValues({ carryCells, printedCells }: ColumnLayout, carries: CellTexts = {}) {
  const lends = (column: number) => getCellId({ row: 0, column }) in carries;
  return printedCells
    .slice(0, carryCells.length)
    .map(({ column, text }) =>
      lends(column) || lends(column - 1)
        ? Number(text) - Number(lends(column)) + 10 * Number(lends(column - 1))
        : undefined,
    );
}

/** Borrows from the column of `cell`, or takes that back. A zero lends only by borrowing in turn. */
export function toggleBorrow(layout: ColumnLayout, carries: CellTexts = {}, cell: ColumnCell): CellTexts {
  const isLending = !(getCellId(cell) in carries);
  const nextCarries = setCellText(carries, cell, isLending ? '1' : undefined);
  const negativeColumn = listBorrowedValues(layout, nextCarries).indexOf(-1);
  if (negativeColumn === -1) return nextCarries;
  const nextCell = layout.carryCells.find(({ column }) => column === negativeColumn - Number(isLending));
  const result = nextCell && toggleBorrow(layout, nextCarries, nextCell);
  return result && result !== nextCarries ? result : carries;
}

/** Sets the separator at `activeCell` of the result; each further press moves it one digit to the left. */
export function moveSeparator(
  { entryCells, rowCount }: ColumnLayout,
  separatorColumn: number | undefined,
  activeCell: EntryCell | undefined,
): number | undefined {
  const cells = entryCells.filter(({ row }) => row === rowCount - 1).slice(1);
  if (separatorColumn === undefined && activeCell && cells.includes(activeCell)) return activeCell.column;
  return cells[(cells.findIndex(({ column }) => column === separatorColumn) + 1) % cells.length]?.column;
}

/**
 * Lists the rows to draw while `focusCell` is worked on. A product shows only the carries of one partial
 * product, and a division hides its oldest subtractions beyond `maxRowCount`, so the keypad never moves.
 */
export function listVisibleRows(layout: ColumnLayout, focusCell: EntryCell, maxRowCount: number): number[] {
  const { rowCount, entryCells, printedCells, bracket } = layout;
  const rows = Array.from({ length: rowCount }, (_, row) => row);
  if (!bracket) {
    const firstOperandRow = printedCells[0]?.row ?? 0;
    const carryRow = focusCell.role === 'sum' ? 0 : focusCell.carryRow;
    return rows.filter((row) => row >= firstOperandRow || row === carryRow);
  }
  const lastRow = Math.max(
    ...entryCells.filter(({ stage }) => stage <= focusCell.stage).map(({ row }) => row),
  );
  rows.splice(DIVISION_HEADER_ROW_COUNT, Math.max(0, lastRow + 1 - maxRowCount));
  return rows.slice(0, maxRowCount);
}
