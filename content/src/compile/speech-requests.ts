import type { SpeechRequest } from '../audio/clip';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { compileLesson } from './compile-lesson';
import { EMPTY_MEDIA_RESOLVER, type FieldPosition } from './media-resolver';

export interface SpokenField extends FieldPosition {
  request: SpeechRequest;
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

export function listSpeechRequests(lessons: LessonFile[]): SpeechRequest[] {
  return lessons.flatMap(listSpokenFields).map(({ request }) => request);
}
