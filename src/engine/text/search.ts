import type { Rect } from '@/domain/geometry';
import { joinKeys, searchKey, wordsKey } from '@/domain/phrase';
import type { PdfiumDocument } from '../pdfium/document';
import { documentOf, recoveryOf } from '../render/sessions';
import { readCharactersIfSound } from './characters';
import { allLines, findMatches, toSearchablePage } from './find';
import { textOfRow } from './runs';
import { BROKEN_WORD, joinAccents } from './spelling';

interface PagesInput {
  sessionId: number;
  fromPage: number;
}

export interface Match {
  page: number;
  rects: Rect[];
}

export interface FoundInPages {
  matches: Match[];
  pagesWithoutText: number[];
  /** Null after the last page. */
  nextPage: number | null;
}

interface IndexedPage {
  page: number;
  key: string;
  /** Each line, after where it starts and ends in `key`. SQLite counts code points, and so do these. */
  lines: [start: number, end: number, text: string][];
}

export interface IndexedPages extends Pick<FoundInPages, 'nextPage'> {
  pages: IndexedPage[];
}

const FIND_MILLISECONDS = 20;
const INDEX_MILLISECONDS = 150;

/** By page, so that the next search reads only the pages that it will match. They go when their document does. */
const searchedKeys = new WeakMap<PdfiumDocument, Map<number, string>>();

/** Visits pages until the time is up, and gives the page to go on from. */
async function visitPages(
  { sessionId, fromPage }: PagesInput,
  milliseconds: number,
  visit: (document: PdfiumDocument, page: number) => void,
): Promise<number | null> {
  await recoveryOf(sessionId);
  const document = documentOf(sessionId);
  const deadline = performance.now() + milliseconds;
  for (let page = fromPage; page <= document.pageCount; page++) {
    if (page > fromPage && performance.now() > deadline) return page;
    visit(document, page);
  }
  return null;
}

/** Null for a page without text. */
function findOnPage(document: PdfiumDocument, page: number, phrase: string): Rect[][] | null {
  const keys = searchedKeys.get(document) ?? new Map<number, string>();
  if (keys.get(page)?.includes(searchKey(phrase)) === false) return [];
  const content = readCharactersIfSound(document, page);
  if (!content) return null;
  const searchable = toSearchablePage(content);
  const matches = findMatches(searchable, phrase);
  if (content.characters.every(({ style }) => style.isArtifact)) return matches.length > 0 ? matches : null;
  const key = [searchable.asRead, searchable.asDrawn].map(({ parts }) => searchKey(parts.join(''))).join(' ');
  searchedKeys.set(document, keys.set(page, key));
  return matches;
}

/** Searches only a few pages, since the worker that it runs on also draws them. */
export async function findInPages({ phrase, ...input }: PagesInput & { phrase: string }): Promise<FoundInPages> {
  const matches: Match[] = [];
  const pagesWithoutText: number[] = [];
  const nextPage = await visitPages(input, FIND_MILLISECONDS, (document, page) => {
    const found = findOnPage(document, page, phrase);
    if (!found) pagesWithoutText.push(page);
    for (const match of found ?? []) {
      const rects = match.filter(({ width, height }) => width > 0 && height > 0);
      if (rects.length > 0) matches.push({ page, rects });
    }
  });
  return { matches, pagesWithoutText, nextPage };
}

function toIndexedPage(page: number, texts: string[]): IndexedPage {
  const indexed: IndexedPage = { page, key: '', lines: [] };
  let end = 0;
  texts.forEach((text, index) => {
    const { key } = indexed;
    indexed.key = BROKEN_WORD.test(texts[index - 1]?.slice(-2) ?? '')
      ? key + wordsKey(text)
      : joinKeys(key, wordsKey(text));
    indexed.lines.push([end, (end += [...indexed.key.slice(key.length)].length), text]);
  });
  return indexed;
}

/** The next few pages, as the library's index stores them. */
export async function indexPages(input: PagesInput): Promise<IndexedPages> {
  const pages: IndexedPage[] = [];
  const nextPage = await visitPages(input, INDEX_MILLISECONDS, (document, page) => {
    const lines = allLines(joinAccents(readCharactersIfSound(document, page)?.characters ?? []));
    if (lines.length > 0) pages.push(toIndexedPage(page, lines.map(textOfRow)));
  });
  return { pages, nextPage };
}
