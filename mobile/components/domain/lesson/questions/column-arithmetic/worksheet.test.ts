import { layOutColumns, parseColumnProblem } from '@sunbula/core';
import { expect, test } from 'vitest';
import { findCarryCell, listBorrowedValues, listVisibleRows, moveSeparator, toggleBorrow } from './worksheet';

const createLayout = (expression) => layOutColumns(parseColumnProblem(expression));

test('a borrow passes through zeros, and is taken back with all that depends on it', () => {
  const layout = createLayout('7503 - 278');
  const carries = toggleBorrow(layout, {}, findCarryCell(layout, layout.entryCells[0]));
  expect(listBorrowedValues(layout, carries)).toEqual([undefined, 4, 9, 13]);
  expect(toggleBorrow(layout, carries, findCarryCell(layout, layout.entryCells[1]))).toEqual({});
});

test('a leading zero lends nothing', () => {
  const layout = createLayout('0.05 - 0.02');
  expect(toggleBorrow(layout, {}, findCarryCell(layout, layout.entryCells[0]))).toEqual({});
});

test('the separator starts at the cursor, or after the last digit, and then moves left', () => {
  const layout = createLayout('0.2 × 0.3');
  expect(moveSeparator(layout, undefined, layout.entryCells[2])).toBe(0);
  expect([undefined, 1, 0].map((column) => moveSeparator(layout, column, undefined))).toEqual([1, 0, 1]);
});

test.each(['987654 ÷ 7', '0.736 ÷ 4', '4567 × 893'])(
  '%s shows each cell with its sources in the same number of rows',
  (expression) => {
    const layout = createLayout(expression);
    const rowCounts = layout.entryCells.map((cell) => {
      const rows = listVisibleRows(layout, cell, 5);
      const neededCells = [cell, ...cell.sources, findCarryCell(layout, cell) ?? cell];
      expect(rows).toEqual(expect.arrayContaining(neededCells.map(({ row }) => row)));
      return rows.length;
    });
    expect(new Set(rowCounts).size).toBe(1);
  },
);
