import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { computeHash } from '../audio/clip-manifest';
import type { SamplePage } from '../compile/media-resolver';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { DRAWING_VERSION } from '../pictures/image-request';
import { writeOutputFile } from '../rendering/output-directory';

/** Increment after a change to the page layout, so that every page gets a new URL. */
const PAGE_LAYOUT_VERSION = 1;

/** Sample pages by file name. */
export type PageManifest = Map<string, SamplePage>;

export function getPageFileName({ subjectId, grade, title, page }: LessonFile): string {
  return `${computeHash(JSON.stringify([PAGE_LAYOUT_VERSION, DRAWING_VERSION, subjectId, grade, title, page]))}.webp`;
}

function getManifestPath(mediaDirectory: string): string {
  return path.join(mediaDirectory, 'pages', 'manifest.json');
}

export function readPageManifest(mediaDirectory: string): PageManifest {
  const manifestPath = getManifestPath(mediaDirectory);
  if (!existsSync(manifestPath)) return new Map();
  return new Map(Object.entries<SamplePage>(JSON.parse(readFileSync(manifestPath, 'utf8'))));
}

/** Writes one sorted entry per line, for small diffs. */
export function writePageManifest(manifest: PageManifest, mediaDirectory: string): void {
  const lines = [...manifest].map(([fileName, page]) => `"${fileName}":${JSON.stringify(page)}`).sort();
  writeOutputFile(getManifestPath(mediaDirectory), `{\n${lines.join(',\n')}\n}\n`);
}
