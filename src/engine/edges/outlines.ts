import type { Quad, Size } from '@/domain/geometry';
import { STATION_SPACING, type Track } from './tracks';
import { findTurns, type Turn, type Way } from './turns';

/** A stretch of a track between two stations. Going from `from` to `to`, the document is on the right. */
export interface Side {
  track: Track;
  from: number;
  to: number;
  /** Equal for a side that several outlines share. */
  key: number;
}

/** Clockwise. Each side starts at the corner of the same index. */
export interface Outline {
  corners: Quad;
  sides: Side[];
}

/** The turns off and onto each way, and the shortest side allowed between two, in stations. */
interface Junctions {
  leaving: Turn[][];
  reaching: Turn[][];
  shortest: number;
}

type VisitLoop = (merit: number, a: Turn, b: Turn, c: Turn, d: Turn) => void;

const SHORTLIST = 150;
/** As a share of the photo's size. */
const MIN_SIDE = 0.1;
/** The least share of a side that is in view, and the least share of that with an edge along it. */
const MIN_EVIDENCE = 0.2;
const MIN_SIDES_IN_VIEW = 2;

const lengthBetween = ({ departure }: Turn, { arrival }: Turn): number => arrival.distance - departure.distance;

function isSide({ departure }: Turn, { arrival }: Turn, shortest: number): boolean {
  const length = arrival.distance - departure.distance;
  if (length < shortest) return false;
  const seen = arrival.seen - departure.seen;
  return seen >= MIN_EVIDENCE * length && arrival.support - departure.support >= MIN_EVIDENCE * seen;
}

/** Visits the loops through `way`, by joining the halves that leave it to the halves that reach it. */
function joinHalves({ leaving, reaching, shortest }: Junctions, way: Way, visit: VisitLoop): void {
  const halvesOnto = new Array<{ a: Turn; b: Turn; merit: number }[] | undefined>(leaving.length);
  for (const a of leaving[way]) {
    for (const b of leaving[a.onto]) {
      if (isSide(a, b, shortest)) (halvesOnto[b.onto] ??= []).push({ a, b, merit: a.merit + b.merit });
    }
  }
  for (const d of reaching[way]) {
    for (const c of reaching[d.from]) {
      const halves = halvesOnto[c.from];
      if (!halves || !isSide(c, d, shortest)) continue;
      for (const half of halves) {
        const merit = half.merit + c.merit + d.merit;
        if (merit > 0 && isSide(half.b, c, shortest) && isSide(d, half.a, shortest)) visit(merit, half.a, half.b, c, d);
      }
    }
  }
}

/** Visits each loop of four right turns that has any merit, once. */
function forEachLoop(tracks: Track[], size: Size, visit: VisitLoop): void {
  const shortest = Math.ceil((MIN_SIDE * Math.sqrt(size.width * size.height)) / STATION_SPACING);
  const [leaving, reaching, byLaterWay] = [0, 1, 2].map(() =>
    Array.from({ length: 2 * tracks.length }, (): Turn[] => []),
  );
  for (const turn of findTurns(tracks, size)) byLaterWay[Math.max(turn.from, turn.onto)].push(turn);
  // Ways are let in one at a time, so the loops through each newcomer are all new.
  for (let way = 0; way < byLaterWay.length; way++) {
    for (const turn of byLaterWay[way]) {
      leaving[turn.from].push(turn);
      reaching[turn.onto].push(turn);
    }
    joinHalves({ leaving, reaching, shortest }, way, visit);
  }
}

function toOutline(tracks: Track[], loop: Turn[]): Outline {
  const sides = loop.map(({ from, onto, departure }, k) => {
    const next = loop[(k + 1) % 4];
    return {
      track: tracks[onto >> 1],
      from: departure.station,
      to: next.arrival.station,
      key: (from << 16) | (onto << 8) | next.onto,
    };
  });
  return { corners: loop.map(({ point }) => point) as Quad, sides };
}

/** The quadrilaterals that are worth a closer look. */
export function findOutlines(tracks: Track[], size: Size): Outline[] {
  let best: { promise: number; loop: Turn[] }[] = [];
  let bar = 0;
  const trim = (): void => {
    best = best.sort((p, q) => q.promise - p.promise).slice(0, SHORTLIST);
    bar = best[SHORTLIST - 1]?.promise ?? 0;
  };
  forEachLoop(tracks, size, (merit, a, b, c, d) => {
    const across = lengthBetween(a, b) + lengthBetween(c, d);
    const down = lengthBetween(b, c) + lengthBetween(d, a);
    // The area's eighth root is a slight lean to size, without which the cells of a table would fill the list.
    const quality = (merit / (across + down)) * Math.sqrt(Math.sqrt(Math.sqrt(across * down)));
    if (quality <= bar) return;
    const offCentre =
      Math.hypot((a.point.x + c.point.x) / size.width - 1, (a.point.y + c.point.y) / size.height - 1) / 2;
    const promise = quality * (1 - offCentre);
    if (promise <= bar) return;
    best.push({ promise, loop: [a, b, c, d] });
    if (best.length > 2 * SHORTLIST) trim();
  });
  trim();
  const isInView = ({ sides }: Outline): boolean =>
    sides.filter(({ track }) => !track.isFrame).length >= MIN_SIDES_IN_VIEW;
  return best.map(({ loop }) => toOutline(tracks, loop)).filter(isInView);
}
