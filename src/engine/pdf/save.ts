import type { PDFDocument } from 'pdf-lib';
import { failingAs } from '@/domain/errors';
import { createEncryption } from '../protect/encryption';
import type { PdfSource, ReportProgress, SavedPdf } from '../types';
import { factsOf } from './facts';
import { infoOf } from './info';
import { textAt } from './objects';
import { openPdf, type OpenedPdf } from './open';
import { writeFile } from './write-file';

/** Every saved PDF passes through here. It holds one revision, and only what its catalog and Info reach. */
export async function finishPdf({ doc, protection }: OpenedPdf, report?: ReportProgress): Promise<SavedPdf> {
  await doc.flush();
  const facts = factsOf({
    pageCount: doc.catalog.Pages().Count().asNumber(),
    isSigned: false,
    protection,
    readInfo: (key) => textAt(infoOf(doc), key),
  });
  return { bytes: writeFile(doc.context, protection && createEncryption(protection), report), facts };
}

/** Opens, changes and saves a document, with the protection that it came with. */
export function editPdf(source: PdfSource, change: (doc: PDFDocument) => void | Promise<void>): Promise<SavedPdf> {
  return failingAs('damagedPdf', async () => {
    const opened = await openPdf(source);
    await change(opened.doc);
    return finishPdf(opened);
  });
}
