import { format } from 'date-fns';
import { makePdf } from '../support/make-pdf';
import { button, field, heading, launch, openTab, openTool, openToolWith } from './support/app';
import { PASSWORD, typeNewPassword } from './support/protect';
import { capturePages, openScanner, saveScan } from './support/scanner';
import { expect, test } from './support/test';

const usage = (counts) => ({ date: format(new Date(), 'yyyy-MM-dd'), scansSaved: 0, securityOps: 0, ...counts });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const subscribe = (page) => page.getByRole('button', { name: /^Subscribe for/ });

async function startProtect(page) {
  await openToolWith(page, 'Security', 'Protect', { 'Lease.pdf': await makePdf() });
  await typeNewPassword(page);
}

async function setVendor(page, vendor, behaviour) {
  await button(page, 'Developer panel').click();
  await page.getByRole('radiogroup', { name: vendor }).getByRole('radio', { name: behaviour }).click();
  await button(page, 'Close').click();
}

const BY_HAND = { autoCapture: false };
const OFFLINE_MESSAGE = 'Connect or upgrade to PRO for offline use';

test('acceptance 3: the sixth scan of a day opens the Paywall, and its pages are still there afterwards', async ({
  page,
}) => {
  await launch(page, { tier: 'free', settings: BY_HAND, dev: { usage: usage({ scansSaved: 5 }) } });
  await openScanner(page);
  await capturePages(page, 2);
  await saveScan(page);
  await expect(subscribe(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Page 2 of 2')).toBeVisible();

  await saveScan(page);
  await subscribe(page).click();
  await expect(heading(page, 'Saved')).toBeVisible({ timeout: 90_000 });
  await expect(page.getByText(/^2 pages/).filter({ visible: true })).toBeVisible();
});

test('acceptance 12: offline, PRO scans and protects, and sees no ad', async ({ page, context }) => {
  await launch(page, { settings: BY_HAND });
  // The browser fetches its stand-in for Skia's thread here. A phone has Skia built in.
  await openScanner(page);
  await capturePages(page, 1);
  await context.setOffline(true);
  await saveScan(page);
  await button(page, 'Done').click({ timeout: 90_000 });
  for (let job = 0; job < 2; job++) {
    await startProtect(page);
    await button(page, 'Protect').click();
    await button(page, 'Done').click();
  }
  await openTab(page, 'Files');
  await expect(page.getByRole('img', { name: 'Protected' })).toHaveCount(2);
  await expect(page.getByText(/^Placeholder/)).toHaveCount(0);
});

test('acceptance 12: offline, a free user is told to connect or upgrade before scanning, and keeps the page tools', async ({
  page,
  context,
}) => {
  await launch(page, { tier: 'free', settings: BY_HAND });
  await context.setOffline(true);
  await context.grantPermissions(['camera']);
  await openTool(page, 'Scan', 'Scan document');
  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(shown(page, OFFLINE_MESSAGE)).toBeVisible();

  await page.getByRole('button', { name: /^Close/ }).click();
  await startProtect(page);
  await button(page, 'Protect').click();
  await expect(page.getByRole('alert')).toHaveText(OFFLINE_MESSAGE);
  for (const step of ['Back', 'Discard']) await button(page, step).click();
  await openToolWith(page, 'Pages', 'Split or extract', { 'Report.pdf': await makePdf({ pages: 3 }) });
  await field(page, 'Pages').fill('2');
  await page.getByRole('button', { name: /^(Extract|Split)/ }).click();
  await expect(heading(page, 'Saved')).toBeVisible();
});

test('the fourth security use opens the Paywall, keeps the work, and is saved after a purchase', async ({ page }) => {
  await launch(page, { tier: 'free', dev: { usage: usage({ securityOps: 3 }), showsPanel: true } });
  await startProtect(page);
  await button(page, 'Protect').click();
  await expect(subscribe(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Password')).toHaveValue(PASSWORD);

  await button(page, 'Protect').click();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await setVendor(page, 'Subscriptions', 'Fails');
  await button(page, 'Subscribe for $4.99 a month').click();
  await expect(page.getByRole('alert')).toContainText('The purchase did not go through');
  await setVendor(page, 'Subscriptions', 'Works');
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('no active subscription');
  await subscribe(page).click();
  await expect(heading(page, 'Saved')).toBeVisible();
});

test('a double tap costs one use, and the third job is followed by one interstitial', async ({ page }) => {
  await launch(page, { tier: 'free' });
  await expect(shown(page, 'Placeholder banner ad')).toBeVisible();
  for (const left of ['3 free uses', '2 free uses', '1 free use']) {
    await startProtect(page);
    await expect(shown(page, `${left} of security tools left today`)).toBeVisible();
    await button(page, 'Protect').evaluate((protect) => [protect.click(), protect.click()]);
    await button(page, 'Done').click();
  }
  await button(page, 'Close ad').click();
  await expect(shown(page, 'Today’s free uses of security tools are used up')).toBeVisible();
});

test('a stalled vendor counts as offline, and the app asks again when it returns to the foreground', async ({
  page,
}) => {
  await page.clock.install();
  await launch(page, {
    dev: { quotaCheck: 'stalls', entitlement: { isPro: true, expiresAt: new Date(Date.now() + 3_600_000) } },
  });
  await openTab(page, 'Tools');
  await expect(button(page, 'Remove hidden data')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 7_200_000);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(page, OFFLINE_MESSAGE)).toBeVisible();
  await expect(button(page, 'Remove hidden data')).toBeHidden();
});

test('the dev panel adds samples, ends PRO and resets the counters', async ({ page }) => {
  await launch(page, { dev: { usage: usage({ scansSaved: 5 }), showsPanel: true } });
  await button(page, 'Developer panel').click();
  for (const action of ['End PRO', 'Reset today’s counters', 'Add sample documents'])
    await button(page, action).click();
  await expect(button(page, 'Sample lease')).toBeVisible();
  await openTab(page, 'Tools');
  await expect(shown(page, '5 free scans left today')).toBeVisible();
});
