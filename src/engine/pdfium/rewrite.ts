import { AppError } from '@/domain/errors';
import { joinBytes } from '../pdf/bytes';
import type { PdfiumDocument } from './document';
import { withMemory } from './runtime';

const REMOVE_SECURITY = 3;

/** The document as PDFium understands it: decrypted, and with a sound structure. */
export function rewritePlain({ api, handle }: PdfiumDocument): Uint8Array {
  const { pdfium } = api;
  const blocks: Uint8Array[] = [];
  const writeBlock = pdfium.addFunction((_: number, data: number, size: number) => {
    blocks.push(pdfium.HEAPU8.slice(data, data + size));
    return 1;
  }, 'iiii');
  const isWritten = withMemory(api, 8, (writer) => {
    pdfium.HEAPU32.set([1, writeBlock], writer / 4);
    return api.FPDF_SaveAsCopy(handle, writer, REMOVE_SECURITY);
  });
  pdfium.removeFunction(writeBlock);
  if (!isWritten) throw new AppError('damagedPdf');
  return joinBytes(blocks);
}
