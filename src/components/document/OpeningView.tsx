import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Opening } from '@/services/documents/use-open-document';
import { FailureState } from '../FailureState';
import { layout } from '../layout';
import { usePalette } from '../palette';
import { LockedDocument } from './Unlock';

/** Fills the space of a document that is not open yet. */
export function OpeningView({ opening }: { opening: Exclude<Opening, { phase: 'open' }> }): ReactNode {
  const { t } = useTranslation();
  const { brand } = usePalette();
  switch (opening.phase) {
    case 'loading':
      return (
        <ActivityIndicator
          size="large"
          color={brand}
          accessible
          accessibilityLabel={t('opening')}
          style={layout.fill}
        />
      );
    case 'locked':
      return <LockedDocument unlock={opening.unlock} />;
    case 'failed':
      return <FailureState title={t('cannotOpen')} failure={opening.failure} onRetry={opening.retry} />;
  }
}
