import type { Canvas } from './canvas';
import type { Point } from './drawing';
import { createRange, interpolatePoints } from './geometry';
import type { Tone } from './palette';

export type CuboidSize = [length: number, depth: number, height: number];
type Face = [Point, Point, Point, Point];

/** How far one unit of depth moves a point to the right and upwards. */
export const DEPTH_OFFSET = { x: 0.4, y: 0.3 };

/** Draws a cuboid in oblique projection from its front bottom left corner, and returns its visible faces. */
export function drawCuboid(
  canvas: Canvas,
  [left, bottom]: Point,
  [length, depth, height]: CuboidSize,
  unitSize: number,
  { fill, tint, stroke }: Tone,
  hasUnitCubes: boolean,
) {
  const projectPoint = (x: number, y: number, z: number): Point => [
    left + (x + DEPTH_OFFSET.x * z) * unitSize,
    bottom - (y + DEPTH_OFFSET.y * z) * unitSize,
  ];
  function drawFace(
    columnCount: number,
    rowCount: number,
    color: string,
    toPoint: (u: number, v: number) => Point,
  ) {
    const face: Face = [
      toPoint(0, 0),
      toPoint(columnCount, 0),
      toPoint(columnCount, rowCount),
      toPoint(0, rowCount),
    ];
    canvas.addPolygon(face, { fill: color, stroke });
    if (hasUnitCubes) {
      const style = { stroke, strokeWidth: unitSize < 12 ? 0.7 : 1.2 };
      for (const index of createRange(columnCount))
        canvas.addLine(toPoint(index, 0), toPoint(index, rowCount), style);
      for (const index of createRange(rowCount))
        canvas.addLine(toPoint(0, index), toPoint(columnCount, index), style);
    }
    return { corners: face, center: interpolatePoints(face[0], face[2]) };
  }
  return {
    front: drawFace(length, height, fill, (x, y) => projectPoint(x, y, 0)),
    top: drawFace(length, depth, tint, (x, z) => projectPoint(x, height, z)),
    side: drawFace(depth, height, `${stroke}99`, (z, y) => projectPoint(length, y, z)),
    hiddenCorner: projectPoint(0, 0, depth),
  };
}
