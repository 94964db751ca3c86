import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { AppError } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import type { Borrower, BytesHandle, PageForApp } from './protocol';
import { isLarge } from './values';

// A handle from before a restart must not find another document's bytes.
const [pageId] = crypto.getRandomValues(new Uint32Array(1));
const held = new Map<string, Uint8Array>();
const lent = new Map<string, Borrower>();
let serial = 0;

export function hold(bytes: Uint8Array): BytesHandle {
  const bytesId = `${pageId}-${++serial}`;
  held.set(bytesId, bytes);
  return { bytesId, size: bytes.length };
}

export function bytesOf({ bytesId }: BytesHandle): Uint8Array {
  const bytes = held.get(bytesId);
  if (!bytes) throw new AppError('engineStopped');
  return bytes;
}

export async function copyOf(handle: BytesHandle): Promise<Uint8Array> {
  return lent.get(handle.bytesId)?.copyOf(handle) ?? bytesOf(handle).slice();
}

/** Gives the bytes themselves to the first worker that asks. Others then get their copies from that worker. */
export async function lend(handle: BytesHandle, borrower: Borrower): Promise<Uint8Array> {
  if (lent.has(handle.bytesId)) return copyOf(handle);
  const bytes = bytesOf(handle);
  held.delete(handle.bytesId);
  lent.set(handle.bytesId, borrower);
  return bytes;
}

/** An idle page collects no garbage. A buffer that is sent to a closed port is freed at once. */
function free({ buffer }: Uint8Array): void {
  const { port1, port2 } = new MessageChannel();
  port2.close();
  port1.postMessage(null, [buffer]);
  port1.close();
}

export function release(handle: BytesHandle): void {
  const bytes = held.get(handle.bytesId);
  lent.get(handle.bytesId)?.forget(handle).catch(ignore);
  lent.delete(handle.bytesId);
  held.delete(handle.bytesId);
  if (bytes && isLarge(handle) && ![...held.values()].some(({ buffer }) => buffer === bytes.buffer)) free(bytes);
}

export const transferCalls: Pick<PageForApp, 'allocate' | 'write' | 'read' | 'release'> = {
  allocate: (size) => hold(new Uint8Array(size)),
  write: (handle, offset, base64) => bytesOf(handle).set(fromBase64(base64), offset),
  read: (handle, offset, length) => toBase64(bytesOf(handle).subarray(offset, offset + length)),
  release,
};
