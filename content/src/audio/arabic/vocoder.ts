import { createSeededRandom } from '@sunbula/core';
import FFT from 'fft.js';
import { SAMPLE_RATE, toSampleCount } from '../samples';
import { type Frame, FRAME_MS } from './hts-engine';
import { interpolateCurve } from './interpolate-curve';
import { BIN_FREQUENCIES, computeEnvelope, FFT_SIZE } from './spectral-envelope';

export const FRAME_LENGTH = toSampleCount(FRAME_MS);
/** Leaves room for the ringing before a band-limited pulse, in samples. */
const PULSE_DELAY = 64;
/** The amplitude share of noise in each bin of a voiced frame. */
const APERIODICITIES = BIN_FREQUENCIES.map((frequency) => interpolateCurve(frequency, [3500, 0], [7000, 1]));
const fft = new FFT(FFT_SIZE);

function interpolateFrame(frames: Frame[], position: number): Frame | undefined {
  const current = frames[Math.floor(position)];
  if (!current) return undefined;
  const next = frames[Math.ceil(position)] ?? current;
  const mixValues = (first: number, second = first) => first + (second - first) * (position % 1);
  return {
    melCepstrum: current.melCepstrum.map((value, index) => mixValues(value, next.melCepstrum[index])),
    pitchHz: current.pitchHz && mixValues(current.pitchHz, next.pitchHz),
  };
}

/**
 * Overlap-adds one filtered mix of a pulse and noise per pitch period. The engine's own vocoder
 * accepts neither an edited pitch contour nor a frequency warp.
 */
export function renderFrames(frames: Frame[]): Float32Array {
  const random = createSeededRandom('vocoder');
  const samples = new Float32Array(frames.length * FRAME_LENGTH + FFT_SIZE);
  const noise = new Float64Array(FFT_SIZE);
  const noiseSpectrum = new Float64Array(2 * FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);
  const response = new Float64Array(2 * FFT_SIZE);
  let time = 0;
  for (let frame = frames[0]; frame; frame = interpolateFrame(frames, time / FRAME_LENGTH)) {
    const period = frame.pitchHz ? SAMPLE_RATE / frame.pitchHz : FRAME_LENGTH;
    const start = Math.floor(time);
    noise.fill(0);
    for (let index = 0; index < Math.floor(time + period) - start; index++) {
      noise[index] = (random() - 0.5) * Math.sqrt(12);
    }
    fft.realTransform(noiseSpectrum, noise);

    const { magnitudes, phases } = computeEnvelope(frame.melCepstrum);
    const delayPerBin = (2 * Math.PI * (PULSE_DELAY + time - start)) / FFT_SIZE;
    for (let bin = 0; bin < magnitudes.length; bin++) {
      const noiseShare = frame.pitchHz ? (APERIODICITIES[bin] ?? 1) : 1;
      const real =
        Math.sqrt(period * (1 - noiseShare * noiseShare)) + noiseShare * (noiseSpectrum[2 * bin] ?? 0);
      const imaginary = noiseShare * (noiseSpectrum[2 * bin + 1] ?? 0);
      const magnitude = magnitudes[bin] ?? 0;
      const phase = (phases[bin] ?? 0) - bin * delayPerBin;
      const cosine = Math.cos(phase);
      const sine = Math.sin(phase);
      spectrum[2 * bin] = magnitude * (real * cosine - imaginary * sine);
      spectrum[2 * bin + 1] = magnitude * (real * sine + imaginary * cosine);
    }
    fft.completeSpectrum(spectrum);
    fft.inverseTransform(response, spectrum);
    for (let index = 0; 2 * index < response.length; index++) {
      samples[start + index] = (samples[start + index] ?? 0) + (response[2 * index] ?? 0);
    }
    time += period;
  }
  return samples.subarray(PULSE_DELAY, PULSE_DELAY + frames.length * FRAME_LENGTH);
}
