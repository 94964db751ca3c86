import type { DocumentRecord } from '@/domain/document';
import { failingAs } from '@/domain/errors';
import { fileNameOf } from '@/domain/file-names';
import type { DeviceServices } from '../contracts/services';
import { FOLDERS } from '../storage/paths';

/** Stored files are named by id, so the share sheet is handed copies that bear the documents' names. */
export function shareDocuments(
  { files, sharing }: Pick<DeviceServices, 'files' | 'sharing'>,
  documents: DocumentRecord[],
): Promise<void> {
  return failingAs('storageFailed', async () => {
    const copies: string[] = [];
    for (const { id, name, filePath } of documents) {
      const copy = `${FOLDERS.shared}/${id}/${fileNameOf(name, '.pdf')}`;
      await files.remove(`${FOLDERS.shared}/${id}`);
      await files.copy(filePath, copy);
      copies.push(copy);
    }
    await sharing.shareFiles(copies, 'application/pdf');
  });
}
