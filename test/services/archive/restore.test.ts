import JSZip from 'jszip';
import { expect, test } from 'vitest';
import { causes, importInto } from '../../support/import-files';
import { encryptPdf, makePdf } from '../../support/make-pdf';
import { nodeRuntime } from '../../support/node-runtime';

function zipOf(files, options) {
  const zip = new JSZip();
  Object.entries(files).forEach(([path, content]) => zip.file(path, content));
  return zip.generateAsync({ type: 'nodebuffer', ...options });
}

async function restored(zip) {
  const runtime = await nodeRuntime();
  const tally = await importInto(runtime, { 'Backup.zip': zip });
  return { ...runtime, tally, documents: await runtime.library.list({ order: 'name' }) };
}

test('an export that was unpacked and zipped again on a computer comes back', async () => {
  const manifest = { files: { 'Documents/Ärger.pdf': { isFavourite: true, stamp: 'private' } } };
  const files = {
    'Quirelock/quirelock.json': JSON.stringify(manifest),
    ['Quirelock\\Documents\\Ärger.pdf'.normalize('NFD')]: await makePdf(),
    'Quirelock/Added by hand.PDF': await makePdf({ pages: 2 }),
    '__MACOSX/Quirelock/._Ärger.pdf': 'resource fork',
  };
  const { tally, documents } = await restored(
    await zipOf(files, { compression: 'DEFLATE', streamFiles: true, comment: 'Mine' }),
  );
  expect(tally.refusals).toEqual([]);
  expect(documents).toMatchObject([
    { name: 'Added by hand', pageCount: 2 },
    { name: 'Ärger', isFavourite: true, stamp: 'private' },
  ]);
});

test('nothing in the manifest is taken on trust', async () => {
  const lies = {
    id: 'chosen',
    filePath: 'data/SQLite/library.db',
    'name) VALUES (1); --': 1,
    name: '../../a/b',
    pageCount: 900,
    lastPage: 900,
    needsPassword: true,
    deletedAt: '2000-01-01T00:00:00.000Z',
    createdAt: 'yesterday',
    updatedAt: '2027-02-31T00:00:00.000Z',
    stamp: 'constructor',
    source: 7,
    isFavourite: 'yes',
  };
  const { documents, files, tally } = await restored(
    await zipOf({
      '../../a.pdf': await makePdf({ pages: 2 }),
      'locked.pdf': encryptPdf(await makePdf(), { password: 'secret12' }),
      'Signatures/ink.png': 'no picture',
      'quirelock.json': JSON.stringify({ files: { '../../a.pdf': lies, 'locked.pdf': { pageCount: -1 }, gone: null } }),
    }),
  );
  expect(documents).toMatchObject([
    {
      name: '..-..-a-b',
      pageCount: 2,
      lastPage: 1,
      needsPassword: false,
      stamp: 'none',
      source: 'import',
      isFavourite: false,
    },
    { name: 'locked', pageCount: 0, needsPassword: true },
  ]);
  expect(documents[0].createdAt).toBe(documents[0].updatedAt);
  expect(causes(tally)).toEqual({ 'ink.png': 'unsupportedImage' });
  expect([...files.contents.keys()]).toEqual(documents.map(({ id }) => `data/documents/${id}.1.pdf`));
});

test('a damaged manifest, and a damaged or oversized file, cost no other file', async () => {
  const pdf = await makePdf();
  const zip = await zipOf({ 'flipped.pdf': pdf, 'sound.pdf': pdf, 'bomb.pdf': pdf, 'quirelock.json': '{"files":' });
  zip[200] ^= 1;
  const sizeInDirectory = zip.lastIndexOf('bomb.pdf') - 22;
  zip.writeUInt32LE(4e9, sizeInDirectory);
  const { tally, documents } = await restored(zip);
  expect(causes(tally)).toEqual({ 'flipped.pdf': 'damagedArchive', 'bomb.pdf': 'fileTooLarge' });
  expect(documents).toMatchObject([{ name: 'sound' }]);
});

test('a zip that is cut short, or holds no documents, is refused', async () => {
  const whole = await zipOf({ 'a.pdf': await makePdf() });
  for (const zip of [whole.subarray(0, -30), await zipOf({ 'photo.png': 'x' }), await zipOf({})]) {
    expect(causes((await restored(zip)).tally)).toEqual({ 'Backup.zip': 'damagedArchive' });
  }
});

test('any one wrong byte in the headers gives the same document or a clear refusal', async () => {
  const pdf = Buffer.from(await makePdf());
  const whole = await zipOf({ 'a.pdf': pdf }, { compression: 'DEFLATE' });
  const runtime = await nodeRuntime();
  for (const at of [...whole.keys()].filter((index) => index < 45 || index >= whole.length - 75)) {
    const tally = await importInto(runtime, { 'a.zip': whole.map((byte, index) => (index === at ? ~byte : byte)) });
    const documents = await runtime.library.list({ order: 'name' });
    expect(documents.length + tally.refusals.length).toBe(1);
    documents.forEach(({ filePath }) => expect(runtime.files.contents.get(filePath)).toEqual(pdf));
    tally.refusals.forEach(({ code }) => expect(['damagedArchive', 'fileTooLarge']).toContain(code));
    await runtime.library.erase(documents.map(({ id }) => id));
  }
});
