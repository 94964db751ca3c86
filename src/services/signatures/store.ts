import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { failingAs } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import { INKS, type Signature } from '@/domain/signature';
import type { Sql } from '../library/database';
import { dispose, markForDisposal, moveIn } from '../library/disposals';
import type { Runtime } from '../runtime';
import { requireFreeSpace } from '../storage/checks';
import { newStagingPath } from '../storage/paths';

type Storage = Pick<Runtime, 'files' | 'library'>;

const FOLDER = 'data/signatures';

// One at a time, so that a listing never adopts the file of a signature that is being added or removed.
const queue = pLimit(1);

function inTurn<T>(work: () => Promise<T>): Promise<T> {
  return queue(() => failingAs('storageFailed', work));
}

function recordOf(id: string, strokeColor: string, createdAt: string = new Date().toISOString()): Signature {
  return { id, pngPath: `${FOLDER}/${id}.png`, strokeColor, createdAt };
}

async function insert(sql: Sql, { id, pngPath, strokeColor, createdAt }: Signature): Promise<void> {
  await sql.run('INSERT INTO signatures VALUES (?, ?, ?, ?)', [id, pngPath, strokeColor, createdAt]);
}

async function adoptStrays({ files, library: { database } }: Storage): Promise<void> {
  const known = await database.all<{ path: string }>('SELECT path FROM disposals UNION SELECT pngPath FROM signatures');
  for (const name of (await files.list(FOLDER)).filter((each) => each.endsWith('.png'))) {
    const found = recordOf(name.slice(0, -'.png'.length), INKS.black);
    if (!known.some(({ path }) => path === found.pngPath)) await insert(database, found);
  }
}

/** Newest first. A PNG that has lost its record is given a new one. */
export function listSignatures(storage: Storage): Promise<Signature[]> {
  return inTurn(async () => {
    await adoptStrays(storage);
    return storage.library.database.all<Signature>('SELECT * FROM signatures ORDER BY createdAt DESC, rowid DESC');
  });
}

/** Moves a whole PNG out of the staging folder. `createdAt` is for one that comes back from an export. */
export function addSignature(
  { files, library: { database } }: Storage,
  stagedPath: string,
  { strokeColor, createdAt }: { strokeColor: string; createdAt?: string },
): Promise<Signature> {
  return inTurn(async () => {
    const signature = recordOf(uuid(), strokeColor, createdAt);
    await moveIn(database, files, [{ stagedPath, filePath: signature.pngPath }], (sql) => insert(sql, signature));
    return signature;
  });
}

export function addDrawnSignature(
  storage: Storage,
  { pngBase64, strokeColor }: { pngBase64: string; strokeColor: string },
): Promise<Signature> {
  const { files } = storage;
  const stagedPath = newStagingPath();
  return failingAs('storageFailed', async () => {
    await requireFreeSpace(files);
    await files.appendBase64(stagedPath, pngBase64);
    return addSignature(storage, stagedPath, { strokeColor });
  }).finally(() => files.remove(stagedPath).catch(ignore));
}

export function removeSignature({ files, library: { database } }: Storage, { id, pngPath }: Signature): Promise<void> {
  return inTurn(async () => {
    await database.transaction(async (sql) => {
      await sql.run('DELETE FROM signatures WHERE id = ?', [id]);
      await markForDisposal(sql, [pngPath]);
    });
    await dispose(database, files, [pngPath]).catch(ignore);
  });
}
