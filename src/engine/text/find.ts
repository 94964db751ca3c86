import { clamp, type Rect } from '@/domain/geometry';
import { findRanges } from '@/domain/phrase';
import { boxAround, turnBox, type Box } from './boxes';
import type { Character, PageCharacters } from './characters';
import { groupBy } from './lists';
import { inReadingOrder } from './reading-order';
import { runsByDirection, spaceBetween, toRuns, type Run } from './runs';

/** A page's characters in some order, and each one's text with the gap before it. */
interface Sequence {
  characters: Character[];
  parts: string[];
}

interface SearchablePage extends Omit<PageCharacters, 'characters'> {
  asRead: Sequence;
  asDrawn: Sequence;
}

/** Every line of a page. Watermarks are ordered apart from the rest, since they lie across its columns. */
export function allLines(characters: Character[]): Run[][] {
  const layers = groupBy(characters, ({ style }) => style.isArtifact || style.isDiagonal);
  return layers.flatMap(runsByDirection).flatMap(inReadingOrder).flat();
}

function toSequence(lines: Run[][]): Sequence {
  const sequence: Sequence = { characters: [], parts: [] };
  for (const line of lines) {
    line.forEach((run, index) => {
      const gap = index === 0 ? '\n' : spaceBetween(line[index - 1], run);
      for (const character of run.characters) {
        sequence.characters.push(character);
        sequence.parts.push((character === run.characters[0] ? gap : character.gapBefore) + character.text);
      }
    });
  }
  return sequence;
}

/** The order of reading is a guess, so the order of drawing is searched as well. */
export function toSearchablePage({ characters, ...frame }: PageCharacters): SearchablePage {
  const asDrawn = { characters, parts: characters.map(({ gapBefore, text }) => gapBefore + text) };
  return { ...frame, asDrawn, asRead: toSequence(allLines(characters)) };
}

function matchesIn({ characters, parts }: Sequence, phrase: string): Character[][] {
  const ranges = findRanges(parts.join(''), phrase);
  if (ranges.length === 0) return [];
  const owners: number[] = [];
  parts.forEach(({ length }, index) => {
    for (let unit = 0; unit < length; unit++) owners.push(index);
  });
  return ranges.map(({ start, end }) => characters.slice(owners[start], owners[end - 1] + 1));
}

function toDisplayedRect(box: Box, { cropBox, rotation }: SearchablePage): Rect {
  const page = turnBox(cropBox, rotation);
  const { left, top, right, bottom } = turnBox(box, rotation);
  const across = (x: number): number => clamp((x - page.left) / (page.right - page.left), 0, 1);
  const down = (y: number): number => clamp((y - page.top) / (page.bottom - page.top), 0, 1);
  return { x: across(left), y: down(top), width: across(right) - across(left), height: down(bottom) - down(top) };
}

/**
 * One list of rects for each match, as fractions of the displayed page.
 * A match that is cropped out of sight is listed too, and its rects have no area.
 */
export function findMatches(page: SearchablePage, phrase: string): Rect[][] {
  const matches = matchesIn(page.asRead, phrase);
  const found = new Set(matches.flat());
  const others = matchesIn(page.asDrawn, phrase).filter((match) => match.some((character) => !found.has(character)));
  return [...matches, ...others].map((match) =>
    toRuns(match).map(({ characters }) => toDisplayedRect(boxAround(characters), page)),
  );
}
