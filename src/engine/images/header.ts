import { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { readExif, type Orientation } from './exif';
import { contentOf, jpegSegments } from './jpeg-segments';
import { pngChunks } from './png-chunks';

/** Its width and height are those of the upright picture. */
interface CommonHeader extends Size {
  /** The size as coded, before `orientation` applies. */
  stored: Size;
  orientation: Orientation;
  bitDepth: number;
}

export interface JpegHeader extends CommonHeader {
  type: 'jpeg';
  channels: number;
  /** Baseline or progressive. PDF readers draw no other coding. */
  hasUsualCoding: boolean;
}

export interface PngHeader extends CommonHeader {
  type: 'png';
  colorType: number;
  isInterlaced: boolean;
}

export type ImageHeader = JpegHeader | PngHeader;

const FRAME_MARKERS = new Set([0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf]);
const PROGRESSIVE_FRAME = 0xc2;
const FRAME_BYTES = 10;
const IHDR_BYTES = 13;

/** Judged by content: pickers hand over HEIC files under a JPEG's name. */
export function imageTypeOf(bytes: Uint8Array): ImageHeader['type'] {
  if (bytes[0] === 0xff && bytes[1] === 0xd8) return 'jpeg';
  if (bytes[0] === 0x89 && bytes[1] === 0x50) return 'png';
  throw new AppError(bytes.length === 0 ? 'emptyFile' : 'unsupportedImage');
}

function commonHeader(stored: Size, bitDepth: number, exif: Uint8Array | undefined): CommonHeader {
  if (stored.width === 0 || stored.height === 0) throw new AppError('damagedImage');
  const { orientation } = readExif(exif);
  const upright = orientation < 5 ? stored : { width: stored.height, height: stored.width };
  return { ...upright, stored, orientation, bitDepth };
}

function readJpegHeader(file: Uint8Array): JpegHeader {
  let exif: Uint8Array | undefined;
  for (const segment of jpegSegments(file)) {
    const { marker, bytes } = segment;
    exif ??= contentOf(segment, 'exif');
    if (!FRAME_MARKERS.has(marker) || bytes.length < FRAME_BYTES) continue;
    const view = new DataView(bytes.buffer, bytes.byteOffset);
    const common = commonHeader({ width: view.getUint16(7), height: view.getUint16(5) }, bytes[4], exif);
    return { ...common, type: 'jpeg', channels: bytes[9], hasUsualCoding: marker <= PROGRESSIVE_FRAME };
  }
  throw new AppError('damagedImage');
}

function readPngHeader(file: Uint8Array): PngHeader {
  const [first, ...rest] = pngChunks(file);
  if (first?.name !== 'IHDR' || first.data.length < IHDR_BYTES) throw new AppError('damagedImage');
  const { data } = first;
  const view = new DataView(data.buffer, data.byteOffset);
  const exif = rest.find(({ name }) => name === 'eXIf')?.data;
  const common = commonHeader({ width: view.getUint32(0), height: view.getUint32(4) }, data[8], exif);
  return { ...common, type: 'png', colorType: data[9], isInterlaced: data[12] !== 0 };
}

/** What a JPEG or PNG says of itself, with no pixel decoded. */
export function readImageHeader(bytes: Uint8Array): ImageHeader {
  return imageTypeOf(bytes) === 'jpeg' ? readJpegHeader(bytes) : readPngHeader(bytes);
}
