import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createPlaceholder } from '../rendering/placeholder';
import type { BookPage } from './page-layout';
import type { PdfFile } from './pdf-file';

/** PDFium renders on the main thread while sharp encodes on others. This also bounds the live bitmaps. */
const CONCURRENT_PAGE_COUNT = 3;
const WEBP_OPTIONS = { quality: 80, effort: 2 };
/** At this size a scanner's noise is averaged out, and one printed word still exceeds the range. */
const THUMBNAIL_SIDE_PIXELS = 192;
const MAX_BLANK_LEVEL_RANGE = 12;

export interface PageImage {
  width: number;
  height: number;
  placeholder: string;
  isBlank: boolean;
}

type PageFile = BookPage & { filePath: string };

/** A file is renamed once it is complete, so a later run can reuse any file that it finds. */
async function renderPageFile(pdfFile: PdfFile, { pdfPageIndex, side, filePath }: PageFile): Promise<void> {
  const columnCount = side ? 2 : 1;
  const { data, width, height } = await pdfFile.renderPage(pdfPageIndex, columnCount);
  const columnWidth = width / columnCount;
  const bytes = await sharp(data, { raw: { width, height, channels: 4 } })
    .extract({ left: side === 'right' ? columnWidth : 0, top: 0, width: columnWidth, height })
    .removeAlpha()
    .webp(WEBP_OPTIONS)
    .toBuffer();
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(`${filePath}.partial`, bytes, { flush: true });
  await rename(`${filePath}.partial`, filePath);
}

async function inspectImage(filePath: string): Promise<PageImage> {
  const image = sharp(filePath);
  const { width, height } = await image.metadata();
  const { data, info } = await image
    .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const isBlank = data.every(
    (level, index) => Math.abs(level - data.readUInt8(index % info.channels)) <= MAX_BLANK_LEVEL_RANGE,
  );
  return { width, height, isBlank, placeholder: await createPlaceholder(sharp(data, { raw: info })) };
}

/** Writes the files that are missing. It settles only after every write has ended. */
export async function writePageImages<Page extends PageFile>(
  pdfFile: PdfFile,
  pages: Page[],
  onProgress: (completedCount: number, pageCount: number) => void,
): Promise<(Page & PageImage)[]> {
  // No image is processed twice, so libvips' operation cache would only retain memory.
  sharp.cache(false);
  const images: (Page & PageImage)[] = [];
  const errors: unknown[] = [];
  const remainingPages = pages.entries();
  let completedCount = 0;

  async function processPages(): Promise<void> {
    for (const [pageIndex, page] of remainingPages) {
      if (errors.length > 0) return;
      if (!existsSync(page.filePath)) await renderPageFile(pdfFile, page);
      images[pageIndex] = { ...page, ...(await inspectImage(page.filePath)) };
      onProgress(++completedCount, pages.length);
    }
  }
  await Promise.all(
    Array.from({ length: CONCURRENT_PAGE_COUNT }, () => processPages().catch((error) => errors.push(error))),
  );
  if (errors.length > 0) throw errors[0];
  return images;
}
