import { createBirpc, type BirpcReturn } from 'birpc';
import { AppError } from '@/domain/errors';
import type { AppForPage, PageForApp } from '@/engine/host/protocol';
import type { EngineChannel } from '../contracts/engine-host';

/** The line to one life of the engine page. */
export interface EngineConnection {
  page: BirpcReturn<PageForApp, AppForPage>;
  attach(channel: EngineChannel | null): void;
  receive(message: string): void;
  close(): void;
}

export function openConnection(progress: AppForPage['progress']): EngineConnection {
  let channel: EngineChannel | null = null;
  let deliver: (message: string) => void;
  /** Calls made before the page has loaded. */
  let waiting: string[] | null = [];

  function ready(): void {
    waiting?.forEach((message) => channel?.postMessage(message));
    waiting = null;
  }

  const page = createBirpc<PageForApp, AppForPage>(
    { ready, progress },
    {
      post: (message) => (waiting ? waiting.push(message) : channel?.postMessage(message)),
      on: (listener) => void (deliver = listener),
      serialize: JSON.stringify,
      deserialize: JSON.parse,
      timeout: -1,
    },
  );

  return {
    page,
    attach: (attached) => void (channel = attached),
    receive: (message) => deliver(message),
    close() {
      void page.$rejectPendingCalls(({ reject }) => reject(new AppError('engineStopped')));
      page.$close();
    },
  };
}
