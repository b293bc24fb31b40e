import type { ChallengeCredit, LessonHistory, OpenRecommendation, StepAnswer } from '@sunbula/core';
import { queryRow, type Database } from '../database/pool';
import { LIMIT_LOCK_WAIT_SQL } from '../database/sql';
import type { AttemptRow } from './attempt.model';

/** The rows that one request changes, by the statement that writes them. */
export interface ChangedRows {
  attempts: AttemptRow[];
  supersededAttempts: { id: string }[];
  answers: (StepAnswer & { attemptId: string; isRepeat: boolean })[];
  mastery: { skillId: string; value: number; answeredAt: string; isMastered: boolean }[];
  histories: (LessonHistory & { lessonId: string })[];
  completions: { lessonId: string; isPassed: boolean }[];
  unlockedLessons: { lessonId: string }[];
  closedRecommendations: { skillId: string }[];
  openedRecommendations: (OpenRecommendation & { text: string })[];
  challengeCredits: ChallengeCredit[];
  challengeEntries: Pick<ChallengeCredit, 'challengeId' | 'points'>[];
}

export interface ProgressWrite {
  childId: string;
  /** The version of the progress from which the write was computed. */
  progressVersion: number;
  addedPoints: number;
  activeDates: string[];
  rows: Partial<ChangedRows>;
}

/** The optimistic lock: `child` has no row if the progress has changed, so nothing else is written. */
const CHILD_STATEMENT = `
  UPDATE children SET progress_version = progress_version + 1, points = points + $3, active_dates = $4
  WHERE id = $1 AND progress_version = $2 RETURNING ${LIMIT_LOCK_WAIT_SQL}`;

