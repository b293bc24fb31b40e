import { computeRms, toSampleCount } from '../samples';
import type { ModelOutput, ModelToken, RunSpeechModel } from './speech-model';

const CARRIER_SENTENCE = 'kˈip ðə bˈʊks ɑn ðə dˈɛsk.';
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
 * Kokoro adds stray vowels to a very short input. Such `tokens` are spoken before a carrier
 * sentence, which starts with a stop consonant and is cut off in the silence before it.
 */
export async function runWithCarrier(runModel: RunSpeechModel, tokens: ModelToken[]): Promise<ModelOutput> {
  if (tokens.length >= MIN_TOKEN_COUNT) return runModel(tokens);
  const { samples, tokenEnds } = await runModel([
    ...tokens,
    ...Array.from(` ${CARRIER_SENTENCE}`, (symbol) => ({ symbol })),
  ]);
  const [pauseStart = 0, , stopEnd = 0] = tokenEnds.slice(tokens.length - 1);
  const end = findQuietestIndex(samples, pauseStart, stopEnd);
  return {
    samples: samples
      .subarray(0, end)
      .map((sample, index) => sample * Math.min(1, (end - index) / FRAME_LENGTH)),
    tokenEnds: tokenEnds.slice(0, tokens.length),
  };
}
