import type { DocumentRecord } from '@/domain/document';
import { AppError, failingAs } from '@/domain/errors';
import type { IncomingFile } from '@/domain/incoming-file';
import { checkFileSize, LIMITS } from '@/domain/limits';
import { checksumAt, documentTwins } from '../archive/twins';
import type { Job } from '../jobs/job';
import type { Runtime } from '../runtime';
import { requireFreeSpace, requireSize } from '../storage/checks';
import { newStagingPath } from '../storage/paths';
import { importPdfs } from './import-pdfs';

/** Another app's file cannot be read in ranges, and must never be deleted, so the work is done on a copy. */
async function takeCopy({ files }: Runtime, job: Job, { uri, isCopy }: IncomingFile): Promise<string> {
  const copy = isCopy ? uri : newStagingPath();
  job.removeAfterwards(copy);
  if (isCopy) return copy;
  // A sender that streams its file reports no size.
  const reportedBytes = await files.size(uri);
  if (reportedBytes) checkFileSize(reportedBytes, LIMITS.pdfBytes);
  await files.copy(uri, copy).catch(async (error: unknown) => {
    // A full disk is no fault of the file.
    await requireFreeSpace(files, reportedBytes ?? 0);
    throw error;
  });
  return copy;
}

/** Imports a PDF that another app handed over. One that was opened this way before is found, not added again. */
export async function receiveFile(runtime: Runtime, job: Job, file: IncomingFile): Promise<DocumentRecord> {
  const uri = await failingAs('fileMissing', () => takeCopy(runtime, job, file));
  const claimTwin = documentTwins(job, await runtime.library.list({ order: 'date' }));
  const twin = await claimTwin(await requireSize(runtime.files, uri), () => checksumAt(job, uri));
  if (twin) return twin;
  const { documents, refusals } = await importPdfs(job, [{ uri, name: file.name }]);
  if (refusals.length > 0) throw new AppError(refusals[0].code, refusals[0].details);
  return documents[0];
}
