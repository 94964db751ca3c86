import { toHex } from '@exodus/bytes/hex.js';
import { PDFArray, PDFName, PDFNumber, type PDFDict, type PDFObject } from 'pdf-lib';
import { dictAt, isDict, nameAt, treeEntries, valueAt } from '../pdf/objects';
import { isPdfString } from '../pdf/strings';
import { oncePerSource, type Source } from './source';

export interface Destination {
  page: PDFDict;
  /** How to show it, such as /XYZ and three numbers. */
  view: PDFObject[];
}

/** A name's or a string's bytes in hex, which sorts as name trees must. */
export function spellingOf(name: PDFObject | undefined): string | undefined {
  return isPdfString(name) || name instanceof PDFName ? toHex(name.asBytes()) : undefined;
}

function readExplicit({ doc, pages }: Source, entry: PDFObject | undefined): Destination | undefined {
  const value = doc.context.lookup(entry);
  const array = isDict(value) ? valueAt(value, 'D') : value;
  if (!(array instanceof PDFArray)) return undefined;
  const target = array.lookup(0);
  // Some programs write a page's index in place of the page, and readers go along with it.
  const page = target instanceof PDFNumber ? pages[target.asNumber()] : target;
  return isDict(page) ? { page, view: array.asArray().slice(1) } : undefined;
}

/** By spelling. */
export const namedDestinations = oncePerSource((source) => {
  const { catalog } = source.doc;
  const inOldStyle = dictAt(catalog, 'Dests')?.entries() ?? [];
  const named = new Map<string, Destination>();
  for (const [name, entry] of [...inOldStyle, ...treeEntries(dictAt(dictAt(catalog, 'Names'), 'Dests'), 'Names')]) {
    const destination = readExplicit(source, entry);
    if (destination) named.set(spellingOf(name) ?? '', destination);
  }
  return named;
});

export function readDestination(source: Source, value: PDFObject | undefined): Destination | undefined {
  const spelling = spellingOf(value);
  return spelling === undefined ? readExplicit(source, value) : namedDestinations(source).get(spelling);
}

export function isJump(action: PDFDict | undefined): boolean {
  return nameAt(action, 'S') === 'GoTo';
}
