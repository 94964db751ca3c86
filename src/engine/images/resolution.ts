import { crc32 } from '@exodus/bytes/crc.js';
import { joinBytes } from '../pdf/bytes';

const INCHES_PER_METRE = 1 / 0.0254;
/** Where our encoders' first segment or chunk puts it: JFIF's density unit, and the end of IHDR. */
const JFIF_UNIT_OFFSET = 13;
const IHDR_END = 33;

// With its resolution noted, a picture prints at true size and passes the upload forms that check for one.

/** For the output of `encodeJpeg`, which it changes. */
export function jpegWithDpi(jpeg: Uint8Array, dpi: number): Uint8Array {
  jpeg.set([1, dpi >> 8, dpi, dpi >> 8, dpi], JFIF_UNIT_OFFSET);
  return jpeg;
}

/** For the output of `encodePng`. */
export function pngWithDpi(png: Uint8Array, dpi: number): Uint8Array {
  const chunk = Uint8Array.of(0, 0, 0, 9, ...new TextEncoder().encode('pHYs'), ...new Uint8Array(8), 1, 0, 0, 0, 0);
  const view = new DataView(chunk.buffer);
  for (const axis of [8, 12]) view.setUint32(axis, Math.round(dpi * INCHES_PER_METRE));
  view.setUint32(17, crc32(chunk.subarray(4, 17)));
  return joinBytes([png.subarray(0, IHDR_END), chunk, png.subarray(IHDR_END)]);
}
