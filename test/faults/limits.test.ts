import { afterAll, expect, test } from 'vitest';
import { makePng } from '../support/make-image';
import { makePdf } from '../support/make-pdf';
import { addDocument, nodeRuntime } from '../support/node-runtime';
import * as oversized from './inputs/oversized';
import { watchedTrials } from './inputs/watched';

const REFUSAL_CAPS = { cpuMs: 8000, memoryBytes: 400e6 };
/** What swells is found out only on the way: at 200 MB for a stream, and at 1,000 MB for all of PDFium. */
const SWELLING_CAPS = { cpuMs: 30_000, memoryBytes: 1300e6 };

const trials = watchedTrials();

afterAll(trials.end);

const of = (make) => async () => ({ bytes: await make() });

test.each([
  [
    'a PDF one byte over 200 MB',
    'pdf',
    async () => ({ bytes: await makePdf(), paddedTo: 200e6 + 1 }),
    'fileTooLarge',
    200,
  ],
  ['a PDF of 5,001 pages', 'pdf', of(() => oversized.pdfOfPages(5001)), 'tooManyPages', 5000],
  ['a PNG that declares 65.1 megapixels', 'image', of(() => makePng({ declared: [8070, 8070] })), 'imageTooLarge', 65],
  ['a text one byte over 10 MB', 'text', of(() => Buffer.alloc(10e6 + 1, 'a')), 'fileTooLarge', 10],
  ['a text of five million lines', 'text', of(() => Buffer.alloc(10e6, 'a\n')), 'tooManyPages', 5000],
  ['a zip that states a PDF of 1.5 GB', 'zip', of(() => oversized.zipStating(1.5e9)), 'fileTooLarge', 200],
  ['a zip that states 1 KB and holds 1.5 GB', 'zip', of(() => oversized.zipStating(1000)), 'damagedArchive'],
  ['a page tree that doubles thirty times', 'pdf', of(oversized.pdfOfDoublingPages), 'damagedPdf'],
])('%s is refused quickly by every tool', async (_, kind, makeInput, code, limit) => {
  const replies = await trials.run({ kind, input: await makeInput(), ...REFUSAL_CAPS });
  const answers = replies.map(({ trial, outcome, details }) => [trial, outcome, details?.limit]);
  expect(answers).toEqual(replies.map(({ trial }) => [trial, code, limit]));
});

test('a JPEG that declares 3,600 megapixels is refused where it must be decoded', async () => {
  const input = { bytes: oversized.jpegDeclaring(60_000, 60_000) };
  const replies = await trials.run({ kind: 'image', input, only: ['scan'], ...REFUSAL_CAPS });
  expect(replies).toMatchObject([{ outcome: 'imageTooLarge', details: { limit: 65 } }]);
});

test.each([
  ['a page that inflates to 1.5 GB', 'pdf', { view: 'outOfMemory', split: 'outOfMemory', watermark: 'result' }],
  ['a page that inflates twice', 'pdf', { split: 'outOfMemory' }],
  ['objects that inflate to 1.5 GB', 'pdf', { merge: 'result' }],
  ['a picture that inflates to 1.5 GB', 'pdf', { 'fit to size': 'imageTooLarge' }],
  ['a photo that declares 3,600 megapixels', 'pdf', { view: 'result', 'fit to size': 'cannotFit' }],
  ['a field that doubles thirty times', 'pdf', { merge: 'result', 'fill and flatten': 'result', redact: 'result' }],
  ['a drawing that doubles thirty times', 'pdf', { view: 'outOfMemory', split: 'result', 'fit to size': 'result' }],
  ['a colour profile that inflates to 1.5 GB', 'image', { 'images to PDF': 'result' }],
  ['a letter with two million accents', 'text', { 'text to PDF': 'result' }],
])('%s ends within the caps', async (name, kind, outcomes) => {
  const input = { bytes: await oversized.SWELLING_FILES[name]() };
  const replies = await trials.run({ kind, input, only: Object.keys(outcomes), ...SWELLING_CAPS });
  expect(Object.fromEntries(replies.map(({ trial, outcome }) => [trial, outcome]))).toEqual(outcomes);
});

test('a record keeps only the start of a huge title', async () => {
  const bytes = await makePdf({ change: (doc) => doc.setTitle('Lease '.repeat(5000)) });
  expect((await addDocument(await nodeRuntime(), 'Lease', bytes)).title).toHaveLength(1000);
});
