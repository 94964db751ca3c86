import { describe, expect, test } from 'vitest';
import { decodeImage } from '@/engine/images/codecs';
import { readImageHeader } from '@/engine/images/header';
import { jpegHasGps, stripJpeg } from '@/engine/images/strip-jpeg';
import {
  jpegSegment,
  makeExif,
  makeJpeg,
  makePng,
  quartersOf,
  readImage,
  SHOWN_QUARTERS,
  withExif,
  withSegments,
} from '../../support/make-image';

describe('decodeImage', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])('turns orientation %i upright', async (orientation) => {
    const files = [
      withExif(makeJpeg(), { orientation, isLittleEndian: true }),
      makePng({ chunks: { eXIf: makeExif({ orientation }) } }),
    ];
    for (const file of files) {
      const { width, height, data } = await decodeImage(file);
      expect([width, height]).toEqual(orientation < 5 ? [96, 64] : [64, 96]);
      expect(readImageHeader(file)).toMatchObject({ width, height, orientation });
      expect(quartersOf({ width, height, data: data.filter((_, at) => at % 4 < 3) })).toEqual(
        SHOWN_QUARTERS[orientation],
      );
    }
  });

  test('gives the colours of a CMYK JPEG', async () => {
    const { data, ...size } = await decodeImage(withExif(makeJpeg({ channels: 4 }), { orientation: 8 }));
    expect(size).toEqual({ width: 64, height: 96 });
    expect(quartersOf({ ...size, data: data.filter((_, at) => at % 4 < 3) }, 45)).toEqual(SHOWN_QUARTERS[8]);
  });

  test('refuses more than 65 megapixels from the header alone', async () => {
    const jpeg = Buffer.concat([Buffer.of(0xff, 0xd8), jpegSegment(0xc0, [8, 0x20, 0, 0x20, 0, 3])]);
    for (const file of [jpeg, makePng({ declared: [60_000, 60_000] })]) {
      await expect(decodeImage(file)).rejects.toMatchObject({ code: 'imageTooLarge', details: { limit: 65 } });
    }
  });
});

describe('stripJpeg', () => {
  const plain = makeJpeg();

  test('leaves only the picture', () => {
    const thumbnail = makeJpeg({ width: 8, height: 8 });
    const noted = withSegments(
      plain,
      jpegSegment(0xe1, 'Exif\0\0', makeExif({ hasGps: true }), thumbnail),
      jpegSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0<secret/>'),
      jpegSegment(0xe2, 'MPF\0secret'),
      jpegSegment(0xed, 'Photoshop 3.0\0secret'),
    );
    const afterScan = jpegSegment(0xfe, 'secret');
    const file = Buffer.concat([
      noted.subarray(0, -2),
      afterScan,
      noted.subarray(-2),
      thumbnail,
      Buffer.from('ftypmp42'),
    ]);
    expect(Buffer.from(stripJpeg(file))).toEqual(plain);
  });

  test("drops JFIF's own thumbnail", () => {
    const jfif = jpegSegment(0xe0, 'JFIF\0', [1, 1, 0, 0, 1, 0, 1, 2, 1], 'secret');
    const stripped = Buffer.from(stripJpeg(withSegments(plain, jfif)));
    expect(stripped.includes('secret')).toBe(false);
    expect(readImage(stripped).data).toEqual(readImage(plain).data);
  });
});

test('jpegHasGps finds a position in EXIF or XMP, and none in an empty or broken directory', () => {
  const jpeg = makeJpeg();
  const xmp = jpegSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0<exif:GPSLatitude>48,8N</exif:GPSLatitude>');
  const broken = jpegSegment(0xe1, 'Exif\0\0', makeExif({ hasGps: true }).subarray(0, 30));
  const files = [
    withExif(jpeg, { hasGps: true }),
    withSegments(jpeg, xmp),
    withExif(jpeg),
    withSegments(jpeg, broken),
    jpeg,
  ];
  expect(files.map(jpegHasGps)).toEqual([true, true, false, false, false]);
});
