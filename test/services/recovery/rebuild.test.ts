import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { encryptPdf, makePdf } from '../../support/make-pdf';
import { addDocument, nodeRuntime } from '../../support/node-runtime';
import { pageTexts } from '../../support/read-pdf';

const PAGE_BYTES = 4096;

const restart = ({ files, databaseFile }) => nodeRuntime({ files, databaseFile });
const list = (runtime) => runtime.library.list({ order: 'name' });

async function savedLibrary() {
  const runtime = await nodeRuntime();
  const lease = await addDocument(
    runtime,
    'Lease',
    await makePdf({ pages: 3, change: (doc) => doc.setTitle('Flat 4') }),
  );
  await addDocument(runtime, 'Receipt', await makePdf({ marker: 'Receipt' }));
  return { ...runtime, lease };
}

async function overwriteFirstPageOf(runtime, tableOrIndex) {
  const [{ rootpage }] = await runtime.library.database.all('SELECT rootpage FROM sqlite_master WHERE name = ?', [
    tableOrIndex,
  ]);
  const { path } = runtime.databaseFile;
  writeFileSync(path, readFileSync(path).fill(0xab, (rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES));
}

test.each([
  ['missing', ({ databaseFile }) => rmSync(databaseFile.path)],
  ['empty', ({ databaseFile }) => writeFileSync(databaseFile.path, '')],
  ['noise', ({ databaseFile }) => writeFileSync(databaseFile.path, Buffer.alloc(30_000, 'noise'))],
  ['cut short', ({ databaseFile: { path } }) => writeFileSync(path, readFileSync(path).subarray(0, 5000))],
  ['damaged in its records', (runtime) => overwriteFirstPageOf(runtime, 'documents')],
])('a database that is %s is rebuilt from the files', async (_, damage) => {
  const before = await savedLibrary();
  await damage(before);

  const after = await restart(before);
  const documents = await list(after);
  expect(documents).toMatchObject([
    { name: 'Flat 4', pageCount: 3 },
    { name: expect.stringMatching(/^Recovered \d$/), pageCount: 1 },
  ]);
  expect(pageTexts(after.files.contents.get(documents[1].filePath))).toEqual(['Receipt 1']);
});

test('damage to an index loses no name or date', async () => {
  const before = await savedLibrary();
  const documents = await list(before);
  await overwriteFirstPageOf(before, 'documentsByDate');
  expect(await (await restart(before)).library.list({ order: 'date' })).toEqual(documents.toReversed());
});

test('one damaged page of records costs only the names on that page', async () => {
  const before = await nodeRuntime();
  const bytes = await makePdf();
  for (let number = 10; number < 70; number++) await addDocument(before, `Bill ${number}`, bytes);
  const database = readFileSync(before.databaseFile.path);
  const start = Math.floor(database.indexOf('Bill 40') / PAGE_BYTES) * PAGE_BYTES;
  writeFileSync(before.databaseFile.path, database.fill(0xab, start, start + PAGE_BYTES));

  const names = (await list(await restart(before))).map(({ name }) => name);
  expect(names).toHaveLength(60);
  expect(names).toEqual(expect.arrayContaining(['Bill 10', 'Bill 69']));
  expect(names).not.toContain('Bill 40');
});

test('a garbled record does not stop the rebuild', async () => {
  const before = await savedLibrary();
  await before.library.database.run("UPDATE documents SET name = x'abab' WHERE id = ?", [before.lease.id]);
  await overwriteFirstPageOf(before, 'documentsByDate');
  expect(await list(await restart(before))).toMatchObject([{ name: 'Flat 4' }, { name: 'Receipt' }]);
});

test('damage that a query meets is mended at the next launch', async () => {
  const before = await savedLibrary();
  await overwriteFirstPageOf(before, 'signatures');
  const damaged = await restart(before);
  await expect(damaged.library.database.all('SELECT * FROM signatures')).rejects.toThrow('malformed');

  const mended = await restart(damaged);
  expect(await mended.library.database.all('SELECT * FROM signatures')).toEqual([]);
  expect(await list(mended)).toMatchObject([{ name: 'Lease' }, { name: 'Receipt' }]);
});

test('a database that is only busy is left as it is', async () => {
  const before = await savedLibrary();
  const busy = { all: () => Promise.reject(new Error('database is locked')) };
  const databaseFile = { ...before.databaseFile, open: async () => busy };
  await expect(restart({ ...before, databaseFile })).rejects.toThrow('locked');
  expect(await list(await restart(before))).toMatchObject([{ name: 'Lease' }, { name: 'Receipt' }]);
});

test('of a plain file and its protected successor, the protected one is kept, and learns its pages when unlocked', async () => {
  const { files, databaseFile, lease } = await savedLibrary();
  const successor = encryptPdf(files.contents.get(lease.filePath), { password: 'secret12' });
  files.contents.set(lease.filePath.replace('.1.pdf', '.2.pdf'), Buffer.from(successor));
  rmSync(databaseFile.path);

  const { library, openDocuments } = await restart({ files, databaseFile });
  expect(files.contents.has(lease.filePath)).toBe(false);
  const recovered = await library.find(lease.id);
  expect(recovered).toMatchObject({ needsPassword: true, title: '' });
  expect((await openDocuments.acquire(recovered, 'secret12')).document.record.pageCount).toBe(3);
  expect((await library.find(lease.id)).pageCount).toBe(3);
});

test('a file that does not open is listed, and never deleted', async () => {
  const { files, databaseFile, lease } = await savedLibrary();
  files.contents.set(lease.filePath, Buffer.from('%PDF-1.7 and no more'));
  rmSync(databaseFile.path);
  expect(await list(await restart({ files, databaseFile }))).toHaveLength(2);
  expect(files.contents.has(lease.filePath)).toBe(true);
});

test('a database that is out of date gains the documents that it lacks', async () => {
  const before = await savedLibrary();
  const { path } = before.databaseFile;
  copyFileSync(path, `${path}.old`);
  await addDocument(before, 'Later', await makePdf({ pages: 7 }));
  copyFileSync(`${path}.old`, path);
  expect((await list(await restart(before))).map(({ pageCount }) => pageCount)).toEqual([3, 1, 7]);
});
