import { PDFHexString } from 'pdf-lib';
import { expect, test } from 'vitest';
import { fitToSize } from '@/engine/compress/operations';
import { colorAt, distance, makeJpeg, quarterAt, QUARTERS } from '../../support/make-image';
import { pagePixels, pageTexts } from '../../support/read-pdf';
import { makeRandom } from '../../support/scenes/random';
import { flateImage, grainy, imageEntries, pdfWith, pictureOn, samples, SIDE } from './pictures';

const rgbAt = grainy();
const random = makeRandom(2);
const noiseAt = () => [random.between(0, 256)];
const GRAY = { ColorSpace: 'DeviceGray' };
const PALETTE = QUARTERS.flatMap((color) =>
  [...Array(16).keys()].flatMap((shade) => color.map((value) => value + shade)),
);

const jpegImage = (context, channels, entries) =>
  context.register(
    context.stream(
      makeJpeg({ width: SIDE, height: SIDE, colorAt: rgbAt, channels, quality: 98 }),
      imageEntries({ Filter: 'DCTDecode', ...entries }),
    ),
  );

const smallest = async (bytes) => (await fitToSize({ source: { bytes }, maxBytes: 1 })).bytes;

test.each(
  Object.entries({
    'a JPEG': (context) => jpegImage(context, 3),
    'a grey JPEG': (context) => jpegImage(context, 1, GRAY),
    'an inverted CMYK JPEG': (context) =>
      jpegImage(context, 4, { ColorSpace: 'DeviceCMYK', Decode: [1, 0, 1, 0, 1, 0, 1, 0] }),
    'deflated RGB': (context) => flateImage(context, rgbAt),
    'deflated CMYK': (context) => flateImage(context, (x, y) => [...rgbAt(x, y), 20], { ColorSpace: 'DeviceCMYK' }),
    'unpacked RGB': (context) => context.register(context.stream(samples(rgbAt), imageEntries())),
    'inverted grey': (context) => flateImage(context, (x, y) => [rgbAt(x, y)[1]], { ...GRAY, Decode: [1, 0] }),
    'inverted RGB': (context) => flateImage(context, rgbAt, { Decode: [1, 0, 1, 0, 1, 0] }),
    '16-bit RGB': (context) =>
      flateImage(context, (x, y) => rgbAt(x, y).flatMap((high) => [high, 7]), { BitsPerComponent: 16 }),
    '16-bit grey': (context) => flateImage(context, (x, y) => [rgbAt(x, y)[1], 7], { ...GRAY, BitsPerComponent: 16 }),
    'an indexed image': (context) =>
      flateImage(context, (x, y) => [16 * quarterAt(x, y) + random.between(0, 16)], {
        ColorSpace: ['Indexed', 'DeviceRGB', 63, PDFHexString.of(Buffer.from(PALETTE).toString('hex'))],
      }),
    'a spot colour': (context) =>
      flateImage(context, (x, y) => [rgbAt(x, y)[1]], {
        ColorSpace: [
          'Separation',
          'Teal',
          'DeviceRGB',
          { FunctionType: 2, Domain: [0, 1], C0: [1, 1, 1], C1: [0, 0.5, 0.5], N: 1 },
        ],
      }),
    'an image with a soft mask': (context) =>
      flateImage(context, rgbAt, { SMask: flateImage(context, (x, y) => [85 * quarterAt(x, y)], GRAY) }),
    'an image with a stencil mask': (context) =>
      flateImage(context, rgbAt, {
        Mask: context.register(
          context.stream(Uint8Array.of(0x80, 0x40), { Subtype: 'Image', Width: 2, Height: 2, ImageMask: true }),
        ),
      }),
  }),
)('%s shrinks to a third and looks the same', async (kind, make) => {
  const bytes = await pdfWith((context) => [[make(context)]]);
  const maxBytes = Math.floor(bytes.length / 3);
  const fitted = (await fitToSize({ source: { bytes }, maxBytes })).bytes;
  expect(fitted.length).toBeLessThanOrEqual(maxBytes);
  expect(pageTexts(fitted)).toEqual(['Page 1']);
  const [before, after] = [bytes, fitted].map((pdf) => pagePixels(pdf, 1, { dpi: 4 }));
  for (const [x, y] of [
    [0.25, 0.3],
    [0.75, 0.3],
    [0.25, 0.75],
    [0.75, 0.75],
  ]) {
    // Readers differ a little in how they turn inks into light.
    expect(distance(colorAt(after, x, y), colorAt(before, x, y))).toBeLessThan(kind.includes('CMYK') ? 16 : 6);
  }
});

