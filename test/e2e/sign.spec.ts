import { degrees } from 'pdf-lib';
import { BLUE, DARK, decodePng, edgesOf, findInk, makeTurnedPdf } from '../support/ink';
import { makePdf } from '../support/make-pdf';
import { pagePixels, pageTexts } from '../support/read-pdf';
import { button, field, heading, launch, openTab, openToolWith, share } from './support/app';
import { drag, drawAndPlace, expectAsSeen, LARGE_SCREEN, radio, seeInk, stroke } from './support/marks';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

const FLOURISH = [
  [40, 200],
  [70, 80],
  [100, 200],
  [130, 150],
  [260, 190],
];
const INITIALS = [
  [60, 200],
  [60, 100],
  [140, 200],
  [140, 100],
];

const pagePicture = (page, number) => page.getByRole('img', { name: `Page ${number}`, exact: true });
const deselect = async (page, number) => {
  const { x, y, width } = await pagePicture(page, number).boundingBox();
  await page.mouse.click(x + width / 2, y + 4);
  await expect(button(page, 'Resize')).toBeHidden();
};
const storedPngs = async (page) =>
  Object.entries(await readStorage(page)).flatMap(([path, bytes]) =>
    path.startsWith('data/signatures/') ? [bytes] : [],
  );

test('the pad keeps its drawing through a change of pen, and saves it trimmed and transparent', async ({ page }) => {
  await launch(page);
  await openTab(page, 'Signatures');
  await expect(heading(page, 'Draw your first signature')).toBeVisible();
  await button(page, 'New').click();
  for (const eraser of ['Undo', 'Clear']) {
    await expect(button(page, 'Save signature')).toBeDisabled();
    await stroke(page, INITIALS);
    await button(page, eraser).click();
  }
  await stroke(page, [
    [40, 100],
    [140, 100],
  ]);
  await radio(page, 'Blue').click();
  await radio(page, 'Thick').click();
  await stroke(page, [
    [140, 150],
    [240, 150],
  ]);
  await button(page, 'Save signature').click();
  await expect(page.getByRole('img', { name: 'Signature 1' })).toBeVisible();

  const { width, height, data } = decodePng((await storedPngs(page))[0]);
  const pixelAt = (x, y) => [...data.subarray((y * width + x) * 4).subarray(0, 4)];
  expect(pixelAt(40, 8)).toEqual([0, 0, 0, 255]);
  expect(BLUE(...pixelAt(width - 40, height - 3))).toBeGreaterThan(100);
  expect(pixelAt(40, height - 3)[3]).toBe(0);

  await button(page, 'Delete signature 1').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Draw your first signature')).toBeVisible();
  expect(await storedPngs(page)).toEqual([]);
});

test('acceptance 9: a drawn signature is saved where it was placed and resized, and is listed after a restart', async ({
  page,
}) => {
  await page.setViewportSize(LARGE_SCREEN);
  await launch(page);
  await openToolWith(page, 'Signing', 'Sign', { 'Lease.pdf': await makeTurnedPdf() });
  const signature = button(page, 'Placed signature');
  const seen = [];
  for (const number of [2, 1, 3, 4]) {
    await button(page, `Page ${number}`).click();
    if (number === 2) await drawAndPlace(page, FLOURISH);
    else for (const name of ['Add signature', 'Signature 1']) await button(page, name).click();
    const before = await signature.boundingBox();
    await drag(page, signature, -20 * number, 40);
    await drag(page, button(page, 'Resize'), 50, 25);
    const after = await signature.boundingBox();
    expect(after.width - before.width).toBeGreaterThan(30);
    expect(after.y - before.y).toBeGreaterThan(30);

    await button(page, 'Add text').click();
    await field(page, 'Text').fill('AVATAR Işık\nЖук');
    await button(page, 'Done').click();
    await drag(page, page.getByRole('button', { name: 'Placed text' }), -60, -70);
    await drag(page, button(page, 'Resize'), 70, 25);
    await deselect(page, number);
    for (const hue of [BLUE, DARK]) seen.push([await seeInk(pagePicture(page, number), hue), number, hue]);
  }
  await button(page, 'Save signed copy').click();

  const { name, bytes } = await share(page);
  expect(name).toBe('Lease (signed).pdf');
  for (const [ink, number, hue] of seen) expectAsSeen(ink, bytes, number, hue);
  await page.reload();
  await openTab(page, 'Signatures');
  await expect(page.getByRole('img', { name: 'Signature 1' })).toBeVisible();
});