/** `$rows` stands for the statement's rows, as a JSON array. */
const STATEMENTS: Record<keyof ChangedRows, string> = {
  attempts: `
    INSERT INTO attempts (child_id, id, lesson_id, kind, has_own_list, started_at, status, step_ids, current_step,
      current_step_id, correct, total, score, minutes, minutes_by_date, updated_at, finished_at)
    SELECT $1, row.* FROM child, json_to_recordset($rows) AS row (
      id uuid, "lessonId" uuid, kind text, "hasOwnList" boolean, "startedAt" timestamptz, status text,
      "stepIds" uuid[], "currentStep" integer, "currentStepId" uuid, correct integer, total integer, score float8,
      minutes integer, "minutesByDate" jsonb, "updatedAt" timestamptz, "finishedAt" timestamptz)
    ON CONFLICT (id) DO UPDATE SET status = excluded.status, step_ids = excluded.step_ids,
      current_step = excluded.current_step, current_step_id = excluded.current_step_id,
      correct = excluded.correct, total = excluded.total, score = excluded.score, minutes = excluded.minutes,
      minutes_by_date = excluded.minutes_by_date, updated_at = excluded.updated_at,
      finished_at = excluded.finished_at, resume_order = excluded.resume_order
    WHERE attempts.child_id = $1`,

  supersededAttempts: `
    UPDATE attempts SET resume_order = NULL
    FROM child, json_to_recordset($rows) AS row (id uuid) WHERE attempts.id = row.id`,

  answers: `
    INSERT INTO step_answers (id, attempt_id, step_id, answer, is_correct, is_repeat, revision, answered_at)
    SELECT row.* FROM child, json_to_recordset($rows) AS row (id uuid, "attemptId" uuid, "stepId" uuid,
      answer jsonb, "isCorrect" boolean, "isRepeat" boolean, revision integer, "answeredAt" timestamptz)`,

  mastery: `
    INSERT INTO mastery (child_id, skill_id, value, last_updated, mastered_at)
    SELECT $1, "skillId", value, "answeredAt", CASE WHEN "isMastered" THEN now() END
    FROM child, json_to_recordset($rows) AS row (
      "skillId" uuid, value float8, "answeredAt" timestamptz, "isMastered" boolean)
    ON CONFLICT (child_id, skill_id) DO UPDATE SET value = excluded.value,
      last_updated = greatest(mastery.last_updated, excluded.last_updated),
      mastered_at = coalesce(mastery.mastered_at, excluded.mastered_at)`,

  histories: `
    INSERT INTO question_histories (child_id, lesson_id, seen, missed)
    SELECT $1, row.* FROM child, json_to_recordset($rows) AS row ("lessonId" uuid, seen text, missed text)
    ON CONFLICT (child_id, lesson_id) DO UPDATE SET seen = excluded.seen, missed = excluded.missed, updated_at = now()`,

  completions: `
    INSERT INTO lesson_completions (child_id, lesson_id, is_passed)
    SELECT $1, row.* FROM child, json_to_recordset($rows) AS row ("lessonId" uuid, "isPassed" boolean)
    ON CONFLICT (child_id, lesson_id) DO UPDATE SET is_passed = true WHERE excluded.is_passed`,

  unlockedLessons: `
    INSERT INTO unlocked_lessons (child_id, lesson_id)
    SELECT $1, row.* FROM child, json_to_recordset($rows) AS row ("lessonId" uuid) ON CONFLICT DO NOTHING`,

  closedRecommendations: `
    UPDATE recommendations SET closed_at = now() FROM child, json_to_recordset($rows) AS row ("skillId" uuid)
    WHERE child_id = $1 AND skill_id = "skillId" AND closed_at IS NULL`,

  // A conflict is a recommendation that moved on, or that closed and opened again within the request.
  // An editor's row has no source lesson and keeps its text.
  openedRecommendations: `
    INSERT INTO recommendations (child_id, skill_id, lesson_id, source_lesson_id, previous_lesson_id, text)
    SELECT $1, row.* FROM child, json_to_recordset($rows) AS row (
      "skillId" uuid, "lessonId" uuid, "sourceLessonId" uuid, "previousLessonId" uuid, text text)
    ON CONFLICT (child_id, skill_id) WHERE closed_at IS NULL DO UPDATE SET
      sequence_number = DEFAULT, dismissed = false, created_at = now(), text = excluded.text,
      lesson_id = excluded.lesson_id, source_lesson_id = excluded.source_lesson_id,
      previous_lesson_id = excluded.previous_lesson_id
    WHERE recommendations.source_lesson_id IS NOT NULL`,

  challengeCredits: `
    INSERT INTO challenge_credits AS credit (child_id, challenge_id, lesson_id, step_ids)
    SELECT $1, "challengeId", "lessonId", array_agg("stepId")
    FROM child, json_to_recordset($rows) AS row ("challengeId" uuid, "lessonId" uuid, "stepId" uuid)
    GROUP BY "challengeId", "lessonId"
    ON CONFLICT (child_id, challenge_id, lesson_id) DO UPDATE SET step_ids = credit.step_ids || excluded.step_ids`,

  challengeEntries: `
    INSERT INTO challenge_entries AS entry (child_id, challenge_id, points)
    SELECT $1, "challengeId", sum(points)
    FROM child, json_to_recordset($rows) AS row ("challengeId" uuid, points integer) GROUP BY "challengeId"
    ON CONFLICT (child_id, challenge_id) DO UPDATE SET points = entry.points + excluded.points`,
};

/**
 * Runs the statements that have rows as the parts of one atomic WITH query. Returns false, and writes nothing,
 * if the child's progress has changed since `progressVersion`.
 */
export async function writeProgress(database: Database, write: ProgressWrite): Promise<boolean> {
  const values = [write.childId, write.progressVersion, write.addedPoints, write.activeDates];
  const parts = [`child AS (${CHILD_STATEMENT})`];
  for (const [name, statement] of Object.entries(STATEMENTS)) {
    const rows = write.rows[name as keyof ChangedRows];
    if (!rows?.length) continue;
    values.push(JSON.stringify(rows));
    parts.push(`write_${name} AS (${statement.replace('$rows', () => `$${values.length}`)})`);
  }
  return (await queryRow(database, `WITH ${parts.join(', ')} SELECT FROM child`, values)) !== undefined;
}
