import type { Quad, Size } from '@/domain/geometry';
import { mapQuad, sidesInSpace } from '@/domain/perspective';

export interface Shape {
  /** As a share of the photo's. */
  area: number;
  offCentre: number;
  /** The cosine of its corners' angle in space: 0 for a true rectangle. */
  skew: number;
  /** 0 when it faces the camera, 1 when it is edge on. */
  tilt: number;
  /** 0 for the proportions of a common document, and 1 from a tenth away. */
  oddness: number;
}

/** US Letter, the A sizes and passports, and ID cards. */
const COMMON_ASPECTS = [11 / 8.5, Math.SQRT2, 85.6 / 54];

const dot = (a: number[], b: number[]): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export function readShape(corners: Quad, size: Size): Shape {
  const fractions = mapQuad(corners, ({ x, y }) => ({ x: x / size.width, y: y / size.height }));
  const [a, b, c, d] = fractions;
  const { across, down } = sidesInSpace(fractions, size);
  const width = Math.sqrt(dot(across, across));
  const height = Math.sqrt(dot(down, down));
  const skew = Math.abs(dot(across, down)) / (width * height);
  const aspect = Math.max(width / height, height / width);
  return {
    area: ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2,
    offCentre: Math.hypot((a.x + b.x + c.x + d.x) / 4 - 0.5, (a.y + b.y + c.y + d.y) / 4 - 0.5),
    skew,
    tilt: 1 - Math.abs(across[0] * down[1] - across[1] * down[0]) / (width * height * Math.sqrt(1 - skew * skew)),
    oddness: Math.min(1, ...COMMON_ASPECTS.map((common) => 10 * Math.abs(aspect / common - 1))),
  };
}
