import type { Rect, Size } from '@/domain/geometry';

/** Some phones cannot show a picture with a longer side. */
const MAX_SIDE_PX = 4096;
const MAX_PIXELS = 4_000_000;
const TILE_PX = 768;

/** The width at which a whole page is drawn: `wantedPx`, or less if that picture would be too large. */
export function wholePageWidthPx(shape: Size, wantedPx: number): number {
  const tallness = shape.height / shape.width;
  const widest = Math.min(MAX_SIDE_PX, MAX_SIDE_PX / tallness, Math.sqrt(MAX_PIXELS / tallness));
  return Math.max(1, Math.min(Math.round(wantedPx), Math.floor(widest)));
}

function spansOver(start: number, length: number, totalPx: number): { from: number; length: number }[] {
  const spans = [];
  const end = length > 0 ? Math.min(1, start + length) * totalPx : 0;
  for (let from = Math.floor((start * totalPx) / TILE_PX) * TILE_PX; from < end; from += TILE_PX) {
    spans.push({ from, length: Math.min(TILE_PX, totalPx - from) });
  }
  return spans;
}

/** The squares of a fixed grid, in pixels, that cover `area`, which is in fractions of the page. */
export function tilesOver(area: Rect, pagePx: Size): Rect[] {
  const columns = spansOver(area.x, area.width, pagePx.width);
  return spansOver(area.y, area.height, pagePx.height).flatMap((row) =>
    columns.map((column) => ({ x: column.from, y: row.from, width: column.length, height: row.length })),
  );
}
