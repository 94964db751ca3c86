import { makePdf } from '../support/make-pdf';
import { pageTexts, readPdf } from '../support/read-pdf';
import { button, field, launch, openToolWith, share } from './support/app';
import { expect, test } from './support/test';

test('a protected document is shared under its name, and another reader needs its password', async ({ page }) => {
  await launch(page);
  await openToolWith(page, 'Security', 'Protect', { 'Lease.pdf': await makePdf({ pages: 2 }) });
  await field(page, 'Password').fill('secret12');
  await field(page, 'Confirm password').fill('secret12');
  await page.getByRole('switch', { name: 'Allow copying' }).click();
  await button(page, 'Protect').click();

  const { name, bytes } = await share(page);
  expect(name).toBe('Lease.pdf');
  expect(() => readPdf(bytes)).toThrow('password');
  expect(pageTexts(bytes, 'secret12')).toEqual(['Page 1', 'Page 2']);
  expect(readPdf(bytes, 'secret12').hasPermission('copy')).toBe(false);
});
