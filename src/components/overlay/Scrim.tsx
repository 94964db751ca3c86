import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FIXED } from '@/constants/theme';
import { layout } from '../layout';
import { useArrival } from '../use-arrival';
import { useBackButton } from '../use-back-button';

interface ScrimProps {
  placement: ViewStyle['justifyContent'];
  onDismiss(): void;
  children: ReactNode;
}

export function Scrim({ placement, onDismiss, children }: ScrimProps): ReactNode {
  const arrival = useArrival(200);
  const fade = useAnimatedStyle(() => ({ opacity: arrival.get() }));
  useBackButton(onDismiss);
  return (
    <Animated.View style={[styles.scrim, fade]} onAccessibilityEscape={onDismiss}>
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, styles.content, { justifyContent: placement }]}>
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: FIXED.scrim, overflow: 'hidden' },
  content: { alignItems: 'center', pointerEvents: 'box-none' },
});
