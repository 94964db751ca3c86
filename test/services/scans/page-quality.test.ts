import { rgb } from 'pdf-lib';
import { expect, test } from 'vitest';
import { BLUE, findInk, RED } from '../../support/ink';
import { readImage } from '../../support/make-image';
import { asJpeg, INKS, photograph, placedImages, printed } from '../../support/printed-photos';
import { pagePixels, readPdf } from '../../support/read-pdf';
import { editPages, pick, save, scanningRuntime } from '../../support/scanning';

const SMALL = { width: 600, height: 800 };

async function scan(photo, changes) {
  const runtime = await scanningRuntime();
  await pick(runtime, [asJpeg(photo)]);
  await editPages(runtime, () => ({ corners: photo.corners, ...changes }));
  return save(runtime);
}

/** The lowest and highest level within a box, given in points from the top left. */
function levelsIn({ data, width }, [left, top, right, bottom]) {
  const levels = [];
  for (let y = top; y < bottom; y++) levels.push(...data.subarray((y * width + left) * 3, (y * width + right) * 3));
  levels.sort((a, b) => a - b);
  return { darkest: levels[0], lightest: levels.at(-1) };
}

const BOXES = {
  solid: [70, 50, 250, 120],
  shadedMargin: [10, 200, 45, 500],
  litMargin: [560, 200, 585, 500],
  shadedText: [60, 200, 150, 300],
};

const draw = (page) => {
  page.drawRectangle({ x: 60, y: 710, width: 200, height: 90, color: rgb(0, 0, 0) });
  page.drawCircle({ x: 450, y: 750, size: 14, borderColor: INKS.blue, borderWidth: 1.5 });
};
const light = (x, y) => (x + 0.4 * y < 0.6 ? [0.45, 0.45, 0.5] : [1, 0.93, 0.8]);
const badlyLit = photograph(await printed({ draw }), { width: 1800, height: 2400, fill: 0.88, light });

test('Enhanced whitens the paper in and out of shadow, keeps a blue stamp and a black box, and fits in 300 KB', async () => {
  const pdf = await scan(badlyLit, { filter: 'enhanced' });
  const page = pagePixels(pdf);
  expect([page.width, page.height]).toEqual([595, 842]);
  expect(placedImages(readPdf(pdf))[0].pixels.height).toBeGreaterThanOrEqual((842 / 72) * 200);
  expect(pdf.length).toBeLessThanOrEqual(300_000);
  expect(levelsIn(page, BOXES.shadedMargin).darkest).toBeGreaterThan(245);
  expect(levelsIn(page, BOXES.litMargin).darkest).toBeGreaterThan(245);
  expect(levelsIn(page, BOXES.shadedText).darkest).toBeLessThan(110);
  expect(levelsIn(page, BOXES.solid).lightest).toBeLessThan(30);
  const stamp = findInk(page, BLUE);
  expect(stamp.strongest).toBeGreaterThan(120);
  expect(Math.hypot(stamp.x - 450, stamp.y - 92)).toBeLessThan(3);
});

test.each(['thumbnail', 'preview'])('a %s is cropped and whitened as the saved page is', async (grade) => {
  const runtime = await scanningRuntime();
  await pick(runtime, [asJpeg(badlyLit)], { preferredFilter: 'enhanced' });
  const [page] = runtime.scanner.state.getState().pages;
  const { base64 } = await runtime.scanner.picture(page, { pageSize: 'a4', purposeLines: [] }, grade);
  const picture = readImage(Buffer.from(base64, 'base64'));
  const scale = picture.height / 842;
  const levels = (box) =>
    levelsIn(
      picture,
      box.map((points) => Math.round(points * scale)),
    );
  expect(levels(BOXES.shadedMargin).darkest).toBeGreaterThan(235);
  expect(levels(BOXES.litMargin).darkest).toBeGreaterThan(235);
  expect(levels(BOXES.solid).lightest).toBeLessThan(40);
});

test('B&W is one bit deep, keeps a black box solid, and fits in 80 KB', async () => {
  const pdf = await scan(badlyLit, { filter: 'bw' });
  const page = pagePixels(pdf);
  expect(placedImages(readPdf(pdf))[0]).toMatchObject({ bits: 1, pixels: { height: 2340 } });
  expect(pdf.length).toBeLessThanOrEqual(80_000);
  expect(levelsIn(page, BOXES.solid).lightest).toBe(0);
  expect(levelsIn(page, BOXES.shadedMargin).darkest).toBe(255);
  expect(levelsIn(page, BOXES.shadedText).darkest).toBeLessThan(80);
});

test('Grayscale has no colour, and a turned page is turned clockwise', async () => {
  const photo = photograph(await printed({ mark: 'red', lines: 0 }), { width: 300, height: 400 });
  const page = pagePixels(await scan(photo, { filter: 'grayscale', rotation: 90 }));
  expect([page.width, page.height]).toEqual([842, 595]);
  expect(findInk(page, RED)).toBeNull();
  expect(levelsIn(page, [735, 70, 770, 110]).lightest).toBeLessThan(130);
});

test('Enhanced makes a faded receipt darker, not fainter', async () => {
  const faded = await printed({ shape: 'receipt', ink: rgb(0.86, 0.86, 0.86), fontSize: 18 });
  async function contrastWith(filter) {
    const page = pagePixels(await scan(photograph(faded, SMALL), { filter }));
    const { darkest, lightest } = levelsIn(page, [30, 100, 200, 300]);
    return 1 - darkest / lightest;
  }
  expect(await contrastWith('enhanced')).toBeGreaterThan(await contrastWith('original'));
});

test('Enhanced keeps white print on a dark page', async () => {
  const draw = (page) => page.drawRectangle({ width: 595, height: 842, color: rgb(0.3, 0.3, 0.35) });
  const photo = photograph(await printed({ draw, ink: rgb(1, 1, 1), fontSize: 24, lines: 8 }), SMALL);
  const { darkest, lightest } = levelsIn(pagePixels(await scan(photo, { filter: 'enhanced' })), [60, 140, 400, 300]);
  expect(lightest - darkest).toBeGreaterThan(130);
});

test('the part of a sheet that is outside the photo comes out white', async () => {
  const photo = photograph(await printed({ lines: 0 }), { width: 300, height: 400, centre: [0.3, 0.5], turn: 0.3 });
  const page = pagePixels(await scan(photo, { filter: 'original' }));
  expect(levelsIn(page, [2, 800, 40, 840]).darkest).toBe(255);
  expect(levelsIn(page, [300, 400, 340, 440]).lightest).toBeLessThan(240);
});
