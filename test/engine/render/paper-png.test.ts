import { randomBytes } from 'node:crypto';
import { crc32, inflateSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeImage } from '@/engine/images/codecs';
import { pngChunks } from '@/engine/images/png-chunks';
import { encodePaperPng } from '@/engine/render/paper-png';

const byte = fc.integer({ min: 0, max: 255 });
const runsOf = (color) =>
  fc.array(fc.tuple(color, fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 800 }))), {
    minLength: 1,
    maxLength: 40,
  });

function pixelsOf(runs, wantedWidth) {
  const bytes = runs.flatMap(([color, count]) =>
    Array(count)
      .fill([...color, 255])
      .flat(),
  );
  const width = Math.min(wantedWidth, bytes.length / 4);
  const height = Math.floor(bytes.length / 4 / width);
  return { width, height, data: new Uint8ClampedArray(bytes.slice(0, width * height * 4)) };
}

async function expectWithin(tolerance, pixels) {
  const png = encodePaperPng(pixels);
  const decoded = await decodeImage(png);
  const difference = pixels.data.reduce((most, value, at) => Math.max(most, Math.abs(value - decoded.data[at])), 0);
  expect([decoded.width, decoded.height]).toEqual([pixels.width, pixels.height]);
  expect(difference).toBeLessThanOrEqual(tolerance);
  // Decoders may skip the two checksums, and zlib does not.
  const { data } = [...pngChunks(png)].find(({ name }) => name === 'IDAT');
  expect(inflateSync(data).length % pixels.height).toBe(0);
  expect(Buffer.from(png).readUint32BE(data.byteOffset + data.length)).toBe(crc32(data, crc32('IDAT')));
}

test.each([
  ['grey', 3, byte.map((value) => [value, value, value])],
  ['coloured', 7, fc.tuple(byte, byte, byte)],
])('any %s picture decodes to within %i of 255', (_, tolerance, color) =>
  fc.assert(
    fc.asyncProperty(runsOf(color), fc.integer({ min: 1, max: 1500 }), (runs, width) =>
      expectWithin(tolerance, pixelsOf(runs, width)),
    ),
  ),
);

test('runs of every length survive', async () => {
  const runs = Array.from({ length: 530 }, (_, index) => [Array(3).fill(index % 2 ? 255 : 0), index + 1]);
  await expectWithin(0, pixelsOf(runs, 4096));
});

test('a picture as busy as a photograph is declined', () => {
  expect(
    encodePaperPng({ width: 400, height: 400, data: new Uint8ClampedArray(randomBytes(400 * 400 * 4)) }),
  ).toBeNull();
});

test('a picture with more colours than a palette holds is declined, not recoloured', () => {
  const runs = Array.from({ length: 300 }, (_, index) => [[(index % 30) * 8, Math.floor(index / 30) * 8, 250], 100]);
  expect(encodePaperPng(pixelsOf(runs, 100))).toBeNull();
});
