import type { Diagram } from '@sunbula/core';
import { ANCHOR_RATIOS, estimateTextWidth, type Box, type Point } from '@sunbula/core/pictures';

export function getLabelBox({ text, x, y, size, anchor = 'center' }: Diagram['labels'][number]): Box {
  const width = estimateTextWidth(text, size);
  return {
    x: x - ANCHOR_RATIOS[anchor] * width - 0.2 * size,
    y: y - 0.65 * size,
    width: width + 0.4 * size,
    height: 1.3 * size,
  };
}

/** Returns the shortest line from the edge of `box` to `target`. */
export function createLeader({ x, y, width, height }: Box, target: Point): Point[] {
  const start: Point = [
    Math.min(Math.max(target[0], x), x + width),
    Math.min(Math.max(target[1], y), y + height),
  ];
  return [start, target].map((point) => [Math.round(point[0]), Math.round(point[1])]);
}
