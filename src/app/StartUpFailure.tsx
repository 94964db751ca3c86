import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { Failure } from '@/domain/errors';
import { describeFailure } from '@/services/formats';

export function StartUpFailure({ failure, onRetry }: { failure: Failure; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="alert-circle" title={t('cannotStart')} message={describeFailure(failure)}>
        <Button label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
