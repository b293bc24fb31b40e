import type { ClassPositionEvent } from '@sunbula/core';
import { queryRows, type Database } from '../database/pool';
import { LIMIT_LOCK_WAIT_SQL } from '../database/sql';

/** Has no effect if the stored position was changed after `changedAt`. */
export async function upsertClassPosition(
  database: Database,
  childId: string,
  { subjectId, lessonId, changedAt }: Omit<ClassPositionEvent, 'type'>,
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO class_positions (child_id, subject_id, lesson_id, changed_at)
     SELECT $1, $2, $3, $4 FROM ${LIMIT_LOCK_WAIT_SQL}
     ON CONFLICT (child_id, subject_id) DO UPDATE SET lesson_id = $3, changed_at = $4
     WHERE class_positions.changed_at <= $4`,
    [childId, subjectId, lessonId, changedAt],
  );
}
