import { ignore } from '@/domain/ignore';
import type { FileStore } from '../contracts/file-store';
import type { Database, Sql } from './database';

// A stored file is deleted only after the database has listed it here. So a crash can leave a file that is still to
// go, and the next launch finishes the work, but nothing is ever deleted merely for lack of a record.

export interface Move {
  stagedPath: string;
  filePath: string;
}

export async function markForDisposal(sql: Sql, paths: string[]): Promise<void> {
  await sql.run('INSERT OR IGNORE INTO disposals SELECT value FROM json_each(?)', [JSON.stringify(paths)]);
}

async function unmarkForDisposal(sql: Sql, paths: string[]): Promise<void> {
  await sql.run('DELETE FROM disposals WHERE path IN (SELECT value FROM json_each(?))', [JSON.stringify(paths)]);
}

export async function listMarked(sql: Sql): Promise<string[]> {
  return (await sql.all<{ path: string }>('SELECT path FROM disposals')).map(({ path }) => path);
}

/** Removes those of `paths` that are marked. */
export async function dispose(sql: Sql, files: FileStore, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  const marked = new Set(await listMarked(sql));
  for (const path of new Set(paths)) if (marked.has(path)) await files.remove(path);
  await unmarkForDisposal(sql, paths);
}

/** Only at launch: while files are being moved in, they are marked too. */
export async function finishDisposals(sql: Sql, files: FileStore): Promise<void> {
  await dispose(sql, files, await listMarked(sql));
}

/** Moves staged files to their places. They stay only if the transaction that records them commits. */
export async function moveIn(
  database: Database,
  files: FileStore,
  moves: Move[],
  record: (sql: Sql) => Promise<void>,
): Promise<void> {
  const paths = moves.map(({ filePath }) => filePath);
  await markForDisposal(database, paths);
  try {
    for (const { stagedPath, filePath } of moves) await files.move(stagedPath, filePath);
    await database.transaction(async (sql) => {
      await record(sql);
      await unmarkForDisposal(sql, paths);
    });
  } catch (error) {
    await dispose(database, files, paths).catch(ignore);
    throw error;
  }
}
