import pLimit from 'p-limit';
import { ignore } from '@/domain/ignore';
import type { FieldEntry } from '@/engine/marks/form/fill';
import type { OpenDocument } from '@/services/documents/open-documents';
import type { Runtime } from '@/services/runtime';

export interface FilledPreview {
  /** Gives a session of the filled document, and closes the one before. Nothing, if a later call has overtaken it. */
  show(fields: FieldEntry[]): Promise<number | undefined>;
  close(): void;
}

/** Fills a copy of the document in memory, by the operation that saves it, so the screen shows the real result. */
export function openFilledPreview(
  { engine, pagePictures }: Pick<Runtime, 'engine' | 'pagePictures'>,
  source: OpenDocument['source'],
): FilledPreview {
  const worker = engine.startWorker();
  const inTurn = pLimit(1);
  let shown: number | undefined;

  function replaceSession(next?: number): void {
    const sessionId = shown;
    shown = next;
    if (sessionId === undefined) return;
    pagePictures.forget(sessionId);
    engine.run('closeSession', { sessionId }).catch(ignore);
  }

  async function show(fields: FieldEntry[]): Promise<number | undefined> {
    if (inTurn.pendingCount > 0) return undefined;
    const { bytes } = await worker.run('signPdf', {
      source: { ...source, dropProtection: true },
      fields,
      placements: [],
      keepsFields: true,
    });
    worker.run('parseAhead', { source }).catch(ignore);
    const { sessionId } = await engine.run('openSession', { source: { bytes } }).finally(() => engine.release(bytes));
    replaceSession(sessionId);
    return sessionId;
  }

  return {
    show: (fields) => inTurn(show, fields),
    close() {
      worker.end();
      void inTurn(() => replaceSession());
    },
  };
}
