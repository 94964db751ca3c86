import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { toHex } from '@exodus/bytes/hex.js';
import { PDFBool, PDFHexString, type PDFContext, type PDFDict, type PDFObject, type PDFRef } from 'pdf-lib';
import { acroFormOf } from '../pdf/fields';
import { dictAt, dictsAt, itemsAt, keyOf, nameAt, nameSpelled, setEntries, valueAt } from '../pdf/objects';
import { lineageOf, withRelatives } from '../pdf/relatives';
import { isPdfString } from '../pdf/strings';
import { remember } from '../remember';
import type { Excerpt } from './excerpt';
import { renameClashes } from './field-names';

export interface FormPart {
  excerpt: Excerpt;
  /** The source's top fields that were copied. */
  roots: PDFDict[];
}

const FONT_IN_STYLE = /\/([^\s/]+)(?=\s+\S+\s+Tf)/g;

/** Adds the fonts that these fields are typed in to `fonts`, under new names where another form took theirs. */
function shareFonts(excerpt: Excerpt, fields: PDFDict[], fonts: PDFDict): void {
  const own = dictAt(dictAt(acroFormOf(excerpt.source.doc), 'DR'), 'Font');
  const shared = new Map<string, string>();
  const share = (name: string): string => {
    const font = excerpt.copy(own?.get(nameSpelled(name)));
    let free = name;
    for (let copy = 2; font && fonts.has(nameSpelled(free)); copy++) free = `${name}_${copy}`;
    if (font) fonts.set(nameSpelled(free), font);
    return free;
  };
  for (const field of fields) {
    const style = valueAt(field, 'DA');
    if (!isPdfString(style)) continue;
    const before = latin1toString(style.asBytes());
    const after = before.replace(FONT_IN_STYLE, (_, name: string) => `/${remember(shared, name, share)}`);
    if (after !== before) field.set(keyOf('DA'), PDFHexString.of(toHex(latin1fromString(after))));
  }
}

function asksForRedraw({ excerpt }: Pick<FormPart, 'excerpt'>): boolean {
  return valueAt(acroFormOf(excerpt.source.doc), 'NeedAppearances') === PDFBool.True;
}

/** Readers draw a field that has no appearance. NeedAppearances would make them redraw the other forms too. */
function leaveToBeDrawn(fields: PDFDict[]): void {
  const isTyped = (node: PDFDict): boolean => ['Tx', 'Ch'].includes(nameAt(node, 'FT') ?? '');
  for (const field of fields) if (lineageOf(field).some(isTyped)) field.delete(keyOf('AP'));
}

export function joinForms(context: PDFContext, allParts: FormPart[]): PDFRef | undefined {
  const parts = allParts.filter(({ roots }) => roots.length > 0);
  if (parts.length === 0) return undefined;
  const fonts = context.obj({});
  const redrawsAll = parts.every(asksForRedraw);
  const joined = context.obj({ DR: { Font: fonts }, NeedAppearances: redrawsAll || undefined });
  const takenNames = new Set<string>();
  for (const { excerpt, roots } of parts) {
    const form = acroFormOf(excerpt.source.doc);
    const tops = excerpt.placesOf(roots).map((ref) => context.lookup(ref) as PDFDict);
    const fields = withRelatives(tops, (field) => dictsAt(field, 'Kids'));
    const withDefault = (dict: PDFDict, key: string): PDFObject | undefined =>
      dict.get(keyOf(key)) ?? excerpt.copy(valueAt(form, key));
    // The first form's defaults become the joined form's. The others' move down to their fields.
    const isFirst = excerpt === parts[0].excerpt;
    for (const heir of isFirst ? [joined] : tops) {
      setEntries(heir, { DA: withDefault(heir, 'DA'), Q: withDefault(heir, 'Q') ?? context.obj(0) });
    }
    shareFonts(excerpt, isFirst ? [joined, ...fields] : fields, fonts);
    renameClashes(tops, fields, takenNames);
    setEntries(joined, { SigFlags: withDefault(joined, 'SigFlags') });
    if (!redrawsAll && asksForRedraw({ excerpt })) leaveToBeDrawn(fields);
  }
  setEntries(joined, {
    Fields: parts.flatMap(({ excerpt, roots }) => excerpt.placesOf(roots)),
    CO: parts.flatMap(({ excerpt }) => excerpt.placesOf(itemsAt(acroFormOf(excerpt.source.doc), 'CO'))),
  });
  return context.register(joined);
}
