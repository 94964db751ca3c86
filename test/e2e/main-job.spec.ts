import { BLUE, findInk } from '../support/ink';
import { makePdf } from '../support/make-pdf';
import { photograph, printed } from '../support/printed-photos';
import { pagePixels, readPdf } from '../support/read-pdf';
import { button, importPdfs, launch, openTab, share } from './support/app';
import { test } from './support/camera-test';
import { FRAME } from './support/fake-camera';
import { PASSWORD, protectFromViewer } from './support/protect';
import { capturePages, openScanner, saveScan } from './support/scanner';
import { expect } from './support/test';

test('with no vendor handed in, a scan is read, protected and shared, and nothing is offered for sale', async ({
  page,
  showCamera,
}) => {
  await launch(page, { tier: 'none', settings: { autoCapture: false } });
  await importPdfs(page, { 'Lease.pdf': await makePdf() });
  await openScanner(page);
  await capturePages(page, 1, async () =>
    showCamera(await photograph(await printed({ mark: 'blue', seed: 1 }), FRAME)),
  );
  await saveScan(page, 'Invoice');
  await button(page, 'Open').click({ timeout: 90_000 });
  await expect(page.getByRole('img', { name: 'Page 1', exact: true }).first()).toBeVisible();
  await protectFromViewer(page);

  const { name, bytes } = await share(page);
  expect(name).toBe('Invoice.pdf');
  expect(() => readPdf(bytes)).toThrow('password');
  expect(findInk(pagePixels(bytes, 1, { password: PASSWORD }), BLUE).strongest).toBeGreaterThan(80);

  await page.reload();
  for (const kept of ['Invoice', 'Lease']) await expect(button(page, kept)).toBeVisible();
  for (const tab of ['Tools', 'Settings']) await openTab(page, tab);
  await expect(button(page, 'Contact support')).toBeAttached();
  await expect(page.getByText(/\bPRO\b|left today|Placeholder|Restore purchases/)).toHaveCount(0);
});
