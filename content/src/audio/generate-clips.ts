import { existsSync } from 'node:fs';
import path from 'node:path';
import { ContentError } from '../finding';
import { getClipId, type SpeechRequest } from './clip-manifest';
import { type ClipStore, saveClip } from './clip-store';
import type { EncodeAudio } from './ffmpeg';
import { toMilliseconds } from './samples';
import { getSpokenText } from './speech-plan';
import { computeInputHash, type SynthesizeSpeech } from './synthesis/synthesize-speech';
import { buildSentenceTimings } from './timings';

export interface GenerationDependencies {
  synthesizeSpeech: SynthesizeSpeech;
  encodeAudio: EncodeAudio;
}

/** The distinct requests that have neither a recording nor a current generated clip. */
export function listPendingRequests(store: ClipStore, requests: SpeechRequest[]): SpeechRequest[] {
  const requestsById = new Map(requests.map((request) => [getClipId(request), request]));
  return [...requestsById].flatMap(([clipId, request]) => {
    const entry = store.manifest.get(clipId);
    if (entry?.source === 'recorded') return [];
    const isCurrent =
      entry?.inputHash === computeInputHash(request) &&
      existsSync(path.join(store.audioDirectory, entry.fileName));
    return isCurrent ? [] : [request];
  });
}

export async function generateClip(
  store: ClipStore,
  request: SpeechRequest,
  { synthesizeSpeech, encodeAudio }: GenerationDependencies,
): Promise<void> {
  const { samples, words } = await synthesizeSpeech(request).catch((error: unknown) => {
    throw error instanceof ContentError
      ? new ContentError(`${error.message}\nText: ${getSpokenText(request)}`)
      : error;
  });
  saveClip(store, getClipId(request), encodeAudio(samples), {
    durationMs: toMilliseconds(samples.length),
    source: 'generated',
    inputHash: computeInputHash(request),
    ...('sentences' in request && { sentences: buildSentenceTimings(request.sentences, words) }),
  });
}
