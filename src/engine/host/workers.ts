import { createBirpc, type BirpcReturn } from 'birpc';
import { AppError, type ErrorCode } from '@/domain/errors';
import { copyOf, hold, lend, release } from './byte-store';
import { embeddedAssets, embeddedBytes } from './embedded-assets';
import type { AppForPage, BytesHandle, PageForApp, PageForWorker, WorkerForPage } from './protocol';
import { buffersIn, findDeep, isBytes, isHandle, replaceDeep, withPlainError } from './values';

interface RunningWorker extends Pick<WorkerForPage, 'run'> {
  end(reason: ErrorCode): void;
}

function startWorker(scriptUrl: string, progress: AppForPage['progress']): RunningWorker {
  const thread = new Worker(scriptUrl);
  const outputs: BytesHandle[] = [];
  const remote: BirpcReturn<WorkerForPage, PageForWorker> = createBirpc<WorkerForPage, PageForWorker>(
    { ...embeddedAssets, progress, copyOf, borrow: (handle) => lend(handle, remote) },
    {
      post: (message) => thread.postMessage(message, buffersIn(message)),
      on: (receive) => thread.addEventListener('message', (event) => receive(event.data)),
      serialize: withPlainError,
      timeout: -1,
    },
  );

  function end(reason: ErrorCode): void {
    thread.terminate();
    void remote.$rejectPendingCalls(({ reject }) => reject(new AppError(reason)));
    remote.$close();
    outputs.forEach(release);
  }

  thread.addEventListener('error', () => end('engineStopped'));
  thread.addEventListener('messageerror', () => end('outOfMemory'));
  return {
    end,
    async run(call) {
      if (remote.$closed) throw new AppError('engineStopped');
      const output = replaceDeep(await remote.run(call), isBytes, hold);
      outputs.push(...findDeep(output, isHandle));
      return output;
    },
  };
}

export function createWorkers(progress: AppForPage['progress']): Pick<PageForApp, 'run' | 'endWorker'> {
  const scriptUrl = URL.createObjectURL(new Blob([embeddedBytes('worker')], { type: 'text/javascript' }));
  const running = new Map<number, RunningWorker>();
  // One worker is always started ahead, so that a job does not wait for the script to load.
  let spare = startWorker(scriptUrl, progress);

  function takeSpare(workerId: number): RunningWorker {
    const taken = spare;
    running.set(workerId, taken);
    spare = startWorker(scriptUrl, progress);
    return taken;
  }

  return {
    run: (workerId, call) => (running.get(workerId) ?? takeSpare(workerId)).run(call),
    endWorker(workerId) {
      running.get(workerId)?.end('cancelled');
      running.delete(workerId);
    },
  };
}
