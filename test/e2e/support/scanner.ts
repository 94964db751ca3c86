import { expect } from '@playwright/test';
import { button, field, heading, openTool } from './app';

export const shutter = (page) => button(page, 'Take photo');

/** Allows the camera, and opens 'Scan document' or 'ID card'. Launch with `autoCapture: false` to count pages. */
export async function openScanner(page, tool = 'Scan document') {
  await page.context().grantPermissions(['camera']);
  await openTool(page, 'Scan', tool);
  await expect(shutter(page)).toBeEnabled();
}

/** Presses the shutter until a new scan has `count` pages, and goes on to the review. */
export async function capturePages(page, count, beforeEach = async () => {}) {
  for (let index = 0; index < count; index++) {
    await beforeEach(index);
    await shutter(page).click();
    await expect(button(page, `Review (${index + 1})`)).toBeVisible();
  }
  await button(page, `Review (${count})`).click();
  await expect(heading(page, `Page ${count} of ${count}`)).toBeVisible();
}

/** Presses Save in the review and confirms the name. What follows is the result, a failure or the Paywall. */
export async function saveScan(page, name) {
  await button(page, 'Save').click();
  const dialog = page.getByRole('dialog', { name: 'Name your scan' });
  if (name) await field(dialog, 'Name').fill(name);
  await button(dialog, 'Save').click();
}
