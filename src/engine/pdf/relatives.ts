import { PDFName, type PDFDict } from 'pdf-lib';
import { dictAt, valueAt } from './objects';

type Lookup<Value> = (dict: PDFDict | undefined, key: string) => Value;

/** These, and all that `next` leads to from them. Each is listed once, so a cycle does no harm. */
export function withRelatives(starts: PDFDict[], next: (dict: PDFDict) => (PDFDict | undefined)[]): PDFDict[] {
  const found = new Set(starts);
  for (const dict of found) for (const relative of next(dict)) if (relative) found.add(relative);
  return [...found];
}

/** A page or a form field, then its parent, and so on up. */
export function lineageOf(node: PDFDict): PDFDict[] {
  return withRelatives([node], (member) => [dictAt(member, PDFName.Parent)]);
}

/** Reads the entry from the first of `lineage` that has it. */
export function inherited<Value>(lookup: Lookup<Value>, lineage: (PDFDict | undefined)[], key: string): Value {
  const holder = lineage.find((dict) => valueAt(dict, key));
  return lookup(holder, key);
}
