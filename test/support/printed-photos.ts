import * as mupdf from 'mupdf';
import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { pagePixels } from './read-pdf';
import { expose } from './scenes/camera';
import { Canvas } from './scenes/canvas';
import { cornersOf, lay } from './scenes/placing';
import { makeRandom } from './scenes/random';

export const SHAPES = { a4: [595, 842], letter: [612, 792], receipt: [227, 800], card: [242.6, 153.1] };

export const INKS = { red: rgb(0.8, 0.1, 0.1), green: rgb(0.1, 0.6, 0.15), blue: rgb(0.1, 0.2, 0.8) };

const WORDS =
  'the tenant shall pay rent on or before first day of each month and keep premises in good repair during this agreement with notice given by either party'.split(
    ' ',
  );

/** A page full of real type, as a PDF. `mark` is the colour of a patch at its top left, and `draw(page)` adds more. */
export async function printed({ seed = 1, shape = 'a4', mark, lines = Infinity, fontSize = 11, ink, draw } = {}) {
  const random = makeRandom(seed);
  const doc = await PDFDocument.create();
  const font = await doc.embedFont(StandardFonts.TimesRoman);
  const page = doc.addPage(SHAPES[shape]);
  const { width, height } = page.getSize();
  const margin = width / 10;
  draw?.(page);
  if (mark) page.drawSquare({ x: margin, y: height - 2 * margin, size: margin, color: INKS[mark] });
  for (let y = height - 2.6 * margin, line = 0; y > margin && line < lines; y -= fontSize * 1.3, line++) {
    let text = '';
    while (font.widthOfTextAtSize(text, fontSize) < width - 2.6 * margin) text += `${random.pick(WORDS)} `;
    page.drawText(text, { x: margin, y, size: fontSize, font, color: ink ?? rgb(0.1, 0.1, 0.1) });
  }
  return { pdf: await doc.save(), width, height, seed, isCard: shape === 'card' };
}

/** The sheet on a dark desk, through a phone's lens. `light(x, y)` gives RGB gains at fractions of the photo. */
export function photograph(
  sheet,
  { width = 1200, height = 1600, fill = 0.8, light, centre = [0.5, 0.5], ...tilt } = {},
) {
  const random = makeRandom(sheet.seed);
  const [across, down] = Math.abs(Math.sin(tilt.turn ?? 0)) > 0.7 ? [height, width] : [width, height];
  const pixelsPerPoint = fill * Math.min(across / sheet.width, down / sheet.height);
  const flat = pagePixels(sheet.pdf, 1, { dpi: 72 * pixelsPerPoint * 1.5 });
  const artwork = new Canvas(flat.width, flat.height);
  for (let at = 0; at < flat.data.length; at++) artwork.data[at + Math.floor(at / 3)] = 12 + flat.data[at] * 0.85;

  const photo = new Canvas(width, height);
  photo.box(0, 0, width, height, [74, 62, 54]);
  const pose = { turn: 0.04, pitch: -0.15, yaw: 0.05, ...tilt, scale: 1 / 1.5 };
  pose.centre = { x: width * centre[0], y: height * centre[1] };
  lay(photo, random, artwork, pose, { radius: sheet.isCard ? artwork.width * 0.037 : 0 });
  if (light) {
    photo.fill((x, y) => light(x / width, y / height).map((gain, channel) => gain * photo.colourAt(x, y)[channel]));
  }
  expose(photo, random, false);
  const corners = cornersOf(photo, artwork, pose).map(({ x, y }) => ({ x: x / width, y: y / height }));
  return { data: photo.data, width, height, corners };
}

/** As a camera shaken sideways by `length` pixels would take it. */
export function shaken(photo, length) {
  const data = photo.data.map((_, at) => {
    let sum = 0;
    for (let step = 0; step < length; step++) sum += photo.data[(at + 4 * step) % photo.data.length];
    return sum / length;
  });
  return { ...photo, data };
}

export function asJpeg({ data, width, height }) {
  const pixmap = new mupdf.Pixmap(mupdf.ColorSpace.DeviceRGB, [0, 0, width, height], false);
  const samples = pixmap.getPixels();
  for (let at = 0; at < samples.length; at++) samples[at] = data[at + Math.floor(at / 3)];
  const jpeg = pixmap.asJPEG(90, false).slice();
  pixmap.destroy();
  return jpeg;
}

/** The images on a page of a PDF: where each lies, in points from the top left, and how it is stored. */
export function placedImages(pdf, pageNumber = 1) {
  const images = [];
  const device = new mupdf.Device({
    fillImage(image, [width, , , height, x, y]) {
      const pixmap = image.toPixmap().convertToColorSpace(mupdf.ColorSpace.DeviceRGB);
      const pixels = { width: image.getWidth(), height: image.getHeight(), data: Buffer.from(pixmap.getPixels()) };
      images.push({ x, y, width, height, bits: image.getBitsPerComponent(), pixels });
    },
  });
  pdf.loadPage(pageNumber - 1).run(device, mupdf.Matrix.identity);
  device.close();
  return images;
}
