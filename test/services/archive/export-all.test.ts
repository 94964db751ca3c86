import JSZip from 'jszip';
import { expect, test } from 'vitest';
import { encodePng } from '@/engine/images/codecs';
import { exportAll } from '@/services/archive/export-all';
import { duplicateDocument } from '@/services/documents/duplicate';
import { usePasswordPrompt } from '@/services/documents/password-prompt';
import { updateRecord } from '@/services/library/records';
import { addSignature, listSignatures } from '@/services/signatures/store';
import { importInto } from '../../support/import-files';
import { encryptPdf, makePdf } from '../../support/make-pdf';
import { addDocument, nodeRuntime } from '../../support/node-runtime';
import { readPdf } from '../../support/read-pdf';

const ZIP_HEADERS = 'PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06';

async function fullLibrary() {
  const runtime = await nodeRuntime();
  const { library, files } = runtime;
  const change = (doc) => doc.context.register(doc.context.stream(ZIP_HEADERS));
  const lease = await addDocument(runtime, 'Договор', await makePdf({ pages: 3, change }));
  await duplicateDocument(runtime, lease);
  await updateRecord(library.database, lease.id, {
    createdAt: '1970-01-01T00:00:00.000Z',
    updatedAt: '1971-02-03T04:05:06.789Z',
    stamp: 'draft',
    source: 'scan',
    isFavourite: true,
    lastPage: 2,
  });
  const stopAnswering = usePasswordPrompt.subscribe(({ prompt }) => prompt?.unlock('secret12'));
  await addDocument(runtime, 'Passport', encryptPdf(await makePdf({ pages: 2 }), { password: 'secret12' }));
  stopAnswering();
  await library.trash([(await addDocument(runtime, 'Deleted', await makePdf())).id]);
  const png = await encodePng({ width: 2, height: 2, data: new Uint8ClampedArray(16).fill(99) });
  files.contents.set('data/staging/ink', Buffer.from(png));
  await addSignature(runtime, 'data/staging/ink', { strokeColor: '#1D3FBF' });
  return runtime;
}

async function exported(runtime, oneZip) {
  const { result } = await runtime.jobs.start({ work: (job) => exportAll(runtime, job, oneZip) }).outcome;
  const zips = Object.fromEntries(
    result.paths.map((path) => [path.split('/').pop(), runtime.files.contents.get(path)]),
  );
  return { ...result, zips };
}

/** All that the user has, less the ids. */
async function belongings(runtime) {
  const { contents } = runtime.files;
  const documents = await runtime.library.list({ order: 'name' });
  return [
    ...documents.map(({ id, filePath, ...record }) => ({ ...record, bytes: contents.get(filePath) })),
    ...(await listSignatures(runtime)).map(({ id, pngPath, ...record }) => ({
      ...record,
      bytes: contents.get(pngPath),
    })),
  ];
}

const leftovers = ({ files }) =>
  [...files.contents.keys()].filter((path) => !/^data\/(documents|signatures)/.test(path));

test('another reader finds the documents under their names, the protected one still locked', async () => {
  const [bytes] = Object.values((await exported(await fullLibrary())).zips);
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  expect(Object.keys(zip.files)).toEqual([
    'Documents/Passport.pdf',
    'Documents/Договор.pdf',
    'Documents/Договор (2).pdf',
    'Signatures/Signature.png',
    'quirelock.json',
  ]);
  const passport = await zip.file('Documents/Passport.pdf').async('uint8array');
  expect(() => readPdf(passport)).toThrow('password');
  expect(readPdf(passport, 'secret12').countPages()).toBe(2);
});

test.each([
  ['one zip', undefined, 1],
  ['several zips', { bytes: 1e6, count: 2 }, 2],
])('a new phone gets everything back from %s, and asks for no password', async (_, oneZip, zipCount) => {
  const [old, fresh] = [await fullLibrary(), await nodeRuntime()];
  const { zips } = await exported(old, oneZip);
  expect(Object.keys(zips)).toHaveLength(zipCount);
  expect(await importInto(fresh, zips)).toEqual({ documents: 3, signatures: 1, alreadyHere: 0, refusals: [] });
  expect(await belongings(fresh)).toEqual(await belongings(old));
  expect(leftovers(fresh)).toEqual([]);
});

test('the same phone gets back only what it has lost, whatever the rest is called now', async () => {
  const runtime = await fullLibrary();
  const { library } = runtime;
  const { zips } = await exported(runtime);
  const [passport, lease] = await library.list({ order: 'name' });
  await library.rename(passport.id, 'ID');
  await library.erase([lease.id]);
  expect(await importInto(runtime, zips)).toEqual({ documents: 1, signatures: 0, alreadyHere: 3, refusals: [] });
  expect((await library.list({ order: 'name' })).map(({ name }) => name)).toEqual(['ID', 'Договор', 'Договор (2)']);
});

test('two exports of one library, imported together, add it once', async () => {
  const [zip] = Object.values((await exported(await fullLibrary())).zips);
  expect(await importInto(await nodeRuntime(), { 'May.zip': zip, 'June.zip': zip })).toMatchObject({
    documents: 3,
    signatures: 1,
  });
});

test('a file that cannot be read is named, and the others are exported', async () => {
  const runtime = await fullLibrary();
  await runtime.files.remove((await runtime.library.list({ order: 'name' }))[0].filePath);
  const { zips, leftOut } = await exported(runtime);
  expect(leftOut).toEqual([{ code: 'fileMissing', details: { name: 'Passport' } }]);
  expect(await importInto(await nodeRuntime(), zips)).toMatchObject({ documents: 2, refusals: [] });
});

test('no zip stays after Cancel, after a full disk, or once a document in it is erased', async () => {
  const runtime = await fullLibrary();
  const { files, jobs, library } = runtime;
  const { appendBase64 } = files;
  const cancelled = jobs.start({ work: (job) => exportAll(runtime, job) });
  files.appendBase64 = (...chunk) => appendBase64(...chunk).then(cancelled.cancel);
  expect(await cancelled.outcome).toEqual({ phase: 'cancelled' });
  expect(leftovers(runtime)).toEqual([]);

  files.appendBase64 = (...chunk) => appendBase64(...chunk).then(() => Promise.reject(new Error('ENOSPC')));
  expect((await jobs.start({ work: (job) => exportAll(runtime, job) }).outcome).failure.code).toBe('storageFailed');
  expect(leftovers(runtime)).toEqual([]);

  files.appendBase64 = appendBase64;
  expect((await exported(runtime)).paths).toEqual(leftovers(runtime));
  await library.erase([(await library.list({ order: 'name' }))[0].id]);
  expect(leftovers(runtime)).toEqual([]);
});
