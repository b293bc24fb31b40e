import {
  computeLessonStates,
  listLessonMediaUrls,
  type ChildLesson,
  type Lesson,
  type LessonDetail,
  type MediaFile,
  type Step,
  type Subject,
} from '@sunbula/core';
import { decodeSteps, findListedLesson, listCourseLessons } from '../catalog/catalog';
import type { FamilyContext } from '../context';
import { requireFound } from '../http/api-error';
import { statMediaFiles } from '../media/media-files';
import { listSubjects } from '../models/curriculum.model';
import { listTextbookPages } from '../models/textbook.model';
import { getLessonProgress } from './progress.controller';

export function getSubjects({ pool }: FamilyContext, { grade }: { grade?: number }): Promise<Subject[]> {
  return listSubjects(pool, grade);
}

export async function getLessons(
  context: FamilyContext,
  { subject, grade, childId }: { subject: string; grade: number; childId?: string },
): Promise<Lesson[] | ChildLesson[]> {
  const lessons = listCourseLessons(context.catalog, { subjectId: subject, grade });
  return childId ? computeLessonStates(lessons, await getLessonProgress(context, childId)) : lessons;
}

export async function getLesson(
  { pool, catalog }: FamilyContext,
  { id }: { id: string },
): Promise<LessonDetail> {
  const { lesson, steps, bank } = requireFound(findListedLesson(catalog, id), 'Lesson');
  const imageUrls = [
    lesson.textbookPageImage,
    ...decodeSteps([...steps, ...bank]).map(({ payload }) => payload.textbook?.pageImage),
  ];
  const pages = await listTextbookPages(
    pool,
    lesson,
    imageUrls.flatMap((url) => url ?? []),
  );
  return {
    ...lesson,
    textbookTitle: pages.find(({ isSample }) => !isSample)?.textbookTitle ?? null,
    textbookPages: pages.map(({ textbookTitle, ...page }) => page),
  };
}

export function getSteps({ catalog }: FamilyContext, { id }: { id: string }): Step[] {
  return decodeSteps(requireFound(findListedLesson(catalog, id), 'Lesson').steps);
}

export function getBank({ catalog }: FamilyContext, { id }: { id: string }): Step[] {
  return decodeSteps(requireFound(findListedLesson(catalog, id), 'Lesson').bank);
}

export async function getLessonMedia(context: FamilyContext, params: { id: string }): Promise<MediaFile[]> {
  const urls = listLessonMediaUrls(await getLesson(context, params), [
    ...getSteps(context, params),
    ...getBank(context, params),
  ]);
  return statMediaFiles(context.dependencies.mediaDirectory, urls);
}
