import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useArrival } from '@/components/use-arrival';

/** Fades in downward, after those with a lower `turn`. */
export function Arriving({ turn, children }: { turn: number; children: ReactNode }): ReactNode {
  const arrival = useArrival(300, 90 * turn);
  const descent = useAnimatedStyle(() => ({
    opacity: arrival.get(),
    transform: [{ translateY: (arrival.get() - 1) * 12 }],
  }));
  return <Animated.View style={descent}>{children}</Animated.View>;
}
