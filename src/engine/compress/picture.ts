import { PDFArray, PDFName, PDFNumber, PDFRawStream, PDFStream, type PDFDict, type PDFObject } from 'pdf-lib';
import type { Size } from '@/domain/geometry';
import { colorSpaceFor } from '../images/color-space';
import { itemsAt, nameAt, numberAt, setEntries, valueAt } from '../pdf/objects';
import type { SharedStream } from './duplicates';
import { filtersOf } from './repack';

/** An image that may be stored as a smaller JPEG. */
export interface Picture extends SharedStream {
  /** The size at which it must stay legible. */
  inches: Size;
}

export interface Jpeg extends Size {
  bytes: Uint8Array;
  isGray: boolean;
}

/** Logos and icons have little to give, and show every artefact. */
const MIN_BYTES = 8_000;

function dictOf(object: PDFObject | undefined): PDFDict | undefined {
  return object instanceof PDFStream ? object.dict : undefined;
}

export function pixelsOf({ dict }: PDFRawStream): Size {
  return { width: numberAt(dict, 'Width') ?? 0, height: numberAt(dict, 'Height') ?? 0 };
}

/** These tie transparency to exact samples or to the image's own grid. */
function hasFragileMask(dict: PDFDict): boolean {
  const isMatted = valueAt(dictOf(valueAt(dict, 'SMask')), 'Matte') !== undefined;
  return isMatted || valueAt(dict, 'Mask') instanceof PDFArray || Boolean(numberAt(dict, 'SMaskInData'));
}

/** One bit a pixel is smaller and sharper than any JPEG. */
function hasShades(stream: PDFRawStream): boolean {
  return (numberAt(stream.dict, 'BitsPerComponent') ?? (filtersOf(stream).includes('JPXDecode') ? 8 : 1)) > 1;
}

/** Masks keep their own resolution, so edges stay sharp over a reduced picture. */
export function findReducible<Entry extends SharedStream>(streams: Entry[]): Entry[] {
  const images = streams.filter(({ stream }) => nameAt(stream.dict, 'Subtype') === 'Image');
  const masks = new Set(images.map(({ stream }) => stream.dict.get(PDFName.of('SMask'))));
  return images.filter(
    ({ refs, stream }) =>
      stream.contents.length >= MIN_BYTES &&
      hasShades(stream) &&
      !hasFragileMask(stream.dict) &&
      !refs.some((ref) => masks.has(ref)),
  );
}

const CHANNELS_BY_SPACE: Record<string, number | undefined> = {
  '/DeviceGray': 1,
  '/CalGray': 1,
  '/DeviceRGB': 3,
  '/CalRGB': 3,
};

/** Grey and RGB samples go into the JPEG as they are, and keep their colour space. Undefined for all others. */
export function keptChannels({ dict }: PDFRawStream): number | undefined {
  const [family, profile] = itemsAt(dict, 'ColorSpace');
  if (family !== PDFName.of('ICCBased')) return CHANNELS_BY_SPACE[String(family)];
  return [1, 3].find((channels) => channels === numberAt(dictOf(profile), 'N'));
}

/** `original` with new samples. Its masks, layer and place in the structure stay. */
export function withJpeg(original: PDFRawStream, { bytes, width, height, isGray }: Jpeg): PDFRawStream {
  const dict = original.dict.clone();
  const channels = isGray ? 1 : 3;
  setEntries(dict, {
    Width: PDFNumber.of(width),
    Height: PDFNumber.of(height),
    BitsPerComponent: PDFNumber.of(8),
    Filter: PDFName.of('DCTDecode'),
    Decode: undefined,
    DecodeParms: undefined,
    DL: undefined,
  });
  if (keptChannels(original) !== channels) setEntries(dict, { ColorSpace: colorSpaceFor(dict.context, channels) });
  return PDFRawStream.of(dict, bytes);
}
