import pLimit from 'p-limit';
import { failingAs } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import type { FileStore } from '../contracts/file-store';
import { withinTime } from '../within-time';

/** The camera gives no frames, so a sample is a quick, silent photo. */
export type Exposure = 'sample' | 'photo';

export interface CameraWork<Seen> {
  /** Gives the location of a new file. */
  expose(kind: Exposure): Promise<string>;
  examine(sample: string): Promise<Seen>;
  /** Null for a sample that failed. */
  onSample(seen: Seen | null): void;
}

export interface CameraOperator {
  /** Takes a photo and hands it to `keep`. Sampling pauses meanwhile, and a second call is ignored. */
  capture(keep: (photo: string) => Promise<void>): Promise<void>;
  stop(): void;
}

const PAUSE_MS = 120;
/** After a capture, the new page's preview has the threads to itself while the user turns the page. */
const REST_MS = 600;
/** Android can leave a capture unanswered. */
const TIMEOUT_MS = { sample: 4000, photo: 12_000 };
/** A camera may refuse for a moment after it has said that it is ready. */
const ATTEMPTS = { sample: 1, photo: 15 };

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, PAUSE_MS));

/** Samples until it is stopped. Exposures take turns, since iOS refuses one during another, and each file is deleted. */
export function operateCamera<Seen>(files: FileStore, { expose, examine, onSample }: CameraWork<Seen>): CameraOperator {
  const inTurn = pLimit(1);
  const discard = (location: string): Promise<void> => files.remove(location).catch(ignore);
  let isStopped = false;
  let isCapturing = false;
  let captures = 0;
  let pausesToRest = 0;

  function attempt(kind: Exposure, left: number): Promise<string> {
    return expose(kind).catch(async (error: unknown) => {
      if (left === 1 || isStopped) throw error;
      await pause();
      return attempt(kind, left - 1);
    });
  }

  async function withExposure<T>(kind: Exposure, work: (location: string) => Promise<T>): Promise<T> {
    const location = await inTurn(() => {
      const exposing = attempt(kind, ATTEMPTS[kind]);
      const timely = failingAs('cameraFailed', () => withinTime(TIMEOUT_MS[kind], exposing));
      timely.catch(() => exposing.then(discard, ignore));
      return timely;
    });
    return work(location).finally(() => discard(location));
  }

  async function keepSampling(): Promise<void> {
    for (; !isStopped; await pause()) {
      if (isCapturing || pausesToRest-- > 0) continue;
      const capturesBefore = captures;
      // A sample from before a capture knows nothing of the new page.
      const isCurrent = (): boolean => !isStopped && captures === capturesBefore;
      const seen = await withExposure('sample', async (sample) => (isCurrent() ? examine(sample) : null)).catch(
        () => null,
      );
      if (isCurrent()) onSample(seen);
    }
  }

  void keepSampling();
  return {
    async capture(keep) {
      if (isCapturing) return;
      isCapturing = true;
      captures++;
      pausesToRest = REST_MS / PAUSE_MS;
      await withExposure('photo', keep).finally(() => (isCapturing = false));
    },
    stop: () => void (isStopped = true),
  };
}
