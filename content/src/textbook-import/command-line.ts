import { parseArgs } from 'node:util';
import { toWesternDigits } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import type { ImportOptions, ImportReport } from './import-textbook';
import { LANDSCAPE_MODES } from './page-layout';
import { MAX_PAGE_COUNT } from './pdf-file';

export const USAGE = `Usage: npm run textbook:import -- FILE --subject S --grade G --semester N [OPTION...]
  --subject      A subject id, such as mathematics
  --grade        1 to 6
  --semester     1 or 2
  --page-offset  The number of pages before printed page 1 (default: from the PDF's page labels, or 0)
  --page-list    A text or CSV file with a lesson's title and its printed page on each line
  --landscape    split or keep: whether a landscape page is a double-page spread
  --title        The title shown above the page (default: the subject's name)`;

function parseInteger(name: string, text: string | undefined, min: number, max: number): number {
  if (text === undefined) throw new CommandError(`--${name} is required.\n${USAGE}`);
  const digits = toWesternDigits(text).trim();
  const value = Number(digits);
  if (!/^[+-]?\d+$/.test(digits) || value < min || value > max) {
    throw new CommandError(`--${name} is "${text}" and must be an integer from ${min} to ${max}.`);
  }
  return value;
}

/** Returns undefined for `--help`. */
export function parseImportArguments(
  args: string[],
): Omit<ImportOptions, 'mediaDirectory' | 'onProgress'> | undefined {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      subject: { type: 'string' },
      grade: { type: 'string' },
      semester: { type: 'string' },
      'page-offset': { type: 'string' },
      'page-list': { type: 'string' },
      landscape: { type: 'string' },
      title: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return undefined;
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new CommandError(`Expected one FILE argument and received ${positionals.length}.\n${USAGE}`);
  }
  if (!values.subject) throw new CommandError(`--subject is required.\n${USAGE}`);
  const { 'page-offset': offsetText, 'page-list': pageListPath } = values;
  const landscapeMode = LANDSCAPE_MODES.find((mode) => mode === values.landscape?.toLowerCase());
  if (values.landscape !== undefined && !landscapeMode)
    throw new CommandError(
      `--landscape is "${values.landscape}" and must be ${LANDSCAPE_MODES.join(' or ')}.`,
    );
  return {
    filePath,
    pageListPath,
    landscapeMode,
    subjectId: values.subject.trim().toLowerCase(),
    grade: parseInteger('grade', values.grade, 1, 6),
    semester: parseInteger('semester', values.semester, 1, 2),
    pageOffset:
      offsetText === undefined
        ? undefined
        : parseInteger('page-offset', offsetText, -MAX_PAGE_COUNT, MAX_PAGE_COUNT),
    title: values.title?.trim() || undefined,
  };
}

function describePages({ pages }: ImportReport): string[] {
  const listPdfPages = (subset: typeof pages) =>
    [...new Set(subset.map(({ pdfPageIndex }) => pdfPageIndex + 1))].join(', ');
  const firstPage = pages.find(({ printedPage }) => printedPage !== null);
  const spreadCount = pages.filter(({ side }) => side === 'left').length;
  const blankPages = pages.filter(({ isBlank }) => isBlank);
  const incompletePages = pages.filter(({ missingFontNames }) => missingFontNames.length > 0);
  const fontNames = [...new Set(incompletePages.flatMap(({ missingFontNames }) => missingFontNames))];
  return [
    `Imported ${pages.length} pages.`,
    spreadCount > 0 && `Split ${spreadCount} double-page spreads.`,
    firstPage &&
      `PDF page ${listPdfPages([firstPage])}${firstPage.side ? ` (${firstPage.side} half)` : ''} is printed page ${firstPage.printedPage}.`,
    blankPages.length > 0 && `Warning: blank PDF pages: ${listPdfPages(blankPages)}.`,
    fontNames.length > 0 &&
      `Warning: text is missing on PDF pages ${listPdfPages(incompletePages)}. Import a copy that embeds the fonts ${fontNames.join(', ')}.`,
  ].flatMap((line) => line || []);
}

export function formatReport(report: ImportReport): string {
  const { linkedCount, unlinkedLessons, unmatchedLines, hiddenRegionStepIds } = report;
  return [
    ...describePages(report),
    `Linked ${linkedCount} of ${linkedCount + unlinkedLessons.length} lessons.`,
    ...unlinkedLessons.map(({ id, title, reason }) => `Not linked: "${title}" (lesson ${id}): ${reason}.`),
    ...unmatchedLines.map(
      (location) => `Not used: --page-list ${location}: it needs a lesson's title and a page number.`,
    ),
    ...hiddenRegionStepIds.map((id) => `Region hidden: step ${id}: it was measured on the replaced image.`),
  ].join('\n');
}
