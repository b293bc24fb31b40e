import { convertArabicUtterance } from '../arabic/convert-utterance';
import { computeHash, type SpeechRequest } from '../clip-manifest';
import {
  concatenateSamples,
  findAudibleRange,
  normalizeLoudness,
  toMilliseconds,
  toSampleCount,
} from '../samples';
import { type Language, planUtterances, type Utterance } from '../speech-plan';
import type { TimedWord } from '../timings';
import { tokenizeArabic } from './arabic-tokens';
import { applyArticulations } from './articulation';
import { runWithCarrier } from './carrier-sentence';
import { findPronunciation } from './english-lexicon';
import { tokenizeEnglish, type TranscribeLines } from './english-tokens';
import type { ModelOutput, ModelToken, RunSpeechModel, Voice } from './speech-model';

export interface Speech {
  samples: Float32Array;
  words: TimedWord[];
}

export type SynthesizeSpeech = (request: SpeechRequest) => Promise<Speech>;

export interface SpeechEngine {
  runModel: RunSpeechModel;
  transcribeLines: TranscribeLines;
}

/** Increment to regenerate every clip after a change to tokens, articulation or encoding. */
const SYNTHESIS_REVISION = 1;
const VOICES: Record<Language, Voice> = {
  ar: { styles: { if_sara: 0.4, hf_beta: 0.2, ff_siwis: 0.2, af_heart: 0.2 }, speed: 0.92 },
  en: { styles: { af_heart: 1 }, speed: 0.85 },
};
const CARRIERS: Record<Language, string> = {
  ar: 'kˈaːna jˈaktubu dˈaɾsahu.',
  en: 'kˈip ðə bˈʊks ɑn ðə dˈɛsk.',
};
const AUDIBLE_RANGE_DB = 42;
const TRIM_MARGIN = toSampleCount(20);
const EDGE_SILENCE_MS = 60;

/** Changes when a request's clip would sound different. */
export function computeInputHash(request: SpeechRequest): string {
  const inputs = planUtterances(request).map((utterance) => [
    utterance,
    VOICES[utterance.language],
    utterance.language === 'ar' && convertArabicUtterance(utterance),
    ...utterance.words.flatMap(({ text }) => findPronunciation(text) ?? []),
  ]);
  return computeHash(JSON.stringify([SYNTHESIS_REVISION, inputs]));
}

async function renderUtterance(
  utterance: Utterance,
  engine: SpeechEngine,
): Promise<ModelOutput & { tokens: ModelToken[] }> {
  const tokens =
    utterance.language === 'ar'
      ? tokenizeArabic(utterance)
      : tokenizeEnglish(utterance, engine.transcribeLines);
  // The model cuts off the last phoneme of an input without final punctuation.
  if (!utterance.words.at(-1)?.punctuation) tokens.push({ symbol: '.' });
  const output = await runWithCarrier(
    engine.runModel,
    tokens,
    VOICES[utterance.language],
    CARRIERS[utterance.language],
  );
  return { samples: applyArticulations(tokens, output), tokens, tokenEnds: output.tokenEnds };
}

async function synthesizeUtterance(
  utterance: Utterance,
  offset: number,
  engine: SpeechEngine,
): Promise<Speech> {
  const { samples, tokens, tokenEnds } = await renderUtterance(utterance, engine);
  const audibleRange = findAudibleRange(samples, AUDIBLE_RANGE_DB);
  const start = Math.max(0, audibleRange.start - TRIM_MARGIN);
  const end = Math.min(samples.length, audibleRange.end + TRIM_MARGIN);
  const toClipTime = (sampleIndex: number) =>
    toMilliseconds(offset + Math.min(end, Math.max(start, sampleIndex)) - start);
  const words = utterance.words.map(({ sentenceIndex, tokenIndex }, index) => {
    const firstIndex = tokens.findIndex(({ wordIndex = -1 }) => wordIndex >= index);
    const lastIndex = tokens.findLastIndex(({ wordIndex }) => wordIndex === index);
    const wordStart = tokenEnds[firstIndex - 1] ?? start;
    const wordEnd = index === utterance.words.length - 1 ? end : (tokenEnds[lastIndex] ?? wordStart);
    return { sentenceIndex, tokenIndex, startMs: toClipTime(wordStart), endMs: toClipTime(wordEnd) };
  });
  return { samples: normalizeLoudness(samples.subarray(start, end)), words };
}

export function createSynthesizer(engine: SpeechEngine): SynthesizeSpeech {
  return async (request) => {
    const parts: Float32Array[] = [new Float32Array(toSampleCount(EDGE_SILENCE_MS))];
    const words: TimedWord[] = [];
    const utterances = planUtterances(request);
    for (const utterance of utterances) {
      const offset = parts.reduce((total, part) => total + part.length, 0);
      const speech = await synthesizeUtterance(utterance, offset, engine);
      const pauseMs = utterance === utterances.at(-1) ? EDGE_SILENCE_MS : utterance.pauseMs;
      parts.push(speech.samples, new Float32Array(toSampleCount(pauseMs)));
      words.push(...speech.words);
    }
    return { samples: concatenateSamples(parts), words };
  };
}
