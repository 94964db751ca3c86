import { format } from 'date-fns';
import { ARCHIVE_NAMES, type FileDetails } from '@/domain/archive';
import { inBatches } from '@/domain/batches';
import { failingAs, hasCode, toFailure, type Failure } from '@/domain/errors';
import { fileNameOf } from '@/domain/file-names';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import type { BytesHandle, OperationInput } from '@/engine/host/protocol';
import type { Job } from '../jobs/job';
import type { Runtime } from '../runtime';
import { listSignatures } from '../signatures/store';
import { requireFreeSpace, requireSize } from '../storage/checks';
import { FOLDERS, newStagingPath } from '../storage/paths';

export interface Export {
  /** One zip, unless the library is too large for one. Each is whole by itself. */
  paths: string[];
  sizeBytes: number;
  /** Files that could not be read, each by its name. */
  leftOut: Failure[];
}

interface Item {
  location: string;
  /** In the zip. */
  path: string;
  sizeBytes: number;
  details: FileDetails;
}

type Loaded = OperationInput<'addToArchive'>['files'];

/** Leaves room for headers under the limit on an archive's size, and needs no Zip64. */
const ONE_ZIP = { bytes: 2000 * MEGABYTE, count: 50_000 };
const ONE_STEP = { bytes: 4 * MEGABYTE, count: 32 };

async function listItems(runtime: Runtime): Promise<Item[]> {
  const taken = new Set<string>();
  function freePath(folder: string, name: string, extension: string): string {
    for (let copy = 1; ; copy++) {
      const path = `${folder}/${fileNameOf(name, copy === 1 ? extension : ` (${copy})${extension}`)}`;
      if (taken.has(path.toLowerCase())) continue;
      taken.add(path.toLowerCase());
      return path;
    }
  }

  const items: Item[] = [];
  for (const { filePath, sizeBytes, ...record } of await runtime.library.list({ order: 'name' })) {
    const { name, createdAt, updatedAt, stamp, source, isFavourite, lastPage, pageCount } = record;
    const details = { name, createdAt, updatedAt, stamp, source, isFavourite, lastPage, pageCount };
    items.push({ location: filePath, path: freePath(ARCHIVE_NAMES.documents, name, '.pdf'), sizeBytes, details });
  }
  for (const { pngPath, strokeColor, createdAt } of await listSignatures(runtime)) {
    const path = freePath(ARCHIVE_NAMES.signatures, 'Signature', '.png');
    const sizeBytes = (await runtime.files.size(pngPath)) ?? 0;
    items.push({ location: pngPath, path, sizeBytes, details: { strokeColor, createdAt } });
  }
  return items;
}

/** One unreadable file must not keep the user from saving all the others. */
async function load(job: Job, items: Item[], leftOut: Failure[]): Promise<Loaded> {
  const loading = items.map(async ({ location, path, details }): Promise<Loaded> => {
    try {
      return [{ path, details, bytes: await job.uploadFile(location, ONE_ZIP.bytes) }];
    } catch (error) {
      if (!hasCode(error, 'fileMissing', 'emptyFile')) throw error;
      leftOut.push({ ...toFailure(error), details: { name: details.name ?? path } });
      return [];
    }
  });
  return (await Promise.all(loading)).flat();
}

/** Gives the path of a staging file. */
async function writeZip(
  { engine }: Runtime,
  job: Job,
  steps: Item[][],
  loadStep: (step: Item[]) => Promise<Loaded>,
): Promise<string> {
  const path = newStagingPath();
  job.removeAfterwards(path);
  async function append(piece: BytesHandle): Promise<void> {
    await engine.downloadFile(piece, path, { signal: job.signal });
    job.release(piece);
  }
  const archiveId = await job.run('startArchive', null);
  for (const step of steps) {
    const files = await loadStep(step);
    const piece = await job.run('addToArchive', { archiveId, files });
    files.forEach(({ bytes }) => job.release(bytes));
    await append(piece);
  }
  await append(await job.run('finishArchive', { archiveId }));
  return path;
}

async function publish({ files }: Runtime, stagedPaths: string[]): Promise<Omit<Export, 'leftOut'>> {
  const name = `${FOLDERS.exported}/Quirelock ${format(new Date(), 'yyyy-MM-dd')}`;
  const paths = stagedPaths.map((_, index) => (stagedPaths.length > 1 ? `${name} (${index + 1}).zip` : `${name}.zip`));
  let sizeBytes = 0;
  for (const [index, stagedPath] of stagedPaths.entries()) {
    sizeBytes += await requireSize(files, stagedPath);
    await files.move(stagedPath, paths[index]);
  }
  return { paths, sizeBytes };
}

/** Zips every document and signature, as stored. Only one large file, or a few small ones, are in memory at a time. */
export function exportAll(runtime: Runtime, job: Job, oneZip = ONE_ZIP): Promise<Export> {
  return failingAs('storageFailed', async () => {
    const items = await listItems(runtime);
    const totalBytes = items.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    await runtime.files.remove(FOLDERS.exported);
    await requireFreeSpace(runtime.files, totalBytes + LIMITS.minFreeBytes);

    const zips = inBatches(items, oneZip).map((zip) => inBatches(zip, ONE_STEP));
    const allSteps = zips.flat();
    const leftOut: Failure[] = [];
    function loadStep(step: Item[]): Promise<Loaded> {
      job.beginPart(allSteps.indexOf(step), allSteps.length);
      return load(job, step, leftOut);
    }
    const stagedPaths: string[] = [];
    for (const steps of zips) stagedPaths.push(await writeZip(runtime, job, steps, loadStep));
    return { ...(await publish(runtime, stagedPaths)), leftOut };
  });
}
