export const MARKER = {
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  app14: 0xee,
} as const;

export interface JpegSegment {
  marker: number;
  /** The whole segment. A scan includes its coded data. */
  bytes: Uint8Array;
}

/** The application segments that we know, by their marker and the label that they open with. */
const LABELS = {
  jfif: [MARKER.app0, 'JFIF\0'],
  exif: [MARKER.app1, 'Exif\0\0'],
  profile: [MARKER.app2, 'ICC_PROFILE\0'],
  adobe: [MARKER.app14, 'Adobe'],
} as const;

const MARKER_AND_LENGTH = 4;

/** What follows the label, if the segment is of that kind. */
export function contentOf({ marker, bytes }: JpegSegment, kind: keyof typeof LABELS): Uint8Array | undefined {
  const [wantedMarker, label] = LABELS[kind];
  const labelEnd = MARKER_AND_LENGTH + label.length;
  if (marker !== wantedMarker) return undefined;
  return String.fromCharCode(...bytes.subarray(MARKER_AND_LENGTH, labelEnd)) === label
    ? bytes.subarray(labelEnd)
    : undefined;
}

/** Passes over padding, stuffed bytes and restart markers. Gives the file's length if no marker is left. */
function findMarker(bytes: Uint8Array, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const marker = bytes[at + 1];
    if (marker >= 0xc0 && marker < 0xff && (marker & 0xf8) !== 0xd0) return at;
  }
  return bytes.length;
}

/** Tables, another scan, a note or the end. Anything else is damage, or foreign data after a missing end. */
function mayFollowScan(marker: number): boolean {
  return [0xc4, 0xcc, 0xfe].includes(marker) || (marker >= MARKER.endOfImage && marker <= 0xef);
}

/** The segments of the first picture in the file. Cameras append other pictures and videos after it. */
export function* jpegSegments(bytes: Uint8Array): Generator<JpegSegment> {
  let hasScan = false;
  for (let start = findMarker(bytes, 0); start < bytes.length;) {
    const marker = bytes[start + 1];
    if (hasScan && !mayFollowScan(marker)) return;
    hasScan ||= marker === MARKER.startOfScan;
    const hasLength = marker !== MARKER.startOfImage && marker !== MARKER.endOfImage;
    const end = start + 2 + (hasLength ? (bytes[start + 2] << 8) | bytes[start + 3] : 0);
    const next = marker === MARKER.endOfImage ? bytes.length : findMarker(bytes, end);
    yield { marker, bytes: bytes.subarray(start, marker === MARKER.startOfScan ? next : end) };
    start = next;
  }
}
