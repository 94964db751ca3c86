import { expect, test } from 'vitest';
import { sortByKind } from '@/services/documents/import-files';
import { receiveFile } from '@/services/documents/receive-file';
import { shareDocuments } from '@/services/documents/share';
import { causes, importInto, pick } from '../../support/import-files';
import { makePdf } from '../../support/make-pdf';
import { addDocument, nodeRuntime } from '../../support/node-runtime';

test('files are sorted by their content, and else by their names in any letter case', async () => {
  const runtime = await nodeRuntime();
  const picked = pick(runtime, {
    download: await makePdf(),
    'photo.pdf': [0xff, 0xd8, 0xff, 0xe0],
    'IMG.HEIC': 'ftyp',
    'NOTES.TXT': 'a',
    'Backup.Zip': 'PK',
    'letter.docx': 'PK',
  });
  const sorted = Object.entries(await sortByKind(runtime.files, picked));
  expect(Object.fromEntries(sorted.map(([kind, files]) => [kind, files.map(({ name }) => name)]))).toEqual({
    pdf: ['download', 'letter.docx'],
    image: ['photo.pdf', 'IMG.HEIC'],
    text: ['NOTES.TXT'],
    archive: ['Backup.Zip'],
  });
});

test('each bad file is named with its cause, the others go on, and no copy is left', async () => {
  const runtime = await nodeRuntime();
  const { size } = runtime.files;
  runtime.files.size = async (location) => (location.endsWith('huge.pdf') ? 200_000_001 : size(location));
  const tally = await importInto(runtime, {
    'empty.pdf': '',
    'page.pdf': '<html>',
    'Rent: May?.PDF': await makePdf(),
    'cut.pdf': '%PDF-1.7\n1 0 obj',
    'huge.pdf': '%PDF-',
    'other.zip': 'PK',
  });
  expect(causes(tally)).toEqual({
    'empty.pdf': 'emptyFile',
    'page.pdf': 'notPdf',
    'cut.pdf': 'damagedPdf',
    'huge.pdf': 'fileTooLarge',
    'other.zip': 'damagedArchive',
  });
  const [document] = await runtime.library.list({ order: 'name' });
  expect(document.name).toBe('Rent- May-');
  expect([...runtime.files.contents.keys()]).toEqual([document.filePath]);
});

test("another app's file is left where it is, and opening it twice adds it once", async () => {
  const runtime = await nodeRuntime();
  const file = { uri: 'content://mail/7', name: 'Offer.pdf', isCopy: false };
  runtime.files.contents.set(file.uri, Buffer.from(await makePdf()));
  const receive = () => runtime.jobs.start({ work: (job) => receiveFile(runtime, job, file) }).outcome;
  const { result: first } = await receive();
  expect((await receive()).result.id).toBe(first.id);
  expect([...runtime.files.contents.keys()]).toEqual([file.uri, first.filePath]);
});

test("a disk that fills up while another app's file is copied is named as the cause", async () => {
  const runtime = await nodeRuntime();
  runtime.files.copy = async () => {
    runtime.files.freeBytes = async () => 0;
    throw new Error('No space left');
  };
  const work = (job) => receiveFile(runtime, job, { uri: 'content://mail/7', name: 'Offer.pdf', isCopy: false });
  expect((await runtime.jobs.start({ work }).outcome).failure.code).toBe('lowStorage');
});

test('a shared copy has a name that a file system can hold', async () => {
  const shared = [];
  const runtime = await nodeRuntime({ sharing: { shareFiles: async (paths) => shared.push(...paths) } });
  await shareDocuments(runtime, [await addDocument(runtime, '契'.repeat(120), await makePdf())]);
  expect(shared.map((path) => path.split('/').pop())).toEqual([`${'契'.repeat(83)}.pdf`]);
});
