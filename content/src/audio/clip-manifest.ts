import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

/**
 * What a clip says. `sentences` is a listening text: each sentence has the spoken form of each
 * whitespace-separated display token. A spoken form may have several words or none.
 */
export type SpeechRequest = { text: string } | { sentences: string[][] };

const timeRangeSchema = z.object({ startMs: z.int().nonnegative(), endMs: z.int().nonnegative() });
const sentenceTimingSchema = timeRangeSchema.extend({ words: z.array(timeRangeSchema).optional() });
const manifestEntrySchema = z.object({
  fileName: z.string().regex(/^[0-9a-f]+\.mp3$/),
  durationMs: z.int().positive(),
  source: z.enum(['generated', 'recorded']),
  /** The hash of the phonemes and voice settings of a generated clip. */
  inputHash: z.string().optional(),
  sentences: z.array(sentenceTimingSchema).optional(),
});
const manifestSchema = z.record(z.string(), manifestEntrySchema);

export type TimeRange = z.infer<typeof timeRangeSchema>;
export type SentenceTiming = z.infer<typeof sentenceTimingSchema>;
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;
/** Entries by clip ID. */
export type ClipManifest = Map<string, ManifestEntry>;

export interface Clip {
  url: string;
  durationMs: number;
  /** One entry per sentence of a listening text. A recording may lack `words`. */
  sentences?: SentenceTiming[];
}

export const LESSON_AUDIO_DIRECTORY = fileURLToPath(new URL('../../media/audio', import.meta.url));
const MANIFEST_FILE_NAME = 'manifest.json';

export function computeHash(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 12);
}

function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The ID depends only on the words, so equal texts share a clip and a voice change keeps recordings. */
export function getClipId(request: SpeechRequest): string {
  const content =
    'text' in request
      ? normalizeText(request.text)
      : request.sentences.map((tokens) => tokens.map(normalizeText));
  return computeHash(JSON.stringify(content));
}

export function readClipManifest(audioDirectory = LESSON_AUDIO_DIRECTORY): ClipManifest {
  const manifestPath = path.join(audioDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) return new Map();
  return new Map(Object.entries(manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')))));
}

/** Writes one sorted entry per line for small diffs, and renames so that an interrupt loses nothing. */
export function writeClipManifest(manifest: ClipManifest, audioDirectory: string): void {
  const lines = [...manifest.keys()]
    .sort()
    .map((clipId) => `${JSON.stringify(clipId)}:${JSON.stringify(manifest.get(clipId))}`);
  const manifestPath = path.join(audioDirectory, MANIFEST_FILE_NAME);
  mkdirSync(audioDirectory, { recursive: true });
  writeFileSync(`${manifestPath}.tmp`, `{\n${lines.join(',\n')}\n}\n`);
  renameSync(`${manifestPath}.tmp`, manifestPath);
}

export function findClip(manifest: ClipManifest, request: SpeechRequest): Clip | undefined {
  const entry = manifest.get(getClipId(request));
  if (!entry) return undefined;
  const { fileName, durationMs, sentences } = entry;
  return { url: `/media/audio/${fileName}`, durationMs, ...(sentences && { sentences }) };
}
