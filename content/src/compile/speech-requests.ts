import type { SpeechRequest } from '../audio/clip-manifest';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { compileLesson } from './compile-lesson';
import { EMPTY_MEDIA_RESOLVER, type FieldPosition } from './media-resolver';

export interface SpokenField extends FieldPosition {
  request: SpeechRequest;
}

export interface LessonSpeech {
  path: string;
  grade: number;
  requests: SpeechRequest[];
}

/** Records the compiler's clip lookups, so that the list always equals what the steps use. */
export function listSpokenFields(lesson: LessonFile): SpokenField[] {
  const spokenFields: SpokenField[] = [];
  compileLesson(lesson, {
    ...EMPTY_MEDIA_RESOLVER,
    findClip: (request, position) => void spokenFields.push({ ...position, request }),
  });
  return spokenFields;
}

/** Lists each lesson's speech requests in step order. */
export function listLessonSpeech(lessons: LessonFile[] = readValidLessonFiles()): LessonSpeech[] {
  return lessons.map((lesson) => ({
    path: lesson.path,
    grade: lesson.grade,
    requests: listSpokenFields(lesson).map(({ request }) => request),
  }));
}
