import pLimit from 'p-limit';
import type { DocumentRecord } from '@/domain/document';
import { throwIfCancelled } from '@/domain/errors';
import type { EngineWorker } from '../engine/client';
import type { Runtime } from '../runtime';
import { FOLDERS, newStagingPath, parseDocumentPath } from '../storage/paths';
import { withinTime } from '../within-time';

/** One size serves the list and the grid. */
const MAX_PX = { width: 320, height: 640 };
const PATIENCE_MS = 30_000;
const WORKER_IDLE_MS = 3000;

/** The address of a picture of the first page. Null if the document must not have one, or is gone. */
export type FindThumbnail = (document: DocumentRecord, signal?: AbortSignal) => Promise<string | null>;

function thumbnailPath({ id, filePath }: DocumentRecord): string {
  return `${FOLDERS.derived}/${id}/thumbnail.${parseDocumentPath(filePath)?.revision}.jpg`;
}

/** A job needs the memory, and the channel to the engine, more than a thumbnail does. */
async function untilIdle({ active }: Runtime['jobs']): Promise<void> {
  while (Object.keys(active.getState()).length > 0) {
    await new Promise((resolve) => {
      const stop: () => void = active.subscribe(() => resolve(stop()));
    });
  }
}

export function createThumbnails({ files, engine, library, jobs }: Runtime): FindThumbnail {
  const inTurn = pLimit(1);
  // A worker of their own, so that a slow page never holds up the viewer or the camera.
  let worker: EngineWorker | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function endWorker(): void {
    worker?.end();
    worker = undefined;
  }

  async function draw({ filePath }: DocumentRecord, signal?: AbortSignal): Promise<string> {
    const bytes = await engine.uploadFile(filePath, { signal });
    try {
      const { run } = (worker ??= engine.startWorker());
      const { sessionId, pageSizes } = await withinTime(
        PATIENCE_MS,
        run('openSession', { source: { bytes }, sizedPages: 1 }),
      );
      const [{ width, height }] = pageSizes;
      const widthPx = Math.ceil(Math.min(MAX_PX.width, (MAX_PX.height * width) / height));
      const dataUri = await withinTime(PATIENCE_MS, run('drawPageForScreen', { sessionId, page: 1, widthPx }));
      await run('closeSession', { sessionId });
      return dataUri.slice(dataUri.indexOf(',') + 1);
    } catch (error) {
      endWorker();
      throw error;
    } finally {
      engine.release(bytes);
    }
  }

  async function store(base64: string, path: string): Promise<void> {
    const stagedPath = newStagingPath();
    try {
      await files.appendBase64(stagedPath, base64);
      await files.move(stagedPath, path);
    } catch (error) {
      await files.remove(stagedPath);
      throw error;
    }
  }

  async function make(document: DocumentRecord, path: string, signal?: AbortSignal): Promise<boolean> {
    await untilIdle(jobs);
    throwIfCancelled(signal);
    if (await files.size(path)) return true;
    clearTimeout(idleTimer);
    try {
      const base64 = await draw(document, signal);
      return await library.whileStored(document, () => store(base64, path));
    } finally {
      idleTimer = setTimeout(endWorker, WORKER_IDLE_MS);
    }
  }

  return async (document, signal) => {
    if (document.needsPassword) return null;
    const path = thumbnailPath(document);
    const exists = Boolean(await files.size(path)) || (await inTurn(() => make(document, path, signal)));
    return exists ? files.uriOf(path) : null;
  };
}
