import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPE, type ColorName } from '@/constants/theme';
import { usePalette } from './palette';

interface LabelProps extends TextProps {
  type?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
  /** On a phone only a View knows this by that name. */
  'aria-live'?: 'polite';
}

/** All text on screen. It shrinks and wraps within a row. */
export function Label({ type = 'body', color = 'ink', centered, style, ...text }: LabelProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      accessibilityLiveRegion={text['aria-live']}
      {...text}
      style={[TYPE[type], { color: palette[color], flexShrink: 1 }, centered && { textAlign: 'center' }, style]}
    />
  );
}
