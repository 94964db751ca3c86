import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { Tappable } from '@/components/Tappable';
import { Tick } from '@/components/Tick';
import { RADIUS } from '@/constants/theme';
import type { Plan } from '@/services/contracts/vendors';
import { formatPercent } from '@/services/formats';
import { formatPrice } from '../prices';

interface PlanCardProps {
  plan: Plan;
  saving: number;
  isChosen: boolean;
  onPress(): void;
}

export function PlanCard({ plan: { period, price, currency }, saving, isChosen, onPress }: PlanCardProps): ReactNode {
  const { t } = useTranslation('paywall');
  const { card, brand, line } = usePalette();
  const name = t(`plans.${period}`);
  return (
    <Tappable
      kind="row"
      role="radio"
      aria-checked={isChosen}
      label={`${name}, ${formatPrice(price, currency)}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: card, borderColor: isChosen ? brand : line }]}
    >
      <View style={layout.row}>
        <Tick isChosen={isChosen} />
        <Label type="tile" style={layout.fill}>
          {name}
        </Label>
        <Label type="title">{formatPrice(price, currency)}</Label>
      </View>
      {saving >= 0.01 && (
        <View style={[layout.row, styles.footer, { borderColor: line }]}>
          <Badge tone="caution" text={t('saving', { percent: formatPercent(Math.floor(saving * 100) / 100) })} />
          <Label type="caption" color="muted">
            {t('perMonth', { price: formatPrice(price / 12, currency) })}
          </Label>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10, borderRadius: RADIUS.header, borderWidth: 2 },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between', paddingTop: 10, borderTopWidth: 1 },
});
