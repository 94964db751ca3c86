import decodeJpegBuffer, { init as initJpegDecoder } from '@jsquash/jpeg/decode';
import encodeJpegBuffer, { init as initJpegEncoder } from '@jsquash/jpeg/encode';
import decodePngBuffer, { init as initPngDecoder } from '@jsquash/png/decode';
import encodePngBuffer, { init as initPngEncoder } from '@jsquash/png/encode';
import { failingAs } from '@/domain/errors';
import { once } from '@/domain/once';
import { loadWasm } from '../assets';
import type { Pixels } from '../types';
import { decodeCmykJpeg } from './decode-cmyk';
import { readImageHeader, type ImageHeader } from './header';
import { checkPixelCount } from './limit';
import { turnUpright } from './orientation';

export { imageTypeOf } from './header';

export type JpegOptions = NonNullable<Parameters<typeof encodeJpegBuffer>[1]>;

const startJpegDecoder = once(async () => initJpegDecoder({ module: await loadWasm('jpegDecoder') }));
const startJpegEncoder = once(async () => initJpegEncoder({ module: await loadWasm('jpegEncoder') }));
const startPngDecoder = once(async () => initPngDecoder({ module: await loadWasm('png') }));
const startPngEncoder = once(async () => initPngEncoder({ module: await loadWasm('png') }));

function decodeAsStored(bytes: Uint8Array, header: ImageHeader): Promise<Pixels> {
  if (header.type === 'jpeg' && header.channels === 4) return decodeCmykJpeg(bytes, header);
  const { buffer } = new Uint8Array(bytes);
  if (header.type === 'png') return startPngDecoder().then(() => decodePngBuffer(buffer));
  return startJpegDecoder().then(() => decodeJpegBuffer(buffer));
}

/** The picture, upright. One that is too large to hold is refused from its header. */
export function decodeImage(bytes: Uint8Array): Promise<Pixels> {
  return failingAs('damagedImage', async () => {
    const header = readImageHeader(bytes);
    checkPixelCount(header);
    return turnUpright(await decodeAsStored(bytes, header), header);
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
