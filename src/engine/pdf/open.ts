import { PDFDocument } from 'pdf-lib';
import { failingAs, hasCode } from '@/domain/errors';
import { withPdfium } from '../pdfium/document';
import { rewritePlain } from '../pdfium/rewrite';
import type { PdfSource, Protection } from '../types';
import { includesAscii } from './bytes';
import { checkPageCount, checkPdfBytes } from './checks';

export interface OpenedPdf {
  doc: PDFDocument;
  /** What a file made from this one is to be saved with. */
  protection: Protection | null;
}

/** pdf-lib slices every stream out of the file. Views in place of copies halve its memory. */
class ViewedBytes extends Uint8Array {
  override slice(start?: number, end?: number): Uint8Array<ArrayBuffer> {
    return new Uint8Array(this.buffer, this.byteOffset, this.length).subarray(start, end);
  }
}

const parsedAhead = new WeakMap<Uint8Array, Promise<OpenedPdf>>();

function parse(bytes: Uint8Array, options: { throwOnInvalidObject: boolean }): Promise<PDFDocument> {
  return failingAs('damagedPdf', async () => {
    const viewed = new ViewedBytes(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);
    const doc = await PDFDocument.load(viewed, { ...options, parseSpeed: Infinity, updateMetadata: false });
    checkPageCount(doc.getPages().length);
    return doc;
  });
}

async function load(source: PdfSource): Promise<OpenedPdf> {
  checkPdfBytes(source.bytes);
  if (!includesAscii(source.bytes, '/Encrypt')) {
    try {
      return { doc: await parse(source.bytes, { throwOnInvalidObject: true }), protection: null };
    } catch (error) {
      if (!hasCode(error, 'damagedPdf')) throw error;
    }
  }
  // pdf-lib neither decrypts nor repairs. PDFium does both.
  return withPdfium(source, async (document) => ({
    doc: await parse(rewritePlain(document), { throwOnInvalidObject: false }),
    protection: document.protection,
  }));
}

/** Parses a file while the user chooses options. The next `openPdf` of the same bytes takes the result. */
export async function parseAhead({ source }: { source: PdfSource }): Promise<void> {
  const loading = load(source);
  parsedAhead.set(source.bytes, loading);
  await loading;
}

/** The caller's own copy of the document, decrypted and free to change. */
export async function openPdf(source: PdfSource): Promise<OpenedPdf> {
  const loading = parsedAhead.get(source.bytes) ?? load(source);
  parsedAhead.delete(source.bytes);
  const { doc, protection } = await loading;
  return { doc, protection: source.dropProtection ? null : protection };
}
