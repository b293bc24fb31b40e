import type { Language } from '@sunbula/core';
import type { PictureOf } from './parse-picture';
import {
  COLORS,
  createElement,
  createRange,
  drawOperator,
  drawPath,
  drawText,
  formatNumber,
  getSeriesColor,
  type Drawing,
} from './svg';

const UNIT_SIZE = 20;
const BLOCK_GAP = 12;
const PLACE_GAP = 44;
const CUBE_DEPTH = 60;

function getLargeBlockRowLength(count: number): number {
  return count <= 3 ? count : Math.ceil(count / 2);
}

/** By place, from the ones: the front face in units, and how many blocks stand in one row. */
const BLOCK_SHAPES = [
  { columnCount: 1, rowCount: 1, depth: 0, getRowLength: (count: number) => Math.ceil(count / 5) },
  { columnCount: 1, rowCount: 10, depth: 0, getRowLength: (count: number) => count },
  { columnCount: 10, rowCount: 10, depth: 0, getRowLength: getLargeBlockRowLength },
  { columnCount: 10, rowCount: 10, depth: CUBE_DEPTH, getRowLength: getLargeBlockRowLength },
];

function drawGrid(columnCount: number, rowCount: number, placeIndex: number): string {
  const { fill, stroke } = getSeriesColor(placeIndex);
  const [width, height] = [columnCount * UNIT_SIZE, rowCount * UNIT_SIZE];
  const gridLines = [
    ...createRange(columnCount).map((index) => `M${index * UNIT_SIZE} 0V${height}`),
    ...createRange(rowCount).map((index) => `M0 ${index * UNIT_SIZE}H${width}`),
  ];
  return drawPath(`M0 0H${width}V${height}H0Z`, 3, stroke, fill) + drawPath(gridLines.join(''), 1.5, stroke);
}

function drawCube(placeIndex: number): string {
  const faceSize = 10 * UNIT_SIZE;
  const skew = CUBE_DEPTH / faceSize;
  return [
    `translate(0 ${CUBE_DEPTH})`,
    `matrix(1 0 ${-skew} ${skew} ${CUBE_DEPTH} 0)`,
    `matrix(${skew} ${-skew} 0 1 ${faceSize} ${CUBE_DEPTH})`,
  ]
    .map((transform) => createElement('g', { transform }, drawGrid(10, 10, placeIndex)))
    .join('');
}

/** The ones are on the right in both languages, as in the numeral. */
export function drawBlocks({ digits }: PictureOf<'blocks'>): Drawing {
  const groups = BLOCK_SHAPES.flatMap(({ columnCount, rowCount, depth, getRowLength }, placeIndex) => {
    const count = Number(digits.at(-1 - placeIndex) ?? 0);
    if (count === 0) return [];
    const rowLength = getRowLength(count);
    const cellWidth = columnCount * UNIT_SIZE + depth + BLOCK_GAP;
    const cellHeight = rowCount * UNIT_SIZE + depth + BLOCK_GAP;
    const markup = depth ? drawCube(placeIndex) : drawGrid(columnCount, rowCount, placeIndex);
    return {
      count,
      rowLength,
      cellWidth,
      cellHeight,
      markup,
      height: Math.ceil(count / rowLength) * cellHeight,
    };
  }).reverse();
  const height = Math.max(10 * UNIT_SIZE, ...groups.map((group) => group.height)) + BLOCK_GAP;

  const elements: string[] = [];
  let left = BLOCK_GAP;
  for (const { count, rowLength, cellWidth, cellHeight, markup } of groups) {
    for (const index of createRange(count)) {
      const x = left + (index % rowLength) * cellWidth;
      const y = height - (Math.floor(index / rowLength) + 1) * cellHeight;
      elements.push(createElement('g', { transform: `translate(${x} ${y})` }, markup));
    }
    left += rowLength * cellWidth + PLACE_GAP;
  }
  return { width: left - PLACE_GAP, height, elements, initialElementCount: 1 };
}

const PLACE_NAMES = {
  ar: ['آحاد', 'عشرات', 'مئات', 'آحاد الألوف'],
  en: ['Ones', 'Tens', 'Hundreds', 'Thousands'],
};
const PERIOD_NAMES = {
  ar: ['', 'الألوف', 'الملايين', 'المليارات'],
  en: ['', 'Thousands', 'Millions', 'Billions'],
};

