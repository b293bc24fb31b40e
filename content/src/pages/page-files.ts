import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { computeHash } from '../hash';
import type { SamplePage } from '../compile/media-resolver';
import type { LessonFile } from '../lesson-file/lesson-schema';

/** Increment after a change to the page layout, so that every page gets a new URL. */
const PAGE_LAYOUT_VERSION = 2;

/** Each page has its own metadata file, so that editors who work side by side change no shared file. */
export function getPagePaths({ subjectId, grade, page }: LessonFile, mediaDirectory: string) {
  const { title, rule, example, exercises } = page;
  const hash = computeHash(
    JSON.stringify([PAGE_LAYOUT_VERSION, subjectId, grade, title, rule, example, exercises]),
  );
  const basePath = path.join(mediaDirectory, 'pages', hash);
  return { imagePath: `${basePath}.webp`, metadataPath: `${basePath}.json` };
}

export function findSamplePage(lesson: LessonFile, mediaDirectory: string): SamplePage | undefined {
  const { imagePath, metadataPath } = getPagePaths(lesson, mediaDirectory);
  return existsSync(imagePath) && existsSync(metadataPath)
    ? JSON.parse(readFileSync(metadataPath, 'utf8'))
    : undefined;
}
