import { createWriteStream } from 'node:fs';
import { createRequire } from 'node:module';
import { pipeline } from 'node:stream/promises';
import { toArabicIndicDigits } from '@sunbula/core';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-naskh-arabic/500Medium/NotoNaskhArabic_500Medium.ttf',
);
const SENTENCE = 'ذَهَبْنا إِلى الْحَقْلِ صَباحاً وَقَطَفْنا الزَّيْتونَ مَعَ جَدَّتي';
const BARCODE_BIT_COUNT = 10;
const BARCODE_HEIGHT_RATIO = 0.03;

interface BookOptions {
  pageCount: number;
  frontPageCount?: number;
  /** Gives every page its own full-page JPEG, as a scanner does. */
  isScanned?: boolean;
  /** PDFKit's document options, such as `userPassword`. */
  documentOptions?: object;
  getPageOptions?(pageIndex: number): { size?: string | number[]; rotation?: number; isBlank?: boolean };
}

function createScan() {
  const noise = { type: 'gaussian', mean: 235, sigma: 8 } as const;
  return sharp({ create: { width: 1240, height: 1754, channels: 3, background: 'white', noise } })
    .jpeg({ quality: 70 })
    .toBuffer();
}

/** Writes an Arabic book. A barcode along each page's top edge holds its printed number, 0 in front matter. */
export async function writeTextbookPdf(filePath: string, options: BookOptions): Promise<string> {
  const { pageCount, frontPageCount = 0, isScanned, documentOptions, getPageOptions } = options;
  const document = new PDFDocument({ autoFirstPage: false, ...documentOptions });
  const scan = isScanned && (await createScan());
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const { size = 'A4', rotation = 0, isBlank } = getPageOptions?.(pageIndex) ?? {};
    const { width, height, dictionary } = document.addPage({ size, margin: 0 }).page;
    dictionary.data.Rotate = rotation;
    if (scan) document.image(scan, 0, 0, { width, height });
    if (isBlank) continue;

    const printedPage = Math.max(0, pageIndex + 1 - frontPageCount);
    const cellWidth = width / BARCODE_BIT_COUNT;
    for (let bit = 0; bit < BARCODE_BIT_COUNT; bit++) {
      if (printedPage & (1 << bit))
        document.rect(bit * cellWidth, 0, cellWidth, height * BARCODE_HEIGHT_RATIO).fill('black');
    }
    document.roundedRect(width * 0.1, height * 0.06, width * 0.8, height * 0.08, 8).fill('#1565C0');
    document
      .font(FONT_PATH)
      .fontSize(Math.min(width, height) / 28)
      .fillColor('black');
    const textOptions = { width, align: 'center', features: ['rtla'] };
    for (let line = 0; line < 12; line++)
      document.text(SENTENCE, 0, height * (0.18 + line * 0.055), textOptions);
    // PDFKit lays out Arabic-Indic digits right to left, like letters.
    const digits = [...toArabicIndicDigits(String(printedPage))].reverse().join('');
    if (printedPage > 0) document.text(digits, 0, height * 0.9, textOptions);
  }
  document.end();
  await pipeline(document, createWriteStream(filePath));
  return filePath;
}

/** Reads the printed number from the pixels of a page that `writeTextbookPdf` drew. */
export async function readPageBarcode(image: Buffer | string): Promise<number> {
  const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
  const rowOffset = Math.round((info.height * BARCODE_HEIGHT_RATIO) / 2) * info.width;
  let printedPage = 0;
  for (let bit = 0; bit < BARCODE_BIT_COUNT; bit++) {
    const column = Math.round(((bit + 0.5) * info.width) / BARCODE_BIT_COUNT);
    if (data[(rowOffset + column) * info.channels] < 128) printedPage |= 1 << bit;
  }
  return printedPage;
}
