import { PDFArray, PDFDict, PDFName, PDFNull, PDFNumber, type PDFObject } from 'pdf-lib';
import type { Rect } from '@/domain/geometry';

// Real files put the wrong kind of object anywhere. These read it as absent, where pdf-lib's own getters throw.

export function entryOf(dict: PDFObject | undefined, key: string): PDFObject | undefined {
  const value = dict instanceof PDFDict ? dict.lookup(PDFName.of(key)) : undefined;
  return value === PDFNull ? undefined : value;
}

/** A page or a field, and then each of its parents once. */
export function lineageOf(dict: PDFDict): PDFDict[] {
  const lineage = new Set([dict]);
  for (const child of lineage) {
    const parent = child.lookup(PDFName.Parent);
    if (parent instanceof PDFDict) lineage.add(parent);
  }
  return [...lineage];
}

export function inherited(lineage: (PDFObject | undefined)[], key: string): PDFObject | undefined {
  return lineage.reduce((found, dict) => found ?? entryOf(dict, key), undefined);
}

export function numberOf(object: PDFObject | undefined, otherwise = 0): number {
  return object instanceof PDFNumber ? object.asNumber() : otherwise;
}

export function nameOf(object: PDFObject | undefined): string {
  return object instanceof PDFName ? object.decodeText() : '';
}

export function itemsOf(array: PDFObject | undefined): (PDFObject | undefined)[] {
  return array instanceof PDFArray ? array.asArray().map((_, index) => array.lookup(index)) : [];
}

/** Its corners may come in any order. Null unless it has an area. */
export function rectOf(array: PDFObject | undefined): Rect | null {
  const corners = itemsOf(array).map((item) => numberOf(item));
  const [x1, y1, x2, y2] = corners;
  if (corners.length !== 4 || x1 === x2 || y1 === y2) return null;
  return { x: Math.min(x1, x2), y: Math.min(y1, y2), width: Math.abs(x2 - x1), height: Math.abs(y2 - y1) };
}
