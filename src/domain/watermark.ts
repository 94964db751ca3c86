import { clamp, fitWithin, type Size } from './geometry';
import { LAYOUT_FONT_SIZE } from './lettering';
import { chain, mapRect, rotation, scaling, translation, type Matrix } from './matrix';

/** Row by row, from the top left. */
export const ANCHORS = ['tl', 'tc', 'tr', 'ml', 'c', 'mr', 'bl', 'bc', 'br'] as const;

export type Anchor = (typeof ANCHORS)[number];

export const MARK_COLORS = {
  gray: '#475569',
  black: '#000000',
  red: '#DC2626',
  orange: '#EA580C',
  green: '#047857',
  blue: '#4F46E5',
} as const;

export interface WatermarkStyle {
  /** From 0 to 1. */
  opacity: number;
  /** Anticlockwise, so that 45 rises to the right. */
  rotationDeg: number;
  position: Anchor | 'tiled';
  fontSize: number;
  /** As #RRGGBB. A logo keeps its own colours. */
  color: string;
}

/** A block of one mark or of a grid of them, and that block's place on the page. */
export interface WatermarkLayout {
  block: Size;
  /** Each takes the mark, from its top left, into the block. */
  copies: Matrix[];
  toPage: Matrix;
}

/** Of the page's shorter side. */
const MARGIN_SHARE = 0.04;
const TILE_GAP = 1.25 * LAYOUT_FONT_SIZE;
const MAX_TILES_A_SIDE = 24;

/** A logo is laid out like text: its longer side is this many times the font size. */
export const LOGO_SIDE_EMS = 4;

export function logoBox(pixels: Size): Size {
  const side = LOGO_SIDE_EMS * LAYOUT_FONT_SIZE;
  return fitWithin(pixels, { width: side, height: side });
}

/** Where each whole tile starts along one side. Past the cap on their number, they spread out. */
function tileStarts(tile: number, room: number): number[] {
  const fitting = Math.floor((room + TILE_GAP) / (tile + TILE_GAP));
  const count = clamp(fitting, 1, MAX_TILES_A_SIDE);
  const step = (tile + TILE_GAP) * (fitting > count ? (fitting - 1) / (count - 1) : 1);
  return Array.from({ length: count }, (_, index) => index * step);
}

/** The one layout for the preview and the saved file. A mark that is too large for the page shrinks to fit. */
export function layOutWatermark(
  mark: Size,
  { rotationDeg, position, fontSize }: WatermarkStyle,
  page: Size,
): WatermarkLayout {
  const margin = MARGIN_SHARE * Math.min(page.width, page.height);
  const room = { width: page.width - 2 * margin, height: page.height - 2 * margin };
  const turn = rotation(-rotationDeg);
  const tile = mapRect(turn, { x: 0, y: 0, width: mark.width, height: mark.height });
  const scale = Math.min(fontSize / LAYOUT_FONT_SIZE, room.width / tile.width, room.height / tile.height);

  const isTiled = position === 'tiled';
  const columns = isTiled ? tileStarts(tile.width, room.width / scale) : [0];
  const rows = isTiled ? tileStarts(tile.height, room.height / scale) : [0];
  const block = { width: Math.max(...columns) + tile.width, height: Math.max(...rows) + tile.height };

  const anchor = ANCHORS.indexOf(isTiled ? 'c' : position);
  const left = margin + ((room.width - block.width * scale) * (anchor % 3)) / 2;
  const top = margin + ((room.height - block.height * scale) * Math.floor(anchor / 3)) / 2;
  return {
    block,
    copies: rows.flatMap((y) => columns.map((x) => chain(turn, translation(x - tile.x, y - tile.y)))),
    toPage: chain(scaling(scale), translation(left, top)),
  };
}
