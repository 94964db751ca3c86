import type { Point, Quad, Size } from '@/domain/geometry';
import type { Pixels } from '../types';
import { distanceToCrossing, lineThrough, pointOn, type Line } from './line-fit';
import { mean } from './measures';
import type { Outline } from './outlines';

/** A cut across a side. */
interface Section {
  /** From 0 at the side's first corner to 1 at its second. */
  along: number;
  /** Red, green and blue at each step from outside to inside. */
  colours: number[];
}

/** A side's offsets inwards, in steps: at its first corner, at its second, and at its middle. */
type Curve = Record<'start' | 'end' | 'middle', number>;

const SECTIONS = 48;
/** Steps in a pixel of the working size, and steps searched to each side of the rough line. */
const STEPS_A_PIXEL = 3;
const REACH = 18;
/** A side with less than this in view is too short to tell a bow from a slant. */
const MIN_IN_VIEW = 0.6;
/** In grey levels. Where paper and desk match, this tips the choice to the paper's side of its hairline shadow. */
const LIGHTER_INSIDE = 4;
/** Each grid of curves is searched around the best of the one before. */
const GRIDS = [
  { moves: [-12, -8, -4, 0, 4, 8, 12], stride: 3 },
  { moves: [-2, 0, 2], stride: 1 },
  { moves: [-1, 0, 1], stride: 1 },
  { moves: [-0.4, 0, 0.4], stride: 1 },
];

function cutAcross(
  { data, width, height }: Pixels,
  line: Line,
  distance: number,
  stepSize: number,
): number[] | undefined {
  const colours: number[] = [];
  for (let step = -REACH; step <= REACH; step++) {
    const { x, y } = pointOn(line, distance, step * stepSize);
    if (x < 0 || y < 0 || x >= width || y >= height) return undefined;
    const i = 4 * ((y | 0) * width + (x | 0));
    colours.push(data[i], data[i + 1], data[i + 2]);
  }
  return colours;
}

/** For each section and step, how sharply the colour changes there from the ground's to the document's. */
function toResponses(sections: Section[]): number[][] {
  const rise = ({ colours }: Section, step: number, gap: number, channel: number): number =>
    colours[3 * (step + gap) + channel] - colours[3 * (step - gap) + channel];
  const inwards = [0, 1, 2].map(
    (channel) => LIGHTER_INSIDE + mean(sections, (section) => rise(section, REACH, 2 * STEPS_A_PIXEL, channel)),
  );
  return sections.map((section) => {
    const responses = new Array<number>(2 * REACH + 1).fill(0);
    for (let step = 2; step <= 2 * REACH - 2; step++) {
      let change = 0;
      for (let c = 0; c < 3; c++) change += inwards[c] * (2 * rise(section, step, 1, c) + rise(section, step, 2, c));
      // The root lets a faint edge that runs all the way beat bold print that runs part of it.
      responses[step] = Math.sqrt(Math.max(0, change));
    }
    return responses;
  });
}

/** Counts every `stride`th section. */
function strengthOf({ start, end, middle }: Curve, sections: Section[], responses: number[][], stride: number): number {
  const bow = 4 * middle - 2 * (start + end);
  let strength = 0;
  for (let k = stride >> 1; k < sections.length; k += stride) {
    const { along } = sections[k];
    const step = REACH + start + (end - start + bow * (1 - along)) * along;
    if (step < 0 || step >= 2 * REACH) continue;
    const below = step | 0;
    strength += responses[k][below] + (responses[k][below + 1] - responses[k][below]) * (step - below);
  }
  return strength;
}

function bestCurve(sections: Section[]): Curve {
  const responses = toResponses(sections);
  let best: Curve = { start: 0, end: 0, middle: 0 };
  for (const { moves, stride } of GRIDS) {
    const { start, end, middle } = best;
    let strongest = strengthOf(best, sections, responses, stride);
    for (const atStart of moves) {
      for (const atEnd of moves) {
        for (const atMiddle of moves) {
          const curve = { start: start + atStart, end: end + atEnd, middle: middle + atMiddle / 2 };
          const strength = strengthOf(curve, sections, responses, stride);
          if (strength > strongest) [best, strongest] = [curve, strength];
        }
      }
    }
  }
  return best;
}

/** A curled side is followed as a bow, and its chord is what leads to the true corners. */
function snapSide(photo: Pixels, from: Point, to: Point, stepSize: number): Line {
  const line = lineThrough(from, to);
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const sections = Array.from({ length: SECTIONS }, (_, k) => (k + 1) / (SECTIONS + 1)).flatMap((along) => {
    const colours = cutAcross(photo, line, along * length, stepSize);
    return colours ? [{ along, colours }] : [];
  });
  if (sections.length < MIN_IN_VIEW * SECTIONS) return line;
  const { start, end } = bestCurve(sections);
  return lineThrough(pointOn(line, 0, start * stepSize), pointOn(line, length, end * stepSize));
}

/** Moves an outline, found at the `working` size, onto the edges of the full photo. Gives the photo's pixels. */
export function snapCorners(photo: Pixels, working: Size, { corners, sides }: Outline): Quad {
  const rough = corners.map(({ x, y }) => ({
    x: ((x + 0.5) * photo.width) / working.width,
    y: ((y + 0.5) * photo.height) / working.height,
  }));
  const stepSize = photo.width / working.width / STEPS_A_PIXEL;
  const lines = rough.map((from, k) => {
    const to = rough[(k + 1) % 4];
    return sides[k].track.isFrame ? lineThrough(from, to) : snapSide(photo, from, to, stepSize);
  });
  return lines.map((line, k) => pointOn(line, distanceToCrossing(line, lines[(k + 3) % 4]))) as Quad;
}
