import { expect, test } from 'vitest';
import { makePdf } from '../../support/make-pdf';
import { addDocument, nodeRuntime } from '../../support/node-runtime';

async function lease(bytes) {
  const runtime = await nodeRuntime();
  return runtime.openDocuments.acquire(await addDocument(runtime, 'Book', bytes));
}

test('odd pages deep in a long document get their own sizes', async () => {
  const oddPages = [16, 17, 516, 517, 600];
  const change = (doc) => oddPages.forEach((page) => doc.getPage(page - 1).setSize(300, page));
  const { pageSizes } = await (await lease(await makePdf({ pages: 600, change }))).measure();
  expect(pageSizes).toHaveLength(600);
  expect(pageSizes.flatMap(({ height }, index) => (height === 842 ? [] : [[index + 1, height]]))).toEqual(
    oddPages.map((page) => [page, page]),
  );
});

test('a document of even pages is not laid out twice', async () => {
  const { document, measure } = await lease(await makePdf({ pages: 40 }));
  expect(await measure()).toBe(document);
});
