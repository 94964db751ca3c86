import { clamp, type Quad, type Size } from '@/domain/geometry';
import { scaleQuad, squareToQuad } from '@/domain/perspective';
import type { Pixels } from '../types';

/** For each cell of a grid laid over the sheet, row by row: the offset in `photo.data` of the pixel under it. */
export function offsetsUnder(photo: Pixels, corners: Quad, { width, height }: Size): Int32Array {
  const [a, b, c, d, e, f, g, h] = squareToQuad(scaleQuad(corners, photo));
  const offsets = new Int32Array(width * height);
  for (let row = 0, cell = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const depth = g * u + h * v + 1;
      const x = clamp(Math.floor((a * u + b * v + c) / depth), 0, photo.width - 1);
      const y = clamp(Math.floor((d * u + e * v + f) / depth), 0, photo.height - 1);
      offsets[cell++] = (y * photo.width + x) * 4;
    }
  }
  return offsets;
}

export function lumaAt({ data }: Pixels, offset: number): number {
  return (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
}
