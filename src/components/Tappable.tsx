import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  /** What a screen reader says. */
  label: string;
  kind?: keyof typeof PRESSED_SCALE;
  style?: StyleProp<ViewStyle>;
}

const PRESSED_SCALE = { tile: 0.96, row: 0.98, tab: 0.9 };
const SPRING = { duration: 180, dampingRatio: 0.8 };
const SpringyPressable = Animated.createAnimatedComponent(Pressable);

/** The base of everything that can be pressed. */
export function Tappable({ label, kind = 'tile', style, ...pressable }: TappableProps): ReactNode {
  const scale = useSharedValue(1);
  const squeeze = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <SpringyPressable
      role="button"
      aria-label={label}
      {...pressable}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE[kind], SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, pressable.disabled && { opacity: 0.4 }, squeeze]}
    />
  );
}
