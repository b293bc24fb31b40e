import type { OpenRecommendation, StepAnswer } from '@sunbula/core';
import { queryRows, type Database } from '../lib/database';

/** The rows of one child that an attempt event or a batch of answers changes. */
export interface ProgressChanges {
  answers: (StepAnswer & { attemptId: string })[];
  scores: { attemptId: string; correct: number; total: number; score: number }[];
  mastery: { skillId: string; value: number }[];
  completions: { lessonId: string; isPassed: boolean }[];
  closedRecommendations: { skillId: string }[];
  openedRecommendations: (OpenRecommendation & { text: string })[];
  earnings: { stepId: string; lessonId: string; subjectId: string; points: number; earnedAt: string }[];
}

export interface ProgressWrite {
  childId: string;
  /** The version of the progress from which `changes` were computed. */
  progressVersion: number;
  changes: Partial<ProgressChanges>;
  now: Date;
}

/** SKIP LOCKED: a statement for many children must not wait for one of them, or deadlock. */
const CHILD_CLAUSE = `writes AS (
    SELECT * FROM json_to_recordset($1) AS change ("childId" uuid, version integer, points integer, now timestamptz)
  ), child AS (
    UPDATE children SET points = children.points + writes.points, progress_version = version + 1 FROM writes
    WHERE id = "childId" AND progress_version = version AND id = ANY(ARRAY(
      SELECT id FROM children WHERE id = ANY(ARRAY(SELECT "childId" FROM writes)) FOR NO KEY UPDATE SKIP LOCKED))
    RETURNING "childId", grade, now)`;

/**
 * The common table expressions of each kind of change, given its rows. Each joins `child`, which holds
 * only the children whose optimistic lock succeeded.
 */
const CLAUSE_BUILDERS: Record<keyof ProgressChanges, (rows: string) => string> = {
  // A filter, unlike a join, keeps the order of the rows for sequence_number.
  answers: (rows) => `answers AS (
    INSERT INTO step_answers (id, attempt_id, step_id, answer, is_correct, answered_at)
    SELECT id, "attemptId", "stepId", answer, "isCorrect", "answeredAt"
    FROM ${rows} AS change ("childId" uuid, id uuid, "attemptId" uuid, "stepId" uuid, answer jsonb,
      "isCorrect" boolean, "answeredAt" timestamptz)
    WHERE "childId" = ANY(ARRAY(SELECT "childId" FROM child)))`,

  scores: (rows) => `new_scores AS (
    SELECT * FROM child JOIN ${rows}
      AS change ("childId" uuid, "attemptId" uuid, correct integer, total integer, score double precision)
      USING ("childId")
  ), scores AS (
    UPDATE attempts SET correct = change.correct, total = change.total, score = change.score
    FROM new_scores change WHERE id = "attemptId" AND id = ANY(ARRAY(SELECT "attemptId" FROM new_scores)))`,

  mastery: (rows) => `skills AS (
    INSERT INTO mastery (child_id, skill_id, value, last_updated)
    SELECT "childId", "skillId", value, now
    FROM child JOIN ${rows} AS change ("childId" uuid, "skillId" uuid, value double precision) USING ("childId")
    ON CONFLICT (child_id, skill_id) DO UPDATE SET value = excluded.value, last_updated = excluded.last_updated)`,

  completions: (rows) => `completions AS (
    INSERT INTO lesson_completions (child_id, lesson_id, is_passed)
    SELECT "childId", "lessonId", "isPassed"
    FROM child JOIN ${rows} AS change ("childId" uuid, "lessonId" uuid, "isPassed" boolean) USING ("childId")
    ON CONFLICT (child_id, lesson_id) DO UPDATE SET is_passed = true WHERE excluded.is_passed)`,

  closedRecommendations: (rows) => `closed AS (
    UPDATE recommendations SET closed_at = now
    FROM child JOIN ${rows} AS change ("childId" uuid, "skillId" uuid) USING ("childId")
    WHERE child_id = "childId" AND skill_id = "skillId" AND closed_at IS NULL)`,

  // A conflict is a recommendation that closed and opened again within the batch.
  openedRecommendations: (rows) => `opened AS (
    INSERT INTO recommendations (child_id, skill_id, lesson_id, source_lesson_id, text, created_at)
    SELECT change.*, (SELECT now FROM child WHERE "childId" = change."childId")
    FROM ${rows} AS change ("childId" uuid, "skillId" uuid, "lessonId" uuid, "sourceLessonId" uuid, text text)
    WHERE "childId" = ANY(ARRAY(SELECT "childId" FROM child))
    ON CONFLICT (child_id, skill_id) WHERE closed_at IS NULL DO UPDATE SET
      sequence_number = DEFAULT, dismissed = false, created_at = excluded.created_at,
      text = excluded.text, lesson_id = excluded.lesson_id, source_lesson_id = excluded.source_lesson_id)`,

  earnings: (rows) => `earnings AS (
    SELECT "childId", challenges.id AS challenge_id, "lessonId", array_agg("stepId") AS step_ids,
      array_agg(points) AS step_points
    FROM child JOIN challenges USING (grade) JOIN ${rows}
      AS change ("childId" uuid, "stepId" uuid, "lessonId" uuid, "subjectId" text, points integer, "earnedAt" timestamptz)
      USING ("childId")
    WHERE starts_at <= "earnedAt" AND now < ends_at AND coalesce(subject_id, "subjectId") = "subjectId"
    GROUP BY 1, 2, 3
  ), uncredited AS (
    SELECT "childId", challenge_id, "lessonId", new_steps.* FROM earnings, LATERAL (
      SELECT array_agg(step_id) AS step_ids, sum(points) AS points
      FROM unnest(step_ids, step_points) AS step (step_id, points)
      WHERE step_id <> ALL(coalesce((
        SELECT step_ids FROM challenge_credits
        WHERE (child_id, challenge_id, lesson_id) = ("childId", earnings.challenge_id, "lessonId")), '{}'))
      HAVING count(*) > 0
    ) new_steps
  ), credits AS (
    INSERT INTO challenge_credits AS credit (child_id, challenge_id, lesson_id, step_ids)
    SELECT "childId", challenge_id, "lessonId", step_ids FROM uncredited
    ON CONFLICT (child_id, challenge_id, lesson_id) DO UPDATE SET step_ids = credit.step_ids || excluded.step_ids
  ), entries AS (
    INSERT INTO challenge_entries AS entry (child_id, challenge_id, points)
    SELECT "childId", challenge_id, points FROM uncredited
    ON CONFLICT (child_id, challenge_id) DO UPDATE SET points = entry.points + excluded.points)`,
};
const CHANGE_KINDS = Object.keys(CLAUSE_BUILDERS) as (keyof ProgressChanges)[];

