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
import { findListedLesson } from '../catalog/catalog';
import type { FamilyContext } from '../context';
import { requireFound } from '../lib/api-error';
import { getMediaByteSize } from '../lib/media-files';
import { listSubjects } from '../models/curriculum.model';
import { listTextbookPages } from '../models/textbook.model';
import { getProgress } from './progress.controller';

export function getSubjects({ pool }: FamilyContext, { grade }: { grade?: number }): Promise<Subject[]> {
  return listSubjects(pool, grade);
}

export async function getLessons(
  context: FamilyContext,
  { subject, grade, childId }: { subject: string; grade: number; childId?: string },
): Promise<Lesson[] | ChildLesson[]> {
  const lessons = context.catalog.listedLessons.filter(
    (lesson) => lesson.grade === grade && lesson.subjectId === subject,
  );
  return childId ? computeLessonStates(lessons, await getProgress(context, { id: childId })) : lessons;
}

export async function getLesson(
  { pool, catalog }: FamilyContext,
  { id }: { id: string },
): Promise<LessonDetail> {
  const { lesson, steps } = requireFound(findListedLesson(catalog, id), 'Lesson');
  const imageUrls = [lesson.textbookPageImage, ...steps.map(({ payload }) => payload.textbook?.pageImage)];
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
  return requireFound(findListedLesson(catalog, id), 'Lesson').steps;
}

export async function getLessonMedia(context: FamilyContext, params: { id: string }): Promise<MediaFile[]> {
  const urls = listLessonMediaUrls(await getLesson(context, params), getSteps(context, params));
  const { mediaDirectory } = context.dependencies;
  return Promise.all(
    urls.map(async (url) => ({ url, byteSize: await getMediaByteSize(mediaDirectory, url) })),
  );
}
