import { includesAscii, joinBytes } from '../pdf/bytes';
import { readExif } from './exif';
import { contentOf, jpegSegments, MARKER, type JpegSegment } from './jpeg-segments';

/** A JFIF segment's label, version and density. A thumbnail may follow them. */
const JFIF_FIELDS = { start: 4, end: 16 };

function withoutThumbnail(jfif: Uint8Array): Uint8Array {
  const bare = Uint8Array.of(0xff, MARKER.app0, 0, 16, ...new Uint8Array(14));
  bare.set(jfif.subarray(JFIF_FIELDS.start, JFIF_FIELDS.end), JFIF_FIELDS.start);
  return bare;
}

/** Application segments and comments all have markers from APP0 up. Three of them bear on the colours. */
function partToKeep(segment: JpegSegment): Uint8Array[] {
  if (contentOf(segment, 'jfif')) return [withoutThumbnail(segment.bytes)];
  const isNeeded = segment.marker < MARKER.app0 || contentOf(segment, 'profile') || contentOf(segment, 'adobe');
  return isNeeded ? [segment.bytes] : [];
}

export function joinPicture(segments: JpegSegment[]): Uint8Array<ArrayBuffer> {
  return joinBytes(segments.flatMap(partToKeep));
}

/**
 * The same coded picture with no EXIF, XMP, comment, thumbnail or trailing data.
 * The orientation goes with the EXIF, so read it first. A clean file comes back at the same length.
 */
export function stripJpeg(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  return joinPicture([...jpegSegments(bytes)]);
}

/** Whether the photo's EXIF or XMP says where it was taken. */
export function jpegHasGps(bytes: Uint8Array): boolean {
  return [...jpegSegments(bytes)].some(
    (segment) =>
      segment.marker === MARKER.app1 &&
      (readExif(contentOf(segment, 'exif')).hasGps || includesAscii(segment.bytes, 'GPSLatitude')),
  );
}
