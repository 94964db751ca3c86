import { toBase64 } from '@exodus/bytes/base64.js';
import { clamp, type Quad, type Size } from '@/domain/geometry';
import { longestSides, scaleQuad } from '@/domain/perspective';
import { decodeImage, encodePng } from '../images/codecs';
import { withoutMarks } from '../images/morphology';
import type { Pixels } from '../types';
import { lumaAt, offsetsUnder } from './flatten';
import { fillGaps, type Plane } from './grid';
import { isInMargin, paperMask, type Ground } from './paper-mask';

export interface Lighting {
  /** A small PNG, in base64, of the sheet as it would look with nothing on it. */
  paper: string;
  /** The shares of the paper's brightness that stand for black and for white. */
  black: number;
  white: number;
  /** False where there is too little bare paper to read the light from. `paper` is then one even grey. */
  isPaper: boolean;
}

interface LightingInput {
  image: Uint8Array;
  corners: Quad;
  /** A card's own tints and patterns must stay, so its light is taken to be even. */
  isCard: boolean;
}

/** A cell is 1.3 mm of A4. */
const CELL_COUNT = 36_000;
const SAMPLES_ACROSS_CELL = 3;
const MIN_PAPER_SHARE = 0.2;
const MIN_EVEN_WHITE = 150;
/** Black is set a little below the darkest print, so that faded ink gains and nothing is crushed. */
const BLACK = { rank: 0.003, share: 0.85, max: 0.6, maxWhenEven: 0.12 };
/** White is set below the paper's grain, and a share of the way to black. A fixed level erases faded receipts. */
const WHITE = { rank: 0.75, headroom: 0.012, share: 0.06, min: 0.9 };

function gridOver(photo: Pixels, corners: Quad): Size {
  const { width, height } = longestSides(scaleQuad(corners, photo));
  const scale = Math.min(1 / SAMPLES_ACROSS_CELL, Math.sqrt(CELL_COUNT / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** The sum of each cell's samples for each channel, and its darkest level. */
function readCells(photo: Pixels, corners: Quad, size: Size): { sums: Int16Array[]; darkest: Plane } {
  const { data } = photo;
  const fine = { width: size.width * SAMPLES_ACROSS_CELL, height: size.height * SAMPLES_ACROSS_CELL };
  const offsets = offsetsUnder(photo, corners, fine);
  const [reds, greens, blues] = [0, 1, 2].map(() => new Int16Array(size.width * size.height));
  const darkest = new Float32Array(reds.length);
  function readCell(cell: number, firstSample: number): void {
    let [red, green, blue, least] = [0, 0, 0, 255];
    for (let row = 0; row < SAMPLES_ACROSS_CELL; row++) {
      for (let column = 0; column < SAMPLES_ACROSS_CELL; column++) {
        const offset = offsets[firstSample + row * fine.width + column];
        red += data[offset];
        green += data[offset + 1];
        blue += data[offset + 2];
        least = Math.min(least, lumaAt(photo, offset));
      }
    }
    reds[cell] = red;
    greens[cell] = green;
    blues[cell] = blue;
    darkest[cell] = least;
  }
  for (let y = 0, cell = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) readCell(cell++, (y * fine.width + x) * SAMPLES_ACROSS_CELL);
  }
  return { sums: [reds, greens, blues], darkest };
}

function toMeans(sums: Int16Array): Plane {
  const means = new Float32Array(sums.length);
  for (let cell = 0; cell < sums.length; cell++) means[cell] = sums[cell] / SAMPLES_ACROSS_CELL ** 2;
  return means;
}

async function toPng({ channels, width, height }: Ground): Promise<string> {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  channels.forEach((plane, channel) => {
    for (let cell = 0; cell < plane.length; cell++) data[cell * 4 + channel] = plane[cell];
  });
  return toBase64(await encodePng({ data, width, height }));
}

/** The level that the share `rank` of the cells lie below. */
function levelAt(levels: Plane, rank: number): number {
  const counts = new Int32Array(256);
  for (let cell = 0; cell < levels.length; cell++) counts[clamp(Math.round(levels[cell]), 0, 255)]++;
  let below = 0;
  return counts.findIndex((count) => (below += count) >= rank * levels.length);
}

async function evenLighting(sums: Int16Array[], darkest: Plane): Promise<Lighting> {
  const channels = sums.map(toMeans);
  const white = Math.max(MIN_EVEN_WHITE, ...channels.map((plane) => levelAt(plane, 1 - BLACK.rank)));
  const paper = await toPng({ width: 1, height: 1, channels: channels.map(() => Float32Array.of(white)) });
  const black = Math.min(BLACK.maxWhenEven, (BLACK.share * levelAt(darkest, BLACK.rank)) / white);
  return { paper, black, white: 1, isPaper: false };
}

/** One channel of the sheet as it would look with nothing on it. */
function barePaper(plane: Plane, mask: Plane, size: Size): Plane {
  const paper = fillGaps({ ...size, plane, weights: mask });
  // Smoothing must not carry light over a shadow's edge, where it would leave a dark line.
  for (let cell = 0; cell < paper.length; cell++) if (mask[cell]) paper[cell] = Math.min(paper[cell], plane[cell]);
  return paper;
}

/** The darkest level of each cell within the margins, with the paper at 255. */
function printLevels(darkest: Plane, paper: Ground): Plane {
  const [red, green, blue] = paper.channels;
  const levels = new Float32Array(darkest.length);
  let count = 0;
  for (let cell = 0; cell < darkest.length; cell++) {
    if (isInMargin(cell, paper)) continue;
    levels[count++] = (255 * darkest[cell]) / Math.max(1, 0.3 * red[cell] + 0.59 * green[cell] + 0.11 * blue[cell]);
  }
  return levels.subarray(0, count);
}

/** How the light falls on the sheet at `corners`. The filters divide the photo by it. */
export async function measureLighting({ image, corners, isCard }: LightingInput): Promise<Lighting> {
  const photo = await decodeImage(image);
  const size = gridOver(photo, corners);
  const { sums, darkest } = readCells(photo, corners, size);
  if (isCard) return evenLighting(sums, darkest);
  const ground = { ...size, channels: sums.map((plane) => toMeans(withoutMarks(plane, size))) };
  const mask = paperMask(ground);
  if (mask.reduce((sum, cell) => sum + cell, 0) < mask.length * MIN_PAPER_SHARE) return evenLighting(sums, darkest);
  const paper = { ...size, channels: ground.channels.map((plane) => barePaper(plane, mask, size)) };
  const print = printLevels(darkest, paper);
  const black = Math.min(BLACK.max, (BLACK.share * levelAt(print, BLACK.rank)) / 255);
  return {
    paper: await toPng(paper),
    black,
    white: clamp(levelAt(print, WHITE.rank) / 255 - WHITE.headroom, WHITE.min, 1 - WHITE.share * (1 - black)),
    isPaper: true,
  };
}
