import { getClipId, listTokens, type SpeechRequest } from './clip';
import { type ClipFile, type ClipIndex, writeClipFile } from './clip-files';
import { findCurrentFile } from './clip-store';
import { encodeMp3 } from './ffmpeg';
import { toMilliseconds } from './samples';
import { getSpokenText, isSyllable } from './speech-plan';
import { computeInputHash, synthesizeSpeech } from './synthesize-speech';
import { buildSentenceTimings } from './timings';
import type { Voices } from './voice';

/** The lower rate drops the weak bands that tell one isolated letter from another. */
const BIT_RATES_KBPS = { text: 16, syllable: 48 };

function listDistinctRequests(requests: SpeechRequest[]): SpeechRequest[] {
  return [...new Map(requests.map((request) => [getClipId(request), request])).values()];
}

/** The distinct requests without a current generated clip. */
export function listPendingRequests(index: ClipIndex, requests: SpeechRequest[]): SpeechRequest[] {
  return listDistinctRequests(requests).filter((request) => !findCurrentFile(index, request));
}

/** The generated files that are not the current clip of any of `requests`. */
export function listUnusedFiles(index: ClipIndex, requests: SpeechRequest[]): ClipFile[] {
  const usedFiles = new Set(listDistinctRequests(requests).map((request) => findCurrentFile(index, request)));
  return [...index.values()].flat().filter((file) => !usedFiles.has(file));
}

export async function generateClip(
  mediaDirectory: string,
  request: SpeechRequest,
  voices: Voices,
): Promise<void> {
  const { samples, words } = await synthesizeSpeech(request, voices);
  writeClipFile(mediaDirectory, {
    source: 'generated',
    clipId: getClipId(request),
    version: computeInputHash(request, voices),
    mp3Bytes: encodeMp3(samples, BIT_RATES_KBPS[isSyllable(getSpokenText(request)) ? 'syllable' : 'text']),
    timing: {
      durationMs: toMilliseconds(samples.length),
      sentences: buildSentenceTimings(listTokens(request), words),
    },
  });
}
