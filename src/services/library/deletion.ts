import { ignore } from '@/domain/ignore';
import { retentionCutoff } from '@/domain/retention';
import type { FileStore } from '../contracts/file-store';
import { pathsOf } from './commit';
import type { Database, Sql } from './database';
import { dispose, markForDisposal } from './disposals';
import { freeName, selectRecords, updateRecord } from './records';

const CHOSEN = 'WHERE id IN (SELECT value FROM json_each(?))';

export async function trashDocuments(sql: Sql, ids: string[]): Promise<void> {
  await sql.run(`UPDATE documents SET deletedAt = ? ${CHOSEN}`, [new Date().toISOString(), JSON.stringify(ids)]);
}

/** One whose name has been taken meanwhile comes back numbered. */
export function restoreDocuments(database: Database, ids: string[]): Promise<void> {
  return database.transaction(async (sql) => {
    for (const { id, name } of await selectRecords(sql, CHOSEN, [JSON.stringify(ids)])) {
      await updateRecord(sql, id, { name: await freeName(sql, name, id), deletedAt: null });
    }
  });
}

export async function eraseDocuments(database: Database, files: FileStore, ids: string[]): Promise<void> {
  const paths = [...new Set((await selectRecords(database, CHOSEN, [JSON.stringify(ids)])).flatMap(pathsOf))];
  await database.transaction(async (sql) => {
    await sql.run(`DELETE FROM documents ${CHOSEN}`, [JSON.stringify(ids)]);
    await markForDisposal(sql, paths);
  });
  await dispose(database, files, paths).catch(ignore);
}

export async function findExpired(sql: Sql, now: Date): Promise<string[]> {
  return (await selectRecords(sql, 'WHERE deletedAt <= ?', [retentionCutoff(now)])).map(({ id }) => id);
}
