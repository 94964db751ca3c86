import type { Rect, Size } from '@/domain/geometry';
import type { Bitmap } from './bitmap';

/** The source pixels that one output pixel covers along an axis, and how much of the two at the ends. */
interface Span {
  first: number;
  last: number;
  firstWeight: number;
  lastWeight: number;
}

/** A whole source pixel's weight. */
const WHOLE = 256;

/** Every span weighs the same, so that a flat colour stays flat. */
function spanWeight(sourceLength: number, outputLength: number): number {
  return Math.floor((sourceLength * WHOLE) / outputLength);
}

function spansOf(start: number, count: number, sourceLength: number, outputLength: number): Span[] {
  return Array.from({ length: count }, (_, index) => {
    const from = Math.floor(((start + index) * sourceLength * WHOLE) / outputLength);
    const to = from + spanWeight(sourceLength, outputLength);
    const [first, last] = [Math.floor(from / WHOLE), Math.ceil(to / WHOLE) - 1];
    const lastWeight = last > first ? to - last * WHOLE : 0;
    return { first, last, firstWeight: Math.min(to, (first + 1) * WHOLE) - from, lastWeight };
  });
}

function sumRows(sums: Int32Array, data: Uint8Array, offset: number, stride: number, rows: Span): void {
  const { first, last, firstWeight, lastWeight } = rows;
  const [top, bottom] = [offset + first * stride, offset + last * stride];
  for (let at = 0; at < sums.length; at++) sums[at] = data[top + at] * firstWeight + data[bottom + at] * lastWeight;
  for (let row = top + stride; row < bottom; row += stride) {
    for (let at = 0; at < sums.length; at++) sums[at] += data[row + at] * WHOLE;
  }
}

function averageColumns(row: Uint32Array, sums: Int32Array, columns: Span[], step: number, scale: number): void {
  const left = columns[0].first;
  const [green, red] = step === 1 ? [0, 0] : [1, 2];
  for (let column = 0; column < columns.length; column++) {
    const { first, last, firstWeight, lastWeight } = columns[column];
    const from = (first - left) * step;
    const to = (last - left) * step;
    let r = sums[from + red] * firstWeight + sums[to + red] * lastWeight;
    let g = sums[from + green] * firstWeight + sums[to + green] * lastWeight;
    let b = sums[from] * firstWeight + sums[to] * lastWeight;
    for (let at = from + step; at < to; at += step) {
      r += sums[at + red] * WHOLE;
      g += sums[at + green] * WHOLE;
      b += sums[at] * WHOLE;
    }
    row[column] = (r * scale + 0.5) | ((g * scale + 0.5) << 8) | ((b * scale + 0.5) << 16) | 0xff000000;
  }
}

/** Reduces `bitmap` to `size` by averaging areas, and writes the `window` of the result into `rgba`. */
export function shrinkInto(rgba: Uint32Array, bitmap: Bitmap, size: Size, window: Rect): void {
  const { data, stride, bytesPerPixel } = bitmap;
  const columns = spansOf(window.x, window.width, bitmap.width, size.width);
  const left = columns[0].first;
  const sums = new Int32Array((columns[window.width - 1].last + 1 - left) * bytesPerPixel);
  const scale = 1 / (spanWeight(bitmap.width, size.width) * spanWeight(bitmap.height, size.height));
  spansOf(window.y, window.height, bitmap.height, size.height).forEach((rows, index) => {
    sumRows(sums, data, left * bytesPerPixel, stride, rows);
    averageColumns(rgba.subarray(index * window.width), sums, columns, bytesPerPixel, scale);
  });
}
