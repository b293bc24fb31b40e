import { parseArgs } from 'node:util';
import { STARTER_MEDIA_DIRECTORY } from '@sunbula/runtime';
import { readValidLessonFiles } from '../lesson-file/read-lesson-files';
import { selectLessonPaths } from '../lesson-file/select-lesson-files';
import { LESSON_DIRECTORY } from '../paths';

/** Returns a media generator's arguments for the lesson files on the command line, or for all of them. */
export function readGeneratorArguments(mediaDirectory = STARTER_MEDIA_DIRECTORY) {
  const { positionals } = parseArgs({ allowPositionals: true });
  const lessons = readValidLessonFiles(LESSON_DIRECTORY, selectLessonPaths(positionals));
  return [lessons, mediaDirectory, { isPartial: positionals.length > 0 }] as const;
}
