import { toHex } from '@exodus/bytes/hex.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { PDFArray, PDFDict, PDFHexString, PDFName, PDFStream, type PDFDocument } from 'pdf-lib';
import type { FieldKind, FieldOption } from '@/domain/form';
import { isWidget } from '@/engine/pdf/fields';
import { dictsAt, itemsAt, keyOf, nameAt, numberAt, textAt, valueAt } from '@/engine/pdf/objects';
import { inherited, lineageOf } from '@/engine/pdf/relatives';
import { decodeStream } from '@/engine/pdf/streams';
import { textOf } from '@/engine/pdf/strings';
import { normalAppearances } from '../annotations';

/** One place where a field shows. Fields are found through these, since the list of fields is often incomplete. */
export interface Widget {
  dict: PDFDict;
  page: number;
  /** Its field's full name. Widgets of one name have one value. */
  name: string;
  kind: FieldKind;
  /** The widget, then its field and that field's parents. */
  lineage: PDFDict[];
}

const FLAGS = {
  readOnly: 1 << 0,
  multiline: 1 << 12,
  password: 1 << 13,
  radio: 1 << 15,
  pushButton: 1 << 16,
  dropDown: 1 << 17,
  ownText: 1 << 18,
  fileSelect: 1 << 20,
  multiSelect: 1 << 21,
  comb: 1 << 24,
};

export const OFF = keyOf('Off');

export function hasFlag({ lineage }: Pick<Widget, 'lineage'>, flag: keyof typeof FLAGS): boolean {
  return Boolean((inherited(numberAt, lineage, 'Ff') ?? 0) & FLAGS[flag]);
}

export function isToggle({ kind }: { kind: FieldKind }): boolean {
  return kind === 'check' || kind === 'radio';
}

function kindOf(lineage: PDFDict[]): FieldKind {
  const type = inherited(nameAt, lineage, 'FT');
  if (type === 'Tx') return 'text';
  if (type === 'Ch') return 'list';
  if (type === 'Sig') return 'signature';
  if (type !== 'Btn' || hasFlag({ lineage }, 'pushButton')) return 'button';
  return hasFlag({ lineage }, 'radio') ? 'radio' : 'check';
}

export function widgetsOf(doc: PDFDocument): Widget[] {
  return doc.getPages().flatMap(({ node }, pageIndex) =>
    dictsAt(node, 'Annots')
      .filter(isWidget)
      .map((dict, index) => {
        const lineage = lineageOf(dict);
        const names = lineage.map((each) => textAt(each, 'T')).filter(Boolean);
        const page = pageIndex + 1;
        return {
          dict,
          page,
          lineage,
          kind: kindOf(lineage),
          name: names.reverse().join('.') || `${page}-${index + 1}`,
        };
      }),
  );
}

/** The state that shows a tick box or a radio button as chosen. */
export function onStateOf({ dict, kind, lineage: [, parent] }: Widget): PDFName {
  const states = normalAppearances(dict);
  const known = [...(states instanceof PDFDict ? states.keys() : []), valueAt(dict, 'AS')];
  const named = known.filter((state) => state instanceof PDFName).find((state) => state !== OFF);
  return named ?? PDFName.of(kind === 'radio' ? String(itemsAt(parent, 'Kids').indexOf(dict)) : 'Yes');
}

/** By what readers show, where that differs from the field's value. */
export function isOn(widget: Widget): boolean {
  return (valueAt(widget.dict, 'AS') ?? inherited(valueAt, widget.lineage, 'V')) === onStateOf(widget);
}

export function optionsOf({ lineage }: Widget): FieldOption[] {
  return inherited(itemsAt, lineage, 'Opt').map((option) => {
    const [value, label = value] = option instanceof PDFArray ? [option.lookup(0), option.lookup(1)] : [option];
    return { value: textOf(value), label: textOf(label) };
  });
}

/** A state's name is UTF-8, or the index of one of the field's options. */
export function stateOf(widget: Widget): FieldOption {
  const value = isToggle(widget) ? onStateOf(widget).decodeText() : '';
  const option = /^\d+$/.test(value) ? optionsOf(widget)[Number(value)] : undefined;
  const decoded = new TextDecoder().decode(latin1fromString(value));
  return { value, label: option?.label ?? (decoded.includes('\ufffd') ? value : decoded) };
}

/** A text field's text, or a list's chosen options. */
export function textsOf({ lineage }: Widget): string[] {
  const strings = inherited(itemsAt, lineage, 'V').map((value) =>
    value instanceof PDFStream ? PDFHexString.of(toHex(decodeStream(value))) : value,
  );
  return strings.map(textOf).filter(Boolean);
}

export function maxLengthOf({ lineage }: Widget): number | undefined {
  return Math.max(0, inherited(numberAt, lineage, 'MaxLen') ?? 0) || undefined;
}
