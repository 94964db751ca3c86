import type { PdfiumDocument } from '../pdfium/document';
import { turnBox, type Box } from './boxes';
import { readCharactersIfSound, type Character } from './characters';
import { findFurniture, marginLinesOf, type MarginLine } from './margins';
import { paragraphsOf, type Paragraph } from './paragraphs';
import { inReadingOrder } from './reading-order';
import { runsByDirection, type Run } from './runs';
import { joinAccents } from './spelling';

interface PageText {
  directions: Run[][];
  margins: MarginLine[];
  paragraphs?: Paragraph[];
}

/** Left and right pages have headers of their own, so each is compared with two pages on either side. */
const NEIGHBOURS = [-2, -1, 1, 2];
const PAGES_KEPT = 8;

/** The text goes when its document does. */
const recentPages = new WeakMap<PdfiumDocument, Map<number, PageText>>();

function isContent({ style, left, top, right, bottom }: Character, cropBox: Box): boolean {
  const isInSight = right > cropBox.left && left < cropBox.right && bottom > cropBox.top && top < cropBox.bottom;
  return isInSight && !style.isArtifact && !style.isDiagonal;
}

function extract(document: PdfiumDocument, page: number): PageText {
  const content = page >= 1 && page <= document.pageCount ? readCharactersIfSound(document, page) : null;
  const characters = content?.characters.filter((character) => isContent(character, content.cropBox));
  if (!content || !characters?.length) return { directions: [], margins: [], paragraphs: [] };
  const directions = runsByDirection(joinAccents(characters));
  const [main] = directions;
  return { directions, margins: marginLinesOf(page, main, turnBox(content.cropBox, main[0].characters[0].style.turn)) };
}

function textOfPage(document: PdfiumDocument, page: number): PageText {
  const pages = recentPages.get(document) ?? new Map<number, PageText>();
  const text = pages.get(page) ?? extract(document, page);
  pages.delete(page);
  recentPages.set(document, new Map([...pages, [page, text] as const].slice(-PAGES_KEPT)));
  return text;
}

/** What a person would read of a page, in their order. Nothing for a page that the document lacks. */
export function paragraphsOfPage(document: PdfiumDocument, page: number): Paragraph[] {
  const text = textOfPage(document, page);
  if (!text.paragraphs) {
    const around =
      text.margins.length > 0 ? NEIGHBOURS.flatMap((step) => textOfPage(document, page + step).margins) : [];
    const furniture = findFurniture(text.margins, around);
    const body = text.directions.map((runs) => runs.filter((run) => !furniture.has(run)));
    text.paragraphs = body.flatMap((runs) => paragraphsOf(inReadingOrder(runs)));
  }
  return text.paragraphs;
}
