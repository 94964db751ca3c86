/** EXIF's own numbering: 1 is upright, 2 to 4 keep the shape, 5 to 8 lie on their side. */
export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

export interface Exif {
  orientation: Orientation;
  hasGps: boolean;
}

const TAG = { orientation: 0x0112, gpsDirectory: 0x8825, gpsLatitude: 2, gpsLongitude: 4 };
const TYPE_SHORT = 3;
const ENTRY_BYTES = 12;
const TIFF_HEADER_BYTES = 8;

/** Each tag's first value, or its offset. Entries past the end of a damaged block are left out. */
function readDirectory(view: DataView, offset: number, isLittleEndian: boolean): Map<number, number> {
  const values = new Map<number, number>();
  if (offset + 2 > view.byteLength) return values;
  const end = Math.min(view.byteLength, offset + 2 + view.getUint16(offset, isLittleEndian) * ENTRY_BYTES);
  for (let entry = offset + 2; entry + ENTRY_BYTES <= end; entry += ENTRY_BYTES) {
    const isShort = view.getUint16(entry + 2, isLittleEndian) === TYPE_SHORT;
    const value = isShort ? view.getUint16(entry + 8, isLittleEndian) : view.getUint32(entry + 8, isLittleEndian);
    values.set(view.getUint16(entry, isLittleEndian), value);
  }
  return values;
}

/** Reads an EXIF block from its TIFF header on. */
export function readExif(tiff: Uint8Array | undefined): Exif {
  if (!tiff || tiff.length < TIFF_HEADER_BYTES) return { orientation: 1, hasGps: false };
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = tiff[0] === 0x49;
  const main = readDirectory(view, view.getUint32(4, isLittleEndian), isLittleEndian);
  const gps = readDirectory(view, main.get(TAG.gpsDirectory) ?? Infinity, isLittleEndian);
  const orientation = main.get(TAG.orientation) ?? 1;
  return {
    orientation: orientation >= 1 && orientation <= 8 ? (orientation as Orientation) : 1,
    // Cameras write an empty GPS directory when they have no fix.
    hasGps: gps.has(TAG.gpsLatitude) || gps.has(TAG.gpsLongitude),
  };
}
