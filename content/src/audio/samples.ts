/** All audio in the tools is mono 32-bit float at this rate. */
export const SAMPLE_RATE = 24_000;
const TARGET_SPEECH_LEVEL = 10 ** (-18 / 20);
const FRAME_LENGTH = 240;

export function toSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000);
}

export function toMilliseconds(sampleCount: number): number {
  return Math.round((sampleCount * 1000) / SAMPLE_RATE);
}

/** Copies `bytes`, because a Float32Array needs an aligned offset. */
export function toFloatArray(bytes: Uint8Array): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer);
}

export function computeRms(values: Float32Array): number {
  return Math.sqrt(values.reduce((total, value) => total + value * value, 0) / Math.max(1, values.length));
}

function computeFrameLevels(samples: Float32Array): { levels: Float32Array; peakLevel: number } {
  const levels = Float32Array.from({ length: Math.ceil(samples.length / FRAME_LENGTH) }, (_, index) =>
    computeRms(samples.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH)),
  );
  return { levels, peakLevel: levels.reduce((peak, level) => Math.max(peak, level), 0) };
}

/** The RMS of the frames within 20 dB of the loudest. Unlike LUFS, it is defined for a 200 ms syllable. */
export function measureSpeechLevel(samples: Float32Array): number {
  const { levels, peakLevel } = computeFrameLevels(samples);
  return computeRms(levels.filter((level) => level > peakLevel / 10));
}

export function normalizeLoudness(samples: Float32Array): Float32Array {
  const gain = TARGET_SPEECH_LEVEL / (measureSpeechLevel(samples) || 1);
  return samples.map((sample) => sample * gain);
}

/** The sample range from the first to the last frame within `rangeDb` of the loudest. */
export function findAudibleRange(samples: Float32Array, rangeDb: number): { start: number; end: number } {
  const { levels, peakLevel } = computeFrameLevels(samples);
  const isAudible = (level: number) => level >= peakLevel * 10 ** (-rangeDb / 20);
  return {
    start: Math.max(0, levels.findIndex(isAudible)) * FRAME_LENGTH,
    end: Math.min(samples.length, (levels.findLastIndex(isAudible) + 1) * FRAME_LENGTH),
  };
}

export function concatenateSamples(parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}
