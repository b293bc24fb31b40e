import { CommandError } from '@sunbula/runtime';

export const GRAMMATICAL_CASES = ['nom', 'acc', 'gen'] as const;
export type GrammaticalCase = (typeof GRAMMATICAL_CASES)[number];

export interface Inflection {
  grammaticalCase: GrammaticalCase;
  /** The construct state, before a genitive, has no tanwin and no final nun. */
  isConstruct?: boolean;
}

export interface Noun {
  /** The singular without its case ending. */
  stem: string;
  genitivePlural: string;
  isFeminine: boolean;
}

const [FATHATAN, DAMMATAN, KASRATAN, FATHA, DAMMA, KASRA] = ['ً', 'ٌ', 'ٍ', 'َ', 'ُ', 'ِ'];
const CASE_VOWELS = { nom: DAMMA, acc: FATHA, gen: KASRA };
const TANWINS = { nom: DAMMATAN, acc: FATHATAN, gen: KASRATAN };

export function declineSingular(stem: string, { grammaticalCase, isConstruct }: Inflection): string {
  if (isConstruct) return stem + CASE_VOWELS[grammaticalCase];
  const hasAlif = grammaticalCase === 'acc' && !/(ة|اء|أ)$/.test(stem);
  return stem + TANWINS[grammaticalCase] + (hasAlif ? 'ا' : '');
}

export function declineDual(stem: string, { grammaticalCase, isConstruct }: Inflection): string {
  return stem.replace(/ة$/, 'ت') + FATHA + (grammaticalCase === 'nom' ? 'ا' : 'يْ') + (isConstruct ? '' : 'نِ');
}

/** Parses `singular/plural`, both nominative, with `/f` after a feminine noun that lacks ة. */
export function parseNoun(source: string): Noun {
  // In NFC a vowel mark precedes the shadda.
  const [singular = '', plural = '', gender] = source.normalize('NFC').split(/\s*\/\s*/);
  const stem = singular.replace(/\u064C(\u0651?)$/, '$1');
  const genitivePlural = plural
    .replace(/\u064C(\u0651?)$/, `${KASRATAN}$1`)
    .replace(/\u064F(\u0651?)$/, `${FATHA}$1`)
    .replace(/\u064F(\u0651?)ونَ$/, `${KASRA}$1ينَ`);
  if (stem === singular || genitivePlural === plural || /\s/.test(stem) || (gender ?? 'f') !== 'f') {
    throw new CommandError(
      `a noun must be one word's nominative singular and plural, such as قَلَمٌ/أَقْلَامٌ, دِينَارٌ/دَنَانِيرُ or بِنْتٌ/بَنَاتٌ/f, got "${source}"`,
    );
  }
  return { stem, genitivePlural, isFeminine: gender === 'f' || stem.endsWith('ة') };
}
