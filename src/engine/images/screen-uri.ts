import { toBase64 } from '@exodus/bytes/base64.js';
import { jpegUri } from '@/domain/jpeg-uri';
import type { Pixels } from '../types';

const SCREEN_QUALITY = 0.9;

/** A JPEG data URI from the browser's own fast encoder. For the screen only, and only in a worker. */
export async function toScreenUri({ data, width, height }: Pixels): Promise<string> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d', { willReadFrequently: true })?.putImageData(new ImageData(data, width, height), 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: SCREEN_QUALITY });
  return jpegUri(toBase64(new Uint8Array(await jpeg.arrayBuffer())));
}
