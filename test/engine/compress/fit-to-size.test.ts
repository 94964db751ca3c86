import { beforeAll, expect, test } from 'vitest';
import { fitToSize } from '@/engine/compress/operations';
import { encryptPdf, makePdf } from '../../support/make-pdf';
import { makeScan, photographPage } from '../../support/make-scan';
import { pagePixels, readPdf } from '../../support/read-pdf';
import { flateImage, grainy, pdfWith } from './pictures';

const fit = async (bytes, maxBytes, source) => (await fitToSize({ source: { bytes, ...source }, maxBytes })).bytes;

function imageWidth(bytes, page) {
  let width;
  readPdf(bytes)
    .findPage(page - 1)
    .get('Resources', 'XObject')
    .forEach((image) => (width = image.get('Width').asNumber()));
  return width;
}

const dpiOf = (bytes, page = 1) => (imageWidth(bytes, page) * 72) / 595;

/** Ink that has turned to paper and paper to ink, as a share of the ink. An illegible copy at 72 DPI has 0.19. */
function inkErrors(before, after, page) {
  const [want, got] = [before, after].map((pdf) => pagePixels(pdf, page, { dpi: 150 }).data);
  let [ink, errors] = [0, 0];
  for (let at = 1; at < want.length; at += 3) {
    if (want[at] < 100) ink++;
    if ((want[at] < 100 && got[at] > 170) || (want[at] > 190 && got[at] < 120)) errors++;
  }
  return errors / ink;
}

let scan;
beforeAll(async () => void (scan = await makeScan(2, 200)), 120_000);

test('ten 12 MP scanned pages fit in 2 MB, and stay legible', { timeout: 300_000 }, async () => {
  const large = await makeScan(10, 352);
  const fitted = await fit(large, 2_000_000);
  expect(fitted.length).toBeLessThanOrEqual(2_000_000);
  expect(fitted.length).toBeGreaterThan(1_900_000);
  for (let page = 1; page <= 10; page++) expect(dpiOf(fitted, page)).toBeGreaterThan(140);
  for (const page of [1, 10]) expect(inkErrors(large, fitted, page)).toBeLessThan(0.04);
});

test.each([0.99, 0.6, 0.25])('a limit of %d of the size is met, and mostly used', async (share) => {
  const maxBytes = Math.floor(scan.length * share);
  const { length } = await fit(scan, maxBytes);
  expect(length).toBeLessThanOrEqual(maxBytes);
  expect(length).toBeGreaterThan(maxBytes * 0.88);
});

test('a limit that cannot be met gives the legible floor, whose own size can then be met', async () => {
  const smallest = await fit(scan, 20_000);
  expect([dpiOf(smallest, 1), dpiOf(smallest, 2)].map(Math.round)).toEqual([120, 120]);
  expect((await fit(scan, smallest.length + 20)).length).toBeLessThanOrEqual(smallest.length + 20);
});

test('a page sized by its pixels, or a tiny one, has the floor of an A4 page', async () => {
  const jpeg = await photographPage(1, 200);
  for (const [width, height] of [
    [1653, 2339],
    [119, 168.4],
  ]) {
    const change = async (doc) => doc.getPage(0).drawImage(await doc.embedJpg(jpeg), { width, height });
    expect(imageWidth(await fit(await makePdf({ size: [width, height], change }), 1), 1)).toBeCloseTo(992, -1);
  }
});

test('the limit holds for the protected file, which keeps its password unless told not to', async () => {
  const locked = encryptPdf(scan, { password: 'secret12' });
  const fitted = await fit(locked, 400_000, { password: 'secret12' });
  expect(fitted.length).toBeLessThanOrEqual(400_000);
  expect(() => readPdf(fitted)).toThrow('password');
  expect(readPdf(fitted, 'secret12').countPages()).toBe(2);
  expect(readPdf(await fit(locked, 400_000, { password: 'secret12', dropProtection: true })).needsPassword()).toBe(
    false,
  );
});

test('a file that fits comes back as it is, and one that cannot shrink is refused', async () => {
  const tight = await fit(
    await makePdf({ change: (doc) => doc.context.register(doc.context.stream('unused '.repeat(999))) }),
    1,
  );
  expect(await fit(tight, tight.length)).toEqual(tight);
  await expect(fit(tight, 100)).rejects.toMatchObject({ code: 'cannotFit' });
});

test('repeated and unpacked streams give way before any picture loses a pixel', async () => {
  const bytes = await pdfWith((context) => {
    const masked = (alpha) =>
      flateImage(context, grainy(), { SMask: flateImage(context, () => [alpha], { ColorSpace: 'DeviceGray' }) });
    const drawing = context.stream(`${'0 0 1 rg '.repeat(60_000)}0 0 0.5 0.5 re f`, {
      Subtype: 'Form',
      BBox: [0, 0, 1, 1],
    });
    return [[masked(255)], [masked(255)], [masked(255)], [masked(90)], [context.register(drawing)]];
  }, 5);
  const fitted = await fit(bytes, bytes.length * 0.5);
  expect(fitted.length).toBeLessThan(bytes.length * 0.5);
  for (let page = 1; page <= 5; page++)
    expect(pagePixels(fitted, page).data.equals(pagePixels(bytes, page).data)).toBe(true);
});
