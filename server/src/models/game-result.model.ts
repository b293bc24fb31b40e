import type { GameResult } from '@sunbula/core';
import { formatIsoSql, queryRow, queryRows, type Database } from '../lib/database';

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

export function listGameResults(database: Database, childId: string) {
  return queryRows<GameResult>(
    database,
    `SELECT ${GAME_RESULT_COLUMNS} FROM game_results WHERE child_id = $1 ORDER BY played_at, id`,
    [childId],
  );
}
