import { BLUE, findInk, GREEN, RED } from '../support/ink';
import { readImage, withExif } from '../support/make-image';
import { asJpeg, photograph, placedImages, printed, shaken } from '../support/printed-photos';
import { pagePixels, readPdf } from '../support/read-pdf';
import { button, chooseFiles, field, heading, launch, openTab, openTool, share } from './support/app';
import { test } from './support/camera-test';
import { FRAME } from './support/fake-camera';
import { capturePages, openScanner, saveScan, shutter } from './support/scanner';
import { readStorage } from './support/storage';
import { expect } from './support/test';

const BY_HAND = { settings: { autoCapture: false } };
const HUES = { red: RED, green: GREEN, blue: BLUE };
const MARKS = Object.keys(HUES);

const sheet = async (mark, pose) =>
  photograph(await printed({ mark, seed: MARKS.indexOf(mark) }), { ...FRAME, ...pose });
const card = async (mark, pose) =>
  photograph(await printed({ mark, seed: MARKS.indexOf(mark), shape: 'card', fontSize: 6 }), { ...FRAME, ...pose });

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const inDialog = (page, name) => button(page.getByRole('dialog'), name);
const markOn = (pixels) => MARKS.find((mark) => findInk(pixels, HUES[mark])?.strongest > 80);

async function saveAndShare(page, name) {
  await saveScan(page, name);
  // Without a GPU, a busy machine takes seconds over each page.
  await expect(heading(page, 'Saved')).toBeVisible({ timeout: 90_000 });
  return share(page);
}

async function storedPhotos(page) {
  return Object.keys(await readStorage(page)).filter((name) => name.startsWith('data/scan'));
}

test('acceptance 2: three captured pages become one document, and their photos are gone', async ({
  page,
  showCamera,
}) => {
  await launch(page, { ...BY_HAND, tier: 'free' });
  await openScanner(page);
  await expect(page.getByText('5 free scans left today').filter({ visible: true })).toBeVisible();
  await capturePages(page, 3, async (index) => showCamera(await sheet(MARKS[index])));

  const { name, bytes } = await saveAndShare(page);
  expect(name).toMatch(/^Scan \d{4}-\d\d-\d\d \d\d\.\d\d\.pdf$/);
  const pages = [1, 2, 3].map((number) => pagePixels(bytes, number));
  expect(pages.map(markOn)).toEqual(MARKS);
  expect(pages.map(({ width, height }) => `${width}×${height}`)).toEqual(Array(3).fill('595×842'));
  const { x, y } = findInk(pages[0], RED);
  expect(Math.hypot(x - 89.25, y - 89.25)).toBeLessThan(4);

  await button(page, 'Done').click();
  await openTab(page, 'Files');
  await expect(page.getByText(/^3 pages •/)).toHaveCount(1);
  expect(await storedPhotos(page)).toEqual([]);
});

test('acceptance 4: the front and back of a card, with a purpose line, make one A4 page', async ({
  page,
  showCamera,
}) => {
  await launch(page, { settings: { autoCapture: false, defaultFilter: 'bw' } });
  await openScanner(page, 'ID card');
  await expect(heading(page, 'Front')).toBeVisible();
  await showCamera(await card('blue'));
  await shutter(page).click();
  await expect(heading(page, 'Back')).toBeVisible();
  await showCamera(await card('green', { turn: -Math.PI / 2 }));
  await shutter(page).click();

  await expect(radio(page, 'Enhanced')).toBeChecked();
  await expect(radio(page, 'Back')).toBeChecked();
  await button(page, 'Rotate').click();
  await button(page, 'Add purpose line').click();
  await field(page, 'Recipient').fill('銀行');
  await inDialog(page, 'Done').click();
  await expect(page.getByRole('alert')).toHaveText('The font has no letters for: 銀 行');
  await field(page, 'Recipient').fill('the landlord');
  await inDialog(page, 'Done').click();

  const pdf = readPdf((await saveAndShare(page, 'Licence')).bytes);
  expect(pdf.countPages()).toBe(1);
  expect(pdf.loadPage(0).getBounds()).toEqual([0, 0, 595, 842]);
  const [front, back] = placedImages(pdf);
  expect(front.y + front.height).toBeLessThan(421);
  expect(back.y).toBeGreaterThan(421);
  for (const [{ pixels }, hue] of [
    [front, BLUE],
    [back, GREEN],
  ]) {
    const mark = findInk(pixels, hue);
    expect(mark.strongest).toBeGreaterThan(80);
    expect(mark.x / pixels.width).toBeCloseTo(0.15, 1);
    const purposeLine = findInk(pixels, RED);
    expect(purposeLine.right - purposeLine.left).toBeGreaterThan(pixels.width / 2);
  }
});

