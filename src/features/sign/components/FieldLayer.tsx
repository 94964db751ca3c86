import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { FIXED } from '@/constants/theme';
import { mapRect, scaling } from '@/domain/matrix';
import { controlOf, valueText, type FieldSpot } from '../field-controls';
import { placedAt } from '../screen-rects';

interface FieldLayerProps {
  spots: FieldSpot[];
  scale: number;
  onPress(spot: FieldSpot): void;
}

/** The fields are as small as the form made them. The list of fields offers each as a full-size row. */
export function FieldLayer({ spots, scale, onPress }: FieldLayerProps): ReactNode {
  const { t } = useTranslation('sign');
  return spots.map((spot, index) => {
    const { label, ...control } = controlOf(spot, t);
    return (
      <Pressable
        key={index}
        {...control}
        aria-label={label}
        accessibilityHint={valueText(spot.field)}
        onPress={() => onPress(spot)}
        style={({ pressed }) => [placedAt(mapRect(scaling(scale), spot.box)), styles.tint, pressed && styles.pressed]}
      />
    );
  });
}

const styles = StyleSheet.create({
  tint: { backgroundColor: FIXED.fieldOnPaper },
  pressed: { borderWidth: 1, borderColor: FIXED.selectionOnPaper },
});
