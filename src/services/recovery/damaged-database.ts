import type { DocumentRecord } from '@/domain/document';
import { ignore } from '@/domain/ignore';
import type { FileStore } from '../contracts/file-store';
import type { DatabaseFile, SqlConnection } from '../library/database';
import { keepSalvage, readSalvage } from './salvage';

/** Left by a query that meets damage, for the next launch to act on. Checking every table at launch is too slow. */
const DAMAGE_NOTE = 'data/database-damaged';

// SQLite's own words. A full disk or a busy database is no damage, and must never cause a rebuild.
const DAMAGE = /malformed|not a database|unsupported file format/i;

async function isSound(connection: SqlConnection): Promise<boolean> {
  try {
    const tables = await connection.all("SELECT 1 FROM sqlite_master WHERE name = 'documents'");
    if (tables.length === 0) return true;
    const [{ quick_check: verdict }] = await connection.all<{ quick_check: string }>('PRAGMA quick_check(documents)');
    return verdict === 'ok';
  } catch (error) {
    if (DAMAGE.test(String(error))) return false;
    throw error;
  }
}

function notingDamage(connection: SqlConnection, files: FileStore): SqlConnection {
  async function note(error: unknown): Promise<never> {
    if (DAMAGE.test(String(error))) await files.appendBase64(DAMAGE_NOTE, '').catch(ignore);
    throw error;
  }
  return {
    close: connection.close,
    exec: (statements) => connection.exec(statements).catch(note),
    run: (statement, values) => connection.run(statement, values).catch(note),
    all: <Row>(...query: Parameters<SqlConnection['all']>) => connection.all<Row>(...query).catch(note),
  };
}

async function openSound(file: DatabaseFile, files: FileStore): Promise<SqlConnection> {
  const connection = await file.open();
  if ((await files.size(DAMAGE_NOTE)) === null && (await isSound(connection))) return connection;
  await keepSalvage(connection, files).finally(connection.close);
  await file.erase();
  await files.remove(DAMAGE_NOTE);
  return file.open();
}

/** Opens as `file` does, but puts an empty database in place of a damaged one, after saving what it can of that. */
export function replacingIfDamaged(
  file: DatabaseFile,
  files: FileStore,
  onSalvage: (records: DocumentRecord[]) => void,
): DatabaseFile {
  return {
    ...file,
    async open() {
      const connection = await openSound(file, files);
      const salvage = await readSalvage(files);
      if (salvage) onSalvage(salvage.documents);
      return notingDamage(connection, files);
    },
  };
}
