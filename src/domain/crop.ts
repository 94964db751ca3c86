import { clamp, fitWithin, type Point, type Quad, type Rect, type Size } from './geometry';
import { distance, mapQuad } from './perspective';

/** How far outside the photo a corner may go, as a share of the photo. */
const MAX_OVERHANG = 0.5;
/** How close a corner may come to the line between its neighbours. */
const MIN_BULGE = 0.03;
const SEARCH_STEPS = 12;

/** The least that any corner stands out from the line between its neighbours. Below 0, the outline has folded. */
function bulgeOf(quad: Quad): number {
  const bulges = quad.map(({ x, y }, index) => {
    const [from, to] = [quad[(index + 3) % 4], quad[(index + 1) % 4]];
    return ((x - from.x) * (to.y - from.y) - (y - from.y) * (to.x - from.x)) / distance(from, to);
  });
  return Math.min(...bulges);
}

/** Moves one corner toward `target` for as long as the outline stays convex. All are fractions of the photo. */
export function moveCorner(quad: Quad, index: number, target: Point): Quad {
  const toward = (from: number, to: number, share: number): number =>
    from + (clamp(to, -MAX_OVERHANG, 1 + MAX_OVERHANG) - from) * share;
  const movedBy = (share: number): Quad =>
    mapQuad(quad, ({ x, y }, at) =>
      at === index ? { x: toward(x, target.x, share), y: toward(y, target.y, share) } : { x, y },
    );
  const isAllowed = (share: number): boolean => bulgeOf(movedBy(share)) >= Math.min(MIN_BULGE, bulgeOf(quad));
  if (isAllowed(1)) return movedBy(1);
  let share = 0;
  for (let step = 1; step <= SEARCH_STEPS; step++) if (isAllowed(share + 0.5 ** step)) share += 0.5 ** step;
  return movedBy(share);
}

/** Where to show a photo so that it and all of `corners` lie at least `margin` inside the view. */
export function frameAround(photo: Size, corners: Quad, view: Size, margin: number): Rect {
  const xs = [0, 1, ...corners.map(({ x }) => x)];
  const ys = [0, 1, ...corners.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [across, down] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const whole = fitWithin(
    { width: photo.width * across, height: photo.height * down },
    { width: Math.max(1, view.width - 2 * margin), height: Math.max(1, view.height - 2 * margin) },
  );
  const [width, height] = [whole.width / across, whole.height / down];
  return {
    x: (view.width - whole.width) / 2 - left * width,
    y: (view.height - whole.height) / 2 - top * height,
    width,
    height,
  };
}

export function placeQuad(fractions: Quad, frame: Rect): Quad {
  return mapQuad(fractions, ({ x, y }) => ({ x: frame.x + x * frame.width, y: frame.y + y * frame.height }));
}

/** SVG path data. */
export function quadPath(quad: Quad): string {
  return `M${quad.map(({ x, y }) => `${x} ${y}`).join(' ')}Z`;
}
