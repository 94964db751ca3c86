import type { Pixels } from '../types';

const PNG_FILTER_UP = 2;

/** Which of a pixel's four bytes to take. */
export const CHANNELS = {
  gray: { first: 0, count: 1 },
  rgb: { first: 0, count: 3 },
  alpha: { first: 3, count: 1 },
} as const;

export type Channels = (typeof CHANNELS)[keyof typeof CHANNELS];

export function isOpaque({ data }: Pixels): boolean {
  for (let at = 3; at < data.length; at += 4) if (data[at] !== 255) return false;
  return true;
}

/** Rows as PNG writes them, each as its difference from the row above, which deflates better and faster. */
export function predictedRows({ data, width, height }: Pixels, { first, count }: Channels): Uint8Array {
  const rows = new Uint8Array(height * (1 + width * count));
  const stride = width * 4;
  for (let row = 0, to = 0; row < height; row++) {
    rows[to++] = PNG_FILTER_UP;
    for (let pixel = row * stride + first, end = pixel + stride; pixel < end; pixel += 4) {
      for (let at = pixel; at < pixel + count; at++) rows[to++] = row === 0 ? data[at] : data[at] - data[at - stride];
    }
  }
  return rows;
}
