import { afterEach, describe, expect, test, vi } from 'vitest';
import { indexLibrary } from '@/services/search/index-library';
import { startIndexer } from '@/services/search/indexer';
import { nodeRuntime } from '../../support/node-runtime';
import { addText, databaseText, namesFound, protect } from './support';

const REMOVALS = {
  protected: protect,
  'moved to Recently deleted': ({ library }, { id }) => library.trash([id]),
  erased: ({ library }, { id }) => library.erase([id]),
};

/** The runtime, with `meanwhile` done between the reading of pages and their storing. */
function interrupted(runtime, meanwhile) {
  function startWorker() {
    const worker = runtime.engine.startWorker();
    async function run(name, input) {
      const output = await worker.run(name, input);
      return (name === 'indexPages' && (await meanwhile(output))) || output;
    }
    return { ...worker, run };
  }
  return { ...runtime, engine: { ...runtime.engine, startWorker } };
}

afterEach(() => vi.useRealTimers());

describe.each(Object.entries(REMOVALS))('a document that is %s', (_, remove) => {
  test('leaves none of its text in the database file', async () => {
    const runtime = await nodeRuntime();
    const record = await addText(runtime, 'Report', [['The diagnosis is private.']]);
    await indexLibrary(runtime);
    expect(databaseText(runtime).includes('diagnosis')).toBe(true);
    await remove(runtime, record);
    expect(databaseText(runtime).includes('diagnosis')).toBe(false);
    await indexLibrary(runtime);
    expect(databaseText(runtime).includes('diagnosis')).toBe(false);
  });

  test('while it is being read has nothing stored', async () => {
    const runtime = await nodeRuntime();
    const record = await addText(runtime, 'Report', [['The diagnosis is private.']]);
    await indexLibrary(interrupted(runtime, async () => void (await remove(runtime, record))));
    expect(databaseText(runtime).includes('diagnosis')).toBe(false);
  });
});

test('no stray copy of erased text stays behind as the tables grow and shrink', async () => {
  const runtime = await nodeRuntime();
  const kept = [];
  for (let number = 0; number < 40; number++) {
    const word = `secret${number}x`;
    const pages = [3, 7, 11].map((step) => Array(1 + ((number * step) % 23)).fill(`A line with ${word} in it.`));
    kept.push({ word, ...(await addText(runtime, `Note ${number}`, pages)) });
    await indexLibrary(runtime);
  }
  while (kept.length > 0) {
    const [{ id, word }] = kept.splice(7919 % kept.length, 1);
    await runtime.library.erase([id]);
    expect(databaseText(runtime).includes(word), word).toBe(false);
  }
});

test('a restored document is indexed again', async () => {
  const runtime = await nodeRuntime();
  const { id } = await addText(runtime, 'Report', [['The harvest was good.']]);
  await indexLibrary(runtime);
  await runtime.library.trash([id]);
  expect(await namesFound(runtime, 'report')).toEqual([]);
  await runtime.library.restore([id]);
  await indexLibrary(runtime);
  expect(await namesFound(runtime, 'harvest')).toEqual(['Report']);
});

test('a long document goes on from where it was stopped, however often that happens', async () => {
  const runtime = await nodeRuntime();
  const words = ['apple', 'berry', 'cherry', 'damson', 'elder', 'grape'];
  await addText(
    runtime,
    'Fruit',
    words.map((word) => [word]),
  );
  for (const word of words) {
    expect(await namesFound(runtime, word)).toEqual([]);
    const pass = new AbortController();
    const stopAfterOnePage = ({ pages: [first] }) => {
      pass.abort();
      return { pages: [first], nextPage: first.page + 1 };
    };
    await indexLibrary(interrupted(runtime, stopAfterOnePage), { signal: pass.signal });
    expect(await namesFound(runtime, word)).toEqual(['Fruit']);
  }
});

test('a file that fails holds up no other, and is given up after three runs', async () => {
  const runtime = await nodeRuntime();
  await addText(runtime, 'Sound', [['The harvest was good.']]);
  const { filePath } = await addText(runtime, 'Broken', [['The harvest was poor.']]);
  runtime.files.contents.set(filePath, Buffer.from('%PDF-1.7 and nothing else'));
  const upload = vi.spyOn(runtime.engine, 'uploadFile');
  for (let run = 0; run < 6; run++) await indexLibrary(runtime);
  expect(upload.mock.calls.filter(([path]) => path === filePath)).toHaveLength(3);
  expect(await namesFound(runtime, 'harvest')).toEqual(['Sound']);
});

test('the indexer waits for the start-up and for jobs to pass', async () => {
  const runtime = await nodeRuntime();
  await addText(runtime, 'Report', [['The harvest was good.']]);
  vi.useFakeTimers();
  const query = vi.spyOn(runtime.library.database, 'all');
  const onIndexed = vi.fn();
  const stop = startIndexer(runtime, onIndexed);
  await vi.advanceTimersByTimeAsync(1000);
  runtime.jobs.start({ work: () => new Promise((resolve) => setTimeout(resolve, 10_000)) });
  await vi.advanceTimersByTimeAsync(10_000);
  expect(query).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(2000);
  expect(onIndexed).toHaveBeenCalledOnce();
  expect(await namesFound(runtime, 'harvest')).toEqual(['Report']);
  stop();
});
