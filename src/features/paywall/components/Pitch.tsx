import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { Card } from '@/components/Surfaces';
import { FIXED, RADIUS } from '@/constants/theme';

const BENEFITS = [
  ['scans', 'maximize'],
  ['security', 'shield'],
  ['offline', 'wifi-off'],
  ['noAds', 'slash'],
  ['earlyAccess', 'zap'],
  ['support', 'life-buoy'],
] as const;

export function Headline(): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const { card, line } = usePalette();
  return (
    <View style={layout.stack}>
      <View style={[layout.tightRow, styles.capsule, { backgroundColor: card, borderColor: line }]}>
        <View style={styles.dot} />
        <Label type="badge">{t('common:pro')}</Label>
      </View>
      <Label type="heading" role="heading">
        <Trans t={t} i18nKey="headline" components={{ accent: <Label type="heading" color="brand" /> }} />
      </Label>
    </View>
  );
}

export function Benefits(): ReactNode {
  const { t } = useTranslation('paywall');
  const { brandWash } = usePalette();
  return (
    <Card>
      {BENEFITS.map(([benefit, icon]) => (
        <View key={benefit} style={layout.row}>
          <IconTile name={icon} size={32} color="brand" fill={brandWash} />
          <Label type="name" style={layout.fill}>
            {t(`benefits.${benefit}`)}
          </Label>
          <Icon name="check" color="good" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  capsule: {
    alignSelf: 'flex-start',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: FIXED.gold },
});
