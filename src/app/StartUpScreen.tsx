import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { describeFailure, formatPercent } from '@/services/formats';
import type { StartUp } from './start-up';

interface StartUpScreenProps {
  state: Exclude<StartUp, { phase: 'ready' }>;
  onRetry(): void;
}

/** Shown only when the library needs mending, or does not open. */
export function StartUpScreen({ state, onRetry }: StartUpScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      {state.phase === 'rebuilding' ? (
        <EmptyState
          icon="refresh-cw"
          title={t('recovery.title')}
          message={t('recovery.message', { percent: formatPercent(state.progress) })}
        />
      ) : (
        <EmptyState icon="alert-circle" title={t('cannotStart')} message={describeFailure(state.failure)}>
          <Button label={t('retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </Screen>
  );
}
