import { parseChoice, parseInteger, parseValue, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import type { Point } from '../drawing';
import { createArc, createRange, getPolarPoint, roundValue } from '../geometry';
import { createPoints } from '../marks';
import { BLUE, COLORS, GOLD, NAMED_COLORS } from '../palette';

const SCALE_HEIGHT = 160;
const DIAL_RADIUS = 78;

interface Instrument {
  names: [arabic: string, english: string];
  defaultMax: number;
  unitPosition: Point;
  /** `ratio` is the reading as a fraction of the scale. */
  drawBody(canvas: Canvas, ratio: number): void;
  /** Returns the point at `offset` from the scale's line, towards its labels. */
  getScalePoint(ratio: number, offset: number): Point;
}

const getDialPoint = (ratio: number, offset: number) =>
  getPolarPoint([0, 0], DIAL_RADIUS - 0.85 * offset, 240 - 300 * ratio);

const INSTRUMENTS: Record<string, Instrument> = {
  thermometer: {
    names: ['ميزان حرارة', 'Thermometer'],
    defaultMax: 50,
    unitPosition: [-34, -SCALE_HEIGHT],
    getScalePoint: (ratio, offset) => [9 + offset, -ratio * SCALE_HEIGHT],
    drawBody(canvas, ratio) {
      const { fill, stroke } = NAMED_COLORS.red;
      canvas.addRectangle(
        { x: -9, y: -SCALE_HEIGHT - 14, width: 18, height: SCALE_HEIGHT + 36 },
        { fill: COLORS.surface },
        9,
      );
      canvas.addCircle([0, 22], 14, { fill, stroke });
      canvas.addRectangle(
        { x: -5, y: -ratio * SCALE_HEIGHT, width: 12, height: ratio * SCALE_HEIGHT + 16 },
        { fill, stroke: 'none' },
      );
    },
  },
  jug: {
    names: ['وعاء مدرّج', 'Measuring jug'],
    defaultMax: 500,
    unitPosition: [-22, -SCALE_HEIGHT],
    getScalePoint: (ratio, offset) => [55 - offset, -ratio * SCALE_HEIGHT],
    drawBody(canvas, ratio) {
      const outline = createPoints('-70,-178 -55,-160 -55,0 55,0 55,-178');
      canvas.addPolyline(createArc([56, -95], 32, -90, 90, 1.5), { stroke: COLORS.muted, strokeWidth: 6 });
      canvas.addPolygon(outline, { fill: COLORS.surface, stroke: 'none' });
      canvas.addRectangle(
        { x: -55, y: -ratio * SCALE_HEIGHT, width: 110, height: ratio * SCALE_HEIGHT },
        { fill: BLUE.fill, stroke: 'none' },
      );
      canvas.addPolygon(outline);
    },
  },
  dial: {
    names: ['ميزان', 'Kitchen scales'],
    defaultMax: 5,
    unitPosition: [0, 62],
    getScalePoint: getDialPoint,
    drawBody(canvas, ratio) {
      canvas.addPolygon(createPoints('-80,-112 80,-112 60,-98 10,-98 10,-88 -10,-88 -10,-98 -60,-98'), GOLD);
      canvas.addRectangle({ x: -90, y: -88, width: 180, height: 176 }, BLUE, 26);
      canvas.addCircle([0, 0], DIAL_RADIUS, { ...BLUE, fill: COLORS.surface });
      canvas.addLine([0, 0], getDialPoint(ratio, 10), { stroke: NAMED_COLORS.red.fill, strokeWidth: 3 });
      canvas.addDot([0, 0], 6);
    },
  },
};

export const gauge: PictureKind = {
  examples: ['gauge thermometer 25 unit °س', 'gauge jug 300 unit مل', 'gauge dial 3.5 max 8 by 1 unit كغم'],
  options: ['min', 'max', 'by', 'parts', 'unit'],
  draw(input, canvas) {
    const [name, valueText] = input.requireWords(2);
    const { names, defaultMax, unitPosition, drawBody, getScalePoint } = parseChoice(
      name,
      'the instrument',
      INSTRUMENTS,
    );
    const min = input.getValue('min', 0);
    const max = input.getValue('max', defaultMax);
    const value = parseValue(valueText, 'the reading', min, max);
    const intervalCount = parseInteger(
      roundValue((max - min) / input.getValue('by', (max - min) / 5)),
      'the interval count',
      1,
      10,
    );
    const partCount = input.getInteger('parts', 2, 1, 10);
    drawBody(canvas, (value - min) / (max - min));
    for (const index of createRange(intervalCount * partCount + 1)) {
      const ratio = index / (intervalCount * partCount);
      const isLabelled = index % partCount === 0;
      canvas.addLine(getScalePoint(ratio, 0), getScalePoint(ratio, isLabelled ? 12 : 7), {
        strokeWidth: 1.2,
      });
      if (isLabelled && (index > 0 || name !== 'jug'))
        canvas.addLabel(roundValue(min + ratio * (max - min)), getScalePoint(ratio, 30), { size: 17 });
    }
    canvas.addLabel(input.getText('unit'), unitPosition, { size: 17, color: COLORS.muted });
    return `${canvas.selectText(...names)}: ${value} ${input.getText('unit')}`.trim();
  },
};
