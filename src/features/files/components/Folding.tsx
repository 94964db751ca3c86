import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MOTION = { duration: 380, easing: Easing.out(Easing.cubic) };

/** Shrinks and fades its children away, so that what follows rises into their place. */
export function Folding({ isFolded, children }: { isFolded: boolean; children: ReactNode }): ReactNode {
  const height = useSharedValue(0);
  const fold = useSharedValue(Number(isFolded));
  useEffect(() => fold.set(withTiming(Number(isFolded), MOTION)), [fold, isFolded]);
  const motion = useAnimatedStyle(() => ({
    marginBottom: -height.get() * fold.get(),
    opacity: 1 - fold.get(),
    transform: [{ scale: 1 - 0.1 * fold.get() }],
  }));
  return (
    <View aria-hidden={isFolded} style={styles.clip}>
      <Animated.View onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)} style={motion}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
