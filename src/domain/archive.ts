import type { DocumentRecord } from './document';
import { MEGABYTE } from './limits';
import type { Signature } from './signature';

export const ARCHIVE_NAMES = { manifest: 'quirelock.json', documents: 'Documents', signatures: 'Signatures' } as const;

/** Android reads files by 32-bit positions, so no zip may be larger. */
export const ARCHIVE_LIMIT_BYTES = 2147 * MEGABYTE;

export type DocumentDetails = Pick<
  DocumentRecord,
  'name' | 'createdAt' | 'updatedAt' | 'stamp' | 'source' | 'isFavourite' | 'lastPage' | 'pageCount'
>;

export type SignatureDetails = Pick<Signature, 'strokeColor' | 'createdAt'>;

export type FileDetails = Partial<DocumentDetails & SignatureDetails>;

/** What a file cannot say of itself, by its path in the zip. */
export interface Manifest {
  format: 1;
  files: Record<string, FileDetails>;
}
