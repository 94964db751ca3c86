import { clamp, type Point, type Rect, type Size } from './geometry';

/** Where a signature or a piece of text lies, in points of the displayed page. */
export interface Placement extends Rect {
  page: number;
  /** It is on every other page too. */
  repeats?: boolean;
}

/** Inter has it, so a tick is placed as text. */
export const TICK = '✓';

const MIN_LONGER_SIDE = 8;

function largestScale(size: Size, room: Size): number {
  return Math.min(room.width / size.width, room.height / size.height);
}

function scaledWithin(size: Size, factor: number, room: Size): Size {
  const scale = clamp(factor, MIN_LONGER_SIDE / Math.max(size.width, size.height), largestScale(size, room));
  return { width: size.width * scale, height: size.height * scale };
}

export function movedBy({ x, y, width, height }: Rect, shift: Point, page: Size): Rect {
  return {
    x: clamp(x + shift.x, 0, page.width - width),
    y: clamp(y + shift.y, 0, page.height - height),
    width,
    height,
  };
}

export function centreOf({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** As near to `centre` as the page allows, at `factor` times its size. */
export function centredOn(centre: Point, size: Size, page: Size, factor = 1): Rect {
  const { width, height } = scaledWithin(size, factor, page);
  return movedBy({ ...centre, width, height }, { x: -width / 2, y: -height / 2 }, page);
}

export function scaledBy(rect: Rect, factor: number, page: Size): Rect {
  return centredOn(centreOf(rect), rect, page, factor);
}

/** Pulls the bottom right corner by `shift`, and keeps the shape. At the page's edge it grows the other way. */
export function stretchedBy(rect: Rect, shift: Point, page: Size): Rect {
  const { width, height } = rect;
  const factor = 1 + (shift.x * width + shift.y * height) / (width ** 2 + height ** 2);
  return movedBy({ ...rect, ...scaledWithin(rect, factor, page) }, { x: 0, y: 0 }, page);
}

function shareOf(offset: number, spare: number): number {
  return spare > 0 ? offset / spare : 0.5;
}

/**
 * The one layout for the preview and the saved file. Null if the placement is not on `page`.
 * On a page of another shape a repeat keeps its size, and its share of the room on each side.
 */
export function rectOnPage(placement: Placement, page: number, pageSizes: Size[]): Rect | null {
  const { x, y, width, height } = placement;
  if (placement.page === page) return { x, y, width, height };
  if (!placement.repeats) return null;
  const [home, here] = [pageSizes[placement.page - 1], pageSizes[page - 1]];
  const size = scaledWithin(placement, 1, here);
  return {
    x: shareOf(x, home.width - width) * (here.width - size.width),
    y: shareOf(y, home.height - height) * (here.height - size.height),
    ...size,
  };
}
