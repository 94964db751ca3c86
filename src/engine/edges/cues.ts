import { readInterior } from './interior';
import { mean, saturate } from './measures';
import type { Outline } from './outlines';
import { readShape } from './shape';
import { readSide, type SideReading } from './side-reading';
import type { Survey } from './survey';
import { TALLY, total } from './tracks';

/** Named measures, each of about 0 to 1. weights.json says what each is worth. */
export type Cues = Record<string, number>;

export interface Candidate {
  outline: Outline;
  cues: Cues;
}

/** An outline under a tenth of the photo is more likely a key, a label or a portrait. */
const SMALL_AREA = 0.1;
/** The share of a sheet that a few words cover. */
const A_FEW_WORDS = 0.02;
/** About 9°, which another lens or a cropped photo can cause. */
const TOLERABLE_SKEW = 0.15;

/** `readings` has a gap for each side that is the photo's frame. */
function cuesOf({ planes, patches }: Survey, { corners, sides }: Outline, readings: (SideReading | undefined)[]): Cues {
  const inView = readings.filter((reading) => reading !== undefined);
  const least = (valueOf: (side: SideReading) => number): number => Math.min(...inView.map(valueOf));
  const most = (valueOf: (side: SideReading) => number): number => Math.max(...inView.map(valueOf));
  const bothNeighboursRunOn = (k: number): number =>
    Math.min(readings[(k + 3) % 4]?.runsOn[1] ?? 0, readings[(k + 1) % 4]?.runsOn[0] ?? 0);
  const { area, offCentre, skew, tilt, oddness } = readShape(corners, planes);
  const { print, text, lettering } = readInterior(patches, corners);
  return {
    traced: mean(inView, (side) => side.traced),
    leastTraced: least((side) => side.traced),
    straight: mean(inView, (side) => side.straight),
    support: mean(inView, (side) => side.support),
    reachesCorners: mean(inView, (side) => side.reach),
    overshoot: mean(inView, (side) => side.overshoot),
    paperRunsOn: most(({ runsOn }) => (runsOn[0] + runsOn[1]) / 2),
    cutsThroughPaper: Math.max(...readings.map((_, k) => bothNeighboursRunOn(k))),

    difference: mean(inView, ({ flanks }) => flanks.difference),
    leastClarity: least(({ flanks }) => flanks.clarity),
    bluerAllRound: least(({ flanks }) => flanks.bluer),
    darkerInside: most(({ flanks }) => flanks.darkerInside),
    inkInMargin: mean(inView, ({ flanks }) => flanks.inkInside),
    bareOutside: mean(inView, ({ flanks }) => flanks.bareOutside),

    text: Math.sqrt(text),
    lettering,
    anyPrint: saturate(print, A_FEW_WORDS),

    area,
    small: Math.max(0, Math.log(SMALL_AREA / area)),
    offCentre,
    skew: saturate(skew, TOLERABLE_SKEW),
    tilt,
    oddProportions: oddness,
    sideOnFrame: Number(inView.length < 4),
    secondSideOnFrame: Number(inView.length < 3),
    outOfFrame: 4 * mean(sides, ({ track, from, to }) => 1 - total(track, TALLY.seen, from, to) / (to - from)),
  };
}

export function describeOutlines(survey: Survey, outlines: Outline[]): Candidate[] {
  const readings = new Map<number, SideReading>();
  for (const { sides } of outlines) {
    for (const side of sides)
      if (!side.track.isFrame && !readings.has(side.key)) readings.set(side.key, readSide(survey, side));
  }
  const readingsOf = ({ sides }: Outline): (SideReading | undefined)[] => sides.map(({ key }) => readings.get(key));
  return outlines.map((outline) => ({ outline, cues: cuesOf(survey, outline, readingsOf(outline)) }));
}
