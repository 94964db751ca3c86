import pLimit from 'p-limit';
import type { DocumentOrder, DocumentRecord, PdfFacts } from '@/domain/document';
import { failingAs } from '@/domain/errors';
import { fold } from '@/domain/fold';
import type { FileStore } from '../contracts/file-store';
import { FOLDERS, PICKER_FOLDERS } from '../storage/paths';
import { commitDrafts, type Draft } from './commit';
import { openDatabase, type Database, type DatabaseFile } from './database';
import { eraseDocuments, findExpired, restoreDocuments, trashDocuments } from './deletion';
import { finishDisposals } from './disposals';
import { findRecord, freeName, ORDER_CLAUSES, selectRecords, updateRecord } from './records';

export interface Listing {
  order: DocumentOrder;
  nameHas?: string;
  favouritesOnly?: boolean;
  /** Without one, every document. */
  limit?: number;
  offset?: number;
}

export interface LibraryTotals {
  count: number;
  sizeBytes: number;
}

/** The one writer of documents. */
export interface Library {
  /** For the services that keep tables of their own beside the documents. */
  database: Database;
  list(listing: Listing): Promise<DocumentRecord[]>;
  /** Recently deleted, the latest first. */
  listTrashed(): Promise<DocumentRecord[]>;
  totals(): Promise<LibraryTotals>;
  find(id: string): Promise<DocumentRecord | null>;
  commit(drafts: Draft[]): Promise<DocumentRecord[]>;
  rename(id: string, name: string): Promise<void>;
  setFavourite(id: string, isFavourite: boolean): Promise<void>;
  correctFacts(id: string, facts: PdfFacts): Promise<void>;
  rememberPage(id: string, page: number): Promise<void>;
  /** Moves to Recently deleted. */
  trash(ids: string[]): Promise<void>;
  restore(ids: string[]): Promise<void>;
  /** Deletes for good. */
  erase(ids: string[]): Promise<void>;
  eraseExpired(now: Date): Promise<void>;
  /** For storing what was made from a document. `write` runs only if that revision exists, and keeps it from going. */
  whileStored(document: DocumentRecord, write: () => Promise<void>): Promise<boolean>;
  /** Hears of every change that a list would show. Returns a function that stops it. */
  subscribe(listener: () => void): () => void;
}

const NO_LIMIT = -1;
const TOTALS = 'SELECT count(*) AS count, total(sizeBytes) AS sizeBytes FROM documents WHERE deletedAt IS NULL';

export async function openLibrary(files: FileStore, databaseFile: DatabaseFile): Promise<Library> {
  const database = await openDatabase(databaseFile);
  const leftovers = [FOLDERS.staging, FOLDERS.shared, ...PICKER_FOLDERS];
  await Promise.allSettled([finishDisposals(database, files), ...leftovers.map((folder) => files.remove(folder))]);

  const listeners = new Set<() => void>();
  const inTurn = pLimit(1);

  async function change<T>(work: () => Promise<T>): Promise<T> {
    const result = await inTurn(() => failingAs('storageFailed', work));
    listeners.forEach((listener) => listener());
    return result;
  }

  return {
    database,
    list: ({ order, nameHas = '', favouritesOnly = false, limit = NO_LIMIT, offset = 0 }) =>
      selectRecords(
        database,
        `WHERE deletedAt IS NULL AND instr(foldedName, ?) AND isFavourite >= ?
         ORDER BY ${ORDER_CLAUSES[order]} LIMIT ? OFFSET ?`,
        [fold(nameHas.trim()), Number(favouritesOnly), limit, offset],
      ),
    listTrashed: () => selectRecords(database, 'WHERE deletedAt IS NOT NULL ORDER BY deletedAt DESC'),
    totals: async () => (await database.all<LibraryTotals>(TOTALS))[0],
    find: (id) => findRecord(database, id),
    commit: (drafts) => change(() => commitDrafts(database, files, drafts)),
    rename: (id, name) => change(async () => updateRecord(database, id, { name: await freeName(database, name, id) })),
    setFavourite: (id, isFavourite) => change(() => updateRecord(database, id, { isFavourite })),
    correctFacts: (id, facts) => change(() => updateRecord(database, id, facts)),
    rememberPage: (id, lastPage) => updateRecord(database, id, { lastPage }),
    trash: (ids) => change(() => trashDocuments(database, ids)),
    restore: (ids) => change(() => restoreDocuments(database, ids)),
    erase: (ids) => change(() => eraseDocuments(database, files, ids)),
    async eraseExpired(now) {
      if ((await findExpired(database, now)).length === 0) return;
      // Looked up again in its turn, since one may have been restored meanwhile.
      await change(async () => eraseDocuments(database, files, await findExpired(database, now)));
    },
    whileStored: ({ filePath }, write) =>
      inTurn(async () => {
        const isStored = (await selectRecords(database, 'WHERE filePath = ?', [filePath])).length > 0;
        if (isStored) await write();
        return isStored;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
