import { findStressIndex, isEmphatic, isVowel, type Phoneme } from '../arabic/phonemes';
import { decodeWav } from '../ffmpeg';
import { runProgram } from '../run-program';

export type SpeakLetter = (phonemes: Phoneme[]) => Float32Array;

const ESPEAK_CONSONANTS: Partial<Record<Phoneme, string>> = {
  ʔ: '?',
  θ: 'T',
  ʤ: 'dZ',
  ħ: 'H',
  x: 'X',
  ð: 'D',
  r: 'R',
  ʃ: 'S',
  sˤ: 's[',
  dˤ: 'dH',
  tˤ: 't[',
  ðˤ: 'Z',
  ʕ: 'A',
  ɣ: 'Q',
};

/** Spells `phonemes` in espeak-ng's notation, where a dot marks a vowel backed by an emphatic consonant. */
export function formatEspeakPhonemes(phonemes: Phoneme[]): string {
  const stressIndex = findStressIndex(phonemes);
  const symbols = phonemes.map((phoneme, index) => {
    if (!isVowel(phoneme)) return ESPEAK_CONSONANTS[phoneme] ?? phoneme;
    const previous = phonemes[index - 1];
    const isBacked = isEmphatic(previous) || previous === 'q';
    return [index === stressIndex && "'", phoneme[0], isBacked && '.', phoneme.endsWith('ː') && ':']
      .filter(Boolean)
      .join('');
  });
  return `[[${symbols.join('|')}]]`;
}

/** Kokoro distorts a lone syllable and merges its emphatic consonant with the plain one; espeak-ng does not. */
export function speakLetterWithEspeak(phonemes: Phoneme[]): Float32Array {
  return decodeWav(
    runProgram('espeak-ng', ['-v', 'ar+f3', '-s', '140', '--stdout', formatEspeakPhonemes(phonemes)]),
  );
}
