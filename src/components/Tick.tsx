import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { usePalette } from './palette';

/** The round checkbox of a selectable item. The item itself takes the press. */
export function Tick({ isChosen }: { isChosen: boolean }): ReactNode {
  const { brand, outline, card } = usePalette();
  const colors = isChosen
    ? { backgroundColor: brand, borderColor: brand }
    : { backgroundColor: card, borderColor: outline };
  return (
    <View style={[layout.centered, styles.circle, colors]}>
      {isChosen && <Icon name="check" size={14} color="onSolid" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 22, height: 22, borderRadius: RADIUS.round, borderWidth: 2 },
});
