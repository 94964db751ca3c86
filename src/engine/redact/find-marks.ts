import type { Rect } from '@/domain/geometry';
import { intersection } from '@/domain/matrix';
import { findRanges } from '@/domain/phrase';
import { withPage, withPdfium, type PdfiumDocument } from '../pdfium/document';
import { readUtf16, withMemory } from '../pdfium/runtime';
import { readCharacters } from '../text/characters';
import { findMatches, toSearchablePage } from '../text/find';
import type { FoundInPages } from '../text/search';
import type { PdfSource, ReportProgress } from '../types';

export type Occurrences = Omit<FoundInPages, 'nextPage'>;

const FREE_TEXT = 3;
const WIDGET = 20;
const HIDDEN_FLAGS = 2 | 32;
const FLATTENED = 1;
/** PDFium maps to whole pixels, so the page is taken to be this many across. */
const GRID = 100_000;

function displayedRectOf({ api }: PdfiumDocument, pageHandle: number, annotation: number): Rect {
  return withMemory(api, 32, (out) => {
    api.FPDFAnnot_GetRect(annotation, out);
    const [left, top, right, bottom] = api.pdfium.HEAPF32.subarray(out / 4, out / 4 + 4);
    api.FPDF_PageToDevice(pageHandle, 0, 0, GRID, GRID, 0, left, top, out + 16, out + 20);
    api.FPDF_PageToDevice(pageHandle, 0, 0, GRID, GRID, 0, right, bottom, out + 24, out + 28);
    const [x1, y1, x2, y2] = Array.from(api.pdfium.HEAP32.subarray(out / 4 + 4, out / 4 + 8), (value) => value / GRID);
    return { x: Math.min(x1, x2), y: Math.min(y1, y2), width: Math.abs(x2 - x1), height: Math.abs(y2 - y1) };
  });
}

function shownTextOf({ api, formEnvironment }: PdfiumDocument, annotation: number): string {
  if (api.FPDFAnnot_GetFlags(annotation) & HIDDEN_FLAGS) return '';
  const subtype = api.FPDFAnnot_GetSubtype(annotation);
  if (subtype === FREE_TEXT)
    return readUtf16(api, (...buffer) => api.FPDFAnnot_GetStringValue(annotation, 'Contents', ...buffer));
  return subtype === WIDGET
    ? readUtf16(api, (...buffer) => api.FPDFAnnot_GetFormFieldValue(formEnvironment(), annotation, ...buffer))
    : '';
}

/** A field or a text box is marked whole, since each reader lays its text out anew. */
function boxesHolding(document: PdfiumDocument, pageHandle: number, phrases: string[]): Rect[] {
  const { api } = document;
  return Array.from({ length: api.FPDFPage_GetAnnotCount(pageHandle) }).flatMap((_, index) => {
    const annotation = api.FPDFPage_GetAnnot(pageHandle, index);
    const text = shownTextOf(document, annotation);
    const holdsOne = phrases.some((phrase) => findRanges(text, phrase).length > 0);
    const boxes = holdsOne ? [displayedRectOf(document, pageHandle, annotation)] : [];
    api.FPDFPage_CloseAnnot(annotation);
    return boxes;
  });
}

function findOnPage(document: PdfiumDocument, page: number, phrases: string[]): { found: Rect[][]; hasText: boolean } {
  const content = readCharacters(document, page);
  const { boxes, isFlattened } = withPage(document, page, (pageHandle) => ({
    boxes: boxesHolding(document, pageHandle, phrases),
    // This makes what stamps and fields show part of the page's text, in this copy of the document only.
    isFlattened: document.api.FPDFPage_Flatten(pageHandle, 0) === FLATTENED,
  }));
  const { characters } = isFlattened ? readCharacters(document, page) : content;
  const searchable = toSearchablePage({ ...content, characters });
  const found = boxes.map((box) => [box]);
  for (const rects of phrases.flatMap((phrase) => findMatches(searchable, phrase))) {
    // Text within a marked box is the same occurrence.
    const box = boxes.findIndex((each) => intersection(each, rects[0]));
    if (box < 0) found.push(rects);
    else found[box].push(...rects);
  }
  return {
    found,
    hasText: content.characters.some(({ style }) => !style.isArtifact),
  };
}

/** Everywhere that the pages hold one of the phrases. A match that is cropped out of sight has rects with no area. */
export function findToRedact(
  { source, phrases }: { source: PdfSource; phrases: string[] },
  report?: ReportProgress,
): Promise<Occurrences> {
  return withPdfium(source, (document) => {
    const occurrences: Occurrences = { matches: [], pagesWithoutText: [] };
    for (let page = 1; phrases.length > 0 && page <= document.pageCount; page++) {
      const { found, hasText } = findOnPage(document, page, phrases);
      occurrences.matches.push(...found.map((rects) => ({ page, rects })));
      if (!hasText) occurrences.pagesWithoutText.push(page);
      report?.(page / document.pageCount);
    }
    return occurrences;
  });
}
