import { PDFDict, PDFName, PDFStream, type PDFObject } from 'pdf-lib';
import { mapRect, rectToRect, scaling, type Matrix } from '@/domain/matrix';
import { dictAt, itemsAt, keyOf, numberAt, numbersAt, rectAt, valueAt } from '../pdf/objects';
import type { Drawing } from './drawing';

const HIDDEN = 1 << 1;
const NOT_ON_SCREEN = 1 << 5;

function isOnHiddenLayer(annotation: PDFDict): boolean {
  const membership = dictAt(annotation, 'OC');
  if (!membership) return false;
  const { context } = annotation;
  const defaults = dictAt(dictAt(context.lookup(context.trailerInfo.Root, PDFDict), 'OCProperties'), 'D');
  const hidden = itemsAt(defaults, 'OFF');
  const layers = itemsAt(membership, 'OCGs');
  return (layers.length > 0 ? layers : [membership]).every((layer) => hidden.includes(layer));
}

export function isShown(annotation: PDFDict): boolean {
  return !((numberAt(annotation, 'F') ?? 0) & (HIDDEN | NOT_ON_SCREEN)) && !isOnHiddenLayer(annotation);
}

/** One stream, or a dictionary with a stream for each state. */
export function normalAppearances(annotation: PDFDict): PDFObject | undefined {
  return valueAt(dictAt(annotation, 'AP'), 'N');
}

export function setNormalAppearances(annotation: PDFDict, appearances: PDFObject): void {
  annotation.set(keyOf('AP'), annotation.context.obj({ N: appearances }));
}

export function currentAppearance(annotation: PDFDict): PDFStream | undefined {
  const normal = normalAppearances(annotation);
  const state = valueAt(annotation, 'AS');
  const current = normal instanceof PDFDict && state instanceof PDFName ? valueAt(normal, state) : normal;
  return current instanceof PDFStream ? current : undefined;
}

/** An appearance as readers place it: stretched over its annotation's rectangle. None if either has no area. */
export function appearanceOnPage(annotation: PDFDict, appearance: PDFObject | undefined): Drawing[] {
  if (!(appearance instanceof PDFStream)) return [];
  const rect = rectAt(annotation, 'Rect');
  const box = rectAt(appearance.dict, 'BBox');
  if (!rect || !box) return [];
  const own = numbersAt(appearance.dict, 'Matrix');
  const matrix = rectToRect(mapRect(own.length === 6 ? (own as Matrix) : scaling(1), box), rect);
  // An appearance may leave this out, and an XObject may not.
  appearance.dict.set(keyOf('Subtype'), keyOf('Form'));
  return matrix.every(Number.isFinite) ? [{ ref: annotation.context.register(appearance), matrix }] : [];
}
