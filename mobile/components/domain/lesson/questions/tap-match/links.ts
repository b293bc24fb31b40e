import type { MatchPair } from '@sunbula/core';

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

export function includesLink(pairs: readonly MatchPair[], [sourceId, targetId]: MatchPair): boolean {
  return pairs.some((pair) => pair[0] === sourceId && pair[1] === targetId);
}

/** Returns the vertical centre of each row in a column with `gap` between rows. */
export function computeRowCenters(rowHeights: readonly number[], gap: number): number[] {
  let top = 0;
  return rowHeights.map((height) => {
    top += height + gap;
    return top - gap - height / 2;
  });
}
