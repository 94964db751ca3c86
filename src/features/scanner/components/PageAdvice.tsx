import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { ScanPage } from '@/domain/scan';

interface PageAdviceProps {
  page: ScanPage;
  onRetake(): void;
  onCrop(): void;
}

/** Says what went wrong with a photo, and leads to its cure. */
export function PageAdvice({ page, onRetake, onCrop }: PageAdviceProps): ReactNode {
  const { t } = useTranslation('scanner');
  if (page.isBlurred) {
    return (
      <Notice tone="caution" text={t('review.blurred')}>
        <IconButton icon="camera" color="caution" label={t('review.retakeBlurred')} onPress={onRetake} />
      </Notice>
    );
  }
  if (!page.isCropGuessed) return null;
  return (
    <Notice text={t('review.noEdges')}>
      <IconButton icon="crop" color="brand" label={t('crop.title')} onPress={onCrop} />
    </Notice>
  );
}
