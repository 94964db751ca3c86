import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GRADIENT, RADIUS } from '@/constants/theme';
import { Label } from './Label';
import { usePalette } from './palette';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function BrandGradient(view: ViewProps): ReactNode {
  return <LinearGradient colors={GRADIENT} {...DIAGONAL} {...view} />;
}

export function Raised({ style, ...view }: ViewProps): ReactNode {
  const { raised, frame } = usePalette();
  return (
    <LinearGradient colors={raised} {...DIAGONAL} {...view} style={[{ borderWidth: 1, borderColor: frame }, style]} />
  );
}

export function Card({ title, style, children, ...view }: ViewProps & { title?: string }): ReactNode {
  const { card, line } = usePalette();
  return (
    <View {...view} style={[styles.card, { backgroundColor: card, borderColor: line }, style]}>
      {title !== undefined && (
        <Label type="button" role="heading">
          {title}
        </Label>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: 16, gap: 12 },
});
