import { boxAround, gapBetween, turnBox, type Box } from './boxes';
import type { Character } from './characters';
import { groupBy, lastOf, quantile, splitWhere, sumOf } from './lists';

/** Characters drawn one after another along a line. Its box is turned so that they stand upright. */
export interface Run extends Box {
  characters: Character[];
  text: string;
  baseline: number;
  size: number;
}

interface Upright extends Box {
  character: Character;
  baseline: number;
  size: number;
}

// Distances are in ems. The widest gap within a run is less than the narrowest gutter between columns.
const MAX_GAP = 0.7;
const MAX_RISE = 0.7;
const MIN_SPACE = 0.15;
const CELL_GAP = 1.2;
const ASCENT = 0.7;
const DESCENT = 0.1;

function standUpright(character: Character): Upright {
  const { x, y, style } = character;
  const { left, top, right, bottom } = turnBox(character, style.turn);
  const baseline = turnBox({ left: x, top: y, right: x, bottom: y }, style.turn).top;
  // A bitmap font's stated size says nothing of its glyphs.
  const size = bottom - top > 5 * style.size ? 1.5 * Math.max(bottom - top, right - left) : style.size;
  return { left, top, right, bottom, character, baseline, size };
}

function areApart(before: Upright, after: Upright): boolean {
  const em = Math.max(before.size, after.size);
  return (
    before.character.style.turn !== after.character.style.turn ||
    Math.abs(before.baseline - after.baseline) > MAX_RISE * em ||
    gapBetween(before, after) > MAX_GAP * em
  );
}

function toRun(letters: Upright[]): Run {
  const median = (key: 'baseline' | 'size'): number =>
    quantile(
      letters.map((letter) => letter[key]),
      0.5,
    );
  const characters = letters.map(({ character }) => character);
  const text = characters.map((one, index) => (index > 0 && one.gapBefore ? ` ${one.text}` : one.text)).join('');
  const { left, right } = boxAround(letters);
  const [baseline, size] = [median('baseline'), median('size')];
  return {
    characters,
    text,
    baseline,
    size,
    left,
    right,
    top: baseline - ASCENT * size,
    bottom: baseline + DESCENT * size,
  };
}

export function toRuns(characters: Character[]): Run[] {
  return splitWhere(characters.map(standUpright), areApart).map(toRun);
}

/** The runs of each direction that the page has text in, the main one first. */
export function runsByDirection(characters: Character[]): Run[][] {
  return groupBy(characters, ({ style }) => style.turn).map(toRuns);
}

export function lengthOf(runs: Run[]): number {
  return sumOf(runs, ({ characters }) => characters.length);
}

export function longestOf(runs: Run[]): Run {
  return runs.reduce((longest, run) => (run.characters.length > longest.characters.length ? run : longest));
}

/** Runs that stand on one line, raised and lowered ones included: top to bottom, and each row left to right. */
export function toRows(runs: Run[]): Run[][] {
  const rows: Run[][] = [];
  let main: Run | undefined;
  for (const run of [...runs].sort((a, b) => a.baseline - b.baseline)) {
    if (main && run.baseline - main.baseline < Math.min(Math.max(run.size, main.size) / 2, run.size, main.size)) {
      lastOf(rows).push(run);
      main = longestOf([main, run]);
    } else {
      rows.push([run]);
      main = run;
    }
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

export function areInOtherCells(before: Run, after: Run, minGap = CELL_GAP): boolean {
  return gapBetween(before, after) > minGap * Math.max(before.size, after.size);
}

/** What stands between two neighbours in a row. */
export function spaceBetween(before: Run, after: Run): ' ' | '' {
  return Math.abs(gapBetween(before, after)) > MIN_SPACE * after.size ? ' ' : '';
}

export function textOfRow(row: Run[]): string {
  return row.map((run, index) => (index > 0 ? spaceBetween(row[index - 1], run) : '') + run.text).join('');
}
