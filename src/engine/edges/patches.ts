import { clamp } from '@/domain/geometry';
import { larger } from '../images/morphology';
import type { Planes } from './planes';

/** What one small square of the photo looks like. */
export interface Patch {
  light: number;
  /** The mean depth of thin dark marks. */
  ink: number;
  /** How much those marks change in their quieter direction: much for letters, little for wood grain or rules. */
  strokes: number;
  /** How uneven the ground under the marks is. */
  roughness: number;
  /** From 0 to 1: near the photo's white. */
  pale: number;
  /** From 0 to 1: marks like letters, on pale ground. */
  print: number;
  /** The part of `print` whose ground is as even as paper. */
  text: number;
  /** From 0 to 1: no marks and no texture. */
  bare: number;
}

export interface Patches {
  all: Patch[];
  columns: number;
  rows: number;
  white: number;
}

export const PATCH_SIZE = 8;
/** The patches beside an edge are those this many pixels from it. */
export const BESIDE = 7;
const BLOCKS = (PATCH_SIZE / 2) ** 2;
/** The brightest few patches may be glare, so white is read just below them. */
const WHITE_RANK = 0.96;
/** A third of white's brightness is no longer paper. */
const PALE_RANGE = 900;
/** Sensor noise stays under the first level of `strokes`, and black text passes the second. */
const NOISE_STROKES = 8;
const TEXT_STROKES = 38;
/** Carpet and stone make strokes too, about this many for each unit of their roughness. */
const TEXTURE_STROKES = 0.7;
/** Marks and texture of 2% leave a patch half bare. Blank paper has under 1%. */
const HALF_BARE = 20;

function measure({ width, light, paper }: Planes, left: number, top: number): Patch {
  let [xx, yy, xy, ink, ground, roughness] = [0, 0, 0, 0, 0, 0];
  for (let y = top; y < top + PATCH_SIZE; y += 2) {
    for (let x = left; x < left + PATCH_SIZE; x += 2) {
      const upper = y * width + x;
      const lower = upper + width;
      const a = paper[upper] - light[upper];
      const b = paper[upper + 1] - light[upper + 1];
      const c = paper[lower] - light[lower];
      const d = paper[lower + 1] - light[lower + 1];
      const dx = b + d - a - c;
      const dy = c + d - a - b;
      xx += dx * dx;
      yy += dy * dy;
      xy += dx * dy;
      ink += a + b + c + d;
      ground += paper[upper];
      roughness += Math.abs(paper[upper] - paper[lower + 1]) + Math.abs(paper[upper + 1] - paper[lower]);
    }
  }
  const smallerEigenvalue = Math.max(0, xx + yy - Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy)) / 2;
  return {
    light: ground / BLOCKS,
    ink: ink / BLOCKS / 4,
    strokes: Math.sqrt(smallerEigenvalue / BLOCKS) / 2,
    roughness: roughness / BLOCKS / 2,
    pale: 0,
    print: 0,
    text: 0,
    bare: 0,
  };
}

export function toPatches(planes: Planes): Patches {
  const columns = Math.floor(planes.width / PATCH_SIZE);
  const rows = Math.floor(planes.height / PATCH_SIZE);
  const all = Array.from({ length: columns * rows }, (_, i) =>
    measure(planes, (i % columns) * PATCH_SIZE, Math.floor(i / columns) * PATCH_SIZE),
  );
  const white = new Int16Array(all.map(({ light }) => light)).sort()[Math.floor(all.length * WHITE_RANK)];
  for (const patch of all) {
    const lettering =
      (patch.strokes - TEXTURE_STROKES * patch.roughness - NOISE_STROKES) / (TEXT_STROKES - NOISE_STROKES);
    patch.pale = clamp(1 - (white - patch.light) / PALE_RANGE, 0, 1);
    patch.print = clamp(lettering, 0, 1) * Math.min(1, 1.5 * patch.pale);
    patch.text = patch.print * clamp(1.5 - (4 * patch.roughness) / (patch.strokes + 1), 0, 1);
    patch.bare = clamp(1.5 - (patch.ink + patch.roughness) / HALF_BARE, 0, 1);
  }
  return { all, columns, rows, white };
}

/** The nearest patch within the frame. */
export function patchAt({ all, columns, rows }: Patches, x: number, y: number): Patch {
  const column = larger(0, (x / PATCH_SIZE) | 0);
  const row = larger(0, (y / PATCH_SIZE) | 0);
  return all[(row < rows ? row : rows - 1) * columns + (column < columns ? column : columns - 1)];
}
