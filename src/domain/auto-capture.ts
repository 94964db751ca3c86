import type { Quad } from './geometry';
import { distance, longestSides } from './perspective';

export type AimStatus = 'searching' | 'tooFar' | 'scanned' | 'steadying' | 'ready';

/** How the camera is being held, from its samples so far. */
export interface Aim {
  status: AimStatus;
  /** Where the sheet has stayed since a time. It is spent once a photo of it is taken. */
  hold?: { corners: Quad; since: number; samples: number; isSpent: boolean };
}

export interface Sample {
  foundCorners: Quad | null;
  isBlurred: boolean;
  /** Looks like a page that the scan has already. */
  isKnown: boolean;
}

export const NO_AIM: Aim = { status: 'searching' };

/** Shares of the photo. */
const MAX_DRIFT = 0.025;
const MIN_SIDE = 0.4;
const STILL = { milliseconds: 900, samples: 3 };

export function nextAim(aim: Aim, { foundCorners: corners, isBlurred, isKnown }: Sample, now: number): Aim {
  if (!corners) return NO_AIM;
  const hasStayed = aim.hold?.corners.every((corner, index) => distance(corner, corners[index]) <= MAX_DRIFT);
  const hold =
    aim.hold && hasStayed
      ? { ...aim.hold, samples: aim.hold.samples + 1 }
      : { corners, since: now, samples: 1, isSpent: false };
  const fromTheStart = { ...hold, since: now, samples: 0 };
  if (isKnown || hold.isSpent) return { status: 'scanned', hold: fromTheStart };
  const { width, height } = longestSides(corners);
  if (Math.max(width, height) < MIN_SIDE) return { status: 'tooFar' };
  if (isBlurred) return { status: 'steadying', hold: fromTheStart };
  const isStill = hold.samples >= STILL.samples && now - hold.since >= STILL.milliseconds;
  return { status: isStill ? 'ready' : 'steadying', hold };
}

export function afterCapture({ hold }: Aim): Aim {
  return hold ? { status: 'scanned', hold: { ...hold, isSpent: true } } : NO_AIM;
}
