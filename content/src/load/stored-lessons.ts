import type { ClientBase } from 'pg';
import { computeHash } from '../hash';
import type { CompiledLesson, SkillRow } from '../compile/compile-lesson';

/** The rows of a lesson that `content:load` owns. The textbook link is not one: an import may set it. */
export interface LessonRows extends Omit<CompiledLesson, 'path' | 'samplePage'> {
  published: boolean;
}

export interface StoredLesson {
  rows: LessonRows;
  sourceKey: string | null;
  sourceHash: string | null;
  textbookPageImage: string | null;
}

const SKILL_COLUMNS = `id, subject_id AS "subjectId", grade, code, title, parent_tip AS tip,
  prerequisite_skill_id AS "prerequisiteSkillId"`;

export async function readStoredSkills(client: ClientBase): Promise<SkillRow[]> {
  return (
    await client.query<SkillRow>(`SELECT ${SKILL_COLUMNS} FROM skills ORDER BY subject_id, grade, code`)
  ).rows;
}

/** Reads every lesson with its active steps and their skills. */
export async function readStoredLessons(client: ClientBase): Promise<StoredLesson[]> {
  const result = await client.query<LessonRows & Omit<StoredLesson, 'rows'>>(
    `SELECT id, subject_id AS "subjectId", grade, semester, unit, unit_title AS "unitTitle",
            sort_order AS "order", title, image_url AS "imageUrl", printed_page AS "printedPage", published,
            textbook_page_image AS "textbookPageImage", source_key AS "sourceKey", source_hash AS "sourceHash",
            (SELECT coalesce(json_agg(step ORDER BY "order", id), '[]') FROM (
               SELECT id, lesson_id AS "lessonId", sort_order AS "order", kind, language, payload,
                      narration_audio AS "narrationAudio", media_url AS "mediaUrl", skill_id AS "skillId",
                      is_bank_question AS "isBankQuestion", template_key AS "templateKey"
               FROM steps WHERE lesson_id = lessons.id AND archived_at IS NULL
             ) AS step) AS steps,
            (SELECT coalesce(json_agg(skill), '[]') FROM (
               SELECT ${SKILL_COLUMNS} FROM skills
               WHERE id IN (SELECT skill_id FROM steps WHERE lesson_id = lessons.id AND archived_at IS NULL)
             ) AS skill) AS skills
     FROM lessons ORDER BY subject_id, grade, semester, unit, sort_order`,
  );
  return result.rows.map(({ sourceKey, sourceHash, textbookPageImage, ...rows }) => ({
    rows,
    sourceKey,
    sourceHash,
    textbookPageImage,
  }));
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)));
}

/** Gives compiled rows and the same rows read back from jsonb the same hash. */
export function hashLessonRows({ skills, ...rows }: LessonRows): string {
  const stepSkills = rows.steps.map(({ skillId }) => skills.find(({ id }) => id === skillId));
  // The defaults of these columns stay out of the hash, which databases of 1.1.0 hold without them.
  const steps = rows.steps.map(({ isBankQuestion, templateKey, ...step }) => ({
    ...step,
    isBankQuestion: isBankQuestion || undefined,
    templateKey: templateKey ?? undefined,
  }));
  return computeHash(JSON.stringify([{ ...rows, steps }, stepSkills], sortObjectKeys));
}
