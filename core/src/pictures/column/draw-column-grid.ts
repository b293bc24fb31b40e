import type { ColumnCell, ColumnGrid, GridPosition } from '../../columns/grid';
import type { Canvas } from '../canvas';
import type { Point } from '../drawing';
import { createCenteredBox, createRange, sumValues } from '../geometry';
import { createPoints, drawArrow, drawOperator } from '../marks';
import { BLUE, COLORS, getSeriesTone, GOLD } from '../palette';
import { formatPlaceValue } from '../place-names';

const CARRY_ROW_HEIGHT = 26;

const isDigit = ({ text }: ColumnCell) => /\d/.test(text);

interface ColumnStyle {
  /** False draws only the problem. */
  isWorked: boolean;
  hasBorrows: boolean;
}

export function drawColumnGrid(
  canvas: Canvas,
  grid: ColumnGrid,
  { isWorked, hasBorrows }: ColumnStyle,
): void {
  const isShown = ({ stage }: { stage: number }) => isWorked || stage === 0;
  const printedCells = grid.printedCells.filter(isShown);
  // The books write a quotient's leading zero, and no other.
  const entryCells = grid.entryCells.filter((cell) => isShown(cell) && (!cell.isOptional || grid.bracket));
  const carryCells = grid.carryCells.filter((cell) => isShown(cell) && cell.text);
  const cells = [...printedCells, ...entryCells];
  const digitRows = new Set(cells.map(({ row }) => row));
  const rowHeight = digitRows.size > 5 ? 26 : digitRows.size > 3 || canvas.isCompact ? 31 : 42;
  const width = Math.max(
    20,
    Math.min(rowHeight, canvas.width / (Math.max(...cells.map(({ column }) => column)) + 1)),
  );
  const size = Math.min(0.86 * rowHeight, 1.1 * width);

  const getRowHeight = (row: number) =>
    digitRows.has(row) ? rowHeight : carryCells.some((cell) => cell.row === row) ? CARRY_ROW_HEIGHT : 0;
  const getTop = (row: number) => sumValues(createRange(row).map(getRowHeight));
  const getCellCenter = ({ row, column }: GridPosition): Point => [
    (column + 0.5) * width,
    getTop(row) + getRowHeight(row) / 2,
  ];
  function drawStaged<Part extends { stage: number }>(parts: Part[], drawPart: (part: Part) => void) {
    for (const part of parts.filter(isShown)) {
      canvas.stage = part.stage;
      drawPart(part);
    }
  }

  if (grid.bracket) {
    const { row, column } = grid.bracket;
    canvas.addLine([column * width, getTop(row)], [column * width, getTop(row + 1)]);
  } else {
    const columns = new Set(cells.filter(isDigit).map(({ column }) => column));
    const onesColumn = grid.separators.at(-1)?.column ?? Math.max(...columns);
    const height = getTop(Math.max(...digitRows) + 1) + (isWorked ? 0 : 0.6 * rowHeight);
    for (const column of columns) {
      const box = { x: column * width + 1.5, y: 0, width: width - 3, height };
      const placeValue = formatPlaceValue(onesColumn - column);
      canvas.addRectangle(box, { fill: getSeriesTone(onesColumn - column + 12).tint, stroke: 'none' }, 7);
      canvas.addRegion(placeValue, `${canvas.selectText('منزلة', 'column')} ${placeValue}`, box);
    }
  }
  drawStaged(entryCells, (cell) =>
    canvas.drawTransient(() => {
      for (const position of [cell, ...cell.sources].filter(({ row }) => digitRows.has(row)))
        canvas.addRectangle(
          createCenteredBox(getCellCenter(position), width - 4, rowHeight - 5),
          { fill: COLORS.surface, stroke: GOLD.fill },
          6,
        );
    }),
  );
  drawStaged(grid.rules, ({ row, startColumn, endColumn }) =>
    canvas.addLine([startColumn * width, getTop(row + 1)], [(endColumn + 1) * width, getTop(row + 1)]),
  );
  drawStaged(printedCells, (cell) => {
    if (isDigit(cell)) return canvas.addLabel(cell.text, getCellCenter(cell), { size });
    const column = canvas.language === 'en' && !grid.bracket ? -1 : cell.column;
    drawOperator(canvas, cell.text, getCellCenter({ ...cell, column }), 0.55 * size);
  });
  drawStaged(entryCells, (cell) => {
    const isResult = cell.row === (grid.bracket ? 0 : Math.max(...digitRows));
    const [x, y] = getCellCenter(cell);
    canvas.addLabel(cell.text, [x, y], { size, color: isResult ? COLORS.accent : BLUE.stroke });
    for (const { row } of cell.role === 'broughtDown' ? cell.sources : [])
      drawArrow(
        canvas,
        [
          [x, getTop(row + 1)],
          [x, getTop(cell.row) - 3],
        ],
        { stroke: COLORS.muted, strokeWidth: 1.2 },
      );
  });
  drawStaged(carryCells, (cell) => {
    const center = getCellCenter(cell);
    if (hasBorrows) {
      const strikePoints = createPoints(
        '-1,1 1,-1',
        getCellCenter({ ...cell, row: cell.row + 1 }),
        0.3 * size,
      );
      canvas.addPolyline(strikePoints, { stroke: COLORS.accent });
    }
    canvas.addCircle(center, hasBorrows ? 12 : 10.5, {
      fill: COLORS.surface,
      stroke: BLUE.stroke,
      strokeWidth: 1.5,
    });
    canvas.addLabel(cell.text, center, { size: 18, color: BLUE.stroke });
  });
  drawStaged(grid.separators, (position) => {
    const [x, y] = getCellCenter(position);
    canvas.addLabel(canvas.selectText(',', '.'), [x + width / 2, y], { size });
  });
  canvas.stage = Math.max(
    ...[...cells, ...carryCells, ...grid.separators.filter(isShown)].map(({ stage }) => stage),
  );
}
