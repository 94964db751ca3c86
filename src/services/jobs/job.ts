import type { DocumentRecord } from '@/domain/document';
import { failingAs, throwIfCancelled } from '@/domain/errors';
import type { BytesHandle, Remote } from '@/engine/host/protocol';
import type { ReportProgress, SavedPdf } from '@/engine/types';
import type { FileStore } from '../contracts/file-store';
import type { Engine, EngineWorker, RunOperation } from '../engine/client';
import type { ByteRange } from '../engine/transfers';
import type { Destination, Draft } from '../library/commit';
import type { Library } from '../library/library';
import { requireFreeSpace } from '../storage/checks';
import { newStagingPath } from '../storage/paths';

export type JobStep = 'reading' | 'working' | 'saving';

export type JobOutput = Destination & {
  pdf: Remote<SavedPdf>;
  /** A file that has the same bytes already, and is quicker to copy. */
  copyOf?: string;
};

/** What a job's work is handed. Each call reports progress and stops at Cancel, and what it makes is cleaned up. */
export interface Job {
  signal: AbortSignal;
  /** Runs an operation on this job's own worker. */
  run: RunOperation;
  uploadFile(location: string, limitBytes?: number): Promise<BytesHandle>;
  uploadRange(location: string, range: ByteRange): Promise<BytesHandle>;
  uploadBase64(base64: string): Promise<BytesHandle>;
  /** Frees bytes before the job's end does. */
  release(handle: BytesHandle): void;
  /** Writes bytes to a new staging file, which goes with the job unless it is moved away. */
  stage(handle: BytesHandle): Promise<string>;
  /** Adds all of the outputs to the library, or none. */
  save(outputs: JobOutput[]): Promise<DocumentRecord[]>;
  removeAfterwards(location: string): void;
  /** For work in parts, such as pages or files: the progress that follows fills this part of the bar. */
  beginPart(index: number, count: number): void;
}

export interface JobTools {
  files: FileStore;
  engine: Engine;
  library: Library;
}

interface JobControls {
  worker: EngineWorker;
  signal: AbortSignal;
  report(step: JobStep, fraction: number): void;
}

const STEP_SPANS: Record<JobStep, [start: number, length: number]> = {
  reading: [0, 0.1],
  working: [0.1, 0.7],
  saving: [0.8, 0.2],
};

export function openJob(
  { files, engine, library }: JobTools,
  { worker, signal, report }: JobControls,
): { job: Job; cleanUp(): Promise<unknown> } {
  const uploads: BytesHandle[] = [];
  const leftovers = new Set<string>();
  let hasEnded = false;
  let part = { index: 0, count: 1 };

  function begin(step: JobStep): ReportProgress {
    throwIfCancelled(signal);
    const [start, length] = STEP_SPANS[step];
    const onProgress: ReportProgress = (fraction) =>
      report(step, (part.index + start + length * fraction) / part.count);
    onProgress(0);
    return onProgress;
  }

  function keep(handle: BytesHandle): BytesHandle {
    // Of uploads made side by side, one may arrive after another has failed the job.
    if (hasEnded) engine.release(handle);
    uploads.push(handle);
    return handle;
  }

  async function stage(handle: BytesHandle, onProgress: ReportProgress, copyOf?: string): Promise<string> {
    const path = newStagingPath();
    leftovers.add(path);
    if (copyOf) await failingAs('storageFailed', () => files.copy(copyOf, path));
    else await engine.downloadFile(handle, path, { signal, onProgress });
    return path;
  }

  async function save(outputs: JobOutput[]): Promise<DocumentRecord[]> {
    const onProgress = begin('saving');
    await requireFreeSpace(
      files,
      outputs.reduce((total, { pdf }) => total + pdf.bytes.size, 0),
    );
    const drafts: Draft[] = [];
    for (const { pdf, copyOf, ...destination } of outputs) {
      const done = drafts.length;
      const stagedPath = await stage(pdf.bytes, (fraction) => onProgress((done + fraction) / outputs.length), copyOf);
      drafts.push({ stagedPath, sizeBytes: pdf.bytes.size, facts: pdf.facts, destination });
    }
    throwIfCancelled(signal);
    const records = await library.commit(drafts);
    drafts.forEach(({ stagedPath }) => leftovers.delete(stagedPath));
    return records;
  }

  const job: Job = {
    signal,
    save,
    run: async (name, input) => worker.run(name, input, begin('working')),
    uploadFile: async (location, limitBytes) =>
      keep(await engine.uploadFile(location, { limitBytes, signal, onProgress: begin('reading') })),
    uploadRange: async (location, range) =>
      keep(await engine.uploadRange(location, range, { signal, onProgress: begin('reading') })),
    uploadBase64: async (base64) => keep(await engine.uploadBase64(base64, { signal, onProgress: begin('reading') })),
    release: engine.release,
    stage: async (handle) => stage(handle, begin('saving')),
    removeAfterwards: (location) => void leftovers.add(location),
    beginPart: (index, count) => void (part = { index, count }),
  };

  function cleanUp(): Promise<unknown> {
    hasEnded = true;
    worker.end();
    uploads.forEach(engine.release);
    return Promise.allSettled([...leftovers].map((location) => files.remove(location)));
  }

  return { job, cleanUp };
}
