import type { Point, Size } from '@/domain/geometry';
import { distanceToCrossing, pointOn, sineBetween } from './line-fit';
import { PAST_CORNER, STATION_SPACING, TALLY, total, type Track } from './tracks';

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

/** A bold edge that runs on past a corner says more than a faint one, which may be the desk's grain. */
const overshoot = (track: Track, from: number, to: number): number =>
  total(track, TALLY.support, from, to) + 1.5 * total(track, TALLY.bold, from, to);

/** Where `other` crosses `track`: first for the way forwards, then backwards. */
function milestonesAt(track: Track, other: Track): Milestone[] {
  const station = Math.round(distanceToCrossing(track.line, other.line) / STATION_SPACING) | 0;
  const seen = total(track, TALLY.seen, 0, station);
  const support = track.isFrame ? BREAK_EVEN * seen : total(track, TALLY.support, 0, station);
  const lighter = LIGHTER_INSIDE * total(track, TALLY.lighter, 0, station);
  const earlier = overshoot(track, station - PAST_CORNER.far, station - PAST_CORNER.near);
  const later = overshoot(track, station + PAST_CORNER.near, station + PAST_CORNER.far);
  const going = (way: number, behind: number, ahead: number): Milestone => {
    const merit = lighter + way * (support - BREAK_EVEN * seen);
    return {
      station,
      distance: (way * station) | 0,
      seen: (way * seen) | 0,
      support: (way * support) | 0,
      meritAsStart: (100 * (-merit - behind)) | 0,
      meritAsEnd: (100 * (merit - ahead)) | 0,
    };
  };
  return [going(1, earlier, later), going(-1, later, earlier)];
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
