import { parseInteger, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import type { Point } from '../drawing';
import { createCenteredBox, createRange, getCenter } from '../geometry';
import { createPoints } from '../marks';
import { COLORS } from '../palette';
import { describeSeries, drawSeriesRows, parseSeries } from '../series';

const MAX_COUNT = 25;
/** In stroke spacings. */
const BUNDLE_WIDTH = 6;

function drawTally(canvas: Canvas, count: number, [startX, y]: Point, spacing: number): void {
  for (const index of createRange(parseInteger(count, 'the count', 0, MAX_COUNT))) {
    const x = startX + canvas.directionSign * Math.floor(index / 5) * BUNDLE_WIDTH * spacing;
    const isFifth = index % 5 === 4;
    const stroke = isFifth ? '-0.7,-1.2 3.7,1.2' : `${index % 5},-1.8 ${index % 5},1.8`;
    const style = { stroke: isFifth ? COLORS.accent : COLORS.ink, strokeWidth: spacing / 3 };
    canvas.addPolyline(createPoints(stroke, [x, y], canvas.directionSign * spacing, spacing), style);
  }
}

export const tally: PictureKind = {
  examples: ['tally 🍎=7 🍌=12 🍇=4', 'tally 13'],
  draw(input, canvas) {
    if (input.words.length === 1 && !input.words[0]?.includes('=')) {
      const count = parseInteger(input.words[0], 'the count', 1, MAX_COUNT);
      canvas.reserveBox(createCenteredBox([0, 0], 16, 48));
      drawTally(canvas, count, [0, 0], 9.5);
      return `${canvas.selectText('إشارات العدّ', 'Tally marks')} (${count})`;
    }
    const series = parseSeries(input.words, MAX_COUNT);
    for (const { value, box } of drawSeriesRows(canvas, series)) {
      const [x, y] = getCenter(box);
      canvas.beginStage();
      drawTally(
        canvas,
        value,
        [x - canvas.directionSign * (box.width / 2 - 14), y],
        Math.min(6.5, box.width / 32),
      );
    }
    return describeSeries(canvas, series);
  },
};
