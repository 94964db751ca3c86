import { boxAround } from './boxes';
import { quantile, splitWhere, sumOf } from './lists';
import { areInOtherCells, lengthOf, longestOf, toRows, type Run } from './runs';

/** The text on one side of a gap. */
interface Side {
  baselines: number[];
  /** How wide its lines are, or 0 if it holds mostly bullets, labels or figures. */
  proseWidth: number;
}

const MIN_PROSE_EMS = 8;
const MAX_LABEL_LENGTH = 4;
const LEVEL_POINTS = 1.5;

function widthOf(runs: Run[]): number {
  const { left, right } = boxAround(runs);
  return right - left;
}

function isLineOfProse(cell: Run[]): boolean {
  if (widthOf(cell) < MIN_PROSE_EMS * cell[0].size) return false;
  return sumOf(cell, ({ text }) => text.match(/\d/g)?.length ?? 0) < lengthOf(cell) / 3;
}

/** A side is judged by what stands next to the gap in each row, a list's bullets and numbers aside. */
function toSide(runs: Run[], nearest: 0 | -1): Side {
  const rows = toRows(runs);
  const cells = rows
    .map((row) =>
      splitWhere(row, areInOtherCells)
        .filter((cell) => lengthOf(cell) > MAX_LABEL_LENGTH)
        .at(nearest),
    )
    .filter((cell) => cell !== undefined);
  const prose = cells.filter(isLineOfProse);
  const isProse = prose.length >= 2 && sumOf(prose, lengthOf) >= sumOf(cells, lengthOf) / 2;
  return {
    baselines: rows.map((row) => longestOf(row).baseline),
    proseWidth: isProse ? quantile(prose.map(widthOf), 0.75) : 0,
  };
}

/** The share of the shorter list's baselines that are level with one of the other's. */
function levelShare(baselines: number[][]): number {
  const [fewer, more] = [...baselines].sort((a, b) => a.length - b.length);
  const level = fewer.filter((baseline) => more.some((other) => Math.abs(other - baseline) < LEVEL_POINTS));
  return level.length < 2 ? 0 : level.length / fewer.length;
}

/** In a table the blocks of text on both sides start level, row after row. */
function blocksStartLevel(sides: number[][]): boolean {
  const steps = sides.flatMap((side) => side.slice(1).map((baseline, index) => baseline - side[index]));
  const pitch = quantile(steps, 0.1);
  const starts = sides.map((side) => side.filter((baseline, index) => baseline - side[index - 1] > 1.15 * pitch));
  return levelShare(starts) >= 0.75;
}

function areDrawnApart(left: Run[], right: Run[]): boolean {
  const onLeft = new Set(left);
  const drawn = [...left, ...right].sort((a, b) => a.characters[0].index - b.characters[0].index);
  return splitWhere(drawn, (before, after) => onLeft.has(before) !== onLeft.has(after)).length <= 3;
}

/** Whether the two sides of a gap are read one after the other, or across it as a table's are. */
export function areColumns(left: Run[], right: Run[]): boolean {
  const sides = [toSide(left, -1), toSide(right, 0)];
  const [narrow, wide] = sides.map(({ proseWidth }) => proseWidth).sort((a, b) => a - b);
  const baselines = sides.map((side) => side.baselines);
  if (narrow > 0) return narrow > 0.8 * wide || !blocksStartLevel(baselines);
  const maybeSidebar = wide > 0 && baselines.every(({ length }) => length >= 4);
  return maybeSidebar && levelShare(baselines) < 0.5 && areDrawnApart(left, right);
}
