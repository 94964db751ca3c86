import { makePdf } from '../support/make-pdf';
import { button, field, heading, importPdfs, launch, openTab, share } from './support/app';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

async function choose(page, setting, choice) {
  await button(page, setting).click();
  await page.getByRole('radio', { name: choice, exact: true }).click();
}

test('a new theme and language apply at once, and are kept', async ({ page }) => {
  await launch(page);
  await importPdfs(page, { 'Lease.pdf': await makePdf({ pages: 5 }) });
  await openTab(page, 'Settings');
  await choose(page, 'Theme', 'Dark');
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
  await choose(page, 'Language', 'Русский');
  await expect(heading(page, 'Настройки')).toBeVisible();

  await page.reload();
  await expect(page.getByText(/^5\sстраниц • \d\sКБ • \d+\s\p{Script=Cyrillic}/u)).toBeVisible();
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
});

test.describe('on a Turkish phone', () => {
  test.use({ locale: 'tr-TR' });
  test('the app starts in Turkish', async ({ page }) => {
    await launch(page);
    await expect(page.getByRole('tab', { name: 'Dosyalar' })).toBeVisible();
  });
});

test('Clear cache removes thumbnails and keeps documents', async ({ page }) => {
  const folders = async () =>
    Object.keys(await readStorage(page)).flatMap((name) => name.match(/^(cache|data)\/\w+/)?.[0] ?? []);
  await launch(page);
  await importPdfs(page, { 'Lease.pdf': await makePdf() });
  await expect.poll(folders).toEqual(['cache/derived', 'data/documents']);
  await openTab(page, 'Settings');
  await button(page, 'Clear cache').click();
  await button(page, 'Clear').click();
  await expect.poll(folders).toEqual(['data/documents']);
});

test('support flags a PRO message, and the privacy page lists licenses', async ({ page }) => {
  await launch(page);
  await openTab(page, 'Settings');
  await button(page, 'Contact support').click();
  await field(page, 'Message').fill('A page came out grey.');
  const { bytes } = await share(page, button(page, 'Share message'));
  expect(Buffer.from(bytes).toString()).toMatch(/^A page came out grey\.\s+\[Quirelock PRO, priority\] \d/);

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Privacy and/ }).click();
  await button(page, '@embedpdf/pdfium').click();
  await expect(page.getByRole('dialog')).toContainText('Copyright');
});
