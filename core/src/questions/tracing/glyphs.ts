import type { Point } from '../../pictures/drawing';
import { createArc, createRange, getBounds, getCenter, getDistance } from '../../pictures/geometry';
import { toArabicIndicDigits } from '../../text/digits';
import { listArabicStrokes } from './arabic-strokes';
import { ARABIC_INDIC_DIGIT_STROKES, WESTERN_DIGIT_STROKES } from './digit-strokes';
import { CAPITAL_HEIGHT, LATIN_STROKES, X_HEIGHT } from './latin-strokes';
import { resampleStroke, type Stroke } from './strokes';

/** The side of the square on which a glyph is traced. Its origin is the top left corner. */
export const TRACING_SIZE = 100;
const [MAX_GLYPH_WIDTH, MAX_GLYPH_HEIGHT] = [86, 78];
const MAX_SCALE = 1.5;
const POINT_SPACING = 1;

export interface GlyphModel {
  /** In writing order. The dots follow the lines. */
  lines: Stroke[];
  dots: Point[];
  /** The y coordinates of the copybook's lines, the baseline first. */
  ruledLines: number[];
}

/**
 * Strokes are written in hundredths of an em, with y up from the baseline. `;` lifts the pen and `|` is a
 * corner. Between them, a smooth curve passes through the `x,y` points, or `arc:x,y,rx,ry,from,to` follows
 * an ellipse (degrees, counterclockwise). A stroke of one point is a dot.
 */
const STROKE_SOURCES = new Map<string, string>([
  ...listArabicStrokes(),
  ...ARABIC_INDIC_DIGIT_STROKES.map((source, digit) => [toArabicIndicDigits(`${digit}`), source] as const),
  ...WESTERN_DIGIT_STROKES.map((source, digit) => [`${digit}`, source] as const),
  ...Object.entries(LATIN_STROKES),
]);

export const TRACEABLE_GLYPHS = [...STROKE_SOURCES.keys()];

/** Samples the Catmull-Rom spline through `points`. */
function interpolateCurve(points: Point[]): Point[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    if (!end) return [start];
    const [before = start, after = end] = [points[index - 1], points[index + 2]];
    // Tangents scale with the segment's length, so that a short segment beside a long one does not overshoot.
    const length = getDistance(start, end);
    const startWeight = length / (getDistance(before, start) + length);
    const endWeight = length / (length + getDistance(end, after));
    return createRange(8).map((step): Point => {
      const ratio = step / 8;
      const computeCoordinate = (axis: 0 | 1) =>
        start[axis] +
        (end[axis] - start[axis]) * ratio ** 2 * (3 - 2 * ratio) +
        (end[axis] - before[axis]) * startWeight * ratio * (1 - ratio) ** 2 -
        (after[axis] - start[axis]) * endWeight * ratio ** 2 * (1 - ratio);
      return [computeCoordinate(0), computeCoordinate(1)];
    });
  });
}

function parseStroke(source: string): Stroke {
  const stroke: Stroke = [];
  for (const segment of source.split('|')) {
    const numbers = (segment.match(/-?\d+/g) ?? []).map(Number);
    if (segment.includes('arc')) {
      const [x = 0, y = 0, radiusX = 1, radiusY = 1, from, to] = numbers;
      stroke.push(...createArc([x, y], radiusX, from, to, -radiusY / radiusX));
    } else {
      const points = createRange(numbers.length / 2).map(
        (index) => numbers.slice(2 * index, 2 * index + 2) as Point,
      );
      stroke.push(...interpolateCurve([...stroke.splice(-1), ...points]));
    }
  }
  return stroke;
}

/** Returns the strokes of `glyph`, centred on the tracing square. */
export function createGlyphModel(glyph: string): GlyphModel {
  const source = STROKE_SOURCES.get(glyph);
  if (!source) throw new RangeError(`glyph "${glyph}" is not in TRACEABLE_GLYPHS`);
  const strokes = source.split(';').map(parseStroke);
  const bounds = getBounds(strokes.flat());
  const [centerX, centerY] = getCenter(bounds);
  const scale = Math.min(MAX_SCALE, MAX_GLYPH_WIDTH / bounds.width, MAX_GLYPH_HEIGHT / bounds.height);
  const projectPoint = ([x, y]: Point): Point => [
    TRACING_SIZE / 2 + (x - centerX) * scale,
    TRACING_SIZE / 2 - (y - centerY) * scale,
  ];
  const ruledHeights = /[a-z]/i.test(glyph) ? [0, X_HEIGHT, CAPITAL_HEIGHT] : [0];
  return {
    lines: strokes
      .filter(({ length }) => length > 1)
      .map((stroke) => resampleStroke(stroke.map(projectPoint), POINT_SPACING)),
    dots: strokes
      .filter(({ length }) => length === 1)
      .flat()
      .map(projectPoint),
    ruledLines: ruledHeights.map((height) => projectPoint([0, height])[1]).filter((y) => y > 0),
  };
}

export function listModelStrokes({ lines, dots }: GlyphModel): Stroke[] {
  return [...lines, ...dots.map((dot) => [dot])];
}
