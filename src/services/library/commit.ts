import { v4 as uuid } from 'uuid';
import type { DocumentOrigin, DocumentRecord, PdfFacts, Stamp } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import type { FileStore } from '../contracts/file-store';
import { cacheFoldersOf, documentPath, parseDocumentPath } from '../storage/paths';
import type { Database, Sql } from './database';
import { dispose, markForDisposal, unmarkForDisposal } from './disposals';
import { findRecord, freeName, insertRecord, updateRecord } from './records';

export interface NewDocument {
  name: string;
  source: DocumentOrigin;
  stamp?: Stamp;
  /** What a document from an exported archive had before. */
  restored?: Partial<Pick<DocumentRecord, 'createdAt' | 'updatedAt' | 'isFavourite' | 'lastPage'>>;
}

export type Destination = NewDocument | { replaces: DocumentRecord };

/** A whole PDF in the staging folder, and what it is to become. */
export interface Draft {
  stagedPath: string;
  sizeBytes: number;
  facts: PdfFacts;
  destination: Destination;
}

interface PlacedDraft extends Draft {
  id: string;
  filePath: string;
}

function place(draft: Draft): PlacedDraft {
  const old = 'replaces' in draft.destination ? parseDocumentPath(draft.destination.replaces.filePath) : null;
  const id = old?.id ?? uuid();
  return { ...draft, id, filePath: documentPath(id, (old?.revision ?? 0) + 1) };
}

async function record(sql: Sql, { id, filePath, sizeBytes, facts, destination }: PlacedDraft): Promise<DocumentRecord> {
  const revision = { ...facts, filePath, sizeBytes, updatedAt: new Date().toISOString() };
  if ('replaces' in destination) {
    const current = await findRecord(sql, id);
    if (current?.filePath !== destination.replaces.filePath) throw new AppError('fileMissing');
    await updateRecord(sql, id, revision);
    return { ...current, ...revision };
  }
  const added: DocumentRecord = {
    ...revision,
    id,
    name: await freeName(sql, destination.name, id),
    source: destination.source,
    stamp: destination.stamp ?? 'none',
    createdAt: revision.updatedAt,
    lastPage: 1,
    isFavourite: false,
    deletedAt: null,
    ...destination.restored,
  };
  await insertRecord(sql, added);
  return added;
}

export function pathsOf(document: DocumentRecord): string[] {
  return [document.filePath, ...cacheFoldersOf(document.id)];
}

/** Saves all of the drafts or none: new files under new names, the records in one transaction, then the old files go. */
export async function commitDrafts(database: Database, files: FileStore, drafts: Draft[]): Promise<DocumentRecord[]> {
  const replaced = drafts.flatMap(({ destination }) => ('replaces' in destination ? [destination.replaces] : []));
  for (const old of replaced) {
    // A stale record would name the current file as its next revision.
    if ((await findRecord(database, old.id))?.filePath !== old.filePath) throw new AppError('fileMissing');
  }
  const placed = drafts.map(place);
  const newPaths = placed.map(({ filePath }) => filePath);
  const oldPaths = replaced.flatMap(pathsOf);
  const records: DocumentRecord[] = [];

  await markForDisposal(database, newPaths);
  try {
    for (const { stagedPath, filePath } of placed) await files.move(stagedPath, filePath);
    await database.transaction(async (sql) => {
      for (const draft of placed) records.push(await record(sql, draft));
      await unmarkForDisposal(sql, newPaths);
      await markForDisposal(sql, oldPaths);
    });
  } catch (error) {
    await dispose(database, files, newPaths).catch(ignore);
    throw error;
  }
  await dispose(database, files, oldPaths).catch(ignore);
  return records;
}
