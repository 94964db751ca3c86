import { expect, test } from 'vitest';
import { findHiddenData, removeHiddenData } from '@/engine/redact/hidden-data';
import { holdsText, pagePixels, readPdf } from '../../support/read-pdf';
import { leakyPdf } from './leaky-pdf';

const kindsIn = async (bytes) => (await findHiddenData({ source: { bytes } })).map(({ kind }) => kind);

/** Saved as an update, which leaves the first title in the file. */
async function revisedPdf() {
  const pdf = readPdf(await leakyPdf());
  pdf.setMetaData('info:Title', 'Second title');
  const highlight = pdf.loadPage(0).createAnnotation('Square');
  highlight.setRect([30, 130, 300, 170]);
  highlight.setContents('Query this');
  highlight.update();
  return pdf.saveToBuffer('incremental').asUint8Array().slice();
}

test('it lists all that a file carries unseen', async () => {
  expect(await findHiddenData({ source: { bytes: await revisedPdf() } })).toMatchObject([
    { kind: 'metadata', examples: expect.arrayContaining(['Second title']) },
    { kind: 'attachments', count: 1, examples: ['ledger.csv'] },
    { kind: 'scripts', count: 1 },
    { kind: 'xfa' },
    { kind: 'comments', count: 2, examples: expect.arrayContaining(['Query this']) },
    { kind: 'locations', count: 1 },
    { kind: 'thumbnails', count: 1 },
    { kind: 'revisions', count: 1 },
  ]);
});

test('the clean copy has none of it, and looks the same', async () => {
  const original = await revisedPdf();
  const { bytes } = await removeHiddenData({ source: { bytes: original }, kept: [] });
  const hidden = ['Second title', 'ledger.csv', 'app.alert', '<data>', 'Query this', 'The clerk', 'rdf:RDF', '/Thumb'];
  expect(hidden.filter((text) => holdsText(original, text))).toEqual(hidden);
  expect([...hidden, 'Statement'].filter((text) => holdsText(bytes, text))).toEqual([]);
  expect([original, bytes].map((file) => Buffer.from(file).includes('Exif'))).toEqual([true, false]);
  expect(await kindsIn(bytes)).toEqual([]);
  for (const page of [1, 2, 3]) expect(pagePixels(bytes, page).data.equals(pagePixels(original, page).data)).toBe(true);
});

test('what the user keeps stays', async () => {
  const { bytes } = await removeHiddenData({
    source: { bytes: await revisedPdf() },
    kept: ['attachments', 'comments'],
  });
  expect(await kindsIn(bytes)).toEqual(['attachments', 'comments']);
});
