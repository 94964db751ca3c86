import { fitLine, type Line, type Moments } from './line-fit';
import { BESIDE, patchAt } from './patches';
import { contrast, FLANK, indexAt } from './planes';
import type { Survey } from './survey';
import { MIN_TRACE_PIXELS } from './trace';

export interface Segment {
  line: Line;
  length: number;
  moments: Moments;
  /** How much it looks like part of a document's side. */
  weight: number;
}

/** A trace that strays further than this from its chord, in pixels, is cut there. */
const MAX_BEND = 1.8;
/** White paper on dark wood. It is set high so that a short side outweighs a long streak of grain. */
const FULL_CONTRAST = 1000;
/** Segments compete within squares of this size, and within this many directions. */
const NEIGHBOURHOOD = 64;
const DIRECTIONS = 8;
/** Each better segment in the crowd takes off about this share. */
const CROWDING = 0.3;

/** Paper is pale, and either differs from what it lies on or has a lone hairline around it. */
function paperLikeness({ planes, patches }: Survey, line: Line, length: number): number {
  const { dx, dy } = line;
  const count = 1 + Math.floor(length / 6);
  let total = 0;
  for (let k = 0; k < count; k++) {
    const x = line.x + ((k + 0.5) / count - 0.5) * length * dx;
    const y = line.y + ((k + 0.5) / count - 0.5) * length * dy;
    const step = contrast(
      planes,
      indexAt(planes, x - FLANK * dy, y + FLANK * dx),
      indexAt(planes, x + FLANK * dy, y - FLANK * dx),
    );
    const right = patchAt(patches, x - BESIDE * dy, y + BESIDE * dx);
    const left = patchAt(patches, x + BESIDE * dy, y - BESIDE * dx);
    const distinctness = Math.sqrt(Math.min(1, step / FULL_CONTRAST)) + (right.bare + left.bare) / 5;
    total += distinctness * (0.3 + Math.max(right.pale, left.pale));
  }
  return total / count;
}

function addStraightParts(survey: Survey, trace: number[], segments: Segment[]): void {
  if (trace.length < MIN_TRACE_PIXELS) return;
  const { width } = survey.planes;
  const startX = trace[0] % width;
  const startY = Math.floor(trace[0] / width);
  const chordX = (trace[trace.length - 1] % width) - startX;
  const chordY = Math.floor(trace[trace.length - 1] / width) - startY;
  const length = Math.sqrt(chordX * chordX + chordY * chordY);
  const moments = { count: trace.length, x: 0, y: 0, xx: 0, xy: 0, yy: 0 };
  let furthest = 0;
  let cut = 0;
  for (let k = 0; k < trace.length; k++) {
    const y = (trace[k] / width) | 0;
    const x = trace[k] - y * width;
    moments.x += x;
    moments.y += y;
    moments.xx += x * x;
    moments.xy += x * y;
    moments.yy += y * y;
    const stray = Math.abs((x - startX) * chordY - (y - startY) * chordX);
    if (stray <= furthest) continue;
    furthest = stray;
    cut = k;
  }
  if (furthest > MAX_BEND * length) {
    addStraightParts(survey, trace.slice(0, cut + 1), segments);
    addStraightParts(survey, trace.slice(cut), segments);
  } else {
    const line = fitLine(moments);
    segments.push({ line, length, moments, weight: length * paperLikeness(survey, line, length) });
  }
}

export const byWeight = (a: { weight: number }, b: { weight: number }): number => b.weight - a.weight;

/** Wood grain, rows of keys and lines of text come in parallel crowds. Only the best of each keeps its full weight. */
function discountCrowds(segments: Segment[]): void {
  const crowds = new Map<number, number>();
  for (const segment of segments.sort(byWeight)) {
    const { x, y, dy } = segment.line;
    const direction = Math.round((Math.asin(dy) / Math.PI + 1) * DIRECTIONS) % DIRECTIONS;
    const key = ((y / NEIGHBOURHOOD) << 16) | ((x / NEIGHBOURHOOD) << 4) | direction;
    const better = crowds.get(key) ?? 0;
    segment.weight /= 1 + CROWDING * better;
    crowds.set(key, better + 1);
  }
}

/** The straight parts of the traced edges, best first. */
export function findSegments(survey: Survey): Segment[] {
  const segments: Segment[] = [];
  for (const trace of survey.traces) addStraightParts(survey, trace, segments);
  discountCrowds(segments);
  return segments.sort(byWeight);
}
