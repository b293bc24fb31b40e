import { isEmphatic, isVowel, type Phoneme } from './phonemes';

export interface Phone {
  /** The name of the voice's model. */
  name: string;
  /** Absent for a pause. */
  phoneme?: Phoneme;
}

/** The voice was trained with each pause inside a sentence as a word of this one phone. */
export const PAUSE_WORD: Phone[] = [{ name: 'sil' }];

/** The other consonants have the same name in the voice as in IPA. */
const CONSONANT_NAMES: Partial<Record<Phoneme, string>> = {
  ʔ: 'ah',
  θ: '^',
  ʤ: 'j',
  ħ: 'H',
  ð: 'th',
  ʃ: 'ch',
  sˤ: 'S',
  dˤ: 'D',
  tˤ: 'T',
  ðˤ: 'Z',
  ʕ: 'E',
  ɣ: 'g',
  lˤ: 'l',
  j: 'y',
};

function causesBacking(phoneme: Phoneme | undefined): boolean {
  return isEmphatic(phoneme) || phoneme === 'q';
}

/** The voice has upper-case models for backed vowels, and `ia` and `ua` for a closed last syllable. */
function getVowelName(vowel: Phoneme, previous: Phoneme | undefined, following: Phoneme[]): string {
  const name = vowel.charAt(0).repeat(vowel.length);
  if ((name === 'i' || name === 'u') && following.length === 1) return `${name}a`;
  return causesBacking(previous) || causesBacking(following[0]) ? name.toUpperCase() : name;
}

/** The voice's model of ـِيّ is overlong and garbled, so it is spoken as a long vowel and one glide. */
function simplifyDoubledYa(phonemes: Phoneme[]): Phoneme[] {
  const index = phonemes.findIndex((_, start) => phonemes.slice(start, start + 3).join('') === 'ijj');
  return index === -1 ? phonemes : simplifyDoubledYa(phonemes.toSpliced(index, 2, 'iː'));
}

/** Converts one word. A geminate is one phone, whose name repeats its last character. */
export function convertToPhones(word: Phoneme[]): Phone[] {
  return simplifyDoubledYa(word).flatMap((phoneme, index, phonemes) => {
    const previous = phonemes[index - 1];
    if (isVowel(phoneme))
      return { phoneme, name: getVowelName(phoneme, previous, phonemes.slice(index + 1)) };
    if (phoneme === previous) return [];
    const name = CONSONANT_NAMES[phoneme] ?? phoneme;
    return { phoneme, name: phoneme === phonemes[index + 1] ? name + name.slice(-1) : name };
  });
}
