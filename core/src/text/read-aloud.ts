import type { Language } from '../api/fields';
import { toWesternDigits } from './digits';
import { type MathSegment, parseMathText } from './math-text';
import { joinDigitGroups } from './numerals';
import { removeQuotations } from './verses';

export interface SpokenRun {
  language: Language;
  text: string;
}

/** Device voices skip these signs, or read them in the wrong language. */
const SIGN_NAMES = {
  '+': { ar: 'زائد', en: 'plus' },
  '−': { ar: 'ناقص', en: 'minus' },
  '×': { ar: 'ضَرْب', en: 'times' },
  '÷': { ar: 'تقسيم', en: 'divided by' },
  '=': { ar: 'يساوي', en: 'equals' },
  '>': { ar: 'أكبر من', en: 'is greater than' },
  '<': { ar: 'أصغر من', en: 'is less than' },
  '٪': { ar: 'بالمئة', en: 'percent' },
  '☐': { ar: 'فراغ', en: 'blank' },
  _: { ar: 'فراغ', en: 'blank' },
};
const NOTATION_NAMES = {
  ar: {
    and: 'و',
    over: 'على',
    power: 'أُسّ',
    root: 'جذر',
    cubeRoot: 'الجذر التكعيبي للعدد',
    repeating: 'دوري',
    angle: 'الزاوية',
  },
  en: {
    and: 'and',
    over: 'over',
    power: 'to the power of',
    root: 'the square root of',
    cubeRoot: 'the cube root of',
    repeating: 'repeating',
    angle: 'angle',
  },
};
/** Digits and signs belong to the preceding words; a run ends before a letter of the other script. */
const RUN_PATTERN = /[^A-Za-z\u0621-\u064A]*([A-Za-z][^\u0621-\u064A]*|[^A-Za-z]+)/g;

function describeSegment(segment: MathSegment, language: Language): string {
  const names = NOTATION_NAMES[language];
  const describeTerm = (term: string) => describeNotation(term, language);
  switch (segment.type) {
    case 'fraction':
      return `${segment.whole ? `${segment.whole} ${names.and} ` : ''}${describeTerm(segment.numerator)} ${names.over} ${describeTerm(segment.denominator)}`;
    case 'power':
      return `${describeTerm(segment.base)} ${names.power} ${describeTerm(segment.exponent)}`;
    case 'root':
      return `${names[segment.isCubeRoot ? 'cubeRoot' : 'root']} ${describeTerm(segment.radicand)}`;
    case 'repeatingDecimal':
      return `${segment.prefix}${segment.repetend} ${names.repeating}`;
    case 'angleSign':
      return `${names.angle} `;
    default:
      return segment.text;
  }
}

function describeNotation(text: string, language: Language): string {
  return parseMathText(text)
    .map((segment) => describeSegment(segment, language))
    .join('')
    .replace(/[+−×÷=><٪☐]|_+/g, (sign) => ` ${SIGN_NAMES[sign[0] as keyof typeof SIGN_NAMES][language]} `);
}

/** Replaces the decimal comma and the ratio's colon of Arabic `text`, which has Western digits. */
function normalizeArabicSeparators(text: string): string {
  return text.replace(/(\d)[,٫](?=\d)/g, '$1.').replace(/(\d) : (?=\d)/g, '$1 إلى ');
}

/** Prepares displayed `text` for device voices: one run per language, with signs as words and no verse. */
export function listSpokenRuns(text: string, defaultLanguage: Language): SpokenRun[] {
  return (removeQuotations(text).match(RUN_PATTERN) ?? []).flatMap((run) => {
    const language = /[A-Za-z]/.test(run) ? 'en' : /[\u0600-\u06FF]/.test(run) ? 'ar' : defaultLanguage;
    const description = toWesternDigits(describeNotation(joinDigitGroups(run), language))
      .replace(/(\d)\u00A0(?=\d{3})/g, '$1')
      .replace(/ +/g, ' ')
      .trim();
    const spokenText = language === 'ar' ? normalizeArabicSeparators(description) : description;
    return /[\p{L}\p{N}]/u.test(spokenText) ? { language, text: spokenText } : [];
  });
}
