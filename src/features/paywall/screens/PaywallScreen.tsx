import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { BackHeader } from '@/components/Headers';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlay/Toast';
import { usePalette } from '@/components/palette';
import { Screen } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { FIXED, RADIUS } from '@/constants/theme';
import { VENDOR_TIMEOUT_MS } from '@/services/access/access-service';
import { usePurchases } from '@/services/access/use-purchases';
import type { ScreenProps } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import { withinTime } from '@/services/within-time';
import { Arriving } from '../components/Arriving';
import { Benefits, Headline } from '../components/Pitch';
import { PlanCard } from '../components/PlanCard';
import { useHasBlockedJob } from '../hooks/use-has-blocked-job';
import { formatPrice, savingOf } from '../prices';

export function PaywallScreen({ navigation }: ScreenProps<'paywall'>): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const { subscription, jobs } = useRuntime();
  const { brand } = usePalette();
  const hasBlockedJob = useHasBlockedJob();
  const [chosenId, setChosenId] = useState<string>();
  const {
    data: plans = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['plans'],
    queryFn: () => (subscription ? withinTime(VENDOR_TIMEOUT_MS, subscription.getPlans()) : []),
    gcTime: 0,
  });
  const chosen = plans.find(({ id }) => id === chosenId) ?? plans.at(0);
  const { purchase, restore, isBusy, problem } = usePurchases(() => {
    showToast(t('welcome'));
    navigation.goBack();
  });

  useEffect(() => jobs.resumeBlocked, [jobs]);

  const restoreButton = (
    <Tappable
      label={t('restorePurchases')}
      disabled={isBusy}
      onPress={restore}
      style={[layout.centered, styles.restore]}
    >
      <Label type="tab" maxFontSizeMultiplier={1.1} style={{ color: FIXED.onGold }}>
        {t('restore')}
      </Label>
    </Tappable>
  );

  return (
    <Screen>
      <BackHeader title={t('title')} actions={restoreButton} />
      <ScrollView contentContainerStyle={layout.page}>
        {hasBlockedJob && <Notice tone="caution" icon="clock" text={t('blocked')} />}
        <Arriving turn={0}>
          <Headline />
        </Arriving>
        <Arriving turn={1}>
          {isFetching && (
            <ActivityIndicator color={brand} accessible accessibilityLabel={t('loadingPlans')} style={styles.loading} />
          )}
          {!isFetching && !chosen && (
            <Notice tone="danger" text={t('problems.noPlans')}>
              <IconButton icon="refresh-cw" color="danger" label={t('common:retry')} onPress={() => refetch()} />
            </Notice>
          )}
          <View role="radiogroup" aria-label={t('plans.label')} style={layout.stack}>
            {plans.map((plan) => (
              <PlanCard
                key={plan.id}
                plan={plan}
                saving={savingOf(plan, plans)}
                isChosen={plan === chosen}
                onPress={() => setChosenId(plan.id)}
              />
            ))}
          </View>
        </Arriving>
        <Arriving turn={2}>
          <Benefits />
        </Arriving>
        <Label type="caption" color="muted" centered>
          {t('terms')}
        </Label>
      </ScrollView>
      <View style={layout.footer}>
        {problem && <Notice tone="danger" text={t(`problems.${problem}`)} />}
        {chosen && (
          <Button
            label={t(`subscribe.${chosen.period}`, { price: formatPrice(chosen.price, chosen.currency) })}
            isBusy={isBusy}
            onPress={() => purchase(chosen.id)}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  restore: {
    minHeight: 44,

    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
    backgroundColor: FIXED.gold,
  },
  loading: { height: 160 },
});
