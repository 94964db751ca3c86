import { PDFHeader, PDFHexString, type PDFDocument } from 'pdf-lib';
import type { PdfiumDocument } from '../pdfium/document';
import { rewritePlain } from '../pdfium/rewrite';
import { withMemory } from '../pdfium/runtime';
import { infoOf } from './info';
import { readInfo } from './inspect';
import { hasSoundPageTree, rebuildPageTree } from './page-tree';
import { parsePdf } from './parse';

const INFO_KEYS = ['Title', 'Author', 'Subject', 'Keywords', 'Creator', 'Producer', 'CreationDate', 'ModDate'];

/** PDFium writes 2.0 as 1.0. */
function restoreVersion({ context }: PDFDocument, { api, handle }: PdfiumDocument): void {
  const version = withMemory(
    api,
    4,
    (pointer) => api.FPDF_GetFileVersion(handle, pointer) && api.pdfium.getValue(pointer, 'i32'),
  );
  if (version === 20) context.header = PDFHeader.forVersion(2, 0);
}

/** PDFium reads the Info of a file that it had to repair, but does not write it. */
function restoreInfo(doc: PDFDocument, document: PdfiumDocument): void {
  if (infoOf(doc) || !doc.context.trailerInfo.Info) return;
  const values = INFO_KEYS.map((key) => [key, readInfo(document, key)]).filter(([, text]) => text);
  const entries = Object.fromEntries(values.map(([key, text]) => [key, PDFHexString.fromText(text)]));
  doc.context.trailerInfo.Info = doc.context.register(doc.context.obj(entries));
}

/** pdf-lib neither decrypts, nor repairs, nor follows a file's updates. PDFium does all three. */
export async function readThroughPdfium(document: PdfiumDocument): Promise<PDFDocument> {
  const { api, handle, pageCount } = document;
  const { doc } = await parsePdf(rewritePlain(document), { isStrict: false });
  restoreVersion(doc, document);
  restoreInfo(doc, document);
  if (!hasSoundPageTree(doc)) {
    const shown = Array.from({ length: pageCount }, (_, index) =>
      api.EPDFDoc_GetPageObjectNumberByIndex(handle, index),
    );
    rebuildPageTree(doc, shown);
  }
  return doc;
}
