import { readFileSync } from 'node:fs';
import { inPlaceOf } from '@/services/jobs/destinations';
import { searchLibrary } from '@/services/search/search-library';
import { addDocument } from '../../support/node-runtime';
import { linesPdf } from '../../support/text-pdf';

export async function addText(runtime, name, pages, change) {
  return addDocument(runtime, name, await linesPdf(pages, change));
}

export async function search({ library }, query, request) {
  const hits = await searchLibrary(library.database, { query, order: 'name', limit: 50, offset: 0, ...request });
  return hits.map(({ document, ...hit }) => ({ name: document.name, ...hit }));
}

export async function namesFound(...request) {
  return (await search(...request)).map(({ name }) => name);
}

export function databaseText({ databaseFile }) {
  return readFileSync(databaseFile.path, 'latin1').toLowerCase();
}

export function protect(runtime, record) {
  async function work(job) {
    const source = { bytes: await job.uploadFile(record.filePath) };
    const pdf = await job.run('addProtection', {
      source,
      password: 'secret12',
      allow: { print: true, copy: true, edit: true },
    });
    return job.save([{ pdf, ...inPlaceOf(record, 'protected') }]);
  }
  return runtime.jobs.start({ work }).outcome;
}
