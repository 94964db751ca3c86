import { INKS } from '@/domain/signature';
import { exportAll } from '@/services/archive/export-all';
import { importFiles, sortByKind } from '@/services/documents/import-files';
import { shareDocuments } from '@/services/documents/share';
import { addPicked } from '@/services/scans/add-picked';
import { saveScan } from '@/services/scans/save-scan';
import { indexLibrary } from '@/services/search/index-library';
import { addDrawnSignature } from '@/services/signatures/store';
import { createThumbnails } from '@/services/thumbnails/thumbnails';
import { pick } from '../../support/import-files';
import { makeJpeg, makePng } from '../../support/make-image';
import { makePdf } from '../../support/make-pdf';
import { addDocument } from '../../support/node-runtime';
import { PASSWORD, THUMBNAIL } from './holdings';

// What a user does, without the screens. Each rejects with the failure that the screen would show.

export async function runJob({ jobs }, work) {
  const { result, failure = result?.refusals?.[0] } = await jobs.start({ work }).outcome;
  if (failure) throw failure;
  return result;
}

export async function named({ library }, name) {
  return [...(await library.list({ order: 'name' })), ...(await library.listTrashed())].find(
    (one) => one.name === name,
  );
}

/** Pickers hand over full addresses. */
const addressed = async ({ files }, { uri, name }) => ({ name, uri: await files.uriOf(uri) });

export async function importAll(app, given) {
  const sorted = await sortByKind(app.files, await Promise.all(pick(app, given).map((file) => addressed(app, file))));
  return runJob(app, (job) => importFiles(app, job, sorted));
}

/** Runs a tool on a document. `destinationOf(record, index)` says what becomes of each output. */
export async function runTool(app, name, operation, options, destinationOf) {
  const record = await named(app, name);
  return runJob(app, async (job) => {
    const made = await job.run(operation, { source: { bytes: await job.uploadFile(record.filePath) }, ...options });
    return job.save([made].flat().map((pdf, index) => ({ pdf, ...destinationOf(record, index) })));
  });
}

export function protect(app, name) {
  const options = { password: PASSWORD, allow: { print: true, copy: true, edit: true } };
  return runTool(app, name, 'addProtection', options, (replaces) => ({ replaces }));
}

export const share = async (app, name) => shareDocuments(app, [await named(app, name)]);

export function drawSignature(app, strokeColor, width) {
  return addDrawnSignature(app, { pngBase64: makePng({ width, height: 8 }).toString('base64'), strokeColor });
}

export async function photograph(app, shade, options) {
  const uri = `cache/Camera/${shade}.jpg`;
  app.files.contents.set(uri, makeJpeg({ colorAt: () => [shade, shade, shade] }));
  const photo = await addressed(app, { uri, name: 'Photo' });
  return runJob(app, (job) => addPicked(job, app.scanner, [photo], { preferredFilter: 'original', ...options }));
}

export const scanTwoPages = (app) => photograph(app, 90).then(() => photograph(app, 150));

export function finishScan(app) {
  return runJob(app, (job) => saveScan(job, app.scanner, 'Scan', { pageSize: 'a4', purposeLines: [] }));
}

export async function exportZip(app) {
  const { paths } = await runJob(app, (job) => exportAll(app, job));
  return app.files.contents.get(paths[0]);
}

/** Node has no canvas, so that one operation is answered here. */
export async function showThumbnail(app, name) {
  function startWorker() {
    const { run, end } = app.engine.startWorker();
    return {
      end,
      run: async (call, input) => (call === 'drawPageForScreen' ? `,${btoa(THUMBNAIL)}` : run(call, input)),
    };
  }
  return createThumbnails({ ...app, engine: { ...app.engine, startWorker } })(await named(app, name));
}

/** In the pages and the title of "Lease". */
export const SECRET = 'zanzibar';

/** A library in use: a favourite, a document in Recently deleted, a signature, a thumbnail and search text. */
export async function furnish(app) {
  await addDocument(app, 'Lease', await makePdf({ pages: 3, marker: SECRET, change: (doc) => doc.setTitle(SECRET) }));
  const receipt = await addDocument(app, 'Receipt', await makePdf({ marker: 'Receipt' }));
  const ticket = await addDocument(app, 'Ticket', await makePdf({ marker: 'Ticket' }));
  await app.library.setFavourite(receipt.id, true);
  await drawSignature(app, INKS.blue, 16);
  await Promise.all(['Lease', 'Ticket'].map((name) => showThumbnail(app, name)));
  await app.library.trash([ticket.id]);
  await indexLibrary(app);
}
