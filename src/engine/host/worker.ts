import { createBirpc } from 'birpc';
import { provideAssets } from '../assets';
import { operations } from '../operations';
import type { ReportProgress } from '../types';
import type { OperationCall, PageForWorker, WorkerForPage } from './protocol';
import { buffersIn, findDeep, isHandle, replaceDeep, withPlainError } from './values';

const PROGRESS_STEP = 0.02;

/** Bytes that were parsed ahead. The job must be handed the same array to find that work. */
const kept = new Map<string, Promise<Uint8Array>>();

const page = createBirpc<PageForWorker, WorkerForPage>(
  { run },
  {
    post: (message) => self.postMessage(message, { transfer: buffersIn(message) }),
    on: (receive) => self.addEventListener('message', (event) => receive(event.data)),
    serialize: withPlainError,
    eventNames: ['progress'],
    timeout: -1,
  },
);

provideAssets({ wasm: (name) => page.wasm(name), font: (name) => page.font(name) });

async function withBytes({ name, input }: OperationCall): Promise<unknown> {
  const arrivals = findDeep(input, isHandle).map(async (handle) => {
    const arrival = kept.get(handle.bytesId) ?? page.copyOf(handle);
    if (name === 'parseAhead') kept.set(handle.bytesId, arrival);
    else kept.delete(handle.bytesId);
    return [handle.bytesId, await arrival] as const;
  });
  const bytes = new Map(await Promise.all(arrivals));
  return replaceDeep(input, isHandle, (handle) => bytes.get(handle.bytesId));
}

function progressReporter(callId: number): ReportProgress {
  let reported = 0;
  return (fraction) => {
    if (fraction - reported < PROGRESS_STEP) return;
    reported = fraction;
    void page.progress(callId, fraction);
  };
}

async function run(call: OperationCall): Promise<unknown> {
  const operation = operations[call.name] as (input: unknown, report: ReportProgress) => Promise<unknown>;
  return operation(await withBytes(call), progressReporter(call.callId));
}
