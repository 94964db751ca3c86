import type { QuarterTurn } from '@/domain/geometry';

/** In points, with y growing downwards. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Clockwise, about the origin. */
export function turnBox({ left, top, right, bottom }: Box, turn: QuarterTurn): Box {
  switch (turn) {
    case 0:
      return { left, top, right, bottom };
    case 90:
      return { left: -bottom, top: left, right: -top, bottom: right };
    case 180:
      return { left: -right, top: -bottom, right: -left, bottom: -top };
    case 270:
      return { left: top, top: -right, right: bottom, bottom: -left };
  }
}

export function boxAround(boxes: Box[]): Box {
  const around = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boxes) {
    around.left = Math.min(around.left, left);
    around.top = Math.min(around.top, top);
    around.right = Math.max(around.right, right);
    around.bottom = Math.max(around.bottom, bottom);
  }
  return around;
}

/** The horizontal space between two boxes, whichever comes first. Negative where they overlap. */
export function gapBetween(a: Box, b: Box): number {
  return Math.max(a.left - b.right, b.left - a.right);
}
