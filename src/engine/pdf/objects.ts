import { PDFArray, PDFDict, PDFName, PDFNull, PDFNumber, PDFRef, type PDFObject } from 'pdf-lib';
import type { Rect } from '@/domain/geometry';
import { remember } from '../remember';
import { textOf } from './strings';

// Real files hold any type under any key. pdf-lib's typed look-ups throw then; these give nothing.

const keys = new Map<string, PDFName>();

/** `PDFName.of` for the keys that our code names. It runs a regular expression each time, which shows in hot loops. */
export function keyOf(text: string): PDFName {
  return remember(keys, text, PDFName.of);
}

/** A name as a file spells it, less the slash. pdf-lib alone misses lower-case escapes such as #2f. */
export function nameSpelled(text: string): PDFName {
  return PDFName.of(text.replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));
}

export function valueAt(dict: PDFDict | undefined, key: string | PDFName): PDFObject | undefined {
  const entry = dict?.get(typeof key === 'string' ? keyOf(key) : key);
  const value = entry instanceof PDFRef ? dict?.context.lookup(entry) : entry;
  return value === PDFNull ? undefined : value;
}

export function isDict(value: unknown): value is PDFDict {
  return value instanceof PDFDict;
}

export function dictAt(dict: PDFDict | undefined, key: string | PDFName): PDFDict | undefined {
  const value = valueAt(dict, key);
  return isDict(value) ? value : undefined;
}

export function numberAt(dict: PDFDict | undefined, key: string): number | undefined {
  const value = valueAt(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Without its slash. */
export function nameAt(dict: PDFDict | undefined, key: string): string | undefined {
  const value = valueAt(dict, key);
  return value instanceof PDFName ? value.asString().slice(1) : undefined;
}

export function textAt(dict: PDFDict | undefined, key: string): string {
  return textOf(valueAt(dict, key));
}

/** An array's items as they stand. A lone value counts as an array of one. */
export function entriesAt(dict: PDFDict | undefined, key: string): PDFObject[] {
  const value = valueAt(dict, key);
  if (value instanceof PDFArray) return value.asArray();
  const entry = value && dict?.get(keyOf(key));
  return entry ? [entry] : [];
}

/** The same, looked up. */
export function itemsAt(dict: PDFDict | undefined, key: string): PDFObject[] {
  return entriesAt(dict, key).map((entry) => dict?.context.lookup(entry) ?? PDFNull);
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

export function dictsAt(dict: PDFDict | undefined, key: string): PDFDict[] {
  return itemsAt(dict, key).filter(isDict);
}

/** Sets each entry, or removes it where there is no value or an empty list. */
export function setEntries(dict: PDFDict, entries: Record<string, PDFObject | PDFObject[] | undefined>): void {
  for (const key in entries) {
    const value = entries[key];
    if (!value || (Array.isArray(value) && value.length === 0)) dict.delete(keyOf(key));
    else dict.set(keyOf(key), Array.isArray(value) ? dict.context.obj(value) : value);
  }
}

/** The keys and values of a name tree (`Names`) or a number tree (`Nums`), in order. Values are not looked up. */
export function treeEntries(root: PDFDict | undefined, kind: 'Names' | 'Nums'): [PDFObject, PDFObject][] {
  const entries: [PDFObject, PDFObject][] = [];
  const seen = new Set<PDFDict>();
  const visit = (node: PDFDict): void => {
    if (seen.has(node)) return;
    seen.add(node);
    const pairs = valueAt(node, kind);
    for (let index = 0; pairs instanceof PDFArray && index + 1 < pairs.size(); index += 2) {
      entries.push([pairs.lookup(index) ?? PDFNull, pairs.get(index + 1)]);
    }
    dictsAt(node, 'Kids').forEach(visit);
  };
  if (root) visit(root);
  return entries;
}
