import type { Rect } from '@/domain/geometry';
import { searchKey } from '@/domain/phrase';
import { documentOf } from '../render/sessions';
import { readCharactersIfSound, type PageCharacters } from './characters';
import { allLines, findInCharacters } from './find';
import { textOfRow } from './runs';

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

/** The next few pages, as the library's index stores them. */
export async function indexPages(input: PagesInput): Promise<IndexedPages> {
  const pages: IndexedPage[] = [];
  const nextPage = visitPages(input, INDEX_MILLISECONDS, (page, content) => {
    const texts = allLines(content?.characters ?? []).map(textOfRow);
    const keys = texts.map(searchKey);
    let end = 0;
    const lines: IndexedPage['lines'] = texts.map((text, index) => [end, (end += [...keys[index]].length), text]);
    if (end > 0) pages.push({ page, key: keys.join(''), lines });
  });
  return { pages, nextPage };
}
