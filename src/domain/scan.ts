import type { Quad, QuarterTurn, Size } from './geometry';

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

export const CARD_SIDES = ['front', 'back'] as const;

export type CardSide = (typeof CARD_SIDES)[number];

export interface ScanPage {
  id: string;
  /** Of the upright raw photo, in pixels. */
  photoSize: Size;
  corners: Quad;
  /** Null if no document was found in the photo. */
  foundCorners: Quad | null;
  /** No edges were found, and the user has not looked at the crop yet. */
  isCropGuessed: boolean;
  rotation: QuarterTurn;
  filter: ScanFilter;
  side: CardSide | 'none';
  isBlurred: boolean;
  /** Tells this sheet from others when the camera sees it again. */
  fingerprint: string;
}

/** Who an ID copy is for, and why. */
export interface CopyPurpose {
  recipient: string;
  reason: string;
}

export interface Scan {
  mode: ScanMode;
  pages: ScanPage[];
  purpose: CopyPurpose | null;
  /** Set while a screen of the system fetches a photo: Android may end the app meanwhile. */
  picking: { retakes?: string } | null;
}

export const MAX_SCAN_PAGES: Record<ScanMode, number> = { document: 200, idCard: CARD_SIDES.length };

export function emptyScan(mode: ScanMode): Scan {
  return { mode, pages: [], purpose: null, picking: null };
}

/** The side of the card that has no photo yet, if there is one. */
export function missingSide({ mode, pages }: Scan): CardSide | undefined {
  return mode === 'idCard' ? CARD_SIDES.find((side) => !pages.some((page) => page.side === side)) : undefined;
}

/** The pages with a new one: in place of the page `retakes`, as the card's missing side, or at the end. */
export function withPage(scan: Scan, page: Omit<ScanPage, 'side'>, retakes?: string): ScanPage[] {
  const { pages } = scan;
  const old = pages.find(({ id }) => id === retakes);
  if (old) return pages.map((each) => (each === old ? { ...page, side: old.side, filter: old.filter } : each));
  const side = missingSide(scan) ?? 'none';
  return side === 'front' ? [{ ...page, side }, ...pages] : [...pages, { ...page, side }];
}

/** B&W would blot out the portrait on a card. */
export function startingFilter(mode: ScanMode, preferred: ScanFilter): ScanFilter {
  return mode === 'idCard' && preferred === 'bw' ? 'enhanced' : preferred;
}
