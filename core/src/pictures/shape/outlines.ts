import { parseValue } from '../arguments';
import { PictureError, type Point } from '../drawing';
import { parseDimensions } from '../figure-options';
import { createArc, createRange, getPolarPoint, listEdges, sumValues } from '../geometry';
import { createPoints } from '../marks';

/** Vertices run counterclockwise on the screen from the left end of the base. */
interface Outline {
  arabicName: string;
  isCurved?: boolean;
  createVertices(words: string[]): Point[];
}

/** `listPoints` returns "x,y" pairs whose y points up. */
function defineOutline(
  arabicName: string,
  defaults: number[],
  listPoints: (...sizes: number[]) => string,
): Outline {
  return {
    arabicName,
    createVertices: (words) => createPoints(listPoints(...parseDimensions(words, defaults)), [0, 0], 1, -1),
  };
}

function defineRegularOutline(arabicName: string, sideCount: number): Outline {
  const points = createRange(sideCount).map((index) =>
    getPolarPoint([0, 0], 1, 90 - ((index - 0.5) * 360) / sideCount),
  );
  return defineOutline(arabicName, [], () => points.join(' '));
}

function defineEllipse(arabicName: string, verticalRatio: number): Outline {
  return {
    ...defineOutline(arabicName, [], () => createArc([0, 0], 1, 0, 355, verticalRatio).join(' ')),
    isCurved: true,
  };
}

function listTrianglePoints(base: number, right: number, left: number): string {
  if (2 * Math.max(base, right, left) >= base + right + left)
    throw new PictureError(`no triangle has the sides ${base}, ${right} and ${left}`);
  const x = (base ** 2 + left ** 2 - right ** 2) / (2 * base);
  return `0,0 ${base},0 ${x},${Math.sqrt(left ** 2 - x ** 2)}`;
}

function parsePolygon(words: string[]): Point[] {
  const points = words.map((word): Point => {
    const [x, y] = word.split(':');
    return [parseValue(x, 'x in x:y'), -parseValue(y, 'y in x:y')];
  });
  const signedArea = sumValues(listEdges(points).map(([from, to]) => from[1] * to[0] - from[0] * to[1]));
  if (points.length <= 12 && signedArea > 0) return points;
  throw new PictureError('a polygon needs 3 to 12 vertices x:y in counterclockwise order');
}

export const OUTLINES: Record<string, Outline> = {
  square: defineOutline('مربع', [1], (side) => `0,0 ${side},0 ${side},${side} 0,${side}`),
  rectangle: defineOutline(
    'مستطيل',
    [5, 3],
    (width, height) => `0,0 ${width},0 ${width},${height} 0,${height}`,
  ),
  triangle: defineOutline('مثلث', [1, 1, 1], listTrianglePoints),
  'right-triangle': defineOutline('مثلث', [4, 3], (base, height) => `0,0 ${base},0 0,${height}`),
  parallelogram: defineOutline('متوازي أضلاع', [5, 3], (base, height) => {
    const shift = Math.min(height, base) / 2;
    return `0,0 ${base},0 ${base + shift},${height} ${shift},${height}`;
  }),
  rhombus: defineOutline(
    'معيّن',
    [8, 5],
    (width, height) => `${-width},0 0,${-height} ${width},0 0,${height}`,
  ),
  trapezoid: defineOutline(
    'شبه منحرف',
    [7, 4, 3],
    (base, top, height) => `0,0 ${base},0 ${(base + top) / 2},${height} ${(base - top) / 2},${height}`,
  ),
  'right-trapezoid': defineOutline(
    'شبه منحرف',
    [7, 4, 3],
    (base, top, height) => `0,0 ${base},0 ${top},${height} 0,${height}`,
  ),
  quadrilateral: defineOutline('شكل رباعي', [], () => '0,0 7,0 5.5,3.2 1,4.5'),
  pentagon: defineRegularOutline('شكل خماسي', 5),
  hexagon: defineRegularOutline('شكل سداسي', 6),
  octagon: defineRegularOutline('شكل ثماني', 8),
  circle: defineEllipse('دائرة', 1),
  oval: defineEllipse('شكل بيضوي', 0.6),
  polygon: { arabicName: 'مضلع', createVertices: parsePolygon },
};
