import type { GameResult } from '@sunbula/core';
import { formatIsoSql, queryRow, queryRows, type Database } from '../database/pool';

export const RECENT_GAME_RESULT_COUNT = 100;
const GAME_RESULT_COLUMNS = `id, child_id AS "childId", game_id AS "gameId", floor, stars, score,
  ${formatIsoSql('played_at')} AS "playedAt"`;

/** Returns the stored row, unchanged for a repeated id, or undefined if the id belongs to another child. */
export function insertGameResult(database: Database, result: GameResult) {
  return queryRow<GameResult>(
    database,
    `INSERT INTO game_results (id, child_id, game_id, floor, stars, score, played_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE SET child_id = $2 WHERE game_results.child_id = $2
     RETURNING ${GAME_RESULT_COLUMNS}`,
    [result.id, result.childId, result.gameId, result.floor, result.stars, result.score, result.playedAt],
  );
}

/** Lists the recent results and each floor's best, which decides its stars and the next floor's lock. */
export function listGameResults(database: Database, childId: string) {
  return queryRows<GameResult>(
    database,
    `SELECT ${GAME_RESULT_COLUMNS} FROM (
       (SELECT DISTINCT ON (game_id, floor) * FROM game_results WHERE child_id = $1
        ORDER BY game_id, floor, stars DESC, score DESC, played_at)
       UNION
       (SELECT * FROM game_results WHERE child_id = $1 ORDER BY played_at DESC LIMIT ${RECENT_GAME_RESULT_COUNT})
     ) result ORDER BY played_at, id`,
    [childId],
  );
}
