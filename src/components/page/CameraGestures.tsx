import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import { cancelAnimation, ReduceMotion, useSharedValue, withDecay, type SharedValue } from 'react-native-reanimated';
import type { Point } from '@/domain/geometry';
import { scrollRanges, zoomAround } from './camera';
import type { CameraRig } from './use-camera';

const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_SLOP = 32;

interface CameraGesturesProps {
  rig: CameraRig;
  /** How far a finger goes before it moves the pages. */
  dragSlop: number;
  children: ReactNode;
}

function drag({ x, y, zoom, bounds, jumpTo }: CameraRig, slop: number): GestureType {
  return Gesture.Pan()
    .minDistance(slop)
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(x);
      cancelAnimation(y);
      cancelAnimation(zoom);
    })
    .onChange(({ changeX, changeY }) => jumpTo({ x: x.get() - changeX, y: y.get() - changeY, zoom: zoom.get() }))
    .onEnd(({ velocityX, velocityY }) => {
      const ranges = scrollRanges(bounds, zoom.get());
      // The system's own lists also keep their momentum under reduced motion.
      x.set(withDecay({ velocity: -velocityX, clamp: ranges.x, reduceMotion: ReduceMotion.Never }));
      y.set(withDecay({ velocity: -velocityY, clamp: ranges.y, reduceMotion: ReduceMotion.Never }));
    });
}

function pinch({ bounds, read, jumpTo }: CameraRig, focus: SharedValue<Point>): GestureType {
  return Gesture.Pinch()
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (second) focus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      const camera = read();
      jumpTo(zoomAround(camera, focus.get(), camera.zoom * scaleChange, bounds));
    });
}

function doubleTap({ bounds, read, glideTo }: CameraRig, isOnControl: SharedValue<boolean>): GestureType {
  return Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onTouchesUp((_, tap) => {
      if (isOnControl.get()) tap.fail();
    })
    .onStart((point) => {
      const camera = read();
      glideTo(zoomAround(camera, point, camera.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, bounds));
    });
}

/** Fills its parent, and moves the camera by drag, pinch, double tap and mouse wheel. */
export function CameraGestures({ rig, dragSlop, children }: CameraGesturesProps): ReactNode {
  const focus = useSharedValue({ x: 0, y: 0 });
  const isOnControl = useSharedValue(false);
  const gesture = useMemo(
    () => Gesture.Race(Gesture.Simultaneous(drag(rig, dragSlop), pinch(rig, focus)), doubleTap(rig, isOnControl)),
    [rig, dragSlop, focus, isOnControl],
  );

  function noteTouch(mayBeOnControl: boolean): boolean {
    isOnControl.set(mayBeOnControl);
    return false;
  }

  const handlers = {
    // Every touch passes on its way down, and only one that no control took comes back up.
    onStartShouldSetResponderCapture: () => noteTouch(true),
    onStartShouldSetResponder: () => noteTouch(false),
    onWheel({ deltaX, deltaY }: { deltaX: number; deltaY: number }): void {
      const { x, y, zoom } = rig.read();
      rig.jumpTo({ x: x + deltaX, y: y + deltaY, zoom });
    },
  };

  return (
    <GestureDetector gesture={gesture}>
      <View {...handlers} collapsable={false} style={styles.viewport}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
