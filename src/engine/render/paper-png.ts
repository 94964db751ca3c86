import { crc32 } from '@exodus/bytes/crc.js';
import { wordsOf } from '../images/samples';
import { joinBytes } from '../pdf/bytes';
import type { Pixels } from '../types';
import { Palette } from './palette';
import { CLOSING_BYTES, RunDeflater } from './run-deflater';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);
const ADLER_MODULUS = 65_521;
const NO_FILTER = 0;
const INDEXED_COLOR = 3;

/** Dense text stays within this many bytes. A photograph passes it within its first rows. */
function budgetFor(pixelCount: number): number {
  return 48_000 + Math.floor(pixelCount * 0.4);
}

function uint32(...values: number[]): Uint8Array {
  return Uint8Array.from(values.flatMap((value) => [value >>> 24, value >>> 16, value >>> 8, value]));
}

function chunk(name: string, ...data: Uint8Array[]): Uint8Array[] {
  const body = joinBytes([new TextEncoder().encode(name), ...data]);
  return [uint32(body.length - name.length), body, uint32(crc32(body))];
}

/** Gives the Adler-32 checksum after the row, or null if the row has a colour too many. */
function addRow(deflater: RunDeflater, palette: Palette, row: Int32Array, adler: number): number | null {
  let sum = adler & 0xffff;
  let sumOfSums = (adler >>> 16) + sum;
  deflater.addRun(NO_FILTER, 1);
  for (let start = 0, end = 1; start < row.length; start = end++) {
    const pixel = row[start];
    while (end < row.length && row[end] === pixel) end++;
    const count = end - start;
    const index = palette.indexOf(pixel);
    if (index < 0) return null;
    deflater.addRun(index, count);
    // The checksum of a whole run, in one step.
    sumOfSums += count * (sum + (index * (count + 1)) / 2);
    sum += count * index;
  }
  return ((sumOfSums % ADLER_MODULUS) << 16) | (sum % ADLER_MODULUS);
}

/**
 * A page of text is mostly bare paper in a few inks, so coding its runs gives a crisp picture in a fraction of JPEG's
 * time. Null for a page that is too busy for that, such as a scan. Transparency is left out.
 */
export function encodePaperPng(picture: Pixels): Uint8Array | null {
  const { width, height } = picture;
  const pixels = wordsOf(picture);
  const palette = new Palette();
  const deflater = new RunDeflater(new Uint8Array(budgetFor(pixels.length) + CLOSING_BYTES));
  let adler: number | null = 1;
  for (let end = width; end <= pixels.length; end += width) {
    adler = addRow(deflater, palette, pixels.subarray(end - width, end), adler);
    if (adler === null || deflater.length > budgetFor(end)) return null;
  }
  return joinBytes([
    SIGNATURE,
    ...chunk('IHDR', uint32(width, height), Uint8Array.of(8, INDEXED_COLOR, 0, 0, 0)),
    ...chunk('PLTE', Uint8Array.from(palette.channels)),
    ...chunk('IDAT', ZLIB_HEADER, deflater.finish(), uint32(adler)),
    ...chunk('IEND'),
  ]);
}
