import { v4 as uuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ToolTerms } from '@/domain/access';
import { AppError, throwIfCancelled, toFailure, type Failure } from '@/domain/errors';
import type { AccessService } from '../access/access-service';
import type { EngineWorker } from '../engine/client';
import { requireFreeSpace } from '../storage/checks';
import { openJob, type Job, type JobStep, type JobTools } from './job';

export type JobOutcome<Result> =
  { phase: 'done'; result: Result } | { phase: 'failed'; failure: Failure } | { phase: 'cancelled' };

export interface JobProgress {
  /** A blocked job waits for the Paywall to close. */
  phase: 'running' | 'blocked';
  step: JobStep;
  /** Whole percents, as a fraction. It never goes back. */
  progress: number;
}

export type Work<Result> = (job: Job) => Promise<Result>;

export interface JobRequest<Result> {
  /** The tool's row of the catalogue. Without one, the job is free and earns no ad. */
  terms?: ToolTerms;
  /** One that has parsed the input ahead. */
  worker?: EngineWorker;
  work: Work<Result>;
}

export interface StartedJob<Result> {
  id: string;
  /** Never rejects. */
  outcome: Promise<JobOutcome<Result>>;
  cancel(): void;
}

export interface JobRunner {
  active: StoreApi<Record<string, JobProgress>>;
  start<Result>(request: JobRequest<Result>): StartedJob<Result>;
  /** The Paywall has closed: each blocked job goes on if it now may, and is cancelled if not. */
  resumeBlocked(): void;
}

export function createJobRunner(tools: JobTools, access: Pick<AccessService, 'check' | 'noteCompleted'>): JobRunner {
  const active = createStore<Record<string, JobProgress>>(() => ({}));
  const blocked: (() => void)[] = [];

  function update(id: string, changes: Partial<JobProgress>): void {
    active.setState((jobs) => ({ [id]: { ...jobs[id], ...changes } }));
  }

  function report(id: string, step: JobStep, fraction: number): void {
    const shown: JobProgress | undefined = active.getState()[id];
    if (!shown) return;
    const progress = Math.max(shown.progress, Math.floor(fraction * 100) / 100);
    if (progress > shown.progress) update(id, { step, progress });
  }

  async function admit(id: string, terms: ToolTerms, signal: AbortSignal): Promise<void> {
    const { verdict } = await access.check(terms);
    if (verdict === 'allowed') return;
    if (verdict === 'offline') throw new AppError('offline');
    throwIfCancelled(signal);
    await new Promise<void>((resume) => {
      blocked.push(resume);
      signal.addEventListener('abort', () => resume());
      update(id, { phase: 'blocked' });
    });
    update(id, { phase: 'running' });
    if ((await access.check(terms)).verdict !== 'allowed') throw new AppError('cancelled');
  }

  async function perform<Result>(
    id: string,
    request: JobRequest<Result>,
    signal: AbortSignal,
  ): Promise<JobOutcome<Result>> {
    const { terms, work, worker = tools.engine.startWorker() } = request;
    const { job, cleanUp } = openJob(tools, { worker, signal, report: (step, fraction) => report(id, step, fraction) });
    signal.addEventListener('abort', worker.end);
    update(id, { phase: 'running', step: 'reading', progress: 0 });
    try {
      if (terms) await admit(id, terms, signal);
      await requireFreeSpace(tools.files);
      const result = await work(job);
      if (terms) await access.noteCompleted(terms);
      return { phase: 'done', result };
    } catch (error) {
      const failure = toFailure(error);
      return signal.aborted || failure.code === 'cancelled' ? { phase: 'cancelled' } : { phase: 'failed', failure };
    } finally {
      await cleanUp();
      active.setState(({ [id]: ended, ...others }) => others, true);
    }
  }

  return {
    active,
    start(request) {
      const id = uuid();
      const controller = new AbortController();
      return { id, outcome: perform(id, request, controller.signal), cancel: () => controller.abort() };
    },
    resumeBlocked: () => blocked.splice(0).forEach((resume) => resume()),
  };
}
