import { expect, test } from 'vitest';
import { canStep, isUntouched, stepped, turned, untouched, without } from '@/features/pages/arrangement';

const FIVE = untouched(5);
const orderOf = (pages) => pages.map(({ page }) => page).join('');

test.each([
  [[3], -1, '13245'],
  [[2, 3], 1, '14235'],
  [[1, 4], -1, '12435'],
  [[4, 5], 1, '12345'],
  [[], 1, '12345'],
])('pages %j, moved by %i, give %s', (chosen, step, order) => {
  expect(orderOf(stepped(FIVE, new Set(chosen), step))).toBe(order);
  expect(canStep(FIVE, new Set(chosen), step)).toBe(order !== '12345');
});

test('a turn and its opposite leave nothing to save, but a deleted last page does', () => {
  const left = turned(FIVE, new Set([2]), -90);
  expect(left.map(({ turn }) => turn)).toEqual([0, 270, 0, 0, 0]);
  expect(
    [left, turned(left, new Set([2]), 90), without(FIVE, new Set([5]))].map((pages) => isUntouched(pages, 5)),
  ).toEqual([false, true, false]);
});
