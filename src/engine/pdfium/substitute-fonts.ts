import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { loadFont, type FontName } from '../assets';

/** PDFium knows each by its place in this list, counted from 1. */
const SUBSTITUTES: FontName[] = ['sans', 'sansBold', 'serif', 'serifBold', 'serifItalic', 'serifBoldItalic', 'mono'];
const NO_FONT = 0;
const BOLD_WEIGHT = 600;
const SYMBOL_CHARSET = 2;
const FIXED_PITCH = 0x01;
const ROMAN_FAMILY = 0x10;
const WHOLE_FILE = 0;

/** These have the widths of Helvetica, Times and Courier. PDFium slants or thickens them for the other styles. */
function substituteFor(family: number, isBold: boolean, isItalic: boolean): FontName {
  if (family & FIXED_PITCH) return 'mono';
  if (!(family & ROMAN_FAMILY)) return isBold ? 'sansBold' : 'sans';
  return `serif${isBold ? 'Bold' : ''}${isItalic ? 'Italic' : ''}`;
}

export function loadSubstituteFonts(): Promise<Uint8Array[]> {
  return Promise.all(SUBSTITUTES.map(loadFont));
}

/** For fonts that a PDF names but does not hold. PDFium's own stand-ins draw Turkish and Cyrillic letters blank. */
export function offerSubstituteFonts(
  { pdfium, FPDF_SetSystemFontInfo }: WrappedPdfiumModule,
  fonts: Uint8Array[],
): void {
  const mapFont = pdfium.addFunction(
    (_: number, weight: number, italic: number, charset: number, family: number) =>
      charset === SYMBOL_CHARSET
        ? NO_FONT
        : SUBSTITUTES.indexOf(substituteFor(family, weight >= BOLD_WEIGHT, italic !== 0)) + 1,
    'iiiiiiii',
  );
  const getFontData = pdfium.addFunction((_: number, font: number, table: number, buffer: number, size: number) => {
    if (table !== WHOLE_FILE) return 0;
    const bytes = fonts[font - 1];
    if (size >= bytes.length) pdfium.HEAPU8.set(bytes, buffer);
    return bytes.length;
  }, 'iiiiii');
  // An FPDF_SYSFONTINFO of version 1, without its optional calls.
  const fields = [1, 0, 0, mapFont, 0, getFontData, 0, 0, 0];
  const fontInfo = pdfium.wasmExports.malloc(fields.length * 4);
  pdfium.HEAPU32.set(fields, fontInfo / 4);
  FPDF_SetSystemFontInfo(fontInfo);
}
