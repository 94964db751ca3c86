import { constants, crc32, deflateRawSync, deflateSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { PDFName } from 'pdf-lib';
import { makeJpeg, makePng } from '../../support/make-image';
import { makePdf } from '../../support/make-pdf';

const EMPTY_LAST_BLOCK = Buffer.of(3, 0);

/** Raw deflate data that gives 1,500 MB, made without ever holding that much. */
function rawBomb() {
  const megabyte = deflateRawSync(Buffer.alloc(1e6, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat([...Array(1500).fill(megabyte), EMPTY_LAST_BLOCK]);
}

const bomb = () => Buffer.concat([Buffer.of(0x78, 0x9c), rawBomb(), Buffer.alloc(4)]);

function pdfWith(contents, entries, attach) {
  const change = (doc) => attach(doc.context.register(doc.context.stream(contents, entries)), doc.getPage(0).node, doc);
  return makePdf({ pages: 2, size: [200, 200], objectStreams: false, change });
}

const FLATE = { Filter: 'FlateDecode' };
const asContent = (ref, page) => page.addContentStream(ref);

function asImage(ref, page, { context }) {
  page.setXObject(PDFName.of('Image'), ref);
  page.addContentStream(context.register(context.stream('99 0 0 99 0 0 cm /Image Do')));
}

const imageOf = (Width, Height, Filter) => ({
  Subtype: 'Image',
  Width,
  Height,
  Filter,
  BitsPerComponent: 8,
  ColorSpace: 'DeviceRGB',
});

export function jpegDeclaring(width, height) {
  const jpeg = makeJpeg();
  const frame = jpeg.toString('latin1').search(/\xff[\xc0\xc2]/);
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return jpeg;
}

/** Each of thirty nodes has the next one as both of its children. */
function doubling(context, leaf, nodeOver) {
  return Array.from({ length: 30 }).reduce(
    (child, _, level) => context.register(nodeOver(child, 2 ** (level + 1))),
    leaf,
  );
}

export function pdfOfPages(count) {
  return makePdf({
    change({ catalog, context }) {
      const Kids = Array.from({ length: count }, () =>
        context.register(context.obj({ Type: 'Page', Parent: catalog.get(PDFName.of('Pages')) })),
      );
      for (const entry of context.obj({ Kids, Count: count }).entries()) catalog.Pages().set(...entry);
    },
  });
}

/** Small files that stand for far more memory or work than a phone has. */
export const SWELLING_FILES = {
  'a colour profile that inflates to 1.5 GB': () =>
    makePng({ chunks: { iCCP: Buffer.concat([Buffer.from('p\0\0'), bomb()]) } }),
  'a letter with two million accents': () => Buffer.from(`a${'\u0301\u0316'.repeat(1e6)}`),
  'a page that inflates to 1.5 GB': () => pdfWith(bomb(), FLATE, asContent),
  'a page that inflates twice': () =>
    pdfWith(deflateSync(bomb()), { Filter: ['FlateDecode', 'FlateDecode'] }, asContent),
  'objects that inflate to 1.5 GB': () => pdfWith(bomb(), { ...FLATE, Type: 'ObjStm', N: 0, First: 0 }, () => {}),
  'a picture that inflates to 1.5 GB': () => pdfWith(bomb(), imageOf(25_000, 20_000, 'FlateDecode'), asImage),
  'a photo that declares 3,600 megapixels': () =>
    pdfWith(jpegDeclaring(60_000, 60_000), imageOf(60_000, 60_000, 'DCTDecode'), asImage),
  'a field that doubles thirty times': () =>
    makePdf({
      size: [200, 200],
      change({ catalog, context }) {
        const field = doubling(context, context.register(context.obj({ FT: 'Tx' })), (kid) =>
          context.obj({ Kids: [kid, kid] }),
        );
        catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [field] }));
      },
    }),
  'a drawing that doubles thirty times': () =>
    pdfWith('0 0 9 9 re f', { Subtype: 'Form', BBox: [0, 0, 9, 9] }, (leaf, page, doc) => {
      const twice = (X) =>
        doc.context.stream('/X Do /X Do', { Subtype: 'Form', BBox: [0, 0, 9, 9], Resources: { XObject: { X } } });
      asImage(doubling(doc.context, leaf, twice), page, doc);
    }),
};

export function pdfOfDoublingPages() {
  return makePdf({
    change(doc) {
      const tree = doubling(doc.context, doc.getPage(0).ref, (kid, Count) =>
        doc.context.obj({ Type: 'Pages', Kids: [kid, kid], Count }),
      );
      doc.catalog.set(PDFName.of('Pages'), tree);
    },
  });
}

/** Its one entry inflates to 1,500 MB, whatever size it states. */
export function zipStating(sizeBytes) {
  const zip = Buffer.from(zipSync({ 'Documents/Big.pdf': [rawBomb(), { level: 0 }] }));
  const listing = zip.lastIndexOf('PK\x01\x02');
  zip.writeUInt16LE(8, listing + 10);
  zip.writeUInt32LE(crc32(''), listing + 16);
  zip.writeUInt32LE(sizeBytes, listing + 24);
  return zip;
}
