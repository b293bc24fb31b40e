import type { PictureKind } from '../arguments';
import type { Point } from '../drawing';
import { parseLabels } from '../figure-options';
import { createArc, getBearing, getPolarPoint, interpolatePoints } from '../geometry';
import { createSegmentOutline, drawValueBeside, joinDescriptions } from '../marks';
import { BLUE, COLORS, GREEN, PURPLE } from '../palette';

const CENTER: Point = [0, 0];

export const circle: PictureKind = {
  examples: ['circle radius 7 unit سم center م', 'circle radius diameter قطر chord وتر'],
  options: ['center', 'radius', 'diameter', 'chord', 'unit'],
  draw(input, canvas) {
    input.requireWords(0);
    const radius = canvas.isCompact ? 56 : 86;
    const getRimPoint = (degrees: number) => getPolarPoint(CENTER, radius, degrees);
    canvas.addCircle(CENTER, radius, { ...BLUE, fill: BLUE.tint, strokeWidth: 2.5 });
    canvas.addDot(CENTER);
    canvas.addLabel(input.getText('center'), [-10, -18], { color: BLUE.stroke });
    const ring = [...createArc(CENTER, radius + 6), ...createArc(CENTER, radius - 6).reverse()];
    canvas.addRegion('circumference', canvas.selectText('المحيط', 'circumference'), ring, getRimPoint(135));
    canvas.addRegion('center', canvas.selectText('المركز', 'centre'), createArc(CENTER, 11), CENTER);

    const segments = [
      {
        id: 'radius',
        arabicName: 'نصف القطر',
        from: CENTER,
        to: getRimPoint(input.hasOption('diameter') ? 65 : 0),
        stroke: COLORS.accent,
      },
      {
        id: 'diameter',
        arabicName: 'القطر',
        from: getRimPoint(180),
        to: getRimPoint(0),
        stroke: GREEN.stroke,
      },
      {
        id: 'chord',
        arabicName: 'الوتر',
        from: getRimPoint(213),
        to: getRimPoint(327),
        stroke: PURPLE.stroke,
      },
    ].filter(({ id }) => input.hasOption(id));
    const descriptions = segments.map(({ id, arabicName, from, to, stroke }) => {
      const [name, text] = [canvas.selectText(arabicName, id), parseLabels(input, id, 1).join('')];
      canvas.beginStage();
      canvas.addLine(from, to, { stroke, strokeWidth: 3 });
      canvas.addDot(CENTER);
      drawValueBeside(canvas, text, interpolatePoints(from, to), getBearing(from, to) - 90, {
        size: 19,
        color: stroke,
      });
      canvas.addRegion(
        id,
        name,
        createSegmentOutline(from, to),
        interpolatePoints(from, to, id === 'diameter' ? 0.2 : 0.6),
      );
      return `${name} ${text}`.trim();
    });
    return joinDescriptions(canvas, [canvas.selectText('دائرة', 'Circle'), ...descriptions]);
  },
};
