import { useEffect, useRef, useState } from 'react';
import { TOOLS } from '@/constants/tools';
import type { ToolId } from '@/domain/routes';
import type { EngineWorker } from '../engine/client';
import { feel } from '../haptics';
import { useRuntime } from '../runtime-context';
import type { JobOutcome, StartedJob, Work } from './runner';

/** Progress is left out, so that it redraws only the card that shows it. */
export type JobState<Result> = { phase: 'idle' } | { phase: 'running'; id: string } | JobOutcome<Result>;

export interface JobControl<Result> {
  state: JobState<Result>;
  /** Ignored while a job runs, so a double tap starts one job. The ignored call resolves as cancelled. */
  start(work: Work<Result>, worker?: EngineWorker): Promise<JobOutcome<Result>>;
  cancel(): void;
  reset(): void;
}

/** One job at a time for a screen. Leaving the screen cancels it. */
export function useJob<Result>(tool?: ToolId): JobControl<Result> {
  const { jobs } = useRuntime();
  const current = useRef<StartedJob<Result> | null>(null);
  const [state, setState] = useState<JobState<Result>>({ phase: 'idle' });

  useEffect(() => () => current.current?.cancel(), []);

  return {
    state,
    async start(work, worker) {
      if (current.current) return { phase: 'cancelled' };
      const started = jobs.start({ terms: tool && TOOLS[tool], worker, work });
      current.current = started;
      setState({ phase: 'running', id: started.id });
      const outcome = await started.outcome;
      current.current = null;
      setState(outcome);
      if (outcome.phase !== 'cancelled') feel(outcome.phase === 'done' ? 'success' : 'error');
      return outcome;
    },
    cancel: () => current.current?.cancel(),
    reset: () => setState({ phase: 'idle' }),
  };
}
