import { PDFArray, PDFDict, PDFRawStream, PDFRef, PDFStream, type PDFDocument, type PDFObject } from 'pdf-lib';

export interface StoredStream {
  ref: PDFRef;
  stream: PDFRawStream;
}

function childrenOf({ context }: PDFDocument, object: PDFObject | undefined): (PDFObject | undefined)[] {
  if (object instanceof PDFRef) return [context.lookup(object)];
  if (object instanceof PDFStream) return [object.dict];
  if (object instanceof PDFDict) return object.values();
  return object instanceof PDFArray ? object.asArray() : [];
}

/** The streams that a save would write. */
export function reachableStreams(doc: PDFDocument): StoredStream[] {
  const reached = new Set<PDFObject | undefined>([doc.catalog]);
  for (const object of reached) childrenOf(doc, object).forEach((child) => reached.add(child));
  return doc.context
    .enumerateIndirectObjects()
    .flatMap(([ref, stream]) => (stream instanceof PDFRawStream && reached.has(ref) ? [{ ref, stream }] : []));
}
