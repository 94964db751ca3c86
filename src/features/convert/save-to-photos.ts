import { AppError, failingAs } from '@/domain/errors';
import type { Photos } from '@/services/contracts/photos';

/** Adds the files in order, until all are in or `signal` aborts. What was added cannot be taken back. */
export function saveToPhotos(photos: Photos, paths: string[], signal: AbortSignal, onAdded: () => void): Promise<void> {
  return failingAs('storageFailed', async () => {
    if (!(await photos.requestAccess())) throw new AppError('photosDenied');
    for (const path of paths) {
      if (signal.aborted) return;
      await photos.add(path);
      onAdded();
    }
  });
}
