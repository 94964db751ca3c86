import type { Job } from '@/services/jobs/job';
import samples from '../generated/samples.json';
import { SAMPLE_PASSWORD } from './catalogue';

export async function addSamples(job: Job): Promise<void> {
  for (const [index, { name, base64 }] of samples.entries()) {
    job.beginPart(index, samples.length);
    const bytes = await job.uploadBase64(base64);
    const facts = await job.run('inspectPdf', { source: { bytes, password: SAMPLE_PASSWORD } });
    await job.save([{ pdf: { bytes, facts }, name, source: 'import' }]);
  }
}
