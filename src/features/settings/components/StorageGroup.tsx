import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlay/Dialog';
import { showFailure, showToast } from '@/components/overlay/Toast';
import { failingAs } from '@/domain/errors';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import { FOLDERS } from '@/services/storage/paths';
import { Group, LinkRow } from './Group';

export function StorageGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const { files } = useRuntime();
  const routes = useRoutes();
  const queries = useQueryClient();
  const [isAsking, setIsAsking] = useState(false);

  async function clearCache(): Promise<void> {
    setIsAsking(false);
    await failingAs('storageFailed', () => Promise.all([files.remove(FOLDERS.derived), files.remove(FOLDERS.shared)]));
    // Lists hold the addresses of thumbnails that are now gone.
    void queries.invalidateQueries({ refetchType: 'none' });
    showToast(t('cache.cleared'));
  }

  return (
    <Group title={t('storage')} icon="hard-drive">
      <LinkRow label={t('recentlyDeleted')} onPress={() => routes.navigate('recentlyDeleted')} />
      <LinkRow label={t('exportAll')} hint={t('exportAllHint')} onPress={() => routes.navigate('exportAll')} />
      <LinkRow label={t('cache.clear')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('cache.question')}
          message={t('cache.effect')}
          onCancel={() => setIsAsking(false)}
          confirm={{ label: t('cache.confirm'), onPress: () => clearCache().catch(showFailure) }}
        />
      )}
    </Group>
  );
}
