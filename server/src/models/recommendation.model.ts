import type { Recommendation } from '@sunbula/core';
import { formatIsoSql, queryRow, queryRows, type Database } from '../database/pool';
import type { StoredRecommendation } from './progress.model';

export type RecommendationRow = StoredRecommendation &
  Pick<Recommendation, 'id' | 'childId' | 'text' | 'createdAt' | 'dismissed'>;

const MAX_RECOMMENDATION_COUNT = 50;
const RECOMMENDATION_COLUMNS = `id, child_id AS "childId", skill_id AS "skillId", lesson_id AS "lessonId",
  source_lesson_id AS "sourceLessonId", text, dismissed, ${formatIsoSql('created_at')} AS "createdAt"`;

/** Lists the recommendations that are open and not dismissed, newest first. */
export function listVisibleRecommendations(database: Database, childId: string) {
  return queryRows<RecommendationRow>(
    database,
    `SELECT ${RECOMMENDATION_COLUMNS} FROM recommendations
     WHERE child_id = $1 AND closed_at IS NULL AND NOT dismissed ORDER BY sequence_number DESC
     LIMIT ${MAX_RECOMMENDATION_COUNT}`,
    [childId],
  );
}

export function updateDismissed(database: Database, familyId: string, id: string, isDismissed: boolean) {
  return queryRow<RecommendationRow>(
    database,
    `UPDATE recommendations SET dismissed = $3
     WHERE id = $2 AND child_id IN (SELECT id FROM children WHERE family_id = $1)
     RETURNING ${RECOMMENDATION_COLUMNS}`,
    [familyId, id, isDismissed],
  );
}
