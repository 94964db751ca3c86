export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Four corners, clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

/** Degrees, clockwise. */
export type QuarterTurn = 0 | 90 | 180 | 270;

export type PageSizeName = 'a4' | 'letter' | 'fit';

export const POINTS_PER_INCH = 72;
export const POINTS_PER_MM = POINTS_PER_INCH / 25.4;

export const PAPER_POINTS: Record<'a4' | 'letter', Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function toQuarterTurn(degrees: number): QuarterTurn {
  return ((((Math.round(degrees / 90) % 4) + 4) % 4) * 90) as QuarterTurn;
}

/** The largest size of `content`'s shape that fits in `bounds`. */
export function fitWithin(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
