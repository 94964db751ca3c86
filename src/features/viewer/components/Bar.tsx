import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/components/palette';

/** A flat row above or below the pages. */
export function Bar({ edge, children }: { edge: 'top' | 'bottom'; children: ReactNode }): ReactNode {
  const { card, line } = usePalette();
  return <View style={[styles.bar, styles[edge], { backgroundColor: card, borderColor: line }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { minHeight: 58, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  top: { borderBottomWidth: StyleSheet.hairlineWidth },
  bottom: { borderTopWidth: StyleSheet.hairlineWidth },
});
