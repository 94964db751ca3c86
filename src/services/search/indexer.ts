import pLimit from 'p-limit';
import { ignore } from '@/domain/ignore';
import type { Runtime } from '../runtime';
import { indexLibrary } from './index-library';

/** How long the app must have been left alone: after its start, a job, or a change to the library. */
const QUIET_MILLISECONDS = 1500;
const REPORT_MILLISECONDS = 2000;

/** Keeps the index up to date while no job runs. Returns a function that stops it. */
export function startIndexer(runtime: Runtime, onIndexed: () => void): () => void {
  const inTurn = pLimit(1);
  /** These wait for the app's next start. */
  const failedIds: number[] = [];
  let pass: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function catchUp(signal: AbortSignal): Promise<void> {
    let unreportedSince: number | undefined;
    function onProgress(): void {
      unreportedSince ??= Date.now();
      if (Date.now() - unreportedSince < REPORT_MILLISECONDS) return;
      unreportedSince = undefined;
      onIndexed();
    }
    await indexLibrary(runtime, { signal, failedIds, onProgress }).catch(ignore);
    if (unreportedSince !== undefined) onIndexed();
  }

  function standAside(): void {
    clearTimeout(timer);
    pass?.abort();
  }

  function waitForQuiet(): void {
    standAside();
    if (Object.keys(runtime.jobs.active.getState()).length > 0) return;
    pass = new AbortController();
    const { signal } = pass;
    timer = setTimeout(() => void inTurn(catchUp, signal), QUIET_MILLISECONDS);
  }

  const stops = [runtime.library.subscribe(waitForQuiet), runtime.jobs.active.subscribe(waitForQuiet), standAside];
  waitForQuiet();
  return () => stops.forEach((stop) => stop());
}
