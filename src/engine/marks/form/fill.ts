import { PDFHexString, type PDFDocument, type PDFObject } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import type { FieldOption, FieldValue, FormField } from '@/domain/form';
import { acroFormOf } from '@/engine/pdf/fields';
import { keyOf, valueAt } from '@/engine/pdf/objects';
import { drawFields } from './appearances';
import { formOf } from './read';
import { isToggle, OFF, onStateOf, widgetsOf, type Widget } from './widgets';

/** A field's full name and its new value. An option may be given by its label, and a tick as true or false. */
export type FieldEntry = [name: string, value: FieldValue | boolean];

function optionFor(options: FieldOption[], text: string): string | undefined {
  return (options.find(({ value }) => value === text) ?? options.find(({ label }) => label === text))?.value;
}

/** Undefined if the field cannot take it. */
function accepted(field: FormField, given: string | boolean): string | undefined {
  const states = field.boxes.map(({ state }) => state);
  if (isToggle(field)) return typeof given === 'string' ? optionFor(states, given) : states[0].value;
  if (typeof given !== 'string') return undefined;
  if (field.kind === 'list') return optionFor(field.options, given) ?? (field.takesOwnText ? given : undefined);
  const text = given.normalize('NFC');
  return field.kind === 'text' && Array.from(text).length <= (field.maxLength ?? Infinity) ? text : undefined;
}

function checkedValues(field: FormField | undefined, [name, value]: FieldEntry): string[] {
  const given = [value].flat().filter(Boolean);
  const values = field ? given.flatMap((each) => accepted(field, each) ?? []) : [];
  const isTooMany = given.length > 1 && !field?.takesSeveral;
  if (!field || field.isReadOnly || isTooMany || values.length < given.length) {
    throw new AppError('invalidFieldValue', { field: field?.label ?? name });
  }
  return values;
}

function store({ dict, lineage }: Widget, value: PDFObject): void {
  const field = lineage.find((each) => valueAt(each, 'T')) ?? dict;
  // Readers prefer the rich text and the indices of an old value to a new plain one.
  for (const stale of ['V', 'RV', 'I']) [dict, field].forEach((holder) => holder.delete(keyOf(stale)));
  field.set(keyOf('V'), value);
}

function setValues(doc: PDFDocument, widgets: Widget[], values: string[]): void {
  const state = widgets.map(onStateOf).find((each) => each.decodeText() === values[0]) ?? OFF;
  const texts = values.map((value) => PDFHexString.fromText(value));
  const text = texts.length > 1 ? doc.context.obj(texts) : (texts[0] ?? PDFHexString.of(''));
  for (const widget of widgets) {
    store(widget, isToggle(widget) ? state : text);
    if (isToggle(widget)) widget.dict.set(keyOf('AS'), onStateOf(widget) === state ? state : OFF);
  }
}

/** Sets the values, and leaves every field with an appearance that all readers show as it is. */
export async function fillForm(
  doc: PDFDocument,
  entries: FieldEntry[],
  { mustDrawAll }: { mustDrawAll: boolean },
): Promise<void> {
  const widgets = widgetsOf(doc);
  const { fields, isXfaOnly } = formOf(doc, widgets);
  if (isXfaOnly && entries.length > 0) throw new AppError('xfaOnlyForm');
  const changed = entries.flatMap((entry) => {
    const isNamed = ({ name }: { name: string }): boolean => name === entry[0];
    const named = widgets.filter(isNamed);
    setValues(doc, named, checkedValues(fields.find(isNamed), entry));
    return named;
  });
  await drawFields(doc, widgets, { changed: new Set(changed), mustDrawAll });
  // Adobe's readers would show the XFA form, with its old values and none of the marks.
  acroFormOf(doc)?.delete(keyOf('XFA'));
  doc.catalog.delete(keyOf('NeedsRendering'));
  // These rights are signed over the old bytes. Once they fail, Adobe Reader locks the form.
  doc.catalog.delete(keyOf('Perms'));
}
