import { expect, it } from 'vitest';
import { concatenateSamples, SAMPLE_RATE, toSampleCount } from '../samples';
import { alignRecording } from './align-recording';

const WORD_FORMANTS = [
  [300, 2400],
  [800, 1300],
  [400, 800],
  [600, 1900],
  [3000, 5000],
  [350, 1500],
];

/** Each word is a harmonic sound with its own two formants, so its boundaries are known. */
function createSpeech({ pitch, durationsMs, pausesMs = [], formants = WORD_FORMANTS }) {
  let positionMs = 0;
  const words = [];
  const parts = durationsMs.flatMap((durationMs, tokenIndex) => {
    const pauseMs = pausesMs[tokenIndex] ?? 0;
    positionMs += pauseMs + durationMs;
    words.push({ sentenceIndex: 0, tokenIndex, startMs: positionMs - durationMs, endMs: positionMs });
    const sound = new Float32Array(toSampleCount(durationMs));
    for (let frequency = pitch; frequency < 6000; frequency += pitch) {
      const gain = formants[tokenIndex].reduce(
        (total, formant) => total + 0.1 / (1 + ((frequency - formant) / 150) ** 2),
        0,
      );
      sound.forEach(
        (_, index) => (sound[index] += gain * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE)),
      );
    }
    return [new Float32Array(toSampleCount(pauseMs)), sound];
  });
  return { samples: concatenateSamples(parts), words };
}

const reference = createSpeech({ pitch: 210, durationsMs: Array(6).fill(400) });

it('finds the words of a speaker with another pitch, tempo and pauses', () => {
  const recording = createSpeech({
    pitch: 170,
    durationsMs: [300, 650, 500, 350, 600, 450],
    pausesMs: [200, 0, 0, 1500],
  });
  const alignedWords = alignRecording(recording.samples, reference);
  recording.words.forEach(({ startMs, endMs }, index) => {
    expect(Math.abs(alignedWords[index].startMs - startMs)).toBeLessThan(60);
    expect(Math.abs(alignedWords[index].endMs - endMs)).toBeLessThan(60);
    expect(alignedWords[index].isReliable).toBe(true);
  });
});

it('marks a skipped word as unreliable and keeps the ranges ordered', () => {
  const recording = createSpeech({
    pitch: 170,
    durationsMs: Array(5).fill(400),
    formants: WORD_FORMANTS.toSpliced(4, 1),
  });
  const alignedWords = alignRecording(recording.samples, reference);
  expect(alignedWords[4].isReliable).toBe(false);
  const times = alignedWords.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  expect(times).toEqual(times.toSorted((first, second) => first - second));
});
