import type { Size } from '@/domain/geometry';
import type { Gradients } from './gradients';
import { dot, firstOf, secondOf, squaredLength } from './pairs';

/** A trace starts at a step of 1.2% and goes on down to 0.8%. Noise is as strong, but keeps no direction. */
const START_GRADIENT = 48;
const KEEP_GRADIENT = 32;
/** The tangent of the angle by which a pixel may disagree with the trace. */
const MAX_TURN = 0.5;
const MAX_GAP = 3;
const MAX_STEPS = 500;
export const MIN_TRACE_PIXELS = 10;
/** Any trace that is long enough crosses a grid of this spacing, so only the grid is searched for starts. */
const START_SPACING = 8;

const TRIED = 1;
export const TRACED = 2;

interface Field extends Size {
  gradients: Gradients;
  marks: Uint8Array;
}

/** Follows the crest of the gradient from `start`, one way, and adds its pixels to `path`. */
function follow({ width, height, gradients, marks }: Field, start: number, way: 1 | -1, path: number[]): void {
  let x = start % width;
  let y = (start - x) / width;
  const length = way * Math.sqrt(squaredLength(gradients[start]));
  let normalX = firstOf(gradients[start]) / length;
  let normalY = secondOf(gradients[start]) / length;
  for (let steps = 0, gap = 0; steps < MAX_STEPS && gap <= MAX_GAP; steps++) {
    x -= normalY;
    y += normalX;
    if (x < 2 || y < 2 || x > width - 3 || y > height - 3) return;
    const ahead = ((y + 0.5) | 0) * width + ((x + 0.5) | 0);
    const sideways = Math.abs(normalX) > Math.abs(normalY) ? 1 : width;
    let crest = 0;
    let shift = 0;
    for (let offset = -1; offset <= 1; offset++) {
      const slope = Math.abs(dot(gradients[ahead + offset * sideways], normalX, normalY));
      if (slope <= crest) continue;
      crest = slope;
      shift = offset;
    }
    const i = ahead + shift * sideways;
    if (marks[i] === TRACED) return;
    const turn = dot(gradients[i], -normalY, normalX) / dot(gradients[i], normalX, normalY);
    gap = crest < KEEP_GRADIENT || Math.abs(turn) > MAX_TURN ? gap + 1 : 0;
    // A start that leads nowhere is noise, and is given up sooner than an edge that is under way.
    if (gap > 1 && path.length < 4) return;
    if (gap > 0) continue;
    marks[i] = TRIED;
    path.push(i);
    // Steer only part of the way, and less once the direction has settled, so that one noisy pixel cannot derail it.
    if (sideways === 1) x += 0.6 * shift;
    else y += 0.6 * shift;
    const sine = turn * (steps < 4 ? 0.25 : 0.12);
    const cosine = 1 - (sine * sine) / 2;
    const turnedX = normalX * cosine - normalY * sine;
    normalY = normalY * cosine + normalX * sine;
    normalX = turnedX;
  }
}

function canStart({ width, gradients, marks }: Field, i: number): boolean {
  const energy = squaredLength(gradients[i]);
  if (energy < START_GRADIENT * START_GRADIENT || marks[i]) return false;
  const sideways = Math.abs(firstOf(gradients[i])) > Math.abs(secondOf(gradients[i])) ? 1 : width;
  return energy >= squaredLength(gradients[i - sideways]) && energy >= squaredLength(gradients[i + sideways]);
}

/** Smooth edges, each as its pixels in order. `marks` holds TRACED at those pixels. */
export function traceEdges({ width, height }: Size, gradients: Gradients): { traces: number[][]; marks: Uint8Array } {
  const marks = new Uint8Array(width * height);
  const field = { width, height, gradients, marks };
  const traces: number[][] = [];
  for (let y = 2; y < height - 2; y++) {
    for (let x = 2; x < width - 2; x += y % START_SPACING ? START_SPACING : 1) {
      const start = y * width + x;
      if (!canStart(field, start)) continue;
      const path = [start];
      follow(field, start, -1, path);
      follow(field, start, 1, path.reverse());
      if (path.length <= MIN_TRACE_PIXELS) continue;
      for (const i of path) marks[i] = TRACED;
      traces.push(path);
    }
  }
  return { traces, marks };
}
