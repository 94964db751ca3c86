/** Both ends count from 1 and are included. */
export interface PageRange {
  first: number;
  last: number;
}

export interface RangeProblem {
  kind: 'empty' | 'unreadable' | 'outOfRange' | 'backwards';
  /** The wrong entry, as typed. */
  entry: string;
}

export type ParsedRanges = { ranges: PageRange[]; problem?: undefined } | { ranges?: undefined; problem: RangeProblem };

const DASH = /\s*[-\u2010-\u2015\u2212]\s*/;

function parseEntry(entry: string, pageCount: number): PageRange | RangeProblem {
  const ends = entry.split(DASH);
  if (ends.length > 2 || !/^\d+$/.test(ends.join(''))) return { kind: entry ? 'unreadable' : 'empty', entry };
  const first = Number(ends[0] || 1);
  const last = Number(ends[ends.length - 1] || pageCount);
  if ([first, last].some((page) => page < 1 || page > pageCount)) return { kind: 'outOfRange', entry };
  return first <= last ? { first, last } : { kind: 'backwards', entry };
}

/** Reads ranges as people type them: "1 - 3; 5", "2–4", "7-", "1,". */
export function parsePageRanges(typed: string, pageCount: number): ParsedRanges {
  const entries = typed
    .normalize('NFKC')
    .split(/[,;]/)
    .map((entry) => entry.trim());
  if (entries.length > 1 && entries[entries.length - 1] === '') entries.pop();
  const ranges: PageRange[] = [];
  for (const entry of entries) {
    const parsed = parseEntry(entry, pageCount);
    if ('kind' in parsed) return { problem: parsed };
    ranges.push(parsed);
  }
  return { ranges };
}

/** For a field where nothing typed means every page. */
export function parseOptionalRanges(typed: string, pageCount: number): ParsedRanges {
  return parsePageRanges(typed.trim() || '1-', pageCount);
}

export function pagesIn(ranges: PageRange[]): number[] {
  return ranges.flatMap(({ first, last }) => Array.from({ length: last - first + 1 }, (_, index) => first + index));
}

/** A page that is in two ranges counts twice. */
export function countPagesIn(ranges: PageRange[]): number {
  return ranges.reduce((count, { first, last }) => count + last - first + 1, 0);
}

/** Cuts a document into ranges of `length` pages. The last may be shorter. */
export function rangesOfLength(length: number, pageCount: number): PageRange[] {
  return Array.from({ length: Math.ceil(pageCount / length) }, (_, index) => ({
    first: index * length + 1,
    last: Math.min(pageCount, (index + 1) * length),
  }));
}

export function formatRanges(ranges: PageRange[]): string {
  return ranges.map(({ first, last }) => (first === last ? first : `${first}-${last}`)).join(', ');
}
