import type { Clip } from '../audio/clip';
import { computeHash } from '../hash';
import type { LessonFile } from '../lesson-file/lesson-schema';
import type { SourceStepOf } from '../lesson-file/step-schema';

/** Increment after a change to the slide layout or the encoding, so that every video gets a new URL. */
const VIDEO_VERSION = 2;

export interface VideoRequest {
  lesson: Pick<LessonFile, 'path' | 'subjectId' | 'title'>;
  slides: SourceStepOf<'video'>['slides'];
  /** One clip per slide. */
  clips: Clip[];
}

export function getVideoFileName({ lesson, slides, clips }: VideoRequest): string {
  const inputs = [
    VIDEO_VERSION,
    lesson.subjectId,
    lesson.title,
    slides,
    clips.map(({ url, durationMs }) => ({ url, durationMs })),
  ];
  return `${computeHash(JSON.stringify(inputs))}.mp4`;
}
