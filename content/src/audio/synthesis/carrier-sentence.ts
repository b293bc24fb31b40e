import { computeRms, toSampleCount } from '../samples';
import type { ModelOutput, ModelToken, RunSpeechModel, Voice } from './speech-model';

const MIN_TOKEN_COUNT = 12;
const FRAME_LENGTH = toSampleCount(20);

function findQuietestIndex(samples: Float32Array, start: number, end: number): number {
  let quietest = { index: end, level: Infinity };
  for (let index = start; index + FRAME_LENGTH <= end; index += FRAME_LENGTH / 2) {
    const level = computeRms(samples.subarray(index, index + FRAME_LENGTH));
    if (level < quietest.level) quietest = { index: index + FRAME_LENGTH, level };
  }
  return quietest.index;
}

/**
 * Kokoro adds stray vowels to a very short input. Such `tokens` are spoken before the `carrier`
 * sentence, which starts with a stop consonant and is cut off in the silence before it.
 */
export async function runWithCarrier(
  runModel: RunSpeechModel,
  tokens: ModelToken[],
  voice: Voice,
  carrier: string,
): Promise<ModelOutput> {
  if (tokens.length >= MIN_TOKEN_COUNT) return runModel(tokens, voice);
  const { samples, tokenEnds } = await runModel(
    [...tokens, ...Array.from(` ${carrier}`, (symbol) => ({ symbol }))],
    voice,
  );
  const [pauseStart = 0, , stopEnd = 0] = tokenEnds.slice(tokens.length - 1);
  const end = findQuietestIndex(samples, pauseStart, stopEnd);
  return {
    samples: samples
      .subarray(0, end)
      .map((sample, index) => sample * Math.min(1, (end - index) / FRAME_LENGTH)),
    tokenEnds: tokenEnds.slice(0, tokens.length),
  };
}
