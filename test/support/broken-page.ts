import { PDFNumber } from 'pdf-lib';
import { makePdf } from './make-pdf';

/** Three pages, of which the second is a number where a page should be. */
export function pdfWithBrokenPage() {
  return makePdf({
    pages: 3,
    size: [595, 300],
    change: (doc) => doc.context.assign(doc.getPage(1).ref, PDFNumber.of(0)),
  });
}
