import { LEADERBOARD_SIZE, type LeaderboardEntry } from '@sunbula/core';
import { queryRow, queryRows, type Database } from '../lib/database';

/** The number of higher entries up to which a request counts a child's rank itself. */
export const MAX_COUNTED_ENTRIES = 1000;

export function listTopEntries(database: Database, challengeId: string) {
  return queryRows<LeaderboardEntry>(
    database,
    `SELECT (rank() OVER (ORDER BY entry.points DESC))::integer AS rank, nickname, avatar_id AS "avatarId", entry.points
     FROM (
       SELECT child_id, points FROM challenge_entries WHERE challenge_id = $1 AND points > 0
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
         SELECT FROM challenge_entries WHERE challenge_id = $1 AND points > own.points
         ORDER BY points DESC LIMIT ${MAX_COUNTED_ENTRIES}
       ) higher
     ) AS "higherEntryCount"
     FROM challenge_entries own WHERE challenge_id = $1 AND child_id = $2 AND points > 0`,
    [challengeId, childId],
  );
}

export function listPointsHistogram(database: Database, challengeId: string) {
  return queryRows<{ points: number; entryCount: number }>(
    database,
    'SELECT points, count(*)::integer AS "entryCount" FROM challenge_entries WHERE challenge_id = $1 GROUP BY points',
    [challengeId],
  );
}
