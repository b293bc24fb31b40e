import type { OpenRecommendation, StepAnswer } from '@sunbula/core';
import { queryRow, type Database } from '../lib/database';
import type { ProgressRow } from './progress.model';

export interface ProgressChanges {
  answers: (StepAnswer & { attemptId: string })[];
  scores: { attemptId: string; correct: number; total: number; score: number }[];
  mastery: { skillId: string; value: number }[];
  completions: { lessonId: string; isPassed: boolean }[];
  closedRecommendations: { skillId: string }[];
  openedRecommendations: (OpenRecommendation & { text: string })[];
  earnings: { stepId: string; subjectId: string; points: number; earnedAt: string }[];
}

/**
 * The common table expressions of each kind of change, given its JSON parameter. Each reads `child`,
 * which is empty when the optimistic lock fails.
 */
const CLAUSE_BUILDERS: Record<keyof ProgressChanges, (rows: string) => string> = {
  answers: (rows) => `answers AS (
    INSERT INTO step_answers (id, attempt_id, step_id, answer, is_correct, answered_at)
    SELECT change.* FROM json_to_recordset(${rows})
      AS change (id uuid, "attemptId" uuid, "stepId" uuid, answer jsonb, "isCorrect" boolean, "answeredAt" timestamptz)
    WHERE EXISTS (SELECT FROM child))`,

  scores: (rows) => `scores AS (
    UPDATE attempts SET correct = change.correct, total = change.total, score = change.score
    FROM child, json_to_record(${rows}::json -> 0)
      AS change ("attemptId" uuid, correct integer, total integer, score double precision)
    WHERE attempts.id = "attemptId")`,

  mastery: (rows) => `skills AS (
    INSERT INTO mastery (child_id, skill_id, value, last_updated)
    SELECT child.id, "skillId", value, child.now
    FROM child, json_to_recordset(${rows}) AS change ("skillId" uuid, value double precision)
    ON CONFLICT (child_id, skill_id) DO UPDATE SET value = excluded.value, last_updated = excluded.last_updated)`,

  completions: (rows) => `completions AS (
    INSERT INTO lesson_completions (child_id, lesson_id, is_passed)
    SELECT child.id, change.* FROM child, json_to_recordset(${rows}) AS change ("lessonId" uuid, "isPassed" boolean)
    ON CONFLICT (child_id, lesson_id) DO UPDATE SET is_passed = true WHERE excluded.is_passed)`,

  closedRecommendations: (rows) => `closed AS (
    UPDATE recommendations SET closed_at = child.now
    FROM child, json_to_recordset(${rows}) AS change ("skillId" uuid)
    WHERE child_id = $1 AND skill_id = "skillId" AND closed_at IS NULL)`,

  // A conflict is a recommendation that closed and opened again within the batch.
  openedRecommendations: (rows) => `opened AS (
    INSERT INTO recommendations (child_id, created_at, skill_id, lesson_id, source_lesson_id, text)
    SELECT child.id, child.now, change.*
    FROM child, json_to_recordset(${rows}) AS change ("skillId" uuid, "lessonId" uuid, "sourceLessonId" uuid, text text)
    ON CONFLICT (child_id, skill_id) WHERE closed_at IS NULL DO UPDATE SET
      sequence_number = DEFAULT, dismissed = false, created_at = excluded.created_at, text = excluded.text,
      lesson_id = excluded.lesson_id, source_lesson_id = excluded.source_lesson_id)`,

  earnings: (rows) => `earnings AS (
    SELECT * FROM json_to_recordset(${rows})
      AS change ("stepId" uuid, "subjectId" text, points integer, "earnedAt" timestamptz)
  ), credits AS (
    INSERT INTO challenge_credits (child_id, challenge_id, step_id)
    SELECT child.id, challenges.id, "stepId" FROM child JOIN challenges USING (grade), earnings
    WHERE starts_at <= "earnedAt" AND child.now < ends_at AND coalesce(subject_id, "subjectId") = "subjectId"
    ON CONFLICT DO NOTHING RETURNING challenge_id, step_id
  ), entries AS (
    INSERT INTO challenge_entries (child_id, challenge_id, points)
    SELECT $1, challenge_id, sum(points) FROM credits JOIN earnings ON "stepId" = step_id GROUP BY challenge_id
    ON CONFLICT (child_id, challenge_id) DO UPDATE SET points = challenge_entries.points + excluded.points
    RETURNING challenge_id)`,
};
const CHANGE_KINDS = Object.keys(CLAUSE_BUILDERS) as (keyof ProgressChanges)[];

/**
 * Writes `changes` atomically, in one statement that names only the tables that change. Returns undefined,
 * having written nothing, if the child's progress changed after `progress` was read.
 */
export function writeProgressChanges(
  database: Database,
  progress: Pick<ProgressRow, 'childId' | 'progressVersion'>,
  changes: Partial<ProgressChanges>,
  now: Date,
) {
  const kinds = CHANGE_KINDS.filter((kind) => changes[kind]?.length);
  const earnedPoints = changes.earnings?.reduce((sum, { points }) => sum + points, 0) ?? 0;
  const values = [progress.childId, progress.progressVersion, earnedPoints, now.toISOString()];
  const clauses = [
    `child AS (
      UPDATE children SET points = points + $3, progress_version = progress_version + 1
      WHERE id = $1 AND progress_version = $2 RETURNING id, grade, $4::timestamptz AS now)`,
    ...kinds.map((kind, index) => CLAUSE_BUILDERS[kind](`$${values.length + index + 1}`)),
  ];
  const challengeIdsSql = kinds.includes('earnings')
    ? '(SELECT json_agg(challenge_id) FROM entries)'
    : 'NULL';
  return queryRow<{ changedChallengeIds: string[] | null }>(
    database,
    `WITH ${clauses.join(', ')} SELECT ${challengeIdsSql} AS "changedChallengeIds" FROM child`,
    [...values, ...kinds.map((kind) => JSON.stringify(changes[kind]))],
  );
}
