import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { clamp, type Quad } from '@/domain/geometry';
import { withoutMarks } from '../images/morphology';
import type { Pixels } from '../types';
import { lumaAt, offsetsUnder } from './flatten';
import { soften } from './grid';

/** Cells about the size of a short word. */
const SIDE = 48;
const GRID = { width: SIDE, height: SIDE };
const SAMPLES_ACROSS_CELL = 8;
/** Cells along the edge change with every error in the corners. */
const RIM = 3;
const LEVELS_PER_DARKNESS = 1000;
const SLOPE = { noise: 4, cap: 6 };

/** Where the ink lies on the sheet, whatever the light and the angle. */
export function fingerprintOf(photo: Pixels, corners: Quad): string {
  const fine = SIDE * SAMPLES_ACROSS_CELL;
  const offsets = offsetsUnder(photo, corners, { width: fine, height: fine });
  const sums = new Int16Array(SIDE * SIDE).fill(1);
  for (let y = 0, sample = 0; y < fine; y++) {
    const row = Math.floor(y / SAMPLES_ACROSS_CELL) * SIDE;
    for (let x = 0; x < fine; x++) sums[row + Math.floor(x / SAMPLES_ACROSS_CELL)] += lumaAt(photo, offsets[sample++]);
  }
  const darkness = Float32Array.from(withoutMarks(sums, GRID), (paper, cell) => 1 - sums[cell] / paper);
  return toBase64(Uint8Array.from(soften(darkness, GRID), (share) => clamp(share * LEVELS_PER_DARKNESS, 0, 255)));
}

function turned(cells: Uint8Array): Uint8Array {
  return cells.map((_, at) => cells[(SIDE - 1 - (at % SIDE)) * SIDE + Math.floor(at / SIDE)]);
}

/** The change across each cell, sideways and downward. It is capped, or the margins would outweigh the words. */
function slopesOf(cells: Uint8Array): Int8Array[] {
  return [1, SIDE].map((step) =>
    new Int8Array(cells.length).map((_, at) => {
      const change = (cells[at + step] ?? 0) - (cells[at - step] ?? 0);
      return Math.sign(change) * clamp(Math.abs(change) - SLOPE.noise, 0, SLOPE.cap);
    }),
  );
}

function agreement(a: Int8Array, b: Int8Array, shift: number): number {
  let shared = 0;
  let total = 0;
  for (let y = RIM; y < SIDE - RIM; y++) {
    for (let at = y * SIDE + RIM; at < (y + 1) * SIDE - RIM; at++) {
      // The ones make two blank sheets alike.
      shared += 2 * a[at] * b[at + shift] + 1;
      total += a[at] * a[at] + b[at + shift] * b[at + shift] + 1;
    }
  }
  return shared / total;
}

/** How much `fingerprint` resembles the closest of `others`, any way up: 1 for the same picture, near 0 for none. */
export function likeness(fingerprint: string, others: string[]): number {
  const turns: Uint8Array[] = [fromBase64(fingerprint)];
  while (turns.length < 4) turns.push(turned(turns[turns.length - 1]));
  const known = others.map((other) => slopesOf(fromBase64(other)));
  const shifts = [-SIDE, 0, SIDE].flatMap((rows) => [rows - 1, rows, rows + 1]);
  let best = 0;
  for (const [across, down] of turns.map(slopesOf)) {
    for (const [knownAcross, knownDown] of known) {
      for (const shift of shifts) {
        const sideways = agreement(across, knownAcross, shift);
        if (sideways > best) best = Math.max(best, Math.min(sideways, agreement(down, knownDown, shift)));
      }
    }
  }
  return best;
}
