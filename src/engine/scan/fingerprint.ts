import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { clamp, type Quad } from '@/domain/geometry';
import type { Pixels } from '../types';
import { lumaAt, offsetsUnder } from './flatten';
import { soften, withoutMarks } from './grid';

/** Cells about the size of a short word. */
const SIDE = 48;
const GRID = { width: SIDE, height: SIDE };
const SAMPLES_ACROSS_CELL = 8;
/** Cells along the edge change with every error in the corners. */
const RIM = 3;
const LEVELS_PER_DARKNESS = 1000;
/** Patterns fainter than this are noise, so two blank sheets are alike. */
const NOISE_VARIANCE = 30;

/** Where the ink lies on the sheet, whatever the light and the angle. */
export function fingerprintOf(photo: Pixels, corners: Quad): string {
  const fine = SIDE * SAMPLES_ACROSS_CELL;
  const offsets = offsetsUnder(photo, corners, { width: fine, height: fine });
  const sums = new Float32Array(SIDE * SIDE).fill(1);
  for (let y = 0, sample = 0; y < fine; y++) {
    const row = Math.floor(y / SAMPLES_ACROSS_CELL) * SIDE;
    for (let x = 0; x < fine; x++) sums[row + Math.floor(x / SAMPLES_ACROSS_CELL)] += lumaAt(photo, offsets[sample++]);
  }
  const darkness = withoutMarks(sums, GRID, 2).map((paper, cell) => 1 - sums[cell] / paper);
  return toBase64(Uint8Array.from(soften(darkness, GRID), (share) => clamp(share * LEVELS_PER_DARKNESS, 0, 255)));
}

function turned(cells: Uint8Array): Uint8Array {
  return cells.map((_, at) => cells[(SIDE - 1 - (at % SIDE)) * SIDE + Math.floor(at / SIDE)]);
}

/** Compares the change from cell to cell, since any two pages of one book share their margins and lines. */
function agreement(a: Uint8Array, b: Uint8Array, shift: number, step: number): number {
  let [shared, total] = [0, 0];
  for (let y = RIM; y < SIDE - RIM; y++) {
    for (let at = y * SIDE + RIM; at < (y + 1) * SIDE - RIM; at++) {
      const inA = a[at + step] - a[at - step];
      const inB = b[at + shift + step] - b[at + shift - step];
      shared += 2 * inA * inB + NOISE_VARIANCE;
      total += inA * inA + inB * inB + NOISE_VARIANCE;
    }
  }
  return shared / total;
}

/** How much `fingerprint` resembles the closest of `others`, any way up: 1 for the same picture, near 0 for none. */
export function likeness(fingerprint: string, others: string[]): number {
  const turns: Uint8Array[] = [fromBase64(fingerprint)];
  while (turns.length < 4) turns.push(turned(turns[turns.length - 1]));
  const shifts = [-SIDE, 0, SIDE].flatMap((rows) => [rows - 1, rows, rows + 1]);
  let best = 0;
  for (const other of others.map((text) => fromBase64(text))) {
    for (const cells of turns) {
      for (const shift of shifts) {
        const across = agreement(cells, other, shift, 1);
        if (across > best) best = Math.max(best, Math.min(across, agreement(cells, other, shift, SIDE)));
      }
    }
  }
  return best;
}
