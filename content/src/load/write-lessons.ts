import type { ClientBase } from 'pg';
import type { CompiledLesson, SkillRow } from '../compile/compile-lesson';
import { hashLessonRows, type LessonRows } from './stored-lessons';

export function toLessonRows({ path, samplePage, ...rows }: CompiledLesson): LessonRows {
  return { ...rows, published: true };
}

export async function upsertSkills(client: ClientBase, skills: SkillRow[]): Promise<void> {
  await client.query(
    `INSERT INTO skills (id, subject_id, grade, code, title, parent_tip, prerequisite_skill_id)
     SELECT * FROM jsonb_to_recordset($1) AS skill (
       id uuid, "subjectId" text, grade int, code text, title text, tip text, "prerequisiteSkillId" uuid)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title, parent_tip = excluded.parent_tip,
       prerequisite_skill_id = excluded.prerequisite_skill_id`,
    [JSON.stringify(skills)],
  );
}

async function upsertLessonRows(client: ClientBase, lessons: CompiledLesson[]): Promise<void> {
  const records = lessons.map((lesson) => ({
    ...lesson,
    steps: undefined,
    sourceHash: hashLessonRows(toLessonRows(lesson)),
  }));
  await client.query(
    `INSERT INTO lessons (published, id, subject_id, grade, semester, unit, unit_title, sort_order, title,
                          image_url, printed_page, source_key, source_hash)
     SELECT true, * FROM jsonb_to_recordset($1) AS lesson (
       id uuid, "subjectId" text, grade int, semester int, unit int, "unitTitle" text, "order" int, title text,
       "imageUrl" text, "printedPage" int, path text, "sourceHash" text)
     ON CONFLICT (id) DO UPDATE SET published = true, semester = excluded.semester, unit = excluded.unit,
       unit_title = excluded.unit_title, sort_order = excluded.sort_order, title = excluded.title,
       image_url = excluded.image_url, printed_page = excluded.printed_page, source_hash = excluded.source_hash,
       -- A corrected page number invalidates the link that an import made from the old number.
       textbook_page_image = nullif(lessons.textbook_page_image, (
         SELECT page.image_url FROM textbook_pages AS page
         WHERE page.image_url = lessons.textbook_page_image AND page.printed_page = lessons.printed_page
           AND page.printed_page IS DISTINCT FROM excluded.printed_page))`,
    [JSON.stringify(records)],
  );
}

/** A removed step is archived even without stored answers, because a device may have some queued. */
async function replaceSteps(client: ClientBase, lessons: CompiledLesson[]): Promise<void> {
  const steps = lessons.flatMap((lesson) => lesson.steps);
  await client.query(
    `UPDATE steps SET archived_at = now() WHERE lesson_id = ANY ($1) AND id <> ALL ($2) AND archived_at IS NULL`,
    [lessons.map(({ id }) => id), steps.map(({ id }) => id)],
  );
  await client.query(
    `INSERT INTO steps (id, lesson_id, sort_order, kind, narration_audio, media_url, language, skill_id, payload,
                        is_bank_question, template_key)
     SELECT * FROM jsonb_to_recordset($1) AS step (
       id uuid, "lessonId" uuid, "order" int, kind text, "narrationAudio" text, "mediaUrl" text, language text,
       "skillId" uuid, payload jsonb, "isBankQuestion" boolean, "templateKey" text)
     ON CONFLICT (id) DO UPDATE SET sort_order = excluded.sort_order, narration_audio = excluded.narration_audio,
       media_url = excluded.media_url, language = excluded.language, skill_id = excluded.skill_id,
       lesson_id = excluded.lesson_id, kind = excluded.kind, payload = excluded.payload, archived_at = NULL,
       is_bank_question = excluded.is_bank_question, template_key = excluded.template_key`,
    [JSON.stringify(steps)],
  );
}

/** Links each lesson that has no page or a sample to its imported page, or else to its new sample. */
async function linkTextbookPages(client: ClientBase, lessons: CompiledLesson[]): Promise<void> {
  const records = JSON.stringify(lessons.map(({ id, samplePage }) => ({ ...samplePage, lessonId: id })));
  await client.query(
    `INSERT INTO textbook_pages (image_url, width, height, placeholder)
     SELECT * FROM jsonb_to_recordset($1) AS sample (url text, width int, height int, placeholder text)
     WHERE url IS NOT NULL ON CONFLICT DO NOTHING`,
    [records],
  );
  await client.query(
    `UPDATE lessons SET textbook_page_image = coalesce((
       SELECT page.image_url FROM textbooks AS book JOIN textbook_pages AS page ON page.textbook_id = book.id
       WHERE (book.subject_id, book.grade, book.semester, page.printed_page)
         = (lessons.subject_id, lessons.grade, lessons.semester, lessons.printed_page)
       LIMIT 1), sample.url)
     FROM jsonb_to_recordset($1) AS sample ("lessonId" uuid, url text)
     WHERE lessons.id = sample."lessonId" AND (textbook_page_image IS NULL
       OR textbook_page_image IN (SELECT image_url FROM textbook_pages WHERE textbook_id IS NULL))`,
    [records],
  );
}

export async function writeLessons(client: ClientBase, lessons: CompiledLesson[]): Promise<void> {
  await upsertLessonRows(client, lessons);
  await replaceSteps(client, lessons);
  await linkTextbookPages(client, lessons);
}

export async function unpublishLesson(client: ClientBase, rows: LessonRows): Promise<void> {
  await client.query('UPDATE lessons SET published = false, source_hash = $2 WHERE id = $1', [
    rows.id,
    hashLessonRows({ ...rows, published: false }),
  ]);
}
