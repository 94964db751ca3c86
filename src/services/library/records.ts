import type { DocumentOrder, DocumentRecord } from '@/domain/document';
import { fold } from '@/domain/fold';
import { mendName, numberedName } from '@/domain/names';
import type { Sql, SqlValue } from './database';

type Row = Record<keyof DocumentRecord | 'foldedName' | 'sortName', SqlValue>;

/** Each follows an index, and leaves no ties: pages of a list must not overlap. */
export const ORDER_CLAUSES: Record<DocumentOrder, string> = {
  date: 'updatedAt DESC, documents.rowid DESC',
  name: 'sortName, documents.rowid',
  size: 'sizeBytes DESC, documents.rowid DESC',
};

function toRecord({ foldedName, sortName, ...row }: Row): DocumentRecord {
  return {
    ...row,
    isEncrypted: Boolean(row.isEncrypted),
    needsPassword: Boolean(row.needsPassword),
    isSigned: Boolean(row.isSigned),
    isFavourite: Boolean(row.isFavourite),
    keywords: JSON.parse(String(row.keywords)),
  } as DocumentRecord;
}

function keysOf(name: string): Pick<Row, 'foldedName' | 'sortName'> {
  const foldedName = fold(name);
  // Padded numbers put "Part 2" before "Part 10".
  return { foldedName, sortName: foldedName.replace(/\d+/g, (digits) => digits.padStart(12, '0')) };
}

function toColumns(fields: Partial<DocumentRecord>): { names: string[]; values: SqlValue[] } {
  const columns = fields.name === undefined ? fields : { ...fields, ...keysOf(fields.name) };
  const values = Object.values(columns).map((value) => {
    if (Array.isArray(value)) return JSON.stringify(value);
    return typeof value === 'boolean' ? Number(value) : value;
  });
  return { names: Object.keys(columns), values };
}

/** `clauses` is the SQL after the table's name. */
export async function selectRecords(sql: Sql, clauses: string, values: SqlValue[] = []): Promise<DocumentRecord[]> {
  return (await sql.all<Row>(`SELECT documents.* FROM documents ${clauses}`, values)).map(toRecord);
}

export async function findRecord(sql: Sql, id: string): Promise<DocumentRecord | null> {
  return (await selectRecords(sql, 'WHERE id = ? AND deletedAt IS NULL', [id]))[0] ?? null;
}

export async function insertRecord(sql: Sql, record: DocumentRecord): Promise<void> {
  const { names, values } = toColumns(record);
  await sql.run(`INSERT INTO documents (${names.join()}) VALUES (${names.map(() => '?').join()})`, values);
}

export async function updateRecord(sql: Sql, id: string, changes: Partial<DocumentRecord>): Promise<void> {
  const { names, values } = toColumns(changes);
  await sql.run(`UPDATE documents SET ${names.map((name) => `${name} = ?`).join()} WHERE id = ?`, [...values, id]);
}

/** `wanted`, mended, and numbered if a document other than `id` has it in any letter case. */
export async function freeName(sql: Sql, wanted: string, id: string): Promise<string> {
  for (let copy = 1; ; copy++) {
    const name = numberedName(mendName(wanted), copy);
    const alike = await selectRecords(sql, 'WHERE deletedAt IS NULL AND foldedName = ? AND id != ?', [fold(name), id]);
    if (!alike.some((other) => other.name.toLowerCase() === name.toLowerCase())) return name;
  }
}
