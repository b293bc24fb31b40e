import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { normalizeSpelling } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { parse } from 'csv-parse/sync';
import { readInputFile } from './input-file';

const MAX_FILE_MEGABYTES = 1;
const MAX_LINE_LENGTH = 1000;
/** In order of preference, because a title may contain the later ones. */
const DELIMITERS = ['\t', ';', '|', ',', '؛', '،'];
// The patterns match normalized text, in which ة is ه.
const PAGE_WORD = '(?:ال)?صفح(?:ه|ات)|ص|pages?|pp?|pg';
const PAGE_HEADER_PATTERN = new RegExp(`(^|\\P{L})(${PAGE_WORD})(\\P{L}|$)|page`, 'u');
/** "12", "p. 12", "(12)", a spreadsheet's "12.0", or the range "12-15", at the end of a text. */
const PAGE_PATTERN = new RegExp(
  `(?<![\\p{L}\\d])(?:(?:${PAGE_WORD})[ .:]*)?(\\d{1,4})(?:[.,]0+| ?[-–—] ?\\d{1,4})?[^\\p{L}\\d]*$`,
  'u',
);
/** "3.", "Lesson 3:" or "الدرس الثالث:" before a title. */
const ORDINAL_PATTERN = /^\P{L}*((الدرس|درس|الوحده|lesson|unit) [\p{L}\d()]+( عشره?)?)?/u;

interface TitledLesson {
  id: string;
  title: string;
}

export interface PageList {
  pageByLessonId: Map<string, number>;
  /** The lines that have a page or a lesson's title, but not both. */
  unmatchedLines: string[];
}

interface Row {
  /** The line's number and text, for messages. */
  location: string;
  cells: string[];
}

interface Entry {
  title: string;
  page: number;
}

/** Ignores punctuation and spacing too. */
function getTitleKey(title: string): string {
  return normalizeSpelling(title).replace(/[^\p{L}\d]/gu, '');
}

function parseRows(text: string): Row[] {
  const lines = text.split('\n').filter((line) => /\p{Nd}/u.test(line));
  const delimiter = DELIMITERS.find(
    (candidate) => lines.filter((line) => line.includes(candidate)).length > lines.length / 2,
  );
  const rows: Row[] = [];
  parse(text, {
    delimiter: delimiter ?? '\0',
    quote: delimiter ? '"' : null,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_LINE_LENGTH,
    on_record(cells, { lines: lineNumber }) {
      rows.push({
        location: `line ${lineNumber} "${cells.join(' ').trim()}"`,
        cells: cells.map(normalizeSpelling),
      });
      return null;
    },
  });
  return rows;
}

function parsePage(cell = ''): number | undefined {
  const match = PAGE_PATTERN.exec(cell);
  return match && !/[\p{L}\d-]/u.test(cell.slice(0, match.index)) ? Number(match[1]) : undefined;
}

function holdsRowNumbers(rows: Row[], columnIndex: number): boolean {
  const numbers = rows.flatMap(({ cells }) => parsePage(cells[columnIndex]) ?? []);
  return numbers.length > 1 && numbers.every((number, index) => number === index + 1);
}

/** Returns the column that a header names, else the only column of numbers; undefined for a list without columns. */
function findPageColumn(rows: Row[]): number | undefined {
  const numericColumns = [
    ...new Set(rows.flatMap(({ cells }) => [...cells.keys()].filter((index) => parsePage(cells[index])))),
  ];
  const headerRows = rows.slice(
    0,
    rows.findIndex(({ cells }) => cells.some((cell) => parsePage(cell))),
  );
  const header = headerRows.findLast(({ cells }) => cells.filter(getTitleKey).length > 1)?.cells ?? [];
  const namedColumns = numericColumns.filter((index) => PAGE_HEADER_PATTERN.test(header[index] ?? ''));
  const columns =
    namedColumns.length > 0 ? namedColumns : numericColumns.filter((index) => !holdsRowNumbers(rows, index));
  if (columns.length <= 1) return columns[0];
  // A typed list, in which a title's own comma moves the page to the next column.
  if (rows.every(({ cells }) => !cells.slice(0, -1).some((cell) => parsePage(cell)))) return undefined;
  throw new CommandError(
    `columns ${columns.map((index) => index + 1).join(' and ')} both could hold the page. ` +
      'Add a header row in which only one is named "page" or "الصفحة"',
  );
}

