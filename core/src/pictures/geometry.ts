import type { Box, Point, Region } from './drawing';

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Removes the binary rounding error of decimal arithmetic. */
export function roundValue(value: number, digitCount = 6): number {
  return Number(value.toFixed(digitCount));
}

/** `degrees` runs counterclockwise from the positive x axis, as in geometry, although y points down. */
export function getPolarPoint([x, y]: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y - radius * Math.sin(radians)];
}

export function getBearing(from: Point, to: Point): number {
  return (Math.atan2(from[1] - to[1], to[0] - from[0]) * 180) / Math.PI;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function interpolatePoints(from: Point, to: Point, ratio = 0.5): Point {
  return [from[0] + (to[0] - from[0]) * ratio, from[1] + (to[1] - from[1]) * ratio];
}

/** Samples an arc every few degrees. `verticalRatio` flattens it to an ellipse. */
export function createArc(center: Point, radius: number, from = 0, to = 360, verticalRatio = 1): Point[] {
  const segmentCount = Math.max(1, Math.ceil(Math.abs(to - from) / 5));
  return createRange(segmentCount + 1).map((index) => {
    const [x, y] = getPolarPoint([0, 0], radius, from + ((to - from) * index) / segmentCount);
    return [center[0] + x, center[1] + y * verticalRatio];
  });
}

export function createCenteredBox([x, y]: Point, width: number, height = width): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function getCenter({ x, y, width, height }: Box): Point {
  return [x + width / 2, y + height / 2];
}

export function listCorners({ x, y, width, height }: Box): Point[] {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

export function getBounds(points: Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Pairs each item with its successor. */
export function listAdjacentPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

export function listEdges(polygon: Point[]): [Point, Point][] {
  return listAdjacentPairs([...polygon, ...polygon.slice(0, 1)]);
}

export function toPolygonPath(polygons: Point[][]): string {
  return polygons
    .map((points) => `M${points.map((point) => point.map((value) => roundValue(value, 1))).join(' ')}Z`)
    .join('');
}

function containsPoint(polygon: Point[], [x, y]: Point): boolean {
  const crossings = listEdges(polygon).filter(
    ([[x1, y1], [x2, y2]]) => y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1),
  );
  return crossings.length % 2 === 1;
}

function getEdgeDistance([from, to]: [Point, Point], point: Point): number {
  const dotProduct = (point[0] - from[0]) * (to[0] - from[0]) + (point[1] - from[1]) * (to[1] - from[1]);
  const ratio = Math.min(Math.max(dotProduct / (getDistance(from, to) ** 2 || 1), 0), 1);
  return getDistance(point, interpolatePoints(from, to, ratio));
}

/** Returns the smallest region that contains `point`, else the nearest one within `maxDistance`. */
export function findRegionAt(regions: Region[], point: Point, maxDistance: number): Region | undefined {
  const candidates = regions.map((region) => {
    const { width, height } = getBounds(region.polygons.flat());
    const distance = region.polygons.some((polygon) => containsPoint(polygon, point))
      ? 0
      : Math.min(...region.polygons.flatMap(listEdges).map((edge) => getEdgeDistance(edge, point)));
    return { region, distance, area: width * height };
  });
  return candidates
    .filter(({ distance }) => distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance || first.area - second.area)[0]?.region;
}
