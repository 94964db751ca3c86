import type { Quad } from '@/domain/geometry';
import { patchAt, type Patches } from './patches';

/** Means over the patches inside an outline. */
export interface Interior {
  print: number;
  text: number;
  /** The share of all its texture that is strokes in every direction. */
  lettering: number;
}

/** Keeps `lettering` near 0 on a surface with no texture at all. */
const NOISE_TEXTURE = 2;
const GRID = 8;
/** Where the grid's rows and columns lie, from 0 to 1. They keep clear of the sides. */
const PLACES = Array.from({ length: GRID }, (_, i) => (i + 0.8) / (GRID + 0.6));

export function readInterior(patches: Patches, [a, b, c, d]: Quad): Interior {
  const sums = { print: 0, text: 0, strokes: 0, texture: 0 };
  for (const v of PLACES) {
    const left = { x: a.x + (d.x - a.x) * v, y: a.y + (d.y - a.y) * v };
    const right = { x: b.x + (c.x - b.x) * v, y: b.y + (c.y - b.y) * v };
    for (const u of PLACES) {
      const patch = patchAt(patches, left.x + (right.x - left.x) * u, left.y + (right.y - left.y) * u);
      sums.print += patch.print;
      sums.text += patch.text;
      sums.strokes += patch.strokes;
      sums.texture += patch.ink + patch.roughness + NOISE_TEXTURE;
    }
  }
  return { print: sums.print / GRID ** 2, text: sums.text / GRID ** 2, lettering: sums.strokes / sums.texture };
}
