import type { PickedFile } from '@/domain/routes';
import { restoreArchive, type Tally } from '../archive/restore';
import type { FileStore } from '../contracts/file-store';
import type { Job } from '../jobs/job';
import type { Runtime } from '../runtime';
import { importPdfs, refusalOf } from './import-pdfs';

type FileKind = 'pdf' | 'archive' | 'image' | 'text';

export type SortedFiles = Record<FileKind, PickedFile[]>;

/** A file's first three bytes, in base64. */
const KIND_BY_START = new Map<string, FileKind>([
  ['JVBE', 'pdf'],
  ['/9j/', 'image'],
  ['iVBO', 'image'],
]);

function kindByName(name: string): FileKind {
  if (/\.txt$/i.test(name)) return 'text';
  if (/\.zip$/i.test(name)) return 'archive';
  // Images to PDF refuses the types that it cannot use, and says which it can.
  return /\.(jpe?g|png|gif|webp|hei[cf]|avif|tiff?|bmp)$/i.test(name) ? 'image' : 'pdf';
}

/** By content where that tells, else by name. What is neither is tried as a PDF, and so refused with its cause. */
export async function sortByKind(files: FileStore, picked: PickedFile[]): Promise<SortedFiles> {
  const sorted: SortedFiles = { pdf: [], archive: [], image: [], text: [] };
  for (const file of picked) {
    const start = await files.readBase64(file.uri, 0, 3).catch(() => '');
    sorted[KIND_BY_START.get(start) ?? kindByName(file.name)].push(file);
  }
  return sorted;
}

/** `job`, with all of its parts squeezed into one. */
function partOf(job: Job, part: number, partCount: number): Job {
  return { ...job, beginPart: (index, count) => job.beginPart(part * count + index, partCount * count) };
}

/** Stores the PDFs, and takes back what the archives hold. */
export async function importFiles(runtime: Runtime, job: Job, { pdf, archive }: SortedFiles): Promise<Tally> {
  const partsForPdfs = Math.min(pdf.length, 1);
  const partCount = partsForPdfs + archive.length;
  archive.forEach(({ uri }) => job.removeAfterwards(uri));
  const { documents, refusals } = await importPdfs(partOf(job, 0, partCount), pdf);
  const tally: Tally = { documents: documents.length, signatures: 0, alreadyHere: 0, refusals };
  const restoredIds = new Set<string>();
  for (const [index, { uri, name }] of archive.entries()) {
    const part = partOf(job, partsForPdfs + index, partCount);
    try {
      await restoreArchive({ runtime, job: part, location: uri, tally, restoredIds });
    } catch (error) {
      refusals.push(refusalOf(name, error));
    }
  }
  return tally;
}
