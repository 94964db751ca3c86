import { PDFName } from 'pdf-lib';
import { quarterAt, QUARTERS } from '../../support/make-image';
import { makePdf } from '../../support/make-pdf';
import { readPdf } from '../../support/read-pdf';
import { makeRandom } from '../../support/scenes/random';

export const SIDE = 640;

export function grainy(seed = 1) {
  const random = makeRandom(seed);
  return (x, y) => QUARTERS[quarterAt(x, y)].map((value) => value + random.between(-14, 14));
}

export function samples(samplesAt, side = SIDE) {
  const count = samplesAt(0, 0).length;
  const data = new Uint8Array(side * side * count);
  for (let at = 0; at < side * side; at++) data.set(samplesAt((at % side) / side, at / side / side), at * count);
  return data;
}

export const imageEntries = (entries, side = SIDE) => ({
  Subtype: 'Image',
  Width: side,
  Height: side,
  BitsPerComponent: 8,
  ColorSpace: 'DeviceRGB',
  ...entries,
});

export const flateImage = (context, samplesAt, entries, side) =>
  context.register(context.flateStream(samples(samplesAt, side), imageEntries(entries, side)));

/** Square pages with a line of text. `makeUses(context)` gives an [XObject, side in points] for each to draw. */
export function pdfWith(makeUses, pages = 1) {
  const change = (doc) =>
    makeUses(doc.context).forEach(([ref, side = 842], index) => {
      const { node } = doc.getPage(index);
      node.setXObject(PDFName.of('Picture'), ref);
      node.addContentStream(doc.context.register(doc.context.stream(`q ${side} 0 0 ${side} 0 0 cm /Picture Do Q`)));
    });
  return makePdf({ pages, size: [842, 842], change });
}

export const pictureOn = (bytes, page = 1) =>
  readPdf(bytes)
    .findPage(page - 1)
    .get('Resources', 'XObject', 'Picture');
