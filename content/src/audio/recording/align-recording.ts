import DynamicTimeWarping from 'dynamic-time-warping';
import Meyda from 'meyda';
import { computeRms, measureSpeechLevel, SAMPLE_RATE, toMilliseconds, toSampleCount } from '../samples';
import type { Speech } from '../synthesize-speech';
import type { TimedWord } from '../timings';

export interface AlignedWord extends TimedWord {
  isReliable: boolean;
}

interface Frame {
  timeMs: number;
  features: number[];
}

const WINDOW_LENGTH = 1024;
const MIN_HOP_MS = 20;
/** The warping matrix grows with the square of the frame count. */
const MAX_FRAME_COUNT = 6000;
const COEFFICIENT_COUNT = 13;
/** Frames this far below the speech level are pauses, whose lengths differ freely between speakers. */
const PAUSE_LEVEL = 10 ** (-22 / 20);
const MIN_PAUSE_MS = 300;
const MAX_RELIABLE_DISTANCE = 0.75;
const MAX_RELIABLE_STRETCH = 2.5;

/** The MFCCs of the frames with speech, standardized to remove the speaker's and microphone's timbre. */
function extractFrames(samples: Float32Array, hopLength: number): Frame[] {
  Object.assign(Meyda, {
    sampleRate: SAMPLE_RATE,
    bufferSize: WINDOW_LENGTH,
    numberOfMFCCCoefficients: COEFFICIENT_COUNT,
  });
  const pauseLevel = PAUSE_LEVEL * measureSpeechLevel(samples);
  const frames: Frame[] = [];
  for (let start = 0; start + WINDOW_LENGTH <= samples.length; start += hopLength) {
    const window = samples.subarray(start, start + WINDOW_LENGTH);
    if (computeRms(window) <= pauseLevel) continue;
    frames.push({
      timeMs: toMilliseconds(start + WINDOW_LENGTH / 2),
      features: Meyda.extract('mfcc', window) as number[],
    });
  }
  const columns = Array.from({ length: COEFFICIENT_COUNT }, (_, index) => {
    const values = Float32Array.from(frames, ({ features }) => features[index] ?? 0);
    const mean = values.reduce((total, value) => total + value, 0) / values.length;
    const deviation = computeRms(values.map((value) => value - mean)) || 1;
    return values.map((value) => (value - mean) / deviation);
  });
  return frames.map(({ timeMs }, index) => {
    const features = columns.map((column) => column[index] ?? 0);
    const norm = Math.hypot(...features) || 1;
    return { timeMs, features: features.map((value) => value / norm) };
  });
}

function computeCosineDistance(first: Frame, second: Frame): number {
  return first.features.reduce(
    (distance, value, index) => distance - value * (second.features[index] ?? 0),
    1,
  );
}

/** A word does not span a pause, so frames matched across one belong to a neighbour or to a breath. */
function findLongestRun(timesMs: number[]): number[] {
  const runs: number[][] = [];
  timesMs.forEach((timeMs, index) => {
    if (timeMs - (timesMs[index - 1] ?? -Infinity) < MIN_PAUSE_MS) runs.at(-1)?.push(timeMs);
    else runs.push([timeMs]);
  });
  return runs.reduce((longestRun, run) => (run.length > longestRun.length ? run : longestRun), []);
}

/** Transfers the word timings of a synthesized `reference` to `samples` of the same text. */
export function alignRecording(samples: Float32Array, reference: Speech): AlignedWord[] {
  const sampleCount = Math.max(samples.length, reference.samples.length);
  const hopLength = Math.max(toSampleCount(MIN_HOP_MS), Math.ceil(sampleCount / MAX_FRAME_COUNT));
  const referenceFrames = extractFrames(reference.samples, hopLength);
  const recordedFrames = extractFrames(samples, hopLength);
  const matches = new DynamicTimeWarping(referenceFrames, recordedFrames, computeCosineDistance)
    .getPath()
    .flatMap(([referenceIndex, recordedIndex]) => {
      const [source, target] = [referenceFrames[referenceIndex], recordedFrames[recordedIndex]];
      return source && target ? [{ source, target }] : [];
    });

  let previousEndMs = 0;
  return reference.words.map((word) => {
    const wordMatches = matches.filter(
      ({ source }) => source.timeMs >= word.startMs && source.timeMs < word.endMs,
    );
    const times = findLongestRun(wordMatches.map(({ target }) => target.timeMs));
    const startMs = Math.max(previousEndMs, (times[0] ?? 0) - MIN_HOP_MS);
    const endMs = Math.max(startMs, (times.at(-1) ?? 0) + MIN_HOP_MS / 2);
    previousEndMs = endMs;

    const distance =
      wordMatches.reduce((total, { source, target }) => total + computeCosineDistance(source, target), 0) /
      wordMatches.length;
    const expectedMs = ((word.endMs - word.startMs) * recordedFrames.length) / referenceFrames.length;
    const stretch = Math.max(expectedMs / (endMs - startMs), (endMs - startMs) / expectedMs);
    return {
      ...word,
      startMs,
      endMs,
      isReliable: distance < MAX_RELIABLE_DISTANCE && stretch < MAX_RELIABLE_STRETCH,
    };
  });
}
