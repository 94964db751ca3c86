import type { Quad } from '@/domain/geometry';
import type { Pixels } from '../types';
import { lumaAt, offsetsUnder } from './flatten';

const PROBES = { width: 200, height: 200 };
/** The sheet's own edge and the table say nothing about its print. */
const SKIPPED_PROBES = 12;
/** In pixels. */
const SPAN = 6;
const MIN_CONTRAST = 20;
const MIN_EDGES = 40;
/** A long smear leaves next to no edges across it. */
const MAX_IMBALANCE = 40;

/** The mean share of an edge's contrast that its steepest pixel takes, along one direction. */
function steepnessAlong(photo: Pixels, probes: Int32Array, step: number): { edges: number; steepness: number } {
  let [edges, steepness, weight] = [0, 0, 0];
  for (let probe = 0; probe < probes.length; probe++) {
    const start = probes[probe];
    if (start + SPAN * step >= photo.data.length) continue;
    let previous = lumaAt(photo, start);
    if (Math.abs(lumaAt(photo, start + SPAN * step) - previous) < MIN_CONTRAST) continue;
    let [low, high, steepest] = [previous, previous, 0];
    for (let taken = 1; taken <= SPAN; taken++) {
      const luma = lumaAt(photo, start + taken * step);
      steepest = Math.max(steepest, Math.abs(luma - previous));
      low = Math.min(low, luma);
      high = Math.max(high, luma);
      previous = luma;
    }
    edges++;
    steepness += steepest * (high - low);
    weight += (high - low) ** 2;
  }
  return { edges, steepness: edges < MIN_EDGES ? 1 : steepness / weight };
}

/** From 0 for a smear to 1. A shaken camera smears one direction only, so the worst direction counts. */
export function sharpnessOf(photo: Pixels, corners: Quad): number {
  const isInner = (at: number, count: number): boolean => at >= SKIPPED_PROBES && at < count - SKIPPED_PROBES;
  const probes = offsetsUnder(photo, corners, PROBES).filter(
    (_, index) => isInner(index % PROBES.width, PROBES.width) && isInner(index / PROBES.width, PROBES.height),
  );
  const steps = [1, photo.width - 1, photo.width, photo.width + 1];
  const directions = steps.map((step) => steepnessAlong(photo, probes, step * 4));
  const counts = directions.map(({ edges }) => edges);
  if (Math.max(...counts) > Math.max(MIN_EDGES, Math.min(...counts)) * MAX_IMBALANCE) return 0;
  return Math.min(...directions.map(({ steepness }) => steepness));
}
