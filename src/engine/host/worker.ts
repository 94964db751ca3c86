import { createBirpc } from 'birpc';
import { AppError } from '@/domain/errors';
import { provideAssets } from '../assets';
import { operations } from '../operations';
import type { ReportProgress } from '../types';
import type { BytesHandle, OperationCall, OperationName, PageForWorker, WorkerForPage } from './protocol';
import { buffersIn, findDeep, isHandle, isLarge, replaceDeep, withPlainError } from './values';

const PROGRESS_STEP = 0.02;

/** Bytes that were parsed ahead. The job must be handed the same array to find that work. */
const kept = new Map<string, Promise<Uint8Array>>();

/** Large files that are open here, and that the page no longer holds. */
const borrowed = new Map<string, Promise<Uint8Array>>();

const page = createBirpc<PageForWorker, WorkerForPage>(
  { run, copyOf, forget: async ({ bytesId }) => void borrowed.delete(bytesId) },
  {
    post: (message) => self.postMessage(message, { transfer: buffersIn(message) }),
    on: (receive) => self.addEventListener('message', (event) => receive(event.data)),
    serialize: withPlainError,
    eventNames: ['progress'],
    timeout: -1,
  },
);

provideAssets({ wasm: (name) => page.wasm(name), font: (name) => page.font(name) });

async function copyOf({ bytesId }: BytesHandle): Promise<Uint8Array> {
  const bytes = await borrowed.get(bytesId);
  if (!bytes) throw new AppError('engineStopped');
  return bytes.slice();
}

function fetchFor(name: OperationName, handle: BytesHandle): Promise<Uint8Array> {
  const borrows = name === 'openSession' && isLarge(handle);
  const arrival = borrows ? page.borrow(handle) : (kept.get(handle.bytesId) ?? page.copyOf(handle));
  if (borrows && !borrowed.has(handle.bytesId)) borrowed.set(handle.bytesId, arrival);
  if (name === 'parseAhead') kept.set(handle.bytesId, arrival);
  else kept.delete(handle.bytesId);
  return arrival;
}

async function withBytes({ name, input }: OperationCall): Promise<unknown> {
  const arrivals = findDeep(input, isHandle).map(
    async (handle) => [handle.bytesId, await fetchFor(name, handle)] as const,
  );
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
