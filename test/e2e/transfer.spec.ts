import { encryptPdf, makePdf } from '../support/make-pdf';
import { button, chooseFiles, launch, openTab, share, unlock } from './support/app';
import { expect, test } from './support/test';

test('Export all takes the library to a new phone, and a second import doubles nothing', async ({ page, browser }) => {
  const passport = encryptPdf(await makePdf({ pages: 2 }), { password: 'secret12' });
  await launch(page);
  await chooseFiles(page, button(page, 'Import'), { 'Lease.pdf': await makePdf(), 'Passport.pdf': passport });
  await unlock(page, 'secret12');
  await expect(button(page, 'Passport')).toBeVisible();
  await openTab(page, 'Settings');
  await button(page, 'Export all').click();
  await button(page, 'Create zip').click();
  const { name, bytes } = await share(page);
  expect(name).toMatch(/^Quirelock \d{4}-\d\d-\d\d\.zip$/);

  const newPhone = await browser.newPage();
  await newPhone.routeWebSocket(/localhost/, () => {});
  await launch(newPhone);
  await chooseFiles(newPhone, button(newPhone, 'Import'), { [name]: bytes, 'Again.zip': bytes });
  await expect(newPhone.getByRole('status')).toHaveText('2 documents were added. 2 files were here already.');
  await expect(button(newPhone, 'Lease')).toBeVisible();
  await expect(button(newPhone, 'Passport')).toContainText('2 pages');
  await button(newPhone, 'Actions for Passport').click();
  expect((await share(newPhone)).bytes).toEqual(passport);
  await newPhone.close();
});
