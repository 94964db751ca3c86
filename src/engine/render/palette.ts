import { isGreyWord } from '../images/samples';

const MAX_COLORS = 256;
const GREY_SHADES = 64;
const CHANNEL_SHADES = 32;

/** Greys that differ by under 4 of 255 share a key, and colours that differ by under 8. */
function keyOf(pixel: number): number {
  if (isGreyWord(pixel)) return (pixel & 0xff) >> 2;
  return GREY_SHADES + (((pixel >> 3) & 0x1f) | ((pixel >> 6) & 0x3e0) | ((pixel >> 9) & 0x7c00));
}

/** It depends on the key alone, so that a page's tiles meet without a seam. */
function colorOf(key: number): number[] {
  const levels = [0, 5, 10].map((shift) =>
    key < GREY_SHADES ? key / (GREY_SHADES - 1) : (((key - GREY_SHADES) >> shift) & 0x1f) / (CHANNEL_SHADES - 1),
  );
  return levels.map((level) => Math.round(255 * level));
}

/** The colours of one picture for the screen, gathered as it is read. */
export class Palette {
  /** Red, green and blue of each colour in turn. */
  readonly channels: number[] = [];
  private readonly indices = new Int16Array(GREY_SHADES + CHANNEL_SHADES ** 3).fill(-1);

  /** `pixel` holds red lowest. −1 for a new colour once the palette is full. */
  indexOf(pixel: number): number {
    const key = keyOf(pixel);
    if (this.indices[key] < 0 && this.channels.length < 3 * MAX_COLORS) {
      this.indices[key] = this.channels.push(...colorOf(key)) / 3 - 1;
    }
    return this.indices[key];
  }
}
