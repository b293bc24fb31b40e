import type { Lesson, Subject } from '@sunbula/core';
import { queryRow, queryRows, type Database } from '../lib/database';

const MAX_REVISION_COUNT = 3;

export const CATALOG_VERSION_COLUMN = '(SELECT version FROM catalog_version) AS "catalogVersion"';

export type LessonRow = Omit<Lesson, 'skills'>;

export interface SkillRow {
  id: string;
  subjectId: string;
  title: string;
  prerequisiteSkillId: string | null;
  parentTip: string | null;
}

/** The row's other columns are unvalidated input for `stepSchema`. */
export interface StepRow {
  id: string;
  lessonId: string;
  skillId: string | null;
  rowVersion: string;
  isArchived: boolean;
  earlierPayloads: unknown[];
}

export async function getCatalogVersion(database: Database): Promise<number> {
  const row = await queryRow<{ catalogVersion: number }>(database, `SELECT ${CATALOG_VERSION_COLUMN}`);
  return row?.catalogVersion ?? 0;
}

export function listSubjects(database: Database, grade: number | undefined) {
  return queryRows<Subject>(
    database,
    `SELECT id, name_ar AS "nameAr", name_en AS "nameEn", colour, min_grade AS "minGrade", max_grade AS "maxGrade"
     FROM subjects WHERE $1::integer IS NULL OR $1 BETWEEN min_grade AND max_grade ORDER BY sort_order, id`,
    [grade],
  );
}

export function listLessonRows(database: Database) {
  return queryRows<LessonRow>(
    database,
    `SELECT id, subject_id AS "subjectId", grade, semester, unit, unit_title AS "unitTitle", sort_order AS "order",
       title, nullif(btrim(image_url), '') AS "imageUrl", printed_page AS "printedPage",
       nullif(btrim(textbook_page_image), '') AS "textbookPageImage", published
     FROM lessons ORDER BY grade, semester, unit, sort_order, id`,
  );
}

export function listSkillRows(database: Database) {
  return queryRows<SkillRow>(
    database,
    `SELECT id, subject_id AS "subjectId", title, prerequisite_skill_id AS "prerequisiteSkillId",
       parent_tip AS "parentTip"
     FROM skills`,
  );
}

/** `xmin`, the transaction that wrote the row, changes with every update. */
export function listStepVersions(database: Database) {
  return queryRows<{ id: string; rowVersion: string }>(
    database,
    'SELECT id, xmin::text AS "rowVersion" FROM steps ORDER BY sort_order, id',
  );
}

export function listStepRows(database: Database, stepIds: string[]) {
  return queryRows<StepRow>(
    database,
    `SELECT id, lesson_id AS "lessonId", xmin::text AS "rowVersion", archived_at IS NOT NULL AS "isArchived",
       sort_order AS "order", kind, nullif(btrim(narration_audio), '') AS "narrationAudio",
       nullif(btrim(media_url), '') AS "mediaUrl", language, skill_id AS "skillId",
       jsonb_strip_nulls(payload) AS payload, ARRAY(
         SELECT jsonb_strip_nulls(payload) FROM question_revisions WHERE step_id = steps.id
         ORDER BY id DESC LIMIT ${MAX_REVISION_COUNT}
       ) AS "earlierPayloads"
     FROM steps WHERE id = ANY($1)`,
    [stepIds],
  );
}
