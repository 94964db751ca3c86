import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { formatPercent } from '@/services/formats';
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
        >
          <ProgressBar label={t('recovery.title')} progress={state.progress} />
        </EmptyState>
      ) : (
        <FailureState title={t('cannotStart')} failure={state.failure} onRetry={onRetry} />
      )}
    </Screen>
  );
}
