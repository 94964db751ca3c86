import { clamp, type Point } from '@/domain/geometry';

export interface Grid {
  count: number;
  columns: number;
  cellWidth: number;
  cellHeight: number;
}

export const GAP = 10;

/** How far from the viewport's edge a dragged cell starts to scroll it. */
const EDGE = 72;
const FASTEST_POINTS_PER_MS = 1.6;

/** A cell's top left corner. */
export function originOf({ columns, cellWidth, cellHeight }: Grid, index: number): Point {
  'worklet';
  return { x: (index % columns) * (cellWidth + GAP), y: Math.floor(index / columns) * (cellHeight + GAP) };
}

/** The place under a point. It is `count` or more past the last cell. */
export function placeAt({ columns, cellWidth, cellHeight }: Grid, { x, y }: Point): number {
  'worklet';
  const column = clamp(Math.floor((x + GAP / 2) / (cellWidth + GAP)), 0, columns - 1);
  return Math.max(0, Math.floor((y + GAP / 2) / (cellHeight + GAP))) * columns + column;
}

/** Where the cell at `index` stands aside to, while the one from `from` hovers over `to`. */
export function placeDuringMove(index: number, from: number, to: number): number {
  'worklet';
  if (index > from && index <= to) return index - 1;
  return index < from && index >= to ? index + 1 : index;
}

export function heightOf({ count, columns, cellHeight }: Grid): number {
  return Math.max(0, Math.ceil(count / columns) * (cellHeight + GAP) - GAP);
}

/** In points a millisecond, for a finger at `y` in the viewport. Negative is upward. */
export function edgeScrollSpeed(y: number, viewportHeight: number): number {
  'worklet';
  const depth = clamp((Math.min(0, y - EDGE) + Math.max(0, y - viewportHeight + EDGE)) / EDGE, -1.5, 1.5);
  return depth * Math.abs(depth) * FASTEST_POINTS_PER_MS;
}
