import {
  ATTEMPT_PAGE_SIZE,
  type AnswerSubmission,
  type AttemptResult,
  type StoredAttempt,
} from '@sunbula/core';
import { formatIsoSql, queryRow, queryRows, type Database } from '../database/pool';

const TEST_COUNT_PER_SUBJECT = 3;

/** `stepIds` and `minutesByDate` are null in a row that was inserted without them. */
export interface AttemptRow
  extends Omit<StoredAttempt, 'stepIds'>, Pick<AttemptResult, 'correct' | 'total' | 'score'> {
  stepIds: string[] | null;
  minutesByDate: Record<string, number> | null;
}

/** The time of an attempt's latest activity, as `attempts_activity_idx` has it. */
export const ACTIVITY_TIME_SQL = 'coalesce(finished_at, updated_at, started_at)';

export const ATTEMPT_COLUMNS = `id, child_id AS "childId", lesson_id AS "lessonId", kind, status,
  step_ids AS "stepIds", has_own_list AS "hasOwnList", current_step AS "currentStep",
  current_step_id AS "currentStepId", correct, total, score, minutes, minutes_by_date AS "minutesByDate",
  ${formatIsoSql('started_at')} AS "startedAt", ${formatIsoSql('finished_at')} AS "finishedAt",
  ${formatIsoSql(ACTIVITY_TIME_SQL)} AS "updatedAt"`;

/**
 * Selects each step's first correct and first incorrect try, in stored order. They determine points and score. A
 * repeat that is not marked as one, such as a row of version 1.0.0, is included and affects neither.
 */
export const selectTriesColumn = (attemptIdSql: string) => `to_json(ARRAY(
    SELECT json_build_object('stepId', step_id, 'isCorrect', is_correct) FROM step_answers
    WHERE attempt_id = ${attemptIdSql} AND NOT is_repeat ORDER BY sequence_number
  )) AS tries`;

export function findAttempt(database: Database, familyId: string, attemptId: string) {
  return queryRow<AttemptRow>(
    database,
    `SELECT ${ATTEMPT_COLUMNS} FROM attempts
     WHERE id = $2 AND (SELECT family_id FROM children WHERE id = child_id) = $1`,
    [familyId, attemptId],
  );
}

/** Lists the incorrect first tries, in stored order. */
export function listMissedAnswers(database: Database, attemptId: string) {
  return queryRows<AnswerSubmission>(
    database,
    `SELECT id, step_id AS "stepId", answer, revision, ${formatIsoSql('answered_at')} AS "answeredAt" FROM (
       SELECT DISTINCT ON (step_id) * FROM step_answers WHERE attempt_id = $1 ORDER BY step_id, sequence_number
     ) first_try WHERE NOT is_correct ORDER BY sequence_number`,
    [attemptId],
  );
}

export function listLatestTests(database: Database, childId: string, grade: number) {
  return queryRows<AttemptRow>(
    database,
    `SELECT ${ATTEMPT_COLUMNS} FROM (
       SELECT attempts.*, row_number() OVER (PARTITION BY subject_id ORDER BY finished_at DESC) AS recency
       FROM attempts JOIN lessons ON lessons.id = lesson_id
       WHERE child_id = $1 AND kind = 'test' AND status = 'completed' AND grade = $2
     ) test WHERE recency <= ${TEST_COUNT_PER_SUBJECT} ORDER BY finished_at DESC`,
    [childId, grade],
  );
}

export function listAttemptPage(database: Database, childId: string, beforeAttemptId: string | undefined) {
  const cursorSql = beforeAttemptId
    ? `AND (${ACTIVITY_TIME_SQL}, id) < ((SELECT ${ACTIVITY_TIME_SQL} FROM attempts WHERE id = $2), $2)`
    : '';
  return queryRows<AttemptRow>(
    database,
    `SELECT ${ATTEMPT_COLUMNS} FROM attempts WHERE child_id = $1 ${cursorSql}
     ORDER BY ${ACTIVITY_TIME_SQL} DESC, id DESC LIMIT ${ATTEMPT_PAGE_SIZE}`,
    beforeAttemptId ? [childId, beforeAttemptId] : [childId],
  );
}

export function listAttemptsActiveSince(database: Database, childId: string, time: Date) {
  return queryRows<AttemptRow>(
    database,
    `SELECT ${ATTEMPT_COLUMNS} FROM attempts WHERE child_id = $1 AND ${ACTIVITY_TIME_SQL} >= $2`,
    [childId, time],
  );
}
