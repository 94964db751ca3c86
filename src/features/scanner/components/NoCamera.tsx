import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { showToast } from '@/components/overlay/Toast';
import type { PhotoSources } from '../hooks/use-photo-sources';

interface NoCameraProps {
  cause: 'denied' | 'broken';
  sources: PhotoSources;
  onRetry(): void;
}

export function NoCamera({ cause, sources, onRetry }: NoCameraProps): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  const showSettings = (): void => void openSettings().catch(() => showToast(t('denied.byHand')));
  return (
    <EmptyState icon="camera-off" title={t(`${cause}.title`)} message={t(`${cause}.message`)}>
      {cause === 'denied' && <Button icon="settings" label={t('denied.settings')} onPress={showSettings} />}
      {cause === 'broken' && <Button label={t('common:retry')} onPress={onRetry} />}
      <Button look="raised" icon="image" label={t('importInstead')} onPress={sources.openLibrary} />
      {cause === 'broken' && <Button look="plain" label={t('camera.system')} onPress={sources.openSystemCamera} />}
    </EmptyState>
  );
}
