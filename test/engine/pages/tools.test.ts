import { PDFString } from 'pdf-lib';
import { describe, expect, test } from 'vitest';
import { joinSources, organizePdf, divideSource } from '@/engine/pages/tools';
import { makeBook } from '../../support/make-book';
import { encryptPdf, makePdf } from '../../support/make-pdf';
import { holdsText, pagePixels, pageTexts, readPdf } from '../../support/read-pdf';
import { bookmarksOf, catalogOf, linksOf, perPage, valuesOf } from './read-parts';

const range = (first, last = first) => ({ first, last });
const attaching = (words) => (doc) => doc.attach(new TextEncoder().encode(words), 'data.txt');

async function merge(...inputs) {
  const sources = inputs.map((input, index) => ({
    name: `Input ${index + 1}`,
    ...(input.bytes ? input : { bytes: input }),
  }));
  return (await joinSources({ sources })).bytes;
}

describe('merge', async () => {
  const first = await makeBook({ pages: 2, marker: 'One' });
  const plain = await makePdf();

  test('links and bookmarks stay within their own document, though its names are the same', async () => {
    const bytes = await merge(first, first);
    expect(linksOf(bytes).join(' ')).toBe('2,1 1,1 4,3 3,3');
    expect(bookmarksOf(bytes)).toEqual(['One1xBookmark 1', '-One2xBookmark 2', 'One1xBookmark 3', '-One2xBookmark 4']);
  });

  test('forms with the same names keep their own values, fonts and Reset buttons', async () => {
    const second = await makeBook({
      pages: 1,
      marker: 'Two',
      change({ set, group, widgets }) {
        const F1 = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Courier' };
        set({ AcroForm: { Fields: [group], DA: PDFString.of('/F1 9 Tf'), DR: { Font: { F1 } } } });
        set({ A: { S: 'ResetForm', Fields: [PDFString.of('group.f1')] } }, widgets[0]);
      },
    });
    const bytes = await merge(first, second);
    expect(valuesOf(bytes)).toEqual({ 'group.f1': 'One1xValue', 'group.f2': 'One2xValue', 'group_2.f1': 'Two1xValue' });
    const widgets = perPage(bytes, (page) => page.getWidgets()[0].getObject());
    const fontOf = (widget) =>
      catalogOf(bytes).get('AcroForm', 'DR', 'Font', widget.getInheritable('DA').asString().match(/\w+/)[0]);
    expect(fontOf(widgets[2]).get('BaseFont').asName()).toBe('Courier');
    expect(widgets[2].get('A', 'Fields', 0).asString()).toBe('group_2.f1');
  });

  test('a form that asks to be redrawn does not have the other one redrawn too', async () => {
    const change = ({ set, group }) => set({ AcroForm: { Fields: [group], NeedAppearances: true } });
    const bytes = await merge(first, await makeBook({ pages: 1, marker: 'Two', change }));
    const shown = perPage(
      bytes,
      (page) =>
        page
          .toDisplayList(true)
          .toStructuredText()
          .asText()
          .match(/Look|Value/)[0],
    );
    expect(shown).toEqual(['Look', 'Look', 'Value']);
    expect(holdsText(bytes, 'NeedAppearances')).toBe(false);
  });

  test('layers stay shown or hidden, whichever way each input says so', async () => {
    const second = await makeBook({
      pages: 2,
      change: ({ set, layers }) => set({ OCProperties: { OCGs: layers, D: { BaseState: 'OFF', ON: [layers[0]] } } }),
    });
    const bytes = await merge(first, second);
    const isLayerShown = (page) => pagePixels(bytes, page).data[(355 * 300 + 225) * 3] === 0;
    expect([1, 2, 3, 4].map(isLayerShown)).toEqual([false, true, true, false]);
  });

  test('pages without labels are numbered by their place, and attachments of one name both stay', async () => {
    const bytes = await merge(
      await makePdf({ change: attaching('a') }),
      first,
      await makePdf({ change: attaching('b') }),
    );
    expect(perPage(bytes, (page) => page.getLabel())).toEqual(['1', 'One1xLabel', 'One2xLabel', '4']);
    expect(Object.keys(readPdf(bytes).getEmbeddedFiles())).toEqual(['data.txt', 'data.txt (2)']);
  });

  test('protection comes from the first input with a password, or else the first restricted one', async () => {
    const restricted = encryptPdf(plain);
    const locked = (password) => ({ bytes: encryptPdf(plain, { password, permissions: -4 }), password });
    const bytes = await merge(restricted, locked('first'), locked('second'));
    expect(() => readPdf(bytes, 'second')).toThrow('password');
    expect(readPdf(bytes, 'first').hasPermission('copy')).toBe(true);
    expect(readPdf(await merge(plain, restricted)).hasPermission('copy')).toBe(false);
    expect(pageTexts(await merge(plain, { ...locked('first'), dropProtection: true }))).toHaveLength(2);
  });

  test('a failure names its input', async () => {
    const locked = encryptPdf(plain, { password: 'secret12' });
    await expect(merge(plain, locked)).rejects.toMatchObject({
      code: 'passwordRequired',
      details: { name: 'Input 2' },
    });
    await expect(merge(plain.slice(0, 99), plain)).rejects.toMatchObject({
      code: 'damagedPdf',
      details: { name: 'Input 1' },
    });
  });

  test('it takes 2 to 50 documents and 500 pages', async () => {
    const ten = await makePdf({ pages: 10 });
    expect(readPdf(await merge(...Array(50).fill(ten))).countPages()).toBe(500);
    for (const inputs of [[plain], Array(51).fill(plain), [await makePdf({ pages: 500 }), plain]]) {
      await expect(merge(...inputs)).rejects.toMatchObject({ code: 'mergeLimit' });
    }
  });
});

describe('split', () => {
  test('each file has its own pages alone, and the input’s password', async () => {
    const password = 'secret12';
    const source = { bytes: encryptPdf(await makeBook(), { password }), password };
    const saved = await divideSource({ source, files: [[range(1, 2)], [range(2, 3)], [range(4), range(1)]] });
    const held = saved.map(({ bytes }) => [1, 2, 3, 4].filter((page) => holdsText(bytes, `Leaf${page}x`, password)));
    expect(held.join(' ')).toBe('1,2 2,3 1,4');
    expect(pageTexts(saved[2].bytes, password)[0]).toContain('Leaf4xText');
    expect(() => readPdf(saved[1].bytes)).toThrow('password');
  });

  test('the document’s attachments stay behind, where Organize keeps them', async () => {
    const source = { bytes: await makePdf({ pages: 2, change: attaching('Figures') }) };
    const [extracted] = await divideSource({ source, files: [[range(1)]] });
    expect(holdsText(extracted.bytes, 'Figures')).toBe(false);
    expect(holdsText((await organizePdf({ source, order: [{ page: 1 }] })).bytes, 'Figures')).toBe(true);
  });

  test('one wrong range refuses the whole split, however long it is', async () => {
    const splitting = divideSource({ source: { bytes: await makePdf() }, files: [[range(1)], [range(1, 1e12)]] });
    await expect(splitting).rejects.toMatchObject({ code: 'invalidPages' });
  });
});
