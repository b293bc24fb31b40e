import { hasQuotation, splitWords, toArabicIndicDigits, toWesternDigits } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { loadPackageJson } from '../package-files';
import type { Picture } from '../pictures/parse-picture';

interface Surah {
  name: string;
  verses: { id: number; text: string }[];
}

const REFERENCE_PATTERN = /^(\d+):(\d+)(?:-(\d+)|\s+words\s+(\d+)(?:-(\d+))?)?$/;
/** A shorter excerpt is a term under discussion, and names no source. */
export const MIN_CITED_WORD_COUNT = 4;

/**
 * quran-json follows the King Fahd Complex font, which draws four code points as other marks. A
 * standard font needs Unicode's own code points for the three open tanwins and the silent-letter zero.
 */
const STANDARD_MARKS: Record<string, string> = {
  '\u0657': '\u08F0',
  '\u065E': '\u08F1',
  '\u0656': '\u08F2',
  '\u0652': '\u06DF',
};

/** quran-json spells the hamza of these surah names differently from the textbooks. */
const STANDARD_SURAH_NAMES = new Map([
  ['ابراهيم', 'إبراهيم'],
  ['سبإ', 'سبأ'],
  ['الانسان', 'الإنسان'],
  ['النبإ', 'النبأ'],
  ['الإنفطار', 'الانفطار'],
  ['الإنشقاق', 'الانشقاق'],
]);

function toStandardName(surahName: string): string {
  return STANDARD_SURAH_NAMES.get(surahName) ?? surahName;
}

function loadSurahs(): Surah[] {
  return loadPackageJson<Surah[]>('quran-json/dist/quran.json');
}

function toStandardEncoding(text: string): string {
  return [...text].map((character) => STANDARD_MARKS[character] ?? character).join('');
}

function sliceRange<Item>(items: Item[], first: number, last: number, description: string): Item[] {
  if (first < 1 || last < first || last > items.length) {
    throw new CommandError(`${description} must be an ascending range within 1-${items.length}`);
  }
  return items.slice(first - 1, last);
}

/** Formats a reference such as `112:1-4` or `2:255 words 8-12` as a quotation. */
export function formatQuranQuotation(reference: string, { hasCitation }: { hasCitation: boolean }): string {
  const match = REFERENCE_PATTERN.exec(toWesternDigits(reference).trim());
  if (!match) throw new CommandError(`quran "${reference}" must look like 112:1, 112:1-4 or 112:2 words 1-2`);
  const [, surahNumber, firstVerse, lastVerse = firstVerse, firstWord, lastWord = firstWord] = match;
  const surah = loadSurahs()[Number(surahNumber) - 1];
  if (!surah) throw new CommandError(`quran "${reference}": the surah number must be within 1-114`);

  const verses = sliceRange(
    surah.verses,
    Number(firstVerse),
    Number(lastVerse),
    `quran "${reference}": verses`,
  );
  const verseText = verses
    .map(({ id, text }) => (verses.length > 1 ? `${text} (${toArabicIndicDigits(String(id))})` : text))
    .join(' ');
  const allWords = splitWords(toStandardEncoding(verseText));
  const words = firstWord
    ? sliceRange(allWords, Number(firstWord), Number(lastWord), `quran "${reference}": words`)
    : allWords;
  const quotation = `﴿${words.join(' ')}﴾`;
  if (!hasCitation || (firstWord && words.length < MIN_CITED_WORD_COUNT)) return quotation;
  const verseRange = verses.length > 1 ? `${firstVerse}–${lastVerse}` : `${firstVerse}`;
  return `${quotation} [${toStandardName(surah.name)}:\u00A0${toArabicIndicDigits(verseRange)}]`;
}

/** Three digits each for the surah and the verse, such as `112001`; undefined if there is no such verse. */
export function getVerseKey(surahNumber: number, verseNumber: number): string | undefined {
  const verse = loadSurahs()[surahNumber - 1]?.verses[verseNumber - 1];
  return verse && String(surahNumber * 1000 + verseNumber).padStart(6, '0');
}

function listVerseKeys(isMatch: (surah: Surah, verse: Surah['verses'][number]) => boolean): string[] {
  return loadSurahs().flatMap((surah, index) =>
    surah.verses
      .filter((verse) => isMatch(surah, verse))
      .flatMap(({ id }) => getVerseKey(index + 1, id) ?? []),
  );
}

/** The keys of the verses in a citation such as `الإخلاص: ١–٤`. */
export function findCitedVerses(citation: string): string[] {
  const [, surahName = '', first, last = first] =
    /^(.+?)\s*:\s*(\d+)(?:\s*[-–]\s*(\d+))?$/.exec(toWesternDigits(citation)) ?? [];
  return listVerseKeys(
    ({ name }, { id }) =>
      toStandardName(name) === toStandardName(surahName) && id >= Number(first) && id <= Number(last),
  );
}

/** The keys of the verses whose whole text is the uncited `quotation`. Some verses occur more than once. */
export function findVersesByText(quotation: string): string[] {
  return listVerseKeys(
    (_, { text }) =>
      text.length + 2 === quotation.length &&
      `﴿${splitWords(toStandardEncoding(text)).join(' ')}﴾` === quotation,
  );
}

/** A verse stands without emoji. A drawing, whose source names its kind in Latin letters, stays. */
export function omitEmojiBesideVerse({
  image,
  caption = '',
}: {
  image?: Picture;
  caption?: string;
}): Picture | undefined {
  return image && hasQuotation(caption) && !/[a-z]/i.test(image.source) ? undefined : image;
}
