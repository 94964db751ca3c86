import type { ViewStyle } from 'react-native';
import type { Rect } from '@/domain/geometry';

export function placedAt({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** Wider by `margin` on each side, and no smaller than `minSide`. */
export function grown(rect: Rect, margin: number, minSide = 0): Rect {
  const [width, height] = [rect.width, rect.height].map((side) => Math.max(minSide, side + 2 * margin));
  return { x: rect.x - (width - rect.width) / 2, y: rect.y - (height - rect.height) / 2, width, height };
}
