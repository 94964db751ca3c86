import { toBase64 } from '@exodus/bytes/base64.js';
import { fitWithin, type Size } from '@/domain/geometry';
import { logoBox } from '@/domain/watermark';
import { decodeImage } from '../images/codecs';

/** The logo's box for the layout, and a copy of it that is small enough to decode on the screen's thread. */
export interface LogoPreview extends Size {
  pngBase64: string;
}

const PREVIEW_PX: Size = { width: 640, height: 640 };

/** Only in a worker, since it scales with the browser's own canvas. */
export async function previewLogo({ logo }: { logo: Uint8Array }): Promise<LogoPreview> {
  const pixels = await decodeImage(logo);
  const bitmap = await createImageBitmap(new ImageData(pixels.data, pixels.width, pixels.height));
  const { width, height } = fitWithin(pixels, PREVIEW_PX);
  const canvas = new OffscreenCanvas(Math.ceil(width), Math.ceil(height));
  const surface = canvas.getContext('2d', { willReadFrequently: true });
  if (surface) surface.imageSmoothingQuality = 'high';
  surface?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const png = await canvas.convertToBlob({ type: 'image/png' });
  return { ...logoBox(pixels), pngBase64: toBase64(new Uint8Array(await png.arrayBuffer())) };
}
