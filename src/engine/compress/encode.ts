import { clamp, type Rect, type Size } from '@/domain/geometry';
import { encodeJpeg } from '../images/codecs';
import type { Bitmap } from './bitmap';
import { qualityFor, sizeAt, type Level } from './ladder';
import type { Jpeg } from './picture';
import { shrinkInto } from './shrink';

const COLOR_SPACE = { gray: 1, yCbCr: 3 };
/** Whole JPEG blocks, so that the seams between stacked tiles cost little. */
const TILE = { width: 48, height: 16 };
const TILES = { share: 1 / 16, least: 12, most: 128 };
const HEADER_BYTES = 330;
/** The R2 sequence spreads points evenly, without falling into step with lines of print. */
const SPREAD = { x: 0.7548776662, y: 0.569840291 };

/** Encodes windows of one size, stacked, from the bitmap as reduced to `size`. */
function encodeWindows(bitmap: Bitmap, size: Size, windows: Rect[], quality: number): Promise<Uint8Array> {
  const { width, height } = windows[0];
  const rgba = new Uint32Array(width * height * windows.length);
  windows.forEach((window, index) => shrinkInto(rgba.subarray(index * width * height), bitmap, size, window));
  return encodeJpeg(
    { width, height: height * windows.length, data: new Uint8ClampedArray(rgba.buffer) },
    {
      quality,
      baseline: true,
      auto_subsample: false,
      color_space: bitmap.bytesPerPixel === 1 ? COLOR_SPACE.gray : COLOR_SPACE.yCbCr,
    },
  );
}

export async function encodeAt({ dpi, quality }: Level, bitmap: Bitmap, inches: Size): Promise<Jpeg> {
  const size = sizeAt(dpi, bitmap, inches);
  const bytes = await encodeWindows(bitmap, size, [{ x: 0, y: 0, ...size }], qualityFor(quality, bitmap, inches));
  return { ...size, bytes, isGray: bitmap.bytesPerPixel === 1 };
}

/** About how many bytes `encodeAt` would give, judged from a scatter of tiles. */
export async function estimateAt({ dpi, quality }: Level, bitmap: Bitmap, inches: Size): Promise<number> {
  const size = sizeAt(dpi, bitmap, inches);
  const [width, height] = [Math.min(TILE.width, size.width), Math.min(TILE.height, size.height)];
  const tilesInAll = (size.width * size.height) / (width * height);
  const count = clamp(Math.round(tilesInAll * TILES.share), TILES.least, TILES.most);
  const tiles = Array.from({ length: count }, (_, index) => ({
    x: Math.floor(((0.5 + index * SPREAD.x) % 1) * (size.width - width)),
    y: Math.floor(((0.5 + index * SPREAD.y) % 1) * (size.height - height)),
    width,
    height,
  }));
  const sample = await encodeWindows(bitmap, size, tiles, qualityFor(quality, bitmap, inches));
  return HEADER_BYTES + (Math.max(0, sample.length - HEADER_BYTES) * tilesInAll) / count;
}
