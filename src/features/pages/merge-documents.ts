import type { DocumentRecord } from '@/domain/document';
import { AppError, failingAs } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import type { OperationInput } from '@/engine/host/protocol';
import { withPassword } from '@/services/documents/password-prompt';
import type { Job } from '@/services/jobs/job';

interface MergeRequest {
  documents: DocumentRecord[];
  name: string;
  keepsProtection: boolean;
}

type MergeSource = OperationInput<'joinSources'>['sources'][number];

async function hand(job: Job, { filePath, name, needsPassword }: DocumentRecord): Promise<MergeSource> {
  const bytes = await job.uploadFile(filePath);
  if (!needsPassword) {
    // It is parsed while the next one crosses. The merge meets any failure again, and reports it.
    job.run('parseAhead', { source: { bytes } }).catch(ignore);
    return { bytes, name };
  }
  const unlocked = await withPassword(name, async (password) => {
    if (!password) throw new AppError('passwordRequired');
    await job.run('parseAhead', { source: { bytes, password } });
    return { bytes, name, password };
  });
  if (!unlocked) throw new AppError('cancelled');
  return unlocked;
}

/** Passwords are asked for here, so that they live no longer than the job. */
export async function mergeDocuments(
  job: Job,
  { documents, name, keepsProtection }: MergeRequest,
): Promise<DocumentRecord[]> {
  const sources: MergeSource[] = [];
  for (const document of documents) {
    job.beginPart(sources.length, 2 * documents.length);
    const source = await failingAs('unexpected', () => hand(job, document), { name: document.name });
    sources.push({ ...source, dropProtection: !keepsProtection });
  }
  job.beginPart(1, 2);
  return job.save([{ pdf: await job.run('joinSources', { sources }), name: name.trim(), source: 'merge' }]);
}
