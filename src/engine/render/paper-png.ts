import { crc32 } from '@exodus/bytes/crc.js';
import { joinBytes } from '../pdf/bytes';
import type { Pixels } from '../types';
import { CLOSING_BYTES, RunDeflater } from './run-deflater';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);
const ADLER_MODULUS = 65_521;
const NO_FILTER = 0;
const GREY = { pixelBytes: 1, colorType: 0 } as const;
const COLOR = { pixelBytes: 3, colorType: 2 } as const;

/** Dense text stays within this many bytes. A photograph passes it within its first rows. */
function budgetFor(rawBytes: number): number {
  return 48_000 + Math.floor(rawBytes * 0.4);
}

function uint32(...values: number[]): Uint8Array {
  return Uint8Array.from(values.flatMap((value) => [value >>> 24, value >>> 16, value >>> 8, value]));
}

function chunk(name: string, ...data: Uint8Array[]): Uint8Array[] {
  const body = joinBytes([new TextEncoder().encode(name), ...data]);
  return [uint32(body.length - name.length), body, uint32(crc32(body))];
}

/** Gives the Adler-32 checksum after the row. */
function addRow(deflater: RunDeflater, row: Int32Array, pixelBytes: 1 | 3, adler: number): number {
  let sum = adler & 0xffff;
  let sumOfSums = (adler >>> 16) + sum;
  deflater.addByte(NO_FILTER);
  for (let start = 0, end = 1; start < row.length; start = end++) {
    const pixel = row[start];
    while (end < row.length && row[end] === pixel) end++;
    const count = end - start;
    const red = pixel & 0xff;
    const green = (pixel >> 8) & 0xff;
    const blue = (pixel >> 16) & 0xff;
    deflater.addRun(pixel & 0xffffff, count);
    // The checksum of a whole run, in one step.
    const total = pixelBytes === 1 ? red : red + green + blue;
    const weighted = pixelBytes === 1 ? red : 3 * red + 2 * green + blue;
    sumOfSums += count * (pixelBytes * (sum + (total * (count - 1)) / 2) + weighted);
    sum += count * total;
  }
  return ((sumOfSums % ADLER_MODULUS) << 16) | (sum % ADLER_MODULUS);
}

function isGrey(pixels: Int32Array): boolean {
  for (let index = 0; index < pixels.length; index++) if ((pixels[index] ^ (pixels[index] >> 8)) & 0xffff) return false;
  return true;
}

/**
 * A page of text is mostly bare paper, so coding only its runs gives an exact picture in a fraction of JPEG's time.
 * Null for a page that is too busy for that, such as a scan. Transparency is left out.
 */
export function encodePaperPng({ data, width, height }: Pixels): Uint8Array | null {
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);
  const { pixelBytes, colorType } = isGrey(pixels) ? GREY : COLOR;
  const deflater = new RunDeflater(new Uint8Array(budgetFor(pixels.length * pixelBytes) + CLOSING_BYTES), pixelBytes);
  let adler = 1;
  for (let end = width; end <= pixels.length; end += width) {
    adler = addRow(deflater, pixels.subarray(end - width, end), pixelBytes, adler);
    if (deflater.length > budgetFor(end * pixelBytes)) return null;
  }
  return joinBytes([
    SIGNATURE,
    ...chunk('IHDR', uint32(width, height), Uint8Array.of(8, colorType, 0, 0, 0)),
    ...chunk('IDAT', ZLIB_HEADER, deflater.finish(), uint32(adler)),
    ...chunk('IEND'),
  ]);
}
