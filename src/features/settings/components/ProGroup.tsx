import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlay/Toast';
import { DAILY_QUOTA } from '@/domain/access';
import { useIsPro } from '@/services/access/hooks';
import { usePurchases } from '@/services/access/use-purchases';
import { formatDay } from '@/services/formats';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import { Group, LinkRow } from './Group';

function Status(): ReactNode {
  const { t } = useTranslation('settings');
  const { access, quotaCheck } = useRuntime();
  const expiresAt = useStore(access.state, ({ entitlement }) => entitlement?.expiresAt);
  if (!useIsPro()) return <Notice tone="muted" text={quotaCheck ? t('pro.freeLimits', DAILY_QUOTA) : t('pro.free')} />;
  return (
    <Notice tone="good" text={expiresAt ? t('pro.activeUntil', { date: formatDay(expiresAt) }) : t('pro.active')} />
  );
}

export function ProGroup(): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const routes = useRoutes();
  const isPro = useIsPro();
  const { restore, isBusy, problem } = usePurchases(() => showToast(t('welcome')));
  return (
    <Group title={t('title')} icon={{ material: 'crown-outline' }}>
      <Status />
      {!isPro && <LinkRow label={t('common:upgrade')} onPress={() => routes.navigate('paywall')} />}
      <LinkRow label={t('restorePurchases')} disabled={isBusy} onPress={restore} />
      {problem && <Notice tone="danger" text={t(`problems.${problem}`)} />}
    </Group>
  );
}
