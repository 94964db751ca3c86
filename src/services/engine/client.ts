import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError, failingAs } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import type { OperationInput, OperationName, OperationOutput } from '@/engine/host/protocol';
import type { ReportProgress } from '@/engine/types';
import type { FileStore } from '../contracts/file-store';
import { openConnection, type EngineConnection } from './connection';
import { createTransfers, type Transfers } from './transfers';

export type RunOperation = <Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
  onProgress?: ReportProgress,
) => Promise<OperationOutput<Name>>;

export interface EngineWorker {
  run: RunOperation;
  /** Stops whatever it is doing, and frees the bytes that it made. */
  end(): void;
}

export interface Engine extends Transfers {
  /** Runs on the lasting worker, which the viewer and the camera share. Keep to short work. */
  run: RunOperation;
  /** A disposable worker, for one job. */
  startWorker(): EngineWorker;
  /** Handles and sessions hold for one life. */
  lives: StoreApi<{ life: number; connection: EngineConnection }>;
  /** Fails all work in hand, and starts a new life. */
  restart(): void;
}

export function createEngine(files: FileStore): Engine {
  const progressListeners = new Map<number, ReportProgress | undefined>();
  const connect = (): EngineConnection =>
    openConnection((callId, fraction) => progressListeners.get(callId)?.(fraction));
  const lives = createStore(() => ({ life: 0, connection: connect() }));
  const page = (): EngineConnection['page'] => lives.getState().connection.page;
  let lastId = 0;

  function startWorker(): EngineWorker {
    const workerId = ++lastId;
    let hasEnded = false;
    return {
      async run(name, input, onProgress) {
        if (hasEnded) throw new AppError('cancelled');
        const callId = ++lastId;
        progressListeners.set(callId, onProgress);
        try {
          const output = await failingAs('engineStopped', () => page().run(workerId, { callId, name, input }));
          return output as OperationOutput<typeof name>;
        } finally {
          progressListeners.delete(callId);
        }
      },
      end() {
        hasEnded = true;
        page().endWorker(workerId).catch(ignore);
      },
    };
  }

  return {
    ...createTransfers(files, page),
    run: startWorker().run,
    startWorker,
    lives,
    restart() {
      const { life, connection } = lives.getState();
      lives.setState({ life: life + 1, connection: connect() });
      connection.close();
    },
  };
}
