import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

interface ActionProps extends TappableProps {
  icon: IconName;
  color?: ColorName;
  /** Shown in place of a label that only a screen reader has room for. */
  text?: string;
}

export function ActionRow({ style, ...view }: ViewProps): ReactNode {
  return <View {...view} style={[styles.row, style]} />;
}

/** An icon over its label. In an ActionRow, a long label takes room from the short ones. */
export function Action({ icon, color, style, text, ...tappable }: ActionProps): ReactNode {
  return (
    <Tappable {...tappable} style={[styles.action, style]}>
      <Icon name={icon} size={22} color={color} />
      <Label type="caption" color={color} centered maxFontSizeMultiplier={1.3}>
        {text ?? tappable.label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 8 },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 6,
    paddingHorizontal: 4,
  },
});
