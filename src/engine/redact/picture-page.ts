import type { PDFDict, PDFDocument, PDFRef } from 'pdf-lib';
import { clamp, POINTS_PER_INCH, type Rect } from '@/domain/geometry';
import { chain, scaling, translation } from '@/domain/matrix';
import { fractionsToPdf } from '@/domain/page-space';
import { encodeJpeg } from '../images/codecs';
import { embedImage } from '../images/embed';
import { losslessStream } from '../images/embed-png';
import { CHANNELS, isFlat, isGrey } from '../images/samples';
import { operands } from '../marks/drawing';
import { pageSpaceOf } from '../marks/page-space';
import { keyOf, setEntries } from '../pdf/objects';
import type { PdfiumDocument } from '../pdfium/document';
import { drawPage } from '../render/draw-page';
import type { Pixels } from '../types';

const DPI = 200;
const MAX_PIXELS = 16_000_000;
const SHAPE_KEYS = ['MediaBox', 'CropBox', 'Rotate', 'UserUnit'];

/** One pixel more on each side takes the soft edges of letters too. */
function paintOut({ data, width, height }: Pixels, rect: Rect): void {
  if (rect.width <= 0 || rect.height <= 0) return;
  const span = (start: number, length: number, limit: number): number[] =>
    [Math.floor(start * limit) - 1, Math.ceil((start + length) * limit) + 1].map((edge) => clamp(edge, 0, limit));
  const [left, right] = span(rect.x, rect.width, width);
  const [top, bottom] = span(rect.y, rect.height, height);
  for (let row = top; row < bottom; row++) data.fill(0, (row * width + left) * 4, (row * width + right) * 4);
}

async function embedPixels(doc: PDFDocument, pixels: Pixels): Promise<PDFRef> {
  if (!isFlat(pixels)) {
    return (await embedImage(doc, await encodeJpeg(pixels, { quality: 85, progressive: false, baseline: true }))).ref;
  }
  return doc.context.register(await losslessStream(doc.context, pixels, isGrey(pixels) ? CHANNELS.gray : CHANNELS.rgb));
}

/** A new page of the same shape, which holds only a picture of `original` with the rects painted out. */
export async function picturePage(
  doc: PDFDocument,
  original: PDFDict,
  shown: PdfiumDocument,
  page: number,
  rects: Rect[],
): Promise<PDFDict> {
  const { context } = doc;
  const space = pageSpaceOf(original);
  const { width, height } = space.size;
  const pixels = drawPage(
    shown,
    page,
    width * Math.min(DPI / POINTS_PER_INCH, Math.sqrt(MAX_PIXELS / (width * height))),
  );
  rects.forEach((rect) => paintOut(pixels, rect));

  const matrix = chain(scaling(1, -1), translation(0, 1), fractionsToPdf(space));
  const picture = context.obj({ Type: 'Page' });
  setEntries(picture, {
    ...Object.fromEntries(SHAPE_KEYS.map((key) => [key, original.get(keyOf(key))])),
    Resources: context.obj({ XObject: { Picture: await embedPixels(doc, pixels) } }),
    Contents: context.register(context.stream(`q ${operands(...matrix)} cm /Picture Do Q`)),
  });
  return picture;
}
