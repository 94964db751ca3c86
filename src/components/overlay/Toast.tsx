import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { RADIUS, SHADOW } from '@/constants/theme';
import { toFailure } from '@/domain/errors';
import { describeFailure } from '@/services/formats';
import { Label } from '../Label';
import { usePalette } from '../palette';

const MIN_VISIBLE_MS = 2500;
const READING_MS_PER_CHARACTER = 60;

const useToast = create<{ text: string | null }>(() => ({ text: null }));
let timer: ReturnType<typeof setTimeout>;

export function showToast(text: string): void {
  clearTimeout(timer);
  useToast.setState({ text });
  AccessibilityInfo.announceForAccessibility(text);
  const visibleMs = Math.max(MIN_VISIBLE_MS, text.length * READING_MS_PER_CHARACTER);
  timer = setTimeout(() => useToast.setState({ text: null }), visibleMs);
}

/** For quick actions that have no failure card of their own. */
export function showFailure(error: unknown): void {
  showToast(describeFailure(toFailure(error)));
}

export function ToastHost(): ReactNode {
  const { text } = useToast();
  const { ink, outline } = usePalette();
  const { bottom } = useSafeAreaInsets();
  if (text === null) return null;
  return (
    <View
      role="status"
      style={[styles.capsule, SHADOW.floating, { backgroundColor: ink, borderColor: outline, bottom: bottom + 96 }]}
    >
      <Label type="hint" color="canvas" centered>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '88%',
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: RADIUS.sheet,
    // Sets it off from the camera, which is dark in the light theme too.
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
