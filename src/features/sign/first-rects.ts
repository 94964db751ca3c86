import { fitWithin, PAPER_POINTS, type Point, type Rect, type Size } from '@/domain/geometry';
import { atFontSize } from '@/domain/lettering';
import { mapRect, scaling } from '@/domain/matrix';
import { centredOn, centreOf } from '@/domain/placement';

// Where a new item starts out, and how large. Sizes are for A4, and follow the page's own.

export const WHOLE_PAGE: Rect = { x: 0, y: 0, width: 1, height: 1 };

const FONT_SIZE = 12;
const SIGNATURE_ROOM: Size = { width: 150, height: 56 };
const CASCADE_POINTS = 24;

function growthOf({ width, height }: Size): number {
  return Math.min(width, height) / PAPER_POINTS.a4.width;
}

export function firstTextRect(outline: Size, centre: Point, page: Size): Rect {
  return centredOn(centre, atFontSize(outline, FONT_SIZE), page, growthOf(page));
}

export function firstSignatureRect(image: Size, centre: Point, page: Size): Rect {
  return centredOn(centre, fitWithin(image, SIGNATURE_ROOM), page, growthOf(page));
}

export function rectInField(image: Size, field: Rect, page: Size): Rect {
  return centredOn(centreOf(field), fitWithin(image, field), page);
}

/** For new words at the old ones' font size, from the same corner. */
export function rewordedRect(rect: Rect, before: Size, after: Size, page: Size): Rect {
  const scale = rect.width / before.width;
  const reworded = { x: rect.x, y: rect.y, width: after.width * scale, height: after.height * scale };
  return centredOn(centreOf(reworded), reworded, page);
}

/** `wanted`, or the first spot below it that is not the middle of another item. */
function freeSpot(wanted: Point, others: Rect[]): Point {
  const isTaken = others.map(centreOf).some(({ x, y }) => Math.hypot(x - wanted.x, y - wanted.y) < CASCADE_POINTS / 2);
  return isTaken ? freeSpot({ x: wanted.x, y: wanted.y + CASCADE_POINTS }, others) : wanted;
}

/** In the middle of `area`, which is in fractions of the page. */
export function spotInView(area: Rect, page: Size, others: Rect[]): Point {
  const visible = mapRect(scaling(page.width, page.height), area);
  return freeSpot(centreOf(visible), others);
}
