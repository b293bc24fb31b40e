import {
  MASTERED_THRESHOLD,
  MAX_ANSWERED_UNFINISHED_COUNT,
  MAX_COMPLETED_ATTEMPT_COUNT,
  MAX_EMPTY_UNFINISHED_COUNT,
  type ProgressSnapshot,
  type StepAnswer,
  type StepTry,
} from '@sunbula/core';
import { formatIsoSql, queryRow, queryRows, type Database } from '../database/pool';
import { formatDateSql, toJsonRowsSql } from '../database/sql';
import { ACTIVITY_TIME_SQL, ATTEMPT_COLUMNS, selectTriesColumn, type AttemptRow } from './attempt.model';

/** More than a school year has. */
const MAX_HISTORY_LESSON_COUNT = 400;

/** The lesson ids are null in a row that an editor inserted or whose lesson was deleted. */
export interface StoredRecommendation {
  skillId: string;
  lessonId: string | null;
  sourceLessonId: string | null;
  previousLessonId?: string | null;
}

// The following columns need `children` in the FROM clause.

export const RECOMMENDATIONS_COLUMN = `${toJsonRowsSql(`
    SELECT skill_id AS "skillId", lesson_id AS "lessonId", source_lesson_id AS "sourceLessonId",
      previous_lesson_id AS "previousLessonId"
    FROM recommendations WHERE child_id = children.id AND closed_at IS NULL ORDER BY sequence_number`)} AS recommendations`;

/** What decides whether a completed attempt passes a lesson. */
export interface PassingState extends Pick<ProgressSnapshot, 'mastery' | 'passedLessonIds'> {
  unpassedLessonIds: string[];
}

export const PASSING_COLUMNS = `
  (SELECT coalesce(json_object_agg(skill_id, value), '{}') FROM mastery WHERE child_id = children.id) AS mastery,
  to_json(ARRAY(SELECT lesson_id FROM lesson_completions WHERE child_id = children.id AND is_passed)) AS "passedLessonIds",
  to_json(ARRAY(SELECT lesson_id FROM lesson_completions WHERE child_id = children.id AND NOT is_passed)) AS "unpassedLessonIds"`;

/** What decides the locks of a child's lessons. */
export interface LessonProgressRow
  extends PassingState, Pick<ProgressSnapshot, 'unlockedLessonIds' | 'classPositions'> {
  childId: string;
  grade: number;
  recommendations: StoredRecommendation[];
}

const LESSON_PROGRESS_COLUMNS = `id AS "childId", grade, ${PASSING_COLUMNS}, ${RECOMMENDATIONS_COLUMN},
  to_json(ARRAY(SELECT lesson_id FROM unlocked_lessons WHERE child_id = children.id)) AS "unlockedLessonIds",
  (SELECT coalesce(json_object_agg(subject_id, lesson_id), '{}') FROM class_positions
   WHERE child_id = children.id AND lesson_id IS NOT NULL) AS "classPositions"`;

export function findLessonProgress(database: Database, familyId: string, childId: string) {
  return queryRow<LessonProgressRow>(
    database,
    `SELECT ${LESSON_PROGRESS_COLUMNS} FROM children WHERE family_id = $1 AND id = $2`,
    [familyId, childId],
  );
}

export interface ProgressRow
  extends
    LessonProgressRow,
    Pick<
      ProgressSnapshot,
      'points' | 'activeDates' | 'masteredSkillIds' | 'lastAnswerDates' | 'questionHistory'
    > {
  unfinishedAttempts: (AttemptRow & { answers: StepAnswer[] })[];
  completedAttempts: (AttemptRow & { tries: StepTry[] })[];
}

const selectUnfinishedSql = (hasAnswers: boolean, maxCount: number) => `(
  SELECT ${ATTEMPT_COLUMNS}, ${toJsonRowsSql(`
    SELECT id, step_id AS "stepId", answer, is_correct AS "isCorrect", ${formatIsoSql('answered_at')} AS "answeredAt"
    FROM step_answers WHERE attempt_id = attempts.id ORDER BY sequence_number`)} AS answers
  FROM attempts WHERE child_id = $2 AND status = 'inProgress' AND resume_order IS NOT NULL
    AND ${hasAnswers} = EXISTS (SELECT FROM step_answers WHERE attempt_id = attempts.id)
  ORDER BY resume_order DESC LIMIT ${maxCount})`;

const PROGRESS_SQL = `
  SELECT ${LESSON_PROGRESS_COLUMNS}, points, to_json(active_dates) AS "activeDates",
    to_json(ARRAY(
      SELECT skill_id FROM mastery WHERE child_id = $2 AND (mastered_at IS NOT NULL OR value >= ${MASTERED_THRESHOLD})
      ORDER BY mastered_at, skill_id
    )) AS "masteredSkillIds",
    (SELECT coalesce(json_object_agg(skill_id, ${formatDateSql('last_updated')}), '{}')
     FROM mastery WHERE child_id = $2) AS "lastAnswerDates",
    (SELECT coalesce(json_object_agg(lesson_id, json_build_object('seen', seen, 'missed', missed)), '{}') FROM (
       SELECT * FROM question_histories WHERE child_id = $2 ORDER BY updated_at DESC LIMIT ${MAX_HISTORY_LESSON_COUNT}
     ) history) AS "questionHistory",
    ${toJsonRowsSql(`${selectUnfinishedSql(true, MAX_ANSWERED_UNFINISHED_COUNT)}
      UNION ALL ${selectUnfinishedSql(false, MAX_EMPTY_UNFINISHED_COUNT)}`)} AS "unfinishedAttempts",
    ${toJsonRowsSql(`
      SELECT ${ATTEMPT_COLUMNS}, ${selectTriesColumn('attempts.id')} FROM attempts WHERE child_id = $2 AND status = 'completed'
      ORDER BY ${ACTIVITY_TIME_SQL} DESC, id DESC LIMIT ${MAX_COMPLETED_ATTEMPT_COUNT}`)} AS "completedAttempts"
  FROM children WHERE family_id = $1 AND id = $2`;

export function findProgress(database: Database, familyId: string, childId: string) {
  return queryRow<ProgressRow>(database, PROGRESS_SQL, [familyId, childId]);
}

/** Skips a lesson that is being deleted. */
export async function insertUnlockedLessons(database: Database, childId: string, lessonIds: string[]) {
  await queryRows(
    database,
    `INSERT INTO unlocked_lessons (child_id, lesson_id)
     SELECT $1, id FROM lessons WHERE id = ANY($2) ORDER BY id FOR KEY SHARE SKIP LOCKED ON CONFLICT DO NOTHING`,
    [childId, lessonIds],
  );
}
