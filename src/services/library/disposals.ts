import type { FileStore } from '../contracts/file-store';
import type { Sql } from './database';

// A stored file is deleted only after the database has listed it here. So a crash can leave a file that is still to
// go, and the next launch finishes the work, but nothing is ever deleted merely for lack of a record.

export async function markForDisposal(sql: Sql, paths: string[]): Promise<void> {
  await sql.run('INSERT OR IGNORE INTO disposals SELECT value FROM json_each(?)', [JSON.stringify(paths)]);
}

export async function unmarkForDisposal(sql: Sql, paths: string[]): Promise<void> {
  await sql.run('DELETE FROM disposals WHERE path IN (SELECT value FROM json_each(?))', [JSON.stringify(paths)]);
}

export async function dispose(sql: Sql, files: FileStore, markedPaths: string[]): Promise<void> {
  if (markedPaths.length === 0) return;
  for (const path of markedPaths) await files.remove(path);
  await unmarkForDisposal(sql, markedPaths);
}

/** Only at launch: while a commit runs, its new files are marked too. */
export async function finishDisposals(sql: Sql, files: FileStore): Promise<void> {
  const marked = await sql.all<{ path: string }>('SELECT path FROM disposals');
  await dispose(
    sql,
    files,
    marked.map(({ path }) => path),
  );
}
