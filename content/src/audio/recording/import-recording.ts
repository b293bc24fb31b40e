import { ContentError } from '../../finding';
import { getClipId, type SentenceTiming, type SpeechRequest } from '../clip-manifest';
import { type ClipStore, saveClip } from '../clip-store';
import type { GenerationDependencies } from '../generate-clips';
import {
  findAudibleRange,
  measureSpeechLevel,
  normalizeLoudness,
  toMilliseconds,
  toSampleCount,
} from '../samples';
import { buildSentenceTimings } from '../timings';
import { type AlignedWord, alignRecording } from './align-recording';

export const MAX_RECORDING_MS = 300_000;
const MIN_SPEECH_MS = 100;
const MIN_SPEECH_LEVEL = 10 ** (-55 / 20);
const AUDIBLE_RANGE_DB = 30;
/** Keeps weak consonants outside the audible range. */
const TRIM_MARGIN = toSampleCount(200);

function prepareRecording(samples: Float32Array): Float32Array {
  if (toMilliseconds(samples.length) >= MAX_RECORDING_MS) {
    throw new ContentError(`The recording must be shorter than ${MAX_RECORDING_MS / 1000} s`);
  }
  const { start, end } = findAudibleRange(samples, AUDIBLE_RANGE_DB);
  if (measureSpeechLevel(samples) < MIN_SPEECH_LEVEL || toMilliseconds(end - start) < MIN_SPEECH_MS) {
    throw new ContentError(`The recording has less than ${MIN_SPEECH_MS} ms of audible speech`);
  }
  return normalizeLoudness(samples.subarray(Math.max(0, start - TRIM_MARGIN), end + TRIM_MARGIN));
}

function buildReliableTimings(sentences: string[][], alignedWords: AlignedWord[]): SentenceTiming[] {
  return buildSentenceTimings(sentences, alignedWords).map(({ words, ...range }, index) => {
    const isReliable = alignedWords.every((word) => word.sentenceIndex !== index || word.isReliable);
    return isReliable ? { ...range, words } : range;
  });
}

/** Stores `recordedSamples` as the clip of `request`, and returns the timings of a listening text. */
export async function importRecording(
  store: ClipStore,
  request: SpeechRequest,
  recordedSamples: Float32Array,
  { synthesizeSpeech, encodeAudio }: GenerationDependencies,
): Promise<SentenceTiming[] | undefined> {
  const samples = prepareRecording(recordedSamples);
  const sentences =
    'sentences' in request
      ? buildReliableTimings(request.sentences, alignRecording(samples, await synthesizeSpeech(request)))
      : undefined;
  saveClip(store, getClipId(request), encodeAudio(samples), {
    durationMs: toMilliseconds(samples.length),
    source: 'recorded',
    sentences,
  });
  return sentences;
}