/** Up to four digits have one header each; longer numbers are grouped in periods of three. */
export function drawPlaceTable({ digits }: PictureOf<'places'>, language: Language): Drawing {
  const hasPeriods = digits.length > 4;
  const margin = 3;
  const cellWidth = Math.min(180, 720 / digits.length);
  const right = margin + cellWidth * digits.length;
  const headerTop = margin + (hasPeriods ? 64 : 0);
  const isHeaderRotated = digits.length > 8;
  const headerHeight = isHeaderRotated ? 120 : 72;
  const digitHeight = 116;
  const drawCell = (x: number, y: number, width: number, height: number, fill: string) =>
    drawPath(`M${x} ${y}h${width}v${height}h${-width}Z`, 3, COLORS.text, fill);

  const elements = [...digits].reverse().flatMap((digit, placeIndex) => {
    const left = right - (placeIndex + 1) * cellWidth;
    const [x, headerY] = [left + cellWidth / 2, headerTop + headerHeight / 2];
    const { tint } = getSeriesColor(hasPeriods ? Math.floor(placeIndex / 3) : placeIndex);
    const name = PLACE_NAMES[language][hasPeriods ? placeIndex % 3 : placeIndex] ?? '';
    const header = drawText(name, x, headerY, isHeaderRotated ? 32 : Math.min(35, cellWidth / 3.1));
    return [
      drawCell(left, headerTop, cellWidth, headerHeight, tint),
      isHeaderRotated ? createElement('g', { transform: `rotate(-90 ${x} ${headerY})` }, header) : header,
      drawCell(left, headerTop + headerHeight, cellWidth, digitHeight, COLORS.surface),
      drawText(formatNumber(digit, language), x, headerTop + headerHeight + digitHeight / 2, 84),
    ];
  });
  for (const periodIndex of createRange(hasPeriods ? Math.ceil(digits.length / 3) : 0)) {
    const name = PERIOD_NAMES[language][periodIndex];
    if (!name) continue;
    const width = Math.min(3, digits.length - 3 * periodIndex) * cellWidth;
    const left = right - 3 * periodIndex * cellWidth - width;
    elements.push(
      drawCell(left, margin, width, headerTop - margin, getSeriesColor(periodIndex).fill),
      drawText(name, left + width / 2, (margin + headerTop) / 2, Math.min(36, width / 3.6)),
    );
  }
  return { width: right + margin, height: headerTop + headerHeight + digitHeight + margin, elements };
}

export function drawColumnOperation(
  { operands, operator, result }: PictureOf<'column'>,
  language: Language,
): Drawing {
  const [cellWidth, rowHeight, operatorWidth] = [88, 112, 96];
  const numbers = [...operands, result ?? ''];
  const digitCount = Math.max(...numbers.map(({ length }) => length));
  const width = digitCount * cellWidth + operatorWidth;
  const height = numbers.length * rowHeight;
  const right = language === 'ar' ? width - operatorWidth : width;
  const operatorX = language === 'ar' ? width - operatorWidth / 2 : operatorWidth / 2;
  const backgrounds = createRange(digitCount).map((placeIndex) => {
    const x = right - (placeIndex + 1) * cellWidth + 4;
    return createElement('rect', {
      x,
      width: cellWidth - 8,
      height,
      rx: 16,
      fill: getSeriesColor(placeIndex).tint,
    });
  });
  const digitElements = numbers.flatMap((number, rowIndex) =>
    [...number].reverse().map((digit, placeIndex) => {
      const [x, y] = [right - (placeIndex + 0.5) * cellWidth, (rowIndex + 0.5) * rowHeight];
      return drawText(
        formatNumber(digit, language),
        x,
        y,
        96,
        rowIndex < operands.length ? COLORS.text : COLORS.accent,
      );
    }),
  );
  return {
    width,
    height,
    elements: [
      ...backgrounds,
      drawOperator(operator, operatorX, 1.5 * rowHeight, 56, language),
      drawPath(`M4 ${operands.length * rowHeight}H${width - 4}`, 6),
      ...digitElements,
    ],
    initialElementCount: backgrounds.length + 2 + operands.join('').length,
  };
}
