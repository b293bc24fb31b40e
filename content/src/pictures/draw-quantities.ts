import type { Language } from '@sunbula/core';
import type { PictureLayout } from './image-request';
import type { PictureOf } from './parse-picture';
import {
  COLORS,
  createElement,
  createRange,
  drawEmoji,
  drawPath,
  drawText,
  formatNumber,
  getSeriesColor,
  type Drawing,
} from './svg';

/** Values increase to the right in both languages. Labels that would collide alternate sides. */
export function drawNumberLine(
  { min, max, interval, marks }: PictureOf<'line'>,
  language: Language,
): Drawing {
  const [width, margin, axisY] = [720, 56, 90];
  const getX = (value: number) => margin + ((value - min) / (max - min)) * (width - 2 * margin);
  const ticks = createRange(Math.round((max - min) / interval) + 1).map((index) =>
    Number((min + index * interval).toFixed(6)),
  );
  const labelLength = Math.max(...ticks.map((tick) => String(tick).length));
  const fittingFontSize = (getX(min + interval) - margin) / (0.52 * labelLength + 0.4);
  const isStaggered = fittingFontSize < 32;
  const fontSize = Math.min(isStaggered ? 2 * fittingFontSize : fittingFontSize, isStaggered ? 42 : 56);

  const tickElements = ticks.flatMap((tick, index) => {
    const y = axisY + (isStaggered && index % 2 === 1 ? -52 : 56);
    const color = marks.includes(tick) ? COLORS.accent : COLORS.text;
    return [
      drawPath(`M${getX(tick)} ${axisY - 16}v32`, 4),
      drawText(formatNumber(tick, language), getX(tick), y, fontSize, color),
    ];
  });
  return {
    width,
    height: 190,
    initialElementCount: 1 + tickElements.length,
    elements: [
      drawPath(`M6 ${axisY}H${width - 6}m-16-14l16 14l-16 14M22 ${axisY - 14}l-16 14l16 14`, 5),
      ...tickElements,
      ...marks.map((mark) =>
        createElement('circle', { cx: getX(mark), cy: axisY, r: 15, fill: COLORS.accent }),
      ),
    ],
  };
}

const MAX_BAR_PART_COUNT = 20;

/** A whole with many parts is a grid, with as many rows as divide it into the squarest shape. */
function getPartRowCount(denominator: number): number {
  if (denominator <= MAX_BAR_PART_COUNT) return 1;
  return (
    createRange(Math.floor(Math.sqrt(denominator)) + 1).findLast((count) => denominator % count === 0) ?? 1
  );
}

export function drawFraction(
  { numerator, denominator }: PictureOf<'fraction'>,
  language: Language,
  layout: PictureLayout,
): Drawing {
  const rowCount = getPartRowCount(denominator);
  const columnCount = denominator / rowCount;
  const margin = 10;
  const barWidth = layout === 'wide' && rowCount === 1 ? 640 : 340;
  const [partWidth, partHeight] = [barWidth / columnCount, rowCount === 1 ? 110 : barWidth / columnCount];
  const cellHeight = rowCount * partHeight + 2 * margin;
  const barCount = Math.max(1, Math.ceil(numerator / denominator));
  const { fill, stroke } = getSeriesColor(1);
  const elements = createRange(barCount * denominator).map((index) => {
    const columnIndex = index % columnCount;
    const x = margin + partWidth * (language === 'ar' ? columnCount - 1 - columnIndex : columnIndex);
    const rowIndex = Math.floor((index % denominator) / columnCount);
    const y = margin + Math.floor(index / denominator) * cellHeight + rowIndex * partHeight;
    return drawPath(
      `M${x} ${y}h${partWidth}v${partHeight}h${-partWidth}Z`,
      4,
      stroke,
      index < numerator ? fill : COLORS.surface,
    );
  });
  return { width: barWidth + 2 * margin, height: barCount * cellHeight, elements };
}

export function drawArray({ rowCount, columnCount }: PictureOf<'array'>): Drawing {
  const cellSize = Math.min(96, 720 / columnCount, 480 / rowCount);
  const { fill, stroke } = getSeriesColor(1);
  const elements = createRange(rowCount * columnCount).map((index) =>
    createElement('circle', {
      cx: ((index % columnCount) + 0.5) * cellSize,
      cy: (Math.floor(index / columnCount) + 0.5) * cellSize,
      r: 0.34 * cellSize,
      fill,
      stroke,
      'stroke-width': 4,
    }),
  );
  return { width: columnCount * cellSize, height: rowCount * cellSize, elements };
}

export function drawBarChart({ bars }: PictureOf<'bars'>, language: Language): Drawing {
  const [width, height, axisOffset, top, baseline] = [680, 460, 64, 24, 364];
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const interval = [1, 2, 5, 10, 20, 50].find((candidate) => maxValue <= 10 * candidate) ?? 100;
  const intervalCount = Math.ceil(maxValue / interval);
  const getX = (offset: number) => (language === 'ar' ? width - offset : offset);
  const getY = (value: number) => baseline - (value / (intervalCount * interval)) * (baseline - top);

  const gridElements = createRange(intervalCount + 1).flatMap((index) => {
    const y = getY(index * interval);
    return [
      drawPath(`M${getX(axisOffset)} ${y}H${getX(width - 4)}`, 2, COLORS.grid),
      drawText(formatNumber(index * interval, language), getX(axisOffset / 2), y, 40),
    ];
  });
  const barElements = bars.flatMap(({ emoji, value }, index) => {
    const x = getX(axisOffset + ((index + 0.5) * (width - axisOffset)) / bars.length);
    const { fill, stroke } = getSeriesColor(index);
    return [
      drawPath(`M${x - 40} ${baseline}V${getY(value)}h80V${baseline}Z`, 3, stroke, fill),
      drawEmoji(emoji, x, (baseline + height) / 2 + 4, 80),
    ];
  });
  const axes = drawPath(`M${getX(axisOffset)} ${top - 16}V${baseline}H${getX(width - 4)}`, 4);
  return { width, height, elements: [...gridElements, ...barElements, axes] };
}
