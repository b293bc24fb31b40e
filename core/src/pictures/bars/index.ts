import type { PictureKind } from '../arguments';
import { CHART_OPTIONS, drawChart } from '../chart-axes';
import { getSeriesTone } from '../palette';
import { parseSeries } from '../series';

export const bars: PictureKind = {
  examples: ['bars 🍊=4 🍇=6 🍉=3', 'bars القدس=40 غزة=25 "بيت لحم"=30 يافا=15 values title عدد الزوار'],
  options: CHART_OPTIONS,
  draw: (input, canvas) =>
    drawChart(canvas, input, parseSeries(input.words, 1e6), ([x, y], index, slotWidth) => {
      const width = Math.min(38, 0.64 * slotWidth);
      canvas.addRectangle(
        { x: x - width / 2, y, width, height: -y },
        { ...getSeriesTone(index), strokeWidth: 1.5 },
      );
    }),
};
