import { button, field } from './app';

export const PASSWORD = 'secret12';

export async function typeNewPassword(page, password = PASSWORD) {
  await field(page, 'Confirm password').fill(password);
  await field(page, 'Password').fill(password);
}

/** From the viewer, up to the tap on Protect. */
export async function protectFromViewer(page) {
  await button(page, 'Document actions').click();
  await button(page, 'Protect').click();
  await typeNewPassword(page);
  await button(page, 'Protect').click();
}
