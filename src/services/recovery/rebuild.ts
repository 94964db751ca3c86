import { NO_METADATA, type DocumentRecord, type PdfFacts } from '@/domain/document';
import { hasCode } from '@/domain/errors';
import type { ReportProgress } from '@/engine/types';
import type { Engine } from '../engine/client';
import type { JobTools } from '../jobs/job';
import { addRecord } from '../library/commit';
import { dispose, listMarked, markForDisposal } from '../library/disposals';
import { insertRecord, updateRecord } from '../library/records';
import { requireSize } from '../storage/checks';
import { cacheFoldersOf, FOLDERS, parseDocumentPath } from '../storage/paths';
import { finishSalvage } from './salvage';

export interface RebuildOptions {
  /** For a document whose name went with the database, and that has no title. */
  fallbackName: string;
  onProgress?: ReportProgress;
}

/** A document whose latest file has no record. */
interface Stray {
  id: string;
  filePath: string;
  olderPaths: string[];
}

async function findStrays({ files, library: { database } }: JobTools): Promise<Stray[]> {
  const [names, marked, [{ recorded }]] = await Promise.all([
    files.list(FOLDERS.documents),
    listMarked(database),
    // One value crosses from SQLite much faster than thousands of rows.
    database.all<{ recorded: string | null }>('SELECT group_concat(filePath) AS recorded FROM documents'),
  ]);
  const known = new Set(recorded?.split(','));
  const paths = names.map((name) => `${FOLDERS.documents}/${name}`).filter((path) => !marked.includes(path));
  if (paths.every((path) => known.has(path))) return [];

  const revisions = paths.flatMap((filePath) => {
    const parsed = parseDocumentPath(filePath);
    return parsed ? [{ ...parsed, filePath }] : [];
  });
  const latest = new Map<string, Stray>();
  for (const { id, filePath } of revisions.sort((a, b) => b.revision - a.revision)) {
    const newer = latest.get(id);
    if (newer) newer.olderPaths.push(filePath);
    else latest.set(id, { id, filePath, olderPaths: [] });
  }
  return [...latest.values()].filter(({ filePath }) => !known.has(filePath));
}

/** A file that does not open is listed all the same, with no pages until it does. */
async function readFacts(engine: Engine, filePath: string): Promise<PdfFacts> {
  try {
    const bytes = await engine.uploadFile(filePath);
    return await engine.run('inspectPdf', { source: { bytes } }).finally(() => engine.release(bytes));
  } catch (error) {
    const needsPassword = hasCode(error, 'passwordRequired');
    return { pageCount: 0, isEncrypted: needsPassword, needsPassword, isSigned: false, ...NO_METADATA };
  }
}

async function adopt(
  tools: JobTools,
  { id, filePath, olderPaths }: Stray,
  fallbackName: string,
  salvaged?: DocumentRecord,
): Promise<void> {
  const {
    files,
    engine,
    library: { database },
  } = tools;
  const facts = salvaged?.filePath === filePath ? salvaged : await readFacts(engine, filePath);
  const revision = { ...facts, filePath, sizeBytes: await requireSize(files, filePath) };
  // An older revision may be the plain original of a protected file. It goes, unless the latest one is unreadable.
  const superseded = facts.pageCount > 0 || facts.needsPassword ? [...olderPaths, ...cacheFoldersOf(id)] : [];
  await database.transaction(async (sql) => {
    const hasRecord = (await sql.all('SELECT 1 FROM documents WHERE id = ?', [id])).length > 0;
    if (hasRecord) await updateRecord(sql, id, revision);
    else if (salvaged) await insertRecord(sql, { ...salvaged, ...revision });
    else await addRecord(sql, { ...revision, id }, { name: facts.title.trim() || fallbackName, source: 'import' });
    await markForDisposal(sql, superseded);
  });
  await dispose(database, files, superseded);
}

/** Gives a record to every document file that has none. Each launch goes on from where a crash stopped the last. */
export async function rebuildRecords(
  tools: JobTools,
  salvaged: DocumentRecord[],
  { fallbackName, onProgress }: RebuildOptions,
): Promise<void> {
  const { database } = tools.library;
  const [strays, [{ count }]] = await Promise.all([
    findStrays(tools),
    database.all<{ count: number }>('SELECT count(*) AS count FROM documents'),
  ]);
  const salvagedById = new Map(salvaged.map((record) => [record.id, record]));
  for (const [index, stray] of strays.entries()) {
    onProgress?.(index / strays.length);
    await adopt(tools, stray, `${fallbackName} ${count + index + 1}`, salvagedById.get(stray.id));
  }
  await finishSalvage(database, tools.files);
}
