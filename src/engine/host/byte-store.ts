import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { AppError } from '@/domain/errors';
import type { BytesHandle, PageForApp } from './protocol';

// A handle from before a restart must not find another document's bytes.
const [pageId] = crypto.getRandomValues(new Uint32Array(1));
const held = new Map<string, Uint8Array>();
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

export function release({ bytesId }: BytesHandle): void {
  held.delete(bytesId);
}

export const transferCalls: Pick<PageForApp, 'allocate' | 'write' | 'read' | 'release'> = {
  allocate: (size) => hold(new Uint8Array(size)),
  write: (handle, offset, base64) => bytesOf(handle).set(fromBase64(base64), offset),
  read: (handle, offset, length) => toBase64(bytesOf(handle).subarray(offset, offset + length)),
  release,
};
