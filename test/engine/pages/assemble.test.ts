import fc from 'fast-check';
import { zlibSync } from 'fflate';
import { PDFString } from 'pdf-lib';
import { expect, test } from 'vitest';
import { organizePdf } from '@/engine/pages/tools';
import { makeBook, MARKED_PARTS, markOf } from '../../support/make-book';
import { makePdf } from '../../support/make-pdf';
import { decodedObjects, holdsText, pagePixels, pageTexts, readPdf } from '../../support/read-pdf';
import { bookmarksOf, catalogOf, itemsOf, linksOf, perPage, valuesOf } from './read-parts';

const text = PDFString.of;
const book = await makeBook({ pages: 5 });

async function keep(bytes, pages, turn) {
  return (await organizePdf({ source: { bytes }, order: pages.map((page) => ({ page, turn })) })).bytes;
}

test('any order of any pages gives exactly those pages, all that is theirs, and nothing of the others', async () => {
  const pictures = [1, 2, 3, 4, 5].map((page) => pagePixels(book, page).data);
  const orders = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 7 });
  const holdsJustThose = fc.asyncProperty(orders, async (order) => {
    const bytes = await keep(book, order);
    expect(readPdf(bytes).countPages()).toBe(order.length);
    order.forEach((page, index) => expect(pagePixels(bytes, index + 1).data.equals(pictures[page - 1])).toBe(true));
    const found = new Set(decodedObjects(bytes).match(/Leaf\dx[A-Za-z]+/g));
    expect(found).toEqual(new Set(order.flatMap((page) => MARKED_PARTS.map((part) => markOf(page) + part))));
    for (const page of [1, 2, 3, 4, 5]) expect(holdsText(bytes, markOf(page))).toBe(order.includes(page));
    const placesOf = (pages) => pages.map((page) => order.indexOf(page) + 1).filter(Boolean);
    expect(linksOf(bytes)).toEqual(order.map((page) => placesOf([(page % 5) + 1, 1])));
  });
  await fc.assert(holdsJustThose, { seed: 4, numRuns: 40 });
});

test('bookmarks follow their pages, and move up when their parent’s page is dropped', async () => {
  expect(bookmarksOf(await keep(book, [3, 1]))).toEqual(['Leaf1xBookmark 2', '-Leaf3xBookmark 1']);
  expect(bookmarksOf(await keep(book, [4, 2]))).toEqual(['Leaf2xBookmark 2', 'Leaf4xBookmark 1']);
});

test('labels, the language and reading order follow the pages, and each page leads back to its tag', async () => {
  const bytes = await keep(book, [4, 2]);
  const structure = catalogOf(bytes).get('StructTreeRoot');
  const parents = itemsOf(structure.get('ParentTree', 'Nums'));
  const tagOf = (page) =>
    parents[
      parents.findIndex(
        (key) => key.isNumber() && key.asNumber() === page.getObject().get('StructParents').asNumber(),
      ) + 1
    ].get(0);
  expect(perPage(bytes, (page) => page.getLabel())).toEqual(['Leaf4xLabel', 'Leaf2xLabel']);
  expect(catalogOf(bytes).get('Lang').asString()).toBe('tr');
  expect(itemsOf(structure.get('K', 0, 'K')).map((tag) => tag.get('Alt').asString())).toEqual([
    'Leaf4xAlt',
    'Leaf2xAlt',
  ]);
  expect(perPage(bytes, (page) => tagOf(page).get('Alt').asString())).toEqual(['Leaf4xAlt', 'Leaf2xAlt']);
});

test('a page that is chosen twice has comments and fields of its own each time', async () => {
  const bytes = await keep(book, [2, 2]);
  expect(valuesOf(bytes)).toEqual({ 'group.f2': 'Leaf2xValue', 'group_2.f2': 'Leaf2xValue' });
  const notes = perPage(bytes, (page) => {
    const [, , note, popup, reply] = itemsOf(page.getObject().get('Annots'));
    expect([popup.get('Parent').asIndirect(), reply.get('IRT').asIndirect()]).toEqual([
      note.asIndirect(),
      note.asIndirect(),
    ]);
    return note.asIndirect();
  });
  expect(new Set(notes).size).toBe(2);
});

test('a turn adds to the one that a page inherits', async () => {
  const turned = await makeBook({ change: ({ doc, set }) => set({ Rotate: 270 }, doc.catalog.Pages()) });
  expect(
    readPdf(await keep(turned, [1], 180))
      .findPage(0)
      .get('Rotate')
      .asNumber(),
  ).toBe(90);
});

