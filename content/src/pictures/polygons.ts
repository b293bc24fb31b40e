import {
  createArc,
  getBearing,
  getBounds,
  getPolarPoint,
  listEdges,
  type Point,
} from '@sunbula/core/pictures';
import type { MultiPolygon } from 'polygon-clipping';
import simplify from 'simplify-js';

export function simplifyPoints(points: Point[], tolerance: number, digitCount = 0): Point[] {
  return simplify(
    points.map(([x, y]) => ({ x, y })),
    tolerance,
    true,
  ).map(({ x, y }) => [Number(x.toFixed(digitCount)), Number(y.toFixed(digitCount))]);
}

/** Returns the outline of a line drawn with a stroke of twice `radius`. */
export function createStrokeOutline(points: Point[], radius: number): Point[] {
  const offsetPoints = (side: number) =>
    points.map((point, index) =>
      getPolarPoint(point, radius, getBearing(points[index - 1] ?? point, points[index + 1] ?? point) + side),
    );
  return [...offsetPoints(90), ...offsetPoints(-90).reverse()];
}

export function createSpotOutline(center: Point, radius: number): Point[] {
  return simplifyPoints(createArc(center, radius), radius / 10);
}

function measureExtent(points: Point[]): number {
  const { width, height } = getBounds(points);
  return width + height;
}

/** Reduces `shape` to the few points that a region needs: no holes and no specks. The largest part is first. */
export function toRegionPolygons(shape: MultiPolygon, tolerance: number): Point[][] {
  return shape
    .map(([exterior = []]) => simplifyPoints(exterior, tolerance, tolerance < 0.5 ? 2 : 0).slice(0, -1))
    .filter(({ length }) => length >= 3)
    .sort((first, second) => measureExtent(second) - measureExtent(first))
    .filter((points, index) => index === 0 || measureExtent(points) > 8 * tolerance);
}

/** Returns the middle of the longest horizontal chord at half the height of `polygon`. */
export function findInteriorPoint(polygon: Point[]): Point {
  const bounds = getBounds(polygon);
  const y = bounds.y + bounds.height / 2;
  const crossings = listEdges(polygon)
    .filter(([from, to]) => from[1] > y !== to[1] > y)
    .map(([from, to]) => from[0] + ((y - from[1]) * (to[0] - from[0])) / (to[1] - from[1]))
    .sort((first, second) => first - second);
  const chords = crossings.flatMap((left, index) =>
    index % 2 === 0 ? { left, width: (crossings[index + 1] ?? left) - left } : [],
  );
  const [chord = { left: bounds.x, width: 0 }] = chords.sort((first, second) => second.width - first.width);
  return [Math.round(chord.left + chord.width / 2), Math.round(y)];
}
