import { PDFArray, PDFRawStream, PDFRef, type PDFDict, type PDFDocument } from 'pdf-lib';
import { isDict } from '../pdf/objects';
import { reachableObjects } from '../pdf/reachable';

/** A document's objects by type, wherever they hang, so that an odd structure hides none. */
export interface Inventory {
  doc: PDFDocument;
  dicts: PDFDict[];
  arrays: PDFArray[];
  streams: { ref: PDFRef; stream: PDFRawStream }[];
}

export function takeInventory(doc: PDFDocument): Inventory {
  const objects = [...reachableObjects(doc)];
  const streams = objects
    .filter((object) => object instanceof PDFRef)
    .flatMap((ref) => {
      const stream = doc.context.lookup(ref);
      return stream instanceof PDFRawStream ? [{ ref, stream }] : [];
    });
  return {
    doc,
    streams,
    dicts: objects.filter(isDict),
    arrays: objects.filter((object) => object instanceof PDFArray),
  };
}
