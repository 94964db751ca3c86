import { clamp, PAPER_POINTS, POINTS_PER_INCH, type Size } from '@/domain/geometry';
import { chain, scaling, type Matrix } from '@/domain/matrix';
import type { PdfiumDocument } from '../pdfium/document';
import { withMemory, type Pdfium } from '../pdfium/runtime';
import { displayedPageSize } from '../render/sessions';

/** The largest size, in inches, at which any page shows each image, by `imageKey`. */
export type ShownSizes = Map<string, Size>;

const OBJECT_TYPE = { image: 3, form: 5 };
const SCREEN_DPI = 97;
const A4_WIDTH_INCHES = PAPER_POINTS.a4.width / POINTS_PER_INCH;
const SMALL_PICTURE_INCHES = 6;

/** PDFium tells no object numbers. Two images that share a key are both kept fit for the larger use. */
export function imageKey({ width, height }: Size, streamLength: number): string {
  return `${width} ${height} ${streamLength}`;
}

function readWords(api: Pdfium, type: 'float' | 'i32', count: number, fill: (pointer: number) => unknown): number[] {
  return withMemory(api, count * 4, (pointer) => {
    fill(pointer);
    return Array.from({ length: count }, (_, index) => api.pdfium.getValue(pointer + index * 4, type));
  });
}

/** PDFium has already cut off any form that draws itself. */
function noteImages(api: Pdfium, object: number, toInches: Matrix, sizes: ShownSizes): void {
  const type = api.FPDFPageObj_GetType(object);
  if (type !== OBJECT_TYPE.image && type !== OBJECT_TYPE.form) return;
  const matrix = chain(readWords(api, 'float', 6, (at) => api.FPDFPageObj_GetMatrix(object, at)) as Matrix, toInches);
  if (type === OBJECT_TYPE.form) {
    const count = api.FPDFFormObj_CountObjects(object);
    for (let index = 0; index < count; index++)
      noteImages(api, api.FPDFFormObj_GetObject(object, index), matrix, sizes);
    return;
  }
  const [width, height] = readWords(api, 'i32', 2, (at) => api.FPDFImageObj_GetImagePixelSize(object, at, at + 4));
  const key = imageKey({ width, height }, api.FPDFImageObj_GetImageDataRaw(object, 0, 0));
  const [a, b, c, d] = matrix;
  sizes.set(key, {
    width: Math.max(sizes.get(key)?.width ?? 0, Math.hypot(a, b)),
    height: Math.max(sizes.get(key)?.height ?? 0, Math.hypot(c, d)),
  });
}

export function measureImages(document: PdfiumDocument): ShownSizes {
  const { api } = document;
  const sizes: ShownSizes = new Map();
  for (let page = 1; page <= document.pageCount; page++) {
    const { width, height } = displayedPageSize(document, page);
    // A reader enlarges a small page to fill the screen.
    const toInches = scaling(Math.max(1, PAPER_POINTS.a4.height / Math.max(width, height)) / POINTS_PER_INCH);
    const handle = api.FPDF_LoadPage(document.handle, page - 1);
    // A page that cannot be read shows no images, and is no reason to refuse the others.
    const count = handle ? api.FPDFPage_CountObjects(handle) : 0;
    for (let index = 0; index < count; index++) {
      noteImages(api, api.FPDFPage_GetObject(handle, index), toInches, sizes);
    }
    api.FPDF_ClosePage(handle);
  }
  return sizes;
}

function scaled({ width, height }: Size, factor: number): Size {
  return { width: width * factor, height: height * factor };
}

/** The size in inches at which a picture must stay legible. One that no page draws itself counts as a whole page. */
export function readingSize(pixels: Size, shown: Size | undefined): Size {
  const asWholePage = scaled(pixels, A4_WIDTH_INCHES / Math.min(pixels.width, pixels.height));
  if (!shown?.width || !shown.height) return asWholePage;
  // Many converters size a page by its photo's pixels, which makes a letter a metre long.
  if (pixels.width / shown.width < SCREEN_DPI && shown.width > asWholePage.width) return asWholePage;
  // Small things, such as ID cards, have small print.
  return scaled(shown, clamp(SMALL_PICTURE_INCHES / Math.max(shown.width, shown.height), 1, 2));
}
