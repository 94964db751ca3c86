import { ColorSpace, Matrix } from 'mupdf';
import { encryptPdf, makePdf } from '../support/make-pdf';
import { readPdf } from '../support/read-pdf';
import { button, chooseFiles, field, heading, importPdfs, launch, share, unlock } from './support/app';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

const dialog = (page) => page.getByRole('dialog');
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** The list reuses its rows, so their order on screen is not their order in the page. */
async function expectListed(page, names) {
  const listed = () =>
    page.getByRole('button', { name: /^Actions for / }).evaluateAll((dots) =>
      dots
        .map((each) => ({ name: each.ariaLabel.slice('Actions for '.length), box: each.getBoundingClientRect() }))
        .sort((a, b) => Math.round((a.box.top - b.box.top) / 20) || a.box.left - b.box.left)
        .map(({ name }) => name),
    );
  await expect.poll(listed).toEqual(names);
}

async function act(page, name, action) {
  await button(page, `Actions for ${name}`).click();
  await button(dialog(page), action).click();
}

test('acceptance 1: a fresh install shows "No PDFs yet", with Scan and Import', async ({ page }) => {
  await launch(page, { tier: 'free' });
  await expect(heading(page, 'No PDFs yet')).toBeVisible();
  await expect(button(page, 'Scan')).toBeVisible();
  await expect(button(page, 'Import')).toBeVisible();
});

test('documents are sorted, renamed, duplicated, starred and shared, and stay so after a restart', async ({ page }) => {
  const lease = await makePdf({ pages: 9 });
  await launch(page);
  await importPdfs(page, { 'Lease.pdf': lease, 'Receipt.pdf': await makePdf() });
  await expect(button(page, 'Lease')).toContainText(/9 pages • \d KB • \w+ \d+, \d{4}/);
  await expect(button(page, 'Lease').locator('img')).toHaveJSProperty('naturalWidth', 320);
  await expectListed(page, ['Receipt', 'Lease']);
  await page.getByRole('radio', { name: 'Size' }).click();
  await expectListed(page, ['Lease', 'Receipt']);
  await page.getByRole('radio', { name: 'Name' }).click();

  await act(page, 'Lease', 'Rename');
  await field(page, 'Name').fill('Rent 1/2');
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Name').fill('Sözleşme');
  await button(page, 'Save').click();
  await act(page, 'Sözleşme', 'Duplicate');
  await act(page, 'Sözleşme (2)', 'Add to favorites');
  await expect(page.getByRole('img', { name: 'Favorite' })).toBeVisible();
  await button(page, 'Show as a grid').click();

  await page.reload();
  await expect(button(page, 'Show as a list')).toBeVisible();
  await expectListed(page, ['Receipt', 'Sözleşme', 'Sözleşme (2)']);
  await checkbox(page, 'Favorites').click();
  await expectListed(page, ['Sözleşme (2)']);
  await button(page, 'Actions for Sözleşme (2)').click();
  expect(await share(page)).toEqual({ name: 'Sözleşme (2).pdf', bytes: lease });
});

test('a selection goes to Recently deleted, from where one is restored and one erased', async ({ page }) => {
  await launch(page);
  await importPdfs(page, { 'Lease.pdf': await makePdf(), 'Zanzibar.pdf': await makePdf({ marker: 'Zanzibar' }) });
  await button(page, 'Lease').hover();
  await page.mouse.down();
  await expect(checkbox(page, 'Lease')).toBeChecked();
  await page.mouse.up();
  await expect(button(page, 'Merge')).toBeDisabled();
  await checkbox(page, 'Zanzibar').click();
  const shared = [];
  page.on('download', (download) => shared.push(download.suggestedFilename()));
  await button(page, 'Share').click();
  await expect.poll(() => shared.toSorted()).toEqual(['Lease.pdf', 'Zanzibar.pdf']);
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(heading(page, 'No PDFs yet')).toBeVisible();

  await button(page, 'Recently deleted').click();
  await expect(page.getByText('15 days left')).toHaveCount(2);
  await button(page, 'Restore Lease').click();
  await expect(page.getByText('15 days left')).toHaveCount(1);
  await button(page, 'Delete Zanzibar now').click();
  await button(dialog(page), 'Delete now').click();
  await expect(heading(page, 'Nothing deleted lately')).toBeVisible();
  await button(page, 'Back').click();
  await expectListed(page, ['Lease']);
  const stored = Object.entries(await readStorage(page));
  expect(stored.filter(([path]) => path.startsWith('data/documents/'))).toHaveLength(1);
  expect(stored.filter((entry) => /zanzibar/i.test(entry.join())).map(([path]) => path)).toEqual([]);
});

test('a mixed pick loses nothing: each file is stored, refused by name, or sent to its converter', async ({ page }) => {
  const pdf = await makePdf();
  await launch(page);
  await chooseFiles(page, button(page, 'Import'), {
    'Empty.pdf': '',
    'Passport.pdf': encryptPdf(pdf, { password: 'secret12' }),
    'Page.pdf': '<html>',
    'Photo.png': readPdf(pdf).loadPage(0).toPixmap(Matrix.identity, ColorSpace.DeviceRGB).asPNG(),
    'First.txt': 'The first note',
    'Second.txt': 'The second note',
  });
  await unlock(page, 'secret12');
  await expect(button(page, 'Passport').getByRole('img', { name: 'Protected' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Empty.pdf: The file is empty. Page.pdf: The file is not a PDF.');
  await expect(page.getByText('3 files are waiting')).toBeVisible();

  for (const [name, converter] of [
    ['Photo', 'Images to PDF'],
    ['First', 'Text to PDF'],
    ['Second', 'Text to PDF'],
  ]) {
    await button(page, 'Convert the next file').click();
    await expect(heading(page, converter)).toBeVisible();
    if (name === 'Photo') await field(page, 'Name').fill(name);
    await expect(field(page, 'Name')).toHaveValue(name);
    await button(page, 'Create PDF').click();
    await button(page, 'Done').click();
  }
  await expectListed(page, ['Second', 'First', 'Photo', 'Passport']);
  await expect(button(page, 'Convert the next file')).toBeHidden();
});

test('a search shows the words that it found, and says when there are none', async ({ page }) => {
  await launch(page);
  await importPdfs(page, { 'Lease.pdf': await makePdf({ marker: 'Deposit' }), 'Receipt.pdf': await makePdf() });
  const search = field(page, 'Search names and text');
  await search.fill('RECE');
  await expectListed(page, ['Receipt']);
  await search.fill('deposit');
  await expect(button(page, 'Lease')).toContainText('Page 1 Deposit 1');
  await search.fill('walrus');
  await expect(heading(page, 'Nothing found')).toBeVisible();
  await button(page, 'Clear search').click();
  await expectListed(page, ['Receipt', 'Lease']);
});

test('a PDF that another app hands over is added and opened, and a bad one is explained', async ({ page }) => {
  await launch(page);
  await expect(heading(page, 'No PDFs yet')).toBeVisible();
  await page.evaluate(
    (bytes) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File(['<html>'], 'Page.pdf'));
      dataTransfer.items.add(new File([new Uint8Array(bytes)], 'Offer.pdf'));
      dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [...(await makePdf())],
  );
  const refusal = page.getByRole('dialog', { name: 'This file was not added' });
  await expect(refusal).toContainText('Page.pdf: The file is not a PDF.');
  await button(refusal, 'Close').click();
  await expect(heading(page, 'Offer')).toBeVisible();
  await page.reload();
  await expectListed(page, ['Offer']);
});
