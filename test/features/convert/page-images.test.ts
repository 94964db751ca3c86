import * as mupdf from 'mupdf';
import { expect, test } from 'vitest';
import { decodeImage } from '@/engine/images/codecs';
import { makePageImages } from '@/features/convert/page-images';
import { saveToPhotos } from '@/features/convert/save-to-photos';
import { cacheFoldersOf } from '@/services/storage/paths';
import { makeJpeg, quartersOf, readImage, SHOWN_QUARTERS } from '../../support/make-image';
import { makePdf } from '../../support/make-pdf';
import { addDocument, nodeRuntime } from '../../support/node-runtime';

async function setUp(pdf) {
  const runtime = await nodeRuntime();
  const record = await addDocument(runtime, 'Lease', await makePdf(pdf));
  const { document } = await runtime.openDocuments.acquire(record);
  const start = (options) =>
    runtime.jobs.start({
      work: (job) => makePageImages(job, runtime, { document, pages: [1], format: 'jpg', dpi: 72, ...options }),
    });
  return { files: runtime.files, record, start };
}

test.each(['jpg', 'png'])('a %s shows the page as displayed, and states its resolution', async (format) => {
  const change = async (doc) =>
    doc.getPage(1).drawImage(await doc.embedJpg(new Uint8Array(makeJpeg())), { width: 144, height: 288 });
  const { files, record, start } = await setUp({ pages: 10, size: [144, 288], rotate: 90, change });
  const { paths } = (await start({ pages: [2, 10], format, dpi: 150 }).outcome).result;

  expect(paths.map((path) => path.split('/').pop())).toEqual([`Lease-02.${format}`, `Lease-10.${format}`]);
  expect(cacheFoldersOf(record.id).some((folder) => paths[0].startsWith(`${folder}/`))).toBe(true);
  const bytes = files.contents.get(paths[0]);
  expect(readImage(bytes)).toMatchObject({ width: 600, height: 300, dpi: 150 });
  expect(quartersOf(readImage(bytes))).toEqual(SHOWN_QUARTERS[6]);
  expect((await decodeImage(bytes)).width).toBe(600);
});

test('a poster is drawn within the pixel cap, and counted as reduced', async () => {
  const { files, start } = await setUp({ size: [14_400, 7_200] });
  const { paths, reducedCount } = (await start({ dpi: 300 }).outcome).result;
  const image = new mupdf.Image(files.contents.get(paths[0]));
  expect([image.getWidth(), image.getHeight(), reducedCount]).toEqual([6000, 3000, 1]);
});

test('more than 100 pages are refused at 300 DPI only', async () => {
  const { start } = await setUp({ pages: 101, size: [20, 20] });
  const pages = Array.from({ length: 101 }, (_, index) => index + 1);
  expect((await start({ pages, dpi: 300 }).outcome).failure).toEqual({ code: 'tooManyPages', details: { limit: 100 } });
  expect((await start({ pages: pages.slice(1), dpi: 300 }).outcome).result.paths).toHaveLength(100);
  expect((await start({ pages, dpi: 150 }).outcome).result.paths).toHaveLength(101);
});

test.each(['cancelled', 'failed'])('a job that is %s halfway leaves no image', async (phase) => {
  const { files, record, start } = await setUp({ pages: 4 });
  const { appendBase64 } = files;
  const started = start({ pages: [1, 2, 3, 4] });
  files.appendBase64 = async (path, base64) => {
    await appendBase64(path, base64);
    if (!path.endsWith('-2.jpg')) return;
    if (phase === 'failed') throw new Error('No space left on device');
    started.cancel();
  };
  expect((await started.outcome).phase).toBe(phase);
  expect([...files.contents.keys()].filter((path) => !path.includes('Picker'))).toEqual([record.filePath]);
});

test('photos are added only with permission, and no more after Cancel', async () => {
  const added = [];
  const controller = new AbortController();
  const save = (isAllowed) => {
    const photos = { requestAccess: async () => isAllowed, add: async (path) => added.push(path) };
    return saveToPhotos(photos, ['a', 'b'], controller.signal, () => controller.abort());
  };
  await expect(save(false)).rejects.toMatchObject({ code: 'photosDenied' });
  await save(true);
  expect(added).toEqual(['a']);
});
