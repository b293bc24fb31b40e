import { toArabicIndicDigits, toWesternDigits } from './digits';

const MIN_GROUPED_DIGIT_COUNT = 7;
const CLOCK_TIME_PATTERN = /^([01]?\d|2[0-4])(:[0-5]\d){1,2}$/;

/**
 * Rewrites numbers as the mathematics books print them: Arabic-Indic digits, a decimal comma and ٪.
 * A ratio gets spaces around its colon, which put its first term on the right.
 */
export function toTextbookNotation(text: string): string {
  return toArabicIndicDigits(text)
    .replace(/([٠-٩])[.٫](?=[٠-٩[])/g, '$1,')
    .replaceAll('%', '٪')
    .replace(/[٠-٩]+(?::[٠-٩]+)*/g, (terms) =>
      CLOCK_TIME_PATTERN.test(toWesternDigits(terms)) ? terms : terms.replaceAll(':', ' : '),
    );
}

/** Groups the digits of a long number, or of one with four zeros in a row, which look like a row of dots. */
export function groupLongNumbers(text: string): string {
  return text.replace(/([٠-٩]+)([,.٫][٠-٩]+|\/)?/g, (numeral, digits: string, suffix: string = '') =>
    // A grouped numerator would read as a mixed number.
    suffix !== '/' &&
    !digits.startsWith('٠') &&
    (digits.length >= MIN_GROUPED_DIGIT_COUNT || digits.includes('٠٠٠٠'))
      ? digits.replace(/.(?=(?:...)+$)/g, '$&\u00A0') + suffix
      : numeral,
  );
}

/**
 * Joins the groups of a number such as `12 500` with no-break spaces. The bidirectional algorithm
 * treats one as part of a number, whereas an ordinary space lets right-to-left text reverse the groups.
 */
export function joinDigitGroups(text: string): string {
  return text.replace(
    /\p{Nd}{4,}|[,.٫/]\p{Nd}+|\p{Nd}{1,3}(?:[ \u2009\u202F]\p{Nd}{3}(?![\p{Nd}/]))*/gu,
    (numeral) => numeral.replace(/\s/g, '\u00A0'),
  );
}
