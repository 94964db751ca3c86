import type { Size } from '@/domain/geometry';

/** One value for each cell of a grid, row by row. */
export type Plane = Float32Array;

/** The mean of each cell and those next to it. */
export function soften(plane: Plane, { width, height }: Size): Plane {
  const soft = new Float32Array(plane.length);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const across = plane[x > 0 ? at - 1 : at] + plane[x < width - 1 ? at + 1 : at];
      const down = plane[y > 0 ? at - width : at] + plane[y < height - 1 ? at + width : at];
      soft[at] = (plane[at] + across + down) / 5;
    }
  }
  return soft;
}

interface Weighted extends Size {
  plane: Plane;
  weights: Plane;
}

function halve({ plane, weights, width, height }: Weighted): Weighted {
  const half = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const [means, totals] = [0, 1].map(() => new Float32Array(half.width * half.height));
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      if (weights[at] === 0) continue;
      const coarse = (y >> 1) * half.width + (x >> 1);
      totals[coarse] += weights[at];
      means[coarse] += ((plane[at] - means[coarse]) * weights[at]) / totals[coarse];
    }
  }
  return { ...half, plane: means, weights: totals };
}

/** Gives each cell of weight 0 a blend of the nearest cells that have weight, through ever coarser copies. */
export function fillGaps(known: Weighted): Plane {
  const { plane, weights, width, height } = known;
  if (plane.length === 1) return plane;
  const half = halve(known);
  const filled = fillGaps(half);
  const blocky = plane.slice();
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) if (weights[at] === 0) blocky[at] = filled[(y >> 1) * half.width + (x >> 1)];
  }
  return soften(blocky, known);
}
