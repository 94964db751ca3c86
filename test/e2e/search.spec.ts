import { linesPdf } from '../support/text-pdf';
import { button, field, heading, importPdfs, launch } from './support/app';
import { protectFromViewer } from './support/protect';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

const isStored = async (page, text) => Object.values(await readStorage(page)).some((bytes) => bytes.includes(text));

test('a search in Files opens at the match, and Protect erases the text that it searched', async ({ page }) => {
  await launch(page);
  await importPdfs(page, {
    'Lease.pdf': await linesPdf([
      ['Terms'],
      ['Rent'],
      ['The café pays a deposit.', 'The CAFE opens early.'],
      ['Café keys'],
    ]),
    'Receipt.pdf': await linesPdf([['Paid with thanks.']]),
  });
  await field(page, 'Search names and text').fill('cafe');
  await expect(button(page, 'Lease')).toContainText('The café pays a deposit.');
  await expect(button(page, 'Receipt')).toBeHidden();

  await button(page, 'Lease').click();
  await expect(page.getByText('Match 1 of 3')).toBeVisible();
  await expect(page.getByTestId('current-match')).toBeInViewport();
  await button(page, 'Previous match').click();
  await expect(page.getByText('Match 3 of 3')).toBeVisible();
  await expect(page.getByTestId('current-match')).toBeInViewport();
  await button(page, 'Close search').click();

  expect(await isStored(page, 'pays a deposit')).toBe(true);
  await protectFromViewer(page);
  await expect(heading(page, 'Saved')).toBeVisible();
  expect(await isStored(page, 'pays a deposit')).toBe(false);
});
