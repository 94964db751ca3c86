import { useEffect } from 'react';
import { useSharedValue, withDelay, withTiming, type SharedValue } from 'react-native-reanimated';

/** Runs from 0 to 1 once the component has mounted. */
export function useArrival(duration: number, delay = 0): SharedValue<number> {
  const arrival = useSharedValue(0);
  useEffect(() => arrival.set(withDelay(delay, withTiming(1, { duration }))), [arrival, duration, delay]);
  return arrival;
}
