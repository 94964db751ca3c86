import * as mupdf from 'mupdf';
import { pdfWithBrokenPage } from '../support/broken-page';
import { makePdf } from '../support/make-pdf';
import { pageTexts } from '../support/read-pdf';
import { button, field, heading, importPdfs, launch, share, unlock } from './support/app';
import { expect, test } from './support/test';

const picture = (page, number) => page.getByRole('img', { name: `Page ${number}`, exact: true });
const position = (page) => page.getByRole('button', { name: /^Page [\d,]+ of/ });
const currentPage = async (page) => Number((await position(page).innerText()).split(' ')[1].replace(',', ''));

async function view(page, bytes) {
  await launch(page);
  await importPdfs(page, { 'Report.pdf': bytes });
  await button(page, 'Report').click();
  await expect(picture(page, 1)).toBeInViewport();
}

async function jumpTo(page, number) {
  await position(page).click();
  await field(page, 'Page number').fill(String(number));
  await button(page, 'Go').click();
}

/** Moves fingers, each given as [fromX, fromY, toX, toY]. */
async function touch(page, ...fingers) {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= 20; step++) {
    const touchPoints = fingers.map(([x, y, toX, toY]) => ({
      x: x + ((toX - x) * step) / 20,
      y: y + ((toY - y) * step) / 20,
    }));
    await devTools.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Lines so fine that a picture of the whole page shows only grey. */
function finelyRuledPdf([width, height], pitch) {
  return makePdf({
    size: [width, height],
    change(doc) {
      for (let x = 0; x < width; x += pitch) doc.getPage(0).drawRectangle({ x, width: pitch / 4, height });
    },
  });
}

async function contrastOnScreen(page) {
  const patch = await page.screenshot({ clip: { x: 150, y: 400, width: 60, height: 4 } });
  const values = new mupdf.Image(patch).toPixmap().getPixels();
  return Math.max(...values) - Math.min(...values);
}

test('5,000 pages: scrolls, jumps, draws only what is near, and resumes after a restart', async ({ page }) => {
  const turnSome = (doc) => doc.getPages().forEach((sheet, index) => index % 3 === 2 && sheet.setWidth(1200));
  await view(page, await makePdf({ pages: 5000, change: turnSome }));
  await touch(page, [200, 650, 200, 100]);
  await expect.poll(() => currentPage(page)).toBeGreaterThan(1);

  // The handle shows only for a moment after the pages move.
  await expect(async () => {
    await page.mouse.move(370, 80);
    await page.mouse.wheel(0, 100);
    const { y } = await page.getByTestId('scroll-thumb').boundingBox({ timeout: 5000 });
    await touch(page, [370, y + 24, 370, 600]);
    expect(await currentPage(page)).toBeGreaterThan(2000);
  }).toPass();

  await position(page).click();
  await field(page, 'Page number').fill('5001');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 1 to 5000.');
  await button(page, 'Cancel').click();
  await jumpTo(page, 4321);
  await expect(picture(page, 4321)).toBeInViewport({ ratio: 1 });
  await button(page, 'Page 4323').click();
  await expect(picture(page, 4323)).toBeInViewport({ ratio: 1 });
  await expect(position(page)).toHaveAccessibleName('Page 4,323 of 5,000');
  expect(await page.getByRole('img', { name: /^Page/ }).count()).toBeLessThan(8);

  await button(page, 'Close document').click();
  await button(page, 'Report').click();
  await expect(position(page)).toHaveAccessibleName('Page 4,323 of 5,000');
  await page.reload();
  await button(page, 'Report').click();
  await expect(picture(page, 4323)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Page 4323')).toBeInViewport();
});

test('zooms by pinch, double tap and buttons, and is sharp when zoomed', async ({ page }) => {
  await view(page, await finelyRuledPdf([595, 842], 0.8));
  const fitted = await picture(page, 1).boundingBox();
  const zoom = async () => (await picture(page, 1).boundingBox()).width / fitted.width;
  expect(await contrastOnScreen(page)).toBeLessThan(60);

  await touch(page, [120, 340, 120, 160], [120, 380, 120, 560]);
  await expect.poll(zoom).toBeGreaterThan(2);
  const pinched = await picture(page, 1).boundingBox();
  expect((120 - pinched.x) / pinched.width).toBeCloseTo((120 - fitted.x) / fitted.width, 1);
  expect((360 - pinched.y) / pinched.height).toBeCloseTo((360 - fitted.y) / fitted.height, 1);

  await touch(page, [120, 340, 120, 160], [120, 380, 120, 560]);
  await expect(button(page, 'Zoom in')).toBeDisabled();
  await expect.poll(() => contrastOnScreen(page)).toBeGreaterThan(150);

  await page.mouse.dblclick(200, 300);
  await expect(button(page, 'Zoom out')).toBeDisabled();
  await button(page, 'Zoom in').click();
  await expect.poll(zoom).toBeCloseTo(1.6);
});

test('a receipt too long for one picture is sharp to its end', async ({ page }) => {
  await view(page, await finelyRuledPdf([200, 9000], 2));
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 50_000);
  await expect.poll(async () => (await picture(page, 1).boundingBox()).y).toBeLessThan(-15_000);
  await expect.poll(() => contrastOnScreen(page)).toBeGreaterThan(150);
});

test('Find counts the matches, marks them and steps through them', async ({ page }) => {
  const addWords = (doc) =>
    [2, 9, 30].forEach((number) => doc.getPage(number - 1).drawText('Deposit', { x: 300, y: 200, size: 20 }));
  await view(page, await makePdf({ pages: 30, change: addWords }));
  await jumpTo(page, 5);
  await expect(position(page)).toHaveAccessibleName('Page 5 of 30');
  await button(page, 'Find in document').click();
  await field(page, 'Find in document').fill('DEPOSIT');
  await expect(page.getByText('Match 2 of 3')).toBeVisible();

  const mark = page.getByTestId('current-match');
  await expect(mark).toBeInViewport();
  const [sheet, box] = [await picture(page, 9).boundingBox(), await mark.boundingBox()];
  expect(((box.x - sheet.x) / sheet.width) * 595).toBeCloseTo(300, -1);
  expect(((box.y + box.height / 2 - sheet.y) / sheet.height) * 842).toBeCloseTo(842 - 206, -1);

  for (const [step, match, number] of [
    ['Next', 3, 30],
    ['Next', 1, 2],
    ['Previous', 3, 30],
  ]) {
    await button(page, `${step} match`).click();
    await expect(page.getByText(`Match ${match} of 3`)).toBeVisible();
    await expect(picture(page, number)).toBeInViewport();
    await expect(mark).toBeInViewport();
  }
  await field(page, 'Find in document').fill('refund');
  await expect(page.getByText('No matches')).toBeVisible();
  await button(page, 'Close search').click();
  await expect(position(page)).toHaveAccessibleName('Page 30 of 30');
});

test('in a window of another width, the place is kept and the page is drawn again', async ({ page }) => {
  await view(page, await makePdf({ pages: 300 }));
  await jumpTo(page, 250);
  await expect(picture(page, 250)).toHaveJSProperty('naturalWidth', 740);
  await page.setViewportSize({ width: 560, height: 844 });
  await expect(picture(page, 250)).toHaveJSProperty('naturalWidth', 1080);
  await expect(position(page)).toHaveAccessibleName('Page 250 of 300');
});

test('a page that cannot be drawn says so, and the others show', async ({ page }) => {
  await view(page, await pdfWithBrokenPage());
  await expect(page.getByText('Page 2 cannot be shown')).toBeVisible();
  await button(page, 'Page 3').click();
  await expect(picture(page, 3)).toBeInViewport();
});

test('the sheet leads to the tools, and the viewer follows the file that replaces its own', async ({ page }) => {
  await view(page, await makePdf({ pages: 4 }));
  await button(page, 'Page 3').click();
  await button(page, 'Document actions').click();
  await expect(button(page, 'Listen')).toBeVisible();
  await expect(button(page, 'Remove protection')).toHaveCount(0);
  await button(page, 'Protect').click();
  await field(page, 'Password').fill('secret12');
  await field(page, 'Confirm password').fill('secret12');
  await button(page, 'Protect').click();
  await expect(heading(page, 'Saved')).toBeVisible();
  await button(page, 'Back').click();

  await expect(heading(page, 'Password needed')).toBeVisible();
  await expect(page.locator('img[alt^="Page"]')).toHaveCount(0);
  await unlock(page, 'secret12');
  await expect(picture(page, 3)).toBeInViewport({ ratio: 1 });
  await button(page, 'Document actions').click();
  await expect(button(page, 'Remove protection')).toBeVisible();
  const { name, bytes } = await share(page);
  expect([name, pageTexts(bytes, 'secret12').length]).toEqual(['Report.pdf', 4]);
});
