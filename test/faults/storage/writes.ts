import { expect } from 'vitest';
import { makePageImages } from '@/features/convert/page-images';
import { duplicateDocument } from '@/services/documents/duplicate';
import { receiveFile } from '@/services/documents/receive-file';
import { asCopy } from '@/services/jobs/destinations';
import { saveBookmark } from '@/services/listen/bookmarks';
import { indexLibrary } from '@/services/search/index-library';
import { listSignatures, removeSignature } from '@/services/signatures/store';
import { namesFound } from '../../services/search/support';
import { makePdf } from '../../support/make-pdf';
import { addDocument } from '../../support/node-runtime';
import { editPages } from '../../support/scanning';
import {
  drawSignature,
  exportZip,
  finishScan,
  importAll,
  named,
  photograph,
  protect,
  runJob,
  runTool,
  scanTwoPages,
  SECRET,
  share,
  showThumbnail,
} from './acts';

/** Large enough to be written in more than one append. */
const heavy = await makePdf({
  marker: 'Atlas',
  change: (doc) => doc.getPage(0).node.addContentStream(doc.context.register(doc.context.stream(' '.repeat(800_000)))),
});
const bill = await makePdf({ marker: 'Bill', pages: 2 });

const change = (name, act) => async (app) => act(app.library, (await named(app, name)).id);

/** Leaves copies of "Lease" everywhere that the app can. */
const spreadLease = (app) => share(app, 'Lease').then(() => exportZip(app));

/** Once "Lease" is protected or erased, no file holds its plain bytes or its words, the database included. */
async function expectNoTraceOfLease(app, disk, diskBefore) {
  if ((await named(app, 'Lease'))?.needsPassword === false) return;
  const [, plain] = [...diskBefore].find(([path]) => path.endsWith('/Lease.pdf'));
  expect([...disk.keys()].filter((path) => [plain, SECRET].some((trace) => disk.get(path).includes(trace)))).toEqual(
    [],
  );
}

/**
 * Every operation that writes. `prepare` gives `act` its second argument, and `check` looks at each restart.
 * One that is `inParts` may stop between two files. One that is `unasked` shows no error.
 */
export const WRITES = {
  import: { act: (app) => importAll(app, { 'Bill.pdf': bill }) },
  'a file from another app': {
    async act(app) {
      app.files.contents.set('cache/DocumentPicker/sent', Buffer.from(bill));
      await runJob(app, (job) => receiveFile(app, job, { uri: 'cache/DocumentPicker/sent', name: 'Bill.pdf' }));
    },
    // While the disk reports room, a failed copy is taken for a file that cannot be read.
    failsAs: 'fileMissing',
  },
  'a tool that saves a copy': {
    prepare: (app) => addDocument(app, 'Atlas', heavy),
    act: (app) =>
      runTool(app, 'Atlas', 'writeMetadata', { title: 'A', author: '', keywords: [] }, (one) => asCopy(one, 'new')),
  },
  'a tool that replaces': {
    act: (app) =>
      runTool(app, 'Lease', 'organizePdf', { order: [{ page: 3 }, { page: 1 }] }, (replaces) => ({ replaces })),
  },
  Protect: { prepare: spreadLease, act: (app) => protect(app, 'Lease'), check: expectNoTraceOfLease },
  Split: {
    act(app) {
      const files = [1, 2, 3].map((page) => [{ first: page, last: page }]);
      return runTool(app, 'Lease', 'divideSource', { files }, (one, index) => asCopy(one, `part ${index + 1}`));
    },
  },
  'To images': {
    async act(app) {
      const { document, release } = await app.openDocuments.acquire(await named(app, 'Lease'));
      const request = { document, pages: [1, 2], format: 'jpg', dpi: 10 };
      await runJob(app, (job) => makePageImages(job, app, request)).finally(release);
    },
  },
  rename: { act: change('Lease', (library, id) => library.rename(id, 'Flat')) },
  duplicate: { act: async (app) => duplicateDocument(app, await named(app, 'Lease')) },
  favourite: { act: change('Lease', (library, id) => library.setFavourite(id, true)) },
  'the reading place': { act: change('Lease', (library, id) => library.rememberPage(id, 2)), unasked: true },
  'the listening place': {
    act: change('Lease', ({ database }, id) => saveBookmark(database, { id }, { page: 2, sentence: 1 })),
    unasked: true,
  },
  trash: { act: change('Lease', (library, id) => library.trash([id])) },
  restore: { act: change('Ticket', (library, id) => library.restore([id])) },
  erase: {
    prepare: spreadLease,
    act: change('Lease', (library, id) => library.erase([id])),
    check: expectNoTraceOfLease,
  },
  expiry: { act: ({ library }) => library.eraseExpired(new Date('2999-01-01')) },
  'a new signature': { act: (app) => drawSignature(app, '#000000', 24) },
  'deleting a signature': { act: async (app) => removeSignature(app, (await listSignatures(app))[0]) },
  'the first page of a scan': { act: (app) => photograph(app, 90) },
  'another page of a scan': { prepare: scanTwoPages, act: (app) => photograph(app, 210) },
  'a retake': {
    prepare: scanTwoPages,
    act: (app) => photograph(app, 210, { retakes: app.scanner.state.getState().pages[0].id }),
  },
  'editing a scan': { prepare: scanTwoPages, act: (app) => editPages(app, () => ({ rotation: 90 })) },
  'discarding a scan': { prepare: scanTwoPages, act: ({ scanner }) => scanner.clear('document') },
  'saving a scan': { prepare: scanTwoPages, act: finishScan },
  'a thumbnail': { act: (app) => showThumbnail(app, 'Receipt'), unasked: true },
  'the indexer': {
    prepare: (app) => addDocument(app, 'Statement', bill),
    act: (app) => indexLibrary(app),
    check: async (app) => expect(await indexLibrary(app).then(() => namesFound(app, 'Bill 2'))).toEqual(['Statement']),
    unasked: true,
  },
  share: { act: (app) => share(app, 'Lease') },
  'Export all': { act: exportZip },
  'importing an export': {
    async prepare(app) {
      const zip = await exportZip(app);
      await app.library.erase((await app.library.list({ order: 'name' })).map(({ id }) => id));
      await removeSignature(app, (await listSignatures(app))[0]);
      return zip;
    },
    act: (app, zip) => importAll(app, { 'Export.zip': zip }),
    inParts: true,
  },
};
