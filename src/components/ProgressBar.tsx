import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePalette } from './palette';

export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const { brand, line } = usePalette();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: line }]}
    >
      <View style={[styles.bar, { backgroundColor: brand, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.round } });
