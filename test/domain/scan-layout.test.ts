import { expect, test } from 'vitest';
import { FULL_FRAME } from '@/domain/scan';
import { planPage } from '@/domain/scan-layout';
import { cornersOf } from '../support/scenes/placing';

function seen([width, height], { photoSize = { width: 3000, height: 4000 }, ...tilt } = {}) {
  const centre = { x: photoSize.width * 0.45, y: photoSize.height * 0.55 };
  const pose = { centre, scale: photoSize.width / 1200, turn: 0.2, pitch: 0.6, yaw: -0.25, ...tilt };
  const corners = cornersOf(photoSize, { width, height }, pose).map(({ x, y }) => ({
    x: x / photoSize.width,
    y: y / photoSize.height,
  }));
  return { photoSize, corners, rotation: 0, side: 'none' };
}

test.each([480, 1080, 3000, 6000])('a steeply tilted A4 sheet is 595 by 842 points in a photo %i wide', (width) => {
  const page = seen([210 * 3, 297 * 3], { photoSize: { width, height: (width * 4) / 3 } });
  for (const preferred of ['a4', 'letter', 'fit']) {
    expect(planPage(page, preferred).points).toEqual({ width: 595, height: 842 });
  }
  expect(planPage({ ...page, rotation: 90 }, 'a4').points).toEqual({ width: 842, height: 595 });
});

test('a Letter sheet stays Letter where A4 is preferred', () => {
  expect(planPage(seen([612, 792]), 'a4').points).toEqual({ width: 612, height: 792 });
});

test('a receipt and an uncropped photo keep their shapes', () => {
  const receipt = planPage(seen([200, 800]), 'a4').points;
  expect(receipt.height / receipt.width).toBeCloseTo(4, 2);
  const whole = planPage({ ...seen([1, 1]), corners: FULL_FRAME }, 'letter').points;
  expect(whole.height / whole.width).toBeCloseTo(4 / 3, 3);
});
