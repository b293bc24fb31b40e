import type { Point } from '../../pictures/drawing';
import {
  getBounds,
  getDistance,
  interpolatePoints,
  listAdjacentPairs,
  sumValues,
} from '../../pictures/geometry';

/** The points between one touch and its release. */
export type Stroke = Point[];

export function measureLength(stroke: Stroke): number {
  return sumValues(listAdjacentPairs(stroke).map(([from, to]) => getDistance(from, to)));
}

/** The longer side of the bounding box of `points`. */
export function measureExtent(points: Point[]): number {
  const { width, height } = getBounds(points);
  return Math.max(width, height);
}

/** Returns points that are `spacing` apart along `stroke`, and its last point. */
export function resampleStroke(stroke: Stroke, spacing: number): Stroke {
  const points: Stroke = [];
  let offset = 0;
  for (const [from, to] of listAdjacentPairs(stroke)) {
    const length = getDistance(from, to);
    for (; offset < length; offset += spacing) points.push(interpolatePoints(from, to, offset / length));
    offset -= length;
  }
  return [...points, ...stroke.slice(-1)];
}

/** Drops each point but the last that is closer than `minDistance` to the previous kept one. */
export function thinStroke(stroke: Stroke, minDistance: number): Stroke {
  const points: Stroke = [];
  for (const [index, point] of stroke.entries()) {
    const previous = points.at(-1);
    if (!previous || index === stroke.length - 1 || getDistance(previous, point) >= minDistance)
      points.push(point);
  }
  return points;
}

/** The two functions below compare every pair of points, so they avoid roots and destructuring. */
function getSquaredDistance(from: Point, to: Point): number {
  return (to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2;
}

export function getNearestDistance(point: Point, points: Point[]): number {
  return Math.sqrt(
    points.reduce((minimum, other) => Math.min(minimum, getSquaredDistance(point, other)), Infinity),
  );
}

/** Returns the discrete Fréchet distance between `path` and each prefix of `model`. */
export function measurePrefixDistances(path: Stroke, model: Stroke): number[] {
  let row = model.map(() => Infinity);
  for (const [pathIndex, point] of path.entries()) {
    let left = pathIndex === 0 ? 0 : Infinity;
    let diagonal = Infinity;
    row = model.map((modelPoint, index) => {
      const above = row[index] ?? Infinity;
      left = Math.max(getSquaredDistance(point, modelPoint), Math.min(left, diagonal, above));
      diagonal = above;
      return left;
    });
  }
  return row.map(Math.sqrt);
}
