import type { Lesson } from '../api/curriculum';
import { normalizeText, splitWords } from '../text/arabic';

type SearchedLesson = Pick<Lesson, 'semester' | 'title' | 'unitTitle' | 'printedPage'>;

/** The number of pages that a book's last lesson is assumed to have. */
const LAST_LESSON_PAGE_COUNT = 15;
const PAGE_QUERY_PATTERN = /^(?:(?:(?:ال)?صفحه|ص|رقم|page|pg|p) )*(\d+)(?: ص)?$/;
const LETTER_VARIANTS: Record<string, string> = { ة: 'ه', ى: 'ي', ی: 'ي', ئ: 'ي', ؤ: 'و', ک: 'ك', ء: '' };

/** Also ignores punctuation and the letter forms that people interchange, and separates numbers from words. */
function toSearchKey(text: string): string {
  const key = normalizeText(text)
    .replace(/[ةىیئؤکء]/g, (letter) => LETTER_VARIANTS[letter] ?? letter)
    .replace(/[\p{M}'’]/gu, '')
    .replace(/\d+/g, ' $& ')
    .replace(/[^\p{L}\d]/gu, ' ');
  return splitWords(key).join(' ');
}

/** Page numbers restart each semester, so each semester can have a match. */
function findLessonsOnPage<Item extends SearchedLesson>(lessons: readonly Item[], page: number): Item[] {
  return lessons.filter(({ semester, printedPage }) => {
    if (printedPage === null || printedPage > page) return false;
    const laterPages = lessons
      .map((other) => (other.semester === semester ? (other.printedPage ?? 0) : 0))
      .filter((otherPage) => otherPage > printedPage);
    return page < (laterPages.length > 0 ? Math.min(...laterPages) : printedPage + LAST_LESSON_PAGE_COUNT);
  });
}

/** A number matches only a whole number. A word matches any part of `text`, with or without the article. */
function containsWords(text: string, words: readonly string[]): boolean {
  const textWords = splitWords(toSearchKey(text));
  const joinedText = textWords.join('');
  return words.every((word) =>
    /^\d/.test(word) ? textWords.includes(word) : joinedText.includes(word.replace(/^ال(?=...)/, '')),
  );
}

/** Returns the lessons that contain the page in `query`, then those that match by title, then by unit title. */
export function searchLessons<Item extends SearchedLesson>(lessons: readonly Item[], query: string): Item[] {
  const key = toSearchKey(query);
  const words = splitWords(key);
  const page = PAGE_QUERY_PATTERN.exec(key)?.[1];
  return [
    ...new Set([
      ...(page ? findLessonsOnPage(lessons, Number(page)) : []),
      ...lessons.filter(({ title }) => containsWords(title, words)),
      ...lessons.filter(({ title, unitTitle }) => unitTitle && containsWords(`${unitTitle} ${title}`, words)),
    ]),
  ];
}