export interface ProgressWriteResult {
  childId: string;
  changedChallengeIds: string[] | null;
}

function buildStatement(kinds: readonly (keyof ProgressChanges)[]): string {
  const clauses = kinds.map((kind, index) => CLAUSE_BUILDERS[kind](`json_to_recordset($${index + 2})`));
  const challengeIdsSql = kinds.includes('earnings')
    ? '(SELECT json_agg(challenge_id) FROM uncredited WHERE "childId" = child."childId")'
    : 'NULL';
  return `WITH ${[CHILD_CLAUSE, ...clauses].join(', ')}
    SELECT "childId", ${challengeIdsSql} AS "changedChallengeIds" FROM child`;
}

/**
 * Applies `writes` in one statement that names only the tables that change. A write has no effect, and
 * its result is undefined, if its child is locked elsewhere, has changed since `progressVersion`, or has an
 * earlier write in `writes`.
 */
export async function writeProgress(
  database: Database,
  writes: readonly ProgressWrite[],
): Promise<(ProgressWriteResult | undefined)[]> {
  const firstWrites = writes.filter(
    (write) => write === writes.find(({ childId }) => childId === write.childId),
  );
  const childRows = firstWrites.map(({ childId, progressVersion: version, changes, now }) => {
    const points = changes.earnings?.reduce((sum, earning) => sum + earning.points, 0) ?? 0;
    return { childId, version, points, now };
  });
  const kinds = CHANGE_KINDS.filter((kind) => firstWrites.some(({ changes }) => changes[kind]?.length));
  const rowsByKind = kinds.map((kind) =>
    firstWrites.flatMap(({ childId, changes }) => changes[kind]?.map((row) => ({ childId, ...row })) ?? []),
  );

  const values = [childRows, ...rowsByKind].map((rows) => JSON.stringify(rows));
  const results = await queryRows<ProgressWriteResult>(database, buildStatement(kinds), values);
  return writes.map((write) =>
    firstWrites.includes(write) ? results.find(({ childId }) => childId === write.childId) : undefined,
  );
}
