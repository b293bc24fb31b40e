import type { MatchPair, TapMatchAnswer, TextDirection } from '@sunbula/core';
import type { Point } from '@/lib/touch/geometry';

export const ROW_GAP = 8;
/** A line that ends this far above or below the cards still reaches the nearest row. */
const MAX_OVERSHOOT = 24;

/** A column's index is also the index of its item's id in a `MatchPair`. */
export type ColumnIndex = 0 | 1;

/** Adds `link`, replacing the source's link and, unless targets are shared, the target's. */
export function addLink(
  pairs: readonly MatchPair[],
  link: MatchPair,
  areTargetsShared: boolean,
): MatchPair[] {
  return [
    ...pairs.filter(
      ([sourceId, targetId]) => sourceId !== link[0] && (areTargetsShared || targetId !== link[1]),
    ),
    link,
  ];
}

/** A link keeps the mark of the last try if that try had it too. */
export function getLinkStatus(
  [sourceId, targetId]: MatchPair,
  lastAnswer: TapMatchAnswer | undefined,
  incorrectItemIds: string[],
) {
  if (!lastAnswer?.pairs.some((pair) => pair[0] === sourceId && pair[1] === targetId)) return 'linked';
  return incorrectItemIds.includes(sourceId) ? 'incorrect' : 'correct';
}

/** Returns the vertical centre of each row in a column. */
export function computeRowCenters(rowHeights: readonly number[]): number[] {
  let top = 0;
  return rowHeights.map((height) => {
    top += height + ROW_GAP;
    return top - ROW_GAP - height / 2;
  });
}

/** Returns the cell at `point`, which counts from the top left corner. Outside the rows, `rowIndex` is -1. */
export function findCell(
  { x, y }: Point,
  grid: { width: number; rowHeights: readonly number[]; direction: TextDirection },
): { column: ColumnIndex; rowIndex: number } {
  const distances = computeRowCenters(grid.rowHeights).map(
    (center, index) => Math.abs(y - center) - (grid.rowHeights[index] ?? 0) / 2,
  );
  const minDistance = Math.min(...distances);
  const isLeftHalf = x < grid.width / 2;
  return {
    column: isLeftHalf === (grid.direction === 'ltr') ? 0 : 1,
    rowIndex: minDistance > MAX_OVERSHOOT ? -1 : distances.indexOf(minDistance),
  };
}
