import { MEGABYTE } from '@/domain/limits';
import type { Remote } from '@/engine/host/protocol';
import type { PictureRequest } from '@/engine/render/screen';
import type { PdfSource } from '@/engine/types';
import type { Engine, EngineWorker, RunOperation } from '../engine/client';

const EXTRA_WORKERS = 2;
/** Each worker holds a copy of the file. */
const MAX_COPIED_BYTES = 24 * MEGABYTE;
const IDLE_MS = 2000;
const PATIENCE_MS = 8000;

export type DrawingEngine = Pick<Engine, 'run' | 'startWorker' | 'restart'>;

/** A worker, as the queue sees it. */
export interface Lane {
  /** How many pictures it has in hand. */
  load: number;
  takes(request: PictureRequest): boolean;
  /** Null for a page that cannot be drawn, and undefined if another lane should try. */
  draw(request: PictureRequest): Promise<string | null | undefined>;
}

/** The lasting worker, joined for a while by others when one document has many slow pages waiting. */
export interface Lanes {
  all(): Lane[];
  admit(sessionId: number, source: Remote<PdfSource>): void;
  forget(sessionId: number): void;
  widenFor(sessionId: number): void;
}

interface Extras {
  sessionId: number;
  workers: EngineWorker[];
  lanes: Lane[];
  idleTimer?: ReturnType<typeof setTimeout>;
}

function drawOn(run: RunOperation, request: PictureRequest): Promise<string> {
  return run('drawPageForScreen', { ...request, allowsPng: true });
}

/** `abandon` is for a closed document. A page of it that never finishes would keep every other from opening. */
function lastingLane(engine: DrawingEngine): Lane & { abandon(sessionId: number): void } {
  const inHand = new Set<PictureRequest>();
  return {
    load: 0,
    takes: () => true,
    draw(request) {
      inHand.add(request);
      return drawOn(engine.run, request)
        .finally(() => inHand.delete(request))
        .catch(() => null);
    },
    abandon(sessionId) {
      const isStillDrawing = (): boolean => [...inHand].some((request) => request.sessionId === sessionId);
      if (isStillDrawing()) setTimeout(() => isStillDrawing() && engine.restart(), PATIENCE_MS);
    },
  };
}

export function createLanes(engine: DrawingEngine, onNewLane: () => void): Lanes {
  const lasting = lastingLane(engine);
  const sources = new Map<number, Remote<PdfSource>>();
  let current: Extras | undefined;

  function end(extras: Extras): void {
    clearTimeout(extras.idleTimer);
    extras.workers.splice(0).forEach((worker) => worker.end());
    if (current === extras) current = undefined;
  }

  function endOnceIdle(extras: Extras): void {
    clearTimeout(extras.idleTimer);
    extras.idleTimer = setTimeout(() => extras.lanes.every(({ load }) => load === 0) && end(extras), IDLE_MS);
  }

  /** Memory may be short, so the document is left to the lasting worker from here on. */
  function giveUp(extras: Extras): undefined {
    if (current === extras) sources.delete(extras.sessionId);
    end(extras);
  }

  async function join(extras: Extras, { run }: EngineWorker, source: Remote<PdfSource>): Promise<void> {
    const { sessionId } = await run('openSession', { source, sizedPages: 0 });
    extras.lanes.push({
      load: 0,
      // Tiles stay with the worker that has their page loaded.
      takes: (request) => request.sessionId === extras.sessionId && !request.region,
      draw: (request) =>
        drawOn(run, { ...request, sessionId })
          .finally(() => endOnceIdle(extras))
          .catch(() => giveUp(extras)),
    });
    endOnceIdle(extras);
    onNewLane();
  }

  return {
    all: () => [lasting, ...(current?.lanes ?? [])],
    admit(sessionId, source) {
      if (source.bytes.size <= MAX_COPIED_BYTES) sources.set(sessionId, source);
    },
    forget(sessionId) {
      lasting.abandon(sessionId);
      sources.delete(sessionId);
      if (current?.sessionId === sessionId) end(current);
    },
    widenFor(sessionId) {
      const source = sources.get(sessionId);
      if (current || !source) return;
      const workers = Array.from({ length: EXTRA_WORKERS }, () => engine.startWorker());
      const extras = (current = { sessionId, workers, lanes: [] });
      workers.forEach((worker) => join(extras, worker, source).catch(() => giveUp(extras)));
    },
  };
}
