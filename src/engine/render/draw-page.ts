import { AppError } from '@/domain/errors';
import type { Rect } from '@/domain/geometry';
import { withPage, type PdfiumDocument } from '../pdfium/document';
import type { Pixels } from '../types';
import { displayedPageSize } from './sessions';

const WHITE = 0xffffffff;
const WITH_ANNOTATIONS = 0x01;
const AS_RGBA = 0x10;

/** Draws a page as displayed, with its comments and form values, `widthPx` wide. */
export function drawPage(document: PdfiumDocument, page: number, widthPx: number, region?: Rect): Pixels {
  const { api } = document;
  return withPage(document, page, (pageHandle) => {
    const size = displayedPageSize(document, page);
    const pageWidth = Math.max(1, Math.round(widthPx));
    const pageHeight = Math.max(1, Math.round((widthPx * size.height) / size.width));
    const { x, y, width, height } = region ?? { x: 0, y: 0, width: pageWidth, height: pageHeight };
    const bitmap = api.FPDFBitmap_Create(width, height, 1);
    if (!bitmap) throw new AppError('outOfMemory');
    const formInfo = api.PDFiumExt_OpenFormFillInfo();
    const form = api.PDFiumExt_InitFormFillEnvironment(document.handle, formInfo);
    try {
      api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
      api.FORM_OnAfterLoadPage(pageHandle, form);
      api.FPDF_RenderPageBitmap(bitmap, pageHandle, -x, -y, pageWidth, pageHeight, 0, WITH_ANNOTATIONS | AS_RGBA);
      api.FPDF_FFLDraw(form, bitmap, pageHandle, -x, -y, pageWidth, pageHeight, 0, WITH_ANNOTATIONS | AS_RGBA);
      api.FORM_OnBeforeClosePage(pageHandle, form);
      const start = api.FPDFBitmap_GetBuffer(bitmap);
      const data = new Uint8ClampedArray(api.pdfium.HEAPU8.slice(start, start + width * height * 4).buffer);
      return { width, height, data };
    } finally {
      api.PDFiumExt_ExitFormFillEnvironment(form);
      api.PDFiumExt_CloseFormFillInfo(formInfo);
      api.FPDFBitmap_Destroy(bitmap);
    }
  });
}
