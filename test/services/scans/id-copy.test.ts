import { expect, test } from 'vitest';
import { POINTS_PER_MM } from '@/domain/geometry';
import { BLUE, findInk, GREEN, RED } from '../../support/ink';
import { asJpeg, photograph, placedImages, printed } from '../../support/printed-photos';
import { pageTexts, readPdf } from '../../support/read-pdf';
import { pick, save, scanningRuntime } from '../../support/scanning';

const front = asJpeg(photograph(await printed({ shape: 'card', mark: 'blue', fontSize: 5 })));
const upright = asJpeg(photograph(await printed({ shape: 'card', mark: 'green', fontSize: 5 }), { turn: Math.PI / 2 }));

async function withBothSides(options) {
  const runtime = await scanningRuntime();
  await runtime.scanner.change({ mode: 'idCard' });
  await pick(runtime, [front, upright], options);
  return runtime;
}

test('both sides lie at true size on one A4 page, 20 mm apart, though one was held upright', async () => {
  const pdf = await save(await withBothSides({ preferredFilter: 'bw' }), { pageSize: 'letter' });
  const reader = readPdf(pdf);
  expect(reader.countPages()).toBe(1);
  expect(reader.loadPage(0).getBounds()).toEqual([0, 0, 595, 842]);
  expect(pdf.length).toBeLessThan(500_000);

  const [upper, lower] = placedImages(reader);
  for (const [side, hue] of [
    [upper, BLUE],
    [lower, GREEN],
  ]) {
    expect(side.width / POINTS_PER_MM).toBeCloseTo(85.6, 1);
    expect(side.height / POINTS_PER_MM).toBeCloseTo(54, 1);
    expect(side.x + side.width / 2).toBeCloseTo(595 / 2, 1);
    // The mark is printed from 8.56 to 17.12 mm off the card's left and top edges.
    const { left, top, right, bottom } = findInk(side.pixels, hue);
    const errors = [left, top, right / 2, bottom / 2].map((edge) => Math.abs((edge * 85.6) / side.pixels.width - 8.56));
    expect(Math.max(...errors)).toBeLessThan(0.4);
  }
  expect((lower.y - upper.y - upper.height) / POINTS_PER_MM).toBeCloseTo(20, 1);
  expect(upper.y).toBeCloseTo(842 - lower.y - lower.height, 1);
});

test('a purpose line is in the pixels of both sides, and the file holds no clean card', async () => {
  const purposeLines = ['Only for Şişli Недвижимость', 'Rental application', '7 Jan 2027'];
  const pdf = await save(await withBothSides(), { purposeLines });
  expect(
    Buffer.from(pdf)
      .toString('latin1')
      .match(/\/Subtype\s*\/Image/g),
  ).toHaveLength(2);
  expect(pageTexts(pdf)).toEqual(['']);
  for (const { pixels } of placedImages(readPdf(pdf))) {
    const { left, right, top, bottom } = findInk(pixels, RED);
    expect((right - left) / pixels.width).toBeGreaterThan(0.8);
    expect((bottom - top) / pixels.height).toBeGreaterThan(0.6);
  }
});

test('a retaken front stays the front', async () => {
  const runtime = await withBothSides();
  const [old, back] = runtime.scanner.state.getState().pages;
  const { pageIds } = await pick(runtime, [front], { retakes: old.id });
  expect(runtime.scanner.state.getState().pages).toMatchObject([{ id: pageIds[0], side: 'front' }, back]);
  expect([...runtime.files.contents.keys()].join()).not.toContain(old.id);
});
