import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import type { ChoicesProps } from './Choices';
import { Icon } from './Icon';
import { layout } from './layout';
import { usePalette } from './palette';
import { Tappable } from './Tappable';

/** A choice of colours. Each value is its colour. */
export function Swatches({ label, choices, value, onChange }: ChoicesProps<string>): ReactNode {
  const { brand, outline } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Tappable
            key={choice.value}
            role="radio"
            label={choice.label}
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={[layout.centered, styles.target, isChosen && { borderWidth: 2, borderColor: brand }]}
          >
            <View style={[layout.centered, styles.swatch, { backgroundColor: choice.value, borderColor: outline }]}>
              {isChosen && <Icon name="check" size={18} color="onGradient" />}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  target: { width: 44, height: 44, borderRadius: RADIUS.round },
  swatch: { width: 34, height: 34, borderRadius: RADIUS.round, borderWidth: 1 },
});
