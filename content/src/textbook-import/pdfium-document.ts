import { PDFiumDocument, PDFiumModule } from '@hyzyla/pdfium';
import { CommandError } from '@sunbula/runtime';

/** The values of FPDF_GetLastError for a missing password and an unsupported security handler. */
const ENCRYPTION_ERRORS = [4, 5];
/** The text layer that OCR adds to a scan is never drawn. */
const INVISIBLE_RENDER_MODE = 3;
const OUTPUT_BUFFER_SIZE = 512;

/** The functions of PDFium's C API that the package exports without types. */
type UntypedFunctions = Record<
  | '_FPDF_GetPageLabel'
  | '_FPDFText_GetUnicode'
  | '_FPDFText_HasUnicodeMapError'
  | '_FPDFText_GetTextObject'
  | '_FPDFTextObj_GetTextRenderMode'
  | '_FPDFTextObj_GetFont'
  | '_FPDFFont_GetIsEmbedded'
  | '_FPDFFont_GetBaseFontName',
  (...handles: number[]) => number
>;

export interface PdfPage {
  /** The size includes the page's rotation and crop box. */
  width: number;
  height: number;
  /** What a PDF reader shows as the page's number, such as "iv"; empty if the file has no labels. */
  label: string;
  /** The fonts that the file does not embed and PDFium's own Latin ones cannot replace. */
  missingFontNames: string[];
  missingCharacterCount: number;
}

/** Opens `bytes` in a PDFium instance of its own, which is garbage-collected with the result. */
export async function loadPdfiumDocument(filePath: string, bytes: Buffer) {
  const pdfium = (await PDFiumModule({})) as Awaited<ReturnType<typeof PDFiumModule>> & UntypedFunctions;
  pdfium._FPDF_InitLibraryWithConfig({});
  const outputPointer = pdfium.wasmExports.malloc(OUTPUT_BUFFER_SIZE);
  const documentPtr = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, documentPtr);
  const documentIdx = pdfium._FPDF_LoadMemDocument(documentPtr, bytes.length, 0);
  if (!documentIdx) {
    throw new CommandError(
      ENCRYPTION_ERRORS.includes(pdfium._FPDF_GetLastError())
        ? `${filePath} is encrypted. Import a copy that opens without a password.`
        : `${filePath} is damaged: its structure cannot be read.`,
    );
  }

  /** `byteCount` includes a terminator. PDFium writes nothing if the text exceeds the buffer. */
  function readOutput(byteCount: number, encoding: BufferEncoding): string {
    if (byteCount > OUTPUT_BUFFER_SIZE) return '';
    return Buffer.from(pdfium.HEAPU8.buffer, outputPointer, byteCount).toString(encoding).slice(0, -1);
  }

  /** Returns the font of the character at `index` if PDFium cannot draw it. */
  function findMissingFont(text: number, index: number): number | undefined {
    const character = String.fromCharCode(pdfium._FPDFText_GetUnicode(text, index));
    if (!/\p{Script=Arabic}/u.test(character) && !pdfium._FPDFText_HasUnicodeMapError(text, index)) return;
    const textObject = pdfium._FPDFText_GetTextObject(text, index);
    const font = pdfium._FPDFTextObj_GetFont(textObject);
    const isVisible = pdfium._FPDFTextObj_GetTextRenderMode(textObject) !== INVISIBLE_RENDER_MODE;
    return isVisible && pdfium._FPDFFont_GetIsEmbedded(font) === 0 ? font : undefined;
  }

  function inspectText(page: number) {
    const text = pdfium._FPDFText_LoadPage(page);
    const fonts = Array.from(
      { length: pdfium._FPDFText_CountChars(text) },
      (_, index) => findMissingFont(text, index) ?? [],
    ).flat();
    pdfium._FPDFText_ClosePage(text);
    return {
      missingCharacterCount: fonts.length,
      missingFontNames: [...new Set(fonts)].map((font) =>
        readOutput(pdfium._FPDFFont_GetBaseFontName(font, outputPointer, OUTPUT_BUFFER_SIZE), 'utf8'),
      ),
    };
  }

  function inspectPage(pageIndex: number): PdfPage {
    const page = pdfium._FPDF_LoadPage(documentIdx, pageIndex);
    const [width, height] = [pdfium._FPDF_GetPageWidth(page), pdfium._FPDF_GetPageHeight(page)];
    if (!(width > 0 && height > 0))
      throw new CommandError(`${filePath} is damaged: PDF page ${pageIndex + 1} cannot be read.`);
    const missingText = inspectText(page);
    pdfium._FPDF_ClosePage(page);
    const labelByteCount = pdfium._FPDF_GetPageLabel(
      documentIdx,
      pageIndex,
      outputPointer,
      OUTPUT_BUFFER_SIZE,
    );
    return { width, height, label: readOutput(labelByteCount, 'utf16le'), ...missingText };
  }

  return { document: new PDFiumDocument({ module: pdfium, documentIdx, documentPtr }), inspectPage };
}
