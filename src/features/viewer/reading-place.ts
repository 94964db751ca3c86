import { BUTTONS_CLEARANCE, confine, scrollRanges, type Camera } from '@/components/page/camera';
import { frameIndexAt, PAGE_GAP, type PageLayout } from '@/components/page/page-layout';
import type { Rect } from '@/domain/geometry';

/** How far down the viewport the eye rests. */
const READING_LINE = 0.4;

export function pageBeingRead({ frames, bounds }: PageLayout, { y, zoom }: Camera): number {
  const [, end] = scrollRanges(bounds, zoom).y;
  if (y > 0 && y >= end - 1) return frames.length;
  // The line starts at the top, or a short first page would never be on it.
  const line = y + Math.min(y, bounds.viewport.height * READING_LINE);
  return frameIndexAt(frames, line / zoom) + 1;
}

export function cameraOnPage({ frames, bounds }: PageLayout, camera: Camera, page: number): Camera {
  return confine({ ...camera, y: (frames[page - 1].y - PAGE_GAP) * camera.zoom }, bounds);
}

function scrollToShow(scroll: number, viewLength: number, start: number, length: number): number {
  const isInView = start >= scroll && start + length <= scroll + viewLength;
  return isInView ? scroll : start - Math.max(0, viewLength - length) * READING_LINE;
}

/** Moves only if `rect`, in fractions of the page, is not wholly in view. */
export function cameraOnRect({ frames, bounds }: PageLayout, { x, y, zoom }: Camera, page: number, rect: Rect): Camera {
  const frame = frames[page - 1];
  const [width, height] = [frame.width * zoom, frame.height * zoom];
  const clearHeight = bounds.viewport.height - BUTTONS_CLEARANCE;
  const target = {
    x: scrollToShow(x, bounds.viewport.width, frame.x * zoom + rect.x * width, rect.width * width),
    y: scrollToShow(y, clearHeight, frame.y * zoom + rect.y * height, rect.height * height),
    zoom,
  };
  return confine(target, bounds);
}
