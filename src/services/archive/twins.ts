import type { DocumentRecord } from '@/domain/document';
import { hasCode } from '@/domain/errors';
import type { Job } from '../jobs/job';

export interface StoredFile {
  location: string;
  sizeBytes: number;
}

/** Gives a stored file with the same size and checksum, and each one only once: two copies on purpose stay two. */
export type ClaimTwin<T> = (sizeBytes: number, checksum: () => Promise<number | null>) => Promise<T | undefined>;

/** Null for a file that cannot be read. */
export async function checksumAt(job: Job, location: string): Promise<number | null> {
  try {
    const bytes = await job.uploadFile(location);
    const checksum = await job.run('zipChecksum', { bytes });
    job.release(bytes);
    return checksum;
  } catch (error) {
    if (hasCode(error, 'fileMissing', 'emptyFile', 'fileTooLarge')) return null;
    throw error;
  }
}

function addTo<Key, T>(groups: Map<Key, T[]>, key: Key, item: T): void {
  if (!groups.has(key)) groups.set(key, []);
  groups.get(key)?.push(item);
}

/** A stored file is read at most once, and only when something of its size arrives. */
export function twinsAmong<T extends StoredFile>(job: Job, stored: T[]): ClaimTwin<T> {
  const unread = new Map<number, T[]>();
  const read = new Map<string, T[]>();
  stored.forEach((item) => addTo(unread, item.sizeBytes, item));
  return async (sizeBytes, checksum) => {
    const alike = unread.get(sizeBytes);
    if (!alike) return undefined;
    for (const item of alike.splice(0)) {
      const found = await checksumAt(job, item.location);
      if (found !== null) addTo(read, `${sizeBytes}:${found}`, item);
    }
    return read.get(`${sizeBytes}:${await checksum()}`)?.shift();
  };
}

export function documentTwins(job: Job, documents: DocumentRecord[]): ClaimTwin<DocumentRecord> {
  const stored = documents.map((document) => ({ ...document, location: document.filePath }));
  return twinsAmong(job, stored);
}
