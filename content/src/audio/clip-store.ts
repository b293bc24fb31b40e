import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { type ClipManifest, computeHash, type ManifestEntry, writeClipManifest } from './clip-manifest';

export interface ClipStore {
  audioDirectory: string;
  manifest: ClipManifest;
}

/** Names the file by its bytes, because clients cache media as immutable. */
export function saveClip(
  store: ClipStore,
  clipId: string,
  bytes: Uint8Array,
  entry: Omit<ManifestEntry, 'fileName'>,
): void {
  const fileName = `${computeHash(bytes)}.mp3`;
  mkdirSync(store.audioDirectory, { recursive: true });
  writeFileSync(path.join(store.audioDirectory, fileName), bytes);
  store.manifest.set(clipId, { fileName, ...entry });
  writeClipManifest(store.manifest, store.audioDirectory);
}

/** Deletes generated clips outside `usedClipIds` and superseded files. Files with other names stay. */
export function pruneClips({ audioDirectory, manifest }: ClipStore, usedClipIds: Set<string>): number {
  for (const [clipId, { source }] of manifest) {
    if (source === 'generated' && !usedClipIds.has(clipId)) manifest.delete(clipId);
  }
  writeClipManifest(manifest, audioDirectory);
  const usedFileNames = new Set([...manifest.values()].map(({ fileName }) => fileName));
  const unusedFileNames = readdirSync(audioDirectory).filter(
    (fileName) => /^[0-9a-f]{12}\.mp3$/.test(fileName) && !usedFileNames.has(fileName),
  );
  for (const fileName of unusedFileNames) rmSync(path.join(audioDirectory, fileName));
  return unusedFileNames.length;
}
