import { toBase64 } from '@exodus/bytes/base64.js';
import { FIXED } from '@/constants/theme';
import { readImageHeader, type ImageHeader } from '@/engine/images/header';
import type { Shrinking, ShrunkPhoto } from '@/services/contracts/imaging';
import { shrunkSize } from '@/services/imaging/shrink-photo';

/** A JPEG can be decoded at any number of eighths of its size, in much less time. */
async function decodeAtLeast(data: Uint8Array, { type, stored }: ImageHeader, scale: number): Promise<ImageBitmap> {
  const scaled = (length: number): number => Math.ceil((length * Math.ceil(8 * scale)) / 8);
  const size = { desiredWidth: scaled(stored.width), desiredHeight: scaled(stored.height) };
  const decoder = new ImageDecoder({ data, type: `image/${type}`, ...size });
  const { image } = await decoder.decode().finally(() => decoder.close());
  // Chromium does not free a frame that a worker has drawn on a canvas.
  return createImageBitmap(image).finally(() => image.close());
}

/** The browser's decoder stands in for the native one that Skia has on a phone. */
export async function shrinkPhoto(file: Uint8Array, { longSide, quality }: Shrinking): Promise<ShrunkPhoto> {
  const header = readImageHeader(file);
  const { width, height } = shrunkSize(header, longSide);
  const photo = await decodeAtLeast(file, header, width / header.width);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;
  Object.assign(context, { fillStyle: FIXED.paper, imageSmoothingQuality: 'medium' });
  context.fillRect(0, 0, width, height);
  context.drawImage(photo, 0, 0, width, height);
  photo.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  const base64 = toBase64(new Uint8Array(await jpeg.arrayBuffer()));
  return { base64, width, height, original: { width: header.width, height: header.height } };
}
