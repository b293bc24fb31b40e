import type { AttemptScore, OpenRecommendation, StepAnswer } from '@sunbula/core';
import { queryRows, type Database } from '../lib/database';

export interface AnswerRow extends Omit<StepAnswer, 'answeredAt'> {
  /** Milliseconds since the Unix epoch. */
  answeredAtMs: number;
  /** An earlier answer of the attempt has the same `stepId` and `isCorrect`. */
  isRepeat: boolean;
  points: number;
}

/** The rows of one child that an attempt event or a batch of answers changes. */
export interface ProgressChanges {
  answers: AnswerRow[];
  scores: AttemptScore[];
  mastery: { skillId: string; value: number }[];
  completions: { lessonId: string; isPassed: boolean }[];
  closedRecommendations: { skillId: string }[];
  openedRecommendations: (OpenRecommendation & { text: string })[];
}

export interface ProgressWrite {
  childId: string;
  attemptId: string;
  lessonId: string;
  /** The version of the progress from which `changes` were computed. */
  progressVersion: number;
  changes: Partial<ProgressChanges>;
  now: Date;
}

export interface ProgressWriteResult {
  childId: string;
  changedChallengeIds: string[] | null;
}

type ChangeKind = keyof ProgressChanges;
type ChangeRow<Kind extends ChangeKind> = ProgressChanges[Kind][number];
type ColumnType = 'boolean' | 'integer' | 'float8' | 'uuid' | 'text' | 'jsonb';

/** Each column is one array parameter, which PostgreSQL parses faster than rows in JSON. */
const COLUMN_TYPES: { [Kind in ChangeKind]: Record<keyof ChangeRow<Kind>, ColumnType> } = {
  answers: {
    id: 'uuid',
    stepId: 'uuid',
    answer: 'jsonb',
    isCorrect: 'boolean',
    answeredAtMs: 'float8',
    isRepeat: 'boolean',
    points: 'integer',
  },
  scores: { correct: 'integer', total: 'integer', score: 'float8' },
  mastery: { skillId: 'uuid', value: 'float8' },
  completions: { lessonId: 'uuid', isPassed: 'boolean' },
  closedRecommendations: { skillId: 'uuid' },
  openedRecommendations: { skillId: 'uuid', lessonId: 'uuid', sourceLessonId: 'uuid', text: 'text' },
};
const CHANGE_KINDS = Object.keys(COLUMN_TYPES) as ChangeKind[];

/** SKIP LOCKED: a statement for many children must not wait for one of them, or deadlock. */
const CHILD_CLAUSE = `child AS (
    UPDATE children SET points = points + earned_points, progress_version = version + 1
    FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::integer[], $5::integer[], $6::timestamptz[])
      WITH ORDINALITY AS write (child_id, attempt_id, lesson_id, version, earned_points, now, write_number)
    WHERE id = (SELECT id FROM children WHERE id = child_id FOR NO KEY UPDATE SKIP LOCKED)
      AND progress_version = version
    RETURNING write_number, child_id, attempt_id, lesson_id, grade, now)`;
const CHILD_PARAMETER_COUNT = 6;

/**
 * The common table expressions of each kind of change. `rows` joins the kind's rows, as `change`, to
 * `child`, which holds only the writes whose optimistic lock succeeded. ORDER BY sets sequence_number.
 */
const CLAUSE_BUILDERS: Record<ChangeKind, (rows: string) => string> = {
  answers: (rows) => `new_answers AS (
    SELECT attempt_id, change.*, to_timestamp("answeredAtMs" / 1000) AS answered_at FROM ${rows}
  ), answers AS (
    INSERT INTO step_answers (id, attempt_id, step_id, answer, is_correct, is_repeat, answered_at)
    SELECT id, attempt_id, "stepId", answer, "isCorrect", "isRepeat", answered_at
    FROM new_answers ORDER BY row_number
  ), uncredited AS (
    SELECT child_id, challenges.id AS challenge_id, lesson_id, earned.*
    FROM child JOIN challenges USING (grade), LATERAL (
      SELECT array_agg("stepId") AS step_ids, sum(points) AS points FROM new_answers
      WHERE write_number = child.write_number AND points > 0 AND answered_at >= starts_at
        AND "stepId" <> ALL(coalesce((
          SELECT step_ids FROM challenge_credits
          WHERE (child_id, challenge_id, lesson_id) = (child.child_id, challenges.id, child.lesson_id)), '{}'))
      HAVING count(*) > 0
    ) earned
    WHERE now < ends_at
      AND (subject_id IS NULL OR subject_id = (SELECT subject_id FROM lessons WHERE id = lesson_id))
  ), credits AS (
    INSERT INTO challenge_credits AS credit (child_id, challenge_id, lesson_id, step_ids)
    SELECT child_id, challenge_id, lesson_id, step_ids FROM uncredited
    ON CONFLICT (child_id, challenge_id, lesson_id) DO UPDATE SET step_ids = credit.step_ids || excluded.step_ids
  ), entries AS (
    INSERT INTO challenge_entries AS entry (child_id, challenge_id, points)
    SELECT child_id, challenge_id, points FROM uncredited
    ON CONFLICT (child_id, challenge_id) DO UPDATE SET points = entry.points + excluded.points)`,

  scores: (rows) => `scores AS (
    UPDATE attempts SET correct = change.correct, total = change.total, score = change.score
    FROM ${rows} WHERE id = attempt_id)`,

  mastery: (rows) => `skills AS (
    INSERT INTO mastery (child_id, skill_id, value, last_updated)
    SELECT child_id, "skillId", value, now FROM ${rows}
    ON CONFLICT (child_id, skill_id) DO UPDATE SET value = excluded.value, last_updated = excluded.last_updated)`,

  completions: (rows) => `completions AS (
    INSERT INTO lesson_completions (child_id, lesson_id, is_passed)
    SELECT child_id, "lessonId", "isPassed" FROM ${rows}
    ON CONFLICT (child_id, lesson_id) DO UPDATE SET is_passed = true WHERE excluded.is_passed)`,

  closedRecommendations: (rows) => `closed AS (
    UPDATE recommendations SET closed_at = now FROM ${rows}
    WHERE recommendations.child_id = child.child_id AND skill_id = "skillId" AND closed_at IS NULL)`,

  // A conflict is a recommendation that closed and opened again within the batch.
  openedRecommendations: (rows) => `opened AS (
    INSERT INTO recommendations (child_id, skill_id, lesson_id, source_lesson_id, text, created_at)
    SELECT child_id, "skillId", "lessonId", "sourceLessonId", text, now FROM ${rows} ORDER BY row_number
    ON CONFLICT (child_id, skill_id) WHERE closed_at IS NULL DO UPDATE SET
      sequence_number = DEFAULT, dismissed = false, created_at = excluded.created_at,
      text = excluded.text, lesson_id = excluded.lesson_id, source_lesson_id = excluded.source_lesson_id)`,
};