/** Lists the ways to split a typed line. The second serves a title that ends in a number: "Numbers to 99 - 12". */
function splitLine(line: string): Entry[] {
  return [PAGE_PATTERN, /(?<!\d)(\d{1,4})[^\p{L}\d]*$/u].flatMap((pattern) => {
    const match = pattern.exec(line);
    return match ? { title: line.slice(0, match.index), page: Number(match[1]) } : [];
  });
}

/** Returns the function that lists a row's possible entries. The title's column is the one with the most lessons. */
function createRowReader(rows: Row[], findKey: (title: string) => string | undefined) {
  const pageColumn = findPageColumn(rows);
  const lessonCounts = Array.from(
    { length: rows.reduce((count, { cells }) => Math.max(count, cells.length), 0) },
    (_, index) => new Set(rows.flatMap(({ cells }) => findKey(cells[index] ?? '') ?? [])).size,
  );
  const titleColumn = lessonCounts.lastIndexOf(Math.max(...lessonCounts));
  return ({ cells }: Row): Entry[] => {
    if (pageColumn === undefined || cells.length === 1) return splitLine(cells.join(' '));
    const page = parsePage(cells[pageColumn]);
    return page ? [{ title: cells[titleColumn] ?? '', page }] : [];
  };
}

/** Matches the lines of `text` to `lessons`, which are in book order. Lessons that share a title take its pages in order. */
export function parsePageList(text: string, lessons: TitledLesson[]): PageList {
  const pagesByKey = new Map(lessons.map(({ title }) => [getTitleKey(title), new Map<number, string>()]));
  const findKey = (title: string) =>
    [title, title.replace(ORDINAL_PATTERN, '')].map(getTitleKey).find((key) => pagesByKey.has(key));
  const rows = parseRows(text.replace(/\r\n?/g, '\n'));
  const readRow = createRowReader(rows, findKey);
  const unmatchedLines: string[] = [];
  for (const row of rows) {
    const entries = readRow(row).map(({ title, page }) => ({ key: findKey(title), page }));
    const entry = entries.find(({ key }) => key);
    if (entry?.key) pagesByKey.get(entry.key)?.set(entry.page, row.location);
    else if (entries.length > 0 || row.cells.some(findKey)) unmatchedLines.push(row.location);
  }

  const pageByLessonId = new Map<string, number>();
  for (const [key, locationByPage] of pagesByKey) {
    const namesakes = lessons.filter(({ title }) => getTitleKey(title) === key);
    const pages = [...locationByPage.keys()].sort((left, right) => left - right);
    if (pages.length > 0 && pages.length !== namesakes.length) {
      throw new CommandError(
        `${[...locationByPage.values()].join(', ')}: the book has ${namesakes.length} lesson(s) with this title. Give exactly one page for each`,
      );
    }
    for (const [index, { id }] of namesakes.entries()) if (pages[index]) pageByLessonId.set(id, pages[index]);
  }
  if (pageByLessonId.size > 0) return { pageByLessonId, unmatchedLines };
  throw new CommandError(
    `no line has a lesson's title and a page, such as "${lessons[0]?.title ?? 'Title'}, 12"`,
  );
}

export async function readPageList(filePath: string, lessons: TitledLesson[]): Promise<PageList> {
  const text = legacyHookDecode(await readInputFile(filePath, MAX_FILE_MEGABYTES));
  if (/[\0\uFFFD]/.test(text))
    throw new CommandError(`${filePath} is not UTF-8 text. Save it as "CSV UTF-8".`);
  try {
    return parsePageList(text, lessons);
  } catch (cause) {
    throw new CommandError(`${filePath}: ${(cause as Error).message}.`, { cause });
  }
}
