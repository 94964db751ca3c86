import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { Tappable, type TappableProps } from '@/components/Tappable';
import type { IconName } from '@/constants/icons';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';

interface PillProps extends TappableProps {
  text?: string;
  icon?: IconName;
  isActive?: boolean;
}

/** An outlined button that shows a setting's value. */
export function Pill({ text, icon, isActive, ...tappable }: PillProps): ReactNode {
  const { brand, brandWash, outline } = usePalette();
  const color = isActive ? 'brand' : 'ink';
  return (
    <Tappable accessibilityHint={text} {...tappable} style={styles.target}>
      <View
        style={[
          layout.centered,
          styles.pill,
          isActive ? { borderColor: brand, backgroundColor: brandWash } : { borderColor: outline },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        {text !== undefined && (
          <Label type="hint" color={color} maxFontSizeMultiplier={1.4}>
            {text}
          </Label>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    gap: 6,
    minWidth: 58,
    minHeight: 32,
    paddingHorizontal: 10,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
