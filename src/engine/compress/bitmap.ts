import { PDFDocument, PDFName, PDFObjectCopier, type PDFRawStream } from 'pdf-lib';
import type { Size } from '@/domain/geometry';
import { appendPage } from '../pdf/append-page';
import { colorSpaceFor } from '../images/color-space';
import { finishPdf } from '../pdf/save';
import { withPage, withPdfium } from '../pdfium/document';
import { keptChannels } from './picture';

/** Rows of grey, BGR or BGRx samples, in PDFium's own memory. */
export interface Bitmap extends Size {
  data: Uint8Array;
  stride: number;
  bytesPerPixel: number;
}

const SAMPLE_KEYS = ['Width', 'Height', 'BitsPerComponent', 'ColorSpace', 'Decode', 'Filter', 'DecodeParms'];
/** By PDFium's number for the format. */
const BYTES_PER_PIXEL = [0, 1, 3, 4, 4];

async function aloneInPdf(image: PDFRawStream): Promise<Uint8Array> {
  const doc = await PDFDocument.create({ updateMetadata: false });
  const { context } = doc;
  const copier = PDFObjectCopier.for(image.dict.context, context);
  const copy = context.stream(image.contents, { Subtype: 'Image' });
  for (const [key, value] of image.dict.entries()) {
    if (SAMPLE_KEYS.includes(key.decodeText())) copy.dict.set(key, copier.copy(value));
  }
  const channels = keptChannels(image);
  if (channels) copy.dict.set(PDFName.of('ColorSpace'), colorSpaceFor(context, channels));
  const resources = context.obj({ XObject: { Image: context.register(copy) } });
  appendPage(doc, { width: 1, height: 1 }, resources, context.stream('/Image Do'));
  return (await finishPdf({ doc, protection: null })).bytes;
}

/**
 * Lends out an image's decoded samples, or gives null if it is damaged. PDFium knows every filter and colour space,
 * but reaches only the images that a page draws itself, so each is handed over on a page of its own.
 */
export async function withBitmap<T>(image: PDFRawStream, borrow: (bitmap: Bitmap) => Promise<T>): Promise<T | null> {
  return withPdfium({ bytes: await aloneInPdf(image) }, async (document) => {
    const { api } = document;
    const handle = withPage(document, 1, (page) => api.FPDFImageObj_GetBitmap(api.FPDFPage_GetObject(page, 0)));
    if (!handle) return null;
    const start = api.FPDFBitmap_GetBuffer(handle);
    try {
      return await borrow({
        width: api.FPDFBitmap_GetWidth(handle),
        height: api.FPDFBitmap_GetHeight(handle),
        stride: api.FPDFBitmap_GetStride(handle),
        bytesPerPixel: BYTES_PER_PIXEL[api.FPDFBitmap_GetFormat(handle)],
        // A view would go stale if PDFium's memory grew meanwhile.
        get data() {
          return api.pdfium.HEAPU8.subarray(start);
        },
      });
    } finally {
      api.FPDFBitmap_Destroy(handle);
    }
  });
}
