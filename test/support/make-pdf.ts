import * as mupdf from 'mupdf';
import { degrees, PDFDocument, StandardFonts } from 'pdf-lib';

/** Page n shows "<marker> n". `change(doc)` may add anything else. Other options go to pdf-lib's `save`. */
export async function makePdf({ pages = 1, marker = 'Page', size = [595, 842], rotate = 0, change, ...saving } = {}) {
  const doc = await PDFDocument.create();
  const font = await doc.embedFont(StandardFonts.Helvetica);
  for (let number = 1; number <= pages; number++) {
    const page = doc.addPage(size);
    page.drawText(`${marker} ${number}`, { x: 60, y: size[1] - 100, size: 28, font });
    page.setRotation(degrees(rotate));
  }
  await change?.(doc, font);
  return doc.save(saving);
}

/** Encrypted by MuPDF. With no password, the file is only restricted. */
export function encryptPdf(bytes, { password = '', method = 'aes-256', permissions = -3904 } = {}) {
  const options = `encrypt=${method},user-password=${password},owner-password=the-owner,permissions=${permissions}`;
  return mupdf.Document.openDocument(bytes, 'application/pdf').saveToBuffer(options).asUint8Array().slice();
}
