import { PDFHexString, PDFString, type PDFObject } from 'pdf-lib';

export function isPdfString(object: PDFObject | undefined): object is PDFString | PDFHexString {
  return object instanceof PDFString || object instanceof PDFHexString;
}

/** A string object's text, or '' for any other object. pdf-lib alone misreads PDF 2.0's UTF-8 strings. */
export function textOf(object: PDFObject | undefined): string {
  if (!isPdfString(object)) return '';
  const bytes = object.asBytes();
  const isUtf8 = bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf;
  return isUtf8 ? new TextDecoder().decode(bytes) : object.decodeText();
}
