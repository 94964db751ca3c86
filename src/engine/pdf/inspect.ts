import type { PdfFacts } from '@/domain/document';
import { withPdfium, type PdfiumDocument } from '../pdfium/document';
import { readUtf16 } from '../pdfium/runtime';
import type { PdfSource } from '../types';
import { includesAscii } from './bytes';
import { factsOf } from './facts';

export function readInfo({ api, handle }: PdfiumDocument, key: string): string {
  return readUtf16(api, (pointer, size) => api.FPDF_GetMetaText(handle, key, pointer, size));
}

/** Opens the file as the viewer would, and fails with the reason if it cannot. */
export function inspectPdf({ source }: { source: PdfSource }): Promise<PdfFacts> {
  return withPdfium(source, (document) =>
    factsOf({
      ...document,
      // A signature names the bytes that it covers, in the clear. PDFium's own count misses nested fields.
      isSigned: includesAscii(source.bytes, '/ByteRange'),
      readInfo: (key) => readInfo(document, key),
    }),
  );
}
