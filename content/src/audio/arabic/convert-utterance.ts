import { splitPhrases, type Utterance } from '../speech-plan';
import { convertArabicPhrase } from './grapheme-to-phoneme';
import type { Phoneme } from './phonemes';

/** A shorter statement is usually a cited word or example, which a teacher reads with its written ending. */
const MIN_PAUSAL_WORD_COUNT = 3;

/** Returns one phoneme list per word of an Arabic utterance. */
export function convertArabicUtterance({ words, keepsEndings }: Utterance): Phoneme[][] {
  return splitPhrases(words).flatMap((phrase) => {
    const isCitation =
      phrase.length < MIN_PAUSAL_WORD_COUNT && !/[?!]/.test(phrase.at(-1)?.punctuation ?? '');
    return convertArabicPhrase(
      phrase.map(({ text }) => text),
      !keepsEndings && !isCitation,
    );
  });
}
