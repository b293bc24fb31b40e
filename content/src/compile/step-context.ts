import { getBookLanguage } from '@sunbula/core';
import type { Clip } from '../audio/clip-manifest';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { hasSpokenWords, type RichText } from '../lesson-file/rich-text';
import type { PictureLayout } from '../pictures/image-request';
import type { Picture } from '../pictures/parse-picture';
import type { MediaResolver } from './media-resolver';

export interface StepContext {
  lesson: LessonFile;
  media: MediaResolver;
  stepId: string;
  stepNumber: number;
  /** The id of the nearest preceding listening step. */
  listeningStepId: string | undefined;
}

export function findTextClip(
  { media, stepNumber }: StepContext,
  text: RichText,
  field: string,
): Clip | undefined {
  return hasSpokenWords(text) ? media.findClip({ text: text.speech }, { stepNumber, field }) : undefined;
}

export function getPictureUrl(
  { media, lesson }: Pick<StepContext, 'media' | 'lesson'>,
  picture: Picture | undefined,
  layout: PictureLayout,
): string | undefined {
  return picture && media.getImageUrl({ picture, layout, language: getBookLanguage(lesson.subjectId) });
}
