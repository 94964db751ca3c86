import { checkPageCount } from '../pdf/checks';
import { unitsOf, type GlyphTable } from './glyph-table';

export const TAB = 0x09;
export const SPACE = 0x20;
const LINE_FEED = 0x0a;
const FORM_FEED = 0x0c;
const SPACES_PER_TAB = 8;

/** A stretch of the text, without the break that ends it. */
export interface Line {
  start: number;
  end: number;
  /** Where the following line starts. */
  next: number;
}

export interface TextFrame {
  widthEms: number;
  linesPerPage: number;
}

/** The first tab stop that is at least a space past `x`, in ems. */
export function tabStopAfter(x: number, { widths }: GlyphTable): number {
  const interval = SPACES_PER_TAB * widths[SPACE];
  return Math.ceil((x + widths[SPACE]) / interval) * interval;
}

/** Breaks after the last space that fits, or within a word that has a line to itself. Spaces may overhang. */
function lineFrom(text: string, start: number, glyphs: GlyphTable, widthEms: number): Line {
  let x = 0;
  let inkEnd = start;
  let wordStart = start;
  let previousWordEnd = start;
  for (let at = start; at < text.length;) {
    const codePoint = text.codePointAt(at) ?? 0;
    if (codePoint === LINE_FEED || codePoint === FORM_FEED) return { start, end: inkEnd, next: at + 1 };
    x = codePoint === TAB ? tabStopAfter(x, glyphs) : x + glyphs.widths[codePoint];
    if (codePoint === SPACE || codePoint === TAB) {
      previousWordEnd = inkEnd;
      wordStart = ++at;
    } else if (x <= widthEms || at === start) {
      inkEnd = at += unitsOf(codePoint);
    } else {
      return previousWordEnd > start
        ? { start, end: previousWordEnd, next: wordStart }
        : { start, end: inkEnd, next: at };
    }
  }
  return { start, end: inkEnd, next: text.length };
}

/** The lines of each page. A form feed starts a new page, and no page is blank. */
export function paginate(text: string, glyphs: GlyphTable, { widthEms, linesPerPage }: TextFrame): Line[][] {
  const pages: Line[][] = [];
  let page: Line[] = [];
  for (let start = 0; start < text.length;) {
    const line = lineFrom(text, start, glyphs, widthEms);
    page.push(line);
    start = line.next;
    if (page.length < linesPerPage && start < text.length && text.charCodeAt(start - 1) !== FORM_FEED) continue;
    if (page.some((each) => each.end > each.start)) checkPageCount(pages.push(page));
    page = [];
  }
  return pages;
}
