import type { LessonDetail, LessonFingerprints, MediaFile, Step, StepOf } from '@sunbula/core';
import type { ApiClient } from '../api';

export interface LessonBundle {
  lesson: LessonDetail;
  steps: Step[];
  /** The question bank. */
  questions: StepOf<'question'>[];
}

export async function fetchBundle(api: ApiClient, lessonId: string): Promise<LessonBundle> {
  const [lesson, steps, questions] = await Promise.all([
    api.get<LessonDetail>(`/lessons/${lessonId}`),
    api.get<Step[]>(`/lessons/${lessonId}/steps`),
    api.get<StepOf<'question'>[]>(`/lessons/${lessonId}/questions`),
  ]);
  return { lesson, steps, questions };
}

export function fetchMediaFiles(api: ApiClient, lessonId: string): Promise<MediaFile[]> {
  return api.get<MediaFile[]>(`/lessons/${lessonId}/media`);
}

export function fetchFingerprints(api: ApiClient, lessonIds: string[]): Promise<LessonFingerprints> {
  return api.post<LessonFingerprints>('/lessons/fingerprints', { lessonIds });
}

/** A file that several lessons share counts once. */
export function sumByteSizes(files: readonly MediaFile[]): number {
  const sizeByUrl = new Map(files.map(({ url, byteSize }) => [url, byteSize ?? 0]));
  return [...sizeByUrl.values()].reduce((sum, size) => sum + size, 0);
}
