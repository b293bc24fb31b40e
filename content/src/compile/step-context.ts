import type { Clip } from '../audio/clip';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { hasSpokenWords, type RichText } from '../lesson-file/rich-text';
import type { MediaResolver } from './media-resolver';

export interface StepContext {
  lesson: LessonFile;
  media: MediaResolver;
  stepId: string;
  stepNumber: number;
  isBankQuestion: boolean;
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
