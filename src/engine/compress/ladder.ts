import type { Size } from '@/domain/geometry';

export interface Level {
  dpi: number;
  quality: number;
}

/** From the legible floor upward. In a scan of 10-point serif print, an e closes up into a c at 100 DPI. */
export const RUNGS: Level[] = [
  { dpi: 120, quality: 35 },
  { dpi: 160, quality: 48 },
  { dpi: 220, quality: 62 },
  { dpi: 330, quality: 78 },
  { dpi: 600, quality: 93 },
];

/** Makes each step about 8% of a picture's size. */
const STEPS_PER_RUNG = 12;

/** One step past the last rung: the picture as it came. */
export const UNTOUCHED = (RUNGS.length - 1) * STEPS_PER_RUNG + 1;

/** A value that is known at each rung, at any step. */
export function interpolate(step: number, atRungs: number[]): number {
  const position = step / STEPS_PER_RUNG;
  const [below, above] = [atRungs[Math.floor(position)], atRungs[Math.ceil(position)]];
  return below * (above / below) ** (position % 1);
}

export function levelAt(step: number): Level {
  const between = (key: keyof Level): number =>
    interpolate(
      step,
      RUNGS.map((rung) => rung[key]),
    );
  return { dpi: between('dpi'), quality: between('quality') };
}

/** The pixels that a picture keeps at `dpi`, given its size on the page in inches. It is never enlarged. */
export function sizeAt(dpi: number, pixels: Size, inches: Size): Size {
  const kept = (side: keyof Size): number => Math.min(pixels[side], Math.ceil(inches[side] * dpi) || 1);
  return { width: kept('width'), height: kept('height') };
}

/** A picture that is coarser than the floor to begin with has less to spare, and loses less in proportion. */
export function qualityFor(quality: number, pixels: Size, inches: Size): number {
  const fineness = Math.min(1, pixels.width / inches.width / RUNGS[0].dpi);
  const best = RUNGS[RUNGS.length - 1].quality;
  return Math.round(best - (best - quality) * fineness);
}
