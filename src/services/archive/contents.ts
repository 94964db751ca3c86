import { ARCHIVE_LIMIT_BYTES, ARCHIVE_NAMES, type FileDetails } from '@/domain/archive';
import { AppError, hasCode } from '@/domain/errors';
import { checkFileSize, MEGABYTE } from '@/domain/limits';
import type { ZipEntry } from '@/engine/archive/directory';
import type { BytesHandle } from '@/engine/host/protocol';
import type { FileStore } from '../contracts/file-store';
import type { Job } from '../jobs/job';
import { requireSize } from '../storage/checks';

export interface ArchivedFile extends ZipEntry {
  /** The last part of its path. */
  fileName: string;
  details: FileDetails;
}

export interface ArchiveContents {
  documents: ArchivedFile[];
  signatures: ArchivedFile[];
}

/** The record that ends a zip, and the longest comment that it can have. */
const TAIL_BYTES = 22 + 0xffff;
const LISTING_BYTES = 64 * MEGABYTE;
const HEADER_ALLOWANCE = MEGABYTE;

/** The input of the engine's unpack operations. */
export async function uploadEntry(
  job: Job,
  location: string,
  entry: ZipEntry,
  limitBytes: number,
): Promise<{ entry: ZipEntry; bytes: BytesHandle }> {
  checkFileSize(entry.sizeBytes, limitBytes);
  const length = Math.min(entry.span.length, entry.sizeBytes + HEADER_ALLOWANCE);
  return { entry, bytes: await job.uploadRange(location, { ...entry.span, length }) };
}

async function readEntries(files: FileStore, job: Job, location: string): Promise<ZipEntry[]> {
  const sizeBytes = await requireSize(files, location);
  checkFileSize(sizeBytes, ARCHIVE_LIMIT_BYTES);
  const length = Math.min(sizeBytes, TAIL_BYTES);
  const tail = await job.uploadRange(location, { start: sizeBytes - length, length });
  const span = await job.run('locateZipDirectory', { tail, sizeBytes });
  if (span.length > LISTING_BYTES) throw new AppError('damagedArchive');
  const entries = await job.run('listZipEntries', {
    directory: await job.uploadRange(location, span),
    start: span.start,
  });
  return entries.filter(({ path }) => !path.startsWith('__MACOSX/'));
}

/** The files matter more than their details, so they come back even if the manifest is missing or damaged. */
async function readDetails(job: Job, location: string, entries: ZipEntry[]): Promise<Map<string, FileDetails>> {
  const manifest = entries.find(({ path }) => `/${path}`.endsWith(`/${ARCHIVE_NAMES.manifest}`));
  if (!manifest) return new Map();
  const folder = manifest.path.slice(0, -ARCHIVE_NAMES.manifest.length);
  try {
    const listed = await job.run('unpackManifest', await uploadEntry(job, location, manifest, LISTING_BYTES));
    return new Map(listed.map(([path, details]) => [folder + path, details]));
  } catch (error) {
    if (hasCode(error, 'damagedArchive', 'emptyFile', 'fileTooLarge')) return new Map();
    throw error;
  }
}

/** The zip's own directory says what is in it. A path there only ever gives a name, never a place to write. */
export async function readContents(files: FileStore, job: Job, location: string): Promise<ArchiveContents> {
  const entries = await readEntries(files, job, location);
  const details = await readDetails(job, location, entries);
  const contents: ArchiveContents = { documents: [], signatures: [] };
  for (const entry of entries) {
    const [fileName, folder] = entry.path.split('/').reverse();
    const file = { ...entry, fileName, details: details.get(entry.path) ?? {} };
    if (/\.pdf$/i.test(fileName)) contents.documents.push(file);
    if (/\.png$/i.test(fileName) && folder === ARCHIVE_NAMES.signatures) contents.signatures.push(file);
  }
  if (contents.documents.length + contents.signatures.length === 0) throw new AppError('damagedArchive');
  return contents;
}
