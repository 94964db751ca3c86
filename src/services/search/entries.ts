import { fold } from '@/domain/fold';
import type { IndexedPages } from '@/engine/text/search';
import type { Database, Sql } from '../library/database';
import { selectRecords } from '../library/records';

/** A revision whose text is not all in the index yet. */
export interface UnreadEntry {
  entryId: number;
  filePath: string;
  nextPage: number;
}

const SEARCHABLE = 'deletedAt IS NULL AND NOT needsPassword';
const BATCH_LENGTH = 100;
const MAX_ATTEMPTS = 3;

/** Gives entries to some of the documents that lack one. False once there are no more. */
export async function addEntries(sql: Sql): Promise<boolean> {
  const lacking = `WHERE ${SEARCHABLE} AND id NOT IN (SELECT documentId FROM searchEntries) ORDER BY updatedAt LIMIT ?`;
  const records = await selectRecords(sql, lacking, [BATCH_LENGTH]);
  if (records.length === 0) return false;
  const rows = records.map(({ filePath, title, author, keywords }) => [
    filePath,
    fold([title, author, ...keywords].join(' ')),
  ]);
  await sql.run(
    `INSERT INTO searchEntries (documentId, foldedDetails)
     SELECT documents.id, value ->> 1 FROM json_each(?) CROSS JOIN documents ON filePath = value ->> 0 WHERE ${SEARCHABLE}`,
    [JSON.stringify(rows)],
  );
  return true;
}

export async function newestUnread(sql: Sql, exceptIds: number[]): Promise<UnreadEntry | undefined> {
  const [entry] = await sql.all<UnreadEntry>(
    `SELECT entryId, filePath, nextPage FROM searchEntries CROSS JOIN documents ON id = documentId
     WHERE nextPage IS NOT NULL AND entryId NOT IN (SELECT value FROM json_each(?)) AND attempts < ?
     ORDER BY entryId DESC LIMIT 1`,
    [JSON.stringify(exceptIds), MAX_ATTEMPTS],
  );
  return entry;
}

export async function countAttempt(sql: Sql, { entryId }: UnreadEntry, change: 1 | -1): Promise<void> {
  await sql.run('UPDATE searchEntries SET attempts = attempts + ? WHERE entryId = ?', [change, entryId]);
}

/** False, with nothing written, if the document was replaced or deleted while its pages were being read. */
export function storePages(
  database: Database,
  { entryId }: UnreadEntry,
  { pages, nextPage }: IndexedPages,
): Promise<boolean> {
  return database.transaction(async (sql) => {
    const current = await sql.all('SELECT 1 FROM searchEntries WHERE entryId = ?', [entryId]);
    if (current.length === 0) return false;
    const insert = (table: string, field: 'key' | 'lines'): Promise<unknown> =>
      sql.run(`INSERT INTO ${table} SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)`, [
        entryId,
        JSON.stringify(pages.map((one) => [one.page, one[field]])),
      ]);
    await insert('searchKeys', 'key');
    await insert('searchLines', 'lines');
    // Earlier attempts are forgiven, since a long file may outlast several runs of the app.
    await sql.run('UPDATE searchEntries SET nextPage = ?, attempts = 1 WHERE entryId = ?', [nextPage, entryId]);
    return true;
  });
}
