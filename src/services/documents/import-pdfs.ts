import type { DocumentRecord } from '@/domain/document';
import { AppError, hasCode, toFailure, type Failure } from '@/domain/errors';
import { withoutExtension } from '@/domain/names';
import type { PickedFile } from '@/domain/routes';
import type { Job } from '../jobs/job';
import { withPassword } from './password-prompt';

export interface ImportOutcome {
  documents: DocumentRecord[];
  /** Each names its file. */
  refusals: Failure[];
}

/** Names the file at fault. Cancel is no fault of a file, so it is thrown on. */
export function refusalOf(name: string, error: unknown): Failure {
  if (hasCode(error, 'cancelled')) throw error;
  const { code, details } = toFailure(error);
  return { code, details: { ...details, name } };
}

async function importPdf(job: Job, { uri, name }: PickedFile): Promise<DocumentRecord[]> {
  const bytes = await job.uploadFile(uri);
  try {
    const facts = await withPassword(name, (password) => job.run('inspectPdf', { source: { bytes, password } }));
    if (!facts) throw new AppError('passwordRequired');
    return await job.save([{ pdf: { bytes, facts }, copyOf: uri, name: withoutExtension(name), source: 'import' }]);
  } finally {
    job.release(bytes);
  }
}

/** Stores each PDF as it was received. One that is refused does not stop the others. */
export async function importPdfs(job: Job, picked: PickedFile[]): Promise<ImportOutcome> {
  const outcome: ImportOutcome = { documents: [], refusals: [] };
  picked.forEach(({ uri }) => job.removeAfterwards(uri));
  for (const [index, file] of picked.entries()) {
    job.beginPart(index, picked.length);
    try {
      outcome.documents.push(...(await importPdf(job, file)));
    } catch (error) {
      outcome.refusals.push(refusalOf(file.name, error));
    }
  }
  return outcome;
}
