import type { Point, Rect } from './geometry';

/** As in PDF and SVG: x' = ax + cy + e, y' = bx + dy + f. */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export function translation(x: number, y: number): Matrix {
  return [1, 0, 0, 1, x, y];
}

export function scaling(x: number, y: number = x): Matrix {
  return [x, 0, 0, y, 0, 0];
}

/** Turns the x axis toward the y axis: clockwise on a screen, anticlockwise in PDF space. */
export function rotation(degrees: number): Matrix {
  const radians = (degrees * Math.PI) / 180;
  const exact = degrees % 90 === 0 ? Math.round : Number;
  const [cos, sin] = [exact(Math.cos(radians)), exact(Math.sin(radians))];
  return [cos, sin, -sin, cos, 0, 0];
}

/** One matrix that does the steps in the order given. */
export function chain(...steps: Matrix[]): Matrix {
  return steps.reduce(([a, b, c, d, e, f], next) => [
    a * next[0] + b * next[2],
    a * next[1] + b * next[3],
    c * next[0] + d * next[2],
    c * next[1] + d * next[3],
    e * next[0] + f * next[2] + next[4],
    e * next[1] + f * next[3] + next[5],
  ]);
}

export function invert([a, b, c, d, e, f]: Matrix): Matrix {
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map((term) => term / (a * d - b * c)) as Matrix;
}

export function mapPoint([a, b, c, d, e, f]: Matrix, { x, y }: Point): Point {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** The smallest upright rectangle around the mapped one. */
export function mapRect(matrix: Matrix, rect: Rect): Rect {
  const [a, b, c, d] = matrix;
  const centre = mapPoint(matrix, { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 });
  const width = Math.abs(a * rect.width) + Math.abs(c * rect.height);
  const height = Math.abs(b * rect.width) + Math.abs(d * rect.height);
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

/** Moves and stretches `from` onto `to`. */
export function rectToRect(from: Rect, to: Rect): Matrix {
  const stretch = scaling(to.width / from.width, to.height / from.height);
  return chain(translation(-from.x, -from.y), stretch, translation(to.x, to.y));
}

/** Null if they share no area. */
export function intersection(one: Rect, other: Rect): Rect | null {
  const x = Math.max(one.x, other.x);
  const y = Math.max(one.y, other.y);
  const width = Math.min(one.x + one.width, other.x + other.width) - x;
  const height = Math.min(one.y + one.height, other.y + other.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}
