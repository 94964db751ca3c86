import { latin1toString } from '@exodus/bytes/single-byte.js';
import { PDFDict, PDFStream, type PDFObject, type PDFRef } from 'pdf-lib';
import type { Rect } from '@/domain/geometry';
import { intersection } from '@/domain/matrix';
import { dictsAt, nameAt, numberAt, numbersAt, rectAt, valueAt } from '../pdf/objects';
import { appearanceOnPage, isShown, normalAppearances, setNormalAppearances } from './annotations';
import { decodeContent } from './content';
import { addGroup, addXObject, operatorsOf, xObjectsOf, type Mark } from './drawing';
import { outlinedShape } from './shapes';

/** The first two let the page through, and readers move and scale the others as they please. */
const LEFT_ALONE = ['Link', 'Highlight', 'Text', 'Popup'];
const FILLS_AN_AREA = /(^|\s)([fFbB]\*?|Do|sh|EI)(\s|$)/;

/** Most fields are only letters and a border, which hide nothing. */
function mayHide(subtype: string, appearance: PDFObject | undefined): boolean {
  if (!(appearance instanceof PDFStream)) return false;
  return subtype !== 'Widget' || FILLS_AN_AREA.test(latin1toString(decodeContent(appearance) ?? new Uint8Array()));
}

/** What readers make up for a filled shape that was saved without an appearance. */
function impliedAppearance(annotation: PDFDict, subtype: string, rect: Rect): PDFObject | undefined {
  const fill = numbersAt(annotation, 'IC');
  if (fill.length === 0 || !['Square', 'Circle'].includes(subtype)) return undefined;
  const { context } = annotation;
  const shape = outlinedShape(annotation, rect, {
    fill,
    border: numbersAt(annotation, 'C'),
    isRound: subtype === 'Circle',
  });
  const opacity = numberAt(annotation, 'CA') ?? 1;
  const Resources = { ExtGState: { Opacity: { ca: opacity, CA: opacity } } };
  return context.lookup(addXObject(context, `/Opacity gs\n${shape}`, { ...rect, x: 0, y: 0 }, { Resources }));
}

function withMarks(annotation: PDFDict, rect: Rect, appearance: PDFObject | undefined, marks: Mark[]): PDFRef {
  const { context } = annotation;
  const own = appearanceOnPage(annotation, appearance);
  // The marks show only where the annotation paints. Elsewhere the page's own copy shows through, and is not doubled.
  const painted = addGroup(context, own, rect, { Group: { S: 'Transparency' } });
  const ExtGState = { Painted: { SMask: { S: 'Alpha', G: painted } } };
  const above = addGroup(context, marks, rect, { Group: { S: 'Transparency' } });
  const Resources = { ExtGState, XObject: { ...xObjectsOf(context, own), Marks: above } };
  return addXObject(context, `${operatorsOf(context, own)}/Painted gs /Marks Do`, rect, { Resources });
}

function raiseOver(annotation: PDFDict, subtype: string, rect: Rect, marks: Mark[]): void {
  const normal = normalAppearances(annotation) ?? impliedAppearance(annotation, subtype, rect);
  if (mayHide(subtype, normal)) return setNormalAppearances(annotation, withMarks(annotation, rect, normal, marks));
  if (!(normal instanceof PDFDict)) return;
  const states = normal.clone();
  const hiding = normal.keys().filter((state) => mayHide(subtype, valueAt(normal, state)));
  for (const state of hiding) states.set(state, withMarks(annotation, rect, valueAt(normal, state), marks));
  if (hiding.length > 0) setNormalAppearances(annotation, states);
}

/**
 * Readers draw comments and fields over the page, and a preview draws marks over them all.
 * So each one that would hide a mark draws that mark again, and stays a comment or a field.
 */
export function raiseOverAnnotations(page: PDFDict, marks: Mark[]): void {
  for (const annotation of dictsAt(page, 'Annots')) {
    const subtype = nameAt(annotation, 'Subtype') ?? '';
    if (LEFT_ALONE.includes(subtype)) continue;
    const rect = rectAt(annotation, 'Rect');
    if (!rect || !isShown(annotation)) continue;
    const beneath = marks.filter(({ area }) => intersection(area, rect));
    if (beneath.length > 0) raiseOver(annotation, subtype, rect, beneath);
  }
}
