import { stackOperands } from './addition';
import type { ColumnGrid, EntryCell } from './grid';
import { alignOperands, COLUMN_OPERATORS } from './problem';

export function layOutSubtraction(operands: readonly string[]): ColumnGrid {
  const alignedOperands = alignOperands(operands);
  const { grid, operandCells, resultRow, endColumn } = stackOperands(
    alignedOperands,
    COLUMN_OPERATORS.subtraction,
  );
  const [minuend = 0, subtrahend = 0] = alignedOperands.map(({ digits }) => Number(digits));
  const decimalCount = alignedOperands[0]?.decimalCount ?? 0;
  const requiredDigitCount = Math.max(String(minuend - subtrahend).length, decimalCount + 1);

  let decrement = 0;
  for (let column = endColumn; column >= 0; column--) {
    const stage = endColumn - column + 1;
    const sources = operandCells.filter((cell) => cell.column === column);
    const [upperDigit = 0, lowerDigit = 0] = sources.map(({ text }) => Number(text));
    const needsBorrow: boolean = upperDigit - decrement < lowerDigit;
    const upperValue = upperDigit - decrement + (needsBorrow ? 10 : 0);

    const typicalErrors: EntryCell['typicalErrors'] = [];
    if (decrement > 0) typicalErrors.push(['forgottenDecrement', (upperValue + 1 - lowerDigit) % 10]);
    if (needsBorrow) {
      typicalErrors.push(
        ['forgottenBorrow', lowerDigit - upperDigit],
        ['forgottenBorrow', lowerDigit - upperDigit + decrement],
        ['forgottenBorrow', 0],
      );
    }
    if (lowerDigit > 0) typicalErrors.push(['additionInstead', (upperDigit + lowerDigit) % 10]);

    grid.carryCells.push({
      row: 0,
      column,
      text: upperValue === upperDigit ? '' : String(upperValue),
      // A digit that only lends changes while the column on its right is worked.
      stage: decrement > 0 && !needsBorrow ? stage - 1 : stage,
    });
    grid.entryCells.push({
      row: resultRow,
      column,
      text: String(upperValue - lowerDigit),
      stage,
      role: 'difference',
      carryRow: 0,
      isOptional: stage > requiredDigitCount,
      sources,
      typicalErrors,
    });
    decrement = needsBorrow ? 1 : 0;
  }
  return grid;
}
