import { fitLine, joinMoments, sineBetween, type Line } from './line-fit';
import { byWeight, type Segment } from './segments';

interface WeightedLine {
  line: Line;
  weight: number;
}

/** These three bound the time that a busy photo takes. */
const MAX_SEGMENTS = 500;
const MAX_JOINED = 140;
const MAX_LINES = 56;
/** How far, in pixels, a segment may lie from the line that it joins. */
const MAX_MISS = 2;
/** About 9°, by which a short segment's direction can be off. */
const PARALLEL_SINE = 0.15;

function miss(line: Line, { line: part, length }: Segment): number {
  const offset = (part.x - line.x) * line.dy - (part.y - line.y) * line.dx;
  return Math.abs(offset) + (Math.abs(sineBetween(line, part)) * length) / 3;
}

/** Joins to `seed` each free segment in line with it, across fingers and cables, and takes those out of `free`. */
function grow(seed: Segment, free: Segment[]): WeightedLine {
  let { line, moments, weight } = seed;
  const members = [seed];
  for (let i = 0; i < free.length; i++) {
    const segment = free[i];
    if (Math.abs(sineBetween(line, segment.line)) > PARALLEL_SINE) continue;
    // A short seed's direction is uncertain by some degrees, so distant segments get a wider first look.
    const distance = Math.abs((segment.line.x - line.x) * line.dx + (segment.line.y - line.y) * line.dy);
    if (miss(line, segment) > 2 * MAX_MISS + 0.06 * distance) continue;
    const joined = joinMoments(moments, segment.moments);
    const refitted = fitLine(joined);
    if (miss(refitted, segment) > MAX_MISS || members.some((member) => miss(refitted, member) > MAX_MISS)) continue;
    moments = joined;
    line = refitted;
    weight += segment.weight;
    members.push(...free.splice(i--, 1));
  }
  return { line, weight };
}

/** The lines most likely to hold a document's side. `segments` come best first. */
export function findLines(segments: Segment[]): Line[] {
  const free = segments.slice(0, MAX_SEGMENTS);
  const lines: WeightedLine[] = [];
  for (let seed = free.shift(); seed && lines.length < MAX_JOINED; seed = free.shift()) lines.push(grow(seed, free));
  return lines
    .sort(byWeight)
    .slice(0, MAX_LINES)
    .map(({ line }) => line);
}
