import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { MenuRow } from '@/components/Rows';
import { TOOLS } from '@/constants/tools';
import type { ToolId } from '@/domain/routes';
import { useCanUpgrade } from '@/services/access/hooks';
import { useRoutes } from '@/services/navigation';

export function ToolRow({ tool }: { tool: ToolId }): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  const routes = useRoutes();
  const canUpgrade = useCanUpgrade();
  const { meter, isEarlyAccess } = TOOLS[tool];
  return (
    <MenuRow
      label={t(`${tool}.name`)}
      hint={t(`${tool}.caption`)}
      onPress={() => routes.navigate(tool)}
      style={styles.row}
    >
      {canUpgrade && meter === 'securityOps' && <Badge tone="caution" text={t('common:pro')} />}
      {isEarlyAccess && <Badge tone="brand" text={t('earlyAccess')} />}
      <Icon name="chevron-right" color="muted" />
    </MenuRow>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 16, paddingVertical: 11 } });
