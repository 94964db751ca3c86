import { expect, test } from 'vitest';
import { indexLibrary } from '@/services/search/index-library';
import { encryptPdf } from '../../support/make-pdf';
import { addDocument, nodeRuntime } from '../../support/node-runtime';
import { linesPdf } from '../../support/text-pdf';
import { addText, namesFound, protect, search } from './support';

const FILLER = Array(20).fill('Nothing of note is said on each of these lines.');

async function library() {
  const runtime = await nodeRuntime();
  await addText(runtime, 'Agreement', [
    FILLER,
    [...FILLER, 'The café in Istanbul keeps a security de-', 'posit of 100% in DE89 3704 0044.'],
    ['The deposit comes back.'],
  ]);
  await addText(runtime, 'Deposit slip', [['Received with thanks.']], (doc) => {
    doc.setTitle('Kira ödemesi');
    doc.setAuthor('IŞIK İnan');
    doc.setKeywords(['Договор, bank']);
  });
  await indexLibrary(runtime);
  return runtime;
}

test('a match in a name comes first, and one in the text has its first page and its surroundings', async () => {
  expect(await search(await library(), 'deposit')).toEqual([
    { name: 'Deposit slip' },
    { name: 'Agreement', page: 2, snippet: '…keeps a security deposit of 100% in DE89 3704 0044.' },
  ]);
});

test('ignores case and accents in the text, the title, the author and the keywords', async () => {
  const runtime = await library();
  for (const query of ['CAFE', 'İstanbul', 'ıstanbul', 'security deposit', 'de8937040044']) {
    expect(await namesFound(runtime, query), query).toEqual(['Agreement']);
  }
  for (const query of ['ODEMESI', 'ışık', 'inan isik', 'ДОГОВОР', 'slip bank']) {
    expect(await namesFound(runtime, query), query).toEqual(['Deposit slip']);
  }
  expect(await search(runtime, 'kira')).toEqual([{ name: 'Deposit slip', snippet: 'Kira ödemesi' }]);
});

test('what is typed stays text, and words are not made of their neighbours’ ends', async () => {
  const runtime = await library();
  expect(await namesFound(runtime, '%')).toEqual(['Agreement']);
  for (const query of ['_', '*', '"', "' OR 1=1 --", '\\', 'c.fe', '-', 'one']) {
    expect(await namesFound(runtime, query), query).toEqual([]);
  }
});

test('names are found before any indexing, in the order asked for and in batches', async () => {
  const runtime = await nodeRuntime();
  for (const name of ['Bill 10', 'Bill 1', 'Bill 2']) await addText(runtime, name, [['Paid.']]);
  expect(await namesFound(runtime, 'bill', { limit: 2 })).toEqual(['Bill 1', 'Bill 2']);
  expect(await namesFound(runtime, 'bill', { offset: 2 })).toEqual(['Bill 10']);
  expect(await namesFound(runtime, 'bill', { order: 'date' })).toEqual(['Bill 2', 'Bill 1', 'Bill 10']);
});

test('a restricted document is indexed, and one that needs a password is not', async () => {
  const runtime = await nodeRuntime();
  const bytes = await linesPdf([['The salary is stated here.']]);
  await addDocument(runtime, 'Restricted', encryptPdf(bytes));
  await protect(runtime, await addDocument(runtime, 'Locked', bytes));
  await indexLibrary(runtime);
  expect(await namesFound(runtime, 'salary')).toEqual(['Restricted']);
  expect(await namesFound(runtime, 'locked')).toEqual(['Locked']);
});
