import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone } from '@/constants/theme';
import { Label } from './Label';
import { usePalette } from './palette';

export function Badge({ text, tone }: { text: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[`${tone}Wash`] }]}>
      <Label type="badge" color={tone} numberOfLines={1}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.thumbnail, paddingHorizontal: 7, paddingVertical: 3 },
});
