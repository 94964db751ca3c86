import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable, type TappableProps } from '@/components/Tappable';
import type { IconName } from '@/constants/icons';

export function ActionRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

/** An icon over its label, taking an equal share of an ActionRow. */
export function Action({ icon, ...tappable }: TappableProps & { icon: IconName }): ReactNode {
  return (
    <Tappable {...tappable} style={styles.action}>
      <Icon name={icon} size={22} />
      <Label type="caption" centered maxFontSizeMultiplier={1.4}>
        {tappable.label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 8 },
  action: { flex: 1, minHeight: 52, alignItems: 'center', gap: 4, paddingVertical: 6, paddingHorizontal: 2 },
});
