import { boxAround, type Box } from './boxes';
import { groupBy, lastOf, quantile, splitWhere, sumOf } from './lists';
import { areInOtherCells, lengthOf, longestOf, toRows, type Run } from './runs';

/** A part of a page, cut around two columns. */
export interface Cut {
  above: Run[];
  left: Run[];
  right: Run[];
  below: Run[];
}

/** Runs with clear space above and below them, from one side to the other. */
interface Band extends Pick<Box, 'top' | 'bottom'> {
  runs: Run[];
}

type Strip = Pick<Box, 'left' | 'right'>;

// In ems. LaTeX's gutter at 12 points, the narrowest in common use, is 0.83.
const MIN_GUTTER = 0.7;
const MIN_PROSE_WIDTH = 8;
const SECTION_GAP = 1.8;
const MAX_STRIPS = 24;

function toBands(runs: Run[]): Band[] {
  const bands: Band[] = [];
  for (const run of [...runs].sort((a, b) => a.top - b.top)) {
    if (bands.length === 0 || run.top > lastOf(bands).bottom)
      bands.push({ top: run.top, bottom: run.bottom, runs: [] });
    const band = lastOf(bands);
    band.runs.push(run);
    band.bottom = Math.max(band.bottom, run.bottom);
  }
  return bands;
}

/** Where a gutter may be: beside the edges at which the most text starts or ends. */
function likelyStrips(runs: Run[], width: number): Strip[] {
  const whole = boxAround(runs);
  const beside = (side: 'left' | 'right'): (Strip & { weight: number })[] =>
    groupBy(runs, (run) => Math.round(run[side] / 2)).map((aligned) => {
      const left = boxAround(aligned)[side] - (side === 'left' ? width : 0);
      return { left: left + 0.01, right: left + width - 0.01, weight: lengthOf(aligned) };
    });
  return [...beside('left'), ...beside('right')]
    .filter(({ left, right }) => left > whole.left && right < whole.right)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_STRIPS);
}

/** Drops a heading or a footer that stands well clear of the columns, and only happens to leave their gutter free. */
function trimStrays(bands: Band[], em: number): Band[] {
  const sections = splitWhere(bands, (upper, lower) => lower.top - upper.bottom > SECTION_GAP * em);
  const isShort = (section: Band[]): boolean => lastOf(section).bottom - section[0].top < 2.5 * em;
  if (sections.every(isShort)) return bands;
  return sections.filter((section, index) => !isShort(section) || (index > 0 && index < sections.length - 1)).flat();
}

function clearStretches(bands: Band[], strip: Strip): Band[][] {
  const blocked = new Set(
    bands.filter(({ runs }) => runs.some((run) => run.left < strip.right && run.right > strip.left)),
  );
  return splitWhere(bands, (upper, lower) => blocked.has(upper) || blocked.has(lower)).filter(
    ([first]) => !blocked.has(first),
  );
}

function widthOf(runs: Run[]): number {
  const { left, right } = boxAround(runs);
  return right - left;
}

/** How wide a side's lines are, or 0 if it holds mostly short ones, as bullets, labels and figures are. */
function proseWidth(rows: Run[][]): number {
  const cells = rows.flatMap((row) => splitWhere(row, areInOtherCells));
  const long = cells.filter((cell) => widthOf(cell) >= MIN_PROSE_WIDTH * cell[0].size);
  const isProse = long.length >= 2 && sumOf(long, lengthOf) >= sumOf(cells, lengthOf) / 2;
  return isProse ? quantile(long.map(widthOf), 0.75) : 0;
}

/** In a table the blocks of text on both sides start level, row after row. */
function startLevel(sides: Run[][][]): boolean {
  const baselines = sides.map((rows) => rows.map((row) => longestOf(row).baseline));
  const steps = baselines.flatMap((side) => side.slice(1).map((baseline, index) => baseline - side[index]));
  const pitch = quantile(steps, 0.1);
  const [fewer, more] = baselines
    .map((side) => side.filter((baseline, index) => baseline - side[index - 1] > 1.15 * pitch))
    .sort((a, b) => a.length - b.length);
  const level = fewer.filter((start) => more.some((other) => Math.abs(other - start) < 1.5));
  return level.length >= 2 && level.length >= 0.75 * fewer.length;
}

function areColumns(left: Run[], right: Run[]): boolean {
  const sides = [toRows(left), toRows(right)];
  const [narrow, wide] = sides.map(proseWidth).sort((a, b) => a - b);
  return narrow > 0 && (narrow > 0.8 * wide || !startLevel(sides));
}

/** Cuts at the gutter that has the most text beside it. Null if these runs form no columns. */
export function cutAtGutter(runs: Run[]): Cut | null {
  if (runs.length < 4) return null;
  const em = quantile(
    runs.map(({ size }) => size),
    0.5,
  );
  const bands = toBands(runs);
  const candidates = likelyStrips(runs, MIN_GUTTER * em).flatMap((strip) =>
    clearStretches(bands, strip).map((stretch) => {
      const beside = trimStrays(stretch, em).flatMap((band) => band.runs);
      const left = beside.filter((run) => run.left < strip.left);
      const right = beside.filter((run) => run.left >= strip.left);
      return { left, right, weight: lengthOf(left) * lengthOf(right) };
    }),
  );
  const best = candidates
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .find(({ left, right }) => areColumns(left, right));
  if (!best) return null;
  const { top, bottom } = boxAround([...best.left, ...best.right]);
  return { ...best, above: runs.filter((run) => run.top < top), below: runs.filter((run) => run.top > bottom) };
}
