import { failingAs, throwIfCancelled } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import { checkFileSize, LIMITS } from '@/domain/limits';
import type { BytesHandle } from '@/engine/host/protocol';
import type { ReportProgress } from '@/engine/types';
import type { FileStore } from '../contracts/file-store';
import { requireSize } from '../storage/checks';
import type { EngineConnection } from './connection';

/** A multiple of 3, so that chunks of base64 join without padding between them. */
const CHUNK_BYTES = 768 * 1024;

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: ReportProgress;
}

export interface ByteRange {
  start: number;
  length: number;
}

export interface UploadOptions extends TransferOptions {
  /** A larger file is refused before any of it is read. */
  limitBytes?: number;
}

/** Bytes cross as base64, which this thread only passes on. */
export interface Transfers {
  uploadFile(location: string, options?: UploadOptions): Promise<BytesHandle>;
  uploadRange(location: string, range: ByteRange, options?: TransferOptions): Promise<BytesHandle>;
  uploadBase64(base64: string, options?: TransferOptions): Promise<BytesHandle>;
  /** Appends, so `path` is normally a new one. */
  downloadFile(handle: BytesHandle, path: string, options?: TransferOptions): Promise<void>;
  downloadBase64(handle: BytesHandle): Promise<string>;
  release(handle: BytesHandle): void;
}

type ReadChunk = (offset: number, length: number) => Promise<string>;
type WriteChunk = (base64: string, offset: number) => Promise<unknown>;

async function pump(size: number, read: ReadChunk, write: WriteChunk, options: TransferOptions): Promise<void> {
  const readAt = async (offset: number): Promise<string> =>
    offset < size ? read(offset, Math.min(CHUNK_BYTES, size - offset)) : '';
  let next = readAt(0);
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    const chunk = await next;
    throwIfCancelled(options.signal);
    // The next chunk is read while this one is written. If that fails, the next turn of the loop says so.
    next = readAt(offset + CHUNK_BYTES);
    next.catch(ignore);
    await write(chunk, offset);
    options.onProgress?.(Math.min(1, (offset + CHUNK_BYTES) / size));
  }
}

export function createTransfers(files: FileStore, page: () => EngineConnection['page']): Transfers {
  function release(handle: BytesHandle): void {
    page().release(handle).catch(ignore);
  }

  async function upload(size: number, read: ReadChunk, options: TransferOptions): Promise<BytesHandle> {
    const handle = await page().allocate(size);
    try {
      await pump(size, read, (chunk, offset) => page().write(handle, offset, chunk), options);
      return handle;
    } catch (error) {
      release(handle);
      throw error;
    }
  }

  function uploadRange(
    location: string,
    { start, length }: ByteRange,
    options: TransferOptions = {},
  ): Promise<BytesHandle> {
    const read: ReadChunk = (offset, size) => files.readBase64(location, start + offset, size);
    return failingAs('fileMissing', () => upload(length, read, options));
  }

  function download(handle: BytesHandle, write: WriteChunk, options: TransferOptions = {}): Promise<void> {
    const read: ReadChunk = (offset, length) => page().read(handle, offset, length);
    return failingAs('storageFailed', () => pump(handle.size, read, write, options));
  }

  return {
    release,
    uploadRange,
    uploadFile: (location, { limitBytes = LIMITS.pdfBytes, ...options } = {}) =>
      failingAs('fileMissing', async () => {
        const size = await requireSize(files, location);
        checkFileSize(size, limitBytes);
        return uploadRange(location, { start: 0, length: size }, options);
      }),
    uploadBase64(base64, options = {}) {
      const padding = base64.slice(-2).split('=').length - 1;
      const read: ReadChunk = async (offset) => base64.slice((offset / 3) * 4, ((offset + CHUNK_BYTES) / 3) * 4);
      return failingAs('engineStopped', () => upload((base64.length / 4) * 3 - padding, read, options));
    },
    downloadFile: (handle, path, options) => download(handle, (chunk) => files.appendBase64(path, chunk), options),
    async downloadBase64(handle) {
      const chunks: string[] = [];
      await download(handle, async (chunk) => chunks.push(chunk));
      return chunks.join('');
    },
  };
}
