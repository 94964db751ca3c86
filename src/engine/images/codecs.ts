import decodeJpegBuffer, { init as initJpegDecoder } from '@jsquash/jpeg/decode';
import encodeJpegBuffer, { init as initJpegEncoder } from '@jsquash/jpeg/encode';
import decodePngBuffer, { init as initPngDecoder } from '@jsquash/png/decode';
import encodePngBuffer, { init as initPngEncoder } from '@jsquash/png/encode';
import { AppError, failingAs } from '@/domain/errors';
import { once } from '@/domain/once';
import { loadWasm } from '../assets';
import type { Pixels } from '../types';

export type JpegOptions = NonNullable<Parameters<typeof encodeJpegBuffer>[1]>;

const startJpegDecoder = once(async () => initJpegDecoder({ module: await loadWasm('jpegDecoder') }));
const startJpegEncoder = once(async () => initJpegEncoder({ module: await loadWasm('jpegEncoder') }));
const startPngDecoder = once(async () => initPngDecoder({ module: await loadWasm('png') }));
const startPngEncoder = once(async () => initPngEncoder({ module: await loadWasm('png') }));

/** Judged by content: pickers hand over HEIC files under a JPEG's name. */
export function imageTypeOf(bytes: Uint8Array): 'jpeg' | 'png' {
  if (bytes[0] === 0xff && bytes[1] === 0xd8) return 'jpeg';
  if (bytes[0] === 0x89 && bytes[1] === 0x50) return 'png';
  throw new AppError(bytes.length === 0 ? 'emptyFile' : 'unsupportedImage');
}

/** The picture, upright. */
export function decodeImage(bytes: Uint8Array): Promise<Pixels> {
  return failingAs('damagedImage', async () => {
    const { buffer } = new Uint8Array(bytes);
    if (imageTypeOf(bytes) === 'png') return startPngDecoder().then(() => decodePngBuffer(buffer));
    return startJpegDecoder().then(() => decodeJpegBuffer(buffer, { preserveOrientation: true }));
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
