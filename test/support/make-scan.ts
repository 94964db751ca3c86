import * as mupdf from 'mupdf';
import { PDFDocument, StandardFonts } from 'pdf-lib';
import { readPdf } from './read-pdf';
import { makeRandom } from './scenes/random';

const WORDS = 'the tenant shall pay rent of 1,380.65 each month to account 4096 8813 unless agreed in writing'.split(
  ' ',
);

export function makeProse(characters, seed = 1, words = WORDS) {
  const random = makeRandom(seed);
  const parts = [];
  for (let length = 0; length < characters; length += parts.at(-1).length) {
    parts.push(random.pick(words) + (random.chance(1 / 80) ? '.\n' : ' '));
  }
  return parts.join('');
}

/** A photo of a full A4 page of 10-point print, with uneven light and sensor noise. 350 DPI makes 12 megapixels. */
export async function photographPage(seed, dpi = 350) {
  const doc = await PDFDocument.create();
  const font = await doc.embedFont(StandardFonts.TimesRoman);
  doc
    .addPage([595, 842])
    .drawText(makeProse(5500, seed), { x: 56, y: 780, size: 10, lineHeight: 13, maxWidth: 483, font });
  const pixmap = readPdf(await doc.save())
    .loadPage(0)
    .toPixmap(mupdf.Matrix.scale(dpi / 72, dpi / 72), mupdf.ColorSpace.DeviceRGB);
  const pixels = pixmap.getPixels();
  for (let at = 0, state = seed; at < pixels.length; at += 3) {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    const shade = 30 + pixels[at] * (0.8 - (0.1 * at) / pixels.length) + (state >> 28);
    pixels[at] = shade + 6;
    pixels[at + 1] = shade;
    pixels[at + 2] = shade - 10;
  }
  const jpeg = pixmap.asJPEG(88).slice();
  pixmap.destroy();
  return jpeg;
}

/** An A4 page for each JPEG. */
export async function scanOf(jpegs) {
  const doc = await PDFDocument.create();
  for (const jpeg of jpegs) doc.addPage([595, 842]).drawImage(await doc.embedJpg(jpeg), { width: 595, height: 842 });
  return doc.save();
}

export async function makeScan(pages, dpi) {
  const jpegs = [];
  for (let page = 1; page <= pages; page++) jpegs.push(await photographPage(page, dpi));
  return scanOf(jpegs);
}
