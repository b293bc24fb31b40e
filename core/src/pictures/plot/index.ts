import type { PictureKind } from '../arguments';
import { CHART_OPTIONS, drawChart } from '../chart-axes';
import type { Point } from '../drawing';
import { BLUE } from '../palette';
import { parseSeries } from '../series';

/** A line chart. */
export const plot: PictureKind = {
  examples: ['plot السبت=20 الأحد=25 الاثنين=15 الثلاثاء=30 الأربعاء=25 by 5'],
  options: CHART_OPTIONS,
  draw(input, canvas) {
    let previousPoint: Point | undefined;
    return drawChart(canvas, input, parseSeries(input.words, 1e6), (point) => {
      if (previousPoint) canvas.addLine(previousPoint, point, { stroke: BLUE.stroke, strokeWidth: 3 });
      canvas.addDot(point, 5.5, BLUE.stroke);
      previousPoint = point;
    });
  },
};
