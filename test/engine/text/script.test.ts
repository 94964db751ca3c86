import { degrees } from 'pdf-lib';
import { describe, expect, test } from 'vitest';
import { watermarkPdf } from '@/engine/marks/watermark';
import { withPdfium } from '@/engine/pdfium/document';
import { sentencesOfPage } from '@/engine/text/script';
import { pageTexts } from '../../support/read-pdf';
import { column, textPdf } from '../../support/text-pdf';

function spokenFrom(bytes) {
  return withPdfium({ bytes }, (document) =>
    Array.from({ length: document.pageCount }, (_, index) =>
      sentencesOfPage(document, index + 1).map(({ text }) => text),
    ),
  );
}

const spoken = async (...made) => spokenFrom(await textPdf(...made));
const sentencesOn = (topic) =>
  [1, 2, 3, 4].map((number) => `The text about ${topic} goes on with its remark number ${number} here.`);
const prose = (topic, look) =>
  column(
    sentencesOn(topic).flatMap((sentence) => sentence.split(/ (?=with)/)),
    look,
  );

const DRAWING_ORDERS = {
  'column by column': (texts) => texts,
  'row by row': (texts) => texts.toSorted((a, b) => b.y - a.y),
  backwards: (texts) => texts.toReversed(),
};

describe('order', () => {
  test.each(Object.keys(DRAWING_ORDERS))('three columns between wide text, drawn %s', async (order) => {
    const title = 'A title that is long enough to lie across all of the columns';
    const closing = 'The closing paragraph is set across the whole width of the page, below all three of the columns.';
    const page = [
      ...column([title], { top: 140, size: 18 }),
      ...['oaks', 'elms', 'yews'].flatMap((topic, index) => prose(topic, { x: 50 + 170 * index })),
      ...column(['Summary', closing], { top: 302 }),
    ];
    const expected = [title, ...['oaks', 'elms', 'yews'].flatMap(sentencesOn), 'Summary', closing];
    expect(await spoken([DRAWING_ORDERS[order](page)])).toEqual([expected]);
  });

  test('columns on a page that is stored sideways', async () => {
    const upright = DRAWING_ORDERS['row by row']([
      ...prose('oaks', { top: 400 }),
      ...prose('elms', { x: 320, top: 400 }),
    ]);
    const sideways = upright.map((text) => ({ ...text, x: 595 - text.y, y: text.x, degrees: 90 }));
    const [page] = await spoken([sideways], (doc) => doc.getPage(0).setRotation(degrees(90)));
    expect(page).toEqual(['oaks', 'elms'].flatMap(sentencesOn));
  });

  test('a table is read row by row, and a cell of two lines whole', async () => {
    const row = (top, item, price) => [...column(item, { top }), ...column([price], { top, x: 400 })];
    const page = [
      ...row(200, ['Cleaning of the stairs and the', 'hall in winter'], '120.00'),
      ...row(235, ['Repair of the kitchen window'], '85.50'),
      ...row(256, ['Replacement of two door locks'], '64.00'),
    ];
    const [sentences] = await spoken([page]);
    expect(sentences.join(' ')).toBe(page.map(({ text }) => text).join(' '));
    expect(sentences).toContain('Repair of the kitchen window 85.50');
  });

  test('a table that is drawn column by column is still read row by row', async () => {
    const labels = ['Rent', 'Water', 'Heating', 'Parking'];
    const [page] = await spoken([[...column(labels), ...column(['900', '30', '80', '45'], { x: 300 })]]);
    expect(page).toEqual(['Rent 900', 'Water 30', 'Heating 80', 'Parking 45']);
  });

  test('a sidebar comes after the text beside it', async () => {
    const sidebar = column(['Height', '30 m', 'Age', '400', 'Leaves', 'Lobed'], {
      x: 400,
      top: 184,
      size: 9,
      pitch: 17,
    });
    const [page] = await spoken([[...sidebar, ...prose('oaks')]]);
    expect(page).toEqual([...sentencesOn('oaks'), ...sidebar.map(({ text }) => text)]);
  });
});

