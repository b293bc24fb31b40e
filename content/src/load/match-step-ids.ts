import { toWesternDigits } from '@sunbula/core';
import type { ClientBase } from 'pg';
import type { StepRow } from '../compile/compile-lesson';
import { getStepId, listStepKeys } from '../compile/ids';
import type { LessonFile } from '../lesson-file/lesson-schema';

type Payload = Record<string, unknown>;

export interface StoredStep {
  isArchived: boolean;
  wording: Payload;
}

/** What tells two steps with the same key apart. Each key outweighs all the keys after it. */
const WORDING_KEYS = [
  'prompt',
  'transcript',
  'instruction',
  'title',
  'caption',
  'picture',
  'image',
  'solution',
  'hint',
];

/** Reads the steps of the lessons that came from files, archived ones included, by id. */
export async function readStoredSteps(client: ClientBase): Promise<Map<string, StoredStep>> {
  const { rows } = await client.query<StoredStep & { id: string }>(
    `SELECT steps.id, archived_at IS NOT NULL AS "isArchived",
            (SELECT coalesce(jsonb_object_agg(key, value), '{}') FROM jsonb_each(payload) WHERE key = ANY ($1)) AS wording
     FROM steps JOIN lessons ON lessons.id = lesson_id WHERE source_key IS NOT NULL`,
    [WORDING_KEYS],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

function getWording(payload: Payload, key: string): unknown {
  return key === 'picture' ? (payload.picture as Payload | undefined)?.source : payload[key];
}

function listNumerals({ prompt, caption }: Payload): string | undefined {
  return prompt ? toWesternDigits(`${prompt} ${caption}`).match(/\d+/g)?.sort().join() : undefined;
}

/** Returns undefined if `storedStep` is another step: a question with other numbers, or a removed one. */
function computeSimilarity(payload: Payload, { wording, isArchived }: StoredStep): number | undefined {
  const [numerals, storedNumerals] = [payload, wording].map(listNumerals);
  if (numerals && storedNumerals && numerals !== storedNumerals) return undefined;
  const equalKeys = WORDING_KEYS.filter((key) => getWording(payload, key) === getWording(wording, key));
  const isRestored = WORDING_KEYS.slice(0, WORDING_KEYS.indexOf('image')).every((key) =>
    equalKeys.includes(key),
  );
  if (isArchived && !isRestored) return undefined;
  return WORDING_KEYS.reduce((similarity, key) => 2 * similarity + Number(equalKeys.includes(key)), 0);
}

/**
 * Returns the ids of the lesson's `rows`. Among steps with the same key, such as two questions with the
 * same answer, each stored id stays with the step that is worded most like it, wherever that step moved.
 */
export function matchStepIds(
  lesson: LessonFile,
  rows: StepRow[],
  storedSteps: Map<string, StoredStep>,
): string[] {
  const keys = listStepKeys(lesson);
  const candidates = keys.flatMap((key, index) => {
    const matches = [];
    for (let occurrence = 1; ; occurrence++) {
      const id = getStepId(lesson, `${key}#${occurrence}`);
      const storedStep = storedSteps.get(id);
      if (!storedStep) return matches;
      const similarity = computeSimilarity(rows[index]?.payload as Payload, storedStep);
      if (similarity !== undefined) matches.push({ id, index, similarity });
    }
  });

  const ids: (string | undefined)[] = [];
  for (const { id, index } of candidates.sort((left, right) => right.similarity - left.similarity)) {
    if (!ids.includes(id)) ids[index] ??= id;
  }
  function createUnusedId(key: string, occurrence = 1): string {
    const id = getStepId(lesson, `${key}#${occurrence}`);
    return storedSteps.has(id) || ids.includes(id) ? createUnusedId(key, occurrence + 1) : id;
  }
  return keys.map((key, index) => (ids[index] ??= createUnusedId(key)));
}
