import { PDFName, PDFNumber } from 'pdf-lib';
import { expect, test } from 'vitest';
import { findToRedact } from '@/engine/redact/find-marks';
import { redactPdf } from '@/engine/redact/redact';
import { listPages } from '@/features/redact/page-list';
import { encryptPdf, makePdf } from '../../support/make-pdf';
import { holdsText, pagePixels, pageTexts, readPdf } from '../../support/read-pdf';
import { leakyPdf, NUMBER } from './leaky-pdf';

const redact = (bytes, marks, password) => redactPdf({ source: { bytes, password }, boxes: [], phrases: [], ...marks });

/** The mean brightness within a box in points, from 0 to 255. */
function brightness({ data, width }, [left, top, right, bottom]) {
  const values = [];
  for (let y = Math.ceil(top); y < bottom - 1; y++) {
    for (let x = Math.ceil(left); x < right - 1; x++) values.push(data[(y * width + x) * 3]);
  }
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** Where the other reader finds a word, less the room above and below its letters. */
function boxesOf(bytes, page, word) {
  return readPdf(bytes)
    .loadPage(page - 1)
    .search(word)
    .map(([quad]) => {
      const [xs, ys] = [0, 1].map((axis) => quad.filter((_, index) => index % 2 === axis));
      return [Math.min(...xs) + 5, Math.min(...ys) + 5, Math.max(...xs) - 5, Math.max(...ys) - 5];
    });
}

test.each([0, 90, 180, 270])(
  'a number goes from the text, the objects and the pixels of a cropped page turned %i°',
  async (rotate) => {
    const original = await leakyPdf({ rotate });
    const { bytes, facts } = await redact(original, { phrases: ['492977315508'] });

    expect(pageTexts(bytes)).toEqual(['', '', 'Page 3']);
    expect([holdsText(original, '7731'), holdsText(bytes, '7731')]).toEqual([true, false]);
    expect(facts.title).toBe('Statement █');

    const [before, after] = [pagePixels(original), pagePixels(bytes)];
    expect([after.width, after.height]).toEqual([before.width, before.height]);
    const digits = NUMBER.split(' ').flatMap((group) => boxesOf(original, 1, group));
    expect(digits.map((box) => brightness(after, box))).toEqual([0, 0, 0, 0, 0, 0]);
    const [neighbour] = boxesOf(original, 1, 'Account');
    expect(Math.abs(brightness(after, neighbour) - brightness(before, neighbour))).toBeLessThan(20);
    expect(brightness(pagePixels(bytes, 2), [60, 218, 260, 242])).toBe(0);
  },
);

test('other pages, their comments and the bookmarks stay', async () => {
  const original = await leakyPdf();
  const { bytes } = await redact(original, { phrases: [NUMBER] });
  expect(pagePixels(bytes, 3).data.equals(pagePixels(original, 3).data)).toBe(true);
  expect(readPdf(bytes).loadOutline()).toMatchObject([{ title: 'Account █', page: 0 }]);
  expect(readPdf(bytes).loadPage(2).getAnnotations()[0].getContents()).toBe('Check █ again');
});

test('a drawn box takes the whole page’s text and tags with it, and only that page’s', async () => {
  const { bytes } = await redact(await leakyPdf(), {
    boxes: [{ page: 1, rects: [{ x: 0.5, y: 0.5, width: 0.25, height: 0.25 }] }],
  });
  expect(pageTexts(bytes).map((text) => text.slice(0, 6))).toEqual(['', 'Page 2', 'Page 3']);
  expect(
    ['Friday', 'Salary chart', 'ledger.csv', 'app.alert', '<data>', 'Card '].filter((text) => holdsText(bytes, text)),
  ).toEqual(['Card ']);
  expect(brightness(pagePixels(bytes), [271, 381, 405, 570])).toBe(0);
  expect(brightness(pagePixels(bytes), [407, 380, 500, 570])).toBe(255);
});

test('a phrase that only a stamp shows, or that is cropped out of sight, is found too', async () => {
  const original = await makePdf({
    pages: 3,
    change(doc, font) {
      const [stamped, cropped] = doc.getPages();
      const N = doc.context.stream('BT /F 12 Tf 2 5 Td (Zebra) Tj ET', {
        Subtype: 'Form',
        BBox: [0, 0, 80, 20],
        Resources: { Font: { F: font.ref } },
      });
      stamped.node.addAnnot(
        doc.context.register(
          doc.context.obj({ Subtype: 'Stamp', Rect: [100, 100, 180, 120], AP: { N: doc.context.register(N) } }),
        ),
      );
      cropped.drawText('Zebra', { x: 10, y: 10, size: 12, font });
      cropped.setCropBox(0, 100, 595, 742);
    },
  });
  const { bytes } = await redact(original, { phrases: ['ZEBRA'] });
  expect(pageTexts(bytes)).toEqual(['', '', 'Page 3']);
  expect(holdsText(bytes, 'Zebra')).toBe(false);
  expect(brightness(pagePixels(bytes), [102, 728, 133, 738])).toBe(0);
});

test('a page that the viewer never showed is not in the copy', async () => {
  const original = await makePdf({
    pages: 2,
    change: ({ catalog }) => catalog.Pages().set(PDFName.of('Count'), PDFNumber.of(1)),
  });
  const { bytes } = await redact(original, { phrases: ['Page 1'] });
  expect(pageTexts(bytes)).toEqual(['']);
  expect(holdsText(bytes, 'Page 2')).toBe(false);
});

test('the copy of a protected file is protected', async () => {
  const locked = encryptPdf(await leakyPdf(), { password: 'secret12' });
  const { bytes, facts } = await redact(locked, { phrases: [NUMBER] }, 'secret12');
  expect(facts.needsPassword).toBe(true);
  expect(holdsText(bytes, '7731', 'secret12')).toBe(false);
});

test('a phrase that is nowhere saves nothing, and one in the metadata alone changes no page', async () => {
  const original = await makePdf({ change: (doc) => doc.setAuthor('Gizli Müşteri') });
  await expect(redact(original, { phrases: ['absent'] })).rejects.toMatchObject({ code: 'nothingToRedact' });
  const { bytes, facts } = await redact(original, { phrases: ['GİZLİ'] });
  expect([facts.author, ...pageTexts(bytes)]).toEqual(['█ Müşteri', 'Page 1']);
});

test('pages with no text to search are named', async () => {
  const bytes = await makePdf({ pages: 2, change: (doc) => [0, 2, 3, 4].forEach((index) => doc.insertPage(index)) });
  const { pagesWithoutText } = await findToRedact({ source: { bytes }, phrases: ['page'] });
  expect(listPages(pagesWithoutText)).toBe('1, 3–5');
});
