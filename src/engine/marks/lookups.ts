import { PDFNumber, type PDFDict } from 'pdf-lib';
import type { Rect } from '@/domain/geometry';
import { itemsAt, valueAt } from '../pdf/objects';

type Lookup<Value> = (dict: PDFDict | undefined, key: string) => Value;

/** Reads the entry from the first of `lineage` that has it. */
export function inherited<Value>(lookup: Lookup<Value>, lineage: (PDFDict | undefined)[], key: string): Value {
  const holder = lineage.find((dict) => valueAt(dict, key));
  return lookup(holder, key);
}

export function numbersAt(dict: PDFDict | undefined, key: string): number[] {
  return itemsAt(dict, key).map((item) => (item instanceof PDFNumber ? item.asNumber() : 0));
}

/** Its corners may come in any order. Null unless it has an area. */
export function rectAt(dict: PDFDict | undefined, key: string): Rect | null {
  const corners = numbersAt(dict, key);
  const [x1, y1, x2, y2] = corners;
  if (corners.length !== 4 || x1 === x2 || y1 === y2) return null;
  return { x: Math.min(x1, x2), y: Math.min(y1, y2), width: Math.abs(x2 - x1), height: Math.abs(y2 - y1) };
}
