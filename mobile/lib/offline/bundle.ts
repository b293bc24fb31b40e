import type { LessonDetail, MediaFile, Step } from '@sunbula/core';
import type { ApiClient } from '../api';

export interface LessonBundle {
  lesson: LessonDetail;
  steps: Step[];
}

export async function fetchBundle(api: ApiClient, lessonId: string): Promise<LessonBundle> {
  const [lesson, steps] = await Promise.all([
    api.get<LessonDetail>(`/lessons/${lessonId}`),
    api.get<Step[]>(`/lessons/${lessonId}/steps`),
  ]);
  return { lesson, steps };
}

export function fetchMediaFiles(api: ApiClient, lessonId: string): Promise<MediaFile[]> {
  return api.get<MediaFile[]>(`/lessons/${lessonId}/media`);
}

/** A file that several lessons share counts once. */
export function sumByteSizes(files: readonly MediaFile[]): number {
  const sizeByUrl = new Map(files.map(({ url, byteSize }) => [url, byteSize ?? 0]));
  return [...sizeByUrl.values()].reduce((sum, size) => sum + size, 0);
}
