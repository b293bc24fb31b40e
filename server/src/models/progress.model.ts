import type { ProgressSnapshot, StepTry, UnfinishedAttempt } from '@sunbula/core';
import { formatIsoSql, queryRow, queryRows, type Database } from '../lib/database';
import { CATALOG_VERSION_COLUMN } from './curriculum.model';
import type { SessionRow } from './session.model';

/** The lesson ids are null in a row that an editor inserted or whose lesson was deleted. */
export interface StoredRecommendation {
  skillId: string;
  lessonId: string | null;
  sourceLessonId: string | null;
}

/** The part of a child's progress that an answer or a completion can change. */
export interface ProgressRow extends Pick<ProgressSnapshot, 'points' | 'mastery'> {
  childId: string;
  progressVersion: number;
  unpassedLessonIds: string[];
  recommendations: StoredRecommendation[];
}

const MASTERY_SQL = `SELECT coalesce(json_object_agg(skill_id, value), '{}') FROM mastery WHERE child_id = children.id`;
const UNPASSED_LESSON_IDS_SQL =
  'ARRAY(SELECT lesson_id FROM lesson_completions WHERE child_id = children.id AND NOT is_passed)';

/** The columns of ProgressRow except `mastery`. */
const PROGRESS_COLUMNS = `children.id AS "childId", children.points, progress_version AS "progressVersion",
  ${UNPASSED_LESSON_IDS_SQL} AS "unpassedLessonIds",
  (SELECT coalesce(json_agg(recommendation), '[]') FROM (
     SELECT skill_id AS "skillId", lesson_id AS "lessonId", source_lesson_id AS "sourceLessonId"
     FROM recommendations WHERE child_id = children.id AND closed_at IS NULL ORDER BY sequence_number
   ) recommendation) AS recommendations`;

/**
 * Selects each step's first correct and first incorrect try, in stored order. They determine points and
 * score, and their number is bounded by the lesson's length. A repeat that is not marked as one, such as a
 * row of version 1.0.0, is included and affects neither.
 */
export function selectDistinctTriesSql(attemptIdSql: string): string {
  return `SELECT step_id AS "stepId", is_correct AS "isCorrect" FROM step_answers
    WHERE attempt_id = ${attemptIdSql} AND NOT is_repeat ORDER BY sequence_number`;
}

export function findProgress(database: Database, familyId: string, childId: string) {
  return queryRow<ProgressRow & { passedLessonIds: string[]; unfinishedAttempts: UnfinishedAttempt[] }>(
    database,
    `SELECT ${PROGRESS_COLUMNS}, (${MASTERY_SQL}) AS mastery,
       (SELECT coalesce(json_agg(lesson_id), '[]') FROM lesson_completions
        WHERE child_id = $2 AND is_passed) AS "passedLessonIds",
       (SELECT coalesce(json_agg(json_build_object(
          'id', id, 'lessonId', lesson_id, 'currentStep', current_step, 'currentStepId', current_step_id,
          'minutes', minutes, 'startedAt', ${formatIsoSql('started_at')},
          'answers', (
            SELECT coalesce(json_agg(json_build_object(
              'id', id, 'stepId', step_id, 'answer', answer, 'isCorrect', is_correct,
              'answeredAt', ${formatIsoSql('answered_at')}
            ) ORDER BY sequence_number), '[]') FROM step_answers WHERE attempt_id = attempt.id
          )
        ) ORDER BY resume_order DESC), '[]')
        FROM (
          SELECT DISTINCT ON (lesson_id) * FROM attempts
          WHERE child_id = $2 AND status = 'inProgress' AND resume_order IS NOT NULL
          ORDER BY lesson_id, resume_order DESC
        ) attempt) AS "unfinishedAttempts"
     FROM children WHERE family_id = $1 AND id = $2`,
    [familyId, childId],
  );
}

export interface AttemptState extends ProgressRow {
  lessonId: string;
  tries: StepTry[];
  /** The attempt of each requested answer id that is already stored. */
  attemptIdByAnswerId: Record<string, string>;
}

export interface AnswerStateKey {
  tokenHash: Buffer;
  attemptId: string;
  answerIds: string[];
}

/** `attempt` is null unless the attempt belongs to the session's family. */
export type AnswerState = SessionRow & { attempt: AttemptState | null };

const buildAnswerStatesSql = (masterySql: string) => `
  SELECT (
    SELECT row_to_json(session) FROM (
      SELECT family_id AS "familyId", language, ${CATALOG_VERSION_COLUMN}, (
        SELECT row_to_json(attempt) FROM (
          SELECT attempts.lesson_id AS "lessonId", ${PROGRESS_COLUMNS}, (${masterySql}) AS mastery,
            (SELECT coalesce(json_agg(try), '[]') FROM (${selectDistinctTriesSql('attempts.id')}) try) AS tries,
            (SELECT coalesce(json_object_agg(id, attempt_id), '{}') FROM step_answers
             WHERE id = ANY("answerIds")) AS "attemptIdByAnswerId"
          FROM attempts JOIN children ON children.id = attempts.child_id
          WHERE attempts.id = "attemptId" AND children.family_id = sessions.family_id
        ) attempt
      ) AS attempt
      FROM sessions JOIN families ON families.id = family_id WHERE token_hash = decode("tokenHash", 'hex')
    ) session
  ) AS state
  FROM json_to_recordset($1) AS key ("tokenHash" text, "attemptId" uuid, "answerIds" uuid[])`;

const ANSWER_STATES_SQL_BY_SKILL_SCOPE = {
  all: buildAnswerStatesSql(MASTERY_SQL),
  /** The skills of the attempt's lesson and of the unpassed lessons, as of the result's `catalogVersion`. */
  affected: buildAnswerStatesSql(`${MASTERY_SQL} AND skill_id = ANY(ARRAY(
    SELECT skill_id FROM steps WHERE lesson_id = ANY(attempts.lesson_id || ${UNPASSED_LESSON_IDS_SQL})))`),
};

/** Reads the session and all that grading needs for each key. The result is undefined for an unknown token. */
export async function findAnswerStates(
  database: Database,
  keys: readonly AnswerStateKey[],
  skillScope: keyof typeof ANSWER_STATES_SQL_BY_SKILL_SCOPE,
) {
  const keyRows = keys.map((key) => ({ ...key, tokenHash: key.tokenHash.toString('hex') }));
  const rows = await queryRows<{ state: AnswerState | null }>(
    database,
    ANSWER_STATES_SQL_BY_SKILL_SCOPE[skillScope],
    [JSON.stringify(keyRows)],
  );
  return rows.map(({ state }) => state ?? undefined);
}
