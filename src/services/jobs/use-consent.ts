import { useState } from 'react';
import { AppError, throwIfCancelled } from '@/domain/errors';
import type { Job } from './job';

export interface Consent<Subject> {
  /** What a job is waiting to hear about. */
  pending: { subject: Subject; give(): void; refuse(): void } | null;
  /** Holds the job until the user answers. A refusal cancels it. */
  ask(job: Job, subject: Subject): Promise<void>;
}

/** For a job that learns something on the way, and may save its result only if the user accepts that. */
export function useConsent<Subject>(): Consent<Subject> {
  const [pending, setPending] = useState<Consent<Subject>['pending']>(null);

  async function ask({ signal }: Job, subject: Subject): Promise<void> {
    throwIfCancelled(signal);
    const isGiven = await new Promise<boolean>((answer) => {
      signal.addEventListener('abort', () => answer(false));
      setPending({ subject, give: () => answer(true), refuse: () => answer(false) });
    });
    setPending(null);
    if (!isGiven) throw new AppError('cancelled');
  }

  return { pending, ask };
}
