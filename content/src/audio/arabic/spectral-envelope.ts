import { SAMPLE_RATE } from '../samples';
import { COEFFICIENT_COUNT, TRAINING_SAMPLE_RATE } from './hts-engine';
import { interpolateCurve } from './interpolate-curve';

export const FFT_SIZE = 1024;
const BANDWIDTH_HZ = 8000;
export const BIN_FREQUENCIES = Array.from(
  { length: Math.floor((BANDWIDTH_HZ * FFT_SIZE) / SAMPLE_RATE) },
  (_, bin) => (bin * SAMPLE_RATE) / FFT_SIZE,
);
const ALL_PASS_CONSTANT = 0.55;

/**
 * Raises the male speaker's formants by 17% to a woman's, but holds the noise of س and ص inside the
 * band that the MP3 encoding keeps.
 */
function getSourceFrequency(frequency: number): number {
  return interpolateCurve(frequency, [0, 0], [3500, 3000], [BANDWIDTH_HZ, 8500]);
}

const BINS = BIN_FREQUENCIES.map((frequency) => {
  const angle = (2 * Math.PI * getSourceFrequency(frequency)) / TRAINING_SAMPLE_RATE;
  const melAngle =
    angle + 2 * Math.atan2(ALL_PASS_CONSTANT * Math.sin(angle), 1 - ALL_PASS_CONSTANT * Math.cos(angle));
  const angles = Float64Array.from({ length: COEFFICIENT_COUNT }, (_, order) => order * melAngle);
  return {
    cosines: angles.map(Math.cos),
    sines: angles.map(Math.sin),
    // The envelope's peak at the male fundamental would overpower the transposed one.
    highPassGain: interpolateCurve(frequency, [45, 0], [200, 0.55], [450, 1]),
  };
});

/** The minimum-phase frequency response of `melCepstrum` at BIN_FREQUENCIES. */
export function computeEnvelope(melCepstrum: Float32Array): { magnitudes: number[]; phases: number[] } {
  const magnitudes: number[] = [];
  const phases: number[] = [];
  for (const { cosines, sines, highPassGain } of BINS) {
    let logMagnitude = 0;
    let phase = 0;
    for (let order = 0; order < melCepstrum.length; order++) {
      const coefficient = melCepstrum[order] ?? 0;
      logMagnitude += coefficient * (cosines[order] ?? 0);
      phase -= coefficient * (sines[order] ?? 0);
    }
    magnitudes.push(Math.exp(logMagnitude) * highPassGain);
    phases.push(phase);
  }
  return { magnitudes, phases };
}
