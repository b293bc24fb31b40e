import type { ClipSource } from './playback';

const phraseKeys = new Map<ClipSource, string>();

/** Lets a recording on the server replace each bundled clip of an interface area. */
export function registerPhraseClips<Clips extends Record<string, ClipSource>>(
  areaName: string,
  clips: Clips,
): Clips {
  for (const [key, source] of Object.entries(clips)) phraseKeys.set(source, `${areaName}/${key}`);
  return clips;
}

export function findPhraseKey(source: ClipSource): string | undefined {
  return phraseKeys.get(source);
}
