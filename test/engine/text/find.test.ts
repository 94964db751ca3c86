import { degrees } from 'pdf-lib';
import { expect, test } from 'vitest';
import { withPdfium } from '@/engine/pdfium/document';
import { closeSession, openSession } from '@/engine/render/sessions';
import { readCharacters } from '@/engine/text/characters';
import { findMatches, toSearchablePage } from '@/engine/text/find';
import { findInPages } from '@/engine/text/search';
import { readPdf } from '../../support/read-pdf';
import { column, linesPdf, textPdf } from '../../support/text-pdf';

const find = (bytes, phrase) =>
  withPdfium({ bytes }, (document) => findMatches(toSearchablePage(readCharacters(document, 1)), phrase));

test.each([0, 90, 180, 270])('marks a match where another reader does, on a cropped page turned %i°', async (turn) => {
  const bytes = await textPdf([column(['Some words and a needle in them'], { x: 120, size: 18 })], (doc) => {
    doc.getPage(0).setCropBox(80, 300, 400, 500);
    doc.getPage(0).setRotation(degrees(turn));
  });
  const page = readPdf(bytes).loadPage(0);
  const [, , width, height] = page.getBounds();
  const [[quad]] = page.search('needle');
  const xs = quad.filter((_, index) => index % 2 === 0);
  const ys = quad.filter((_, index) => index % 2 === 1);

  const [[rect], ...others] = await find(bytes, 'NEEDLE');
  expect(others).toEqual([]);
  const edges = [rect.x * width, (rect.x + rect.width) * width, rect.y * height, (rect.y + rect.height) * height];
  const expected = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  edges.forEach((edge, index) => expect(Math.abs(edge - expected[index])).toBeLessThan(3));
});

test('a match over a line break has a rect on each line, also in columns drawn row by row', async () => {
  const left = column(['The tenant shall keep this confi-', 'dential for as long as the lease runs.']);
  const right = column(['The landlord shall hand over the front', 'door key on the first day of the lease.'], {
    x: 320,
  });
  const bytes = await textPdf([[left[0], right[0], left[1], right[1]]]);
  expect((await find(bytes, 'confidential')).map((rects) => rects.length)).toEqual([2]);
  const [rects] = await find(bytes, 'front door');
  expect(rects.map(({ x }) => x > 0.5)).toEqual([true, true]);
});

test('finds slanted, upright, watermarked and cropped text', async () => {
  const looks = [{ degrees: 45 }, { degrees: 90, x: 300 }, { mark: 'Watermark', top: 500 }, { x: 900 }];
  const matches = await find(await textPdf([looks.flatMap((look) => column(['A secret'], look))]), 'secret');
  expect(matches.map(([{ width }]) => width > 0).sort()).toEqual([false, true, true, true]);
});

test('searches of one open document each give their own matches, and name the pages without text', async () => {
  const { sessionId } = await openSession({
    source: { bytes: await linesPdf([['Rent is due'], [], ['Rent and rates']]) },
  });
  async function search(phrase) {
    const found = { pages: [], blank: [] };
    for (let fromPage = 1; fromPage;) {
      const { matches, pagesWithoutText, nextPage } = await findInPages({ sessionId, phrase, fromPage });
      found.pages.push(...matches.map(({ page }) => page));
      found.blank.push(...pagesWithoutText);
      fromPage = nextPage;
    }
    return found;
  }
  expect(await search('due')).toEqual({ pages: [1], blank: [2] });
  expect(await search('rent')).toEqual({ pages: [1, 3], blank: [2] });
  await closeSession({ sessionId });
  await expect(search('rent')).rejects.toThrow('cancelled');
});
