import { crc32, deflateSync } from 'node:zlib';
import * as mupdf from 'mupdf';

const { DeviceRGB, DeviceGray, DeviceCMYK } = mupdf.ColorSpace;

/** From the top left, in reading order. */
export const QUARTERS = [
  [220, 40, 40],
  [40, 160, 70],
  [50, 80, 170],
  [240, 220, 60],
];

/** Where each EXIF orientation puts the stored quarters. */
export const SHOWN_QUARTERS = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [2, 0, 3, 1],
  7: [3, 1, 2, 0],
  8: [1, 3, 0, 2],
};

export const quarterAt = (x, y) => (x < 0.5 ? 0 : 1) + (y < 0.5 ? 0 : 2);

/** `colorAt` takes fractions of the width and height. */
function makePixmap({ width = 96, height = 64, colorAt = (x, y) => QUARTERS[quarterAt(x, y)] } = {}) {
  const pixmap = new mupdf.Pixmap(DeviceRGB, [0, 0, width, height], false);
  const pixels = pixmap.getPixels();
  for (let at = 0; at < width * height; at++) {
    pixels.set(colorAt((at % width) / width, Math.floor(at / width) / height), at * 3);
  }
  return pixmap;
}

export function makeJpeg({ channels = 3, quality = 92, ...picture } = {}) {
  const space = { 1: DeviceGray, 3: DeviceRGB, 4: DeviceCMYK }[channels];
  return Buffer.from(
    makePixmap(picture)
      .convertToColorSpace(space)
      .asJPEG(quality, channels === 4),
  );
}

export function jpegSegment(marker, ...parts) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
  return Buffer.concat([Buffer.of(0xff, marker, (body.length + 2) >> 8, body.length + 2), body]);
}

export const withSegments = (jpeg, ...segments) => Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);

/** An EXIF block from its TIFF header on. Its GPS directory holds a latitude only if `hasGps`. */
export function makeExif({ orientation = 1, hasGps = false, isLittleEndian = false } = {}) {
  const short = (value) => (isLittleEndian ? [value & 255, value >> 8] : [value >> 8, value & 255]);
  const long = (value) => (isLittleEndian ? [...short(value), 0, 0] : [0, 0, ...short(value)]);
  const entry = (tag, type, value) => [
    short(tag),
    short(type),
    long(1),
    type === 3 ? [short(value), 0, 0] : long(value),
  ];
  const main = [short(2), entry(0x0112, 3, orientation), entry(0x8825, 4, 38), long(0)];
  const gps = [short(1), entry(hasGps ? 2 : 0, 4, 0), long(0)];
  return Buffer.from([isLittleEndian ? [0x49, 0x49] : [0x4d, 0x4d], short(42), long(8), main, gps].flat(Infinity));
}

export const withExif = (jpeg, exif) => withSegments(jpeg, jpegSegment(0xe1, 'Exif\0\0', makeExif(exif)));

const uint32 = (value) => Buffer.of(value >>> 24, value >>> 16, value >>> 8, value);

/** `samplesAt` gives a pixel's bytes. `chunks` are more chunks by name, such as PLTE. */
export function makePng({ width = 96, height = 64, colorType = 2, bitDepth = 8, chunks = {}, ...picture } = {}) {
  const { samplesAt = (x, y) => QUARTERS[quarterAt(x, y)], declared = [width, height] } = picture;
  const row = (y) => [0, ...Array.from({ length: width }, (_, x) => samplesAt(x / width, y / height)).flat()];
  const all = {
    IHDR: Buffer.concat([...declared.map(uint32), Buffer.of(bitDepth, colorType, 0, 0, 0)]),
    ...chunks,
    IDAT: deflateSync(Buffer.from(Array.from({ length: height }, (_, y) => row(y)).flat())),
    IEND: [],
  };
  const written = Object.entries(all).flatMap(([name, data]) => {
    const body = Buffer.concat([Buffer.from(name), Buffer.from(data)]);
    return [uint32(body.length - 4), body, uint32(crc32(body))];
  });
  return Buffer.concat([Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'), ...written]);
}

/** The colour at fractions of the width and height, of RGB rows. */
export function colorAt({ width, height, data }, x, y) {
  const at = 3 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...data.subarray(at, at + 3)];
}

export const distance = (one, other) => Math.max(...one.map((value, channel) => Math.abs(value - other[channel])));

/** Which of QUARTERS each quarter shows, or -1. An upright picture gives [0, 1, 2, 3]. */
export function quartersOf(pixels, tolerance = 12) {
  const centres = [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => colorAt(pixels, x, y)));
  return centres.map((color) => QUARTERS.findIndex((quarter) => distance(color, quarter) <= tolerance));
}

/** A JPEG or PNG as MuPDF decodes it: RGB rows, and the resolution that it states. */
export function readImage(bytes) {
  const image = new mupdf.Image(bytes);
  const pixmap = image.toPixmap().convertToColorSpace(DeviceRGB, true);
  const step = pixmap.getNumberOfComponents();
  const data = Buffer.from(pixmap.getPixels()).filter((_, at) => at % step < 3);
  return { width: image.getWidth(), height: image.getHeight(), dpi: image.getXResolution(), data };
}
