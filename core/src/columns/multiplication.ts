import { listCarryErrors, writeSum } from './addition';
import { createGrid, printOperand, printOperator, type ColumnCell, type ColumnGrid } from './grid';
import { COLUMN_OPERATORS, parseOperand } from './problem';

interface ProductOptions {
  /** Without leading zeros. */
  multiplicandCells: ColumnCell[];
  multiplierCell: ColumnCell;
  carryRow: number;
  row: number;
  endColumn: number;
  /** Zeros pad the product to this length, as in 0.06. */
  minDigitCount: number;
  /** The stage of the whole row; without it each column is a stage. */
  stage?: number;
}

/** Writes the product of the multiplicand and one digit, after a zero for each column on that digit's right. */
function writeProduct(grid: ColumnGrid, options: ProductOptions): void {
  const { multiplicandCells, multiplierCell, carryRow, row, endColumn, minDigitCount } = options;
  const remainingCells = [...multiplicandCells];
  let carry = 0;
  for (let index = 0; remainingCells.length > 0 || carry > 0 || index < minDigitCount; index++) {
    const cell = { row, carryRow, column: endColumn - index, stage: options.stage ?? index + 1 };
    if (cell.column > multiplierCell.column) {
      grid.entryCells.push({ ...cell, text: '0', role: 'placeholder', sources: [multiplierCell] });
      continue;
    }
    const factorCell = remainingCells.pop();
    const product = Number(factorCell?.text ?? 0) * Number(multiplierCell.text);
    grid.entryCells.push({
      ...cell,
      text: String((product + carry) % 10),
      role: 'product',
      sources: factorCell ? [factorCell, multiplierCell] : [],
      typicalErrors: listCarryErrors(product, carry),
    });
    carry = Math.floor((product + carry) / 10);
    const column = remainingCells.at(-1)?.column;
    if (column !== undefined)
      grid.carryCells.push({ row: carryRow, column, text: String(carry || ''), stage: cell.stage });
  }
}

export function layOutMultiplication(operands: readonly string[]): ColumnGrid {
  const [multiplicand, multiplier] = [parseOperand(operands[0]), parseOperand(operands[1])];
  const multiplicandValue = Number(multiplicand.digits);
  const decimalCount = multiplicand.decimalCount + multiplier.decimalCount;
  const digitCount = Math.max(String(multiplicandValue * Number(multiplier.digits)).length, decimalCount + 1);
  const endColumn = Math.max(digitCount, multiplicand.digits.length, multiplier.digits.length) - 1;
  // Each partial product has a row of carries; the first one's is nearest to the multiplicand.
  const productCount = multiplier.digits.replace(/0/g, '').length;
  const isLong = productCount > 1;
  const multiplierRow = productCount + 1;
  const firstProductRow = multiplierRow + (isLong ? 2 : 1);
  const resultRow = firstProductRow + (isLong ? productCount : 0);

  const grid = createGrid();
  const multiplicandCells = printOperand(grid, multiplicand, { row: productCount, column: endColumn });
  const multiplierCells = printOperand(grid, multiplier, { row: multiplierRow, column: endColumn });
  const rule = { startColumn: 0, endColumn };
  printOperator(grid, COLUMN_OPERATORS.multiplication, { ...rule, row: multiplierRow, stage: 0 });

  const nonZeroCells = multiplierCells.filter(({ text }) => text !== '0').reverse();
  for (const [index, multiplierCell] of nonZeroCells.entries()) {
    writeProduct(grid, {
      multiplicandCells: multiplicandCells.slice(-String(multiplicandValue).length),
      multiplierCell,
      carryRow: productCount - index - 1,
      row: firstProductRow + index,
      endColumn,
      minDigitCount: isLong ? 0 : digitCount,
      stage: isLong ? index + 1 : undefined,
    });
  }
  if (isLong) {
    const stage = productCount + 1;
    printOperator(grid, COLUMN_OPERATORS.addition, { ...rule, row: resultRow - 1, stage });
    writeSum(grid, {
      addendCells: [...grid.entryCells],
      carryRow: multiplierRow + 1,
      resultRow,
      startColumn: endColumn - digitCount + 1,
      endColumn,
      stage,
    });
  }
  if (decimalCount > 0) {
    const stage = (grid.entryCells.at(-1)?.stage ?? 0) + 1;
    grid.separators.push({ row: resultRow, column: endColumn - decimalCount, stage });
  }
  return grid;
}
