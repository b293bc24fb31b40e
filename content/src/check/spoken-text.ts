import { splitWords } from '@sunbula/core';

const MAX_PHRASE_WORD_COUNT = 15;
const SHADDA = '\u0651';

export function listArabicWords(text: string): string[] {
  return text.replaceAll('\u0640', '').match(/[\u0621-\u0652\u0670\u0671]+/g) ?? [];
}

/** Long vowels, the article's assimilated lam and a word's last letter (a pause) need no mark. */
function isVowelled(word: string): boolean {
  const letters = word.match(/\p{L}\p{M}*/gu) ?? [];
  if (letters.length > 1 && !/\p{M}/u.test(word)) return false;
  return letters.slice(0, -1).every((letter, index) => {
    if (/\p{M}/u.test(letter.replace(SHADDA, '')) || /[اآٱىإ]/.test(letter)) return true;
    if (letter === 'و' || letter === 'ي') return index > 0;
    return Boolean(letters[index + 1]?.includes(SHADDA)) && letter === 'ل';
  });
}

/** Returns a message for each reason why the speech synthesizer would misread `text`. */
export function checkSpokenText(text: string): string[] {
  const arabicWords = listArabicWords(text);
  if (arabicWords.length === 0 && /[a-z]/i.test(text)) return [];

  const messages: string[] = [];
  const unvowelledWords = arabicWords.filter((word) => !isVowelled(word));
  if (unvowelledWords.length > 0)
    messages.push(`spoken Arabic is not fully vowelled: ${unvowelledWords.join(' ')}`);
  const symbols = text.match(/\p{Nd}+|[+−×÷=<>%٪^/☐]/gu);
  if (symbols)
    messages.push(`digits and signs need a spoken form, ((displayed|spoken)): ${symbols.join(' ')}`);
  const wordCount = Math.max(...text.split(/[.,:;!?،؛؟…]/).map((phrase) => splitWords(phrase).length));
  if (wordCount > MAX_PHRASE_WORD_COUNT) {
    messages.push(`has ${wordCount} spoken words without punctuation; the limit is ${MAX_PHRASE_WORD_COUNT}`);
  }
  return messages;
}
