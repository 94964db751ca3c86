import type { Pixels } from '../types';
import type { Orientation } from './exif';
import type { ImageHeader } from './header';
import { wordsOf } from './samples';

/** The PDF matrix that takes the stored picture's unit square onto the upright one. */
export const UPRIGHT_MATRIX: Record<Orientation, number[]> = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

export function turnUpright(stored: Pixels, { orientation, width, height }: ImageHeader): Pixels {
  if (orientation === 1) return stored;
  // Rows run downward, against the matrix's y.
  const [a, b, c, d, e, f] = UPRIGHT_MATRIX[orientation];
  const origin = e * (width - 1) + (1 - d - f) * (height - 1) * width + c * (width - 1);
  const [perColumn, perRow] = [a - b * width, d * width - c];
  const source = wordsOf(stored);
  const upright = new Int32Array(source.length);
  for (let row = 0, from = 0; row < stored.height; row++) {
    for (let column = 0; column < stored.width; column++) {
      upright[origin + column * perColumn + row * perRow] = source[from++];
    }
  }
  return { width, height, data: new Uint8ClampedArray(upright.buffer) };
}
