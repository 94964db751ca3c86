import { expect, test } from 'vitest';
import { withoutMarks } from '@/engine/images/morphology';
import { makeRandom } from '../../support/scenes/random';

const within = (plane, width, pick) =>
  plane.map((_, at) => {
    const isNear = (_, other) =>
      Math.abs((other % width) - (at % width)) <= 2 &&
      Math.abs(Math.floor(other / width) - Math.floor(at / width)) <= 2;
    return pick(...plane.filter(isNear));
  });

test.each([
  [1, 1],
  [2, 7],
  [3, 4],
  [13, 10],
])('the closing of %i × %i values is the least of the largest nearby, up to the borders', (width, height) => {
  const random = makeRandom(width);
  const plane = Int16Array.from({ length: width * height }, () => random.between(-9000, 9000));
  const expected = within(within(plane, width, Math.max), width, Math.min);
  expect(withoutMarks(plane, { width, height })).toEqual(expected);
});
