import { useState } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import type { Point, Rect, Size } from '@/domain/geometry';
import { movedBy, scaledBy, stretchedBy } from '@/domain/placement';

export type Reshape = (rect: Rect) => Rect;

interface ItemGestureOptions {
  rect: Rect;
  pageSize: Size;
  /** Points of the screen to one of the page. */
  scale: number;
  onSelect(): void;
  onReshape(reshape: Reshape): void;
}

interface ItemGestures {
  /** The rectangle as the fingers hold it. The screen hears of it only when they let go. */
  held: Rect;
  dragOrPinch: ComposedGesture;
  pullCorner: PanGesture;
}

export function useItemGestures({ rect, pageSize, scale, onSelect, onReshape }: ItemGestureOptions): ItemGestures {
  const [underWay, setUnderWay] = useState<Record<string, Reshape>>({});

  function follow(gesture: string, reshape: Reshape): void {
    setUnderWay((all) => ({ ...all, [gesture]: reshape }));
  }

  function finish(gesture: string, reshape: Reshape): void {
    setUnderWay(({ [gesture]: ended, ...others }) => others);
    onReshape(reshape);
  }

  function pan(gesture: string, change: (from: Rect, shift: Point, page: Size) => Rect): PanGesture {
    function reshapeFor({ translationX, translationY }: { translationX: number; translationY: number }): Reshape {
      return (from) => change(from, { x: translationX / scale, y: translationY / scale }, pageSize);
    }
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .averageTouches(true)
      .onStart(() => onSelect())
      .onUpdate((event) => follow(gesture, reshapeFor(event)))
      .onEnd((event) => finish(gesture, reshapeFor(event)));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => onSelect())
    .onUpdate((event) => follow('pinch', (from) => scaledBy(from, event.scale, pageSize)))
    .onEnd((event) => finish('pinch', (from) => scaledBy(from, event.scale, pageSize)));

  return {
    held: Object.values(underWay).reduce((from, reshape) => reshape(from), rect),
    dragOrPinch: Gesture.Simultaneous(pan('drag', movedBy), pinch),
    pullCorner: pan('pull', stretchedBy),
  };
}