test('acceptance 10: without the camera, the scanner explains why and takes a photo instead, offline too', async ({
  page,
}) => {
  await launch(page);
  await page.context().setOffline(true);
  await openTool(page, 'Scan', 'Scan document');
  await expect(heading(page, 'Camera access is off')).toBeVisible();
  await expect(page.getByText(/needs the camera to photograph your pages/)).toBeVisible();
  await expect(button(page, 'Settings')).toBeVisible();

  const files = { 'page.jpg': asJpeg(await sheet('blue')), 'notes.jpg': 'not a picture' };
  await chooseFiles(page, button(page, 'Import photo instead'), files);
  await expect(page.getByRole('alert')).toHaveText('notes.jpg: Only JPG and PNG images can be used.');
  await inDialog(page, 'Close').click();
  expect(markOn(pagePixels((await saveAndShare(page)).bytes))).toBe('blue');
});

test('auto-capture takes each page once, even if it is shown again', async ({ page, showCamera }) => {
  await launch(page);
  await openScanner(page);
  const edges = page.getByRole('img', { name: 'Edges found' });
  async function swapFor(photo) {
    await showCamera();
    await expect(edges).toBeHidden();
    await showCamera(photo);
    await expect(edges).toBeVisible();
  }

  await swapFor(await sheet('red'));
  await expect(button(page, 'Review (1)')).toBeVisible();
  await swapFor(await sheet('green'));
  await expect(button(page, 'Review (2)')).toBeVisible();
  await swapFor(await sheet('red', { turn: -0.1, fill: 0.7 }));
  await expect(page.getByText('Already scanned')).toBeVisible();
  await button(page, 'Review (2)').click();
  await expect(page.locator('video')).toHaveCount(0);
});

test('the shutter shows the cropped page over the viewfinder for a moment', async ({ page, showCamera }) => {
  await launch(page, BY_HAND);
  await showCamera(await sheet('green'));
  await openScanner(page);
  await expect(page.getByRole('img', { name: 'Edges found' })).toBeVisible();
  // It comes and goes between two of a locator's looks.
  const shown = await page.evaluateHandle(() => ({
    uri: new Promise((resolve) =>
      document.addEventListener(
        'load',
        ({ target }) => target.alt === 'The page just taken' && resolve(target.src),
        true,
      ),
    ),
  }));
  await shutter(page).click();

  const glimpse = readImage(Buffer.from((await shown.evaluate(({ uri }) => uri)).split(',')[1], 'base64'));
  expect(glimpse.height / glimpse.width).toBeCloseTo(842 / 595, 1);
  expect(findInk(glimpse, GREEN).x / glimpse.width).toBeCloseTo(0.15, 1);
  await expect(page.getByAltText('Page 1')).toBeVisible();
  await expect(page.getByAltText('The page just taken')).toBeHidden();
});

