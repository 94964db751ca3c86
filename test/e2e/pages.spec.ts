import { makeBook } from '../support/make-book';
import { encryptPdf, makePdf } from '../support/make-pdf';
import { holdsText, pageTexts, readPdf } from '../support/read-pdf';
import { button, chooseFiles, field, importPdfs, launch, openTool, openToolWith, share, unlock } from './support/app';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

const pageCell = (page, number) => page.getByRole('checkbox', { name: `Page ${number}`, exact: true });

/** The page texts of each stored document. */
async function storedTexts(page) {
  const files = Object.entries(await readStorage(page)).filter(([path]) => /documents\/.*\.pdf$/.test(path));
  return files.map(([, bytes]) => pageTexts(bytes).join()).sort();
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Presses until the cell grows, as it does when it is lifted. */
async function lift(page, locator) {
  await locator.hover();
  const { width } = await locator.boundingBox();
  await page.mouse.down();
  await expect.poll(async () => (await locator.boundingBox()).width).toBeGreaterThan(width);
}

async function drag(page, from, to) {
  await from.hover();
  const target = await centreOf(to);
  await lift(page, from);
  await page.mouse.move(...target, { steps: 5 });
  await page.mouse.up();
}

test('acceptance 5: PDFs of 2 and 3 pages merge into 5 pages in the chosen order', async ({ page }) => {
  await launch(page);
  await openToolWith(page, 'Pages', 'Merge', {
    'Lease.pdf': await makePdf({ pages: 2, marker: 'Lease' }),
    'Annex.pdf': await makePdf({ pages: 3, marker: 'Annex' }),
  });
  await expect(page.getByText('Documents: 2 of 50 • Pages: 5 of 500')).toBeVisible();
  await drag(page, page.getByText('Annex', { exact: true }).last(), page.getByText('Lease', { exact: true }).last());
  await field(page, 'Name').fill('Both');
  await button(page, 'Merge').click();

  const { name, bytes } = await share(page);
  expect(name).toBe('Both.pdf');
  expect(pageTexts(bytes)).toEqual(['Annex 1', 'Annex 2', 'Annex 3', 'Lease 1', 'Lease 2']);
});

test('Merge starts from a selection in Files, and a failure names its input', async ({ page }) => {
  const form = await makeBook({ change: ({ set }) => set({ NeedsRendering: true }) });
  await launch(page);
  await importPdfs(page, { 'Lease.pdf': await makePdf(), 'Visa form.pdf': form });
  await button(page, 'Lease').hover();
  await page.mouse.down();
  await expect(page.getByRole('checkbox', { name: 'Lease' })).toBeChecked();
  await page.mouse.up();
  await page.getByRole('checkbox', { name: 'Visa form' }).click();
  await button(page, 'Merge').click();

  await expect(page.getByText('Documents: 2 of 50 • Pages: 5 of 500')).toBeVisible();
  await button(page, 'Merge').click();
  await expect(page.getByRole('alert')).toContainText('Visa form: This form is made with XFA alone');
});

test('Merge names its limits, asks for a locked input’s password, and protects the result', async ({ page }) => {
  await launch(page);
  await openTool(page, 'Pages', 'Merge');
  const locked = encryptPdf(await makePdf({ marker: 'Pay' }), { password: 'secret12' });
  await chooseFiles(page, button(page, 'From this phone'), { 'Pay.pdf': locked });
  await unlock(page, 'secret12');
  await expect(page.getByText('Add at least one more document.')).toBeVisible();
  await expect(button(page, 'Merge')).toBeDisabled();

  await button(page, 'Add PDFs').click();
  await chooseFiles(page, button(page, 'From this phone'), {
    'Long.pdf': await makePdf({ pages: 499 }),
    'Cover.pdf': await makePdf({ marker: 'Cover' }),
  });
  await expect(page.getByRole('alert')).toContainText('at most 500 pages');
  for (const [name, choice] of Object.entries({ Long: 'Remove from the list', Cover: 'Move up' })) {
    await button(page, `Options for ${name}`).click();
    await button(page, choice).click();
  }
  await expect(page.getByText('Uses the password and permissions of “Pay”.')).toBeVisible();

  await button(page, 'Merge').click();
  await expect(page.getByText('Enter the password for “Pay”.')).toBeVisible();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await button(page, 'Merge').click();
  await unlock(page, 'not it');
  await expect(page.getByText('That password is not right.')).toBeVisible();
  await unlock(page, 'secret12');

  const { bytes } = await share(page);
  expect(() => readPdf(bytes)).toThrow('password');
  expect(pageTexts(bytes, 'secret12')).toEqual(['Cover 1', 'Pay 1']);
  expect(Object.values(await readStorage(page)).some((stored) => stored.includes('secret12'))).toBe(false);
});

test('acceptance 6: extracting 2-4 of 10 pages makes a document of 3, and leaves the original', async ({ page }) => {
  const original = await makePdf({ pages: 10 });
  await launch(page);
  await openToolWith(page, 'Pages', 'Split or extract', { 'Report.pdf': original });
  await field(page, 'Pages').fill('2-4, 9-12');
  await expect(page.getByRole('alert')).toHaveText('“9-12” is outside pages 1 to 10.');
  await field(page, 'Pages').fill('2-4');
  await button(page, 'Extract').click();

  const { name, bytes } = await share(page);
  expect(name).toBe('Report (pages 2-4).pdf');
  expect(pageTexts(bytes)).toEqual(['Page 2', 'Page 3', 'Page 4']);
  expect(holdsText(bytes, 'Page 5')).toBe(false);
  expect(Object.values(await readStorage(page)).some((stored) => stored.equals(original))).toBe(true);
});

test('a split every 2 pages saves each part', async ({ page }) => {
  await launch(page);
  await openToolWith(page, 'Pages', 'Split or extract', { 'Slips.pdf': await makePdf({ pages: 5, marker: 'P' }) });
  await page.getByRole('radio', { name: 'Every N pages' }).click();
  await field(page, 'Pages in each file').fill('0');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 5.');
  await field(page, 'Pages in each file').fill('2');
  await button(page, 'Split').click();
  await button(page, 'Show in Files').click();

  await expect(button(page, 'Slips (page 5)')).toBeVisible();
  expect(await storedTexts(page)).toEqual(['P 1,P 2', 'P 1,P 2,P 3,P 4,P 5', 'P 3,P 4', 'P 5']);
});

test('Organize drags, moves, turns, deletes and undoes, then replaces the original', async ({ page }) => {
  await launch(page);
  await openToolWith(page, 'Pages', 'Organize', { 'Notes.pdf': await makePdf({ pages: 5 }) });
  await expect(button(page, 'Save')).toBeDisabled();
  await drag(page, pageCell(page, 1), pageCell(page, 5));
  await expect(pageCell(page, 1)).not.toBeChecked();

  await pageCell(page, 3).click();
  await button(page, 'Move earlier').click();
  await expect(button(page, 'Move earlier')).toBeDisabled();
  await button(page, 'Rotate right').click();
  await button(page, 'Delete').click();
  await button(page, 'Undo').click();
  await pageCell(page, 4).click();
  await button(page, 'Delete').click();
  await button(page, 'Select all').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('A document needs at least one page.')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Replace the original').click();

  const { bytes } = await share(page);
  expect(await storedTexts(page)).toEqual(['Page 3,Page 2,Page 5,Page 1']);
  expect(readPdf(bytes).findPage(0).get('Rotate').asNumber()).toBe(90);
  expect(holdsText(bytes, 'Page 4')).toBe(false);
});

test('Organize mounts few of 500 pages, and scrolls while a page is held at the edge', async ({ page }) => {
  await launch(page);
  await openToolWith(page, 'Pages', 'Organize', { 'Book.pdf': await makePdf({ pages: 500 }) });
  await lift(page, pageCell(page, 1));
  const [x, y] = await centreOf(button(page, 'Select all'));
  await page.mouse.move(x, y, { steps: 5 });
  await expect(pageCell(page, 2)).toHaveCount(0);
  await expect(pageCell(page, 12)).toHaveCount(0);
  await page.mouse.up();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(30);
  await button(page, 'Save').click();
  await button(page, 'Save as a copy').click();

  const { name, bytes } = await share(page);
  expect(name).toBe('Book (organized).pdf');
  expect(pageTexts(bytes)).toHaveLength(500);
  expect(pageTexts(bytes).indexOf('Page 1')).toBeGreaterThan(20);
});

test('Metadata shows a protected file’s own values, and keeps them out of storage', async ({ page }) => {
  const plain = await makePdf({ change: (doc) => (doc.setTitle('Old title'), doc.setAuthor('Old author')) });
  await launch(page);
  await openToolWith(
    page,
    'Details',
    'Metadata',
    { 'Will.pdf': encryptPdf(plain, { password: 'secret12' }) },
    'secret12',
  );
  await expect(field(page, 'Title')).toHaveValue('Old title');
  await field(page, 'Title').fill('Завещание <A&B>');
  await field(page, 'Author').fill('');
  await field(page, 'Keywords').fill('miras, iki sözcük,');
  await button(page, 'Save').click();

  const { name, bytes } = await share(page);
  const saved = readPdf(bytes, 'secret12');
  expect(name).toBe('Will.pdf');
  expect(saved.getMetaData('info:Title')).toBe('Завещание <A&B>');
  expect(saved.getMetaData('info:Keywords')).toBe('miras, iki sözcük');
  expect(holdsText(bytes, 'Old author', 'secret12')).toBe(false);
  expect(Object.values(await readStorage(page)).some((stored) => stored.includes('Завещание'))).toBe(false);
});
