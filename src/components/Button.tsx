import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { layout } from './layout';
import { usePalette } from './palette';
import { Tappable, type TappableProps } from './Tappable';

interface ButtonProps extends TappableProps {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
}

const LOOKS = {
  solid: { text: 'onSolid', fill: 'brand', border: 'brand' },
  danger: { text: 'onSolid', fill: 'danger', border: 'danger' },
  raised: { text: 'ink', fill: 'card', border: 'frame' },
  plain: { text: 'brand', fill: null, border: null },
} as const;

export function Button({ look = 'solid', icon, isBusy, style, disabled, ...tappable }: ButtonProps): ReactNode {
  const palette = usePalette();
  const { text, fill, border } = LOOKS[look];
  return (
    <Tappable
      {...tappable}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        layout.tightRow,
        styles.button,
        fill && { backgroundColor: palette[fill], borderColor: palette[border], borderWidth: 1 },
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={palette[text]} aria-hidden /> : icon && <Icon name={icon} color={text} />}
      <Label type="button" color={text} centered>
        {tappable.label}
      </Label>
    </Tappable>
  );
}

/** Two buttons side by side. Long labels stack instead of breaking within a word. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.half}>{button}</View>)}
    </View>
  );
}

export function IconButton({
  icon,
  color,
  style,
  ...tappable
}: TappableProps & { icon: IconName; color?: ColorName }): ReactNode {
  return (
    <Tappable kind="tab" {...tappable} style={[layout.centered, styles.iconButton, style]}>
      <Icon name={icon} size={22} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    borderRadius: RADIUS.card,
    paddingHorizontal: 12,
    paddingVertical: 8,
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  half: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
