import { ATTEMPT_PAGE_SIZE, type Attempt, type Dashboard, type StepTry } from '@sunbula/core';
import { formatIsoSql, queryRow, queryRows, type Database } from '../lib/database';
import { TIME_ZONE, type Week } from '../lib/time';
import { selectDistinctTriesSql } from './progress.model';

export type AttemptRow = Omit<Attempt, 'lessonTitle' | 'subjectId'>;

const ATTEMPT_COLUMNS = `id, child_id AS "childId", lesson_id AS "lessonId", status, current_step AS "currentStep",
  current_step_id AS "currentStepId", correct, total, score, minutes,
  ${formatIsoSql('started_at')} AS "startedAt", ${formatIsoSql('finished_at')} AS "finishedAt"`;

/** Not scoped by family: the caller must compare `childId`. */
export function findAttempt(database: Database, attemptId: string) {
  return queryRow<AttemptRow>(database, `SELECT ${ATTEMPT_COLUMNS} FROM attempts WHERE id = $1`, [attemptId]);
}

export function listDistinctTries(database: Database, attemptId: string) {
  return queryRows<StepTry>(database, selectDistinctTriesSql('$1'), [attemptId]);
}

/**
 * Stores the attempt, which supersedes the child's other unfinished attempts at the lesson. Returns
 * undefined if the id belongs to another child.
 */
export function upsertAttempt(database: Database, attempt: AttemptRow) {
  return queryRow<AttemptRow>(
    database,
    `WITH superseded AS (
       UPDATE attempts SET resume_order = NULL
       WHERE child_id = $2 AND lesson_id = $3 AND id <> $1 AND status = 'inProgress' AND resume_order IS NOT NULL
     )
     INSERT INTO attempts (id, child_id, lesson_id, started_at, status, current_step, current_step_id,
       correct, total, score, minutes, finished_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO UPDATE SET
       (status, current_step, current_step_id, correct, total, score, minutes, finished_at, resume_order) =
       ($5, $6, $7, $8, $9, $10, $11, $12, excluded.resume_order)
     WHERE attempts.child_id = $2
     RETURNING ${ATTEMPT_COLUMNS}`,
    [
      attempt.id,
      attempt.childId,
      attempt.lessonId,
      attempt.startedAt,
      attempt.status,
      attempt.currentStep,
      attempt.currentStepId,
      attempt.correct,
      attempt.total,
      attempt.score,
      attempt.minutes,
      attempt.finishedAt,
    ],
  );
}

export function listAttemptPage(database: Database, childId: string, beforeAttemptId: string | undefined) {
  const cursorSql = beforeAttemptId
    ? 'AND (started_at, id) < ((SELECT started_at FROM attempts WHERE id = $2), $2)'
    : '';
  return queryRows<AttemptRow>(
    database,
    `SELECT ${ATTEMPT_COLUMNS} FROM attempts WHERE child_id = $1 ${cursorSql}
     ORDER BY started_at DESC, id DESC LIMIT ${ATTEMPT_PAGE_SIZE}`,
    beforeAttemptId ? [childId, beforeAttemptId] : [childId],
  );
}

/** An attempt's minutes count on the day on which it finished or, while unfinished, started. */
export function listDailyMinutes(database: Database, childId: string, week: Week) {
  return queryRows<Dashboard['week'][number]>(
    database,
    `SELECT to_char(coalesce(finished_at, started_at) AT TIME ZONE $4, 'YYYY-MM-DD') AS date,
       sum(minutes)::double precision AS minutes
     FROM attempts
     WHERE child_id = $1 AND coalesce(finished_at, started_at) >= $2 AND coalesce(finished_at, started_at) < $3
     GROUP BY date`,
    [childId, week.startsAt, week.endsAt, TIME_ZONE],
  );
}
