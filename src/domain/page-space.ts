import { PAPER_POINTS, type Rect, type Size } from './geometry';
import { chain, intersection, invert, mapRect, rotation, scaling, translation, type Matrix } from './matrix';

export interface PageBoxes {
  mediaBox: Rect | null;
  cropBox: Rect | null;
  rotate: number;
}

/**
 * A page as displayed: cropped, turned, and measured in points from its top left.
 * A UserUnit enlarges a page and its marks alike, so it is left out here, as it is from the viewer's page sizes.
 */
export interface PageSpace {
  size: Size;
  toPdf: Matrix;
}

/** Odd boxes and angles are read as PDFium reads them, since it draws the preview. */
export function pageSpace({ mediaBox, cropBox, rotate }: PageBoxes): PageSpace {
  const sheet = mediaBox ?? { x: 0, y: 0, ...PAPER_POINTS.letter };
  const visible = (cropBox && intersection(cropBox, sheet)) ?? sheet;
  const turn = chain(scaling(1, -1), rotation(Math.trunc(rotate / 90) * 90));
  const { x, y, width, height } = mapRect(turn, visible);
  return { size: { width, height }, toPdf: invert(chain(turn, translation(-x, -y))) };
}

/** For positions given as fractions of the displayed page. */
export function fractionsToPdf({ size, toPdf }: PageSpace): Matrix {
  return chain(scaling(size.width, size.height), toPdf);
}
