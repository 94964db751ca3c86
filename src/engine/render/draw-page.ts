import { AppError } from '@/domain/errors';
import type { Rect } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import { withPage, type PdfiumDocument } from '../pdfium/document';
import type { Pixels } from '../types';
import { displayedPageSize } from './sessions';

const WHITE = 0xffffffff;
const OPAQUE = 0;
const WITH_ANNOTATIONS = 0x01;
const AS_RGBA = 0x10;

export interface Drawing {
  page: number;
  /** Of the whole page. */
  widthPx: number;
  /** The part to draw, in whole pixels. */
  region?: Rect;
}

function paint({ api, formEnvironment }: PdfiumDocument, pageHandle: number, bitmap: number, at: Rect): void {
  const placing = [bitmap, pageHandle, at.x, at.y, at.width, at.height, 0, WITH_ANNOTATIONS | AS_RGBA] as const;
  if (api.FPDFPage_GetAnnotCount(pageHandle) === 0) return void api.FPDF_RenderPageBitmap(...placing);
  const form = formEnvironment();
  api.FORM_OnAfterLoadPage(pageHandle, form);
  api.FPDF_RenderPageBitmap(...placing);
  api.FPDF_FFLDraw(form, ...placing);
  api.FORM_OnBeforeClosePage(pageHandle, form);
}

/** Draws a loaded page. The pixels lie in PDFium's memory, so they last only while `take` runs. */
export function lendDrawing<T>(
  document: PdfiumDocument,
  pageHandle: number,
  { page, widthPx, region }: Drawing,
  take: (pixels: Pixels) => T,
): T {
  const { api } = document;
  const size = displayedPageSize(document, page);
  const pageWidth = Math.max(1, Math.round(widthPx));
  const pageHeight = Math.max(1, Math.round((widthPx * size.height) / size.width));
  const { x, y, width, height } = region ?? { x: 0, y: 0, width: pageWidth, height: pageHeight };
  const bitmap = width * height <= LIMITS.imagePixels && api.FPDFBitmap_Create(width, height, OPAQUE);
  if (!bitmap) throw new AppError('outOfMemory');
  try {
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    paint(document, pageHandle, bitmap, { x: -x, y: -y, width: pageWidth, height: pageHeight });
    const heap = api.pdfium.HEAPU8.buffer as ArrayBuffer;
    return take({
      width,
      height,
      data: new Uint8ClampedArray(heap, api.FPDFBitmap_GetBuffer(bitmap), width * height * 4),
    });
  } finally {
    api.FPDFBitmap_Destroy(bitmap);
  }
}

/** Draws a page as displayed, with its comments and form values, `widthPx` wide. */
export function drawPage(document: PdfiumDocument, page: number, widthPx: number): Pixels {
  return withPage(document, page, (pageHandle) =>
    lendDrawing(document, pageHandle, { page, widthPx }, (pixels) => ({ ...pixels, data: pixels.data.slice() })),
  );
}
