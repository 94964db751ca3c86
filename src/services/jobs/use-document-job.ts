import { useEffect, useRef, useState } from 'react';
import type { DocumentRecord } from '@/domain/document';
import { ignore } from '@/domain/ignore';
import type { DocumentToolId } from '@/domain/routes';
import type { OpenDocument } from '../documents/open-documents';
import type { EngineWorker } from '../engine/client';
import { useRuntime } from '../runtime-context';
import type { Job } from './job';
import type { JobOutcome } from './runner';
import { useJob, type JobControl } from './use-job';

export interface ProtectionChoice {
  keepsProtection: boolean;
  setKeepsProtection(keeps: boolean): void;
}

export interface DocumentJob<Result> extends Omit<JobControl<Result>, 'start'>, ProtectionChoice {
  /** `source` carries the user's choice on protection. */
  start(work: (job: Job, source: OpenDocument['source']) => Promise<Result>): Promise<JobOutcome<Result>>;
}

/** A job on one open document. Its worker parses the file while the user chooses options. */
export function useDocumentJob<Result = DocumentRecord[]>(
  tool: DocumentToolId,
  { source }: OpenDocument,
): DocumentJob<Result> {
  const { engine } = useRuntime();
  const control = useJob<Result>(tool);
  const [keepsProtection, setKeepsProtection] = useState(true);
  const prepared = useRef<EngineWorker>(undefined);

  useEffect(() => {
    const worker = engine.startWorker();
    prepared.current = worker;
    // The job meets any failure again, and reports it.
    worker.run('parseAhead', { source }).catch(ignore);
    return worker.end;
  }, [engine, source]);

  return {
    ...control,
    keepsProtection,
    setKeepsProtection,
    start(work) {
      const worker = prepared.current;
      prepared.current = undefined;
      return control.start((job) => work(job, { ...source, dropProtection: !keepsProtection }), worker);
    },
  };
}
