import { clamp, type Rect } from '@/domain/geometry';
import { findRanges } from '@/domain/phrase';
import type { PdfiumDocument } from '../pdfium/document';
import { boxAround, turnBox, type Box } from './boxes';
import { readCharacters, type Character, type PageCharacters } from './characters';
import { groupBy } from './lists';
import { inReadingOrder } from './reading-order';
import { runsByDirection, spaceBetween, toRuns, type Run } from './runs';

/** Every line of a page. Watermarks are ordered apart from the rest, since they lie across its columns. */
export function allLines(characters: Character[]): Run[][] {
  const layers = groupBy(characters, ({ style }) => style.isArtifact || style.isDiagonal);
  return layers.flatMap(runsByDirection).flatMap(inReadingOrder).flat();
}

function asRead(characters: Character[]): Character[] {
  return allLines(characters).flatMap((line) =>
    line.flatMap((run, index): Character[] => {
      const [first, ...rest] = run.characters;
      return [{ ...first, gapBefore: index === 0 ? '\n' : spaceBetween(line[index - 1], run) }, ...rest];
    }),
  );
}

function matchesIn(characters: Character[], phrase: string): Character[][] {
  const parts = characters.map(({ gapBefore, text }) => gapBefore + text);
  const ranges = findRanges(parts.join(''), phrase);
  if (ranges.length === 0) return [];
  const owners: number[] = [];
  parts.forEach(({ length }, index) => {
    for (let unit = 0; unit < length; unit++) owners.push(index);
  });
  return ranges.map(({ start, end }) => characters.slice(owners[start], owners[end - 1] + 1));
}

function toDisplayedRect(box: Box, { cropBox, rotation }: PageCharacters): Rect {
  const page = turnBox(cropBox, rotation);
  const { left, top, right, bottom } = turnBox(box, rotation);
  const across = (x: number): number => clamp((x - page.left) / (page.right - page.left), 0, 1);
  const down = (y: number): number => clamp((y - page.top) / (page.bottom - page.top), 0, 1);
  return { x: across(left), y: down(top), width: across(right) - across(left), height: down(bottom) - down(top) };
}

export function findInCharacters(page: PageCharacters, phrase: string): Rect[][] {
  const matches = matchesIn(asRead(page.characters), phrase);
  // The order of reading is a guess, so the order of drawing is searched as well.
  const found = new Set(matches.flat().map(({ index }) => index));
  const others = matchesIn(page.characters, phrase).filter((match) => match.some(({ index }) => !found.has(index)));
  return [...matches, ...others].map((match) =>
    toRuns(match).map(({ characters }) => toDisplayedRect(boxAround(characters), page)),
  );
}

/**
 * One list of rects for each match, as fractions of the displayed page.
 * A match that is cropped out of sight is listed too, and its rects have no area.
 */
export function findInPage(document: PdfiumDocument, page: number, phrase: string): Rect[][] {
  return findInCharacters(readCharacters(document, page), phrase);
}
