import { drawAngleMark } from '../angle-mark';
import { parseValue, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import type { Point } from '../drawing';
import { parseLabels } from '../figure-options';
import { createArc, createRange, getPolarPoint } from '../geometry';
import { createSegmentOutline, drawArrow, drawValueBeside } from '../marks';
import { BLUE, COLORS, NAMED_COLORS } from '../palette';

const VERTEX: Point = [0, 0];
const PROTRACTOR_RADIUS = 124;

/** Protractors have Western digits, also in the books. */
function drawProtractor(canvas: Canvas, start: number): void {
  canvas.addPolygon(createArc(VERTEX, PROTRACTOR_RADIUS, start, start + 180), {
    fill: COLORS.surface,
    stroke: COLORS.muted,
    strokeWidth: 1.5,
  });
  for (const degrees of createRange(37).map((index) => 5 * index)) {
    const getPoint = (inset: number, angle = degrees) =>
      getPolarPoint(VERTEX, PROTRACTOR_RADIUS - inset, start + angle);
    canvas.addLine(getPoint(0), getPoint(degrees % 30 === 0 ? 16 : degrees % 10 === 0 ? 12 : 6), {
      strokeWidth: 1.2,
    });
    // The end labels move inwards, off the baseline.
    if (degrees % 30 === 0)
      canvas.addLabel(degrees, getPoint(31, Math.min(Math.max(degrees, 7), 173)), {
        size: 16,
        isVerbatim: true,
      });
  }
}

export const angle: PictureKind = {
  examples: ['angle 60 label 60 names أ ب جـ', 'angle 130 protractor', 'angle 90 rotate 20'],
  options: ['label', 'names', 'protractor', 'rotate'],
  draw(input, canvas) {
    const sweep = parseValue(input.requireWords(1)[0], 'the angle', 1, 359);
    const start = input.getValue('rotate', 0, -360, 360);
    const names = parseLabels(input, 'names', 3, '');
    const hasProtractor = input.hasFlag('protractor');
    const length = hasProtractor ? PROTRACTOR_RADIUS + 20 : canvas.isCompact ? 66 : 124;
    if (hasProtractor) drawProtractor(canvas, start);
    drawValueBeside(canvas, names[1] ?? '', VERTEX, start + sweep / 2 + 180);
    canvas.addRegion('vertex', canvas.selectText('رأس الزاوية', 'vertex'), createArc(VERTEX, 11), VERTEX);
    for (const [index, bearing] of [start, start + sweep].entries()) {
      canvas.stage = index;
      if (index === 1) drawAngleMark(canvas, VERTEX, start, sweep, parseLabels(input, 'label', 1, '°')[0]);
      const [tip, point] = [
        getPolarPoint(VERTEX, length, bearing),
        getPolarPoint(VERTEX, length - 16, bearing),
      ];
      drawArrow(canvas, [VERTEX, tip], {
        stroke: hasProtractor ? NAMED_COLORS.blue.fill : BLUE.stroke,
        strokeWidth: 3,
      });
      canvas.addDot(VERTEX);
      const name = names[2 * index] ?? '';
      if (name) canvas.addDot(point);
      drawValueBeside(canvas, name, point, bearing + (index === 0 ? -90 : 90));
      const label = `${canvas.selectText('الضلع', 'arm')} ${index + 1}`;
      canvas.addRegion(
        `side-${index + 1}`,
        label,
        createSegmentOutline(VERTEX, tip),
        getPolarPoint(VERTEX, 0.65 * length, bearing),
      );
    }
    return [canvas.selectText('زاوية', 'Angle'), ...names, `${sweep}°`].join(' ');
  },
};
