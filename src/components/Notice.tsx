import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { layout } from './layout';
import { usePalette } from './palette';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** A control at the strip's end. */
  children?: ReactNode;
}

const ICONS: Record<Tone, IconName> = {
  brand: 'info',
  muted: 'info',
  good: 'check-circle',
  caution: 'alert-triangle',
  danger: 'alert-circle',
};

export function Notice({ text, tone = 'brand', icon = ICONS[tone], children }: NoticeProps): ReactNode {
  return (
    <View style={[layout.tightRow, styles.strip, { backgroundColor: usePalette()[`${tone}Wash`] }]}>
      <Icon name={icon} size={18} color={tone} />
      <Label type="hint" color={tone} role={tone === 'danger' ? 'alert' : undefined} style={styles.text}>
        {text}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: RADIUS.notice, paddingHorizontal: 12 },
  text: { flex: 1, paddingVertical: 12, lineHeight: 18 },
});
