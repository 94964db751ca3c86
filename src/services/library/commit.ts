import { v4 as uuid } from 'uuid';
import type { DocumentOrigin, DocumentRecord, PdfFacts, Stamp } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import type { FileStore } from '../contracts/file-store';
import { cacheFoldersOf, documentPath, parseDocumentPath } from '../storage/paths';
import type { Database, Sql } from './database';
import { dispose, markForDisposal, moveIn } from './disposals';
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

export async function addRecord(
  sql: Sql,
  file: PdfFacts & Pick<DocumentRecord, 'id' | 'filePath' | 'sizeBytes'>,
  { name, source, stamp = 'none', restored }: NewDocument,
): Promise<DocumentRecord> {
  const now = new Date().toISOString();
  const added: DocumentRecord = {
    ...file,
    name: await freeName(sql, name, file.id),
    source,
    stamp,
    createdAt: now,
    updatedAt: now,
    lastPage: 1,
    isFavourite: false,
    deletedAt: null,
    ...restored,
  };
  await insertRecord(sql, added);
  return added;
}

async function record(sql: Sql, { id, filePath, sizeBytes, facts, destination }: PlacedDraft): Promise<DocumentRecord> {
  if (!('replaces' in destination)) return addRecord(sql, { ...facts, id, filePath, sizeBytes }, destination);
  const revision = { ...facts, filePath, sizeBytes, updatedAt: new Date().toISOString() };
  await updateRecord(sql, id, revision);
  return { ...destination.replaces, ...revision };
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
  const oldPaths = replaced.flatMap(pathsOf);
  const records: DocumentRecord[] = [];

  await moveIn(database, files, placed, async (sql) => {
    for (const draft of placed) records.push(await record(sql, draft));
    await markForDisposal(sql, oldPaths);
  });
  await dispose(database, files, oldPaths).catch(ignore);
  return records;
}
