import { readFileSync } from 'node:fs';
import { CommandError } from '@sunbula/runtime';
import { getClipId, listTokens, type SentenceTiming, type SpeechRequest } from '../clip';
import { type ClipIndex, type ClipSource, readClipTiming, writeClipFile } from '../clip-files';
import { type ClipStore, findGeneratedFile } from '../clip-store';
import { decodeAudioFile, encodeMp3 } from '../ffmpeg';
import {
  findAudibleRange,
  measureSpeechLevel,
  normalizeLoudness,
  toMilliseconds,
  toSampleCount,
} from '../samples';
import { buildSentenceTimings } from '../timings';
import { alignRecording } from './align-recording';

/** The longest verse takes about 5 minutes in a slow recitation. */
const MAX_RECORDING_MS = 600_000;
const BIT_RATE_KBPS = 32;
const MIN_SPEECH_MS = 100;
const MIN_SPEECH_LEVEL = 10 ** (-55 / 20);
const AUDIBLE_RANGE_DB = 30;
/** Keeps weak consonants outside the audible range. */
const TRIM_MARGIN = toSampleCount(200);

function readRecording(filePath: string, trimMargin: number): Float32Array {
  const samples = decodeAudioFile(filePath, MAX_RECORDING_MS);
  if (toMilliseconds(samples.length) >= MAX_RECORDING_MS) {
    throw new CommandError(`The recording must be shorter than ${MAX_RECORDING_MS / 1000} s`);
  }
  const { start, end } = findAudibleRange(samples, AUDIBLE_RANGE_DB);
  if (measureSpeechLevel(samples) < MIN_SPEECH_LEVEL || toMilliseconds(end - start) < MIN_SPEECH_MS) {
    throw new CommandError(`The recording has less than ${MIN_SPEECH_MS} ms of audible speech`);
  }
  return normalizeLoudness(samples.subarray(Math.max(0, start - trimMargin), end + trimMargin));
}

/** Transfers the timings of the generated clip, and omits the words of a sentence that aligns badly. */
function alignTimings(samples: Float32Array, request: SpeechRequest, generated: ClipIndex): SentenceTiming[] {
  const referenceFile = findGeneratedFile(generated, request);
  if (!referenceFile) {
    if ('text' in request) return [];
    throw new CommandError(
      'A listening text is aligned to its generated clip; run npm run content:generate-audio',
    );
  }
  const referenceWords = (readClipTiming(referenceFile).sentences ?? []).flatMap(
    ({ words = [] }, sentenceIndex) =>
      words.map((range, tokenIndex) => ({ ...range, sentenceIndex, tokenIndex })),
  );
  const alignedWords = alignRecording(samples, {
    samples: decodeAudioFile(referenceFile.filePath, MAX_RECORDING_MS),
    words: referenceWords.filter(({ startMs, endMs }) => endMs > startMs),
  });
  return buildSentenceTimings(listTokens(request), alignedWords).map(({ words, ...range }, index) => {
    const isReliable = alignedWords.every((word) => word.sentenceIndex !== index || word.isReliable);
    return isReliable ? { ...range, words } : range;
  });
}

interface RecordingTarget {
  clipId: string;
  mediaDirectory: string;
  /** The existing files of the same source. */
  index: ClipIndex;
}

/** Adds `samples` as the clip's latest version, unless they already are. Earlier versions stay. */
function saveRecording(
  samples: Float32Array,
  source: ClipSource,
  { clipId, mediaDirectory, index }: RecordingTarget,
  sentences?: SentenceTiming[],
): void {
  const mp3Bytes = encodeMp3(samples, BIT_RATE_KBPS);
  const latestFile = index.get(clipId)?.at(-1);
  if (latestFile && readFileSync(latestFile.filePath).subarray(-mp3Bytes.length).equals(mp3Bytes)) return;
  const version = String(Number(latestFile?.version ?? 0) + 1).padStart(6, '0');
  const timing = { durationMs: toMilliseconds(samples.length), sentences };
  writeClipFile(mediaDirectory, { source, clipId, version, mp3Bytes, timing });
}

export function importRecording(
  filePath: string,
  request: SpeechRequest,
  { mediaDirectory, store }: { mediaDirectory: string; store: ClipStore },
): void {
  const samples = readRecording(filePath, TRIM_MARGIN);
  const target = { clipId: getClipId(request), mediaDirectory, index: store.recorded };
  saveRecording(samples, 'recorded', target, alignTimings(samples, request, store.generated));
}

/** A verse is not trimmed, because a reciter's last letter may fade below any threshold. */
export function importRecitation(filePath: string, target: RecordingTarget): void {
  saveRecording(readRecording(filePath, Infinity), 'recited', target);
}
