import {
  colorAt,
  distance,
  makeJpeg,
  makePng,
  quartersOf,
  readImage,
  SHOWN_QUARTERS,
  withExif,
} from '../support/make-image';
import { makePdf } from '../support/make-pdf';
import { pagePixels, pageTexts, readPdf } from '../support/read-pdf';
import { button, chooseFiles, field, heading, launch, openTool, openToolWith, share } from './support/app';
import { expect, test } from './support/test';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Counts the picker's copies that are still there, which in a browser are object URLs. */
async function watchPickerCopies(page) {
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    window.pickerCopies = new Set();
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob);
      if (blob instanceof File) window.pickerCopies.add(url);
      return url;
    };
    URL.revokeObjectURL = (url) => revokeObjectURL(url, window.pickerCopies.delete(url));
  });
  return () => page.evaluate(() => window.pickerCopies.size);
}

test('imported images become upright pages in the chosen order, after a damaged one is taken out', async ({ page }) => {
  const countCopies = await watchPickerCopies(page);
  await launch(page, { settings: { defaultPageSize: 'letter' } });
  await chooseFiles(page, button(page, 'Import'), {
    'sideways.jpg': withExif(makeJpeg(), { orientation: 6, hasGps: true }),
    'cut.jpg': makeJpeg().subarray(0, -40),
  });
  await chooseFiles(page, button(page, 'Add files'), {
    'black.png': makePng({ samplesAt: () => [0, 0, 0] }),
    'holiday.jpg': Buffer.from('\0\0\0\x18ftypheic'),
  });
  await expect(page.getByRole('alert')).toHaveText('holiday.jpg: Only JPG and PNG images can be used.');
  await field(page, 'Name').fill('Receipts');
  await choose(page, 'Large');
  await button(page, 'Create PDF').click();
  await expect(page.getByRole('alert')).toHaveText('cut.jpg: The image is damaged and cannot be read.');
  await button(page, 'Go back').click();
  await button(page, 'Remove cut.jpg').click();
  await button(page, 'Move black.png earlier').click();
  expect(await countCopies()).toBe(2);
  await button(page, 'Create PDF').click();

  const { name, bytes } = await share(page);
  const [first, second] = [pagePixels(bytes, 1), pagePixels(bytes, 2)];
  expect([name, readPdf(bytes).countPages(), first.width, second.width]).toEqual(['Receipts.pdf', 2, 792, 612]);
  expect([colorAt(first, 0.06, 0.5)[0], colorAt(first, 0.08, 0.5)[0]]).toEqual([255, 0]);
  expect(quartersOf(second)).toEqual(SHOWN_QUARTERS[6]);
  expect(Buffer.from(bytes).includes('Exif')).toBe(false);
  await button(page, 'Done').click();
  await expect.poll(countCopies).toBe(0);
});

test('typed text is saved once the characters that the font lacks have been named', async ({ page }) => {
  await launch(page);
  await openTool(page, 'To PDF', 'Text to PDF');
  await expect(button(page, 'Create PDF')).toBeDisabled();
  await field(page, 'Text').fill('Sözleşme: договор 契');
  await button(page, 'Create PDF').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('The font has no letters for: 契');
  await button(dialog, 'Cancel').click();
  await expect(field(page, 'Text')).toHaveValue('Sözleşme: договор 契');
  await button(page, 'Create PDF').click();
  await button(dialog, 'Save anyway').click();

  const { bytes } = await share(page);
  expect(pageTexts(bytes)).toEqual(['Sözleşme: договор □']);
  expect(pagePixels(bytes).data.filter((value) => value < 128).length).toBeGreaterThan(500);
});

test('a text file in an old encoding is refused by cause, and a long UTF-16 one is saved whole', async ({ page }) => {
  const lines = Array.from({ length: 2000 }, (_, index) => `Größe ${index + 1}`);
  const countCopies = await watchPickerCopies(page);
  await launch(page);
  await chooseFiles(page, button(page, 'Import'), { 'old.txt': Buffer.from('Größe', 'latin1') });
  await expect(page.getByRole('alert')).toContainText('The text is not valid UTF-8.');
  await button(page, 'Remove this file').click();
  await chooseFiles(page, button(page, 'Open a text file'), {
    'Sizes.TXT': Buffer.from(`\ufeff${lines.join('\r\n')}`, 'utf16le'),
  });
  await expect(page.getByText('Größe 1')).toBeVisible();
  await button(page, 'Create PDF').click();

  const { name, bytes } = await share(page);
  expect(name).toBe('Sizes.pdf');
  expect(pageTexts(bytes).flatMap((text) => text.split(/\n+/))).toEqual(lines);
  await button(page, 'Done').click();
  await expect.poll(countCopies).toBe(0);
});

test('a chosen page is shared and saved to photos as a picture of itself', async ({ page }) => {
  const change = (doc) => doc.getPage(1).drawRectangle({ x: 0, y: 0, width: 72, height: 72 });
  await launch(page);
  await openToolWith(page, 'From PDF', 'To images', {
    'Plan.pdf': await makePdf({ pages: 101, size: [144, 216], change }),
  });
  await choose(page, 'PNG');
  await choose(page, '300 DPI');
  await expect(page.getByRole('alert')).toHaveText('At 300 DPI, choose at most 100 pages at a time.');
  await field(page, 'Pages').fill('2');
  await button(page, 'Create images').click();
  await expect(heading(page, 'Images ready')).toBeVisible();

  const shared = await share(page);
  const image = readImage(shared.bytes);
  expect([shared.name, image.width, image.height]).toEqual(['Plan-002.png', 600, 900]);
  expect(distance(colorAt(image, 0.25, 0.9), colorAt(image, 0.75, 0.9))).toBe(255);
  expect(await share(page, button(page, 'Save to photos'))).toEqual(shared);
  await expect(page.getByText('Saved to your photos.')).toBeVisible();
});
