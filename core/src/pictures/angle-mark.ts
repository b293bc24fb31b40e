import type { Canvas } from './canvas';
import type { Point } from './drawing';
import { createArc, getPolarPoint } from './geometry';
import { COLORS, GOLD } from './palette';

/** Marks the angle at `vertex` that opens counterclockwise from the bearing `start`. A right angle is a square. */
export function drawAngleMark(canvas: Canvas, vertex: Point, start: number, sweep: number, text = ''): void {
  const isRightAngle = Math.abs(sweep - 90) < 0.01 && text !== '?';
  const outline = isRightAngle
    ? [0, 45, 90].map((offset) => getPolarPoint(vertex, offset === 45 ? 13 * Math.SQRT2 : 13, start + offset))
    : createArc(vertex, 18, start, start + sweep);
  canvas.addPolygon([vertex, ...outline], { ...GOLD, strokeWidth: 1.5 });
  // A narrow angle has room for its label only further from the vertex.
  const distance = Math.min(Math.max(36, 15 / Math.sin((Math.min(sweep, 180) * Math.PI) / 360)), 84);
  canvas.addLabel(text, getPolarPoint(vertex, distance, start + sweep / 2), {
    size: text === '?' ? 22 : 18,
    color: COLORS.accent,
  });
}
