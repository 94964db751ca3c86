import { clamp, fitWithin, type Rect, type Size } from '@/domain/geometry';
import { BUTTONS_CLEARANCE, type CameraBounds } from './camera';

export const PAGE_GAP = 10;
/** Bounds on freak shapes: a view that a phone can lay out, and few enough pages on one screen. */
const MAX_PAGE_HEIGHT = 20_000;
const MIN_SLOT_HEIGHT = 64;
const USUAL_MAX_ZOOM = 5;
const POSTER_MAX_ZOOM = 40;
/** Small print is readable at this many screen points to a point of the page. */
const READABLE_SCALE = 2;

export interface PageFrame extends Rect {
  page: number;
}

/** Where pages lie before zoom, from top to bottom. */
export interface PageLayout {
  frames: PageFrame[];
  bounds: CameraBounds;
}

function maxZoomFor(frames: PageFrame[], pageSizes: Size[]): number {
  const shrinkage = frames.reduce((most, { page, width }) => Math.max(most, pageSizes[page - 1].width / width), 0);
  return clamp(shrinkage * READABLE_SCALE, USUAL_MAX_ZOOM, POSTER_MAX_ZOOM);
}

/** One page, whole. */
export function layOutPage(pageSizes: Size[], page: number, viewport: Size): PageLayout {
  const size = fitWithin(pageSizes[page - 1], {
    width: Math.max(1, viewport.width - 2 * PAGE_GAP),
    height: Math.max(1, viewport.height - 2 * PAGE_GAP - BUTTONS_CLEARANCE),
  });
  const frames = [{ page, x: PAGE_GAP, y: PAGE_GAP, ...size }];
  const content = { width: size.width + 2 * PAGE_GAP, height: size.height + 2 * PAGE_GAP };
  return { frames, bounds: { viewport, content, maxZoom: maxZoomFor(frames, pageSizes) } };
}

/** Every page, each as wide as the viewport. */
export function layOutColumn(pageSizes: Size[], viewport: Size): PageLayout {
  const room = { width: Math.max(1, viewport.width - 2 * PAGE_GAP), height: MAX_PAGE_HEIGHT };
  let bottom = PAGE_GAP;
  const frames = pageSizes.map((pageSize, index) => {
    const { width, height } = fitWithin(pageSize, room);
    const y = bottom;
    bottom += Math.max(MIN_SLOT_HEIGHT, Math.round(height)) + PAGE_GAP;
    return { page: index + 1, x: (viewport.width - width) / 2, y, width, height };
  });
  const content = { width: viewport.width, height: bottom };
  return { frames, bounds: { viewport, content, maxZoom: maxZoomFor(frames, pageSizes) } };
}

/** The index of the last frame that starts at or above `y`, or else of the first. */
export function frameIndexAt(frames: PageFrame[], y: number): number {
  let [low, high] = [0, frames.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (frames[middle].y <= y) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function framesBetween(frames: PageFrame[], top: number, bottom: number): PageFrame[] {
  return frames.slice(frameIndexAt(frames, top), frameIndexAt(frames, bottom) + 1);
}

/** The part of `frame` that lies in `area`, in fractions of the frame. It has no size if they do not meet. */
export function partWithin(frame: Rect, area: Rect): Rect {
  const [x, right] = [area.x, area.x + area.width].map((edge) => clamp((edge - frame.x) / frame.width, 0, 1));
  const [y, bottom] = [area.y, area.y + area.height].map((edge) => clamp((edge - frame.y) / frame.height, 0, 1));
  return { x, y, width: right - x, height: bottom - y };
}
