import { normalizeText } from '../text/arabic';

/** The first letter of each group stands for the Persian, Urdu, Cyrillic and Greek ones that look like it. */
const LOOKALIKE_GROUPS = 'هةہۃھە يىیےې كکڪ aаα bв cс eеε hнһ iіιı jј kкκ mм oоο pрρ sѕ tтτ xхχ yу';
const LETTER_BY_LOOKALIKE = new Map(
  LOOKALIKE_GROUPS.split(' ').flatMap((group) => [...group].map((letter) => [letter, group.charAt(0)])),
);
const LETTER_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '!': 'i',
  '@': 'a',
  $: 's',
};
/** In Arabic typed with Latin letters, digits stand for the sounds that the alphabet lacks. */
const SOUND_BY_DIGIT = { 2: 'q', 3: 'a', 5: 'kh', 6: 't', 7: 'h' };

/** What children join to another word in a nickname. The last one is any Arabic noun with its article. */
const AFFIXES = [
  ...'super mega big little cool cute pro the im my mr miss dr captain xx x'.split(' '),
  ...'boy girl man kid king queen prince princess hero star gamer ninja head face'.split(' '),
  ...'سوبر انا بطل بطله ملك ملكه امير اميره نجم نجمه كابتن'.split(' '),
  'ال\\p{L}{3,}',
];
const AFFIX_PATTERN = new RegExp(`^(?:${AFFIXES.join('|')})?$`, 'u');

/** Extends `normalizeText` to accents, look-alike letters and those that typists interchange, such as ة and ه. */
export function normalizeSpelling(text: string): string {
  const letters = normalizeText(text).normalize('NFD').replace(/\p{M}/gu, '');
  return Array.from(letters, (letter) => LETTER_BY_LOOKALIKE.get(letter) ?? letter).join('');
}

export function collapseRepeatedLetters(text: string): string {
  return text.replace(/(\p{L})\1+/gu, '$1');
}

/** Splits at digits, punctuation, camel case and a change of script, and normalizes each word's spelling. */
export function splitNameWords(name: string): string[] {
  return normalizeSpelling(name.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).match(/[a-z]+|[^\P{L}a-z]+/gu) ?? [];
}

/** Reads one or two digits or symbols in a Latin word as letters. A number on its own stays a number. */
function decodeSymbols(text: string, letterBySymbol: Record<string, string>): string {
  return text.replace(/\S*[a-z]\S*/gi, (word) =>
    word.replace(/[\d!@$]+/g, (symbols) =>
      symbols.length > 2
        ? symbols
        : Array.from(symbols, (symbol) => letterBySymbol[symbol] ?? symbol).join(''),
    ),
  );
}

/** Lists the words of `nickname` as written, and with its digits and symbols read as in "S4m!" and "A7mad". */
export function listNicknameReadings(nickname: string): string[][] {
  const readings = [{}, LETTER_BY_SYMBOL, SOUND_BY_DIGIT].map((table) => decodeSymbols(nickname, table));
  return [...new Set(readings)].map(splitNameWords);
}

function listRanges(length: number): [start: number, end: number][] {
  return Array.from({ length }, (_, start) =>
    Array.from({ length: length - start }, (_, offset): [number, number] => [start, start + offset + 1]),
  ).flat();
}

function listStems(word: string): string[] {
  return listRanges(word.length)
    .filter(([start, end]) => AFFIX_PATTERN.test(word.slice(0, start)) && AFFIX_PATTERN.test(word.slice(end)))
    .map((range) => word.slice(...range))
    .filter((stem) => stem.length >= 3);
}

/** Lists what a reader takes as one word: each run of `words`, joined, and each word without its affixes. */
export function listWordCandidates(words: string[]): string[] {
  const joinedRuns = listRanges(words.length).map((range) => words.slice(...range).join(''));
  return [...new Set([...joinedRuns, ...words.flatMap(listStems)])];
}
