import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import { ContentError } from '../finding';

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
  pageCount: number;
  renderPage(pageIndex: number): Promise<PageBitmap>;
  close(): void;
}

async function readPdfBytes(filePath: string): Promise<Buffer> {
  function throwReadError(error: NodeJS.ErrnoException): never {
    throw new ContentError(
      `Cannot read ${filePath}: ${error.code === 'ENOENT' ? 'the file does not exist' : error.message}.`,
    );
  }
  const stats = await stat(filePath).catch(throwReadError);
  if (!stats.isFile()) throw new ContentError(`${filePath} is not a file.`);
  const megabytes = Math.ceil(stats.size / 1e6);
  if (megabytes > MAX_FILE_MEGABYTES) {
    throw new ContentError(
      `${filePath} is too large: it has ${megabytes} MB and the limit is ${MAX_FILE_MEGABYTES} MB.`,
    );
  }
  if (stats.size === 0) throw new ContentError(`${filePath} is not a PDF: the file is empty.`);

  const bytes = await readFile(filePath).catch(throwReadError);
  if (!bytes.subarray(0, MARKER_SEARCH_BYTES).includes('%PDF-')) {
    throw new ContentError(`${filePath} is not a PDF, or is damaged: it has no %PDF- header.`);
  }
  // PDFium repairs some truncated files, and then renders their missing content as blank pages.
  if (!bytes.subarray(-MARKER_SEARCH_BYTES).includes('%%EOF')) {
    throw new ContentError(`${filePath} is damaged: it is truncated (no %%EOF marker). Download it again.`);
  }
  return bytes;
}

async function renderPage(
  filePath: string,
  document: PDFiumDocument,
  pageIndex: number,
): Promise<PageBitmap> {
  const page = document.getPage(pageIndex);
  // The size includes the page's rotation and crop box, and is 0 if the page failed to load.
  const { originalWidth, originalHeight } = page.getOriginalSize();
  if (!(originalWidth > 0 && originalHeight > 0)) {
    throw new ContentError(`${filePath} is damaged: PDF page ${pageIndex + 1} cannot be read.`);
  }
  const scale = Math.min(
    Math.sqrt(PAGE_PIXEL_COUNT / (originalWidth * originalHeight)),
    MAX_SIDE_PIXELS / Math.max(originalWidth, originalHeight),
  );
  return page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
  });
}

/** Opens a PDF, or rejects with a ContentError that names the cause. The caller must call `close`. */
export async function openPdfFile(filePath: string): Promise<PdfFile> {
  const bytes = await readPdfBytes(filePath);
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes).catch((error: Error) => {
    library.destroy();
    throw new ContentError(
      /password|security/i.test(error.message)
        ? `${filePath} is encrypted. Import a copy that opens without a password.`
        : `${filePath} is damaged: ${error.message}.`,
    );
  });
  function close(): void {
    document.destroy();
    library.destroy();
  }

  const pageCount = document.getPageCount();
  if (pageCount < 1 || pageCount > MAX_PAGE_COUNT) {
    close();
    throw new ContentError(
      pageCount < 1
        ? `${filePath} is damaged: it has no pages.`
        : `${filePath} is too large: it has ${pageCount} pages and the limit is ${MAX_PAGE_COUNT}.`,
    );
  }
  return {
    hash: createHash('sha256').update(bytes).digest('hex'),
    pageCount,
    renderPage: (pageIndex) => renderPage(filePath, document, pageIndex),
    close,
  };
}
