import { toHex } from '@exodus/bytes/hex.js';
import type { PDFContext, PDFRef } from 'pdf-lib';
import type { Rect, Size } from '@/domain/geometry';
import { chain, mapRect, type Matrix } from '@/domain/matrix';
import { remember } from '../remember';

/** An XObject, and the matrix that it is drawn under. */
export interface Drawing {
  ref: PDFRef;
  matrix: Matrix;
}

/** A drawing that fills a box of this size, measured as on a screen: from the top left. */
export interface Art extends Drawing, Size {}

/** Art on a page, with the part of PDF space that it covers. */
export interface Mark extends Drawing {
  area: Rect;
}

type Entries = NonNullable<Parameters<PDFContext['stream']>[1]>;

const namePrefixes = new WeakMap<PDFContext, string>();

/** The random part keeps it apart from the names that an earlier save left on the page. */
function resourceName(context: PDFContext, { objectNumber }: PDFRef): string {
  const prefix = remember(namePrefixes, context, () => toHex(crypto.getRandomValues(new Uint8Array(3))));
  return `M${prefix}${objectNumber}`;
}

/** PDF has no exponents. */
export function operands(...numbers: number[]): string {
  return numbers.map((number) => Math.round(number * 1e6) / 1e6).join(' ');
}

export function operatorsOf(context: PDFContext, drawings: Drawing[]): string {
  return drawings
    .map(({ ref, matrix }) => `q ${operands(...matrix)} cm /${resourceName(context, ref)} Do Q\n`)
    .join('');
}

export function xObjectsOf(context: PDFContext, drawings: Drawing[]): Record<string, PDFRef> {
  return Object.fromEntries(drawings.map(({ ref }) => [resourceName(context, ref), ref]));
}

export function addXObject(context: PDFContext, operators: string, box: Rect, entries: Entries): PDFRef {
  const BBox = [box.x, box.y, box.x + box.width, box.y + box.height];
  return context.register(context.stream(operators, { Type: 'XObject', Subtype: 'Form', BBox, ...entries }));
}

/** Several drawings as one XObject. */
export function addGroup(context: PDFContext, drawings: Drawing[], box: Rect, entries: Entries = {}): PDFRef {
  const Resources = { XObject: xObjectsOf(context, drawings) };
  return addXObject(context, operatorsOf(context, drawings), box, { Resources, ...entries });
}

/** For an XObject that draws upright in the unit square, as an image does. */
export function pictureArt(ref: PDFRef, { width, height }: Size): Art {
  return { ref, width, height, matrix: [width, 0, 0, -height, 0, height] };
}

/** `boxToPdf` takes the art's box into a page's PDF space. */
export function markOf({ ref, matrix, width, height }: Art, boxToPdf: Matrix): Mark {
  return { ref, matrix: chain(matrix, boxToPdf), area: mapRect(boxToPdf, { x: 0, y: 0, width, height }) };
}
