import { boxAround, type Box } from './boxes';
import { splitWhere } from './lists';
import { areInOtherCells, longestOf, textOfRow, toRows, type Run } from './runs';

/** A line near the top or the bottom of a page, with clear space between it and the body. */
export interface MarginLine {
  page: number;
  runs: Run[];
  /** Points from the top edge or, if negative, from the bottom one. */
  offset: number;
  /** Its left, middle and right parts. */
  parts: string[];
}

// Shares of the page's height and longer side. LaTeX sets its page numbers a sixth of the way up an A4 sheet.
const MARGIN_SHARE = 0.2;
const MAX_SIZE_SHARE = 0.02;
const MAX_LINES = 3;
const MAX_TITLE_LENGTH = 80;

const PAGE_WORD = '(?:page|seite|sayfa|pagina|página|страница|p\\.|s\\.|pag\\.|pág\\.|стр\\.)';
const TOTAL = '(?:/|of|von|sur|de|di|из) ?\\d+';
const PAGE_NUMBER = new RegExp(`^[-–—]? ?(?:${PAGE_WORD} ?)?(?:\\d{1,3}|[ivx]{1,6})(?: ?${TOTAL})? ?[-–—]?$`, 'i');

function outerRows(rows: Run[][], isInMargin: (row: Run[]) => boolean): Run[][] {
  let count = 0;
  for (let index = 0; index < Math.min(rows.length, MAX_LINES) && isInMargin(rows[index]); index++) {
    const [row, next] = [boxAround(rows[index]), boxAround(rows[index + 1] ?? [])];
    if (Math.max(next.top - row.bottom, row.top - next.bottom) > longestOf(rows[index]).size) count = index + 1;
  }
  return rows.slice(0, count);
}

export function marginLinesOf(page: number, runs: Run[], sheet: Box): MarginLine[] {
  const height = sheet.bottom - sheet.top;
  const maxSize = MAX_SIZE_SHARE * Math.max(height, sheet.right - sheet.left);
  const near = (edge: number, rows: Run[][]): MarginLine[] => {
    const offsetOf = (row: Run[]): number => longestOf(row).baseline - edge;
    const isInMargin = (row: Run[]): boolean =>
      Math.abs(offsetOf(row)) < MARGIN_SHARE * height && longestOf(row).size < maxSize;
    return outerRows(rows, isInMargin).map((row) => ({
      page,
      runs: row,
      offset: offsetOf(row),
      parts: splitWhere(row, areInOtherCells).map(textOfRow),
    }));
  };
  const rows = toRows(runs);
  return [...near(sheet.top, rows), ...near(sheet.bottom, [...rows].reverse())];
}

/** The same words, and numbers that either stay or count along with the pages. */
function repeats(text: string, other: string, pagesApart: number): boolean {
  const [pieces, otherPieces] = [text, other].map((part) => part.replace(/\s/g, '').split(/(\d+)/));
  return (
    pieces.length === otherPieces.length &&
    pieces.every(
      (piece, index) => piece === otherPieces[index] || Number(otherPieces[index]) - Number(piece) === pagesApart,
    )
  );
}

function isRunning(line: MarginLine, other: MarginLine): boolean {
  if (Math.abs(line.offset - other.offset) > 3) return false;
  const pagesApart = other.page - line.page;
  const countsPages = line.parts.some(
    (part) => /^\d+$/.test(part) && other.parts.includes(String(Number(part) + pagesApart)),
  );
  const repeated = line.parts.filter((part) => other.parts.some((otherPart) => repeats(part, otherPart, pagesApart)));
  return countsPages || repeated.length >= line.parts.length / 2;
}

function isPageNumber({ parts }: MarginLine): boolean {
  if (parts.length === 1) return PAGE_NUMBER.test(parts[0]);
  return (
    parts.join('').length < MAX_TITLE_LENGTH && parts.some((part) => PAGE_NUMBER.test(part) && /\p{L}.*\d/u.test(part))
  );
}

/** A page's running headers, footers and page number, judged by the margins of the pages around it. */
export function findFurniture(lines: MarginLine[], around: MarginLine[]): Set<Run> {
  const furniture = lines.filter((line) => isPageNumber(line) || around.some((other) => isRunning(line, other)));
  return new Set(furniture.flatMap(({ runs }) => runs));
}
