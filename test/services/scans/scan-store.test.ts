import { expect, test } from 'vitest';
import { FULL_FRAME } from '@/domain/scan';
import { makeJpeg, makePng, quartersOf, readImage, SHOWN_QUARTERS, withExif } from '../../support/make-image';
import { memoryFiles } from '../../support/memory-files';
import { pagePixels } from '../../support/read-pdf';
import { editPages, pick, save, scanningRuntime, startSave } from '../../support/scanning';

const PHOTO = makeJpeg({ width: 48, height: 32 });

const pagesOf = ({ scanner }) => scanner.state.getState().pages;
const documentsOf = ({ library }) => library.list({ order: 'date' });
const scanFilesOf = ({ files }) => [...files.contents.keys()].filter((path) => /^data\/(scan|staging)/.test(path));
const restart = ({ files, databaseFile }) => scanningRuntime({ files: memoryFiles(files.contents), databaseFile });

/** Lets `work` make `count` writes, and stops it for good at the next. False if it ended before that. */
function crashAfter(count, { files }, work) {
  return new Promise((resolve) => {
    for (const name of ['appendBase64', 'copy', 'move', 'remove']) {
      const write = files[name];
      files[name] = (...values) => (count-- > 0 ? write(...values) : new Promise(() => resolve(true)));
    }
    work().then(() => resolve(false));
  });
}

/** Crashes `work` on a scan of two pages at each of its writes, and gives the app as it starts after each. */
async function* afterEachCrash(work) {
  for (let count = 0, hasCrashed = true; hasCrashed; count++) {
    const runtime = await scanningRuntime();
    await pick(runtime, [PHOTO, PHOTO]);
    hasCrashed = await crashAfter(count, runtime, () => work(runtime));
    yield await restart(runtime);
  }
}

/** "pages, documents", once it is sure that the pages' photos are the only ones stored. */
async function summary(runtime) {
  const photos = scanFilesOf(runtime).filter((path) => !path.endsWith('.json'));
  const expected = pagesOf(runtime).flatMap(({ id }) => [`data/scan/${id}.jpg`, `data/scan/${id}.raw`]);
  expect(photos.sort()).toEqual(expected.sort());
  if (expected.length === 0) expect(scanFilesOf(runtime)).toEqual([]);
  return `${pagesOf(runtime).length}, ${(await documentsOf(runtime)).length}`;
}

test.each([
  ['a save', save, ['2, 0', '0, 1']],
  ['a discard', ({ scanner }) => scanner.clear('document'), ['2, 0', '0, 0']],
  ['a new page', (runtime) => pick(runtime, [PHOTO]), ['2, 0', '3, 0']],
  ['a retake', (runtime) => pick(runtime, [PHOTO], { retakes: pagesOf(runtime)[0].id }), ['2, 0']],
  ['a deletion', (runtime) => runtime.scanner.change({ pages: pagesOf(runtime).slice(1) }), ['2, 0', '1, 0']],
])('a crash at any step of %s leaves the scan before it or after it, and no stray photo', async (_, work, states) => {
  const seen = new Set();
  for await (const runtime of afterEachCrash(work)) seen.add(await summary(runtime));
  expect([...seen]).toEqual(states);
});

test('a scan whose manifest is damaged is rebuilt from its photos, in their order', async () => {
  const runtime = await scanningRuntime();
  await pick(
    runtime,
    [40, 60, 50].map((width) => makeJpeg({ width })),
  );
  runtime.files.contents.set(
    scanFilesOf(runtime).find((path) => path.endsWith('.json')),
    Buffer.alloc(0),
  );
  const { pages } = await (await restart(runtime)).scanner.settled();
  expect(pages.map(({ photoSize }) => photoSize.width)).toEqual([40, 60, 50]);
  expect(await summary(await restart(runtime))).toBe('3, 0');
});

test('edits survive a restart', async () => {
  const runtime = await scanningRuntime();
  await pick(runtime, [PHOTO, PHOTO]);
  await editPages(runtime, (index) => ({ rotation: 90 * index, filter: 'grayscale' }));
  await runtime.scanner.change({ purpose: { recipient: 'Şişli Банк', reason: '' } });
  expect((await restart(runtime)).scanner.state.getState()).toEqual(runtime.scanner.state.getState());
});

test('a save that is cancelled or finds the disk full keeps the pages, and the next one leaves only the PDF', async () => {
  const runtime = await scanningRuntime();
  const { files } = runtime;
  await pick(runtime, [PHOTO, PHOTO]);
  const cancelled = startSave(runtime);
  cancelled.cancel();
  expect((await cancelled.outcome).phase).toBe('cancelled');

  const { appendBase64 } = files;
  files.appendBase64 = () => Promise.reject(new Error('No space left'));
  await expect(save(runtime)).rejects.toThrow('storageFailed');
  expect((await pick(runtime, [PHOTO])).refusals).toMatchObject([{ code: 'storageFailed' }]);
  expect(await summary(runtime)).toBe('2, 0');

  files.appendBase64 = appendBase64;
  await save(runtime);
  const [document] = await documentsOf(runtime);
  expect(document).toMatchObject({ pageCount: 2, source: 'scan' });
  expect([...files.contents.keys()]).toEqual([document.filePath]);
});

test('files that cannot be used are named with their cause, and the others are added', async () => {
  const runtime = await scanningRuntime();
  const huge = makePng({ declared: [9000, 9000] });
  const { refusals, pageIds } = await pick(runtime, ['', 'GIF89a', PHOTO.subarray(0, 40), huge, makePng()]);
  expect(refusals.map(({ code, details }) => `${details.name}: ${code}`)).toEqual([
    'photo 1: emptyFile',
    'photo 2: unsupportedImage',
    'photo 3: damagedImage',
    'photo 4: imageTooLarge',
  ]);
  expect(pageIds).toHaveLength(1);
  expect(await runtime.files.list('cache/ImagePicker')).toEqual([]);
});

test('a very large photo is stored smaller, and still upright', async () => {
  const runtime = await scanningRuntime();
  const { pageIds } = await pick(runtime, [withExif(makeJpeg({ width: 6000, height: 100 }), { orientation: 3 })]);
  const stored = readImage(runtime.files.contents.get(`data/scan/${pageIds[0]}.raw`));
  expect(stored.width).toBe(4672);
  expect(quartersOf(stored)).toEqual(SHOWN_QUARTERS[3]);
});

test('photos of every orientation come out upright, and without their EXIF', async () => {
  const runtime = await scanningRuntime();
  const orientations = [1, 2, 3, 4, 5, 6, 7, 8];
  await pick(
    runtime,
    orientations.map((orientation) => withExif(makeJpeg(), { orientation, hasGps: true })),
  );
  await editPages(runtime, () => ({ corners: FULL_FRAME }));
  const pdf = await save(runtime);
  for (const number of orientations) expect(quartersOf(pagePixels(pdf, number))).toEqual(SHOWN_QUARTERS[number]);
  expect(Buffer.from(pdf).includes('Exif')).toBe(false);
});
