import { clamp, type Size } from '@/domain/geometry';
import { pointOn, type Line } from './line-fit';
import { dot } from './pairs';
import { BESIDE, patchAt } from './patches';
import { contrast, FLANK, indexAt, isInFrame } from './planes';
import type { Survey } from './survey';
import { TRACED } from './trace';

/** A line with running totals of the evidence along it, so that any stretch is judged by a subtraction. */
export interface Track {
  /** Starts at station 0, where it enters the photo. */
  line: Line;
  /** One of the photo's own four borders, which stand in for sides that are out of the frame. */
  isFrame: boolean;
  lastStation: number;
  totals: number[];
}

/** What is counted at each station. All but `lighter` run from 0 to 1. */
export const TALLY = {
  /** It is within the photo. */
  seen: 0,
  /** An edge runs alongside, within three pixels. */
  traced: 1,
  /** That edge is right on the line. */
  straight: 2,
  /** That edge could be a sheet's: it parts two colours, or has no print around it. */
  support: 3,
  /** That edge parts two very different colours. */
  bold: 4,
  /** 1 where the right is lighter than the left, and -1 where it is darker. */
  lighter: 5,
} as const;

export type Tally = (typeof TALLY)[keyof typeof TALLY];

const TALLIES = Object.keys(TALLY).length;
/** In pixels. */
export const STATION_SPACING = 3;
/** The stations to each side of a corner by which it is judged. The nearest are left out, as a card is round there. */
export const NEAR_CORNER = { from: 2, to: 9 };
/** The share of those that an edge is expected to cover. A corner out of the frame is credited with it. */
export const USUAL_REACH = 0.7;
const STRAIGHTNESS_BY_OFFSET = [1, 1, 0.6, 0];
/** The tangent of the angle by which an edge may differ from the line. */
const MAX_SLANT = 0.4;
/** White paper on pale wood has about this much. */
const CLEAR_CONTRAST = 500;
/** A step of 3% is beyond noise. */
const SURELY_LIGHTER = 30;
/** What an edge with the same colour on both sides is worth, away from print. */
const HAIRLINE_SUPPORT = 0.7;

/** From 0 to 1. It rises steeply at first, since even a faint step is good evidence. */
export const clarityOf = (step: number): number => Math.sqrt(Math.min(1, step / CLEAR_CONTRAST));

/** The distance in pixels to the nearest traced edge that runs along the line, or -1. */
function offsetOfEdge({ planes, gradients, marks }: Survey, { dx, dy }: Line, pixel: number): number {
  const sideways = Math.abs(dx) > Math.abs(dy) ? planes.width : 1;
  for (let tries = 1; tries < 2 * STRAIGHTNESS_BY_OFFSET.length; tries++) {
    const offset = tries >> 1;
    const i = tries & 1 ? pixel + offset * sideways : pixel - offset * sideways;
    if (i < 0 || i >= marks.length || marks[i] !== TRACED) continue;
    if (Math.abs(dot(gradients[i], dx, dy)) < MAX_SLANT * Math.abs(dot(gradients[i], -dy, dx))) return offset;
  }
  return -1;
}

/** Adds a station at the end of `totals`. */
function addStation(survey: Survey, { line, isFrame, totals }: Track, x: number, y: number): void {
  const { planes, patches } = survey;
  const { dx, dy } = line;
  const at = totals.length;
  for (let i = at - TALLIES; i < at; i++) totals.push(totals[i]);
  totals[at + TALLY.seen]++;
  if (isFrame) return;
  const right = indexAt(planes, x - FLANK * dy, y + FLANK * dx);
  const left = indexAt(planes, x + FLANK * dy, y - FLANK * dx);
  totals[at + TALLY.lighter] += clamp((planes.paper[right] - planes.paper[left]) / SURELY_LIGHTER, -1, 1);
  const offset = offsetOfEdge(survey, line, indexAt(planes, x, y));
  if (offset < 0) return;
  const step = contrast(planes, right, left);
  const clarity = clarityOf(step);
  const print = Math.max(
    patchAt(patches, x - BESIDE * dy, y + BESIDE * dx).print,
    patchAt(patches, x + BESIDE * dy, y - BESIDE * dx).print,
  );
  // Amid print, a hairline is more likely a rule or a row of letters.
  const asHairline = HAIRLINE_SUPPORT * (1 - 0.6 * print);
  totals[at + TALLY.traced]++;
  totals[at + TALLY.straight] += STRAIGHTNESS_BY_OFFSET[offset];
  totals[at + TALLY.support] += (0.6 + 0.4 * STRAIGHTNESS_BY_OFFSET[offset]) * (clarity + (1 - clarity) * asHairline);
  totals[at + TALLY.bold] += Math.min(1, step / CLEAR_CONTRAST);
}

function toTrack(survey: Survey, through: Line, isFrame: boolean): Track {
  const { planes } = survey;
  const { dx, dy } = through;
  const reach = 0.75 * Math.hypot(planes.width, planes.height);
  const start = pointOn(through, (planes.width / 2 - through.x) * dx + (planes.height / 2 - through.y) * dy - reach);
  const line = { x: start.x, y: start.y, dx, dy };
  const track = { line, isFrame, lastStation: 0, totals: new Array<number>(TALLIES).fill(0) };
  for (let along = STATION_SPACING / 2; along < 2 * reach; along += STATION_SPACING) {
    const x = start.x + along * dx;
    const y = start.y + along * dy;
    if (!isInFrame(planes, x, y)) continue;
    if (track.lastStation++ === 0) Object.assign(line, pointOn(line, along - STATION_SPACING / 2));
    addStation(survey, track, x, y);
  }
  return track;
}

/** Clockwise. Pixels' centres are whole numbers, so the borders lie half a pixel out. */
const bordersOf = ({ width, height }: Size): Line[] => [
  { x: 0, y: -0.5, dx: 1, dy: 0 },
  { x: width - 0.5, y: 0, dx: 0, dy: 1 },
  { x: 0, y: height - 0.5, dx: -1, dy: 0 },
  { x: -0.5, y: 0, dx: 0, dy: -1 },
];

export function toTracks(survey: Survey, lines: Line[]): Track[] {
  return [
    ...lines.map((line) => toTrack(survey, line, false)),
    ...bordersOf(survey.planes).map((line) => toTrack(survey, line, true)),
  ];
}

/** Negative when `to` comes before `from`. */
export function total({ totals, lastStation }: Track, tally: Tally, from: number, to: number): number {
  return totals[clamp(to, 0, lastStation) * TALLIES + tally] - totals[clamp(from, 0, lastStation) * TALLIES + tally];
}

/** The mean over the stations that are within the photo, or `unseen` if none is. */
export function share(track: Track, tally: Tally, from: number, to: number, unseen = 0): number {
  const seen = total(track, TALLY.seen, from, to);
  return seen ? total(track, tally, from, to) / seen : unseen;
}
