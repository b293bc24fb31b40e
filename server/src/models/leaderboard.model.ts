import { LEADERBOARD_SIZE, type LeaderboardEntry } from '@sunbula/core';
import { queryRow, queryRows, type Database } from '../database/pool';

/** The number of higher entries up to which a request counts a child's rank itself. */
export const MAX_COUNTED_ENTRIES = 1000;

/** The entries on the leaderboard of the challenge in $1. */
const ENTRIES_SQL = 'challenge_entries WHERE challenge_id = $1 AND NOT is_withdrawn';

export function listTopEntries(database: Database, challengeId: string) {
  return queryRows<LeaderboardEntry>(
    database,
    `SELECT (rank() OVER (ORDER BY entry.points DESC))::integer AS rank,
       coalesce(nickname_alias, nickname) AS nickname, avatar_id AS "avatarId", entry.points
     FROM (
       SELECT child_id, points FROM ${ENTRIES_SQL} AND points > 0
       ORDER BY points DESC, child_id LIMIT ${LEADERBOARD_SIZE}
     ) entry JOIN children ON children.id = child_id
     ORDER BY entry.points DESC, child_id`,
    [challengeId],
  );
}

/** `higherEntryCount` is at most MAX_COUNTED_ENTRIES. */
export function findOwnEntry(database: Database, challengeId: string, childId: string) {
  return queryRow<{ points: number; higherEntryCount: number }>(
    database,
    `SELECT points, (
       SELECT count(*)::integer FROM (
         SELECT FROM ${ENTRIES_SQL} AND points > own.points
         ORDER BY points DESC LIMIT ${MAX_COUNTED_ENTRIES}
       ) higher
     ) AS "higherEntryCount"
     FROM (SELECT points FROM ${ENTRIES_SQL} AND child_id = $2 AND points > 0) own`,
    [challengeId, childId],
  );
}

export function listPointsHistogram(database: Database, challengeId: string) {
  return queryRows<{ points: number; entryCount: number }>(
    database,
    `SELECT points, count(*)::integer AS "entryCount" FROM ${ENTRIES_SQL} GROUP BY points`,
    [challengeId],
  );
}
