import { degrees, PDFName } from 'pdf-lib';
import { expect, test } from 'vitest';
import { outlineText } from '@/engine/marks/lettering';
import { watermarkPdf } from '@/engine/marks/watermark';
import { withPdfium } from '@/engine/pdfium/document';
import { drawPage } from '@/engine/render/draw-page';
import { cornerPng, countChanged, edgesOf, findInk, gapBetween, RED } from '../../support/ink';
import { makeForm } from '../../support/make-form';
import { makePdf } from '../../support/make-pdf';
import { pagePixels, pageTexts, readPdf } from '../../support/read-pdf';

const STYLE = { opacity: 1, rotationDeg: 0, position: 'c', fontSize: 60, color: '#FF0000' };

async function mark(bytes, { text = 'DRAFT', content = { text, look: 'watermark' }, pageRange, ...style } = {}) {
  return (await watermarkPdf({ source: { bytes }, content, style: { ...STYLE, ...style }, pageRange })).bytes;
}

test.each(['GİZLİ', 'ЧЕРНОВИК', 'AVATAR -> 1', 'Cafe\u0301'])(
  '"%s" is real text, as large as its outline',
  async (text) => {
    const bytes = await mark(await makePdf(), { text });
    expect(pageTexts(bytes)[0]).toContain(text.normalize());
    const outline = await outlineText({ text, look: 'watermark' });
    const [across, down] = [outline.width * 0.03, outline.height * 0.03];
    const expected = [297.5 - across, 421 - down, 297.5 + across, 421 + down];
    expect(gapBetween(edgesOf(pagePixels(bytes), RED), expected)).toBeLessThan(1);
  },
);

test('a logo is upright in the same corner of pages of mixed sizes and turns', async () => {
  const change = (doc) =>
    [
      [500, 700, 0],
      [900, 500, 90],
      [500, 500, 180],
      [500, 1200, 270],
    ].forEach(([width, height, angle]) => doc.addPage([width, height]).setRotation(degrees(angle)));
  const bytes = await mark(await makePdf({ pages: 0, change }), {
    content: { logo: cornerPng() },
    position: 'tl',
    fontSize: 50,
  });
  for (const page of [1, 2, 3, 4]) {
    expect(gapBetween(edgesOf(pagePixels(bytes, page), RED), [20, 20, 120, 70])).toBeLessThanOrEqual(1);
  }
});

test.each([
  ['text', { text: 'DRAFT', look: 'watermark' }],
  ['a stamp', { text: 'DRAFT', look: 'stamp' }],
  ['a logo', { logo: cornerPng() }],
])('%s has its opacity in both readers', async (_, content) => {
  const bytes = await mark(await makePdf(), { content, opacity: 0.4 });
  for (const pixels of [pagePixels(bytes), await withPdfium({ bytes }, (document) => drawPage(document, 1, 595))]) {
    expect(Math.abs(findInk(pixels, RED).strongest - 0.4 * 255)).toBeLessThan(3);
  }
});

test.each([false, true])(
  'white fields neither hide a mark nor double it, and stay fields (left to readers: %s)',
  async (isLeft) => {
    const style = { position: 'tiled', fontSize: 20, opacity: 0.4, rotationDeg: 30 };
    const form = await makeForm((doc, fields) => {
      ['Reference', 'Days'].forEach((name) => fields.removeField(fields.getField(name)));
      fields.acroForm.dict.set(PDFName.of('NeedAppearances'), doc.context.obj(isLeft));
    });
    const [withFields, without] = [await mark(form, style), await mark(await makePdf({ marker: 'Form' }), style)];
    expect(countChanged(pagePixels(withFields), pagePixels(without), { tolerance: 40 })).toBe(0);
    expect(readPdf(withFields).loadPage(0).getWidgets().length).toBeGreaterThanOrEqual(7);
  },
);

test('a page in overlapping ranges is marked once, and the others not at all', async () => {
  const bytes = await mark(await makePdf({ pages: 3 }), { pageRange: '2-3, 2', opacity: 0.4 });
  const strengths = [1, 2, 3].map((page) => findInk(pagePixels(bytes, page), RED)?.strongest);
  expect(strengths).toEqual([undefined, strengths[2], expect.closeTo(102, -1)]);
});

test.each(['c', 'tiled'])('text at "%s" adds at most 100 KB to 500 pages, each of its own size', async (position) => {
  const change = (doc) => doc.getPages().forEach((page, index) => page.setSize(560 + index / 7, 800 + index / 9));
  const original = await makePdf({ pages: 500, change });
  const bytes = await mark(original, { position, fontSize: 24, rotationDeg: 45 });
  expect(bytes.length - original.length).toBeLessThan(100_000);
  expect(pageTexts(bytes)[499]).toContain('DRAFT');
});

test.each([
  [{ text: '机密 A 机' }, { code: 'missingCharacters', details: { characters: '机 密' } }],
  [{ text: ' \u200b ' }, { code: 'emptyText' }],
  [{ pageRange: '2' }, { code: 'invalidPages' }],
])('%j is refused', async (fault, failure) => {
  await expect(mark(await makePdf(), fault)).rejects.toMatchObject(failure);
});
