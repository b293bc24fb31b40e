import { parseInteger, type PictureArguments } from './arguments';
import type { Canvas } from './canvas';
import type { Point } from './drawing';
import { createCenteredBox, createRange, roundValue } from './geometry';
import { drawCaption, measureCaptionHeight } from './marks';
import { COLORS } from './palette';
import { describeSeries, type SeriesEntry } from './series';
import { estimateTextWidth } from './text-metrics';

export const CHART_OPTIONS = ['by', 'values', 'title'];

const LABEL_SIZE = 17;
const MAX_INTERVAL_COUNT = 10;

function chooseInterval(maxValue: number): number {
  const candidates = createRange(7).flatMap((exponent) => [1, 2, 5].map((factor) => factor * 10 ** exponent));
  return candidates.find((candidate) => maxValue <= MAX_INTERVAL_COUNT * candidate) ?? maxValue;
}

/** Draws the axes and categories, then calls `drawEntry` at one stage per entry. The origin is at the bottom left in both languages, as in the books. */
export function drawChart(
  canvas: Canvas,
  input: PictureArguments,
  series: SeriesEntry[],
  drawEntry: (point: Point, index: number, slotWidth: number) => void,
): string {
  const maxValue = Math.max(1, ...series.map(({ value }) => value));
  const interval = input.getValue('by', chooseInterval(maxValue), 0.01);
  const intervalCount = parseInteger(
    Math.ceil(maxValue / interval),
    'the interval count',
    1,
    MAX_INTERVAL_COUNT,
  );
  const height = Math.max(canvas.isCompact ? 80 : 126, 16 * intervalCount);
  const axisWidth = estimateTextWidth(String(roundValue(intervalCount * interval)), LABEL_SIZE) + 10;
  const slotWidth = Math.max(34, Math.min(80, (canvas.width - axisWidth) / series.length));
  const endX = slotWidth * series.length;
  for (const index of createRange(intervalCount + 1)) {
    const y = (-index * height) / intervalCount;
    canvas.addLine([0, y], [endX, y], { stroke: COLORS.grid, strokeWidth: 1 });
    canvas.addLabel(roundValue(index * interval), [-axisWidth / 2, y], {
      size: LABEL_SIZE,
    });
  }
  canvas.addPolyline([
    [0, -height - 8],
    [0, 0],
    [endX, 0],
  ]);
  canvas.addLabel(input.getText('title'), [endX / 2, -height - (input.hasFlag('values') ? 40 : 22)], {
    size: 18,
    color: COLORS.muted,
  });

  // Names that are wider than their slot alternate between two rows.
  const isStaggered = series.some(({ caption }) =>
    caption.text.split(' ').some((word) => estimateTextWidth(word, LABEL_SIZE) > slotWidth - 2),
  );
  for (const [index, entry] of series.entries()) {
    const x = (index + 0.5) * slotWidth;
    const y = (-entry.value / (intervalCount * interval)) * height;
    const captionHeight = measureCaptionHeight(entry.caption, LABEL_SIZE, slotWidth);
    const top = isStaggered && index % 2 === 1 ? 24 : 3;
    canvas.stage = 0;
    drawCaption(
      canvas,
      entry.caption,
      createCenteredBox([x, top + captionHeight / 2], slotWidth, captionHeight),
      LABEL_SIZE,
    );
    const outline = {
      x: x - slotWidth / 2,
      y: -height,
      width: slotWidth,
      height: height + top + captionHeight,
    };
    canvas.addRegion(index + 1, describeSeries(canvas, [entry]), outline);
    canvas.stage = index + 1;
    drawEntry([x, y], index, slotWidth);
    if (input.hasFlag('values'))
      canvas.addLabel(entry.value, [x, y - 15], { size: 18, color: COLORS.accent });
  }
  return describeSeries(canvas, series);
}
