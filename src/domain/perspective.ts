import type { Point, Quad, QuarterTurn, Size } from './geometry';

/** A 3×3 matrix, row by row. */
export type Homography = [number, number, number, number, number, number, number, number, number];

/** That of a phone's main camera, as a share of the photo's long side. */
const FOCAL_LENGTH = 0.85;

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function mapQuad(quad: Quad, change: (corner: Point, index: number) => Point): Quad {
  return quad.map(change) as Quad;
}

export function scaleQuad(fractions: Quad, { width, height }: Size): Quad {
  return mapQuad(fractions, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** The same outline, starting at the corner that is top left once its content is turned. */
export function turnQuad(quad: Quad, rotation: QuarterTurn): Quad {
  return mapQuad(quad, (_, index) => quad[(index + 4 - rotation / 90) % 4]);
}

/** The longer of each two opposite sides. */
export function longestSides([a, b, c, d]: Quad): Size {
  return { width: Math.max(distance(a, b), distance(d, c)), height: Math.max(distance(a, d), distance(b, c)) };
}

/** Maps the unit square onto `quad`. */
export function squareToQuad([a, b, c, d]: Quad): Homography {
  const skew = { x: a.x - b.x + c.x - d.x, y: a.y - b.y + c.y - d.y };
  const determinant = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (skew.x * (d.y - c.y) - (d.x - c.x) * skew.y) / determinant;
  const h = ((b.x - c.x) * skew.y - skew.x * (b.y - c.y)) / determinant;
  return [b.x * (1 + g) - a.x, d.x * (1 + h) - a.x, a.x, b.y * (1 + g) - a.y, d.y * (1 + h) - a.y, a.y, g, h, 1];
}

/** The sides, as vectors in space, of the parallelogram that shows at `corners`, which are fractions of the photo. */
export function sidesInSpace(corners: Quad, photo: Size): { across: number[]; down: number[] } {
  const focal = FOCAL_LENGTH * Math.max(photo.width, photo.height);
  const rays = mapQuad(corners, ({ x, y }) => ({
    x: ((x - 0.5) * photo.width) / focal,
    y: ((y - 0.5) * photo.height) / focal,
  }));
  const [a, b, , d, e, , g, h] = squareToQuad(rays);
  return { across: [a, d, g], down: [b, e, h] };
}

/** Width over height of the real sheet. */
export function trueAspect(corners: Quad, photo: Size): number {
  const { across, down } = sidesInSpace(corners, photo);
  return Math.hypot(...across) / Math.hypot(...down);
}
