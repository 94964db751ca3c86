import { randomBytes } from 'node:crypto';
import { PDFName } from 'pdf-lib';
import { encryptPdf, makePdf } from '../support/make-pdf';
import { pageTexts, readPdf } from '../support/read-pdf';
import { button, field, heading, importPdfs, launch, openTab, openToolWith, share, unlock } from './support/app';
import { PASSWORD, protectFromViewer, typeNewPassword } from './support/protect';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

const namesHolding = (storage, text) =>
  Object.keys(storage).filter((name) => storage[name].toString('latin1').toLowerCase().includes(text));
const storedDocuments = async (page) =>
  Object.entries(await readStorage(page)).flatMap(([name, bytes]) =>
    name.startsWith('data/documents/') ? [bytes] : [],
  );

test('acceptance 7: a protected document asks for its password, and opens only with the right one', async ({
  page,
}) => {
  await launch(page);
  await importPdfs(page, { 'Lease.pdf': await makePdf({ pages: 2 }) });
  await button(page, 'Lease').click();
  await protectFromViewer(page);
  await button(page, 'Open').click();

  await expect(heading(page, 'Password needed')).toBeVisible();
  await unlock(page, 'secret13');
  await expect(page.getByRole('alert')).toHaveText('That password is not right.');
  await unlock(page, PASSWORD);
  await expect(page.getByRole('img', { name: 'Page 1', exact: true }).first()).toBeVisible();

  await button(page, 'Close document').click();
  await button(page, 'Lease').click();
  await expect(heading(page, 'Password needed')).toBeVisible();
});

test('Protect leaves no plain trace of the document anywhere in storage', async ({ page }) => {
  const secrets = ['zebratext', 'zebratitle', 'zebraauthor', 'zebrakeyword'];
  const plain = await makePdf({
    marker: 'zebratext',
    change(doc) {
      doc.setTitle('zebratitle');
      doc.setAuthor('zebraauthor');
      doc.setKeywords(['zebrakeyword']);
    },
  });
  await launch(page);
  await importPdfs(page, { 'Lease.pdf': plain });
  const traces = async () => {
    const storage = await readStorage(page);
    const cached = Object.keys(storage).flatMap((name) => name.match(/^cache\/\w+/) ?? []);
    return [...secrets.filter((secret) => namesHolding(storage, secret).length > 0), ...new Set(cached)];
  };
  await expect.poll(traces).toEqual([...secrets, 'cache/derived']);
  await button(page, 'Lease').click();
  await button(page, 'Document actions').click();
  await share(page);
  expect(await traces()).toContain('cache/shared');

  await protectFromViewer(page);
  await expect(heading(page, 'Saved')).toBeVisible();
  expect(await traces()).toEqual([]);
  const storage = await readStorage(page);
  expect(Object.keys(storage).filter((name) => name.startsWith('data/'))).toHaveLength(1);
  expect(namesHolding(storage, '%pdf-')).toHaveLength(1);
  const [stored] = await storedDocuments(page);
  expect(() => readPdf(stored)).toThrow('password');
});

test('the form names its errors, and the shared file has the chosen permissions', async ({ page }) => {
  await launch(page);
  await openToolWith(page, 'Security', 'Protect', { 'Lease.pdf': await makePdf({ pages: 2 }) });
  await field(page, 'Password').fill('abc');
  await button(page, 'Protect').click();
  await expect(page.getByRole('alert')).toHaveText(['Use at least 4 characters.', 'The two passwords differ.']);

  await typeNewPassword(page);
  await page.getByRole('switch', { name: 'Allow copying' }).click();
  await page.getByRole('switch', { name: 'Keep an unprotected copy' }).click();
  await button(page, 'Protect').click();
  const { name, bytes } = await share(page);
  expect(name).toBe('Lease (protected).pdf');
  expect(pageTexts(bytes, PASSWORD)).toEqual(['Page 1', 'Page 2']);
  expect(['copy', 'print'].map((permission) => readPdf(bytes, PASSWORD).hasPermission(permission))).toEqual([
    false,
    true,
  ]);
  expect(await storedDocuments(page)).toHaveLength(2);
});

test('Remove protection asks for the password even when the document is open', async ({ page }) => {
  await launch(page);
  const locked = encryptPdf(await makePdf(), { password: PASSWORD });
  await openToolWith(page, 'Security', 'Remove protection', { 'Lease.pdf': locked }, PASSWORD);
  await button(page, 'Back').click();
  await openTab(page, 'Files');
  await button(page, 'Lease').click();
  await unlock(page, PASSWORD);
  await page.getByRole('img', { name: 'Page 1', exact: true }).first().waitFor();
  await button(page, 'Document actions').click();
  await button(page, 'Remove protection').click();

  await field(page, 'Current password').fill('wrong');
  await button(page, 'Remove protection').click();
  await expect(page.getByRole('alert')).toHaveText('That password is not right.');
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Remove protection').click();
  expect(pageTexts((await share(page)).bytes)).toEqual(['Page 1']);
});

test('a large file, of which the viewer holds the only copy, reaches the job whole', async ({ page }) => {
  const payload = randomBytes(17_000_000);
  const large = await makePdf({
    change: ({ catalog, context }) => catalog.set(PDFName.of('Extra'), context.register(context.stream(payload))),
  });
  await launch(page);
  await openToolWith(page, 'Security', 'Protect', { 'Album.pdf': large });
  await typeNewPassword(page);
  await button(page, 'Protect').click();
  const stream = readPdf((await share(page)).bytes, PASSWORD)
    .getTrailer()
    .get('Root', 'Extra');
  expect(payload.equals(stream.readStream().asUint8Array())).toBe(true);
});

test('a digitally signed document is never replaced', async ({ page }) => {
  const signed = await makePdf({
    useObjectStreams: false,
    change: (doc) =>
      doc.catalog.set(PDFName.of('Perms'), doc.context.obj({ DocMDP: { Type: 'Sig', ByteRange: [0, 1, 2, 3] } })),
  });
  await launch(page);
  await openToolWith(page, 'Security', 'Protect', { 'Deed.pdf': signed });
  await expect(page.getByText('is digitally signed')).toBeVisible();
  await typeNewPassword(page);
  await button(page, 'Protect').click();
  await expect(heading(page, 'Saved')).toBeVisible();
  expect((await storedDocuments(page)).map((bytes) => bytes.equals(signed)).sort()).toEqual([false, true]);
});
