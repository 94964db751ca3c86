import { PDFArray, PDFDict, PDFRef, PDFStream, type PDFDocument, type PDFObject } from 'pdf-lib';

function childrenOf({ context }: PDFDocument, object: PDFObject): (PDFObject | undefined)[] {
  if (object instanceof PDFRef) return [context.lookup(object)];
  if (object instanceof PDFStream) return [object.dict];
  if (object instanceof PDFDict) return object.values();
  return object instanceof PDFArray ? object.asArray() : [];
}

/** Everything that a save would write, references included. */
export function reachableObjects(doc: PDFDocument): Set<PDFObject> {
  const reached = new Set<PDFObject>([doc.catalog, doc.context.trailerInfo.Info ?? doc.catalog]);
  for (const object of reached) childrenOf(doc, object).forEach((child) => child && reached.add(child));
  return reached;
}
