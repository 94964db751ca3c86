import { throwIfCancelled } from '@/domain/errors';
import type { IndexedPages } from '@/engine/text/search';
import type { EngineWorker } from '../engine/client';
import type { JobTools } from '../jobs/job';
import { requireFreeSpace } from '../storage/checks';
import { withinTime } from '../within-time';
import { addEntries, countAttempt, newestUnread, storePages, type UnreadEntry } from './entries';

export interface IndexingOptions {
  signal?: AbortSignal;
  /** Entries to leave alone. Each one that fails is added. */
  failedIds?: number[];
  onProgress?(): void;
}

const STEP_MILLISECONDS = 60_000;

async function readEntry(
  { engine, library }: JobTools,
  worker: EngineWorker,
  entry: UnreadEntry,
  signal?: AbortSignal,
): Promise<void> {
  const bytes = await engine.uploadFile(entry.filePath, { signal });
  const opening = withinTime(STEP_MILLISECONDS, worker.run('openSession', { source: { bytes }, sizedPages: 0 }));
  const { sessionId } = await opening.finally(() => engine.release(bytes));
  let fromPage: number | null = entry.nextPage;
  while (fromPage !== null) {
    const read: IndexedPages = await withinTime(STEP_MILLISECONDS, worker.run('indexPages', { sessionId, fromPage }));
    fromPage = (await storePages(library.database, entry, read)) ? read.nextPage : null;
  }
  await worker.run('closeSession', { sessionId });
}

/** Brings the index up to date, on a worker of its own. Stopped part way, it loses no more than a few pages' work. */
export async function indexLibrary(
  tools: JobTools,
  { signal, failedIds = [], onProgress }: IndexingOptions = {},
): Promise<void> {
  const { database } = tools.library;
  while (!signal?.aborted && (await addEntries(database))) onProgress?.();
  let worker = tools.engine.startWorker();
  signal?.addEventListener('abort', () => worker.end());
  try {
    for (let entry; (entry = await newestUnread(database, failedIds));) {
      await requireFreeSpace(tools.files);
      throwIfCancelled(signal);
      // Counted beforehand, since a file may take the whole app down with it.
      await countAttempt(database, entry, 1);
      try {
        await readEntry(tools, worker, entry, signal);
        onProgress?.();
      } catch {
        if (signal?.aborted) return await countAttempt(database, entry, -1);
        failedIds.push(entry.entryId);
        worker.end();
        worker = tools.engine.startWorker();
      }
    }
  } finally {
    worker.end();
  }
}
