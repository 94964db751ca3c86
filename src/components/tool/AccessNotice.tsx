import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '@/constants/tools';
import type { ToolId } from '@/domain/routes';
import { useAccess, useCanUpgrade } from '@/services/access/hooks';
import { useRoutes } from '@/services/navigation';
import { IconButton } from '../Button';
import { Notice } from '../Notice';

/** Tells a free user where they stand before they do the work. */
export function AccessNotice({ tool }: { tool: ToolId }): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  const routes = useRoutes();
  const access = useAccess(tool);
  const canUpgrade = useCanUpgrade();
  const { meter } = TOOLS[tool];
  if (!meter) return null;
  if (access.verdict === 'allowed') {
    return access.remaining === undefined ? null : (
      <Notice text={t(`quota.${meter}.left`, { count: access.remaining })} />
    );
  }
  const isOffline = access.verdict === 'offline';
  return (
    <Notice
      tone="caution"
      icon={isOffline ? 'wifi-off' : 'clock'}
      text={t(isOffline ? 'errors:offline' : `quota.${meter}.spent`)}
    >
      {canUpgrade && (
        <IconButton
          icon="chevron-right"
          color="caution"
          label={t('upgrade')}
          onPress={() => routes.navigate('paywall')}
        />
      )}
    </Notice>
  );
}
