import { expect, test } from 'vitest';
import { loadBookmark, saveBookmark } from '@/services/listen/bookmarks';
import { makePdf } from '../../support/make-pdf';
import { addDocument, nodeRuntime } from '../../support/node-runtime';

test('a bookmark starts at the page last read, keeps its language, and goes with its document', async () => {
  const runtime = await nodeRuntime();
  const { library } = runtime;
  const record = await addDocument(runtime, 'Notes', await makePdf({ pages: 5 }));
  await library.rememberPage(record.id, 3);
  expect(await loadBookmark(library.database, record)).toEqual({ page: 3, sentence: 0, language: null });

  await saveBookmark(library.database, record, { page: 3, sentence: 1 }, 'de');
  await saveBookmark(library.database, record, { page: 4, sentence: 2 });
  expect(await loadBookmark(library.database, record)).toEqual({ page: 4, sentence: 2, language: 'de' });

  await library.erase([record.id]);
  expect(await library.database.all('SELECT * FROM listeningPlaces')).toEqual([]);
});
