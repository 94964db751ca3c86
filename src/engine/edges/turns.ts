import type { Point, Size } from '@/domain/geometry';
import { distanceToCrossing, pointOn, sineBetween } from './line-fit';
import { NEAR_CORNER, STATION_SPACING, TALLY, total, USUAL_REACH, type Tally, type Track } from './tracks';

/** A track taken one way: twice its index, plus 1 if it is taken backwards. */
export type Way = number;

/**
 * Running totals at one place on a way, counted in its direction. A side's own are the difference of two.
 * They are whole numbers, which JavaScript engines store and compare much faster.
 */
export interface Milestone {
  station: number;
  distance: number;
  seen: number;
  support: number;
  /** In hundredths. A side's merit is the sum of these at its two ends. Each takes off any edge that runs on. */
  meritAsStart: number;
  meritAsEnd: number;
}

/** A right turn from one way onto another: a corner that a document may have. */
export interface Turn {
  from: Way;
  onto: Way;
  point: Point;
  arrival: Milestone;
  departure: Milestone;
  /** Over a loop's four turns this adds up to the merit of its sides. */
  merit: number;
}

/** Corners lie between 45° and 135°. */
const MIN_CORNER_SINE = 0.7;
/** A corner may be outside the photo by a quarter of its size. */
const MAX_OUTSIDE = 0.25;
/** A side with less support than this counts against its outline. */
const BREAK_EVEN = 0.4;
/** Paper is mostly, but far from always, lighter than its ground. */
const LIGHTER_INSIDE = 0.15;
/** So a side on the frame counts a little against its outline. */
const FRAME_SUPPORT = 0.27;

/** What a corner at `station` gains for a side that lies towards `way`: the edge should reach it, and stop there. */
function meritOfEnd(track: Track, station: number, way: number): number {
  if (track.isFrame) return 0;
  const near = way * NEAR_CORNER.from;
  const far = way * NEAR_CORNER.to;
  const within = (tally: Tally): number => way * total(track, tally, station + near, station + far);
  const past = (tally: Tally): number => way * total(track, tally, station - far, station - near);
  const reach = within(TALLY.traced) - USUAL_REACH * within(TALLY.seen);
  // A bold edge that runs on says more than a faint one, which may be the desk's grain.
  return 1.5 * (reach - past(TALLY.bold)) - past(TALLY.support);
}

/** Where `other` crosses `track`: first for the way forwards, then backwards. */
function milestonesAt(track: Track, other: Track): Milestone[] {
  const station = Math.round(distanceToCrossing(track.line, other.line) / STATION_SPACING) | 0;
  const seen = total(track, TALLY.seen, 0, station);
  const support = track.isFrame ? FRAME_SUPPORT * seen : total(track, TALLY.support, 0, station);
  const lighter = LIGHTER_INSIDE * total(track, TALLY.lighter, 0, station);
  const going = (way: number, asStart: number, asEnd: number): Milestone => {
    const merit = lighter + way * (support - BREAK_EVEN * seen);
    return {
      station,
      distance: (way * station) | 0,
      seen: (way * seen) | 0,
      support: (way * support) | 0,
      meritAsStart: (100 * (asStart - merit)) | 0,
      meritAsEnd: (100 * (asEnd + merit)) | 0,
    };
  };
  const forwards = meritOfEnd(track, station, 1);
  const backwards = meritOfEnd(track, station, -1);
  return [going(1, forwards, backwards), going(-1, backwards, forwards)];
}

export function findTurns(tracks: Track[], { width, height }: Size): Turn[] {
  const turns: Turn[] = [];
  const add = (from: Way, arrival: Milestone, onto: Way, departure: Milestone, point: Point): void => {
    // The frame is only ever taken clockwise.
    if ((from & 1 && tracks[from >> 1].isFrame) || (onto & 1 && tracks[onto >> 1].isFrame)) return;
    turns.push({ from, onto, point, arrival, departure, merit: arrival.meritAsEnd + departure.meritAsStart });
  };
  tracks.forEach((a, i) =>
    tracks.forEach((b, j) => {
      if (sineBetween(a.line, b.line) < MIN_CORNER_SINE) return;
      const point = pointOn(a.line, distanceToCrossing(a.line, b.line));
      if (Math.max(Math.abs(point.x / width - 0.5), Math.abs(point.y / height - 0.5)) > 0.5 + MAX_OUTSIDE) return;
      const onA = milestonesAt(a, b);
      const onB = milestonesAt(b, a);
      for (let back = 0; back < 2; back++) {
        add(2 * i + back, onA[back], 2 * j + back, onB[back], point);
        add(2 * j + back, onB[back], 2 * i + 1 - back, onA[1 - back], point);
      }
    }),
  );
  return turns;
}
