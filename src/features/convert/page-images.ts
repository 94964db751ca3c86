import { v4 as uuid } from 'uuid';
import { AppError, failingAs } from '@/domain/errors';
import { fileNameOf } from '@/domain/file-names';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import type { PageImageOptions } from '@/engine/convert/page-to-image';
import type { OpenDocument } from '@/services/documents/open-documents';
import type { Job, JobTools } from '@/services/jobs/job';
import { requireFreeSpace } from '@/services/storage/checks';
import { FOLDERS } from '@/services/storage/paths';

export interface PageImages {
  paths: string[];
  mimeType: string;
  sizeBytes: number;
  /** How many pages were too large for the chosen resolution. */
  reducedCount: number;
}

interface PageImagesRequest extends PageImageOptions {
  document: OpenDocument;
  pages: number[];
}

export const RESOLUTIONS = [72, 150, 300] as const;
export const FORMATS = ['jpg', 'png'] as const;

const PICKABLE_TYPES = { jpg: 'image/jpeg', png: 'image/png' };
const BYTES_BETWEEN_SPACE_CHECKS = 10 * MEGABYTE;

export function pageLimitAt(dpi: number): number {
  return dpi >= 300 ? LIMITS.pagesAt300Dpi : LIMITS.pdfPages;
}

/** Numbers are padded, so that the files sort in page order. */
function imageNameOf({ document: { record }, format }: PageImagesRequest, page: number): string {
  return fileNameOf(record.name, `-${String(page).padStart(String(record.pageCount).length, '0')}.${format}`);
}

async function writePages(
  job: Job,
  { files, engine }: JobTools,
  folder: string,
  request: PageImagesRequest,
): Promise<PageImages> {
  const { document, pages, format, dpi } = request;
  const { sessionId } = await job.run('openSession', { source: document.source });
  const made: PageImages = { paths: [], mimeType: PICKABLE_TYPES[format], sizeBytes: 0, reducedCount: 0 };
  let checkedBytes = 0;
  for (const page of pages) {
    job.beginPart(made.paths.length, pages.length);
    const { bytes, isReduced } = await job.run('pageToImage', { sessionId, page, format, dpi });
    made.sizeBytes += bytes.size;
    if (isReduced) made.reducedCount++;
    if (made.sizeBytes - checkedBytes > BYTES_BETWEEN_SPACE_CHECKS) {
      await requireFreeSpace(files, bytes.size);
      checkedBytes = made.sizeBytes;
    }
    const path = `${folder}/${imageNameOf(request, page)}`;
    await engine.downloadFile(bytes, path, { signal: job.signal });
    job.release(bytes);
    made.paths.push(path);
  }
  return made;
}

/** Draws one page at a time into the document's shared folder, which Protect and Delete erase. */
export async function makePageImages(job: Job, tools: JobTools, request: PageImagesRequest): Promise<PageImages> {
  const limit = pageLimitAt(request.dpi);
  if (request.pages.length > limit) throw new AppError('tooManyPages', { limit });
  const folder = `${FOLDERS.shared}/${request.document.record.id}/${uuid()}`;
  try {
    return await failingAs('storageFailed', () => writePages(job, tools, folder, request));
  } catch (error) {
    job.removeAfterwards(folder);
    throw error;
  }
}