describe('joining', () => {
  test('broken words are mended, and compounds keep their hyphen', async () => {
    const lines = [
      'A well-known firm signed the agree-',
      'ment last spring in sunny Baden-',
      'Württemberg, with another well-',
      'known firm.',
    ];
    expect(await spoken([column(lines)])).toEqual([
      ['A well-known firm signed the agreement last spring in sunny Baden-Württemberg, with another well-known firm.'],
    ]);
  });

  test('a sentence runs over a column and over a page, past a footnote and a page number', async () => {
    const first = [
      ...column(['The first column is a short one.', 'Its second sentence goes on in'], { top: 600 }),
      ...column(['1 A footnote stands under the column.'], { top: 632, size: 8 }),
      ...column(
        ['London, in the second column.', 'Then one more sentence starts', 'and runs over the edge of the pa-'],
        { top: 600, x: 320 },
      ),
      ...column(['1'], { top: 800, x: 295 }),
    ];
    expect(await spoken([first, column(['per to end here. This is the last.'])])).toEqual([
      [
        'The first column is a short one.',
        'Its second sentence goes on in London, in the second column.',
        'Then one more sentence starts and runs over the edge of the paper to end here.',
        '1 A footnote stands under the column.',
      ],
      ['This is the last.'],
    ]);
  });

  test('a sentence over three pages loses no words', async () => {
    const pages = await spoken(['It starts here and', 'goes on here and', 'ends here.'].map((line) => column([line])));
    expect(pages.flat().join(' ')).toBe('It starts here and goes on here and ends here.');
  });

  test('headings, list items and the entries of a contents page stand alone', async () => {
    const page = [
      ...column(['What to bring'], { size: 16, top: 160 }),
      ...column(['• your passport or another card', '• two recent photographs of you']),
      ...column(['Arrival ........................... 2', 'Departure ..................... 14'], { top: 300 }),
    ];
    expect(await spoken([page])).toEqual([
      [
        'What to bring',
        'your passport or another card',
        'two recent photographs of you',
        'Arrival … 2',
        'Departure … 14',
      ],
    ]);
  });
});

describe('skipping', () => {
  const topics = ['oaks', 'elms', 'yews', 'firs'];

  test('running headers, footers and page numbers', async () => {
    const pages = topics.map((topic, index) => [
      ...column([index % 2 ? 'A Book of Trees' : 'Woodland'], { top: 50 }),
      ...prose(topic),
      ...column([`Forestry notes, sheet ${index + 7} of 90`], { top: 800 }),
    ]);
    expect(await spoken(pages)).toEqual(topics.map(sentencesOn));
  });

  test('not body text that repeats at the top, or totals that differ at the bottom', async () => {
    const pages = ['120', '348'].map((total) => [
      ...prose('oaks', { top: 40 }),
      ...column([`Total ${total}`], { top: 800 }),
    ]);
    expect(await spoken(pages)).toEqual(['120', '348'].map((total) => [...sentencesOn('oaks'), `Total ${total}`]));
  });

  test.each(['watermark', 'stamp'])('our own %s, even level and tiled', async (look) => {
    const source = { bytes: await textPdf([prose('oaks')]) };
    const style = { opacity: 1, rotationDeg: 0, position: 'tiled', fontSize: 24, color: '#000000' };
    const { bytes } = await watermarkPdf({ source, content: { text: 'DRAFT', look }, style });
    expect(pageTexts(bytes)[0]).toContain('DRAFT');
    expect(await spokenFrom(bytes)).toEqual([sentencesOn('oaks')]);
  });

  test('other watermarks, and text outside the crop box', async () => {
    const others = [{ mark: 'Watermark', top: 200 }, { degrees: 45, top: 300 }, { top: 600 }];
    const page = [...prose('oaks'), ...others.flatMap((look) => column(['DRAFT'], { size: 40, ...look }))];
    expect(await spoken([page], (doc) => doc.getPage(0).setCropBox(0, 400, 595, 442))).toEqual([sentencesOn('oaks')]);
  });
});
