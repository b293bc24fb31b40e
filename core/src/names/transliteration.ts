const CONSONANT_SPELLINGS =
  'ب:b|p ت:t ث:th|t|s ج:j|g ح:h خ:kh د:d ذ:th|dh|z ر:r ز:z س:s ش:sh|ch ص:s ض:d|dh ط:t ظ:z|th|dh غ:gh ف:f|v ق:q|k ك:k ل:l م:m ن:n ه:h';
const PATTERN_BY_CONSONANT = new Map(
  CONSONANT_SPELLINGS.split(' ').map((entry) => [entry.charAt(0), `(?:${entry.slice(2)})`]),
);
const PATTERN_BY_VOWEL: Record<string, string> = {
  ا: 'a',
  ع: '[aeiou]{0,2}',
  و: '(?:[aeiou]?w[aeiou]?|ou|[ou])',
  ي: '(?:[aeiou]?y[aeiou]?|[ae]?i|e)',
};
const PATTERN_BY_INITIAL_LETTER: Record<string, string> = { ا: '[aeiou]', ع: '[aeiou]' };
/** ة is normalized to ه, and ى, which is pronounced "a", to ي. */
const PATTERN_BY_FINAL_LETTER: Record<string, string> = { ه: '[ae]?[aeh]', ي: '[aiy]' };

/** Returns the pattern of the usual Latin spellings of a normalized Arabic name, without doubled letters. */
export function createTransliterationPattern(arabicName: string): RegExp {
  const patterns = Array.from(arabicName, (letter, index) => {
    if (index === 0 && letter in PATTERN_BY_INITIAL_LETTER) return PATTERN_BY_INITIAL_LETTER[letter];
    if (index === arabicName.length - 1 && letter in PATTERN_BY_FINAL_LETTER)
      return PATTERN_BY_FINAL_LETTER[letter];
    const consonantPattern = PATTERN_BY_CONSONANT.get(letter);
    if (!consonantPattern) return PATTERN_BY_VOWEL[letter] ?? letter;
    // Arabic does not write the short vowel between two consonants.
    return consonantPattern + (PATTERN_BY_CONSONANT.has(arabicName.charAt(index + 1)) ? '[aeiou]?' : '');
  });
  return new RegExp(`^${patterns.join('')}$`);
}
