import { listModelStrokes, type GlyphModel, type Stroke } from '@sunbula/core';
import { listAdjacentPairs, type Point } from '@sunbula/core/pictures';

export const PEN_DIRECTIONS = {
  left: [-1, 0],
  up: [0, -1],
  dot: [0, 0],
  down: [0, 1],
  right: [1, 0],
} as const;
export type PenDirection = keyof typeof PEN_DIRECTIONS;

/** A shorter run in one direction is part of a curve. The model's points are one unit apart. */
const MIN_MOVE_POINT_COUNT = 8;
const STRAY_MOVE_LENGTH = 35;

export interface PenMove {
  direction: PenDirection;
  /** How many of the model's points, counted through all strokes, are written after this move. */
  pointCount: number;
}

/** Returns the first `pointCount` points of `strokes`. */
export function sliceStrokes(strokes: Stroke[], pointCount: number): Stroke[] {
  let remainingCount = pointCount;
  return strokes.flatMap((stroke) => {
    const points = stroke.slice(0, Math.max(remainingCount, 0));
    remainingCount -= stroke.length;
    return points.length > 0 ? [points] : [];
  });
}

function getDirection([[fromX, fromY], [toX, toY]]: [Point, Point]): PenDirection {
  if (Math.abs(toX - fromX) > Math.abs(toY - fromY)) return toX > fromX ? 'right' : 'left';
  return toY > fromY ? 'down' : 'up';
}

/** Describes a glyph as the arrow keys that write it. */
export function listPenMoves(model: GlyphModel): PenMove[] {
  let pointCount = 0;
  return listModelStrokes(model).flatMap((stroke) => {
    const moves: PenMove[] = [];
    const directions = listAdjacentPairs(stroke).map(getDirection);
    let runLength = 0;
    for (const [index, direction] of directions.entries()) {
      runLength = direction === directions[index - 1] ? runLength + 1 : 1;
      if (runLength < MIN_MOVE_POINT_COUNT) continue;
      if (moves.at(-1)?.direction === direction) moves.pop();
      moves.push({ direction, pointCount: pointCount + index + 2 });
    }
    pointCount += stroke.length;
    return [...moves.slice(0, -1), { direction: moves.at(-1)?.direction ?? 'dot', pointCount }];
  });
}

/** Continues `strokes` from `start` in an incorrect `direction`, so that the grader names the mistake. */
export function appendStrayMove(strokes: Stroke[], [x, y]: Point, direction: PenDirection): Stroke[] {
  const [stepX, stepY] = PEN_DIRECTIONS[direction];
  return [
    ...strokes,
    [
      [x, y],
      [x + stepX * STRAY_MOVE_LENGTH, y + stepY * STRAY_MOVE_LENGTH],
    ],
  ];
}