test('a photo that is stored on its side is cropped and saved upright', async ({ page }) => {
  await launch(page, BY_HAND);
  await openScanner(page);
  const lying = await sheet('red', { width: 2000, height: 1500, turn: -Math.PI / 2 });
  await chooseFiles(page, button(page, 'Photos'), { 'lying.jpg': withExif(asJpeg(lying), { orientation: 6 }) });
  await expect(heading(page, 'Page 1 of 1')).toBeVisible();

  const saved = pagePixels((await saveAndShare(page)).bytes);
  expect([saved.width, saved.height]).toEqual([595, 842]);
  const { x, y } = findInk(saved, RED);
  expect(Math.hypot(x - 89.25, y - 89.25)).toBeLessThan(4);
});

test('the review retakes, deletes, reorders, turns, filters and crops pages', async ({ page }) => {
  await launch(page, BY_HAND);
  await openScanner(page);
  const [red, green, blue] = await Promise.all(MARKS.map((mark) => sheet(mark)));
  const photos = { '1.jpg': asJpeg(shaken(green, 12)), '2.jpg': asJpeg(green), '3.jpg': asJpeg(blue) };
  await chooseFiles(page, button(page, 'Photos'), photos);

  await button(page, 'Retake the blurred photo').click();
  await chooseFiles(page, button(page, 'System camera'), { 'sharp.jpg': asJpeg(red) });
  await expect(heading(page, 'Page 1 of 3')).toBeVisible();
  await expect(page.getByText(/looks blurred/)).toBeHidden();
  await button(page, 'Rotate').click();
  await radio(page, 'Original').click();
  await button(page, 'Use filter on all pages').click();

  await button(page, 'Page 2').click();
  await button(page, 'Delete').click();
  await inDialog(page, 'Delete').click();
  await button(page, 'Reorder pages').click();
  await button(page, 'Move earlier').click();
  await button(page, 'Done').click();

  await button(page, 'Crop').click();
  await button(page, 'Reset').click();
  const [near, far] = ['Top left corner', 'Bottom right corner'].map((name) => button(page, name));
  const [start, end] = [await near.boundingBox(), await far.boundingBox()];
  await near.hover();
  await page.mouse.down();
  await page.mouse.move(end.x + 40, end.y + 40, { steps: 4 });
  await expect(page.getByRole('img', { name: 'Magnified corner' })).toBeVisible();
  await page.mouse.up();
  const travelled = ((await near.boundingBox()).x - start.x) / (end.x - start.x);
  expect(travelled).toBeGreaterThan(0.4);
  expect(travelled).toBeLessThan(0.5);
  await button(page, 'Reset').click();
  await button(page, 'Done').click();

  const { bytes } = await saveAndShare(page);
  expect(readPdf(bytes).countPages()).toBe(2);
  const [whole, turned] = [pagePixels(bytes, 1), pagePixels(bytes, 2)];
  expect([markOn(whole), markOn(turned)]).toEqual(['blue', 'red']);
  expect(whole.height / whole.width).toBeCloseTo(4 / 3, 2);
  expect(Math.abs(whole.data[0] - blue.data[0])).toBeLessThan(6);
  expect([turned.width, turned.height]).toEqual([842, 595]);
  expect(findInk(turned, RED).x).toBeGreaterThan(700);
});

test('an unfinished scan is offered again after a restart, and discarding it deletes its photos', async ({ page }) => {
  await launch(page, BY_HAND);
  await openScanner(page);
  await capturePages(page, 2);
  await button(page, 'Close').click();
  await button(page, 'Keep for later').click();
  await button(page, 'Scan document').click();
  await expect(heading(page, 'Continue your unfinished scan?')).toBeVisible();

  await page.reload();
  await button(page, 'Continue the scan').click();
  await expect(heading(page, 'Page 1 of 2')).toBeVisible();
  await expect(page.getByRole('img', { name: 'The page as it will be saved' }).last()).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard scan').click();
  await expect(heading(page, 'No PDFs yet')).toBeVisible();
  await expect(button(page, 'Continue the scan')).toBeHidden();
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});
