import type { Lesson, LessonSkill, Question, Step } from '@sunbula/core';
import type { LessonRow, SkillRow } from '../models/curriculum.model';

export interface StepRecord {
  id: string;
  lessonId: string;
  skillId: string | null;
  rowVersion: string;
  isArchived: boolean;
  /** Undefined if the row fails the step schema. */
  step: Step | undefined;
  /** The valid payloads that this question has had, newest first. */
  questionRevisions: Question[];
}

export interface CatalogLesson {
  lesson: Lesson;
  /** The valid steps that are not archived, in order. */
  steps: Step[];
  /** The lesson is published and all its steps are valid. */
  isListed: boolean;
}

interface CatalogSkill extends SkillRow, LessonSkill {
  /** The earliest listed lesson that assesses the skill. */
  firstLessonId: string | null;
}

/** An immutable snapshot of the curriculum. It includes unlisted lessons, whose answers may be queued. */
export interface Catalog {
  version: number;
  lessonsById: ReadonlyMap<string, CatalogLesson>;
  stepsById: ReadonlyMap<string, StepRecord>;
  skillsById: ReadonlyMap<string, CatalogSkill>;
  /** In curriculum order. */
  listedLessons: readonly Lesson[];
}

function listQuestionSkillIds(steps: readonly Step[]): string[] {
  return [
    ...new Set(steps.flatMap(({ kind, skillId }) => (kind === 'question' && skillId ? [skillId] : []))),
  ];
}

/** `lessonRows` and `stepRecords` must be in curriculum order. */
export function buildCatalog(
  version: number,
  lessonRows: readonly LessonRow[],
  skillRows: readonly SkillRow[],
  stepRecords: readonly StepRecord[],
): Catalog {
  const lessonsById = new Map<string, CatalogLesson>(
    lessonRows.map((row) => [row.id, { lesson: { ...row, skills: [] }, steps: [], isListed: row.published }]),
  );
  for (const { lessonId, isArchived, step } of stepRecords) {
    const entry = lessonsById.get(lessonId);
    if (!entry || isArchived) continue;
    if (step) entry.steps.push(step);
    else entry.isListed = false;
  }

  const listedEntries = [...lessonsById.values()].filter(({ isListed }) => isListed);
  const firstLessonIds = new Map<string | null, string>();
  for (const { lesson, steps } of listedEntries.toReversed()) {
    for (const skillId of listQuestionSkillIds(steps)) firstLessonIds.set(skillId, lesson.id);
  }

  const skillsById = new Map<string, CatalogSkill>(
    skillRows.map((row) => [
      row.id,
      {
        ...row,
        firstLessonId: firstLessonIds.get(row.id) ?? null,
        prerequisiteLessonId: firstLessonIds.get(row.prerequisiteSkillId) ?? null,
      },
    ]),
  );
  for (const { lesson, steps } of lessonsById.values()) {
    lesson.skills = listQuestionSkillIds(steps)
      .flatMap((skillId) => skillsById.get(skillId) ?? [])
      .map(({ id, title, prerequisiteLessonId }) => ({ id, title, prerequisiteLessonId }));
  }

  return {
    version,
    lessonsById,
    skillsById,
    stepsById: new Map(stepRecords.map((record) => [record.id, record])),
    listedLessons: listedEntries.map(({ lesson }) => lesson),
  };
}

export function findListedLesson(catalog: Catalog, lessonId: string | null): CatalogLesson | undefined {
  const entry = lessonId === null ? undefined : catalog.lessonsById.get(lessonId);
  return entry?.isListed ? entry : undefined;
}

export function listLessonSkillIds(catalog: Catalog, lessonId: string): string[] {
  return catalog.lessonsById.get(lessonId)?.lesson.skills.map(({ id }) => id) ?? [];
}
