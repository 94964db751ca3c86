import type { Size } from '@/domain/geometry';
import type { Pixels } from '../types';

/**
 * A small copy of the photo. Values are logarithms, with 10 for each 1% of brightness, so that an edge is as strong
 * in a shadow as in the light.
 */
export interface Planes extends Size {
  light: Int16Array;
  /** `light` with the print taken out. */
  paper: Int16Array;
  red: Int16Array;
  blue: Int16Array;
}

/** More pixels than this find no more documents. */
const WORK_AREA = 320 * 240;
/** Hue counts for more than brightness: it tells white paper from a white desk, and shadows hardly change it. */
const HUE_GAIN = 3;
/** Added to each level before its logarithm, which would otherwise magnify the noise in dark places. */
const BLACK_LEVEL = 32;
/** Colours are read this many pixels to each side of an edge, clear of its blur. */
export const FLANK = 3.5;

const LOG_OF_SUM = Int16Array.from({ length: 9 * 256 }, (_, sumOfNine) => 1000 * Math.log(sumOfNine / 9 + BLACK_LEVEL));

/** Evenly spread places in `length` pixels. */
const spreadOver = (length: number, count: number): Int32Array =>
  new Int32Array(count).map((_, i) => ((i + 0.5) * length) / count);

/** Adds each three pixels to two sums: one holds their red and blue, the other their green. */
function addRow(sums: Int32Array, row: Int32Array, columns: Int32Array): void {
  for (let i = 0, column = 0; i < sums.length; i += 2, column += 3) {
    const a = row[columns[column]];
    const b = row[columns[column + 1]];
    const c = row[columns[column + 2]];
    sums[i] += (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff);
    sums[i + 1] += (a & 0xff00) + (b & 0xff00) + (c & 0xff00);
  }
}

/** Averages 3 × 3 of the photo's pixels for each of its own, so a large photo takes little longer than a small one. */
function shrink(photo: Pixels): Omit<Planes, 'paper'> {
  const scale = Math.max(1, Math.sqrt((photo.width * photo.height) / WORK_AREA));
  const width = Math.ceil(photo.width / scale);
  const height = Math.ceil(photo.height / scale);
  const columns = spreadOver(photo.width, 3 * width);
  const rows = spreadOver(photo.height, 3 * height).map((y) => y * photo.width);
  const source = new Int32Array(photo.data.buffer, photo.data.byteOffset, photo.width * photo.height);
  const [light, red, blue] = [0, 1, 2].map(() => new Int16Array(width * height));
  const sums = new Int32Array(2 * width);
  for (let y = 0; y < height; y++) {
    sums.fill(0);
    for (let row = 3 * y; row < 3 * y + 3; row++) addRow(sums, source.subarray(rows[row]), columns);
    for (let x = 0, i = y * width; x < width; x++, i++) {
      const r = sums[2 * x] & 0xffff;
      const g = sums[2 * x + 1] >> 8;
      const b = sums[2 * x] >> 16;
      light[i] = LOG_OF_SUM[(r + 2 * g + b) >> 2];
      red[i] = HUE_GAIN * (LOG_OF_SUM[r] - LOG_OF_SUM[g]);
      blue[i] = HUE_GAIN * (LOG_OF_SUM[b] - LOG_OF_SUM[(r + g) >> 1]);
    }
  }
  return { width, height, light, red, blue };
}

/** Math.max without its branch, which noise makes the processor mispredict. */
export function larger(a: number, b: number): number {
  return (a - ((a - b) & ((a - b) >> 31))) | 0;
}

/** The largest of each five values that lie `stride` apart, times `sign`. */
function largestOfFive(values: Int16Array, stride: number, sign: number): Int16Array {
  const result = new Int16Array(values.length);
  const { length } = values;
  for (let start = 0; start < stride; start++) {
    // The largest of the last one, two, three and four values that the window has taken in.
    let ofOne = values[start + stride];
    let ofTwo = larger(ofOne, values[start]);
    let ofThree = ofTwo;
    let ofFour = ofTwo;
    for (let i = start, ahead = start + 2 * stride; i < length; i += stride, ahead += stride) {
      const value = ahead < length ? values[ahead] : ofOne;
      result[i] = Math.imul(sign, larger(ofFour, value));
      ofFour = larger(ofThree, value);
      ofThree = larger(ofTwo, value);
      ofTwo = larger(ofOne, value);
      ofOne = value;
    }
  }
  return result;
}

export function toPlanes(photo: Pixels): Planes {
  const { width, height, light, red, blue } = shrink(photo);
  // Done twice, this is a morphological closing: dark strokes under five pixels wide go, and edges stay in place.
  const dilateAndNegate = (values: Int16Array): Int16Array => largestOfFive(largestOfFive(values, 1, 1), width, -1);
  return { width, height, light, red, blue, paper: dilateAndNegate(dilateAndNegate(light)) };
}

export const isInFrame = ({ width, height }: Planes, x: number, y: number): boolean =>
  x > -1 && y > -1 && x < width && y < height;

/** The nearest pixel within the frame. */
export function indexAt({ width, height }: Planes, x: number, y: number): number {
  const column = larger(0, (x + 0.5) | 0);
  const row = larger(0, (y + 0.5) | 0);
  return (row < height ? row : height - 1) * width + (column < width ? column : width - 1);
}

/** How unlike two pixels are, print aside. */
export function contrast({ paper, red, blue }: Planes, i: number, j: number): number {
  return Math.abs(paper[i] - paper[j]) + Math.abs(red[i] - red[j]) + Math.abs(blue[i] - blue[j]);
}
