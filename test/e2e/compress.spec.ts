import { encryptPdf } from '../support/make-pdf';
import { makeScan } from '../support/make-scan';
import { pagePixels, readPdf } from '../support/read-pdf';
import { button, field, launch, openToolWith, share } from './support/app';
import { expect, test } from './support/test';

test('a protected scan is offered its smallest legible size, and then fitted to a limit that it can meet', async ({
  page,
}) => {
  const scan = await makeScan(2, 200);
  await launch(page);
  await openToolWith(
    page,
    'Pages',
    'Fit to size',
    { 'Lease.pdf': encryptPdf(scan, { password: 'secret12' }) },
    'secret12',
  );
  await page.getByRole('radio', { name: '5 MB' }).click();
  await expect(button(page, 'Make it fit')).toBeDisabled();

  await page.getByRole('radio', { name: 'Another size' }).click();
  await field(page, 'Largest size').fill('0,02');
  await button(page, 'Make it fit').click();
  const dialog = page.getByRole('dialog', { name: 'That is too small to stay legible' });
  await dialog.getByRole('button', { name: /^Save at \d{3} KB$/ }).waitFor();
  await button(dialog, 'Cancel').click();

  await page.getByRole('radio', { name: '500 KB' }).click();
  await button(page, 'Make it fit').click();
  const { name, bytes } = await share(page);
  expect(name).toBe('Lease (smaller).pdf');
  expect(bytes.length).toBeLessThanOrEqual(500_000);
  expect(bytes.length).toBeGreaterThan(440_000);
  expect(() => readPdf(bytes)).toThrow('password');
  const [want, got] = [pagePixels(scan, 2).data, pagePixels(bytes, 2, { password: 'secret12' }).data];
  expect(got.filter((value, at) => Math.abs(value - want[at]) > 40).length / got.length).toBeLessThan(0.001);
});
