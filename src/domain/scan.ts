import type { Quad } from './geometry';

export const SCAN_FILTERS = ['original', 'enhanced', 'grayscale', 'bw'] as const;

export type ScanFilter = (typeof SCAN_FILTERS)[number];

export type ScanMode = 'document' | 'idCard';

export interface Detection {
  /** Fractions of the upright photo. A corner of the sheet may lie outside 0 to 1. */
  corners: Quad;
  confidence: number;
}

/** Below this, the whole frame is kept. */
export const MIN_CONFIDENCE = 0.6;

export const FULL_FRAME: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];
