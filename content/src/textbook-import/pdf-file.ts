import { createHash } from 'node:crypto';
import type { PDFiumDocument } from '@hyzyla/pdfium';
import { CommandError } from '@sunbula/runtime';
import { readInputFile } from './input-file';
import { loadPdfiumDocument, type PdfPage } from './pdfium-document';

export const MAX_FILE_MEGABYTES = 300;
export const MAX_PAGE_COUNT = 1000;
/** Every page gets this pixel count, whatever its shape and its size on paper. */
const PAGE_PIXEL_COUNT = 1600 * 2200;
/** The largest texture that inexpensive phones can draw. */
const MAX_SIDE_PIXELS = 4096;
/** How far from the file's start and end the `%PDF-` and `%%EOF` markers may be. */
const MARKER_SEARCH_BYTES = 4096;

interface PageBitmap {
  /** RGBA, row by row. */
  data: Uint8Array;
  width: number;
  height: number;
}

export interface PdfFile {
  hash: string;
  pages: PdfPage[];
  /** `columnCount` is the number of book pages side by side. It divides the bitmap's width. */
  renderPage(pageIndex: number, columnCount: number): Promise<PageBitmap>;
}

async function readPdfBytes(filePath: string): Promise<Buffer> {
  const bytes = await readInputFile(filePath, MAX_FILE_MEGABYTES);
  if (bytes.length === 0) throw new CommandError(`${filePath} is not a PDF: the file is empty.`);
  if (!bytes.subarray(0, MARKER_SEARCH_BYTES).includes('%PDF-')) {
    throw new CommandError(`${filePath} is not a PDF, or is damaged: it has no %PDF- header.`);
  }
  // PDFium repairs some truncated files, and then renders their missing content as blank pages.
  if (!bytes.subarray(-MARKER_SEARCH_BYTES).includes('%%EOF')) {
    throw new CommandError(`${filePath} is damaged: it is truncated (no %%EOF marker). Download it again.`);
  }
  return bytes;
}

function renderPage(document: PDFiumDocument, pageIndex: number, columnCount: number): Promise<PageBitmap> {
  const page = document.getPage(pageIndex);
  const { originalWidth, originalHeight: height } = page.getOriginalSize();
  const width = originalWidth / columnCount;
  const scale = Math.min(
    Math.sqrt(PAGE_PIXEL_COUNT / (width * height)),
    MAX_SIDE_PIXELS / Math.max(width, height),
  );
  return page.render({
    width: Math.max(1, Math.round(width * scale)) * columnCount,
    height: Math.max(1, Math.round(height * scale)),
  });
}

/** Opens a PDF, or rejects with a CommandError that names the cause. */
export async function openPdfFile(filePath: string): Promise<PdfFile> {
  const bytes = await readPdfBytes(filePath);
  const { document, inspectPage } = await loadPdfiumDocument(filePath, bytes);
  const pageCount = document.getPageCount();
  if (pageCount < 1) throw new CommandError(`${filePath} is damaged: it has no pages.`);
  if (pageCount > MAX_PAGE_COUNT)
    throw new CommandError(
      `${filePath} is too large: it has ${pageCount} pages and the limit is ${MAX_PAGE_COUNT}.`,
    );
  return {
    hash: createHash('sha256').update(bytes).digest('hex'),
    pages: Array.from({ length: pageCount }, (_, pageIndex) => inspectPage(pageIndex)),
    renderPage: (pageIndex, columnCount) => renderPage(document, pageIndex, columnCount),
  };
}