const HIDING_PLACES = {
  'a radio button that was chosen on it': ({ context, add, stream, set, pages }) => {
    const Parent = context.nextRef();
    const Kids = ['No', 'Hush'].map((state) =>
      add({ Subtype: 'Widget', Rect: [0, 0, 9, 9], Parent, AP: { N: { [state]: stream('') } } }),
    );
    context.assign(
      Parent,
      context.obj({ FT: 'Btn', T: text('choice'), V: 'Hush', Opt: [text('No'), text('Hush')], Kids }),
    );
    Kids.forEach((kid, index) => set({ Annots: [kid] }, pages[index]));
    set({ AcroForm: { Fields: [Parent] } });
  },
  'a field that a kept button resets': ({ add, set, pages, widgets }) => {
    set({ V: text('Hush') }, widgets[1]);
    set({ A: add({ S: 'ResetForm', Fields: [widgets[1]], Next: { S: 'GoTo', D: [pages[1], 'Fit'] } }) }, widgets[0]);
  },
  'its comment, whose pop-up is on a kept page': ({ add, set, pages }) => {
    const note = add({ Subtype: 'Text', Rect: [0, 0, 9, 9], Contents: text('Hush') });
    set({ Annots: [note] }, pages[1]);
    set({ Annots: [add({ Subtype: 'Popup', Rect: [0, 0, 9, 9], Parent: note, Contents: text('Hush') })] }, pages[0]);
  },
  'an editor’s private data': ({ stream, set, pages }) =>
    set({ PieceInfo: { Illustrator: { Private: stream('Hush') } } }, pages[0]),
  'its picture in the XMP': ({ stream, set }) =>
    set({
      Metadata: stream(
        '<r:RDF xmlns:r="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><r:Description><Thumbnails xmlns="http://ns.adobe.com/xap/1.0/">Hush</Thumbnails></r:Description></r:RDF>',
      ),
    }),
  'the attached file that the PDF was made from': ({ doc }) =>
    doc.attach(new TextEncoder().encode('Hush'), 'a.odt', { afRelationship: 'Source' }),
  'the heading over its layer': ({ set, layers }) =>
    set({ OCProperties: { OCGs: layers, D: { Order: [layers[0], [text('Hush'), layers[1]]] } } }),
};

test.each(Object.keys(HIDING_PLACES))('a dropped page does not stay through %s', async (place) => {
  const bytes = await makeBook({ pages: 2, change: HIDING_PLACES[place] });
  expect(holdsText(await keep(bytes, [2, 1]), 'Hush')).toBe(true);
  expect(holdsText(await keep(bytes, [1]), 'Hush')).toBe(false);
});

test('a page whose instructions break off keeps what it draws before that', async () => {
  const sound = zlibSync(new TextEncoder().encode(`/Form#201 Do ${' '.repeat(70_000)}`), { level: 0 });
  const broken = sound.fill(0xff, 65_500);
  const bytes = await makeBook({
    change: ({ context, set, pages }) =>
      set({ Contents: context.register(context.stream(broken, { Filter: 'FlateDecode' })) }, pages[0]),
  });
  expect(pageTexts(await keep(bytes, [1]))[0]).toContain('Leaf1xNested');
});

test('cycles among bookmarks, fields, tags, names and forms end', async () => {
  const bytes = await makeBook({
    change({ context, set, group, pages, widgets, shared, resources, stream }) {
      const loop = context.nextRef();
      context.assign(
        loop,
        context.obj({ First: loop, Next: loop, Kids: [loop], K: [loop], S: 'P', Title: text('Loop') }),
      );
      set({ Outlines: loop, StructTreeRoot: { K: loop, ParentTree: loop }, Names: { Dests: loop }, PageLabels: loop });
      set({ Parent: widgets[0], Kids: [group, ...widgets] }, group);
      set(
        { XObject: { Self: stream('/Self Do', { Subtype: 'Form', BBox: [0, 0, 9, 9], Resources: shared }) } },
        resources,
      );
      set({ Contents: stream('/Self Do') }, pages[0]);
    },
  });
  expect(readPdf(await keep(bytes, [1])).countPages()).toBe(1);
});

test.each([[[]], [[0]], [[3]], [[1.5]]])('the pages %j of 2 are refused', async (pages) => {
  await expect(keep(await makePdf({ pages: 2 }), pages)).rejects.toMatchObject({ code: 'invalidPages' });
});

test('a form that exists only as XFA is refused, and not emptied', async () => {
  const bytes = await makeBook({ change: ({ set }) => set({ NeedsRendering: true }) });
  await expect(keep(bytes, [1])).rejects.toMatchObject({ code: 'xfaOnlyForm' });
});
