import pLimit from 'p-limit';
import type { DocumentOrder, DocumentRecord } from '@/domain/document';
import { failingAs } from '@/domain/errors';
import { fold } from '@/domain/fold';
import { ignore } from '@/domain/ignore';
import type { FileStore } from '../contracts/file-store';
import { FOLDERS, PICKER_FOLDERS } from '../storage/paths';
import { commitDrafts, pathsOf, type Draft } from './commit';
import { openDatabase, type Database, type DatabaseFile } from './database';
import { dispose, finishDisposals, markForDisposal } from './disposals';
import { findRecord, freeName, selectRecords, updateRecord } from './records';

export interface Listing {
  order: DocumentOrder;
  nameHas: string;
  limit: number;
  offset: number;
}

/** The one writer of documents. */
export interface Library {
  /** For the services that keep tables of their own beside the documents. */
  database: Database;
  list(listing: Listing): Promise<DocumentRecord[]>;
  find(id: string): Promise<DocumentRecord | null>;
  commit(drafts: Draft[]): Promise<DocumentRecord[]>;
  rename(id: string, name: string): Promise<void>;
  rememberPage(id: string, page: number): Promise<void>;
  /** Deletes for good. */
  erase(ids: string[]): Promise<void>;
  /** Hears of every change that a list would show. Returns a function that stops it. */
  subscribe(listener: () => void): () => void;
}

const ORDER_CLAUSES: Record<DocumentOrder, string> = {
  date: 'updatedAt DESC',
  name: 'foldedName',
  size: 'sizeBytes DESC',
};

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
    list: ({ order, nameHas, limit, offset }) =>
      selectRecords(
        database,
        `WHERE deletedAt IS NULL AND instr(foldedName, ?) ORDER BY ${ORDER_CLAUSES[order]} LIMIT ? OFFSET ?`,
        [fold(nameHas.trim()), limit, offset],
      ),
    find: (id) => findRecord(database, id),
    commit: (drafts) => change(() => commitDrafts(database, files, drafts)),
    rename: (id, name) => change(async () => updateRecord(database, id, { name: await freeName(database, name, id) })),
    rememberPage: (id, lastPage) => updateRecord(database, id, { lastPage }),
    erase: (ids) =>
      change(async () => {
        const chosen = 'WHERE id IN (SELECT value FROM json_each(?))';
        const paths = (await selectRecords(database, chosen, [JSON.stringify(ids)])).flatMap(pathsOf);
        await database.transaction(async (sql) => {
          await sql.run(`DELETE FROM documents ${chosen}`, [JSON.stringify(ids)]);
          await markForDisposal(sql, paths);
        });
        await dispose(database, files, paths).catch(ignore);
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
