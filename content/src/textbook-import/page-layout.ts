import { stripFormatCharacters, toWesternDigits, type TextDirection } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import type { PdfPage } from './pdfium-document';

export const LANDSCAPE_MODES = ['split', 'keep'] as const;
export type LandscapeMode = (typeof LANDSCAPE_MODES)[number];

/** A page of the book: a whole PDF page, or one side of a spread. */
export interface BookPage extends Omit<PdfPage, 'width' | 'height'> {
  pdfPageIndex: number;
  side?: 'left' | 'right';
}

/** Whether each half has the shape of an upright page. */
function isLandscape({ width, height }: PdfPage): boolean {
  return width > 1.1 * height && width < 2.05 * height;
}

function isTwiceAsWide(page: PdfPage, singlePage: PdfPage): boolean {
  return [page.width / (2 * singlePage.width), page.height / singlePage.height].every(
    (ratio) => Math.abs(ratio - 1) < 0.1,
  );
}

/** Splits the spreads in reading order. Without `mode`, a spread is recognized by a single page beside it. */
export function listBookPages(
  pdfPages: PdfPage[],
  direction: TextDirection,
  mode?: LandscapeMode,
): BookPage[] {
  const landscapePages = pdfPages.filter(isLandscape);
  const spreads = landscapePages.filter((page) =>
    mode ? mode === 'split' : pdfPages.some((singlePage) => isTwiceAsWide(page, singlePage)),
  );
  const ambiguousCount = mode ? 0 : landscapePages.length - spreads.length;
  if (ambiguousCount > pdfPages.length / 2) {
    throw new CommandError(
      `${ambiguousCount} of the PDF's ${pdfPages.length} pages are landscape and may be double-page spreads. ` +
        'Pass --landscape split if each shows two printed pages, or else --landscape keep.',
    );
  }
  const sides = direction === 'rtl' ? (['right', 'left'] as const) : (['left', 'right'] as const);
  return pdfPages.flatMap((page, pdfPageIndex): BookPage[] => {
    const bookPage = { ...page, pdfPageIndex };
    if (!spreads.includes(page)) return [bookPage];
    return sides.map((side, index) => ({ ...bookPage, side, label: index === 0 ? page.label : '' }));
  });
}

/** A spread's label, such as "12-13", gives its first page. */
function parseLabel({ label }: BookPage): number | null {
  const text = toWesternDigits(stripFormatCharacters(label)).trim();
  return /^\d{1,4}(\s*[-–]\s*\d{1,4})?$/.test(text) ? Math.min(...text.split(/[-–]/).map(Number)) : null;
}

/** A tie goes to the larger offset, because a cover is often labelled 1 too. */
function findCommonestOffset(labelNumbers: (number | null)[]): number | undefined {
  const offsets = labelNumbers.flatMap((number, index) => (number ? index + 1 - number : []));
  const countPages = (offset: number) => offsets.filter((other) => other === offset).length;
  return [...new Set(offsets)].sort((left, right) => countPages(right) - countPages(left) || right - left)[0];
}

/** Returns each page's printed number: from `pageOffset`, else from the labels, else from its position. */
export function numberPages(pages: BookPage[], pageOffset?: number): (number | null)[] {
  const numberFrom = (offset: number) =>
    pages.map((_, index) => (index < offset ? null : index + 1 - offset));
  if (pageOffset !== undefined) {
    if (pageOffset < pages.length) return numberFrom(pageOffset);
    throw new CommandError(
      `--page-offset is ${pageOffset} and must be less than the PDF's page count, ${pages.length}.`,
    );
  }
  const labelNumbers = pages.map(parseLabel);
  // Labels may count a spread as one page, so only the first spread's label is reliable.
  const spreadIndex = pages.findIndex(({ side }, index) => side && labelNumbers[index]);
  const offset = findCommonestOffset(
    labelNumbers.map((number, index) => (spreadIndex < 0 || index === spreadIndex ? number : null)),
  );
  if (offset === undefined || spreadIndex >= 0) return numberFrom(offset ?? 0);
  return labelNumbers.map((number, index) => {
    const isRepeated = labelNumbers.indexOf(number) !== labelNumbers.lastIndexOf(number);
    return number && (!isRepeated || number === index + 1 - offset) ? number : null;
  });
}
