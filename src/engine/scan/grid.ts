import type { Size } from '@/domain/geometry';

/** One value for each cell of a grid, row by row. */
export type Plane = Float32Array;

/** Each cell becomes the largest value within `radius` of it, or with a `sign` of -1 the smallest. */
export function spread(plane: Plane, { width, height }: Size, radius: number, sign: 1 | -1 = 1): Plane {
  function along(source: Plane, step: number, length: number, lineStep: number, lines: number): Plane {
    const target = new Float32Array(source.length);
    for (let line = 0; line < lines; line++) {
      for (let at = 0, start = line * lineStep; at < length; at++) {
        let best = -Infinity;
        const last = Math.min(length - 1, at + radius);
        for (let near = Math.max(0, at - radius); near <= last; near++) {
          const value = sign * source[start + near * step];
          if (value > best) best = value;
        }
        target[start + at * step] = sign * best;
      }
    }
    return target;
  }
  return along(along(plane, 1, width, width, height), width, height, 1, width);
}

/** A morphological closing: dark marks narrower than twice `radius` go, and wider shapes keep their edges. */
export function withoutMarks(plane: Plane, size: Size, radius: number): Plane {
  return spread(spread(plane, size, radius), size, radius, -1);
}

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

/** Gives each cell of weight 0 a blend of the nearest cells that have weight, through ever coarser copies. */
export function fillGaps(plane: Plane, weights: Plane, size: Size): Plane {
  if (plane.length === 1) return plane;
  const half = { width: Math.ceil(size.width / 2), height: Math.ceil(size.height / 2) };
  const means = new Float32Array(half.width * half.height);
  const halfWeights = new Float32Array(means.length);
  const eachCell = (visit: (at: number, coarse: number) => void): void => {
    for (let y = 0, at = 0; y < size.height; y++) {
      for (let x = 0; x < size.width; x++) visit(at++, (y >> 1) * half.width + (x >> 1));
    }
  };
  eachCell((at, coarse) => {
    halfWeights[coarse] += weights[at];
    if (weights[at] > 0) means[coarse] += ((plane[at] - means[coarse]) * weights[at]) / halfWeights[coarse];
  });
  const filled = fillGaps(means, halfWeights, half);
  const blocky = plane.slice();
  eachCell((at, coarse) => {
    if (weights[at] === 0) blocky[at] = filled[coarse];
  });
  return soften(blocky, size);
}
