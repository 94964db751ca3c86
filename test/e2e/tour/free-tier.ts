import { addDocuments, makeLease } from './documents';

async function seeSettings({ page, find, text, press, see, seeDialog, openTab }) {
  await openTab('settings');
  await see('settings', find('button', 'settings:language'));
  for (const choice of ['language', 'theme', 'scanFilter', 'pageSize']) {
    await press(`settings:${choice}`);
    await seeDialog(`settings-${choice}`);
  }
  await press('settings:cache.clear');
  await seeDialog('settings-cache', 'cancel');
  await press('settings:privacy.title');
  await see('settings-privacy', text('settings:privacy.promise'));
  await press('back');
  await press('settings:support.title');
  await see('settings-support', text('settings:support.attached'));
  await press('back');
  await press('upgrade');
  await see('paywall', page.getByRole('radio').first());
  await press('paywall:restorePurchases');
  await see('paywall-refused', text('paywall:problems.nothingToRestore'));
  await press('back');
}

async function seeLock({ page, t, text, find, see }) {
  page.once('dialog', (prompt) => prompt.accept());
  await find('switch', 'settings:appLock').click();
  await page.getByRole('switch', { name: t('settings:appLock'), checked: true }).waitFor();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await see('lock', text('lock:title'));
}

/** Restarts with storage that fails at first, no records, and an engine that never loads, so the rebuild stays up. */
async function seeStartUp({ page, text, press, see }) {
  await page.evaluate(() => runtime.library.database.all('DELETE FROM documents'));
  await page.route(/engine\.html/, () => {});
  await page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = undefined;
    window.mendStorage = () => void Object.assign(IDBObjectStore.prototype, { getAllKeys });
  });
  await page.reload({ waitUntil: 'commit' });
  await see('start-failed', text('cannotStart'));
  await page.evaluate(() => mendStorage());
  await press('retry');
  await see('start-rebuilding', text('recovery.title'));
}

export async function tourFreeTier(guide) {
  const { page, find, text, see, openTab } = guide;
  await guide.start({ tier: 'free' });
  await addDocuments(guide, { Lease: await makeLease() });
  await see('files-free', find('button', 'pro'));
  await openTab('tools');
  await see('tools-free', find('button', 'tools:stamp.name'));
  await page.context().setOffline(true);
  await see('tools-offline', text('errors:offline'));
  await page.context().setOffline(false);
  for (const part of [seeSettings, seeLock, seeStartUp]) await part(guide);
}
