import type { Canvas } from './canvas';
import type { Point } from './drawing';
import { createArc, getBearing, getPolarPoint } from './geometry';
import { COLORS, type Tone } from './palette';
import { fitTextSize } from './text-metrics';

export interface NumberNode {
  id: string | number;
  text: string;
  center: Point;
  radius: number;
  tone: Tone;
  parent?: NumberNode;
}

/** Draws a circled number and the line from its parent. */
export function drawNumberNode(canvas: Canvas, node: NumberNode): NumberNode {
  const { id, text, center, radius, tone, parent } = node;
  if (parent) {
    const bearing = getBearing(parent.center, center);
    const [from, to] = [
      getPolarPoint(parent.center, parent.radius + 1, bearing),
      getPolarPoint(center, -radius, bearing),
    ];
    canvas.addLine(from, to, { stroke: COLORS.muted });
  }
  const isAsked = text === '?';
  canvas.addCircle(
    center,
    radius,
    isAsked ? { fill: COLORS.surface, stroke: COLORS.accent } : { ...tone, fill: tone.tint },
  );
  const size = Math.max(16, fitTextSize([text], 1.8 * radius, 1.25 * radius));
  canvas.addLabel(text, center, { size, color: isAsked ? COLORS.accent : COLORS.ink });
  canvas.addRegion(id, text, createArc(center, radius));
  return node;
}
