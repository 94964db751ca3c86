import type { Candidate } from './cues';
import { lineThrough } from './line-fit';
import { mean } from './measures';
import type { Outline } from './outlines';
import { PATCH_SIZE, type Patches } from './patches';

/** A scan's margins are within 3% of its white, and a close-up's within 25%. A white desk is lit like a close-up. */
const EVEN_LIGHT = 30;
const UNEVEN_LIGHT = 250;
/** 0.7°, which a hand-held camera seldom manages on all four sides. */
const LEVEL = 0.012;
/** The share of the picture that a short line of text takes. */
const LINE_OF_TEXT = 0.01;
const FAINT_TEXT = 0.15;
/** Even a white desk mostly differs from the sheet on it by more than this. */
const SAME_PAPER = 0.5;

function isRimWhite({ all, columns, rows, white }: Patches, tolerance: number): boolean {
  const rim = all.filter((_, i) => i < columns || i >= (rows - 1) * columns || (i + 1) % columns <= 1);
  return mean(rim, ({ light }) => Number(white - light < tolerance)) > 2 / 3;
}

function hasTextOutside({ all, columns }: Patches, { corners }: Outline): boolean {
  const sides = corners.map((corner, k) => lineThrough(corner, corners[(k + 1) % 4]));
  const isOutside = (i: number): boolean => {
    const x = ((i % columns) + 0.5) * PATCH_SIZE;
    const y = (Math.floor(i / columns) + 0.5) * PATCH_SIZE;
    return sides.some((side) => (x - side.x) * side.dy - (y - side.y) * side.dx > PATCH_SIZE);
  };
  return mean(all, ({ text }, i) => Number(text > FAINT_TEXT && isOutside(i))) > LINE_OF_TEXT;
}

/** Whether the picture is itself the page, so that the candidate is only a table or a figure on it. */
export function isBorderless(patches: Patches, { outline, cues }: Candidate): boolean {
  if (!isRimWhite(patches, UNEVEN_LIGHT)) return false;
  const isLevel = outline.sides.every(({ track: { line } }) => Math.abs(line.dx * line.dy) < LEVEL);
  // A sheet on a white desk can show any one of these signs.
  const signs = [
    isLevel,
    isRimWhite(patches, EVEN_LIGHT),
    hasTextOutside(patches, outline),
    cues.difference < SAME_PAPER,
  ];
  return signs.filter(Boolean).length >= 2;
}
