import pLimit from 'p-limit';
import { ignore } from '@/domain/ignore';
import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

export interface Sql {
  run(statement: string, values?: SqlValue[]): Promise<unknown>;
  all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  exec(statements: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<SqlConnection>;
  erase(): Promise<void>;
}

export interface Database extends Sql {
  /** `work` must use the `sql` that it is handed: the database's own calls wait for it to end. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
}

// Deleted rows are overwritten, and no write-ahead log keeps old copies of them.
const SETTINGS = 'PRAGMA journal_mode = DELETE; PRAGMA secure_delete = ON; PRAGMA foreign_keys = ON;';

async function inTransaction<T>(connection: SqlConnection, work: (sql: Sql) => Promise<T>): Promise<T> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors, a full disk among them, SQLite has rolled back already.
    await connection.exec('ROLLBACK').catch(ignore);
    throw error;
  }
}

async function migrate(connection: SqlConnection): Promise<void> {
  const [{ user_version: version }] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  if (version >= MIGRATIONS.length) return;
  const statements = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length};`];
  await inTransaction(connection, () => connection.exec(statements.join('\n')));
}

export async function openDatabase(file: DatabaseFile): Promise<Database> {
  const connection = await file.open();
  await connection.exec(SETTINGS);
  await migrate(connection);
  // One at a time, so that nothing reads or joins a transaction that may yet roll back.
  const inTurn = pLimit(1);
  return {
    run: (statement, values) => inTurn(() => connection.run(statement, values)),
    all: (statement, values) => inTurn(() => connection.all(statement, values)),
    transaction: (work) => inTurn(() => inTransaction(connection, work)),
  };
}
