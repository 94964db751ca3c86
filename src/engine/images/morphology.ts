import type { Size } from '@/domain/geometry';

/** Math.max without its branch, which noise makes the processor mispredict. */
export function larger(a: number, b: number): number {
  return (a - ((a - b) & ((a - b) >> 31))) | 0;
}

/** Along one row or column, each value becomes `sign` times the largest of the five around it. */
function spreadAlong(values: Int16Array, start: number, last: number, stride: number, sign: number): void {
  // Two neighbours share four of their five, so each turn moves a window of six on by two.
  let first = values[start];
  let secondOrThird = first;
  let third = first;
  let fourth = values[Math.min(start + stride, last)];
  for (let i = start; i <= last; i += 2 * stride) {
    const fifth = i + 2 * stride <= last ? values[i + 2 * stride] : fourth;
    const sixth = i + 3 * stride <= last ? values[i + 3 * stride] : fifth;
    const fourthOrFifth = larger(fourth, fifth);
    const shared = larger(secondOrThird, fourthOrFifth);
    values[i] = Math.imul(sign, larger(first, shared));
    if (i < last) values[i + stride] = Math.imul(sign, larger(shared, sixth));
    first = third;
    secondOrThird = fourthOrFifth;
    third = fifth;
    fourth = sixth;
  }
}

/** In place, each value becomes `sign` times the largest within two rows and two columns of it. */
export function spreadLargest(plane: Int16Array, size: Size, sign: 1 | -1): Int16Array {
  const width = size.width | 0;
  const lastRow = plane.length - width;
  for (let row = 0; row <= lastRow; row += width) spreadAlong(plane, row, row + width - 1, 1, 1);
  for (let x = 0; x < width; x++) spreadAlong(plane, x, lastRow + x, width, sign);
  return plane;
}

/** A morphological closing: dark marks under five values wide go, and wider shapes keep their edges. */
export function withoutMarks(plane: Int16Array, size: Size): Int16Array {
  return spreadLargest(spreadLargest(plane.slice(), size, -1), size, -1);
}
