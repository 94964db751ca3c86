import { makePdf } from '../support/make-pdf';
import { pageTexts } from '../support/read-pdf';
import { button, field, importPdfs, launch, share } from './support/app';
import { PASSWORD, protectFromViewer } from './support/protect';
import { expect, test } from './support/test';

const picture = (page, number) => page.getByRole('img', { name: `Page ${number}`, exact: true });

/** Reloads the engine's page as soon as it has handed `operation` to a worker. */
function killEngineDuring(page, operation) {
  return page.frame({ url: /engine\.html/ }).evaluate((name) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...rest) {
      postMessage.call(this, message, ...rest);
      if (message.a?.[0]?.name !== name) return;
      // The worker is sent nothing more, so it cannot finish first.
      this.postMessage = () => {};
      location.reload();
    };
  }, operation);
}

/** Runs in the browser, where SQLite keeps a pool of files, each with a header of 4,096 bytes. */
async function harmDatabase(harm) {
  const folders = [await navigator.storage.getDirectory()];
  let harmedCount = 0;
  for (const folder of folders) {
    for (const entry of await Array.fromAsync(folder.values())) {
      if (entry.kind === 'directory') folders.push(entry);
      else if ((await (await entry.getFile()).slice(4096, 4102).text()) === 'SQLite') {
        if (harm === 'deleted') await folder.removeEntry(entry.name);
        else {
          const file = await entry.createWritable({ keepExistingData: true });
          await file.write({ type: 'write', position: 4196, data: new Uint8Array(20_000).fill(0xab) });
          await file.close();
        }
        harmedCount++;
      }
    }
  }
  return harmedCount;
}

test('an engine that dies mid-job fails the job clearly, and the viewer beneath and the next job work', async ({
  page,
}) => {
  await launch(page);
  await importPdfs(page, { 'Lease.pdf': await makePdf({ pages: 40 }) });
  await button(page, 'Lease').click();
  await expect(picture(page, 1)).toBeInViewport();

  await killEngineDuring(page, 'addProtection');
  await protectFromViewer(page);
  await expect(page.getByRole('alert')).toContainText('The work was interrupted');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await page.getByRole('button', { name: 'Page 1 of 40' }).click();
  await field(page, 'Page number').fill('30');
  await button(page, 'Go').click();
  await expect(picture(page, 30)).toBeInViewport();

  await protectFromViewer(page);
  await expect(button(page, 'Open')).toBeVisible();
  const { bytes } = await share(page);
  expect(() => pageTexts(bytes)).toThrow('password');
  expect(pageTexts(bytes, PASSWORD)).toHaveLength(40);
});

test('a document that could not be read opens at Try again', async ({ page }) => {
  await launch(page);
  await importPdfs(page, { 'Lease.pdf': await makePdf({ pages: 2 }) });
  const mend = await page.evaluateHandle(() => {
    const { files } = globalThis.runtime;
    const { readBase64 } = files;
    files.readBase64 = () => Promise.reject(new Error('Input/output error'));
    return () => (files.readBase64 = readBase64);
  });
  await button(page, 'Lease').click();
  await expect(page.getByText('This document did not open')).toBeVisible();

  await mend.evaluate((run) => run());
  await button(page, 'Try again').click();
  await expect(picture(page, 1)).toBeInViewport();
});

for (const harm of ['deleted', 'damaged']) {
  test(`a database that was ${harm} is rebuilt from the files at the next launch`, async ({ page }) => {
    await launch(page);
    await importPdfs(page, {
      'Lease.pdf': await makePdf({ pages: 2, change: (doc) => doc.setTitle('Flat 4') }),
      'Receipt.pdf': await makePdf({ marker: 'Receipt' }),
    });

    await page.route('/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/closed');
    // The files stay locked until the app's worker has gone.
    await expect(async () => expect(await page.evaluate(harmDatabase, harm)).toBe(1)).toPass({ timeout: 30_000 });

    await launch(page);
    await expect(page.getByRole('button', { name: /^Recovered document \d$/ })).toBeVisible();
    await importPdfs(page, { 'Later.pdf': await makePdf() });
    await page.reload();
    await expect(button(page, 'Later')).toBeVisible();
    await button(page, 'Flat 4').click();
    await expect(picture(page, 1)).toBeInViewport();
  });
}
