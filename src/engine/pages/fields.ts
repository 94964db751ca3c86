import { PDFName, type PDFDict } from 'pdf-lib';
import { acroFormOf, isWidget, mayBeField } from '../pdf/fields';
import { dictAt, dictsAt, itemsAt, keyOf, setEntries, valueAt } from '../pdf/objects';
import type { Excerpt } from './excerpt';
import { oncePerSource, type Source } from './source';

const FAMILY = ['Parent', 'Kids'].map(keyOf);

/** Readers find fields from the top, so a parent that lists a kid counts for more than what the kid says. */
const listedParents = oncePerSource((source) => {
  const parents = new Map<PDFDict, PDFDict | undefined>(
    dictsAt(acroFormOf(source.doc), 'Fields').map((root) => [root, undefined]),
  );
  for (const field of parents.keys()) {
    for (const kid of dictsAt(field, 'Kids')) if (!parents.has(kid)) parents.set(kid, field);
  }
  return parents;
});

function parentOf(source: Source, field: PDFDict): PDFDict | undefined {
  const parent = listedParents(source).get(field) ?? dictAt(field, PDFName.Parent);
  return mayBeField(parent) ? parent : undefined;
}

/** Admits the widgets and the fields above them. A field that is on no page stays only if every page does. */
export function admitFields(excerpt: Excerpt, annotations: PDFDict[]): Set<PDFDict> {
  const widgets = annotations.filter(isWidget);
  const fields = new Set(
    excerpt.isWhole && !excerpt.isRepeat ? [...listedParents(excerpt.source).keys(), ...widgets] : widgets,
  );
  for (const field of fields) {
    excerpt.admit(field);
    fields.add(parentOf(excerpt.source, field) ?? field);
  }
  return fields;
}

/** A group of buttons forgets those on dropped pages, and whether one of them was chosen. */
function forgetDroppedButtons(copy: PDFDict, buttons: PDFDict[], kept: Set<PDFDict>): void {
  const statesOf = (button: PDFDict): PDFName[] => dictAt(dictAt(button, 'AP'), 'N')?.keys() ?? [];
  if (buttons.every((button) => kept.has(button) || statesOf(button).length === 0)) return;
  setEntries(copy, { Opt: itemsAt(copy, 'Opt').filter((_, index) => kept.has(buttons[index])) });
  const states = buttons.filter((button) => kept.has(button)).flatMap(statesOf);
  for (const key of ['V', 'DV']) {
    if (!states.some((state) => state === valueAt(copy, key))) copy.delete(keyOf(key));
  }
}

/** Gives the fields at the top. */
export function fillFields(excerpt: Excerpt, fields: Set<PDFDict>): PDFDict[] {
  for (const field of fields) {
    const kids = dictsAt(field, 'Kids');
    const copy = excerpt.fill(field, FAMILY);
    setEntries(copy, { Parent: excerpt.placeOf(parentOf(excerpt.source, field)), Kids: excerpt.placesOf(kids) });
    if (['V', 'DV', 'Opt'].some((key) => valueAt(copy, key))) forgetDroppedButtons(copy, kids, fields);
  }
  return [...fields].filter((field) => !parentOf(excerpt.source, field));
}
