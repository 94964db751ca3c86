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
}

const ONE_COMMIT = { bytes: 8 * MEGABYTE, count: 50 };
const SIGNATURE_BYTES = 10 * MEGABYTE;

async function withoutTwins(
  files: ArchivedFile[],
  claimTwin: ClaimTwin<unknown>,
  tally: Tally,
): Promise<ArchivedFile[]> {
  const fresh: ArchivedFile[] = [];
  for (const file of files) {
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

async function restoreDocuments(restoring: Restoring, files: ArchivedFile[]): Promise<void> {
  const { runtime, job, tally } = restoring;
  const claimTwin = await documentTwins(job, runtime.library);
  const batches = inBatches(files, ONE_COMMIT);
  for (const [index, batch] of batches.entries()) {
    job.beginPart(index, batches.length);
    const unpacking = (await withoutTwins(batch, claimTwin, tally)).map((file) =>
      unpackDocument(restoring, file).catch((error: unknown) => refuse(tally, file, error)),
    );
    const outputs = (await Promise.all(unpacking)).flat();
    if (outputs.length > 0) tally.documents += (await job.save(outputs)).length;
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
  for (const file of await withoutTwins(files, twinsAmong(job, await Promise.all(stored)), tally)) {
    await restoreSignature(restoring, file).catch((error: unknown) => refuse(tally, file, error));
  }
}

/** Adds what the zip at `location` holds and the library lacks. It asks for no password, and replaces nothing. */
export async function restoreArchive(runtime: Runtime, job: Job, location: string, tally: Tally): Promise<void> {
  // Reading the list of files takes the first hundredth of the bar.
  job.beginPart(0, 100);
  const { documents, signatures } = await readContents(runtime.files, job, location);
  await restoreDocuments({ runtime, job, location, tally }, documents);
  await restoreSignatures({ runtime, job, location, tally }, signatures);
}
