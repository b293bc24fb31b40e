import { parseArgs } from 'node:util';
import { toWesternDigits } from '@sunbula/core';
import { ContentError } from '../finding';
import type { ImportOptions, ImportReport } from './import-textbook';
import { MAX_PAGE_COUNT } from './pdf-file';

export const USAGE = `Usage: npm run textbook:import -- FILE --subject S --grade G --semester N [--page-offset K] [--title T]
  --subject      A subject id, such as mathematics
  --grade        1 to 6
  --semester     1 or 2
  --page-offset  The number of PDF pages before printed page 1 (default: 0)
  --title        The title shown above the page (default: the subject's name)`;

function parseInteger(name: string, text: string | undefined, min: number, max: number): number {
  if (text === undefined) throw new ContentError(`--${name} is required.\n${USAGE}`);
  const digits = toWesternDigits(text).trim();
  const value = Number(digits);
  if (!/^[+-]?\d+$/.test(digits) || value < min || value > max) {
    throw new ContentError(`--${name} is "${text}" and must be an integer from ${min} to ${max}.`);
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
      'page-offset': { type: 'string', default: '0' },
      title: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return undefined;
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new ContentError(`Expected one FILE argument and received ${positionals.length}.\n${USAGE}`);
  }
  if (!values.subject) throw new ContentError(`--subject is required.\n${USAGE}`);
  return {
    filePath,
    subjectId: values.subject.trim().toLowerCase(),
    grade: parseInteger('grade', values.grade, 1, 6),
    semester: parseInteger('semester', values.semester, 1, 2),
    pageOffset: parseInteger('page-offset', values['page-offset'], -MAX_PAGE_COUNT, MAX_PAGE_COUNT),
    title: values.title?.trim() || undefined,
  };
}

export function formatReport(report: ImportReport, pageOffset: number): string {
  const { pageCount, linkedCount, unlinkedLessons, hiddenRegionStepIds } = report;
  const firstPrintedPage = Math.max(1, 1 - pageOffset);
  return [
    `Imported ${pageCount} pages. PDF page ${firstPrintedPage + pageOffset} is printed page ${firstPrintedPage}.`,
    `Linked ${linkedCount} of ${linkedCount + unlinkedLessons.length} lessons.`,
    ...unlinkedLessons.map(({ id, title, reason }) => `Not linked: "${title}" (lesson ${id}): ${reason}.`),
    ...hiddenRegionStepIds.map((id) => `Region hidden: step ${id}: it was measured on the replaced image.`),
  ].join('\n');
}
