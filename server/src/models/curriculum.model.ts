import type { Lesson, StepKind, Subject } from '@sunbula/core';
import { queryRow, queryRows, type Database } from '../database/pool';

export const CATALOG_VERSION_COLUMN = '(SELECT version FROM catalog_version) AS "catalogVersion"';

export interface LessonRow extends Omit<Lesson, 'skills'> {
  /** Changes whenever a step of the lesson is inserted, updated or deleted. Null without steps. */
  stepsVersion: string | null;
}

export interface SkillRow {
  id: string;
  subjectId: string;
  grade: number;
  title: string;
  prerequisiteSkillId: string | null;
  parentTip: string | null;
}

/** The row's other columns are unvalidated input for `stepSchema`. */
export interface StepRow {
  id: string;
  lessonId: string;
  skillId: string | null;
  kind: StepKind;
  isArchived: boolean;
  isBankQuestion: boolean;
  /** The number of the step's rows in `question_revisions`. */
  revision: number;
}

/** A payload that an edit replaced. */
export interface RevisionRow {
  stepId: string;
  payload: unknown;
  replacedAtMs: number;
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

/** `xmin`, the transaction that wrote a row, changes with every update. */
export function listLessonRows(database: Database) {
  return queryRows<LessonRow>(
    database,
    `SELECT id, subject_id AS "subjectId", grade, semester, unit, unit_title AS "unitTitle", sort_order AS "order",
       title, nullif(btrim(image_url), '') AS "imageUrl", printed_page AS "printedPage",
       nullif(btrim(textbook_page_image), '') AS "textbookPageImage", published, "stepsVersion"
     FROM lessons LEFT JOIN (
       SELECT lesson_id AS id, count(*) || '/' || sum(xmin::text::bigint) AS "stepsVersion" FROM steps GROUP BY lesson_id
     ) versions USING (id)
     ORDER BY grade, semester, unit, sort_order, id`,
  );
}

export function listSkillRows(database: Database) {
  return queryRows<SkillRow>(
    database,
    `SELECT id, subject_id AS "subjectId", grade, title, prerequisite_skill_id AS "prerequisiteSkillId",
       parent_tip AS "parentTip"
     FROM skills`,
  );
}

export function listStepRows(database: Database, lessonId: string) {
  return queryRows<StepRow>(
    database,
    `SELECT id, lesson_id AS "lessonId", archived_at IS NOT NULL AS "isArchived",
       sort_order AS "order", kind, nullif(btrim(narration_audio), '') AS "narrationAudio",
       nullif(btrim(media_url), '') AS "mediaUrl", language, skill_id AS "skillId",
       is_bank_question AS "isBankQuestion", nullif(btrim(template_key), '') AS "templateKey",
       jsonb_strip_nulls(payload) AS payload,
       (SELECT count(*)::integer FROM question_revisions WHERE step_id = steps.id) AS revision
     FROM steps WHERE lesson_id = $1 ORDER BY sort_order, id`,
    [lessonId],
  );
}

/** Lists the rows oldest first, so the index of a row among those of its step is its revision. */
export function listRevisionRows(database: Database, stepIds: string[]) {
  return queryRows<RevisionRow>(
    database,
    `SELECT step_id AS "stepId", jsonb_strip_nulls(payload) AS payload,
       date_part('epoch', replaced_at) * 1000 AS "replacedAtMs"
     FROM question_revisions WHERE step_id = ANY($1) ORDER BY id`,
    [stepIds],
  );
}
