import { cornerPng, makeTurnedPdf, RED } from '../support/ink';
import { pageTexts } from '../support/read-pdf';
import { button, chooseFiles, field, launch, openTab, openToolWith, share } from './support/app';
import { expectAsSeen, LARGE_SCREEN, radio, seeInk } from './support/marks';
import { expect, test } from './support/test';

test.use({ viewport: LARGE_SCREEN });

const preview = (page, number) => page.getByRole('img', { name: `Preview of page ${number}` });

async function seePages(page, numbers) {
  const seen = [];
  for (const number of numbers) {
    if (seen.length > 0) await button(page, 'Next page').click();
    seen.push([number, await seeInk(preview(page, number), RED)]);
  }
  return seen;
}

test('acceptance 8: "DRAFT" at 30%, 45° and centred is saved as previewed, on turned and cropped pages', async ({
  page,
}) => {
  await launch(page);
  await openToolWith(page, 'Security', 'Watermark', { 'Plan.pdf': await makeTurnedPdf() });
  await field(page, 'Watermark text').fill('草稿 DRAFT');
  await expect(page.getByRole('alert')).toHaveText('The font has no letters for: 草 稿');
  await expect(button(page, 'Add watermark')).toBeDisabled();

  await field(page, 'Watermark text').fill('DRAFT');
  await radio(page, 'Red').click();
  await expect(page.getByText('30%', { exact: true })).toBeVisible();
  await expect(page.getByText('45°', { exact: true })).toBeVisible();
  await expect(radio(page, 'Center')).toBeChecked();
  const seen = await seePages(page, [1, 2, 3, 4]);
  await button(page, 'Add watermark').click();

  const { name, bytes } = await share(page);
  expect(name).toBe('Plan (watermarked).pdf');
  expect(pageTexts(bytes)).toEqual(['DRAFT', 'DRAFT', 'DRAFT', 'DRAFT']);
  for (const [number, ink] of seen) expectAsSeen(ink, bytes, number, RED);
});

test('a tiled logo is saved as previewed, and a file that is no image is refused by name', async ({ page }) => {
  await launch(page);
  await openToolWith(page, 'Security', 'Watermark', { 'Plan.pdf': await makeTurnedPdf() });
  await radio(page, 'Logo').click();
  await chooseFiles(page, button(page, 'Browse'), { 'Logo.png': Buffer.from('GIF89a, under another name') });
  await expect(page.getByRole('alert')).toHaveText('Logo.png: Only JPG and PNG images can be used.');
  await expect(button(page, 'Add watermark')).toBeDisabled();

  await chooseFiles(page, button(page, 'Browse'), { 'Logo.png': cornerPng(400, 200) });
  await page.getByRole('slider', { name: 'Size' }).click({ position: { x: 70, y: 22 } });
  await page.getByRole('switch', { name: 'Tiled' }).click();
  const seen = await seePages(page, [1, 2]);
  await button(page, 'Add watermark').click();

  const { bytes } = await share(page);
  for (const [number, ink] of seen) expectAsSeen(ink, bytes, number, RED);
});

test('a stamp goes on the chosen pages as previewed, and gives the copy its badge', async ({ page }) => {
  await launch(page);
  await openToolWith(page, 'Security', 'Stamp', { 'Plan.pdf': await makeTurnedPdf() });
  await radio(page, 'Private').click();
  await radio(page, 'Red').click();
  await radio(page, 'Bottom left').click();
  await field(page, 'Pages').fill('2, 9');
  await expect(button(page, 'Add stamp')).toBeDisabled();
  await field(page, 'Pages').fill('2, 4');
  const seen = await seePages(page, [2, 4]);
  await button(page, 'Add stamp').click();

  const { bytes } = await share(page);
  expect(pageTexts(bytes)).toEqual(['', 'PRIVATE', '', 'PRIVATE']);
  for (const [number, ink] of seen) expectAsSeen(ink, bytes, number, RED);
  await button(page, 'Done').click();
  await openTab(page, 'Files');
  await expect(button(page, 'Plan (Private)').getByText('Private', { exact: true })).toBeVisible();
});
