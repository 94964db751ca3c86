import * as mupdf from 'mupdf';
import { leakyPdf, NUMBER } from '../engine/redact/leaky-pdf';
import { makePdf } from '../support/make-pdf';
import { holdsText, pagePixels, pageTexts } from '../support/read-pdf';
import { button, field, launch, openTab, openToolWith, share } from './support/app';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

/** The brightest of the red values along a line across a picture, given as fractions of it. */
function brightestAlong({ data, width, height }, y, left, right) {
  const row = Math.round(y * height) * width;
  const channels = data.length / (width * height);
  return Math.max(
    ...Array.from(
      { length: Math.floor((right - left) * width) },
      (_, step) => data[(row + Math.ceil(left * width) + step) * channels],
    ),
  );
}

test('a redacted number is absent from the text, the objects, the pixels, the name, the thumbnail and the search text', async ({
  page,
}) => {
  const statement = await makePdf({
    pages: 2,
    marker: 'Overview',
    change(doc, font) {
      doc.getPage(0).drawText(NUMBER, { x: 60, y: 410, size: 36, font });
      doc.setSubject(NUMBER);
      doc.addPage();
    },
  });
  await launch(page);
  await openToolWith(page, 'Security', 'Redact', { [`Account ${NUMBER}.pdf`]: statement });
  await page.getByRole('radio', { name: 'Find text' }).click();
  await field(page, 'Word, name or number').fill(NUMBER.replaceAll(' ', ''));
  await button(page, 'Mark all').click();
  await expect(page.getByText('Marked in 1 place')).toBeVisible();
  await expect(page.getByText('mark them by hand: 3')).toBeVisible();
  await button(page, 'Done').click();

  const { x, y, width, height } = await page.getByTestId('marks').boundingBox();
  await page.mouse.move(x + 0.2 * width, y + 0.7 * height);
  await page.mouse.down();
  await page.mouse.move(x + 0.6 * width, y + 0.8 * height, { steps: 20 });
  await page.mouse.up();
  await button(page, 'Redact').click();
  await button(page, 'Save').click();

  const { name, bytes } = await share(page);
  expect(name).toBe('Document (redacted).pdf');
  expect(pageTexts(bytes)).toEqual(['', 'Overview 2', '']);
  expect(holdsText(bytes, '7731')).toBe(false);
  const pixels = pagePixels(bytes);
  expect(brightestAlong(pixels, 0.5, 0.11, 0.52)).toBe(0);
  expect([brightestAlong(pixels, 0.75, 0.205, 0.595), brightestAlong(pixels, 0.75, 0.605, 0.61)]).toEqual([0, 255]);

  await button(page, 'Done').click();
  await openTab(page, 'Files');
  const query =
    "SELECT id, group_concat(pageKey) AS text FROM documents JOIN searchEntries ON id = documentId JOIN searchKeys USING (entryId) WHERE name LIKE '%redacted%'";
  const indexed = async () => (await page.evaluate((sql) => runtime.library.database.all(sql), query))[0];
  await expect.poll(indexed).toMatchObject({ text: 'overview2' });
  const thumbnailPath = `cache/derived/${(await indexed()).id}/thumbnail.1.jpg`;
  await expect.poll(async () => thumbnailPath in (await readStorage(page))).toBe(true);
  const thumbnail = new mupdf.Image((await readStorage(page))[thumbnailPath]).toPixmap();
  expect(
    brightestAlong(
      { data: thumbnail.getPixels(), width: thumbnail.getWidth(), height: thumbnail.getHeight() },
      0.5,
      0.12,
      0.5,
    ),
  ).toBeLessThan(20);
});

test('Remove hidden data lists what it finds, and saves a copy without it', async ({ page }) => {
  await launch(page);
  await openToolWith(page, 'Security', 'Remove hidden data', { 'Statement.pdf': await leakyPdf() });
  await expect(page.getByRole('switch', { name: 'Locations in photos (1)' })).toBeChecked();
  await page.getByRole('switch', { name: 'Attachments (1)' }).click();
  await button(page, 'Save a clean copy').click();
  const { name, bytes } = await share(page);
  expect(name).toBe('Statement (clean).pdf');
  expect(['app.alert', 'The clerk', 'ledger.csv'].filter((text) => holdsText(bytes, text))).toEqual(['ledger.csv']);
});
