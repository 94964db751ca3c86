import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp, type Point } from '@/domain/geometry';
import { feel } from '@/services/haptics';
import { edgeScrollSpeed, originOf, placeAt, type Grid } from './grid';

export const LIFT_DELAY_MS = 280;

interface Scroller {
  view: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  viewportHeight: number;
  contentHeight: number;
  /** Where the grid starts in the content. */
  gridTop: number;
}

export interface Drag {
  liftedIndex: number | null;
  /** The lifted cell's corner, in the grid. */
  corner: SharedValue<Point>;
  /** The place that it hovers over. */
  target: SharedValue<number>;
}

interface Grip {
  from: number;
  /** These two are as they were at the lift. */
  scrollOffset: number;
  viewportY: number;
  travel: Point;
}

/** One gesture serves the whole grid, so a drag outlives the cells that scroll out of view. */
export function useDrag(
  grid: Grid,
  { view, offset, viewportHeight, contentHeight, gridTop }: Scroller,
  onMove: (from: number, to: number) => void,
): Drag & { gesture: PanGesture } {
  const [liftedIndex, setLiftedIndex] = useState<number | null>(null);
  const grip = useSharedValue<Grip | null>(null);
  const corner = useSharedValue({ x: 0, y: 0 });
  const target = useSharedValue(0);

  const lift = (index: number): void => {
    feel('light');
    setLiftedIndex(index);
  };

  const drop = (from: number, to: number): void => {
    setLiftedIndex(null);
    if (from === to) return;
    feel('light');
    onMove(from, to);
  };

  const follow = (held: Grip): void => {
    'worklet';
    const origin = originOf(grid, held.from);
    const x = grid.columns === 1 ? 0 : origin.x + held.travel.x;
    const y = origin.y + held.travel.y + offset.get() - held.scrollOffset;
    grip.set(held);
    corner.set({ x, y });
    target.set(Math.min(grid.count - 1, placeAt(grid, { x: x + grid.cellWidth / 2, y: y + grid.cellHeight / 2 })));
  };

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const held = grip.get();
    // A cell that is lifted near an edge scrolls nothing until the finger moves toward that edge.
    const speed =
      held && Math.abs(held.travel.y) > 8 ? edgeScrollSpeed(held.viewportY + held.travel.y, viewportHeight) : 0;
    if (!held || speed === 0) return;
    const step = speed * Math.min(timeSincePreviousFrame ?? 16, 50);
    offset.set(clamp(offset.get() + step, 0, Math.max(0, contentHeight - viewportHeight)));
    scrollTo(view, 0, offset.get(), false);
    follow(held);
  }, false);

  useEffect(() => edgeScroll.setActive(liftedIndex !== null), [edgeScroll, liftedIndex]);

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LIFT_DELAY_MS)
    .onStart(({ x, y }) => {
      const from = placeAt(grid, { x, y });
      if (from >= grid.count) return;
      follow({ from, scrollOffset: offset.get(), viewportY: gridTop + y - offset.get(), travel: { x: 0, y: 0 } });
      scheduleOnRN(lift, from);
    })
    .onUpdate(({ translationX, translationY }) => {
      const held = grip.get();
      if (held) follow({ ...held, travel: { x: translationX, y: translationY } });
    })
    .onEnd((_, isReleased) => {
      const held = grip.get();
      grip.set(null);
      if (held) scheduleOnRN(drop, held.from, isReleased ? target.get() : held.from);
    });

  return { gesture, liftedIndex, corner, target };
}
