import { degrees, PDFHexString, PDFName } from 'pdf-lib';
import { expect, test } from 'vitest';
import { readForm } from '@/engine/marks/form/read';
import { signPdf } from '@/engine/marks/sign';
import { countChanged } from '../../support/ink';
import { makeForm } from '../../support/make-form';
import { makePdf } from '../../support/make-pdf';
import { holdsText, pagePixels, pageTexts, readPdf } from '../../support/read-pdf';

const VALUES = {
  'person.Name': 'Işık Жук',
  Address: 'A street with a name that is too long for one line\nİzmir',
  Code: '7Ж2',
  Agree: true,
  Plan: 'Yearly',
  City: 'Berlin',
  Days: ['Monday', 'Friday'],
};

async function fill(bytes, values, options) {
  return (await signPdf({ source: { bytes }, placements: [], fields: Object.entries(values), ...options })).bytes;
}

const fieldsOf = async (bytes) =>
  Object.fromEntries((await readForm({ source: { bytes } })).fields.map((field) => [field.name, field]));
const widgetOf = (form, name) => form.getField(name).acroField.getWidgets()[0].dict;
const put = (dict, key, value) => dict.set(PDFName.of(key), dict.context.obj(value));

/** Left, top, right and bottom on the displayed page. */
function boundsOf(bytes, text) {
  const [[quad]] = readPdf(bytes).loadPage(0).search(text);
  return [quad[0], quad[1], quad[6], quad[7]];
}

test('each kind of field is read, with its place on the displayed page', async () => {
  expect(await fieldsOf(await makeForm((doc) => doc.getPage(0).setRotation(degrees(90))))).toMatchObject({
    'person.Name': { kind: 'text', label: 'Name', boxes: [{ page: 1, x: 680, y: 60, width: 24, height: 200 }] },
    Address: { isMultiline: true },
    Code: { maxLength: 5 },
    Reference: { isReadOnly: true, value: 'REF-204' },
    Agree: { kind: 'check', value: '' },
    Plan: { kind: 'radio', boxes: [{ state: { label: 'Monthly' } }, { state: { label: 'Yearly' } }] },
    City: { kind: 'list', takesSeveral: false, options: [{ label: 'Ankara' }, { label: 'Berlin' }] },
    Days: { takesSeveral: true, value: [] },
  });
});

test('kept fields hold their values for other readers, and can be emptied again', async () => {
  const filled = await fill(await makeForm(), VALUES, { keepsFields: true });
  const widgets = readPdf(filled).loadPage(0).getWidgets();
  const { Days, ...single } = VALUES;
  expect(Object.fromEntries(widgets.map((widget) => [widget.getName(), widget.getValue()]))).toMatchObject({
    ...single,
    Agree: 'Yes',
    Plan: '1',
  });
  expect((await fieldsOf(filled)).Days.value).toEqual(Days);

  const nothing = Object.fromEntries(Object.keys(VALUES).map((name) => [name, '']));
  const [emptied, blank] = [await fill(filled, nothing), await fill(await makeForm(), nothing)];
  expect(countChanged(pagePixels(emptied), pagePixels(blank))).toBe(0);
  expect(holdsText(emptied, 'İzmir')).toBe(false);
});

test.each([
  ['has appearances', () => {}],
  ['asks readers for appearances', (_, form) => put(form.acroForm.dict, 'NeedAppearances', true)],
  [
    'has none',
    (_, form) => ['Reference', 'Agree', 'City'].forEach((name) => widgetOf(form, name).delete(PDFName.of('AP'))),
  ],
])('a form that %s looks the same flattened as filled', async (_, change) => {
  const form = await makeForm(change);
  const [filled, flat] = [await fill(form, VALUES, { keepsFields: true }), await fill(form, VALUES)];
  expect(countChanged(pagePixels(flat), pagePixels(filled))).toBe(0);
  expect(countChanged(pagePixels(flat), pagePixels(await fill(form, { ...VALUES, Agree: false })))).toBeGreaterThan(10);
  expect(pageTexts(flat)[0]).toMatch(/Işık Жук.*İzmir.*REF-204.*Berlin\s+Monday\s+Friday/s);
  expect(readPdf(flat).loadPage(0).getWidgets()).toEqual([]);
  expect(holdsText(filled, 'NeedAppearances')).toBe(false);
});

