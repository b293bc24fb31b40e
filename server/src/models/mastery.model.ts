import type { Mastery } from '@sunbula/core';
import { formatIsoSql, queryRows, type Database } from '../database/pool';

export function listMastery(database: Database, childId: string) {
  return queryRows<Mastery>(
    database,
    `SELECT child_id AS "childId", skill_id AS "skillId", value, ${formatIsoSql('last_updated')} AS "lastUpdated"
     FROM mastery WHERE child_id = $1 ORDER BY last_updated DESC, skill_id`,
    [childId],
  );
}

/** Lists the first try of each attempt and step that has a skill, in stored order. `lastUpdated` is its skill's. */
export function listFirstTries(database: Database, childId: string) {
  return queryRows<{ skillId: string; isCorrect: boolean; lastUpdated: string }>(
    database,
    `SELECT skill_id AS "skillId", is_correct AS "isCorrect",
       ${formatIsoSql('max(answered_at) OVER (PARTITION BY skill_id)')} AS "lastUpdated"
     FROM (
       SELECT DISTINCT ON (attempt_id, step_id) step_id, is_correct, answered_at, sequence_number
       FROM step_answers JOIN attempts ON attempts.id = attempt_id WHERE child_id = $1
       ORDER BY attempt_id, step_id, sequence_number
     ) first_try JOIN steps ON steps.id = step_id
     WHERE skill_id IS NOT NULL ORDER BY sequence_number`,
    [childId],
  );
}

export async function replaceMastery(
  database: Database,
  childId: string,
  rows: readonly Omit<Mastery, 'childId'>[],
): Promise<void> {
  await queryRows(
    database,
    `WITH skill AS (
       SELECT * FROM json_to_recordset($2) AS row ("skillId" uuid, value float8, "lastUpdated" timestamptz)
     ), removed AS (DELETE FROM mastery WHERE child_id = $1 AND skill_id NOT IN (SELECT "skillId" FROM skill))
     INSERT INTO mastery (child_id, skill_id, value, last_updated) SELECT $1, * FROM skill
     ON CONFLICT (child_id, skill_id) DO UPDATE SET value = excluded.value, last_updated = excluded.last_updated
     WHERE mastery.value <> excluded.value`,
    [childId, JSON.stringify(rows)],
  );
}
