import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { JobControl, JobState } from '@/services/jobs/use-job';
import { layout } from '../layout';
import { FailureCard } from './Outcomes';
import { ProgressCard } from './ProgressCard';

interface JobViewProps<Result> {
  job: Omit<JobControl<Result>, 'start'>;
  onRetry(): void;
  renderResult(result: Result): ReactNode;
}

/** Otherwise the screen shows its options. */
export function showsJob({ phase }: JobState<unknown>): boolean {
  return phase !== 'idle' && phase !== 'cancelled';
}

/** A job's progress, and then its failure or its result. */
export function JobView<Result>({
  job: { state, cancel, reset },
  onRetry,
  renderResult,
}: JobViewProps<Result>): ReactNode {
  return (
    <ScrollView contentContainerStyle={layout.page}>
      {state.phase === 'running' && <ProgressCard jobId={state.id} onCancel={cancel} />}
      {state.phase === 'failed' && <FailureCard failure={state.failure} onRetry={onRetry} onBack={reset} />}
      {state.phase === 'done' && renderResult(state.result)}
    </ScrollView>
  );
}
