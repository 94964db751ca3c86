import { makePdf } from '../support/make-pdf';
import { button, field, heading, importPdfs, launch, openTab } from './support/app';
import { expect, test } from './support/test';

function setVisibility(page, value) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

async function expectLocked(page) {
  await expect(heading(page, 'Quirelock is locked')).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName('Unlock Quirelock');
}

test('the app lock covers screens and dialogs, keeps what was typed, and holds over a restart', async ({ page }) => {
  let isOwner = true;
  page.on('dialog', (prompt) => (isOwner ? prompt.accept() : prompt.dismiss()));
  await launch(page);
  await importPdfs(page, { 'Lease.pdf': await makePdf() });
  await openTab(page, 'Settings');
  const setting = page.getByRole('switch', { name: 'App lock' });
  await expect(setting).not.toBeChecked();
  await setting.click();
  await expect(setting).toBeChecked();
  await openTab(page, 'Files');
  await button(page, 'Actions for Lease').click();
  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Half typed');

  isOwner = false;
  await setVisibility(page, 'hidden');
  await expectLocked(page);
  await Promise.all([page.waitForEvent('dialog'), setVisibility(page, 'visible')]);
  await expectLocked(page);
  isOwner = true;
  await button(page, 'Unlock Quirelock').click();
  await expect(field(page, 'Name')).toHaveValue('Half typed');

  isOwner = false;
  await Promise.all([page.waitForEvent('dialog', { timeout: 60_000 }), page.reload()]);
  await expectLocked(page);
});

test('the app lock keeps nobody out of a phone whose screen lock was removed', async ({ page }) => {
  await page.addInitScript(() => window === window.top && localStorage.setItem('screenLock', 'none'));
  await launch(page, { settings: { appLock: true } });
  await expect(heading(page, 'No PDFs yet')).toBeVisible();
});
