import type { Voice } from '../voice';
import { runWithCarrier } from './carrier-sentence';
import { findPronunciation } from './english-lexicon';
import { tokenizeEnglish, type TranscribeLines } from './english-tokens';
import type { RunSpeechModel } from './speech-model';

/** Increment to regenerate every English clip after a change to the model, its settings or its tokens. */
const VOICE_REVISION = 1;

export function createEnglishVoice(runModel: RunSpeechModel, transcribeLines: TranscribeLines): Voice {
  return {
    describeInput: ({ words }) => [VOICE_REVISION, words.map(({ text }) => findPronunciation(text) ?? text)],
    async speakUtterance(utterance) {
      const tokens = tokenizeEnglish(utterance, transcribeLines);
      // The model cuts off the last phoneme of an input without final punctuation.
      if (!utterance.words.at(-1)?.punctuation) tokens.push({ symbol: '.' });
      const { samples, tokenEnds } = await runWithCarrier(runModel, tokens);
      const wordRanges = utterance.words.map((_, index) => {
        const firstIndex = tokens.findIndex(({ wordIndex = -1 }) => wordIndex >= index);
        const lastIndex = tokens.findLastIndex(({ wordIndex }) => wordIndex === index);
        const start = tokenEnds[firstIndex - 1] ?? 0;
        const isLastWord = index === utterance.words.length - 1;
        return { start, end: isLastWord ? samples.length : (tokenEnds[lastIndex] ?? start) };
      });
      return { samples, wordRanges };
    },
  };
}
