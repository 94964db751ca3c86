import type { Rect } from '@/domain/geometry';
import { joinKeys, wordsKey } from '@/domain/phrase';
import { documentOf } from '../render/sessions';
import { readCharactersIfSound, type PageCharacters } from './characters';
import { allLines, findInCharacters } from './find';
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

/** Visits pages until the time is up, and gives the page to go on from. */
function visitPages(
  { sessionId, fromPage }: PagesInput,
  milliseconds: number,
  visit: (page: number, content: PageCharacters | null) => void,
): number | null {
  const document = documentOf(sessionId);
  const deadline = performance.now() + milliseconds;
  for (let page = fromPage; page <= document.pageCount; page++) {
    if (page > fromPage && performance.now() > deadline) return page;
    visit(page, readCharactersIfSound(document, page));
  }
  return null;
}

/** Searches only a few pages, since the worker that it runs on also draws them. */
export async function findInPages({ phrase, ...input }: PagesInput & { phrase: string }): Promise<FoundInPages> {
  const matches: Match[] = [];
  const pagesWithoutText: number[] = [];
  const nextPage = visitPages(input, FIND_MILLISECONDS, (page, content) => {
    if (!content?.characters.some(({ style }) => !style.isArtifact)) pagesWithoutText.push(page);
    for (const match of content ? findInCharacters(content, phrase) : []) {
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
  const nextPage = visitPages(input, INDEX_MILLISECONDS, (page, content) => {
    const lines = allLines(joinAccents(content?.characters ?? []));
    if (lines.length > 0) pages.push(toIndexedPage(page, lines.map(textOfRow)));
  });
  return { pages, nextPage };
}
