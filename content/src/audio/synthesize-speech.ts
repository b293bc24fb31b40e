import { computeHash } from '../hash';
import type { SpeechRequest } from './clip';
import {
  concatenateSamples,
  findAudibleRange,
  normalizeLoudness,
  toMilliseconds,
  toSampleCount,
} from './samples';
import { planUtterances, type Utterance } from './speech-plan';
import type { TimedWord } from './timings';
import type { Voice, Voices } from './voice';

export interface Speech {
  samples: Float32Array;
  words: TimedWord[];
}

/** Increment to regenerate every clip after a change to trimming, loudness or encoding. */
const SYNTHESIS_REVISION = 3;
const AUDIBLE_RANGE_DB = 42;
const TRIM_MARGIN = toSampleCount(20);
const EDGE_SILENCE_MS = 60;

/** Changes when a request's clip would sound different. */
export function computeInputHash(request: SpeechRequest, voices: Voices): string {
  const inputs = planUtterances(request).map((utterance) => [
    voices[utterance.language].describeInput(utterance),
    utterance.words.map(({ punctuation }) => punctuation),
    utterance.pauseMs,
  ]);
  return computeHash(JSON.stringify([SYNTHESIS_REVISION, inputs])).slice(0, 6);
}

async function synthesizeUtterance(utterance: Utterance, offset: number, voice: Voice): Promise<Speech> {
  const { samples, wordRanges } = await voice.speakUtterance(utterance);
  const audibleRange = findAudibleRange(samples, AUDIBLE_RANGE_DB);
  const start = Math.max(0, audibleRange.start - TRIM_MARGIN);
  const end = Math.min(samples.length, audibleRange.end + TRIM_MARGIN);
  const toClipTime = (sampleIndex = end) =>
    toMilliseconds(offset + Math.min(end, Math.max(start, sampleIndex)) - start);
  const words = utterance.words.map(({ sentenceIndex, tokenIndex }, index) => ({
    sentenceIndex,
    tokenIndex,
    startMs: toClipTime(wordRanges[index]?.start),
    endMs: toClipTime(wordRanges[index]?.end),
  }));
  return { samples: normalizeLoudness(samples.subarray(start, end)), words };
}

export async function synthesizeSpeech(request: SpeechRequest, voices: Voices): Promise<Speech> {
  const parts: Float32Array[] = [new Float32Array(toSampleCount(EDGE_SILENCE_MS))];
  const words: TimedWord[] = [];
  const utterances = planUtterances(request);
  for (const utterance of utterances) {
    const offset = parts.reduce((total, part) => total + part.length, 0);
    const speech = await synthesizeUtterance(utterance, offset, voices[utterance.language]);
    const pauseMs = utterance === utterances.at(-1) ? EDGE_SILENCE_MS : utterance.pauseMs;
    parts.push(speech.samples, new Float32Array(toSampleCount(pauseMs)));
    words.push(...speech.words);
  }
  return { samples: concatenateSamples(parts), words };
}