test.each(
  Object.entries({
    'a 1-bit scan': (context) => flateImage(context, noiseAt, { ...GRAY, BitsPerComponent: 1, Width: 8 * 200 }, 200),
    'an image keyed by colour': (context) => flateImage(context, rgbAt, { Mask: [200, 255, 0, 60, 0, 60] }, 200),
    'a chart that JPEG would enlarge': (context) =>
      flateImage(context, (x, y) => QUARTERS[Math.floor(x * 397 + y * 611) % 4], {}, 1200),
    'a damaged deflated image': (context) =>
      context.register(context.stream(samples(noiseAt, 200), imageEntries({ Filter: 'FlateDecode' }))),
    'a damaged JPEG': (context) =>
      context.register(context.stream(samples(noiseAt, 200), imageEntries({ Filter: 'DCTDecode' }))),
  }),
)('%s is left alone', async (_, make) => {
  const bytes = await pdfWith((context) => [[make(context)], [jpegImage(context, 3)]], 2);
  const [before, after] = [bytes, await smallest(bytes)].map((pdf) =>
    Buffer.from(pictureOn(pdf).readRawStream().asUint8Array()),
  );
  expect(after.equals(before)).toBe(true);
});

test('an image keeps the resolution of its largest use, also within a form', async () => {
  const bytes = await pdfWith((context) => {
    const [shared, small] = [1, 2].map((seed) => flateImage(context, grainy(seed), {}, 1500));
    const form = context.stream('4 0 0 4 0 0 cm /Inner Do', {
      Subtype: 'Form',
      BBox: [0, 0, 4, 4],
      Matrix: [0.5, 0, 0, 0.5, 0, 0],
      Resources: { XObject: { Inner: shared } },
    });
    return [
      [shared, 72],
      [context.register(form), 360],
      [small, 72],
    ];
  }, 3);
  const fitted = await smallest(bytes);
  const [sharedWidth, smallWidth] = [1, 3].map((page) => pictureOn(fitted, page).get('Width').asNumber());
  expect(sharedWidth).toBeCloseTo(1200, -1);
  expect(smallWidth).toBeCloseTo(240, -1);
});

test('an image that is over the pixel limit and the size limit is refused unread', async () => {
  const bytes = await pdfWith((context) => [[flateImage(context, noiseAt, { Width: 30_000, Height: 30_000 })]]);
  await expect(smallest(bytes)).rejects.toMatchObject({ code: 'imageTooLarge' });
});

test('a page that cannot be read does not stop the others from shrinking', async () => {
  const bytes = await pdfWith((context) => {
    const kids = context.lookup(context.trailerInfo.Root).Pages().Kids();
    kids.set(1, context.register(context.obj(7)));
    return [[jpegImage(context, 3)]];
  }, 2);
  const fitted = await smallest(bytes);
  expect(fitted.length).toBeLessThan(bytes.length / 3);
  expect(pageTexts(fitted)).toEqual(['Page 1', '']);
});

test('a picture that is coarse already keeps its pixels and its fine detail', async () => {
  const bytes = await pdfWith((context) => [[flateImage(context, () => [random.between(90, 160)], GRAY, 120)]]);
  const fitted = await smallest(bytes);
  expect(String(pictureOn(fitted).get('Filter'))).toBe('/DCTDecode');
  const [before, after] = [bytes, fitted].map((pdf) => Buffer.from(pictureOn(pdf).readStream().asUint8Array()));
  expect(after.length).toBe(before.length);
  expect(after.reduce((sum, value, at) => sum + Math.abs(value - before[at]), 0) / after.length).toBeLessThan(10);
});
