import type { DocumentRecord } from '@/domain/document';
import { failingAs } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import type { Runtime } from '../runtime';
import { requireFreeSpace } from '../storage/checks';
import { newStagingPath } from '../storage/paths';

/** A copy of the same bytes, so it needs no password and keeps any digital signature valid. */
export async function duplicateDocument(
  { files, library }: Pick<Runtime, 'files' | 'library'>,
  original: DocumentRecord,
): Promise<DocumentRecord> {
  const { id, createdAt, updatedAt, lastPage, isFavourite, deletedAt, ...inherited } = original;
  const { name, source, stamp, filePath, sizeBytes, ...facts } = inherited;
  const stagedPath = newStagingPath();
  await requireFreeSpace(files, sizeBytes);
  try {
    await failingAs('storageFailed', () => files.copy(filePath, stagedPath));
    const [copy] = await library.commit([{ stagedPath, sizeBytes, facts, destination: { name, source, stamp } }]);
    return copy;
  } catch (error) {
    await files.remove(stagedPath).catch(ignore);
    throw error;
  }
}
