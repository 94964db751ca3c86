import * as mupdf from 'mupdf';
import { degrees, rgb } from 'pdf-lib';
import { makePdf } from './make-pdf';

// How strongly a pixel shows each colour.
export const RED = (red, green, blue) => red - Math.max(green, blue);
export const GREEN = (red, green, blue) => green - Math.max(red, blue);
export const BLUE = (red, green, blue) => blue - Math.max(red, green);
export const DARK = (...parts) => (BLUE(...parts) > 40 ? 0 : 255 - Math.max(...parts));

const FAINTEST = 24;

/** The centre of mass of `hue`, and the edges of where it has at least half of its full strength. Null for none. */
export function findInk({ width, height, data }, hue) {
  const step = data.length / (width * height);
  const strengths = new Int16Array(width * height).map((_, at) =>
    hue(data[at * step], data[at * step + 1], data[at * step + 2]),
  );
  const strongest = strengths.reduce((most, strength) => Math.max(most, strength), 0);
  if (strongest < FAINTEST) return null;
  const ink = { left: width, top: height, right: 0, bottom: 0, x: 0, y: 0, strongest };
  let mass = 0;
  strengths.forEach((strength, at) => {
    if (strength < strongest / 4) return;
    const [x, y] = [at % width, Math.floor(at / width)];
    ink.x += (x + 0.5) * strength;
    ink.y += (y + 0.5) * strength;
    mass += strength;
    if (strength < strongest / 2) return;
    ink.left = Math.min(ink.left, x);
    ink.top = Math.min(ink.top, y);
    ink.right = Math.max(ink.right, x + 1);
    ink.bottom = y + 1;
  });
  return { ...ink, x: ink.x / mass, y: ink.y / mass };
}

export function edgesOf(pixels, hue) {
  const ink = findInk(pixels, hue);
  return ink && [ink.left, ink.top, ink.right, ink.bottom];
}

/** The largest difference between two lists of numbers. */
export function gapBetween(some, others) {
  return Math.max(...some.map((value, index) => Math.abs(value - others[index])));
}

/** How many pixels of two pictures differ by more than `tolerance`, outside the rectangle `except`. */
export function countChanged(one, other, { except, tolerance = 0 } = {}) {
  const step = one.data.length / (one.width * one.height);
  let count = 0;
  for (let at = 0; at < one.width * one.height; at++) {
    const [x, y] = [(at % one.width) - except?.x, Math.floor(at / one.width) - except?.y];
    if (x >= 0 && y >= 0 && x < except.width && y < except.height) continue;
    if ([0, 1, 2].some((part) => Math.abs(one.data[at * step + part] - other.data[at * step + part]) > tolerance))
      count++;
  }
  return count;
}

export function decodePng(bytes) {
  const pixmap = new mupdf.Image(bytes).toPixmap();
  return { width: pixmap.getWidth(), height: pixmap.getHeight(), data: Buffer.from(pixmap.getPixels()) };
}

/** Red in its top left quarter and transparent elsewhere, so that a turn or a mirror shows. */
export function cornerPng(width = 200, height = 100) {
  const pixmap = new mupdf.Pixmap(mupdf.ColorSpace.DeviceRGB, [0, 0, width, height], true);
  pixmap.clear();
  const pixels = pixmap.getPixels();
  for (let y = 0; y < height / 2; y++)
    for (let x = 0; x < width / 2; x++) pixels.set([255, 0, 0, 255], (y * width + x) * 4);
  return pixmap.asPNG().slice();
}

/** Pages turned 0, 90, 180 and 270°, with an offset CropBox of 360 by 480. Two green squares serve as landmarks. */
export function makeTurnedPdf() {
  return makePdf({
    pages: 0,
    change(doc) {
      for (const angle of [0, 90, 180, 270]) {
        const page = doc.addPage();
        page.setMediaBox(-20, 10, 595, 842);
        page.setCropBox(50, 130, 360, 480);
        page.setRotation(degrees(angle));
        page.drawSquare({ x: 54, y: 134, size: 8, color: rgb(0, 1, 0) });
        page.drawSquare({ x: 398, y: 598, size: 8, color: rgb(0, 1, 0) });
      }
    },
  });
}