function buildStatement(kinds: readonly ChangeKind[]): string {
  let parameterCount = CHILD_PARAMETER_COUNT;
  const clauses = kinds.map((kind) => {
    const types = ['integer', ...Object.values(COLUMN_TYPES[kind])];
    const columns = types.map((type) =>
      type === 'jsonb'
        ? `jsonb_array_elements($${++parameterCount})`
        : `unnest($${++parameterCount}::${type}[])`,
    );
    const names = Object.keys(COLUMN_TYPES[kind]).map((name) => `"${name}"`);
    return CLAUSE_BUILDERS[kind](`child JOIN ROWS FROM (${columns.join(', ')})
      WITH ORDINALITY AS change (write_number, ${names.join(', ')}, row_number) USING (write_number)`);
  });
  const challengeIdsSql = kinds.includes('answers')
    ? '(SELECT json_agg(challenge_id) FROM uncredited WHERE child_id = child.child_id)'
    : 'NULL';
  return `WITH ${[CHILD_CLAUSE, ...clauses].join(', ')}
    SELECT child_id AS "childId", ${challengeIdsSql} AS "changedChallengeIds" FROM child`;
}

const statementsByKinds = new Map<string, string>();

function getStatement(kinds: readonly ChangeKind[]): string {
  const key = kinds.join();
  const statement = statementsByKinds.get(key) ?? buildStatement(kinds);
  statementsByKinds.set(key, statement);
  return statement;
}

/** pg escapes and quotes each element of an array, which only text needs. */
function toArrayParameter(type: ColumnType, values: unknown[]): unknown {
  if (type === 'jsonb') return JSON.stringify(values);
  return type === 'text' ? values : `{${values.join()}}`;
}

/** Transposes the rows of `kind` into its array parameters. */
function listColumnValues<Kind extends ChangeKind>(kind: Kind, writes: readonly ProgressWrite[]) {
  const writeNumbers: number[] = [];
  const rows: ChangeRow<Kind>[] = [];
  for (const [index, { changes }] of writes.entries()) {
    for (const row of changes[kind] ?? []) {
      writeNumbers.push(index + 1);
      rows.push(row);
    }
  }
  const names = Object.keys(COLUMN_TYPES[kind]) as (keyof ChangeRow<Kind>)[];
  return [
    toArrayParameter('integer', writeNumbers),
    ...names.map((name) =>
      toArrayParameter(
        COLUMN_TYPES[kind][name],
        rows.map((row) => row[name]),
      ),
    ),
  ];
}

/**
 * Applies `writes` in one statement that includes only the kinds of change that occur. A write has no effect,
 * and its result is undefined, if its child is locked elsewhere, has changed since `progressVersion`, or has
 * an earlier write in `writes`.
 */
export async function writeProgress(
  database: Database,
  writes: readonly ProgressWrite[],
): Promise<(ProgressWriteResult | undefined)[]> {
  const firstWrites = writes.filter(
    (write) => write === writes.find(({ childId }) => childId === write.childId),
  );
  const kinds = CHANGE_KINDS.filter((kind) => firstWrites.some(({ changes }) => changes[kind]?.length));
  const results = await queryRows<ProgressWriteResult>(database, getStatement(kinds), [
    firstWrites.map(({ childId }) => childId),
    firstWrites.map(({ attemptId }) => attemptId),
    firstWrites.map(({ lessonId }) => lessonId),
    firstWrites.map(({ progressVersion }) => progressVersion),
    firstWrites.map(({ changes }) => changes.answers?.reduce((sum, { points }) => sum + points, 0) ?? 0),
    firstWrites.map(({ now }) => now),
    ...kinds.flatMap((kind) => listColumnValues(kind, firstWrites)),
  ]);
  return writes.map((write) =>
    firstWrites.includes(write) ? results.find(({ childId }) => childId === write.childId) : undefined,
  );
}
