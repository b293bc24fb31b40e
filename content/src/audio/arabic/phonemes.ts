/** The IPA consonant of each letter. Alif and alif maqsura have none. */
export const LETTER_CONSONANTS = {
  ء: 'ʔ',
  أ: 'ʔ',
  إ: 'ʔ',
  آ: 'ʔ',
  ؤ: 'ʔ',
  ئ: 'ʔ',
  ب: 'b',
  ت: 't',
  ة: 't',
  ث: 'θ',
  ج: 'ʤ',
  ح: 'ħ',
  خ: 'x',
  د: 'd',
  ذ: 'ð',
  ر: 'r',
  ز: 'z',
  س: 's',
  ش: 'ʃ',
  ص: 'sˤ',
  ض: 'dˤ',
  ط: 'tˤ',
  ظ: 'ðˤ',
  ع: 'ʕ',
  غ: 'ɣ',
  ف: 'f',
  ق: 'q',
  ك: 'k',
  ل: 'l',
  م: 'm',
  ن: 'n',
  ه: 'h',
  و: 'w',
  ي: 'j',
} as const;

/** The emphatic lam occurs only in the name of God. */
export type Consonant = (typeof LETTER_CONSONANTS)[keyof typeof LETTER_CONSONANTS] | 'lˤ';
export type ShortVowel = 'a' | 'i' | 'u';
export type Vowel = ShortVowel | `${ShortVowel}ː`;
/** A geminate is the same consonant twice. */
export type Phoneme = Consonant | Vowel;

export function isVowel(phoneme: Phoneme | undefined): phoneme is Vowel {
  return phoneme !== undefined && /^[aiu]/.test(phoneme);
}

export function isShortVowel(phoneme: Phoneme | undefined): phoneme is ShortVowel {
  return isVowel(phoneme) && phoneme.length === 1;
}

export function isEmphatic(phoneme: Phoneme | undefined): boolean {
  return phoneme?.endsWith('ˤ') ?? false;
}

export function shortenVowel(vowel: Vowel): ShortVowel {
  return vowel[0] as ShortVowel;
}
