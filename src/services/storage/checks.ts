import { AppError } from '@/domain/errors';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import type { FileStore } from '../contracts/file-store';

/** Refuses a save that would start below the floor of free space, or that cannot fit at all. */
export async function requireFreeSpace(files: FileStore, bytesToWrite = 0): Promise<void> {
  const needed = Math.max(LIMITS.minFreeBytes, bytesToWrite);
  if ((await files.freeBytes()) < needed) throw new AppError('lowStorage', { limit: Math.ceil(needed / MEGABYTE) });
}

export async function requireSize(files: FileStore, location: string): Promise<number> {
  const size = await files.size(location);
  if (size === null) throw new AppError('fileMissing');
  return size;
}
