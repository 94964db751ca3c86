import type { Quad, Size } from '@/domain/geometry';
import { STATION_SPACING, type Track } from './tracks';
import { findTurns, type Turn } from './turns';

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

const SHORTLIST = 150;
/** As a share of the photo's size. */
const MIN_SIDE = 0.1;
/** The least share of a side that is in view, and the least share of that with an edge along it. */
const MIN_EVIDENCE = 0.2;
const MIN_SIDES_IN_VIEW = 2;

function isSide({ departure }: Turn, { arrival }: Turn, shortest: number): boolean {
  const length = arrival.distance - departure.distance;
  if (length < shortest) return false;
  const seen = arrival.seen - departure.seen;
  return seen >= MIN_EVIDENCE * length && arrival.support - departure.support >= MIN_EVIDENCE * seen;
}

/** Visits each loop of four right turns once, by joining the two halves that leave and reach its lowest way. */
function forEachLoop(tracks: Track[], size: Size, visit: (a: Turn, b: Turn, c: Turn, d: Turn) => void): void {
  const shortest = Math.ceil((MIN_SIDE * Math.sqrt(size.width * size.height)) / STATION_SPACING);
  const ways = 2 * tracks.length;
  const [leaving, reaching] = [0, 1].map(() => Array.from({ length: ways }, (): Turn[] => []));
  for (const turn of findTurns(tracks, size)) {
    leaving[turn.from].push(turn);
    reaching[turn.onto].push(turn);
  }
  for (let lowest = 0; lowest < ways; lowest++) {
    const halvesOnto = new Array<{ a: Turn; b: Turn }[] | undefined>(ways);
    for (const a of leaving[lowest].filter(({ onto }) => onto > lowest)) {
      for (const b of leaving[a.onto]) {
        if (b.onto > lowest && isSide(a, b, shortest)) (halvesOnto[b.onto] ??= []).push({ a, b });
      }
    }
    for (const d of reaching[lowest].filter(({ from }) => from > lowest)) {
      for (const c of reaching[d.from]) {
        const halves = halvesOnto[c.from];
        if (!halves || !isSide(c, d, shortest)) continue;
        for (const { a, b } of halves) if (isSide(b, c, shortest) && isSide(d, a, shortest)) visit(a, b, c, d);
      }
    }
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

const lengthBetween = ({ departure }: Turn, { arrival }: Turn): number => arrival.distance - departure.distance;

/** The quadrilaterals that are worth a closer look. */
export function findOutlines(tracks: Track[], size: Size): Outline[] {
  let best: { promise: number; loop: Turn[] }[] = [];
  let bar = 0;
  const trim = (): void => {
    best = best.sort((p, q) => q.promise - p.promise).slice(0, SHORTLIST);
    bar = best[SHORTLIST - 1]?.promise ?? 0;
  };
  forEachLoop(tracks, size, (a, b, c, d) => {
    const merit = a.merit + b.merit + c.merit + d.merit;
    if (merit <= 0) return;
    const across = lengthBetween(a, b) + lengthBetween(c, d);
    const down = lengthBetween(b, c) + lengthBetween(d, a);
    // The area's eighth root is a slight lean to size, without which the cells of a table would fill the list.
    const promise = (merit / (across + down)) * Math.sqrt(Math.sqrt(Math.sqrt(across * down)));
    if (promise <= bar) return;
    best.push({ promise, loop: [a, b, c, d] });
    if (best.length > 2 * SHORTLIST) trim();
  });
  trim();
  const isInView = ({ sides }: Outline): boolean =>
    sides.filter(({ track }) => !track.isFrame).length >= MIN_SIDES_IN_VIEW;
  return best.map(({ loop }) => toOutline(tracks, loop)).filter(isInView);
}
