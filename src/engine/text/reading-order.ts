import { boxAround, gapBetween } from './boxes';
import { cutAtGutter } from './gutters';
import { lastOf, splitWhere } from './lists';
import { areInOtherCells, lengthOf, toRows, type Run } from './runs';

/** One column, or what stands above or below some: its lines, each with its runs in the order of reading. */
export type Block = Run[][];

/** The part of a row that no wide gap breaks. */
interface Piece {
  runs: Run[];
  row: number;
}

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const FIGURE = /^[^\p{L}\d]*\d\P{L}*$/u;
const MAX_DEPTH = 12;
/** In ems. */
const MAX_PITCH_IN_CELL = 1.6;

function firstDrawn({ runs }: Piece): number {
  return runs.reduce((first, { characters }) => Math.min(first, characters[0].index), Infinity);
}

function lastDrawn({ runs }: Piece): number {
  return runs.reduce((last, { characters }) => Math.max(last, lastOf(characters).index), 0);
}

function isRightUnder(upper: Piece, lower: Piece): boolean {
  const pitch = (lower.runs[0].baseline - upper.runs[0].baseline) / upper.runs[0].size;
  return (
    lower.row > upper.row && pitch < MAX_PITCH_IN_CELL && gapBetween(boxAround(upper.runs), boxAround(lower.runs)) < 0
  );
}

/** Position alone cannot tell a table cell's second line from the next row. That it is drawn next does. */
function toCells(pieces: Piece[]): Piece[][] {
  // Rows that each have a figure of their own are rows, however they are drawn.
  const withFigures = new Set(
    pieces.filter(({ runs }) => runs.every(({ text }) => FIGURE.test(text))).map(({ row }) => row),
  );
  const areRows = (upper: Piece, lower: Piece): boolean => withFigures.has(upper.row) && withFigures.has(lower.row);
  const cells: Piece[][] = [];
  const awaiting = new Map<number, Piece[]>();
  for (const piece of pieces) {
    let cell = awaiting.get(firstDrawn(piece));
    if (cell && isRightUnder(lastOf(cell), piece) && !areRows(lastOf(cell), piece)) cell.push(piece);
    else cells.push((cell = [piece]));
    awaiting.set(lastDrawn(piece) + 1, cell);
  }
  return cells;
}

/** Cells of several lines need not start level, so those that stand side by side are taken as they are drawn. */
function orderCells(cells: Piece[][]): Piece[] {
  let lowestRow = 0;
  const tiers = splitWhere(cells, (before, [next]) => {
    lowestRow = Math.max(lowestRow, lastOf(before).row);
    return next.row > lowestRow;
  });
  const asDrawn = ([a]: Piece[], [b]: Piece[]): number => firstDrawn(a) - firstDrawn(b);
  return tiers.flatMap((tier) => (tier.some((cell) => cell.length > 1) ? tier.sort(asDrawn) : tier).flat());
}

function toBlock(runs: Run[], isRightToLeft: boolean): Block {
  const pieces = toRows(runs).flatMap((inRow, row) =>
    splitWhere(isRightToLeft ? inRow.reverse() : inRow, areInOtherCells).map((part) => ({ runs: part, row })),
  );
  const lines = splitWhere(orderCells(toCells(pieces)), (before, after) => before.row !== after.row);
  return lines.map((line) => line.flatMap((piece) => piece.runs));
}

/** Puts runs of one direction in the order that a person reads them: column by column, and tables row by row. */
export function inReadingOrder(allRuns: Run[]): Block[] {
  const isRightToLeft = lengthOf(allRuns.filter(({ text }) => RIGHT_TO_LEFT.test(text))) > lengthOf(allRuns) / 2;

  function order(runs: Run[], depth: number): Block[] {
    const cut = depth < MAX_DEPTH ? cutAtGutter(runs) : null;
    if (!cut) return runs.length > 0 ? [toBlock(runs, isRightToLeft)] : [];
    const columns = isRightToLeft ? [cut.right, cut.left] : [cut.left, cut.right];
    return [cut.above, ...columns, cut.below].flatMap((part) => order(part, depth + 1));
  }

  return order(allRuns, 0);
}
