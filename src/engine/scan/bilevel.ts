import { zlibSync } from 'fflate';
import type { Size } from '@/domain/geometry';
import { decodeImage } from '../images/codecs';

export interface BilevelImage extends Size {
  /** Deflated rows of one bit a pixel, with 1 for white. */
  bits: Uint8Array;
}

export async function packBilevel({ image }: { image: Uint8Array }): Promise<BilevelImage> {
  const { data, width, height } = await decodeImage(image);
  const rowBytes = Math.ceil(width / 8);
  const rows = new Uint8Array(rowBytes * height).fill(255);
  for (let y = 0, green = 1; y < height; y++) {
    for (let x = 0; x < width; x++, green += 4) {
      if (data[green] < 128) rows[y * rowBytes + (x >> 3)] &= ~(128 >> (x & 7));
    }
  }
  return { bits: zlibSync(rows, { level: 9 }), width, height };
}
