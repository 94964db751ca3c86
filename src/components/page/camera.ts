import { clamp, type Point, type Rect, type Size } from '@/domain/geometry';

/** `x` and `y` are how far the zoomed content has been scrolled, in screen points. */
export interface Camera extends Point {
  zoom: number;
}

export interface CameraBounds {
  viewport: Size;
  /** Before zoom. */
  content: Size;
  maxZoom: number;
}

/** The content's end can be scrolled this far up, clear of the zoom buttons. */
export const BUTTONS_CLEARANCE = 52;

function scrollRange(viewLength: number, contentLength: number): [number, number] {
  'worklet';
  const overflow = contentLength - viewLength;
  return overflow > 0 ? [0, overflow] : [overflow / 2, overflow / 2];
}

/** Content that fits is held in the middle. */
export function scrollRanges({ viewport, content }: CameraBounds, zoom: number): Record<keyof Point, [number, number]> {
  'worklet';
  return {
    x: scrollRange(viewport.width, content.width * zoom),
    y: scrollRange(viewport.height - BUTTONS_CLEARANCE, content.height * zoom),
  };
}

export function confine({ x, y, zoom }: Camera, bounds: CameraBounds): Camera {
  'worklet';
  const ranges = scrollRanges(bounds, zoom);
  return { x: clamp(x, ranges.x[0], ranges.x[1]), y: clamp(y, ranges.y[0], ranges.y[1]), zoom };
}

/** Keeps what lies under `focus`, a point of the viewport, where it is. */
export function zoomAround(camera: Camera, focus: Point, wantedZoom: number, bounds: CameraBounds): Camera {
  'worklet';
  const zoom = clamp(wantedZoom, 1, bounds.maxZoom);
  const growth = zoom / camera.zoom;
  return confine(
    { x: (camera.x + focus.x) * growth - focus.x, y: (camera.y + focus.y) * growth - focus.y, zoom },
    bounds,
  );
}

/** The part of the content that is in view, before zoom. */
export function areaInView({ x, y, zoom }: Camera, viewport: Size): Rect {
  return { x: x / zoom, y: y / zoom, width: viewport.width / zoom, height: viewport.height / zoom };
}
