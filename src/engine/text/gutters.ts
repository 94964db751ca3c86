import { boxAround, type Box } from './boxes';
import { areColumns } from './columns';
import { groupBy, lastOf, quantile, splitWhere } from './lists';
import { lengthOf, type Run } from './runs';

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

// In ems. A gutter is wider than a space, and LaTeX's is 0.83 less whatever a line sticks out by.
const MIN_GUTTER = 0.45;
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

/** A last line that is nearer to the wide text below than to the columns is that text's heading. */
function trimHeading(stretch: Band[], bands: Band[]): Band[] {
  const [before, last] = stretch.slice(-2);
  const next = last && bands[bands.indexOf(last) + 1];
  return next && 1.5 * (next.top - last.bottom) < last.top - before.bottom ? stretch.slice(0, -1) : stretch;
}

/** A bullet may hang into a gutter. */
function blocks({ left, right, text }: Run, strip: Strip): boolean {
  return left < strip.right && right > strip.left && text.length > 1;
}

function clearStretches(bands: Band[], strip: Strip): Band[][] {
  const blocked = new Set(bands.filter(({ runs }) => runs.some((run) => blocks(run, strip))));
  return splitWhere(bands, (upper, lower) => blocked.has(upper) || blocked.has(lower)).filter(
    ([first]) => !blocked.has(first),
  );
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
      const beside = trimStrays(trimHeading(stretch, bands), em).flatMap((band) => band.runs);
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
