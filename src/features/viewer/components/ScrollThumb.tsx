import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { BUTTONS_CLEARANCE, scrollRanges } from '@/components/page/camera';
import type { CameraRig } from '@/components/page/use-camera';
import { usePalette } from '@/components/palette';
import { RADIUS, SHADOW, TOUCH_TARGET } from '@/constants/theme';

const LINGER_MS = 1500;

function Thumb({ rig, onHold }: { rig: CameraRig; onHold(isHeld: boolean): void }): ReactNode {
  const { brand } = usePalette();
  const { x, y, zoom, bounds, jumpTo } = rig;
  const track = bounds.viewport.height - BUTTONS_CLEARANCE - TOUCH_TARGET;
  const place = useAnimatedStyle(() => ({
    transform: [{ translateY: (track * y.get()) / scrollRanges(bounds, zoom.get()).y[1] }],
  }));
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onBegin(() => scheduleOnRN(onHold, true))
        .onChange(({ changeY }) => {
          const end = scrollRanges(bounds, zoom.get()).y[1];
          jumpTo({ x: x.get(), y: y.get() + (changeY * end) / track, zoom: zoom.get() });
        })
        .onFinalize(() => scheduleOnRN(onHold, false)),
    [x, y, zoom, bounds, jumpTo, track, onHold],
  );
  return (
    <GestureDetector gesture={drag}>
      <Animated.View aria-hidden testID="scroll-thumb" style={[styles.target, place]}>
        <View style={[layout.centered, styles.grip, SHADOW.page, { backgroundColor: brand }]}>
          <Icon name={{ material: 'unfold-more-horizontal' }} size={18} color="onSolid" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

/** Drags through a long document. It shows while the pages move, and for a moment after. */
export function ScrollThumb({ rig, scrolled }: { rig: CameraRig; scrolled: number }): ReactNode {
  const [restedAt, setRestedAt] = useState(scrolled);
  const [isHeld, setIsHeld] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setRestedAt(scrolled), LINGER_MS);
    return () => clearTimeout(timer);
  }, [scrolled]);
  return (isHeld || scrolled !== restedAt) && <Thumb rig={rig} onHold={setIsHeld} />;
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 4,
    alignItems: 'flex-end',
  },
  grip: { flex: 1, width: 24, borderRadius: RADIUS.round },
});
