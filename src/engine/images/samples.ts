import type { Pixels } from '../types';

const PNG_FILTER = { none: 0, up: 2 };
/** Text on paper repeats its neighbour in more of its pixels than this. */
const FLAT_SHARE = 0.75;
const PROBE_SPACING = 13;

/** Which of a pixel's four bytes to take. */
export const CHANNELS = {
  gray: { first: 0, count: 1 },
  rgb: { first: 0, count: 3 },
  alpha: { first: 3, count: 1 },
} as const;

export type Channels = (typeof CHANNELS)[keyof typeof CHANNELS];

/** One number a pixel, with red lowest. */
export function wordsOf({ data, width, height }: Pixels): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height);
}

export function isOpaque({ data }: Pixels): boolean {
  for (let at = 3; at < data.length; at += 4) if (data[at] !== 255) return false;
  return true;
}

export function isGreyWord(word: number): boolean {
  return ((word ^ (word >> 8)) & 0xffff) === 0;
}

export function isGrey(pixels: Pixels): boolean {
  const words = wordsOf(pixels);
  for (let at = 0; at < words.length; at++) if (!isGreyWord(words[at])) return false;
  return true;
}

/** Whether it is like text on paper or a screenshot, rather than a photo or a scan. */
export function isFlat({ data }: Pixels): boolean {
  let [repeats, probes] = [0, 0];
  for (let green = 5; green < data.length; green += 4 * PROBE_SPACING, probes++) {
    if (data[green] === data[green - 4]) repeats++;
  }
  return repeats >= FLAT_SHARE * probes;
}

/** Writes each sample as its difference from the one in `base`. */
function writeRow(target: Uint8Array, row: Int32Array, base: Int32Array, { first, count }: Channels): void {
  for (let x = 0, to = 0; x < row.length; x++) {
    const pixel = row[x] >> (8 * first);
    const known = base[x] >> (8 * first);
    target[to++] = pixel - known;
    if (count === 1) continue;
    target[to++] = (pixel >> 8) - (known >> 8);
    target[to++] = (pixel >> 16) - (known >> 16);
  }
}

/** Rows as PNG writes them. A photo deflates best as differences from the row above, and text as it is. */
export function predictedRows(pixels: Pixels, channels: Channels): Uint8Array<ArrayBuffer> {
  const { width, height } = pixels;
  const words = wordsOf(pixels);
  const filter = isFlat(pixels) ? PNG_FILTER.none : PNG_FILTER.up;
  const rowBytes = 1 + width * channels.count;
  const rows = new Uint8Array(height * rowBytes);
  let base: Int32Array = new Int32Array(width);
  for (let y = 0; y < height; y++) {
    const row = words.subarray(y * width, (y + 1) * width);
    rows[y * rowBytes] = filter;
    writeRow(rows.subarray(y * rowBytes + 1), row, base, channels);
    if (filter === PNG_FILTER.up) base = row;
  }
  return rows;
}
