import { useEffect, useState } from 'react';
import { hasCode, toFailure, type Failure } from '@/domain/errors';
import type { Metadata } from '@/engine/pages/metadata';
import type { OpenDocument } from '@/services/documents/open-documents';
import { useRuntime } from '@/services/runtime-context';

type Reading =
  { phase: 'loading' } | { phase: 'failed'; failure: Failure; retry(): void } | { phase: 'read'; metadata: Metadata };

/** From the file, since a protected document's record has none. For the same reason it stays out of the query cache. */
export function useStoredMetadata({ source }: OpenDocument): Reading {
  const { engine } = useRuntime();
  const [reading, setReading] = useState<Reading>({ phase: 'loading' });
  const [attempt, setAttempt] = useState(0);
  const isRead = reading.phase === 'read';

  useEffect(() => {
    if (isRead) return;
    function retry(): void {
      setReading({ phase: 'loading' });
      setAttempt(attempt + 1);
    }
    const worker = engine.startWorker();
    worker.run('readMetadata', { source }).then(
      (metadata) => setReading({ phase: 'read', metadata }),
      (error: unknown) =>
        hasCode(error, 'cancelled') || setReading({ phase: 'failed', failure: toFailure(error), retry }),
    );
    return worker.end;
  }, [engine, source, isRead, attempt]);

  return reading;
}
