import { listQuestionSkillIds, type Lesson, type LessonSkill, type Step } from '@sunbula/core';
import type { LessonRow, SkillRow, StepRow } from '../models/curriculum.model';

export interface StepRecord extends StepRow {
  /**
   * The parsed step as UTF-8 JSON, which takes less than half the memory of its objects and is outside the
   * collected heap. Undefined if the row fails the step schema.
   */
  json: Buffer | undefined;
}

/** The steps of one lesson. Successive catalogs share it until one of its rows changes. */
export interface LessonSteps {
  stepsVersion: string | null;
  /** Every row, in order. */
  records: StepRecord[];
  /** The sequence: the valid steps that are neither archived nor in the bank. */
  steps: StepRecord[];
  bank: StepRecord[];
  hasValidSequence: boolean;
}

export interface CatalogLesson extends LessonSteps {
  lesson: Lesson;
  /** The lesson is published and has a valid sequence. */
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
  /** The listed lessons of each subject and grade, in curriculum order. */
  courses: ReadonlyMap<string, Lesson[]>;
}

export function decodeStep(record: StepRecord | undefined): Step | undefined {
  return record?.json && JSON.parse(record.json.toString());
}

export function decodeSteps(records: readonly StepRecord[]): Step[] {
  return records.flatMap((record) => decodeStep(record) ?? []);
}

export function groupLessonSteps(stepsVersion: string | null, records: StepRecord[]): LessonSteps {
  const liveRecords = records.filter(({ isArchived }) => !isArchived);
  const sequenceRecords = liveRecords.filter(({ isBankQuestion }) => !isBankQuestion);
  return {
    stepsVersion,
    records,
    steps: sequenceRecords.filter(({ json }) => json),
    bank: liveRecords.filter(({ json, isBankQuestion }) => isBankQuestion && json),
    hasValidSequence: sequenceRecords.every(({ json }) => json),
  };
}

type Course = Pick<Lesson, 'subjectId' | 'grade'>;

const getCourseKey = ({ subjectId, grade }: Course) => `${grade}/${subjectId}`;

/** `lessons` must be in curriculum order. */
export function buildCatalog(
  version: number,
  lessons: readonly [LessonRow, LessonSteps][],
  skillRows: readonly SkillRow[],
): Catalog {
  const entries = lessons.map(([{ stepsVersion, ...row }, lessonSteps]): CatalogLesson => ({
    ...lessonSteps,
    lesson: { ...row, skills: [] },
    isListed: row.published && lessonSteps.hasValidSequence,
  }));

  const courses = new Map<string, Lesson[]>();
  const firstLessonIds = new Map<string | null, string>();
  for (const { lesson, steps } of entries.filter(({ isListed }) => isListed).toReversed()) {
    courses.set(getCourseKey(lesson), [lesson, ...(courses.get(getCourseKey(lesson)) ?? [])]);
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
  const stepsById = new Map<string, StepRecord>();
  for (const { lesson, steps, records } of entries) {
    for (const record of records) stepsById.set(record.id, record);
    lesson.skills = listQuestionSkillIds(steps)
      .flatMap((skillId) => skillsById.get(skillId) ?? [])
      .map(({ id, title, prerequisiteLessonId }) => ({ id, title, prerequisiteLessonId }));
  }

  const lessonsById = new Map(entries.map((entry) => [entry.lesson.id, entry]));
  return { version, lessonsById, skillsById, stepsById, courses };
}

export function listCourseLessons(catalog: Catalog, course: Course): Lesson[] {
  return catalog.courses.get(getCourseKey(course)) ?? [];
}

export function findListedLesson(catalog: Catalog, lessonId: string | null): CatalogLesson | undefined {
  const entry = lessonId === null ? undefined : catalog.lessonsById.get(lessonId);
  return entry?.isListed ? entry : undefined;
}

export function listLessonSkillIds(catalog: Catalog, lessonId: string): string[] {
  return catalog.lessonsById.get(lessonId)?.lesson.skills.map(({ id }) => id) ?? [];
}

export function listSequenceIds(catalog: Catalog, lessonId: string): string[] {
  return catalog.lessonsById.get(lessonId)?.steps.map(({ id }) => id) ?? [];
}

/** Skips the ids of deleted steps. */
export function listStepRecords(catalog: Catalog, stepIds: readonly string[]): StepRecord[] {
  return stepIds.map((id) => catalog.stepsById.get(id)).filter((record) => record !== undefined);
}

export function findStepLesson(catalog: Catalog, stepId: string): Lesson | undefined {
  return catalog.lessonsById.get(catalog.stepsById.get(stepId)?.lessonId ?? '')?.lesson;
}

/** Whether a device that holds the lesson `attemptLessonId` can ask the step as a question. */
export function isLiveQuestion(catalog: Catalog, stepId: string, attemptLessonId: string): boolean {
  const record = catalog.stepsById.get(stepId);
  if (record?.kind !== 'question' || !record.json || record.isArchived) return false;
  return record.lessonId === attemptLessonId || findListedLesson(catalog, record.lessonId) !== undefined;
}
