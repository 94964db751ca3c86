import type { Size } from '@/domain/geometry';
import { larger, withoutMarks } from '../images/morphology';
import { wordsOf } from '../images/samples';
import type { Pixels } from '../types';
import { firstOf, pairOf, secondOf } from './pairs';

/**
 * A small copy of the photo. Values are logarithms, with 10 for each 1% of brightness, so that an edge is as strong
 * in a shadow as in the light.
 */
export interface Planes extends Size {
  light: Int16Array;
  /** `light` with the print taken out. */
  paper: Int16Array;
  /** Pairs of redness and blueness. */
  hue: Int32Array;
}

type Colours = Omit<Planes, 'paper'>;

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

/** Averages 3 × 3 of the photo's pixels for each of its own, so a large photo takes little longer than a small one. */
function shrinkRow(source: Int32Array, rows: Int32Array, columns: Int32Array, small: Colours, y: number): void {
  const { width, light, hue } = small;
  const top = rows[3 * y];
  const middle = rows[3 * y + 1];
  const bottom = rows[3 * y + 2];
  for (let column = 0, i = y * width; column < columns.length; i++) {
    // One sum holds red and blue, and the other green.
    let redAndBlue = 0;
    let green = 0;
    for (const end = column + 3; column < end; column++) {
      const x = columns[column];
      const a = source[(top + x) | 0];
      const b = source[(middle + x) | 0];
      const c = source[(bottom + x) | 0];
      redAndBlue = (redAndBlue + (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff)) | 0;
      green = (green + (a & 0xff00) + (b & 0xff00) + (c & 0xff00)) | 0;
    }
    const r = LOG_OF_SUM[redAndBlue & 0xffff];
    const g = LOG_OF_SUM[green >> 8];
    const b = LOG_OF_SUM[redAndBlue >> 16];
    light[i] = (r + 2 * g + b) >> 2;
    hue[i] = Math.imul(HUE_GAIN, pairOf(r - g, b - ((r + g) >> 1)));
  }
}

function shrink(photo: Pixels): Colours {
  const scale = Math.max(1, Math.sqrt((photo.width * photo.height) / WORK_AREA));
  const width = Math.ceil(photo.width / scale) | 0;
  const height = Math.ceil(photo.height / scale) | 0;
  const columns = spreadOver(photo.width, 3 * width);
  const rows = spreadOver(photo.height, 3 * height).map((y) => y * photo.width);
  const source = wordsOf(photo);
  const small = { width, height, light: new Int16Array(width * height), hue: new Int32Array(width * height) };
  for (let y = 0; y < height; y++) shrinkRow(source, rows, columns, small, y);
  return small;
}

export function toPlanes(photo: Pixels): Planes {
  const { width, height, light, hue } = shrink(photo);
  return { width, height, light, hue, paper: withoutMarks(light, { width, height }) };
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
export function contrast({ paper, hue }: Planes, i: number, j: number): number {
  const change = (hue[i] - hue[j]) | 0;
  return Math.abs(paper[i] - paper[j]) + Math.abs(firstOf(change)) + Math.abs(secondOf(change));
}
