import { clamp } from '@/domain/geometry';
import { pointOn } from './line-fit';
import { saturate } from './measures';
import type { Side } from './outlines';
import { firstOf, secondOf } from './pairs';
import { patchAt } from './patches';
import { contrast, FLANK, indexAt, isInFrame } from './planes';
import type { Survey } from './survey';
import { clarityOf, NEAR_CORNER, share, STATION_SPACING, TALLY, USUAL_REACH } from './tracks';

/** The two strips along a side, compared. All but `bluer` run from 0 to 1. */
interface Flanks {
  /** How clearly they differ, place by place. */
  clarity: number;
  /** How much they differ on the whole. Texture cancels out here, and a sheet's edge does not. */
  difference: number;
  darkerInside: number;
  /** From -1 to 1. Paper has brighteners in it, so it is bluer than wood, skin and most white desks. */
  bluer: number;
  inkInside: number;
  bareOutside: number;
}

export interface SideReading {
  flanks: Flanks;
  traced: number;
  straight: number;
  support: number;
  /** The edge reaches the corners. */
  reach: number;
  /** Any edge goes on past the corners. */
  overshoot: number;
  /** The edge goes on past the first corner with the same paper beside it, and past the second. */
  runsOn: [number, number];
}

const SAMPLES = 20;
/** Far enough out, in pixels, for a whole patch to be clear of the edge. */
const BEYOND_EDGE = 11;
/** The change of each kind that is plain to the eye, in the planes' units. Each cue is scaled by its own. */
const PLAIN = { blue: 50, colour: 60, light: 100, otherPaper: 200 };

function readFlanks({ planes, patches }: Survey, { track: { line }, from, to }: Side): Flanks {
  const { paper, light, hue } = planes;
  const inX = from < to ? -line.dy : line.dy;
  const inY = from < to ? line.dx : -line.dx;
  const sums = { count: 0, light: 0, red: 0, blue: 0, clarity: 0, bluer: 0, ink: 0, bare: 0 };
  for (let k = 0; k < SAMPLES; k++) {
    const { x, y } = pointOn(line, (from + ((to - from) * (k + 0.5)) / SAMPLES) * STATION_SPACING);
    if (!isInFrame(planes, x, y)) continue;
    const inside = indexAt(planes, x + FLANK * inX, y + FLANK * inY);
    const outside = indexAt(planes, x - FLANK * inX, y - FLANK * inY);
    const tint = (hue[inside] - hue[outside]) | 0;
    sums.count++;
    sums.light += paper[inside] - paper[outside];
    sums.red += firstOf(tint);
    sums.blue += secondOf(tint);
    sums.clarity += clarityOf(contrast(planes, inside, outside));
    sums.bluer += clamp(secondOf(tint) / PLAIN.blue, -1, 1);
    sums.ink += Math.min(1, (paper[inside] - light[inside]) / PLAIN.light);
    sums.bare += patchAt(patches, x - BEYOND_EDGE * inX, y - BEYOND_EDGE * inY).bare;
  }
  const count = Math.max(1, sums.count);
  return {
    clarity: sums.clarity / count,
    difference: saturate((Math.abs(sums.light) + Math.abs(sums.red) + Math.abs(sums.blue)) / count, PLAIN.colour),
    darkerInside: saturate(Math.max(0, -sums.light) / count, PLAIN.light),
    bluer: sums.bluer / count,
    inkInside: sums.ink / count,
    bareOutside: sums.bare / count,
  };
}

function readEnd(
  { planes }: Survey,
  { track, from, to }: Side,
  corner: number,
): Record<'reach' | 'overshoot' | 'runsOn', number> {
  const way = Math.sign(to - from);
  const outwards = corner === to ? way : -way;
  const marginAt = (stations: number): number => {
    const { x, y } = pointOn(track.line, (corner + stations * outwards) * STATION_SPACING, way * FLANK);
    return indexAt(planes, x, y);
  };
  // Two places past the corner are tried, since one may fall on print.
  const change = Math.min(contrast(planes, marginAt(-4), marginAt(4)), contrast(planes, marginAt(-4), marginAt(7)));
  const near = NEAR_CORNER.from * outwards;
  const far = NEAR_CORNER.to * outwards;
  const overshoot = share(track, TALLY.support, corner + near, corner + far);
  const reach = share(track, TALLY.traced, corner - near, corner - far, USUAL_REACH);
  return { reach, overshoot, runsOn: overshoot * (1 - saturate(change, PLAIN.otherPaper)) };
}

export function readSide(survey: Survey, side: Side): SideReading {
  const { track, from, to } = side;
  const start = readEnd(survey, side, from);
  const end = readEnd(survey, side, to);
  return {
    flanks: readFlanks(survey, side),
    traced: share(track, TALLY.traced, from, to),
    straight: share(track, TALLY.straight, from, to),
    support: share(track, TALLY.support, from, to),
    reach: (start.reach + end.reach) / 2,
    overshoot: (start.overshoot + end.overshoot) / 2,
    runsOn: [start.runsOn, end.runsOn],
  };
}
