import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createThumbnails } from '@/services/thumbnails/thumbnails';
import { makePdf } from '../../support/make-pdf';
import { addDocument, nodeRuntime } from '../../support/node-runtime';

/** Node has no canvas, so `whileDrawing` takes the place of that one operation. */
async function setUp({ whileDrawing, size } = {}) {
  const runtime = await nodeRuntime();
  const document = await addDocument(runtime, 'Lease', await makePdf({ size }));
  const widths = [];
  function startWorker() {
    const worker = runtime.engine.startWorker();
    async function run(name, input) {
      if (name !== 'drawPageForScreen') return worker.run(name, input);
      widths.push(input.widthPx);
      await whileDrawing?.(runtime, document);
      return `data:image/jpeg;base64,${btoa('picture')}`;
    }
    return { ...worker, run };
  }
  const find = createThumbnails({ ...runtime, engine: { ...runtime.engine, startWorker } });
  const stored = () =>
    [...runtime.files.contents].filter(([, bytes]) => String(bytes) === 'picture').map(([path]) => path);
  return { ...runtime, document, find, widths, stored };
}

test('a thumbnail is drawn once, and again after the cache is emptied', async () => {
  const { files, document, find, widths, stored } = await setUp();
  const [uri] = await Promise.all([find(document), find(document)]);
  expect(stored()).toEqual([`cache/derived/${document.id}/thumbnail.1.jpg`]);
  expect(await find(document)).toBe(uri);
  expect(widths).toEqual([320]);
  await files.remove('cache/derived');
  expect(await find(document)).toBe(uri);
  expect(stored()).toHaveLength(1);
});

test('a very long page gets a narrow picture', async () => {
  const { document, find, widths } = await setUp({ size: [100, 14_400] });
  await find(document);
  expect(widths).toEqual([5]);
});

test('nothing is drawn for a document that needs a password, or that has scrolled away', async () => {
  const { document, find, widths } = await setUp();
  expect(await find({ ...document, needsPassword: true })).toBeNull();
  await expect(find(document, AbortSignal.abort())).rejects.toThrow('cancelled');
  expect(widths).toEqual([]);
});

test('a thumbnail waits for a running job', async () => {
  const { jobs, document, find, widths } = await setUp();
  const { outcome } = jobs.start({ work: () => setTimeout(200).then(() => widths.length) });
  expect(await find(document)).not.toBeNull();
  expect((await outcome).result).toBe(0);
});

const RACES = {
  erased: ({ library }, { id }) => library.erase([id]),
  protected({ library, files }, replaces) {
    files.contents.set('data/staging/next', Buffer.from('next'));
    return library.commit([
      { stagedPath: 'data/staging/next', sizeBytes: 4, facts: { needsPassword: true }, destination: { replaces } },
    ]);
  },
};

test.each(Object.keys(RACES))('no picture is left of a document that is %s while it is drawn', async (race) => {
  const { document, find, widths, stored } = await setUp({ whileDrawing: RACES[race] });
  expect(await find(document)).toBeNull();
  expect(widths).toHaveLength(1);
  expect(stored()).toEqual([]);
});
