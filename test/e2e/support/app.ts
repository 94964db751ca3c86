import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

const PICKABLE_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  txt: 'text/plain',
  zip: 'application/zip',
};

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const heading = (scope, name) => scope.getByRole('heading', { name, exact: true });

/**
 * Opens a fresh install. `tier` is 'pro', 'free', or 'none' for a build with no vendors.
 * `settings` are the app's preferences, and `dev` is the dev panel's state.
 */
export async function launch(page, { tier = 'pro', settings = {}, dev = {} } = {}) {
  const stored = {
    settings: { version: 1, state: settings },
    dev: {
      version: 0,
      state: { hasVendors: tier !== 'none', entitlement: { isPro: tier === 'pro' }, showsPanel: false, ...dev },
    },
  };
  await page.addInitScript((entries) => {
    if (window !== window.top) return;
    for (const [key, value] of Object.entries(entries)) localStorage[key] ??= JSON.stringify(value);
  }, stored);
  const crashed = new Promise((_, reject) => page.once('pageerror', reject));
  const started = page.goto('/').then(() => page.getByRole('tablist').waitFor({ timeout: 60_000 }));
  await Promise.race([started, crashed]);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Presses `trigger`, and answers the system picker with files given as { 'name.pdf': bytes }. */
export async function chooseFiles(page, trigger, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await chooser.setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: PICKABLE_TYPES[name.split('.').pop().toLowerCase()] ?? 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Imports from the Files tab, and waits for each document's row. */
export async function importPdfs(page, files) {
  await chooseFiles(page, button(page, 'Import'), files);
  for (const name of Object.keys(files)) await expect(button(page, name.replace(/\.pdf$/i, ''))).toBeVisible();
}

export async function openTool(page, category, tool) {
  await openTab(page, 'Tools');
  const group = button(page, category).and(page.locator('[aria-expanded]'));
  if ((await group.getAttribute('aria-expanded')) === 'false') await group.click();
  await button(page, tool).click();
}

/** Opens a tool on a PDF from the device, unlocking it at the import and again in the tool. */
export async function openToolWith(page, category, tool, files, password) {
  await openTool(page, category, tool);
  await chooseFiles(page, button(page, 'From this phone'), files);
  if (password) await unlock(page, password);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  if (password) await unlock(page, password);
}

export async function unlock(page, password) {
  await field(page, 'Password').fill(password);
  await button(page, 'Unlock').click();
}

/** Presses a share button, and gives the file that left the app. */
export async function share(page, trigger = button(page, 'Share')) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
  return { name: download.suggestedFilename(), bytes: new Uint8Array(await readFile(await download.path())) };
}
