import { convertArabicUtterance } from '../arabic/convert-utterance';
import {
  type Consonant,
  findStressIndex,
  isEmphatic,
  isShortVowel,
  isVowel,
  type Phoneme,
  type ShortVowel,
  shortenVowel,
  type Vowel,
} from '../arabic/phonemes';
import type { Utterance } from '../speech-plan';
import type { ModelToken } from './speech-model';

// Kokoro has no Arabic training data. These substitutes gave Whisper the highest likelihood of lesson text.
const CONSONANT_TOKENS: Partial<Record<Consonant, ModelToken>> = {
  ʔ: { symbol: { ' ': 0.6, ʔ: 0.4 }, articulation: 'ʔ' },
  ħ: { symbol: 'h', lengthScale: 1.4, articulation: 'ħ' },
  ʕ: { symbol: 'ɑ', lengthScale: 1.2, articulation: 'ʕ' },
  x: { symbol: { x: 0.8, ʁ: 0.3 } },
  θ: { symbol: { θ: 1.3, s: -0.3 } },
  r: { symbol: 'ɾ' },
  sˤ: { symbol: 's' },
  dˤ: { symbol: 'd' },
  tˤ: { symbol: 't' },
  ðˤ: { symbol: 'ð' },
};
const PLAIN_VOWELS: Record<ShortVowel, ModelToken['symbol']> = { a: { a: 0.6, æ: 0.4 }, i: 'i', u: 'u' };
const BACKED_VOWELS: Partial<Record<Vowel, ModelToken['symbol']>> = {
  a: 'ɑ',
  aː: 'ɑ',
  i: { ɪ: 0.6, ə: 0.4 },
  u: { u: 0.4, o: 0.6 },
};
const EMPHATIC_SYLLABLE_VOWELS: Record<ShortVowel, ModelToken[]> = {
  a: [{ symbol: { ɑ: 0.6, ɔ: 0.4 } }],
  i: [{ symbol: { ə: 0.6, o: 0.4 } }, { symbol: { i: 0.7, e: 0.3 }, lengthScale: 0.7 }],
  u: [{ symbol: 'o' }, { symbol: { u: 0.7, o: 0.3 }, lengthScale: 0.7 }],
};
const LENGTH_TOKEN: ModelToken = { symbol: 'ː', lengthScale: 1.6 };

function tokenizeVowel(vowel: Vowel, previous?: Phoneme, next?: Phoneme): ModelToken[] {
  const quality = shortenVowel(vowel);
  const isBacked =
    [previous, next].some((phoneme) => isEmphatic(phoneme) || phoneme === 'q') ||
    (quality === 'a' && (previous === 'x' || previous === 'ɣ' || previous === 'r'));
  const symbol = (isBacked && BACKED_VOWELS[vowel]) || PLAIN_VOWELS[quality];
  return isShortVowel(vowel) ? [{ symbol }] : [{ symbol }, LENGTH_TOKEN];
}

function tokenizeWord(phonemes: Phoneme[], stressSymbol: string): ModelToken[] {
  const stressIndex = findStressIndex(phonemes);
  return phonemes.flatMap((phoneme, index) => {
    const [previous, next] = [phonemes[index - 1], phonemes[index + 1]];
    if (isVowel(phoneme)) {
      return [
        ...(index === stressIndex ? [{ symbol: stressSymbol }] : []),
        ...tokenizeVowel(phoneme, previous, next),
      ];
    }
    const endsDiphthong =
      (phoneme === 'j' || phoneme === 'w') && previous === 'a' && !isVowel(next) && next !== phoneme;
    if (endsDiphthong) return { symbol: phoneme === 'j' ? 'i' : 'u' };
    return CONSONANT_TOKENS[phoneme] ?? { symbol: phoneme };
  });
}

/** A lone syllable teaches its sounds, so emphasis and vowel length are exaggerated. */
function tokenizeSyllable(consonant: Consonant, vowel: Vowel): ModelToken[] {
  const quality = shortenVowel(vowel);
  const isBacked = isEmphatic(consonant) || consonant === 'q';
  const vowelTokens = isBacked ? EMPHATIC_SYLLABLE_VOWELS[quality] : tokenizeVowel(quality, consonant);
  const sustainTokens = vowelTokens.slice(-1).map(({ symbol }) => ({ symbol, lengthScale: 3 }));
  return [
    CONSONANT_TOKENS[consonant] ?? { symbol: consonant },
    { symbol: 'ˈ', lengthScale: isBacked && quality !== 'a' ? 0.7 : 1.3 },
    ...vowelTokens,
    ...(isShortVowel(vowel) ? [] : [LENGTH_TOKEN, ...sustainTokens, LENGTH_TOKEN]),
  ];
}

export function tokenizeArabic(utterance: Utterance): ModelToken[] {
  return convertArabicUtterance(utterance).flatMap((phonemes, wordIndex) => {
    const punctuation = utterance.words[wordIndex]?.punctuation;
    const startsPhrase = utterance.words[wordIndex - 1]?.punctuation !== '';
    const isParticle = phonemes.length <= 3 && !punctuation && wordIndex < utterance.words.length - 1;
    const [onset, nucleus, coda] = phonemes;
    const isLoneSyllable =
      utterance.words.length === 1 && onset && !isVowel(onset) && isVowel(nucleus) && !coda;
    const tokens = isLoneSyllable
      ? tokenizeSyllable(onset, nucleus)
      : tokenizeWord(phonemes, isParticle ? 'ˌ' : 'ˈ');
    // A vowel after silence already starts with a glottal stop.
    if (startsPhrase && phonemes[0] === 'ʔ') tokens.shift();
    const isLinked = !startsPhrase && (phonemes[0] === 'ʔ' || !isVowel(phonemes[1]));
    return [
      ...(wordIndex === 0 || isLinked ? [] : [{ symbol: ' ' }]),
      ...tokens.map((token) => ({ ...token, wordIndex })),
      ...(punctuation ? [{ symbol: punctuation }] : []),
    ];
  });
}
