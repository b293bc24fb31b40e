import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createPlaceholder } from '../rendering/placeholder';
import type { PdfFile } from './pdf-file';

/** PDFium renders on the main thread while sharp encodes on others. This also bounds the live bitmaps. */
const CONCURRENT_PAGE_COUNT = 3;
const WEBP_OPTIONS = { quality: 80, effort: 2 };

export interface PageImage {
  fileName: string;
  width: number;
  height: number;
  placeholder: string;
}

/** A file is renamed once it is complete, so a later run can reuse any file that it finds. */
async function readOrRenderPage(pdfFile: PdfFile, pageIndex: number, filePath: string): Promise<Buffer> {
  if (existsSync(filePath)) return readFile(filePath);
  const { data, width, height } = await pdfFile.renderPage(pageIndex);
  const bytes = await sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp(WEBP_OPTIONS)
    .toBuffer();
  await writeFile(`${filePath}.partial`, bytes, { flush: true });
  await rename(`${filePath}.partial`, filePath);
  return bytes;
}

async function writePageImage(
  pdfFile: PdfFile,
  pageIndex: number,
  outputDirectory: string,
): Promise<PageImage> {
  const fileName = `${String(pageIndex + 1).padStart(4, '0')}.webp`;
  const image = sharp(await readOrRenderPage(pdfFile, pageIndex, path.join(outputDirectory, fileName)));
  const { width, height } = await image.metadata();
  return { fileName, width, height, placeholder: await createPlaceholder(image) };
}

/** Writes one image per PDF page. It settles only after every write has ended. */
export async function writePageImages(
  pdfFile: PdfFile,
  outputDirectory: string,
  onProgress: (completedCount: number, pageCount: number) => void,
): Promise<PageImage[]> {
  // No image is processed twice, so libvips' operation cache would only retain memory.
  sharp.cache(false);
  await mkdir(outputDirectory, { recursive: true });
  const images: PageImage[] = [];
  const errors: unknown[] = [];
  let nextPageIndex = 0;
  let completedCount = 0;

  async function processPages(): Promise<void> {
    while (nextPageIndex < pdfFile.pageCount && errors.length === 0) {
      const pageIndex = nextPageIndex++;
      images[pageIndex] = await writePageImage(pdfFile, pageIndex, outputDirectory);
      onProgress(++completedCount, pdfFile.pageCount);
    }
  }
  await Promise.all(
    Array.from({ length: CONCURRENT_PAGE_COUNT }, () => processPages().catch((error) => errors.push(error))),
  );
  if (errors.length > 0) throw errors[0];
  return images;
}
