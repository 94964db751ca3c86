import type { Point } from '@/domain/geometry';

/** A point, and a direction of length 1. */
export interface Line extends Point {
  dx: number;
  dy: number;
}

/** Sums over a set of points. Two sets are joined by adding them. */
export interface Moments {
  count: number;
  x: number;
  y: number;
  xx: number;
  xy: number;
  yy: number;
}

export function joinMoments(a: Moments, b: Moments): Moments {
  return { count: a.count + b.count, x: a.x + b.x, y: a.y + b.y, xx: a.xx + b.xx, xy: a.xy + b.xy, yy: a.yy + b.yy };
}

/** Total least squares. The line's point is the centroid. */
export function fitLine({ count, x, y, xx, xy, yy }: Moments): Line {
  const angle = Math.atan2(2 * (xy - (x * y) / count), xx - yy - (x * x - y * y) / count) / 2;
  return { x: x / count, y: y / count, dx: Math.cos(angle), dy: Math.sin(angle) };
}

export function lineThrough(from: Point, to: Point): Line {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return { x: from.x, y: from.y, dx: (to.x - from.x) / length, dy: (to.y - from.y) / length };
}

/** Positive when `b` turns clockwise from `a`. */
export const sineBetween = (a: Line, b: Line): number => a.dx * b.dy - a.dy * b.dx;

/** How far along `a` it meets `b`. */
export const distanceToCrossing = (a: Line, b: Line): number =>
  ((b.x - a.x) * b.dy - (b.y - a.y) * b.dx) / sineBetween(a, b);

/** `aside` is to the line's right, which for a clockwise outline is inside. */
export function pointOn({ x, y, dx, dy }: Line, along: number, aside = 0): Point {
  return { x: x + along * dx - aside * dy, y: y + along * dy + aside * dx };
}
