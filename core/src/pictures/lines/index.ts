import { drawAngleMark } from '../angle-mark';
import { parseChoice, type PictureKind } from '../arguments';
import type { Point } from '../drawing';
import { createRotation, parseLabels } from '../figure-options';
import { createRange, getBearing, getPolarPoint, interpolatePoints } from '../geometry';
import { createPoints, createSegmentOutline, drawArrow, drawValueBeside } from '../marks';
import { BLUE, RED } from '../palette';

interface Figure {
  names: [arabic: string, english: string];
  /** Polylines in a box from -1 to 1. */
  strokes: Point[][];
  /** How many ends of each straight stroke have an arrowhead. */
  arrowCount?: number;
}

function defineStraightFigure(names: Figure['names'], arrowCount: number, ...strokes: string[]): Figure {
  return { names, arrowCount, strokes: strokes.map((stroke) => createPoints(stroke)) };
}

const FIGURES: Record<string, Figure> = {
  segment: defineStraightFigure(['قطعة مستقيمة', 'Line segment'], 0, '-1,0 1,0'),
  ray: defineStraightFigure(['شعاع', 'Ray'], 1, '-1,0 1,0'),
  straight: defineStraightFigure(['مستقيم', 'Straight line'], 2, '-1,0 1,0'),
  parallel: defineStraightFigure(
    ['مستقيمان متوازيان', 'Parallel lines'],
    2,
    '-1,-0.25 1,-0.25',
    '-1,0.25 1,0.25',
  ),
  perpendicular: defineStraightFigure(
    ['مستقيمان متعامدان', 'Perpendicular lines'],
    2,
    '-1,0 1,0',
    '0,-0.75 0,0.75',
  ),
  intersecting: defineStraightFigure(
    ['مستقيمان متقاطعان', 'Intersecting lines'],
    2,
    '-1,-0.4 1,0.4',
    '-1,0.4 1,-0.4',
  ),
  broken: {
    names: ['خط منكسر', 'Zigzag line'],
    strokes: [createPoints('-1,0.3 -0.5,-0.3 0,0.3 0.5,-0.3 1,0.3')],
  },
  curve: {
    names: ['خط منحنٍ', 'Curved line'],
    strokes: [createRange(49).map((index) => [index / 24 - 1, 0.28 * Math.sin((index * Math.PI) / 16)])],
  },
  closed: {
    names: ['منحنى مغلق', 'Closed curve'],
    strokes: [
      createRange(73).map((index) =>
        getPolarPoint([0, 0], 0.55 + 0.12 * Math.sin((index * Math.PI) / 12), 5 * index),
      ),
    ],
  },
};

export const lines: PictureKind = {
  examples: [
    'lines ray names أ ب',
    'lines perpendicular names أ ب جـ د',
    'lines parallel rotate 30 & lines curve',
    'lines segment & lines closed',
  ],
  options: ['names', 'rotate'],
  draw(input, canvas) {
    const [type] = input.requireWords(1);
    const { names, strokes, arrowCount } = parseChoice(type, 'the figure', FIGURES);
    const pointNames = parseLabels(input, 'names', 2 * strokes.length, '');
    const rotatePoint = createRotation(input);
    const scale = Math.min(110, canvas.width / 2 - 8);
    if (type === 'perpendicular') drawAngleMark(canvas, [0, 0], input.getValue('rotate', 0), 90);
    for (const [strokeIndex, stroke] of strokes.entries()) {
      const points = stroke.map(([x, y]) => rotatePoint([canvas.directionSign * x * scale, y * scale]));
      const style = { stroke: (strokeIndex === 0 ? BLUE : RED).stroke, strokeWidth: 3 };
      canvas.addPolyline(points, style);
      const [start, end] = points;
      if (arrowCount === undefined || !start || !end) continue;
      const middle = interpolatePoints(start, end);
      for (const [endIndex, tip] of points.entries()) {
        const hasArrow = arrowCount + endIndex >= 2;
        const point = hasArrow ? interpolatePoints(middle, tip, 0.68) : tip;
        const name = pointNames[2 * strokeIndex + endIndex] ?? '';
        if (hasArrow) drawArrow(canvas, [middle, tip], style);
        if (name || !hasArrow) canvas.addDot(point, 5);
        drawValueBeside(
          canvas,
          name,
          getPolarPoint(point, 3, getBearing(start, end) - 90 * canvas.directionSign),
          getBearing(start, end) - 90 * canvas.directionSign,
        );
      }
      const label = `${canvas.selectText('الخط', 'line')} ${strokeIndex + 1}`;
      canvas.addRegion(
        strokeIndex + 1,
        label,
        createSegmentOutline(start, end),
        interpolatePoints(start, end, 0.3),
      );
    }
    return [canvas.selectText(...names), ...pointNames].join(' ');
  },
};
