import type { AttemptRival, OpenChallenge, ProgressSnapshot, StepTry } from '@sunbula/core';
import { queryRow, type Database } from '../database/pool';
import { toJsonRowSql, toJsonRowsSql } from '../database/sql';
import { ATTEMPT_COLUMNS, selectTriesColumn, type AttemptRow } from './attempt.model';
import { CATALOG_VERSION_COLUMN } from './curriculum.model';
import {
  PASSING_COLUMNS,
  RECOMMENDATIONS_COLUMN,
  type PassingState,
  type StoredRecommendation,
} from './progress.model';
import type { SessionRow } from './session.model';

/** What an update of an attempt needs to know. */
export interface AttemptState {
  childId: string;
  progressVersion: number;
  activeDates: string[];
  /** Empty for a request that neither answers nor completes the attempt, and so cannot change them. */
  recommendations: StoredRecommendation[];
  /** Null for a new attempt. */
  attempt: AttemptRow | null;
  tries: StepTry[];
  /** The child's other resumable attempts at the lesson. */
  rivals: (AttemptRival & { id: string })[];
  /** Present if the attempt is completed by this request, or answered after its completion. */
  passing?: PassingState;
}

export interface RequestState extends AttemptState {
  /** The stored attempt belongs to another family. */
  isForeignAttempt: boolean;
}

/** `mastery`, `questionHistory` and `challenges` are limited to the skills and lessons of the answers. */
export interface AnswerState extends AttemptState, Pick<ProgressSnapshot, 'mastery' | 'questionHistory'> {
  attempt: AttemptRow;
  repeatCount: number;
  /** The attempt of each submitted answer that is already stored. */
  attemptIdByAnswerId: Record<string, string>;
  challenges: OpenChallenge[];
}

/** `state` is null unless the child belongs to the session's family. */
export type SessionState<State> = Pick<SessionRow, 'familyId' | 'language' | 'catalogVersion'> & {
  state: State | null;
};

/** Wraps `stateSql`, so that one statement also authenticates the token `$1`. */
const selectSessionSql = (stateSql: string) => `
  SELECT family_id AS "familyId", language, ${CATALOG_VERSION_COLUMN}, ${toJsonRowSql(stateSql)} AS state
  FROM sessions JOIN families ON families.id = family_id WHERE token_hash = $1`;

const ATTEMPT_SQL = `SELECT ${ATTEMPT_COLUMNS} FROM attempts WHERE id = $2`;

const selectStateColumns = (lessonIdSql: string) => `
  children.id AS "childId", progress_version AS "progressVersion", active_dates AS "activeDates", attempt,
  ${selectTriesColumn('$2')},
  ${toJsonRowsSql(`
    SELECT id, kind, lesson_id AS "lessonId",
      EXISTS (SELECT FROM step_answers WHERE attempt_id = attempts.id) AS "hasAnswers"
    FROM attempts WHERE child_id = children.id AND lesson_id = ${lessonIdSql} AND id <> $2
      AND status = 'inProgress' AND resume_order IS NOT NULL`)} AS rivals`;

// PostgreSQL initializes a subquery even if a CASE skips it, so only a completed attempt's statements have this.
const PASSING_COLUMN = `${toJsonRowSql(`SELECT ${PASSING_COLUMNS}`)} AS passing`;

const selectAttemptStateSql = (...columns: string[]) =>
  selectSessionSql(`
  SELECT ${selectStateColumns('$4')}, ${columns.join()}, EXISTS (
    SELECT FROM children owner WHERE owner.id = attempt."childId" AND owner.family_id <> sessions.family_id
  ) AS "isForeignAttempt"
  FROM children LEFT JOIN (${ATTEMPT_SQL}) attempt ON true
  WHERE children.id = $3 AND children.family_id = sessions.family_id`);

const ATTEMPT_STATE_SQL = {
  inProgress: selectAttemptStateSql(`'[]'::json AS recommendations`),
  completed: selectAttemptStateSql(RECOMMENDATIONS_COLUMN, PASSING_COLUMN),
};

/** Returns undefined for an unknown token. */
export function findAttemptState(
  database: Database,
  tokenHash: Buffer,
  { id, childId, lessonId, status }: Pick<AttemptRow, 'id' | 'childId' | 'lessonId' | 'status'>,
) {
  const values = [tokenHash, id, childId, lessonId];
  return queryRow<SessionState<RequestState>>(database, ATTEMPT_STATE_SQL[status], values);
}

const selectAnswerStateSql = (...columns: string[]) =>
  selectSessionSql(`
  SELECT ${selectStateColumns('attempt."lessonId"')}, ${columns.join()},
    (SELECT count(*) FROM step_answers WHERE attempt_id = $2 AND is_repeat) AS "repeatCount",
    (SELECT coalesce(json_object_agg(id, attempt_id), '{}') FROM step_answers
     WHERE id = ANY($3)) AS "attemptIdByAnswerId",
    (SELECT coalesce(json_object_agg(skill_id, value), '{}') FROM mastery
     WHERE child_id = children.id AND skill_id = ANY($4)) AS mastery,
    (SELECT coalesce(json_object_agg(lesson_id, json_build_object('seen', seen, 'missed', missed)), '{}')
     FROM question_histories WHERE child_id = children.id AND lesson_id = ANY($5)) AS "questionHistory",
    ${toJsonRowsSql(`
      SELECT id, grade, subject_id AS "subjectId", starts_at AS "startsAt", ARRAY(
        SELECT unnest(step_ids) FROM challenge_credits
        WHERE child_id = children.id AND challenge_id = challenges.id AND lesson_id = ANY($5)
      ) AS "creditedStepIds"
      FROM challenges WHERE grade = children.grade AND ends_at > $6`)} AS challenges
  FROM (${ATTEMPT_SQL}) attempt JOIN children ON children.id = attempt."childId"
  WHERE children.family_id = sessions.family_id`);

const ANSWER_STATE_SQL = {
  inProgress: selectAnswerStateSql(RECOMMENDATIONS_COLUMN),
  completed: selectAnswerStateSql(RECOMMENDATIONS_COLUMN, PASSING_COLUMN),
};

interface AnswerScope {
  attemptId: string;
  answerIds: string[];
  skillIds: string[];
  lessonIds: string[];
  now: Date;
}

/** Returns undefined for an unknown token. Reads twice in the rare case of an attempt that is completed. */
export async function findAnswerState(
  database: Database,
  tokenHash: Buffer,
  { attemptId, answerIds, skillIds, lessonIds, now }: AnswerScope,
) {
  const values = [tokenHash, attemptId, answerIds, skillIds, lessonIds, now.toISOString()];
  const readState = (sql: string) => queryRow<SessionState<AnswerState>>(database, sql, values);
  const session = await readState(ANSWER_STATE_SQL.inProgress);
  return session?.state?.attempt.status === 'completed' ? readState(ANSWER_STATE_SQL.completed) : session;
}
