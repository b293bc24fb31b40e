import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import id3 from 'node-id3';
import { computeHash } from '../hash';
import { writeOutputFile } from '../rendering/output-directory';
import type { ClipTiming } from './clip';

/** The subdirectory of a media directory for each source. */
export const CLIP_DIRECTORY_NAMES = {
  generated: 'audio',
  recorded: 'recordings',
  recited: 'recitations',
} as const;
export type ClipSource = keyof typeof CLIP_DIRECTORY_NAMES;

/**
 * File names are the only index, so that two authors never change the same file. A name is
 * `<clip ID>-<version>-<content hash>.mp3`; the content hash lets clients cache it as immutable.
 */
export interface ClipFile {
  clipId: string;
  /** The input hash of a generated clip, or the sequence number of a recording. */
  version: string;
  filePath: string;
  url: string;
}

/** Each clip ID's files, in ascending order of version. */
export type ClipIndex = Map<string, ClipFile[]>;

type StoredRange = [startMs: number, endMs: number];
type StoredTiming = [durationMs: number, ...sentences: [sentence: StoredRange, ...words: StoredRange[]][]];

const CLIP_PATH_PATTERN = /([0-9a-f]{12})-([0-9a-f]{6})-[0-9a-f]{6}\.mp3$/;

export function parseClipId(url: string): string | undefined {
  return CLIP_PATH_PATTERN.exec(url)?.[1];
}

export function readClipIndex(mediaDirectory: string, source: ClipSource): ClipIndex {
  const directoryName = CLIP_DIRECTORY_NAMES[source];
  const directory = path.join(mediaDirectory, directoryName);
  const index: ClipIndex = new Map();
  if (!existsSync(directory)) return index;
  for (const relativePath of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
    const [, clipId, version] = CLIP_PATH_PATTERN.exec(relativePath) ?? [];
    if (!clipId || !version) continue;
    const url = `/media/${directoryName}/${relativePath.replaceAll(path.sep, '/')}`;
    const file = { clipId, version, url, filePath: path.join(directory, relativePath) };
    index.set(clipId, [...(index.get(clipId) ?? []), file]);
  }
  return index;
}

/** Stores the timing in a private ID3 frame, as arrays because every pupil downloads it. */
function addTimingTag(mp3Bytes: Uint8Array, { durationMs, sentences = [] }: ClipTiming): Buffer {
  const ranges = sentences.map((sentence) =>
    [sentence, ...(sentence.words ?? [])].map(({ startMs, endMs }) => [startMs, endMs]),
  );
  const data = JSON.stringify([durationMs, ...ranges]);
  return Buffer.concat([id3.create({ private: [{ ownerIdentifier: 'sunbula', data }] }), mp3Bytes]);
}

export function readClipTiming({ filePath }: ClipFile): ClipTiming {
  const data = id3.read(readFileSync(filePath)).private?.[0]?.data;
  if (!data) throw new Error(`${filePath} has no timing tag; delete it and generate or import it again`);
  const [durationMs, ...sentences] = JSON.parse(String(data)) as StoredTiming;
  const toTimeRange = ([startMs, endMs]: StoredRange) => ({ startMs, endMs });
  return {
    durationMs,
    sentences: sentences.map(([range, ...words]) => ({
      ...toTimeRange(range),
      ...(words.length > 0 && { words: words.map(toTimeRange) }),
    })),
  };
}

export interface NewClipFile extends Pick<ClipFile, 'clipId' | 'version'> {
  source: ClipSource;
  mp3Bytes: Uint8Array;
  timing: ClipTiming;
}

/** Spreads files over 256 subdirectories, which keeps git's tree objects small. */
export function writeClipFile(
  mediaDirectory: string,
  { source, clipId, version, mp3Bytes, timing }: NewClipFile,
): void {
  const bytes = addTimingTag(mp3Bytes, timing);
  const fileName = `${clipId}-${version}-${computeHash(bytes).slice(0, 6)}.mp3`;
  writeOutputFile(
    path.join(mediaDirectory, CLIP_DIRECTORY_NAMES[source], clipId.slice(0, 2), fileName),
    bytes,
  );
}
