import type { AssetSource } from '../assets';
import type { operations } from '../operations';

/** Stands for bytes that the engine page holds. */
export interface BytesHandle {
  bytesId: string;
  size: number;
}

/** A value as the app sees it: with a handle wherever the engine has bytes. */
export type Remote<T> = T extends Uint8Array ? BytesHandle : T extends object ? { [K in keyof T]: Remote<T[K]> } : T;

type Operations = typeof operations;
export type OperationName = keyof Operations;
export type OperationInput<Name extends OperationName> = Remote<Parameters<Operations[Name]>[0]>;
export type OperationOutput<Name extends OperationName> = Remote<Awaited<ReturnType<Operations[Name]>>>;

export interface OperationCall {
  callId: number;
  name: OperationName;
  input: unknown;
}

export interface PageForApp {
  allocate(size: number): BytesHandle;
  write(handle: BytesHandle, offset: number, base64: string): void;
  read(handle: BytesHandle, offset: number, length: number): string;
  release(handle: BytesHandle): void;
  /** Starts the worker if this is its first call. */
  run(workerId: number, call: OperationCall): Promise<unknown>;
  /** Stops the worker at once, and releases the bytes that it made. */
  endWorker(workerId: number): void;
}

export interface AppForPage {
  ready(): void;
  progress(callId: number, fraction: number): void;
}

/** A worker that has a file's only copy. */
export interface Borrower {
  copyOf(handle: BytesHandle): Promise<Uint8Array>;
  forget(handle: BytesHandle): Promise<void>;
}

export interface WorkerForPage extends Borrower {
  run(call: OperationCall): Promise<unknown>;
}

export interface PageForWorker extends AssetSource, Pick<AppForPage, 'progress'> {
  copyOf(handle: BytesHandle): Promise<Uint8Array>;
  /** The handle then holds only for as long as this worker runs. */
  borrow(handle: BytesHandle): Promise<Uint8Array>;
}
