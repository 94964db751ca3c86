import type { Point } from '@/domain/geometry';
import { FULL_FRAME, MIN_CONFIDENCE, type Detection } from '@/domain/scan';

const sidesOf = (polygon: Point[]) => polygon.map((from, i) => [from, polygon[(i + 1) % polygon.length]]);

const areaOf = (polygon: Point[]) => sidesOf(polygon).reduce((sum, [a, b]) => sum + (a.x * b.y - b.x * a.y) / 2, 0);

/** Sutherland–Hodgman. `window` is convex and clockwise. */
function clip(polygon: Point[], window: Point[]) {
  return sidesOf(window).reduce((kept, [a, b]) => {
    const depth = ({ x, y }: Point) => (b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x);
    return sidesOf(kept).flatMap(([from, to]) => {
      const share = depth(from) / (depth(from) - depth(to));
      const crossing = { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
      return [...(depth(from) >= 0 ? [from] : []), ...(depth(from) * depth(to) < 0 ? [crossing] : [])];
    });
  }, polygon);
}

/** Intersection over union within the frame. A document that was not found scores 0. */
export function overlap({ corners, confidence }: Detection, truth: Point[]) {
  if (confidence < MIN_CONFIDENCE) return 0;
  const found = clip(corners, FULL_FRAME);
  const shared = areaOf(clip(found, truth));
  return shared / (areaOf(found) + areaOf(clip(truth, FULL_FRAME)) - shared);
}