test('a comb has one character in the middle of each cell', async () => {
  const flat = await fill(await makeForm(), { Code: '7Ж9' });
  const middles = [...'7Ж9']
    .map((character) => boundsOf(flat, character))
    .map(([left, , right]) => Math.round((left + right) / 2));
  expect(middles).toEqual([80, 120, 160]);
});

test.each([
  ['person.Name', 162],
  ['Address', 242],
])('text that is too long for %s shrinks until its end shows', async (name, fieldBottom) => {
  const [, , right, bottom] = boundsOf(
    await fill(await makeForm(), { [name]: `${'many words '.repeat(25)}END` }),
    'END',
  );
  expect(right).toBeLessThan(260);
  expect(bottom).toBeLessThan(fieldBottom + 0.5);
});

test.each([
  ['settings', (widget) => put(widget, 'MK', { R: 90 })],
  [
    'old appearance',
    (widget) => {
      put(widget, 'MK', {});
      put(widget, 'AP', { N: widget.context.register(widget.context.stream('', { Matrix: [0, 1, -1, 0, 0, 0] })) });
    },
  ],
])('a field that is turned by its %s reads from left to right on a turned page', async (_, turn) => {
  const form = await makeForm((doc, fields) => {
    doc.getPage(0).setRotation(degrees(90));
    put(widgetOf(fields, 'person.Name'), 'Rect', [300, 100, 324, 300]);
    turn(widgetOf(fields, 'person.Name'));
  });
  const [left, top, right, bottom] = boundsOf(await fill(form, { 'person.Name': 'Upright' }), 'Upright');
  expect([left, (top + bottom) / 2].map(Math.round)).toEqual([102, 312]);
  expect(right).toBeGreaterThan(150);
});

test.each([2, 32])(
  'flattening neither draws nor keeps a field with flag %i, though a tag points at it',
  async (flag) => {
    const form = await makeForm((doc, fields) => {
      const widget = widgetOf(fields, 'Reference');
      put(widget, 'F', flag);
      put(doc.catalog, 'StructTreeRoot', {
        K: { S: 'Form', K: { Type: 'OBJR', Obj: doc.context.getObjectRef(widget) } },
      });
    });
    expect(holdsText(form, 'REF-204')).toBe(true);
    expect(await fieldsOf(form)).not.toHaveProperty('Reference');
    expect(holdsText(await fill(form, VALUES), 'REF-204')).toBe(false);
  },
);

test('a value that cannot be drawn is never flattened away', async () => {
  const form = await makeForm((_, fields) => {
    put(fields.getField('Reference').acroField.dict, 'V', PDFHexString.fromText('東京'));
    widgetOf(fields, 'Reference').delete(PDFName.of('AP'));
  });
  await expect(fill(form, VALUES)).rejects.toMatchObject({ code: 'missingCharacters' });
  expect((await fieldsOf(await fill(form, VALUES, { keepsFields: true }))).Reference.value).toBe('東京');
});

test('XFA beside fields is dropped, and XFA alone is reported', async () => {
  const xfaOf = ({ context }) => context.register(context.stream('<datasets>old value</datasets>'));
  const hybrid = await makeForm((doc, form) => {
    put(form.acroForm.dict, 'XFA', xfaOf(doc));
  });
  expect(holdsText(hybrid, 'old value')).toBe(true);
  expect(holdsText(await fill(hybrid, VALUES, { keepsFields: true }), 'old value')).toBe(false);

  const bytes = await makePdf({ change: (doc) => put(doc.catalog, 'AcroForm', { Fields: [], XFA: xfaOf(doc) }) });
  expect(await readForm({ source: { bytes } })).toEqual({ fields: [], isXfaOnly: true });
  await expect(fill(bytes, { Name: 'A' })).rejects.toMatchObject({ code: 'xfaOnlyForm' });
});

test('a field that is its own ancestor is still filled', async () => {
  const form = await makeForm((_, fields) => {
    const { dict, ref } = fields.getField('Address').acroField;
    put(dict, 'Parent', ref);
  });
  expect(pageTexts(await fill(form, { Address: 'Round' }))[0]).toContain('Round');
});

test.each([
  { Reference: 'new' },
  { Code: '123456' },
  { City: 'Paris' },
  { City: ['Ankara', 'Berlin'] },
  { Plan: 'Weekly' },
  { Address: true },
  { Unknown: 'A' },
])('%j is refused with the field’s name', async (values) => {
  const details = { field: Object.keys(values)[0] };
  await expect(fill(await makeForm(), values)).rejects.toMatchObject({ code: 'invalidFieldValue', details });
});
