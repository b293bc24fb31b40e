import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CommandError } from '@sunbula/runtime';
import { LESSON_DIRECTORY } from '../paths';
import { normalizeNumberText } from './fields';
import type { LessonFile } from './lesson-schema';
import { listLessonPaths, readLessonFiles } from './read-lesson-files';

/**
 * Lists the lesson paths that command-line arguments name. An argument is a file or a directory,
 * relative to the working directory or to the lesson directory. No argument selects every lesson.
 */
export function selectLessonPaths(pathArguments: string[]): string[] {
  const lessonPaths = listLessonPaths();
  if (pathArguments.length === 0) return lessonPaths;
  const selectedPaths = pathArguments.flatMap((argument) => {
    const targets = [process.env.INIT_CWD ?? '.', LESSON_DIRECTORY].map((base) =>
      path.resolve(base, argument),
    );
    const matches = lessonPaths.filter((lessonPath) =>
      targets.some((target) =>
        path.join(LESSON_DIRECTORY, lessonPath, path.sep).startsWith(path.join(target, path.sep)),
      ),
    );
    if (matches.length === 0)
      throw new CommandError(`"${argument}" names no lesson file in content/lessons.`);
    return matches;
  });
  return [...new Set(selectedPaths)];
}

/** Reads the other files that define a skill code which `lessons` define or name as a prerequisite. */
export function readRelatedLessons(lessons: LessonFile[]): LessonFile[] {
  const references = lessons.flatMap(({ subjectId, grade, skills }) =>
    skills
      .flatMap(({ code, prerequisite }) => [`${grade}/${code}`, prerequisite ?? []].flat())
      .map((reference) => `${subjectId}/grade-${reference}`),
  );
  const relatedPaths = listLessonPaths().filter((lessonPath) => {
    const directory = path.posix.dirname(lessonPath);
    if (lessons.some((lesson) => lesson.path === lessonPath)) return false;
    if (!references.some((reference) => reference.startsWith(directory))) return false;
    // Searching the text avoids parsing every file of the grade.
    const text = normalizeNumberText(readFileSync(path.join(LESSON_DIRECTORY, lessonPath), 'utf8'));
    return [...text.matchAll(/\bcode:\s+["']?([^\s"',}]+)/g)].some(([, code]) =>
      references.includes(`${directory}/${code}`),
    );
  });
  return readLessonFiles(LESSON_DIRECTORY, relatedPaths).lessons;
}
