import type { PDFDict, PDFDocument, PDFObject } from 'pdf-lib';
import { dictAt, isDict, nameAt } from './objects';

export function acroFormOf({ catalog }: PDFDocument): PDFDict | undefined {
  return dictAt(catalog, 'AcroForm');
}

export function isWidget(annotation: PDFObject | undefined): boolean {
  return isDict(annotation) && nameAt(annotation, 'Subtype') === 'Widget';
}

/** Some writers give a widget its page for a parent. */
export function mayBeField(dict: PDFDict | undefined): boolean {
  return !['Page', 'Pages', 'Catalog'].includes(nameAt(dict, 'Type') ?? '');
}
