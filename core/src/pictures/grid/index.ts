import { parseChoice, parseInteger, type PictureArguments, type PictureKind } from '../arguments';
import { createRange, sumValues } from '../geometry';
import { createPoints, drawGridLines } from '../marks';
import { BLUE, COLORS, GOLD } from '../palette';

const SQUARE = '0,0 1,0 1,1 0,1';

/** p, q, b and d fill the top left, top right, bottom left and bottom right half. */
const CELL_TYPES = {
  '.': { points: SQUARE, area: 0, tone: BLUE },
  x: { points: SQUARE, area: 1, tone: BLUE },
  o: { points: SQUARE, area: 1, tone: GOLD },
  p: { points: '0,0 1,0 0,1', area: 0.5, tone: BLUE },
  q: { points: '0,0 1,0 1,1', area: 0.5, tone: BLUE },
  b: { points: '0,0 1,1 0,1', area: 0.5, tone: BLUE },
  d: { points: '1,0 1,1 0,1', area: 0.5, tone: BLUE },
};

/** Two numbers are a filled rectangle with an empty margin; other words are rows of cell letters. */
function parsePattern(input: PictureArguments): string[] {
  if (!/^\d/.test(input.words[0] ?? '')) return input.requireWords(1, 14);
  const [rowCount = 0, columnCount = 0] = input
    .requireWords(2)
    .map((word) => parseInteger(word, 'the row or column count', 1, 12));
  return ['.', ...createRange(rowCount).map(() => `.${'x'.repeat(columnCount)}.`), '.'];
}

/** Squared paper. Rows run from the left in both languages, as they are typed. */
export const grid: PictureKind = {
  examples: ['grid 3 5', 'grid .db... dxxb.. xooxxx xooxxx'],
  draw(input, canvas) {
    const rows = parsePattern(input);
    const columnCount = parseInteger(
      Math.max(...rows.map(({ length }) => length)),
      'the column count',
      1,
      14,
    );
    const size = Math.min(36, canvas.width / columnCount, 190 / rows.length);
    const paper = { x: 0, y: 0, width: columnCount * size, height: rows.length * size };
    const lineStyle = { stroke: COLORS.grid, strokeWidth: 1 };
    canvas.addRectangle(paper, { ...lineStyle, fill: COLORS.surface });
    drawGridLines(canvas, paper, columnCount, rows.length, lineStyle);
    const areas = rows.flatMap((row, rowIndex) =>
      [...row.padEnd(columnCount, '.')].map((letter, columnIndex) => {
        const { points, area, tone } = parseChoice(letter, 'a cell', CELL_TYPES);
        const [x, y] = [columnIndex * size, rowIndex * size];
        if (area > 0) canvas.addPolygon(createPoints(points, [x, y], size), { ...tone, strokeWidth: 1.5 });
        const label = canvas.selectText(
          `الصف ${rowIndex + 1}، العمود ${columnIndex + 1}`,
          `row ${rowIndex + 1}, column ${columnIndex + 1}`,
        );
        canvas.addRegion(`${rowIndex + 1}-${columnIndex + 1}`, label, { x, y, width: size, height: size });
        return area;
      }),
    );
    return `${canvas.selectText('شبكة مربعات، الملوَّن منها', 'A grid; coloured squares:')} ${sumValues(areas)}`;
  },
};
