export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

/** A child's finger slips this far during a tap. A longer movement is a swipe or a drag. */
export const MAX_TAP_DISTANCE = 16;

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns 0 for a `point` inside the rectangle. */
export function getDistanceToRectangle(point: Point, { x, y, width, height }: Rectangle): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}
