import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '@/domain/errors';
import { describeFailure } from '@/services/formats';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FailureStateProps {
  title: string;
  /** Without one, the phone's storage is to blame. */
  failure?: Failure;
  onRetry?(): void;
}

const STORAGE_FAILURE: Failure = { code: 'storageFailed', details: {} };

/** Fills the space of something that did not load. */
export function FailureState({ title, failure = STORAGE_FAILURE, onRetry }: FailureStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle" title={title} message={describeFailure(failure)}>
      {onRetry && <Button label={t('retry')} onPress={() => onRetry()} />}
    </EmptyState>
  );
}
