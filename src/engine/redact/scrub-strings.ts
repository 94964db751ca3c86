import { toHex } from '@exodus/bytes/hex.js';
import { PDFHexString, PDFName, PDFStream, type PDFArray, type PDFDict, type PDFObject } from 'pdf-lib';
import { infoOf } from '../pdf/info';
import { dictAt, keyOf, setEntries, textAt, treeEntries, valueAt } from '../pdf/objects';
import { decodeStream } from '../pdf/streams';
import { isPdfString, textOf } from '../pdf/strings';
import type { Censor } from './censor';
import type { Inventory } from './inventory';

/** Strings that are code for drawing, where a chance match would break a font or a field. */
const NOT_TEXT = new Set(['DA', 'DS', 'Registry', 'Ordering', 'CharSet', 'Panose', 'Lang'].map(keyOf));

/** Strings with a syntax of their own, which are dropped instead of edited. */
const INDIVISIBLE = new Set(['URI', 'Base', 'M', 'CreationDate', 'ModDate', 'ID'].map(keyOf));

/** Long values may be streams. */
const MAY_BE_STREAM = new Set(['V', 'DV'].map(keyOf));

/** Addresses, and some programs' other strings, hold UTF-8 without saying so, and may escape it. */
function otherReadingOf(value: PDFObject | undefined): string {
  if (!isPdfString(value)) return '';
  return (
    new URLSearchParams(`text=${new TextDecoder().decode(value.asBytes()).replace(/&/g, '%26')}`).get('text') ?? ''
  );
}

function scrubbed(censor: Censor, value: PDFObject | undefined): PDFHexString | undefined {
  const text = isPdfString(value) ? (censor.strike(textOf(value)) ?? censor.strike(otherReadingOf(value))) : null;
  return text === null ? undefined : PDFHexString.fromText(text);
}

/** Fields that came to have one name would share one value. */
function unlike(taken: Set<string>, name: string): PDFHexString {
  let free = name;
  while (taken.has(free)) free += '_';
  taken.add(free);
  return PDFHexString.fromText(free);
}

function scrubDict(censor: Censor, dict: PDFDict, fieldNames: Set<string>): void {
  for (const key of dict.keys().filter((each) => !NOT_TEXT.has(each))) {
    const value = valueAt(dict, key);
    const isLong = value instanceof PDFStream && MAY_BE_STREAM.has(key);
    const clean = scrubbed(censor, isLong ? PDFHexString.of(toHex(decodeStream(value))) : value);
    if (!clean) continue;
    if (INDIVISIBLE.has(key)) dict.delete(key);
    else dict.set(key, key === keyOf('T') ? unlike(fieldNames, textOf(clean)) : clean);
  }
  // These repeat a comment or a value in markup, where tags and entities could hide the phrase.
  for (const key of ['RC', 'RV'])
    if (textAt(dict, key) || valueAt(dict, key) instanceof PDFStream) dict.delete(keyOf(key));
}

function scrubArray(censor: Censor, array: PDFArray): void {
  // Its string is a table of colours.
  if (array.lookup(0) === keyOf('Indexed')) return;
  for (let index = 0; index < array.size(); index++) {
    const clean = scrubbed(censor, array.lookup(index));
    if (clean) array.set(index, clean);
  }
}

/** Editing a key would break the tree's order, so the entry goes. */
function pruneNameTree(censor: Censor, tree: PDFDict | undefined): void {
  const kept = treeEntries(tree, 'Names').filter(([name]) => !scrubbed(censor, name));
  if (tree) setEntries(tree, { Kids: undefined, Names: tree.context.obj(kept.flat()) });
}

/** A tick box or a radio button has its value as a name, in its field and among its appearances. */
function renameStates(censor: Censor, dicts: PDFDict[]): void {
  const renamed = new Map<PDFName, PDFName>();
  function newNameOf(state: PDFObject | undefined): PDFName | undefined {
    if (!(state instanceof PDFName) || state === keyOf('Off') || censor.strike(state.decodeText()) === null)
      return undefined;
    if (!renamed.has(state)) renamed.set(state, PDFName.of('_'.repeat(renamed.size + 1)));
    return renamed.get(state);
  }
  for (const dict of dicts) {
    for (const key of ['V', 'DV', 'AS']) {
      const name = newNameOf(valueAt(dict, key));
      if (name) dict.set(keyOf(key), name);
    }
    for (const states of ['N', 'D', 'R'].flatMap((key) => dictAt(dictAt(dict, 'AP'), key) ?? [])) {
      for (const [state, appearance] of states.entries()) {
        const name = newNameOf(state);
        if (name && states.delete(state)) states.set(name, appearance);
      }
    }
  }
}

/** Takes the phrases out of everything beside the pages' content: metadata, bookmarks, comments, links, fields, tags. */
export function scrubStrings(censor: Censor, { doc, dicts, arrays }: Inventory): void {
  pruneNameTree(censor, dictAt(dictAt(doc.catalog, 'Names'), 'Dests'));
  pruneNameTree(censor, dictAt(dictAt(doc.catalog, 'StructTreeRoot'), 'IDTree'));
  const info = infoOf(doc);
  info?.keys().forEach((key) => censor.strike(key.decodeText()) !== null && info.delete(key));
  const fieldNames = new Set<string>();
  dicts.forEach((dict) => scrubDict(censor, dict, fieldNames));
  arrays.forEach((array) => scrubArray(censor, array));
  renameStates(censor, dicts);
}
