import type { PDFDocument } from 'pdf-lib';
import { failingAs, toFailure } from '@/domain/errors';
import { withPdfium } from '../pdfium/document';
import type { PdfSource, Protection } from '../types';
import { includesAscii } from './bytes';
import { checkPageCount, checkPdfBytes } from './checks';
import { hasSoundPageTree } from './page-tree';
import { parsePdf } from './parse';
import { readThroughPdfium } from './through-pdfium';

export interface OpenedPdf {
  doc: PDFDocument;
  /** What a file made from this one is to be saved with. */
  protection: Protection | null;
}

interface LoadedPdf extends OpenedPdf {
  /** How many of its pages the viewer shows. That is fewer than it has if the file counts them too low. */
  shownPages: number;
}

const parsedAhead = new WeakMap<Uint8Array, Promise<LoadedPdf>>();

const TRAILER_BYTES = 2048;

/** A guess that spares a wasted parse. A linearized file's trailer is at its start. */
function looksEncrypted(bytes: Uint8Array): boolean {
  return [bytes.subarray(0, TRAILER_BYTES), bytes.subarray(-TRAILER_BYTES)].some((end) =>
    includesAscii(end, '/Encrypt'),
  );
}

/** Null unless pdf-lib is sure to see the document that the viewer showed. */
async function readPlain(bytes: Uint8Array): Promise<PDFDocument | null> {
  try {
    const { doc, isPlain } = await parsePdf(bytes, { isStrict: true });
    if (!isPlain || !hasSoundPageTree(doc)) return null;
    checkPageCount(doc.getPages().length);
    return doc;
  } catch (error) {
    if (toFailure(error, 'damagedPdf').code === 'damagedPdf') return null;
    throw error;
  }
}

function load(source: PdfSource): Promise<LoadedPdf> {
  return failingAs('damagedPdf', async () => {
    checkPdfBytes(source.bytes);
    const plain = source.password || looksEncrypted(source.bytes) ? null : await readPlain(source.bytes);
    if (plain) return { doc: plain, protection: null, shownPages: plain.getPageCount() };
    return withPdfium(source, async (shown) => ({
      doc: await readThroughPdfium(shown),
      protection: shown.protection,
      shownPages: shown.pageCount,
    }));
  });
}

/** Parses a file while the user chooses options. The next `openPdf` of the same bytes takes the result. */
export async function parseAhead({ source }: { source: PdfSource }): Promise<void> {
  const loading = load(source);
  parsedAhead.set(source.bytes, loading);
  await loading;
}

/** The caller's own copy of the document, decrypted and free to change. */
export async function openPdf(source: PdfSource): Promise<LoadedPdf> {
  const loading = parsedAhead.get(source.bytes) ?? load(source);
  parsedAhead.delete(source.bytes);
  const loaded = await loading;
  return source.dropProtection ? { ...loaded, protection: null } : loaded;
}
