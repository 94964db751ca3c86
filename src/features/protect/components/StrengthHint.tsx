import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { RADIUS, type Tone } from '@/constants/theme';
import { ratePassword, type PasswordStrength } from '@/domain/passwords';

const LOOKS: Record<PasswordStrength, { bars: number; tone: Tone }> = {
  weak: { bars: 1, tone: 'danger' },
  fair: { bars: 2, tone: 'caution' },
  strong: { bars: 3, tone: 'good' },
};

export function StrengthHint({ password }: { password: string }): ReactNode {
  const { t } = useTranslation('protect');
  const palette = usePalette();
  const strength = ratePassword(password);
  const { bars, tone } = LOOKS[strength];
  return (
    <View style={layout.tightStack}>
      <View style={layout.tightRow}>
        {[1, 2, 3].map((bar) => (
          <View key={bar} style={[styles.bar, { backgroundColor: palette[bar <= bars ? tone : 'line'] }]} />
        ))}
      </View>
      <Label type="caption" color={tone} aria-live="polite">
        {t(`strength.${strength}`)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, height: 4, borderRadius: RADIUS.round } });
