import { createGrid, printOperand, printOperator, type ColumnGrid } from '../../columns/grid';
import { layOutColumns } from '../../columns/layout';
import { parseColumnProblem, parseOperand } from '../../columns/problem';
import type { PictureKind } from '../arguments';
import { PictureError } from '../drawing';
import { drawColumnGrid } from './draw-column-grid';

/** Reads the quotient of a division, or the last row of another operation. */
function readResult({ entryCells, separators, bracket }: ColumnGrid): number {
  const resultRow = bracket ? 0 : Math.max(...entryCells.map(({ row }) => row));
  const separatorColumn = separators.find(({ row }) => row === resultRow)?.column;
  const cells = entryCells
    .filter(({ row }) => row === resultRow)
    .sort((first, second) => first.column - second.column);
  return Number(cells.map(({ text, column }) => (column === separatorColumn ? `${text}.` : text)).join(''));
}

/** Sets two integers and a result as written, for a deliberate mistake or a problem too long to work. */
function createLiteralGrid(expression: string, result: string): ColumnGrid | undefined {
  const [, first, operator, second] = /^(\d{1,12}) ?([-+−×]) ?(\d{1,12})$/.exec(expression) ?? [];
  if (!first || !operator || !second || !/^\d{0,13}$/.test(result)) return undefined;
  const grid = createGrid();
  const endColumn = Math.max(first.length, second.length, result.length) - 1;
  for (const [row, text] of [first, second, result].entries())
    printOperand(grid, parseOperand(text), { row, column: endColumn });
  printOperator(grid, operator.replace('-', '−'), { row: 1, startColumn: 0, endColumn, stage: 0 });
  return grid;
}

export const column: PictureKind = {
  examples: [
    'column 357 + 128 =',
    'column 245 + 132',
    'column 503 - 167 =',
    'column 46 × 37 =',
    'column 75 ÷ 4 =',
    'column 12.5 + 3.75 =',
    'column 744 ÷ 12 =',
    'column 4382915 + 2759306 =',
    'column 357 + 128 = 475',
  ],
  draw(input, canvas) {
    const description = input.words.join(' ');
    const [expression = '', result] = description.split('=').map((part) => part.trim());
    const problem = parseColumnProblem(expression);
    if (typeof problem !== 'string') {
      const grid = layOutColumns(problem);
      if (!result || Number(result.replace(/[,٫]/, '.')) === readResult(grid)) {
        const isWorked = result !== undefined;
        drawColumnGrid(canvas, grid, { isWorked, hasBorrows: problem.operation === 'subtraction' });
        const remainder =
          grid.bracket && !expression.match(/[.,٫]/)
            ? Number(problem.operands[0]) % Number(problem.operands[1])
            : 0;
        const remainderText = remainder ? ` ${canvas.selectText('والباقي', 'remainder')} ${remainder}` : '';
        return isWorked ? `${expression} = ${readResult(grid)}${remainderText}` : expression;
      }
    }
    const literalGrid = createLiteralGrid(expression, result ?? '');
    if (!literalGrid)
      throw new PictureError(typeof problem === 'string' ? problem : `${expression} is not ${result}`);
    drawColumnGrid(canvas, literalGrid, { isWorked: Boolean(result), hasBorrows: false });
    return description;
  },
};
