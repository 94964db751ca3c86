import { expect, test } from 'vitest';
import { afterCapture, nextAim, NO_AIM } from '@/domain/auto-capture';
import { FULL_FRAME } from '@/domain/scan';

const sheetAt = (left, size = 0.7) => ({
  foundCorners: FULL_FRAME.map(({ x, y }) => ({ x: left + x * size, y: 0.1 + y * size })),
});
const still = (sample, count = 6) => Array(count).fill(sample);

/** The numbers of the samples, 400 ms apart, at which a photo is taken. */
function shots(samples) {
  let aim = NO_AIM;
  return samples.flatMap((sample, index) => {
    aim = nextAim(aim, sample, index * 400);
    if (aim.status !== 'ready') return [];
    aim = afterCapture(aim);
    return index;
  });
}

test('a page held still is taken once, despite a slight tremor', () => {
  expect(shots(Array.from({ length: 20 }, (_, index) => sheetAt(0.1 + (index % 2) * 0.01)))).toEqual([3]);
});

test.each([
  ['drifts', Array.from({ length: 12 }, (_, index) => sheetAt(index * 0.015))],
  ['is blurred', still({ ...sheetAt(0.1), isBlurred: true })],
  ['is far away', still(sheetAt(0.1, 0.2))],
  ['is in the scan already', still({ ...sheetAt(0.1), isKnown: true })],
])('a page that %s is not taken', (_, samples) => {
  expect(shots(samples)).toEqual([]);
});

test('the next page is taken where the last one lay', () => {
  expect(shots([...still(sheetAt(0.1)), { foundCorners: null }, ...still(sheetAt(0.1))])).toEqual([3, 10]);
});
