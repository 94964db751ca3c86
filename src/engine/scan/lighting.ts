import { toBase64 } from '@exodus/bytes/base64.js';
import { clamp, type Quad, type Size } from '@/domain/geometry';
import { longestSides, scaleQuad } from '@/domain/perspective';
import { decodeImage, encodePng } from '../images/codecs';
import type { Pixels } from '../types';
import { lumaAt, offsetsUnder } from './flatten';
import { fillGaps, withoutMarks, type Plane } from './grid';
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
const MARK_RADIUS = 2;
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

/** Each cell's mean colour, and its darkest level. */
function readCells(photo: Pixels, corners: Quad, size: Size): { channels: Plane[]; darkest: Plane } {
  const fine = { width: size.width * SAMPLES_ACROSS_CELL, height: size.height * SAMPLES_ACROSS_CELL };
  const offsets = offsetsUnder(photo, corners, fine);
  const [red, green, blue] = [0, 1, 2].map(() => new Float32Array(size.width * size.height));
  const darkest = new Float32Array(red.length).fill(255);
  const share = 1 / SAMPLES_ACROSS_CELL ** 2;
  for (let y = 0, sample = 0; y < fine.height; y++) {
    const row = Math.floor(y / SAMPLES_ACROSS_CELL) * size.width;
    for (let x = 0; x < fine.width; x++) {
      const cell = row + Math.floor(x / SAMPLES_ACROSS_CELL);
      const offset = offsets[sample++];
      red[cell] += photo.data[offset] * share;
      green[cell] += photo.data[offset + 1] * share;
      blue[cell] += photo.data[offset + 2] * share;
      darkest[cell] = Math.min(darkest[cell], lumaAt(photo, offset));
    }
  }
  return { channels: [red, green, blue], darkest };
}

async function toPng({ channels, width, height }: Ground): Promise<string> {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  channels.forEach((plane, channel) => plane.forEach((level, cell) => (data[cell * 4 + channel] = level)));
  return toBase64(await encodePng({ data, width, height }));
}

/** The level that the share `rank` of the cells lie below. */
function levelAt(levels: Plane, rank: number): number {
  const counts = new Int32Array(256);
  for (const level of levels) counts[clamp(Math.round(level), 0, 255)]++;
  let below = 0;
  return counts.findIndex((count) => (below += count) >= rank * levels.length);
}

async function evenLighting(channels: Plane[], darkest: Plane): Promise<Lighting> {
  const white = Math.max(MIN_EVEN_WHITE, ...channels.map((plane) => levelAt(plane, 1 - BLACK.rank)));
  const paper = await toPng({ width: 1, height: 1, channels: channels.map(() => Float32Array.of(white)) });
  const black = Math.min(BLACK.maxWhenEven, (BLACK.share * levelAt(darkest, BLACK.rank)) / white);
  return { paper, black, white: 1, isPaper: false };
}

/** How the light falls on the sheet at `corners`. The filters divide the photo by it. */
export async function measureLighting({ image, corners, isCard }: LightingInput): Promise<Lighting> {
  const photo = await decodeImage(image);
  const size = gridOver(photo, corners);
  const { channels, darkest } = readCells(photo, corners, size);
  if (isCard) return evenLighting(channels, darkest);
  const ground = { ...size, channels: channels.map((plane) => withoutMarks(plane, size, MARK_RADIUS)) };
  const mask = paperMask(ground);
  if (mask.reduce((sum, cell) => sum + cell, 0) < mask.length * MIN_PAPER_SHARE) return evenLighting(channels, darkest);
  const [red, green, blue] = ground.channels.map((plane) =>
    // Smoothing must not carry light over a shadow's edge, where it would leave a dark line.
    fillGaps(plane, mask, size).map((level, cell) => (mask[cell] ? Math.min(level, plane[cell]) : level)),
  );
  const print = darkest
    .map((level, cell) => (255 * level) / Math.max(1, 0.3 * red[cell] + 0.59 * green[cell] + 0.11 * blue[cell]))
    .filter((_, cell) => !isInMargin(cell, size));
  const black = Math.min(BLACK.max, (BLACK.share * levelAt(print, BLACK.rank)) / 255);
  return {
    paper: await toPng({ ...size, channels: [red, green, blue] }),
    black,
    white: clamp(levelAt(print, WHITE.rank) / 255 - WHITE.headroom, WHITE.min, 1 - WHITE.share * (1 - black)),
    isPaper: true,
  };
}
