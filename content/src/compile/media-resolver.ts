import type { TextbookRegion } from '@sunbula/core';
import type { Clip, SpeechRequest } from '../audio/clip';
import type { LessonFile } from '../lesson-file/lesson-schema';
import type { ImageLinker } from '../pictures/image-file';
import type { VideoRequest } from '../video/video-file-name';

export interface SamplePage {
  url: string;
  width: number;
  height: number;
  placeholder: string;
  regions: { rule: TextbookRegion; example: TextbookRegion; exercises: TextbookRegion[] };
}

export interface FieldPosition {
  stepNumber: number;
  field: string;
}

/** Maps a lesson's sources to media files. `find…` returns undefined for a file that is not generated. */
export interface MediaResolver {
  getImageUrl: ImageLinker;
  findClip(request: SpeechRequest, position: FieldPosition): Clip | undefined;
  findVideoUrl(request: VideoRequest): string | undefined;
  findSamplePage(lesson: LessonFile): SamplePage | undefined;
}

/** Resolves media as if no clip, video or page were generated. */
export const EMPTY_MEDIA_RESOLVER: MediaResolver = {
  getImageUrl: ({ fileName }) => `/media/images/${fileName}`,
  findClip: () => undefined,
  findVideoUrl: () => undefined,
  findSamplePage: () => undefined,
};
