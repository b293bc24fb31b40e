import { parseInteger, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import { PictureError, type Point } from '../drawing';
import { createArc, createRange, getPolarPoint, listCorners } from '../geometry';
import { drawCross, getCellBox } from '../marks';
import { BLUE, COLORS, GOLD, GREEN, RED } from '../palette';

const MAX_BAR_PART_COUNT = 20;
const MAX_WHOLE_COUNT = 6;

interface Part {
  outline: Point[];
  anchor?: Point;
}

function parseFraction(word: string | undefined) {
  const [, numeratorText, denominatorText] = /^(\d+)\/(\d+)$/.exec(word ?? '') ?? [];
  if (!denominatorText) throw new PictureError(`expected a fraction, got ${word}`);
  const denominator = parseInteger(denominatorText, 'the denominator', 1, 100);
  return {
    numerator: parseInteger(numeratorText, 'the numerator', 0, MAX_WHOLE_COUNT * denominator),
    denominator,
  };
}

/** A whole with many parts is a grid, with as many rows as divide it into the squarest shape. */
function getRowCount(denominator: number): number {
  if (denominator <= MAX_BAR_PART_COUNT) return 1;
  return Math.max(
    ...createRange(Math.floor(Math.sqrt(denominator)) + 1).filter((n) => denominator % n === 0),
  );
}

function createBarParts(canvas: Canvas, denominator: number, wholeCount: number): Part[] {
  const rowCount = getRowCount(denominator);
  const columnCount = denominator / rowCount;
  const wholesPerRow = rowCount === 1 ? 1 : Math.min(wholeCount, 3);
  const width = rowCount === 1 ? canvas.width - 12 : Math.min(150, canvas.width / wholesPerRow - 8);
  const height = rowCount === 1 ? (wholeCount > 2 ? 32 : 44) : (width * rowCount) / columnCount;
  return createRange(wholeCount * denominator).map((index) => {
    const whole = getCellBox(canvas, Math.floor(index / denominator), wholesPerRow, width + 8, height + 8);
    const box = getCellBox(canvas, index % denominator, columnCount, width / columnCount, height / rowCount);
    return { outline: listCorners({ ...box, x: box.x + whole.x, y: box.y + whole.y }) };
  });
}

function createCircleParts(canvas: Canvas, denominator: number, wholeCount: number): Part[] {
  const wholesPerRow = Math.min(wholeCount, 3);
  const cellSize = Math.min(canvas.isCompact ? 108 : 144, canvas.width / wholesPerRow);
  const [radius, sweep] = [cellSize / 2 - 4, 360 / denominator];
  return createRange(wholeCount * denominator).map((index) => {
    const { x, y } = getCellBox(canvas, Math.floor(index / denominator), wholesPerRow, cellSize);
    const start = 90 - index * sweep;
    const arc = createArc([x, y], radius, start, start - sweep);
    if (denominator === 1) return { outline: arc };
    return { outline: [[x, y], ...arc], anchor: getPolarPoint([x, y], 0.65 * radius, start - sweep / 2) };
  });
}

function fillParts(canvas: Canvas, parts: Part[], fill: string): void {
  for (const { outline } of parts)
    canvas.addPolygon(outline, { fill, stroke: BLUE.stroke, strokeWidth: 1.5 });
}

/** The area model: columns show the first factor, rows the second, and their overlap the product. */
function drawProduct(canvas: Canvas, firstWord: string | undefined, secondWord: string | undefined): void {
  const [first, second] = [parseFraction(firstWord), parseFraction(secondWord)];
  for (const { numerator, denominator } of [first, second])
    parseInteger(
      numerator,
      "a factor's numerator",
      1,
      parseInteger(denominator, "a factor's denominator", 1, 12),
    );
  const [size, columnCount] = [Math.min(canvas.width, 168), first.denominator];
  const parts = createRange(columnCount * second.denominator).map((index) => ({
    outline: listCorners(
      getCellBox(canvas, index, columnCount, size / columnCount, size / second.denominator),
    ),
  }));
  const isInColumns = (_: Part, index: number) => index % columnCount < first.numerator;
  const rowParts = parts.slice(0, second.numerator * columnCount);
  fillParts(canvas, parts, COLORS.surface);
  fillParts(canvas, parts.filter(isInColumns), BLUE.fill);
  canvas.beginStage();
  fillParts(canvas, rowParts, GOLD.fill);
  fillParts(canvas, rowParts.filter(isInColumns), GREEN.fill);
}

export const fraction: PictureKind = {
  examples: [
    'fraction 3/4',
    'fraction 7/4 circle',
    'fraction 2/8 + 3/8',
    'fraction 5/6 - 2/6 circle',
    'fraction 2/3 × 3/4',
    'fraction 135/100',
  ],
  options: ['circle'],
  draw(input, canvas) {
    const [firstWord, operator, secondWord] = input.requireWords(1, 3);
    const description = input.words.join(' ');
    if (operator === '×') {
      drawProduct(canvas, firstWord, secondWord);
      return description;
    }
    const { numerator, denominator } = parseFraction(firstWord);
    const second = operator ? parseFraction(secondWord) : { numerator: 0, denominator };
    if (second.denominator !== denominator || !/^[-−+]?$/.test(operator ?? ''))
      throw new PictureError('two fractions need ×, or + or − and equal denominators');
    const total = numerator + (operator === '+' ? 1 : -1) * second.numerator;
    parseInteger(total, "the result's numerator", 0, MAX_WHOLE_COUNT * denominator);
    const wholeCount = Math.max(1, Math.ceil(Math.max(numerator, total) / denominator));
    const parts = (input.hasFlag('circle') ? createCircleParts : createBarParts)(
      canvas,
      denominator,
      wholeCount,
    );

    fillParts(canvas, parts.slice(numerator), COLORS.surface);
    fillParts(canvas, parts.slice(0, numerator), BLUE.fill);
    for (const [index, { outline, anchor }] of parts.entries())
      canvas.addRegion(index + 1, `${canvas.selectText('الجزء', 'part')} ${index + 1}`, outline, anchor);
    if (operator) canvas.beginStage();
    fillParts(canvas, parts.slice(numerator, total), GOLD.fill);
    fillParts(canvas, parts.slice(total, numerator), RED.tint);
    for (const { x, y } of canvas.regions.slice(total, numerator))
      drawCross(canvas, [x, y], Math.max(6, Math.min(16, 120 / denominator)));
    return description;
  },
};
