import { PDFName } from 'pdf-lib';
import { DARK, decodePng, findInk } from '../support/ink';
import { makeForm } from '../support/make-form';
import { encryptPdf, makePdf } from '../support/make-pdf';
import { pageTexts, readPdf } from '../support/read-pdf';
import { button, field, launch, openToolWith, share } from './support/app';
import { radio } from './support/marks';
import { expect, test } from './support/test';

const showsInk = async (target) => findInk(decodePng(await target.screenshot()), DARK)?.strongest > 150;

test('a protected form is filled on the page and from its list, and saved flat with its password', async ({ page }) => {
  await launch(page);
  await openToolWith(
    page,
    'Signing',
    'Sign',
    { 'Form.pdf': encryptPdf(await makeForm(), { password: 'secret12' }) },
    'secret12',
  );
  expect(await showsInk(button(page, 'Name'))).toBe(false);
  await expect(button(page, 'Reference')).toHaveCount(0);
  await button(page, 'Name').click();
  await field(page, 'Name').fill('Işık 字');
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toHaveText('The font has no letters for: 字');
  await field(page, 'Name').fill('Işık Жук');
  await button(page, 'Done').click();
  await page.getByRole('checkbox', { name: 'Agree' }).click();
  await expect.poll(() => showsInk(button(page, 'Name'))).toBe(true);
  await expect.poll(() => showsInk(page.getByRole('checkbox', { name: 'Agree' }))).toBe(true);

  await button(page, 'Form fields').click();
  await radio(page.getByRole('dialog'), 'Plan: Yearly').click();
  await button(page, 'City').click();
  await radio(page, 'Berlin').click();
  await expect(button(page, 'City')).toContainText('Berlin');
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(radio(page, 'Plan: Yearly')).toBeChecked();
  await button(page, 'Save signed copy').click();
  await expect(page.getByRole('switch', { name: 'Flatten the form' })).toBeChecked();
  await button(page, 'Save').click();

  const { bytes } = await share(page);
  expect(() => readPdf(bytes)).toThrow('password');
  expect(pageTexts(bytes, 'secret12')[0]).toMatch(/Işık Жук\s+REF-204\s+Berlin/);
  expect(readPdf(bytes, 'secret12').loadPage(0).getWidgets()).toEqual([]);
});

test('a form made with XFA alone says so', async ({ page }) => {
  const change = ({ catalog, context }) =>
    catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [], XFA: context.register(context.stream('<xdp/>')) }));
  await launch(page);
  await openToolWith(page, 'Signing', 'Sign', { 'Visa.pdf': await makePdf({ change }) });
  await expect(page.getByText('This form is made with XFA alone')).toBeVisible();
});
