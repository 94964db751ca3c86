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

async function expectExact(pixels) {
  const png = encodePaperPng(pixels);
  const decoded = await decodeImage(png);
  expect([decoded.width, Buffer.compare(Buffer.from(decoded.data), Buffer.from(pixels.data))]).toEqual([
    pixels.width,
    0,
  ]);
  // Decoders may skip the two checksums, and zlib does not.
  const { data } = [...pngChunks(png)].find(({ name }) => name === 'IDAT');
  expect(inflateSync(data).length % pixels.height).toBe(0);
  expect(Buffer.from(png).readUint32BE(data.byteOffset + data.length)).toBe(crc32(data, crc32('IDAT')));
}

test.each([
  ['grey', byte.map((value) => [value, value, value])],
  ['coloured', fc.tuple(byte, byte, byte)],
])('any %s picture decodes to the same pixels', (_, color) =>
  fc.assert(
    fc.asyncProperty(runsOf(color), fc.integer({ min: 1, max: 1500 }), (runs, width) =>
      expectExact(pixelsOf(runs, width)),
    ),
  ),
);

test('runs of every length survive', async () => {
  const runs = Array.from({ length: 530 }, (_, index) => [Array(3).fill(index % 2 ? 255 : 143), index + 1]);
  await expectExact(pixelsOf(runs, 4096));
});

test('a picture as busy as a photograph is declined', () => {
  expect(
    encodePaperPng({ width: 400, height: 400, data: new Uint8ClampedArray(randomBytes(400 * 400 * 4)) }),
  ).toBeNull();
});
