import { parseInteger, parseOptionalEmoji, type PictureKind } from '../arguments';
import { createCenteredBox, createRange, getCenter } from '../geometry';
import { drawCounter } from '../marks';
import { COLORS } from '../palette';
import { describeSeries, drawSeriesRows, parseSeries } from '../series';

export const pictograph: PictureKind = {
  examples: ['pictograph سلمى=6 أحمد=4 ليلى=7 symbol ⭐ each 2', 'pictograph 🐑=5 🐔=8'],
  options: ['symbol', 'each'],
  draw(input, canvas) {
    const symbolValue = input.getInteger('each', 1, 1, 1000);
    const series = parseSeries(input.words, 10 * symbolValue);
    const symbol = parseOptionalEmoji(input.getText('symbol'));
    const maxCount = Math.ceil(Math.max(...series.map(({ value }) => value)) / symbolValue);
    const rows = drawSeriesRows(canvas, series);
    const { y: top, height } = canvas.getBounds();
    const { directionSign } = canvas;
    drawCounter(canvas, symbol, [-directionSign * 22, top + height + 20], 28);
    canvas.addLabel(`= ${symbolValue}`, [0, top + height + 20], {
      anchor: directionSign === 1 ? 'left' : 'right',
    });

    for (const { value, box } of rows) {
      const halfCount = parseInteger((2 * value) / symbolValue, 'the number of half symbols', 0, 20);
      const size = Math.min(32, (box.width - 8) / maxCount);
      const [centerX, y] = getCenter(box);
      const getX = (symbolCount: number) =>
        centerX + directionSign * (symbolCount * size + 4 - box.width / 2);
      canvas.beginStage();
      for (const index of createRange(Math.ceil(halfCount / 2)))
        drawCounter(canvas, symbol, [getX(index + 0.5), y], size);
      if (halfCount % 2 === 0) continue;
      const cover = createCenteredBox([getX(halfCount / 2 + 0.25), y], size / 2, size);
      canvas.addRectangle(cover, { fill: COLORS.surface, stroke: 'none', isOverlay: true });
    }
    return describeSeries(canvas, series);
  },
};
