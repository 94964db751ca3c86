import type { PDFContext, PDFRawStream } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { joinBytes } from '../pdf/bytes';
import { colorSpaceFor } from './color-space';
import type { JpegHeader } from './header';
import { contentOf, jpegSegments, MARKER } from './jpeg-segments';
import { joinPicture } from './strip-jpeg';

/** Each part of a profile opens with its number and the count of parts. */
const PROFILE_PART_PREFIX = 2;

export function jpegStream(context: PDFContext, bytes: Uint8Array, header: JpegHeader): PDFRawStream {
  if (!header.hasUsualCoding || header.bitDepth !== 8) throw new AppError('unsupportedImage');
  const segments = [...jpegSegments(bytes)];
  const isWhole = segments.at(-1)?.marker === MARKER.endOfImage;
  if (!isWhole || !segments.some(({ marker }) => marker === MARKER.startOfScan)) throw new AppError('damagedImage');
  const profileParts = segments.flatMap(
    (segment) => contentOf(segment, 'profile')?.subarray(PROFILE_PART_PREFIX) ?? [],
  );
  // Adobe's programs store inks inverted.
  const isInverted = header.channels === 4 && segments.some((segment) => contentOf(segment, 'adobe'));
  return context.stream(joinPicture(segments), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: header.stored.width,
    Height: header.stored.height,
    BitsPerComponent: 8,
    ColorSpace: colorSpaceFor(context, header.channels, joinBytes(profileParts)),
    Filter: 'DCTDecode',
    Decode: isInverted ? [1, 0, 1, 0, 1, 0, 1, 0] : undefined,
  });
}
