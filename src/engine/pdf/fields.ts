import { PDFBool, type PDFDict, type PDFDocument, type PDFObject } from 'pdf-lib';
import { dictAt, isDict, nameAt, valueAt } from './objects';

export function acroFormOf({ catalog }: PDFDocument): PDFDict | undefined {
  return dictAt(catalog, 'AcroForm');
}

/** Such a form's pages say only "Please wait". All that it holds would be lost with its XFA. */
export function isDrawnFromXfa(doc: PDFDocument): boolean {
  return valueAt(doc.catalog, 'NeedsRendering') === PDFBool.True && valueAt(acroFormOf(doc), 'XFA') !== undefined;
}

export function isWidget(annotation: PDFObject | undefined): boolean {
  return isDict(annotation) && nameAt(annotation, 'Subtype') === 'Widget';
}

/** Some writers give a widget its page for a parent. */
export function mayBeField(dict: PDFDict | undefined): boolean {
  return !['Page', 'Pages', 'Catalog'].includes(nameAt(dict, 'Type') ?? '');
}
