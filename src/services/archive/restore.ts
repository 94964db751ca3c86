import { inBatches } from '@/domain/batches';
import { hasCode, type Failure } from '@/domain/errors';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import { withoutExtension } from '@/domain/names';
import { INKS } from '@/domain/signature';
import { refusalOf } from '../documents/import-pdfs';
import type { Job, JobOutput } from '../jobs/job';
import type { Runtime } from '../runtime';
import { addSignature, listSignatures } from '../signatures/store';
import { readContents, uploadEntry, type ArchivedFile } from './contents';
import { documentTwins, twinsAmong, type ClaimTwin } from './twins';

/** Counted as the work goes, so that it is right even if that stops halfway. */
export interface Tally {
  documents: number;
  signatures: number;
  alreadyHere: number;
  /** Each names its file. */
  refusals: Failure[];
}

interface Restoring {
  runtime: Runtime;
  job: Job;
  location: string;
  tally: Tally;
  /** Of the documents that this import has taken from its zips so far. */
  restoredIds: Set<string>;
}

const ONE_COMMIT = { bytes: 8 * MEGABYTE, count: 50 };
const SIGNATURE_BYTES = 10 * MEGABYTE;

async function withoutTwins(
  files: ArchivedFile[],
  claimTwin: ClaimTwin<unknown>,
  { job, tally }: Restoring,
): Promise<ArchivedFile[]> {
  const fresh: ArchivedFile[] = [];
  for (const [index, file] of files.entries()) {
    job.beginPart(index - fresh.length, files.length);
    if (await claimTwin(file.sizeBytes, async () => file.checksum)) tally.alreadyHere++;
    else fresh.push(file);
  }
  return fresh;
}

/** A fault in one file refuses that file. One that the next would meet too ends the import. */
function refuse(tally: Tally, { fileName }: ArchivedFile, error: unknown): [] {
  if (hasCode(error, 'cancelled', 'engineStopped', 'engineUnavailable', 'storageFailed', 'fileMissing')) throw error;
  tally.refusals.push(refusalOf(fileName, error));
  return [];
}

async function unpackDocument({ job, location }: Restoring, file: ArchivedFile): Promise<JobOutput> {
  const { name = withoutExtension(file.fileName), source = 'import', stamp, ...rest } = file.details;
  const { pageCount = 0, lastPage = 1, strokeColor, ...history } = rest;
  const packed = await uploadEntry(job, location, file, LIMITS.pdfBytes);
  try {
    const pdf = await job.run('unpackPdf', { ...packed, pageCount });
    return {
      pdf,
      name,
      source,
      stamp,
      restored: { ...history, lastPage: lastPage > pdf.facts.pageCount ? 1 : lastPage },
    };
  } finally {
    job.release(packed.bytes);
  }
}

/** Copies have the same bytes, and only their dates of creation tell which of them the library has. */
async function missingDocuments(restoring: Restoring, files: ArchivedFile[]): Promise<ArchivedFile[]> {
  const { runtime, job, restoredIds } = restoring;
  const archivedDates = new Set(files.map(({ details }) => details.createdAt));
  const stored = (await runtime.library.list({ order: 'date' })).filter(
    ({ id, createdAt }) => !restoredIds.has(id) || archivedDates.has(createdAt),
  );
  const storedDates = new Set<string | undefined>(stored.map(({ createdAt }) => createdAt));
  const rank = ({ details }: ArchivedFile): number => (storedDates.has(details.createdAt) ? 0 : 1);
  const likeliestFirst = [...files].sort((a, b) => rank(a) - rank(b));
  return withoutTwins(likeliestFirst, documentTwins(job, stored), restoring);
}

async function restoreDocuments(restoring: Restoring, files: ArchivedFile[]): Promise<void> {
  const { job, tally, restoredIds } = restoring;
  const missing = await missingDocuments(restoring, files);
  let doneCount = files.length - missing.length;
  for (const batch of inBatches(missing, ONE_COMMIT)) {
    job.beginPart(doneCount / batch.length, files.length / batch.length);
    doneCount += batch.length;
    const unpacking = batch.map((file) =>
      unpackDocument(restoring, file).catch((error: unknown) => refuse(tally, file, error)),
    );
    const outputs = (await Promise.all(unpacking)).flat();
    for (const { id } of await job.save(outputs)) restoredIds.add(id);
    tally.documents += outputs.length;
    outputs.forEach(({ pdf }) => job.release(pdf.bytes));
  }
}

async function restoreSignature({ runtime, job, location, tally }: Restoring, file: ArchivedFile): Promise<void> {
  const { strokeColor = INKS.black, createdAt } = file.details;
  const png = await job.run('unpackPng', await uploadEntry(job, location, file, SIGNATURE_BYTES));
  await addSignature(runtime, await job.stage(png), { strokeColor, createdAt });
  tally.signatures++;
}

async function restoreSignatures(restoring: Restoring, files: ArchivedFile[]): Promise<void> {
  const { runtime, job, tally } = restoring;
  const stored = (await listSignatures(runtime)).map(async ({ pngPath }) => ({
    location: pngPath,
    sizeBytes: (await runtime.files.size(pngPath)) ?? 0,
  }));
  for (const file of await withoutTwins(files, twinsAmong(job, await Promise.all(stored)), restoring)) {
    await restoreSignature(restoring, file).catch((error: unknown) => refuse(tally, file, error));
  }
}

/** Adds what the zip at `location` holds and the library lacks. It asks for no password, and replaces nothing. */
export async function restoreArchive(restoring: Restoring): Promise<void> {
  const { runtime, job, location } = restoring;
  // Reading the list of files takes the first hundredth of the bar.
  job.beginPart(0, 100);
  const { documents, signatures } = await readContents(runtime.files, job, location);
  await restoreDocuments(restoring, documents);
  await restoreSignatures(restoring, signatures);
}
