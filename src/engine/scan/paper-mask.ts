import type { Size } from '@/domain/geometry';
import { spreadLargest } from '../images/morphology';
import type { Plane } from './grid';

// Shadows and printed areas are both darker than lit paper. But a shadow has a soft edge, or else reaches in from
// outside the sheet, while print has a sharp edge and paper all round it.

/** The sheet's colours with its text removed. */
export interface Ground extends Size {
  channels: Plane[];
}

interface Region {
  cells: Int32Array;
  color: number[];
  brightness: number;
  /** The share of the sheet's margin that it covers. */
  marginShare: number;
  /** Cells of lighter print that it encloses. */
  lightPrint: number;
}

/** The change of slope, as a share of brightness, at which an edge counts as sharp. */
const SHARP_BEND = 0.07;
const NOISE_LEVELS = 3;
const MARGIN = 0.03;
const MIN_RIM_LEVEL = 0.96;
const MIN_REGION_SHARE = 0.003;
const SHADOW = { minMarginShare: 0.01, minBrightness: 0.3, maxTint: 0.25 };
/** Whitening an area that bears light print would erase the print. */
const MAX_LIGHT_PRINT = 0.005;
/** A gap in a region is judged `depth` cells in, past its thickened edge. */
const LIGHT_PRINT = { contrast: 1.15, depth: 5 };

function sharpEdges({ channels, width, height }: Ground): Uint8Array {
  const edges = new Uint8Array(width * height);
  for (const plane of channels) {
    for (let y = 1; y < height - 1; y++) {
      for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
        const across = Math.abs(plane[at - 1] + plane[at + 1] - 2 * plane[at]);
        const down = Math.abs(plane[at - width] + plane[at + width] - 2 * plane[at]);
        if (Math.max(across, down) <= plane[at] * SHARP_BEND + NOISE_LEVELS) continue;
        // Thickened, so that no region leaks through a small gap.
        for (let near = at - width; near <= at + width; near += width)
          edges[near - 1] = edges[near] = edges[near + 1] = 1;
      }
    }
  }
  return edges;
}

export function isInMargin(at: number, { width, height }: Size): boolean {
  return Math.max(Math.abs(((at % width) + 0.5) / width - 0.5), Math.abs(at / width / height - 0.5)) > 0.5 - MARGIN;
}

function meanOver(cells: Int32Array, plane: Plane): number {
  let sum = 0;
  for (let k = 0; k < cells.length; k++) sum += plane[cells[k]];
  return sum / cells.length;
}

function describe(cells: Int32Array, ground: Ground): Region {
  const color = ground.channels.map((plane) => meanOver(cells, plane));
  let inMargin = 0;
  for (let k = 0; k < cells.length; k++) if (isInMargin(cells[k], ground)) inMargin++;
  const marginShare = inMargin / (ground.width * ground.height * 4 * MARGIN);
  return { cells, color, brightness: (color[0] + color[1] + color[2]) / 3, marginShare, lightPrint: 0 };
}

/** The larger areas that sharp edges divide the sheet into. */
function findRegions(ground: Ground): Region[] {
  const { width } = ground;
  const taken = sharpEdges(ground);
  const queue = new Int32Array(taken.length);
  const regions: Region[] = [];
  let end = 0;
  function take(at: number): void {
    if (at < 0 || at >= taken.length || taken[at]) return;
    taken[at] = 1;
    queue[end++] = at;
  }
  for (let seed = 0; seed < taken.length; seed++) {
    const start = end;
    take(seed);
    for (let next = start; next < end; next++) {
      const at = queue[next];
      if (at % width > 0) take(at - 1);
      if (at % width < width - 1) take(at + 1);
      take(at - width);
      take(at + width);
    }
    if (end - start >= taken.length * MIN_REGION_SHARE) regions.push(describe(queue.subarray(start, end), ground));
  }
  return regions;
}

function countLightPrint(regions: Region[], { channels, width, height }: Ground): void {
  const owners = new Int16Array(width * height).fill(-1);
  regions.forEach(({ cells }, index) => cells.forEach((at) => (owners[at] = index)));
  const level = (at: number): number => channels[0][at] + channels[1][at] + channels[2][at];
  for (let row = 0; row < height; row++) {
    for (let at = row * width, last = -1; at < (row + 1) * width; at++) {
      if (owners[at] < 0) continue;
      if (last >= 0 && at > last + 1 && owners[last] === owners[at]) {
        const limit = Math.max(level(last), level(at)) * LIGHT_PRINT.contrast;
        const inside = Math.min(last + LIGHT_PRINT.depth, (last + at) >> 1);
        if (level(inside) > limit) regions[owners[at]].lightPrint += at - last;
      }
      last = at;
    }
  }
}

function isInOtherLight(region: Region, main: Region): boolean {
  const tints = region.color.map((level, index) => level / region.brightness - main.color[index] / main.brightness);
  return (
    region.marginShare >= SHADOW.minMarginShare &&
    region.brightness >= main.brightness * SHADOW.minBrightness &&
    Math.hypot(...tints) <= SHADOW.maxTint &&
    region.lightPrint <= region.cells.length * MAX_LIGHT_PRINT
  );
}

/** Takes back the cells along edges that are no darker than the paper beside them, such as a hard shadow's rim. */
function withRims(mask: Plane, ground: Ground): Plane {
  const [red, green, blue] = ground.channels;
  const level = (at: number): number => red[at] + green[at] + blue[at];
  // Negated, so that the darkest paper within four cells is the largest.
  const nearby = new Int16Array(mask.length).fill(-0x7fff);
  for (let at = 0; at < mask.length; at++) if (mask[at]) nearby[at] = -Math.round(level(at));
  const darkest = spreadLargest(spreadLargest(nearby, ground, 1), ground, -1);
  const widened = new Float32Array(mask.length);
  for (let at = 0; at < mask.length; at++) if (level(at) >= darkest[at] * MIN_RIM_LEVEL) widened[at] = 1;
  return widened;
}

/** 1 for each cell that shows bare paper, in whatever light, and 0 for the rest. */
export function paperMask(ground: Ground): Plane {
  const regions = findRegions(ground);
  countLightPrint(regions, ground);
  const weight = ({ cells, brightness }: Region): number => cells.length * brightness ** 3;
  const [main, ...others] = regions.sort((a, b) => weight(b) - weight(a));
  const mask = new Float32Array(ground.width * ground.height);
  if (!main || main.lightPrint > main.cells.length * MAX_LIGHT_PRINT) return mask;
  for (const { cells } of [main, ...others.filter((region) => isInOtherLight(region, main))]) {
    cells.forEach((at) => (mask[at] = 1));
  }
  return withRims(mask, ground);
}