test('a 12-page contract gets a name, a date, a tick, initials on each page and a signature, in one pass', async ({
  page,
}) => {
  const contract = await makePdf({
    pages: 12,
    marker: 'Clause',
    change: (doc) => doc.getPage(6).setRotation(degrees(90)),
  });
  await launch(page, { tier: 'free' });
  await openToolWith(page, 'Signing', 'Sign', { 'Contract.pdf': contract });
  await button(page, 'Add text').click();
  await field(page, 'Text').fill('Full Name');
  await button(page, 'Done').click();
  await drag(page, button(page, 'Placed text: Full Name'), -80, -100);
  await button(page, 'Add tick').click();
  await expect(button(page, 'Placed tick')).toBeVisible();
  await button(page, 'Remove from the page').click();
  await button(page, 'Add tick').click();
  await drag(page, button(page, 'Placed tick'), -120, -50);

  await drawAndPlace(page, INITIALS);
  await drag(page, button(page, 'Placed signature'), 130, 190);
  await page.getByRole('checkbox', { name: 'Repeat on every page' }).click();
  for (const number of [6, 9, 12]) await button(page, `Page ${number}`).click();
  await expect(button(page, 'Placed signature')).toHaveCount(1);
  await drawAndPlace(page, FLOURISH);
  await drag(page, button(page, 'Placed signature').last(), -80, 100);
  await button(page, 'Add today’s date').click();
  const date = (await page.getByRole('button', { name: 'Placed text' }).getAttribute('aria-label')).split(': ')[1];
  expect(Date.now() - Date.parse(date)).toBeLessThan(26 * 60 * 60 * 1000);
  await button(page, 'Save signed copy').click();

  const { bytes } = await share(page);
  const lines = pageTexts(bytes).map((text) => text.split(/\n+/));
  expect(lines[0]).toEqual(['Clause 1', 'Full Name', '✓']);
  expect(lines[11]).toEqual(['Clause 12', date]);
  const first = findInk(pagePixels(bytes, 1), BLUE);
  for (let number = 1; number < 12; number++) {
    const pixels = pagePixels(bytes, number);
    const [left, top, right, bottom] = edgesOf(pixels, BLUE);
    expect(Math.min(left / pixels.width, top / pixels.height), `page ${number}`).toBeGreaterThan(0.75);
    expect(Math.abs(right - left - (first.right - first.left))).toBeLessThan(3);
    expect(Math.abs(bottom - top - (first.bottom - first.top))).toBeLessThan(3);
  }
  expect(findInk(pagePixels(bytes, 12), BLUE).left).toBeLessThan(595 / 3);
});

test('a pinch resizes an item and not the page, and a zoomed page takes new items where it is in view', async ({
  page,
}) => {
  await launch(page);
  await openToolWith(page, 'Signing', 'Sign', { 'Lease.pdf': await makePdf() });
  await drawAndPlace(page, FLOURISH);
  const signature = button(page, 'Placed signature');
  await signature.hover();
  const [before, whole] = [await signature.boundingBox(), await pagePicture(page, 1).boundingBox()];
  const screen = await page.context().newCDPSession(page);
  const fingers = (reach) =>
    [-reach, reach].map((x, id) => ({ id, x: before.x + before.width / 2 + x, y: before.y + before.height / 2 }));
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
  for (let reach = 24; reach <= 100; reach += 4)
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(reach) });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await signature.boundingBox()).width).toBeGreaterThan(1.5 * before.width);
  expect(await pagePicture(page, 1).boundingBox()).toEqual(whole);

  await page.mouse.dblclick(whole.x + 20, whole.y + 20);
  await expect(button(page, 'Zoom out')).toBeEnabled();
  await expect(signature).not.toBeInViewport({ ratio: 0.5 });
  await button(page, 'Add tick').click();
  await expect(button(page, 'Placed tick')).toBeInViewport({ ratio: 0.9 });
});
