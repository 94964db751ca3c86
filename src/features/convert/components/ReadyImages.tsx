import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { showFailure } from '@/components/overlay/Toast';
import { Success } from '@/components/tool/Outcomes';
import { formatSize } from '@/services/formats';
import { useRuntime } from '@/services/runtime-context';
import type { PageImages } from '../page-images';
import { SaveToPhotos } from './SaveToPhotos';

export function ReadyImages({ name, images }: { name: string; images: PageImages }): ReactNode {
  const { t } = useTranslation(['convert', 'common']);
  const { sharing } = useRuntime();
  const { paths, mimeType, sizeBytes, reducedCount } = images;
  return (
    <Success
      title={t('pages.ready')}
      name={name}
      caption={`${t('imageCount', { count: paths.length })} • ${formatSize(sizeBytes)}`}
    >
      {reducedCount > 0 && <Notice tone="caution" text={t('pages.reduced', { count: reducedCount })} />}
      <SaveToPhotos paths={paths} />
      <Button
        look="raised"
        icon="share"
        label={t('common:share')}
        onPress={() => sharing.shareFiles(paths, mimeType).catch(showFailure)}
      />
    </Success>
  );
}
