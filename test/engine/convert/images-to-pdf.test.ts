import fc from 'fast-check';
import { expect, test } from 'vitest';
import { imagesToPdf } from '@/engine/convert/operations';
import { decodeImage, encodeJpeg } from '@/engine/images/codecs';
import {
  colorAt,
  distance,
  jpegSegment,
  makeJpeg,
  makePng,
  quarterAt,
  QUARTERS,
  quartersOf,
  SHOWN_QUARTERS,
  withExif,
  withSegments,
} from '../../support/make-image';
import { decodedObjects, pagePixels, readPdf } from '../../support/read-pdf';

const UPRIGHT = [0, 1, 2, 3];
const WHITE = [255, 255, 255];

async function convert(files, options = {}) {
  const images = files.map((bytes, index) => ({ name: `photo ${index + 1}`, bytes }));
  return Buffer.from((await imagesToPdf({ images, pageSize: 'fit', margin: 0, ...options })).bytes);
}

const sizeOf = (pdf, page = 1) =>
  readPdf(pdf)
    .loadPage(page - 1)
    .getBounds()
    .slice(2)
    .map(Math.round);

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a photo in orientation %i is upright, untouched and without EXIF',
  async (orientation) => {
    const jpeg = makeJpeg();
    const pdf = await convert([withExif(jpeg, { orientation, hasGps: true })]);
    expect(quartersOf(pagePixels(pdf))).toEqual(SHOWN_QUARTERS[orientation]);
    expect(sizeOf(pdf)).toEqual(orientation < 5 ? [893, 595] : [595, 893]);
    expect(pdf.includes(jpeg)).toBe(true);
    expect(pdf.includes('Exif')).toBe(false);
  },
);

const rgbAt = (x, y) => QUARTERS[quarterAt(x, y)];
const PALETTE = { colorType: 3, samplesAt: (x, y) => [quarterAt(x, y)], chunks: { PLTE: QUARTERS.flat() } };

test.each([
  ['CMYK JPEG', () => makeJpeg({ channels: 4 })],
  ['progressive JPEG', async () => encodeJpeg(await decodeImage(makePng()), { progressive: true, quality: 90 })],
  ['RGB PNG', () => makePng()],
  ['palette PNG', () => makePng(PALETTE)],
  ['opaque RGBA PNG', () => makePng({ colorType: 6, samplesAt: (x, y) => [...rgbAt(x, y), 255] })],
  ['16-bit PNG', () => makePng({ bitDepth: 16, samplesAt: (x, y) => rgbAt(x, y).flatMap((high) => [high, 99]) })],
])('a %s keeps its colours', async (kind, make) => {
  expect(quartersOf(pagePixels(await convert([await make()])), kind.startsWith('CMYK') ? 40 : 6)).toEqual(UPRIGHT);
});

test.each([
  ['an alpha channel', { colorType: 6, samplesAt: (x, y) => [0, 0, 0, [0, 128, 255, 255][quarterAt(x, y)]] }],
  ['grey with alpha', { colorType: 4, samplesAt: (x, y) => [0, [0, 128, 255, 255][quarterAt(x, y)]] }],
  ['a palette', { ...PALETTE, chunks: { PLTE: new Array(12).fill(0), tRNS: [0, 128] } }],
])('transparency by %s shows the paper', async (_, png) => {
  const page = pagePixels(await convert([makePng(png)]));
  expect(colorAt(page, 0.25, 0.25)).toEqual(WHITE);
  expect(distance(colorAt(page, 0.75, 0.25), [127, 127, 127])).toBeLessThan(3);
  expect(colorAt(page, 0.5, 0.75)).toEqual([0, 0, 0]);
});

test("a PNG's notes are left out, and the PDF says nothing of its making", async () => {
  const pdf = await convert([makePng({ chunks: { tEXt: 'Author\0Secret' } })]);
  expect(decodedObjects(pdf)).not.toMatch(/Secret|Producer|CreationDate|photo 1/);
});

test('photos with one wide-gamut profile share it as their colour space', async () => {
  const profile = `${'\0'.repeat(16)}RGB ${'\0'.repeat(16)}acsp${'Display P3'.padEnd(100)}`;
  const jpeg = withSegments(makeJpeg(), jpegSegment(0xe2, 'ICC_PROFILE\0\x01\x01', profile));
  const pdf = readPdf(await convert([jpeg, jpeg]));
  const [first, second] = [0, 1].map((page) =>
    pdf.findPage(page).get('Resources', 'XObject', 'Image', 'ColorSpace', 1),
  );
  expect(Buffer.from(first.readStream().asUint8Array()).toString('latin1')).toBe(profile);
  expect(second.asIndirect()).toBe(first.asIndirect());
});

test('paper turns to suit each picture, which is centred within the margin', async () => {
  const pdf = await convert([makeJpeg({ width: 200, height: 100 }), makePng({ width: 50 })], {
    pageSize: 'letter',
    margin: 36,
  });
  expect([sizeOf(pdf, 1), sizeOf(pdf, 2)]).toEqual([
    [792, 612],
    [612, 792],
  ]);
  const page = pagePixels(pdf);
  const isInked = ([x, y]) => distance(colorAt(page, x / 792, y / 612), WHITE) > 50;
  expect(
    [
      [38, 128],
      [754, 484],
    ].map(isInked),
  ).toEqual([true, true]);
  expect(
    [
      [34, 300],
      [758, 300],
      [400, 124],
      [400, 488],
    ].some(isInked),
  ).toBe(false);
});

test('a very long screenshot stays within the largest page that readers open', async () => {
  expect(sizeOf(await convert([makePng({ width: 10, height: 1000 })]))).toEqual([144, 14_400]);
});

test.each([
  ['unsupportedImage', 'HEIC', Buffer.from('\0\0\0\x18ftypheic')],
  ['emptyFile', 'empty', Buffer.alloc(0)],
  ['damagedImage', 'half a JPEG', makeJpeg().subarray(0, -60)],
  ['damagedImage', 'half a JPEG and then another', Buffer.concat([makeJpeg().subarray(0, -60), makeJpeg()])],
  ['damagedImage', 'half a PNG', makePng().subarray(0, -60)],
])('fails as %s, with its name, on a file that is %s', async (code, _, bytes) => {
  await expect(convert([makeJpeg(), bytes])).rejects.toMatchObject({ code, details: { name: 'photo 2' } });
});

test('a mutated image gives a PDF or a clear error', async () => {
  const mutations = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(
    fc.constantFrom(withExif(makeJpeg()), makePng(PALETTE)),
    mutations,
    async (file, changes) => {
      const mutated = Buffer.from(file);
      for (const [at, value] of changes) mutated[at % file.length] = value;
      const outcome = await convert([mutated]).then(
        (pdf) => readPdf(pdf).countPages(),
        ({ code }) => code,
      );
      expect([1, 'damagedImage', 'unsupportedImage', 'imageTooLarge']).toContain(outcome);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 200 });
});
