import { v4 as uuid } from 'uuid';

export const FOLDERS = {
  documents: 'data/documents',
  /** Files that are still being written. Emptied at launch. */
  staging: 'data/staging',
  /** Thumbnails and other things made from a document, in a folder for each. */
  derived: 'cache/derived',
  /** Named copies for the share sheet, in a folder for each document or job. Emptied at launch. */
  shared: 'cache/shared',
  /** The latest Export all, which holds every document. */
  exported: 'cache/shared/export',
} as const;

/** Where the native pickers and the camera leave their copies. Emptied at launch. */
export const PICKER_FOLDERS = ['cache/DocumentPicker', 'cache/Camera'];

export function newStagingPath(): string {
  return `${FOLDERS.staging}/${uuid()}`;
}

export function documentPath(id: string, revision: number): string {
  return `${FOLDERS.documents}/${id}.${revision}.pdf`;
}

export function parseDocumentPath(path: string): { id: string; revision: number } | null {
  const match = /([^/.]+)\.(\d+)\.pdf$/.exec(path);
  return match && { id: match[1], revision: Number(match[2]) };
}

/** The folders that go when a document is replaced or deleted. */
export function cacheFoldersOf(documentId: string): string[] {
  return [`${FOLDERS.derived}/${documentId}`, `${FOLDERS.shared}/${documentId}`, FOLDERS.exported];
}
