import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { STARTER_MEDIA_DIRECTORY } from '@sunbula/runtime';
import { z } from 'zod';
import { CLIP_DIRECTORY_NAMES, parseClipId, writeClipFile } from '../audio/clip-files';
import { compileLesson } from '../compile/compile-lesson';
import { createMediaResolver } from '../compile/generated-media';
import type { MediaResolver } from '../compile/media-resolver';
import type { LessonFile } from '../lesson-file/lesson-schema';
import { listAudioFields } from './audio-fields';
import type { StoredLesson } from './stored-lessons';

// Version 1 kept every clip in audio/<content hash>.mp3 and listed it in audio/manifest.json. The
// repository keeps that manifest unchanged, so that an update merges with an operator's entries.

const LEGACY_URL_PATTERN = /^\/media\/audio\/[0-9a-f]{12}\.mp3$/;
const LEGACY_BYTES_PER_MS = 4;

const timeRangeSchema = z.object({ startMs: z.int(), endMs: z.int() });
const sentencesSchema = z.array(timeRangeSchema.extend({ words: z.array(timeRangeSchema).optional() }));
const entrySchema = z.object({
  fileName: z.string().regex(/^[0-9a-f]+\.mp3$/),
  source: z.enum(['generated', 'recorded']),
  sentences: sentencesSchema.optional(),
});

export type ManifestEntry = z.infer<typeof entrySchema> & { clipId: string };

function readManifestEntries(mediaDirectory: string): ManifestEntry[] {
  const manifestPath = path.join(mediaDirectory, 'audio', 'manifest.json');
  if (!existsSync(manifestPath)) return [];
  const manifest = z.record(z.string(), entrySchema).parse(JSON.parse(readFileSync(manifestPath, 'utf8')));
  return Object.entries(manifest).map(([clipId, entry]) => ({ ...entry, clipId }));
}

/**
 * Returns version 1's clips by URL. It never updated the manifest of an external media directory, so
 * a stored step that plays an unlisted file for a listed text is the only trace of such a recording.
 */
export function readLegacyManifest(
  mediaDirectory: string,
  storedLessons: StoredLesson[],
  lessonFiles: LessonFile[],
): Map<string, ManifestEntry> {
  const entries = [...new Set([mediaDirectory, STARTER_MEDIA_DIRECTORY])].flatMap(readManifestEntries);
  const manifest = new Map(entries.map((entry) => [`/media/audio/${entry.fileName}`, entry]));
  const listedClipIds = new Set(entries.map(({ clipId }) => clipId));
  let media: MediaResolver | undefined;
  for (const { rows, sourceKey } of storedLessons) {
    const unlistedFields = rows.steps
      .flatMap(listAudioFields)
      .filter(({ url }) => LEGACY_URL_PATTERN.test(url) && !manifest.has(url));
    const lessonFile = unlistedFields.length > 0 && lessonFiles.find((lesson) => lesson.path === sourceKey);
    if (!lessonFile) continue;
    media ??= createMediaResolver(STARTER_MEDIA_DIRECTORY);
    const compiledFields = compileLesson(lessonFile, media).steps.flatMap(listAudioFields);
    for (const { url, text, sentences } of unlistedFields) {
      const clipId = parseClipId(compiledFields.find((field) => field.text === text)?.url ?? '');
      if (!clipId || !listedClipIds.has(clipId)) continue;
      const timings = sentencesSchema.safeParse(sentences).data;
      manifest.set(url, {
        clipId,
        fileName: path.posix.basename(url),
        source: 'recorded',
        sentences: timings,
      });
    }
  }
  return manifest;
}

/** Copies each clip's latest recording once, so that one which the operator discards later stays discarded. */
export function copyLegacyRecordings(mediaDirectory: string, manifest: Map<string, ManifestEntry>): void {
  const logPath = path.join(mediaDirectory, CLIP_DIRECTORY_NAMES.recorded, 'copied-from-version-1.txt');
  const copiedNames = existsSync(logPath) ? readFileSync(logPath, 'utf8') : '';
  const recordedEntries = [...manifest.values()].filter(({ source }) => source === 'recorded');
  for (const [clipId, { fileName, sentences }] of new Map(
    recordedEntries.map((entry) => [entry.clipId, entry]),
  )) {
    const logLine = `${clipId} ${fileName}\n`;
    const filePath = [mediaDirectory, STARTER_MEDIA_DIRECTORY]
      .map((directory) => path.join(directory, 'audio', fileName))
      .find(existsSync);
    if (!filePath || copiedNames.includes(logLine)) continue;
    const mp3Bytes = readFileSync(filePath);
    const timing = { durationMs: Math.round(mp3Bytes.length / LEGACY_BYTES_PER_MS), sentences };
    writeClipFile(mediaDirectory, { source: 'recorded', clipId, version: '000000', mp3Bytes, timing });
    appendFileSync(logPath, logLine);
  }
}
