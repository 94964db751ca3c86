import type { DocumentRecord } from '@/domain/document';
import { ignore } from '@/domain/ignore';
import type { ScanPage } from '@/domain/scan';
import { layOutSheets } from '@/domain/scan-layout';
import type { Remote } from '@/engine/host/protocol';
import type { ScanImage } from '@/engine/scan/write-scan';
import type { Job } from '../jobs/job';
import type { Finish } from './darkroom';
import type { Scanner } from './scanner';

async function imageOf(job: Job, scanner: Scanner, page: ScanPage, finish: Finish): Promise<Remote<ScanImage>> {
  const jpeg = await job.uploadBase64((await scanner.picture(page, finish, 'print')).base64);
  if (page.filter !== 'bw') return { jpeg };
  return job.run('packBilevel', { image: jpeg }).finally(() => job.release(jpeg));
}

/** Writes the scan in progress as one PDF, and ends it. If that fails, the scan stays as it was. */
export async function saveScan(job: Job, scanner: Scanner, name: string, finish: Finish): Promise<DocumentRecord[]> {
  const { mode, pages } = await scanner.settled();
  const images: Remote<ScanImage>[] = [];
  for (const page of pages) {
    job.beginPart(images.length, pages.length);
    images.push(await imageOf(job, scanner, page, finish));
  }
  const pdf = await job.run('writeScan', { sheets: layOutSheets(pages, images, finish.pageSize) });
  await scanner.noteSaving(pdf.bytes.size);
  const documents = await job.save([{ pdf, name, source: mode === 'idCard' ? 'idScan' : 'scan' }]);
  await scanner.clear(mode).catch(ignore);
  return documents;
}
