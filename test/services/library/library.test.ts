import { expect, test } from 'vitest';
import { daysLeft } from '@/domain/retention';
import { duplicateDocument } from '@/services/documents/duplicate';
import { ORDER_CLAUSES } from '@/services/library/records';
import { makePdf } from '../../support/make-pdf';
import { addDocument, nodeRuntime } from '../../support/node-runtime';

const DAY = 86_400_000;
const names = async (listed) => (await listed).map(({ name }) => name);

async function libraryOf(...wanted) {
  const runtime = await nodeRuntime();
  const documents = [];
  for (const [index, name] of wanted.entries()) {
    documents.push(await addDocument(runtime, name, await makePdf({ pages: (index % 2 ? 20 : 1) + 3 * index })));
  }
  return { ...runtime, documents };
}

test('lists by date, by size, and by name as people read names', async () => {
  const { library } = await libraryOf('Part 10', 'zebra', 'part 2', 'Ärger');
  expect(await names(library.list({ order: 'date' }))).toEqual(['Ärger', 'part 2', 'zebra', 'Part 10']);
  expect(await names(library.list({ order: 'name' }))).toEqual(['Ärger', 'part 2', 'Part 10', 'zebra']);
  expect(await names(library.list({ order: 'size', limit: 2, offset: 1 }))).toEqual(['zebra', 'part 2']);
});

test.each(Object.values(ORDER_CLAUSES))('a page ordered by %s needs no sort of the whole library', async (clause) => {
  const { library } = await nodeRuntime();
  const plan = await library.database.all(
    `EXPLAIN QUERY PLAN SELECT * FROM documents WHERE deletedAt IS NULL ORDER BY ${clause} LIMIT 50`,
  );
  expect(plan.map(({ detail }) => detail)).toEqual([expect.stringContaining('USING INDEX')]);
});

test('filters by favourite, and by a name in which % is only a character', async () => {
  const { library, documents } = await libraryOf('100% paid', 'Lease');
  await library.setFavourite(documents[1].id, true);
  expect(await names(library.list({ order: 'name', favouritesOnly: true }))).toEqual(['Lease']);
  expect(await names(library.list({ order: 'name', nameHas: '%' }))).toEqual(['100% paid']);
});

test('a name that is taken is numbered, in a rename and in a duplicate', async () => {
  const { library, files, documents } = await libraryOf('Lease', 'Other');
  await library.rename(documents[1].id, 'LEASE');
  const copy = await duplicateDocument({ library, files }, documents[0]);
  expect(await names(library.list({ order: 'name' }))).toEqual(['Lease', 'LEASE (2)', 'Lease (3)']);
  expect(files.contents.get(copy.filePath)).toEqual(files.contents.get(documents[0].filePath));
});

test('a deleted document leaves every list, and comes back beside one that took its name', async () => {
  const runtime = await libraryOf('Lease');
  const { library, documents } = runtime;
  const [lease] = documents;
  await library.trash([lease.id]);
  expect(await library.find(lease.id)).toBeNull();
  expect(await library.totals()).toEqual({ count: 0, sizeBytes: 0 });
  expect(await names(library.listTrashed())).toEqual(['Lease']);

  await addDocument(runtime, 'Lease', await makePdf());
  await library.restore([lease.id]);
  expect(await library.find(lease.id)).toEqual({ ...lease, name: 'Lease (2)' });
  expect(await library.listTrashed()).toEqual([]);
});

test('Recently deleted keeps a document for 15 full days, then erases its file', async () => {
  const { library, files, documents } = await libraryOf('Old', 'Kept');
  await library.trash([documents[0].id]);
  const [{ deletedAt }] = await library.listTrashed();
  const after = (ms) => new Date(Date.parse(deletedAt) + ms);
  expect([-DAY, 0, DAY, 15 * DAY - 1].map((ms) => daysLeft(deletedAt, after(ms)))).toEqual([15, 15, 14, 1]);

  await library.eraseExpired(after(15 * DAY - 1));
  expect(await names(library.listTrashed())).toEqual(['Old']);
  await library.eraseExpired(after(15 * DAY));
  expect(await library.listTrashed()).toEqual([]);
  expect([...files.contents.keys()]).toEqual([documents[1].filePath]);
});

test('the revision that a tool replaces does not go to Recently deleted', async () => {
  const { library, files, documents } = await libraryOf('Lease');
  files.contents.set('data/staging/next', Buffer.from('next'));
  const [next] = await library.commit([
    { stagedPath: 'data/staging/next', sizeBytes: 4, facts: {}, destination: { replaces: documents[0] } },
  ]);
  expect(await library.listTrashed()).toEqual([]);
  expect([...files.contents.keys()]).toEqual([next.filePath]);
});
