import { toArabicIndicDigits } from '@sunbula/core';
import {
  declineDual,
  declineSingular,
  parseNoun,
  type GrammaticalCase,
  type Inflection,
  type Noun,
} from './arabic-nouns';

export const MAX_SPELLED_NUMBER = 999_999_999_999;

/** `isFeminine` is the gender of the counted noun. */
type NumberInflection = Inflection & { isFeminine?: boolean };

/** The stems of 3 to 10, by the counted noun's gender. */
const MASCULINE_STEMS = ['ثَلَاثَة', 'أَرْبَعَة', 'خَمْسَة', 'سِتَّة', 'سَبْعَة', 'ثَمَانِيَة', 'تِسْعَة', 'عَشَرَة'];
const FEMININE_STEMS = ['ثَلَاث', 'أَرْبَع', 'خَمْس', 'سِتّ', 'سَبْع', 'ثَمَانِي', 'تِسْع', 'عَشْر'];
const TENS_STEMS = ['عِشْر', 'ثَلَاث', 'أَرْبَع', 'خَمْس', 'سِتّ', 'سَبْع', 'ثَمَان', 'تِسْع'];
const HUNDRED_STEM = 'مِئَة';
const SCALES: [value: number, noun: Noun][] = [
  [1e9, parseNoun('مِلْيَارٌ/مِلْيَارَاتٌ')],
  [1e6, parseNoun('مِلْيُونٌ/مَلَايِينُ')],
  [1e3, parseNoun('أَلْفٌ/آلَافٌ')],
];

function joinWithConjunction(parts: string[]): string {
  return parts.join(' وَ').replaceAll('وَاِ', 'وَا');
}

function spellOneToTen(value: number, inflection: NumberInflection): string {
  const { isFeminine, isConstruct, grammaticalCase } = inflection;
  if (value === 1) return declineSingular(isFeminine ? 'وَاحِدَة' : 'وَاحِد', inflection);
  if (value === 2) return declineDual(isFeminine ? 'اِثْنَت' : 'اِثْن', inflection);
  if (value === 8 && isFeminine && grammaticalCase !== 'acc') return isConstruct ? 'ثَمَانِي' : 'ثَمَانٍ';
  return declineSingular(`${(isFeminine ? FEMININE_STEMS : MASCULINE_STEMS)[value - 3]}`, inflection);
}

function spellBelowHundred(value: number, inflection: NumberInflection): string {
  const { isFeminine, grammaticalCase } = inflection;
  const ones = value % 10;
  if (value <= 10) return spellOneToTen(value, inflection);
  if (value === 11) return isFeminine ? 'إِحْدَى عَشْرَةَ' : 'أَحَدَ عَشَرَ';
  if (value < 20) {
    const onesCase = value === 12 ? grammaticalCase : 'acc';
    const onesWord = spellOneToTen(ones, { isFeminine, grammaticalCase: onesCase, isConstruct: true });
    return `${onesWord} ${isFeminine ? 'عَشْرَةَ' : 'عَشَرَ'}`;
  }
  const tensWord = TENS_STEMS[Math.floor(value / 10) - 2] + (grammaticalCase === 'nom' ? 'ُونَ' : 'ِينَ');
  if (ones === 0) return tensWord;
  const onesWord = ones === 1 && isFeminine ? 'إِحْدَى' : spellOneToTen(ones, { isFeminine, grammaticalCase });
  return joinWithConjunction([onesWord, tensWord]);
}

function spellHundreds(hundredCount: number, inflection: Inflection): string {
  if (hundredCount <= 2) return declineOneOrTwo(hundredCount, HUNDRED_STEM, inflection);
  return (
    spellOneToTen(hundredCount, { ...inflection, isFeminine: true, isConstruct: true }) +
    declineSingular(HUNDRED_STEM, { ...inflection, grammaticalCase: 'gen' })
  ).replace(/ثَمَانِيَ?/, 'ثَمَانِ');
}

function declineOneOrTwo(value: number, stem: string, inflection: Inflection): string {
  return (value === 1 ? declineSingular : declineDual)(stem, inflection);
}

/** Spells an integer from 0 to MAX_SPELLED_NUMBER, fully vowelled. */
export function spellNumber(value: number, inflection: NumberInflection): string {
  if (value === 0) return declineSingular('صِفْر', inflection);
  // Only the last part can be in the construct state.
  const inflectPart = (unit: number) => ({
    ...inflection,
    isConstruct: inflection.isConstruct && value % unit === 0,
  });
  const parts = SCALES.flatMap(([unit, noun]) => {
    const unitCount = Math.floor(value / unit) % 1000;
    return unitCount === 0 ? [] : spellCountedNoun(unitCount, noun, inflectPart(unit));
  });
  const hundredCount = Math.floor(value / 100) % 10;
  if (hundredCount > 0) parts.push(spellHundreds(hundredCount, inflectPart(100)));
  if (value % 100 > 0) parts.push(spellBelowHundred(value % 100, inflection));
  return joinWithConjunction(parts);
}

/** Returns the form that `noun` takes after the number `value`. */
function declineCountedNoun(value: number, noun: Noun, isConstruct = false): string {
  const remainder = value % 100;
  if (remainder >= 3 && remainder <= 10) {
    return isConstruct ? noun.genitivePlural.replace(/[\u064D\u064E]$/, '\u0650') : noun.genitivePlural;
  }
  return declineSingular(noun.stem, { grammaticalCase: remainder > 10 ? 'acc' : 'gen', isConstruct });
}

function spellCountedNoun(value: number, noun: Noun, inflection: Inflection): string {
  const { grammaticalCase, isConstruct } = inflection;
  const remainder = value % 100;
  if (remainder === 1 || remainder === 2) {
    const hundreds = value > 2 ? [spellCountedNoun(value - remainder, noun, { grammaticalCase })] : [];
    return joinWithConjunction([...hundreds, declineOneOrTwo(remainder, noun.stem, inflection)]);
  }
  const numberWords = spellNumber(value, { grammaticalCase, isFeminine: noun.isFeminine, isConstruct: true });
  return `${numberWords} ${declineCountedNoun(value, noun, isConstruct)}`;
}

/** Returns `value` with its noun in agreement, as lesson text that shows digits and speaks words. */
export function formatCountedNoun(value: number, noun: Noun, grammaticalCase: GrammaticalCase): string {
  const speech = spellCountedNoun(value, noun, { grammaticalCase });
  if (value === 1) return `${speech} ${spellNumber(1, { grammaticalCase, isFeminine: noun.isFeminine })}`;
  if (value === 2) return speech;
  return `((${toArabicIndicDigits(String(value))} ${declineCountedNoun(value, noun)}|${speech}))`;
}
