import { PDFRawStream, type PDFDocument, type PDFRef } from 'pdf-lib';
import { reachableObjects } from '../pdf/reachable';

export interface StoredStream {
  ref: PDFRef;
  stream: PDFRawStream;
}

/** The streams that a save would write. */
export function reachableStreams(doc: PDFDocument): StoredStream[] {
  const reached = reachableObjects(doc);
  return doc.context
    .enumerateIndirectObjects()
    .flatMap(([ref, stream]) => (stream instanceof PDFRawStream && reached.has(stream) ? [{ ref, stream }] : []));
}
