import { computeRms, measureSpeechLevel, SAMPLE_RATE, toSampleCount } from '../samples';
import type { ModelOutput, ModelToken } from './speech-model';

const CROSSFADE_LENGTH = toSampleCount(20);
const MAX_TOKEN_LENGTH = toSampleCount(140);
const DURATIONS_MS = { ʔ: 80, ʕ: 110, ħ: 130 };
const FRICATION_LEVEL = 0.22;
/** A narrow pharynx raises the first formant and lowers the third. */
const FRICATION_FORMANTS = [
  { frequency: 1050, bandwidth: 200, gain: 1 },
  { frequency: 1850, bandwidth: 250, gain: 1 },
  { frequency: 2800, bandwidth: 350, gain: 0.5 },
  { frequency: 3900, bandwidth: 500, gain: 0.15 },
];

/** Noise of unit RMS with the spectrum of ħ. Its phases are fixed, so equal input gives equal bytes. */
function createFrication(length: number): Float32Array {
  const noise = new Float32Array(length);
  for (let frequency = 300; frequency < 6000; frequency += 7) {
    const amplitude = FRICATION_FORMANTS.reduce(
      (total, formant) =>
        total + formant.gain / (1 + ((2 * (frequency - formant.frequency)) / formant.bandwidth) ** 2),
      0,
    );
    const phase = Math.sin(frequency) * 1e4;
    const phaseStep = (2 * Math.PI * frequency) / SAMPLE_RATE;
    noise.forEach(
      (sample, index) => (noise[index] = sample + amplitude * Math.sin(phase + phaseStep * index)),
    );
  }
  const level = computeRms(noise);
  return noise.map((sample) => sample / level);
}

/** A biquad band-pass filter with unit gain at `frequency`. */
function applyBandPass(samples: Float32Array, frequency: number, quality: number): Float32Array {
  const angle = (2 * Math.PI * frequency) / SAMPLE_RATE;
  const alpha = Math.sin(angle) / (2 * quality);
  let [state1, state2] = [0, 0];
  return samples.map((sample) => {
    const state = (sample + 2 * Math.cos(angle) * state1 - (1 - alpha) * state2) / (1 + alpha);
    const output = alpha * (state - state2);
    [state1, state2] = [state, state1];
    return output;
  });
}

let frication: Float32Array | undefined;

/** Shapes the consonants that the model cannot say: a closure for ʔ, a resonance for ʕ, frication for ħ. */
export function applyArticulations(tokens: ModelToken[], output: ModelOutput): Float32Array {
  const samples = output.samples.slice();
  const fricationGain = FRICATION_LEVEL * measureSpeechLevel(samples);
  tokens.forEach(({ articulation }, tokenIndex) => {
    if (!articulation) return;
    const tokenEnd = output.tokenEnds[tokenIndex] ?? 0;
    const tokenLength =
      tokenIndex === 0 ? toSampleCount(100) : tokenEnd - (output.tokenEnds[tokenIndex - 1] ?? 0);
    const length = toSampleCount(DURATIONS_MS[articulation]);
    const start = Math.max(0, Math.round(tokenEnd - (Math.min(tokenLength, MAX_TOKEN_LENGTH) + length) / 2));
    const segment = samples.subarray(start, start + length);
    const replacement = {
      ʔ: () => new Float32Array(length),
      ʕ: () => applyBandPass(segment, 1250, 1.5),
      ħ: () => (frication ??= createFrication(length)).map((sample) => sample * fricationGain),
    }[articulation]();
    segment.forEach((sample, index) => {
      const mix =
        Math.sin((Math.PI / 2) * Math.min(1, Math.min(index, length - index) / CROSSFADE_LENGTH)) ** 2;
      segment[index] = (1 - mix) * sample + mix * (replacement[index] ?? 0);
    });
  });
  return samples;
}
