import type { DocumentRecord } from '@/domain/document';
import type { Signature } from '@/domain/signature';
import type { FileStore } from '../contracts/file-store';
import type { Sql } from '../library/database';
import { selectRecords } from '../library/records';
import { readJson, writeJson } from '../storage/json-file';

/** What could be read from a damaged database. It waits in a file, so that a crash in the rebuild loses none of it. */
interface Salvage {
  documents: DocumentRecord[];
  signatures: Signature[];
}

const SALVAGE_PATH = 'data/salvage.json';

/** A damaged table may claim any number of rows. */
const MAX_ROWS = 20_000;

const none = (): [] => [];

/** One damaged page fails a query for the whole table, but not those for the rows on its other pages. */
async function readRowByRow(sql: Sql): Promise<DocumentRecord[]> {
  const [{ last }] = await sql.all<{ last: number }>('SELECT max(rowid) AS last FROM documents');
  const records: DocumentRecord[] = [];
  for (let row = 1; row <= Math.min(last, MAX_ROWS); row++) {
    records.push(...(await selectRecords(sql, 'WHERE rowid = ?', [row]).catch(none)));
  }
  return records;
}

/** A garbled row would fail every rebuild that tried to store it. */
function isStorable({ name, keywords, deletedAt, ...rest }: DocumentRecord): boolean {
  const values = [deletedAt ?? '', ...Object.values(rest)];
  return typeof name === 'string' && Array.isArray(keywords) && values.every((value) => typeof value !== 'object');
}

export async function keepSalvage(damaged: Sql, files: FileStore): Promise<void> {
  // That of an unfinished rebuild holds all that this database does.
  if ((await files.size(SALVAGE_PATH)) !== null) return;
  const documents = await selectRecords(damaged, 'NOT INDEXED').catch(() => readRowByRow(damaged).catch(none));
  const signatures = await damaged.all<Signature>('SELECT * FROM signatures NOT INDEXED').catch(none);
  await writeJson(files, SALVAGE_PATH, { documents: documents.filter(isStorable), signatures });
}

/** Null unless a rebuild is under way. */
export async function readSalvage(files: FileStore): Promise<Salvage | null> {
  if ((await files.size(SALVAGE_PATH)) === null) return null;
  return readJson<Salvage>(files, SALVAGE_PATH).catch(() => ({ documents: [], signatures: [] }));
}

/** For when every document has its record again. */
export async function finishSalvage(sql: Sql, files: FileStore): Promise<void> {
  const salvage = await readSalvage(files);
  if (!salvage) return;
  for (const { id, pngPath, strokeColor, createdAt } of salvage.signatures) {
    const values = [id, pngPath, strokeColor, createdAt].map(String);
    if (await files.size(String(pngPath)))
      await sql.run('INSERT OR IGNORE INTO signatures VALUES (?, ?, ?, ?)', values);
  }
  await files.remove(SALVAGE_PATH);
}
