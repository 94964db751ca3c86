import decodeJpegBuffer, { init as initJpegDecoder } from '@jsquash/jpeg/decode';
import encodeJpegBuffer, { init as initJpegEncoder } from '@jsquash/jpeg/encode';
import decodePngBuffer, { init as initPngDecoder } from '@jsquash/png/decode';
import encodePngBuffer, { init as initPngEncoder } from '@jsquash/png/encode';
import { failingAs } from '@/domain/errors';
import { once } from '@/domain/once';
import { loadWasm } from '../assets';
import type { Pixels } from '../types';
import { readImageHeader } from './header';
import { checkPixelCount } from './limit';
import { turnUpright } from './orientation';

export { imageTypeOf } from './header';

export type JpegOptions = NonNullable<Parameters<typeof encodeJpegBuffer>[1]>;

const startJpegDecoder = once(async () => initJpegDecoder({ module: await loadWasm('jpegDecoder') }));
const startJpegEncoder = once(async () => initJpegEncoder({ module: await loadWasm('jpegEncoder') }));
const startPngDecoder = once(async () => initPngDecoder({ module: await loadWasm('png') }));
const startPngEncoder = once(async () => initPngEncoder({ module: await loadWasm('png') }));

/** The picture, upright. One that is too large to hold is refused from its header. */
export function decodeImage(bytes: Uint8Array): Promise<Pixels> {
  return failingAs('damagedImage', async () => {
    const header = readImageHeader(bytes);
    checkPixelCount(header);
    const { buffer } = new Uint8Array(bytes);
    const [start, decode] =
      header.type === 'png' ? [startPngDecoder, decodePngBuffer] : [startJpegDecoder, decodeJpegBuffer];
    await start();
    return turnUpright(await decode(buffer), header);
  });
}

export async function encodeJpeg(pixels: Pixels, options: JpegOptions): Promise<Uint8Array> {
  await startJpegEncoder();
  return new Uint8Array(await encodeJpegBuffer(pixels, options));
}

export async function encodePng(pixels: Pixels): Promise<Uint8Array> {
  await startPngEncoder();
  return new Uint8Array(await encodePngBuffer(pixels));
}
