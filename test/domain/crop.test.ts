import fc from 'fast-check';
import { expect, test } from 'vitest';
import { frameAround, moveCorner, placeQuad } from '@/domain/crop';
import { FULL_FRAME } from '@/domain/scan';

const coordinate = fc.integer({ min: -100, max: 200 }).map((percent) => percent / 100);
const drags = fc.array(fc.tuple(fc.nat(3), fc.record({ x: coordinate, y: coordinate })), { maxLength: 20 });

test('no series of drags crosses the corners, or puts one out of reach', () => {
  fc.assert(
    fc.property(drags, (moves) => {
      const quad = moves.reduce((corners, [index, target]) => moveCorner(corners, index, target), FULL_FRAME);
      quad.forEach((a, index) => {
        const [b, c] = [quad[(index + 1) % 4], quad[(index + 2) % 4]];
        expect((b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x)).toBeGreaterThan(0);
      });
      const frame = frameAround({ width: 3000, height: 4000 }, quad, { width: 360, height: 500 }, 30);
      for (const { x, y } of placeQuad(quad, frame)) expect(Math.min(x, y, 360 - x, 500 - y)).toBeGreaterThan(29.99);
    }),
  );
});

test('a corner goes exactly where it is put, outside the photo too', () => {
  expect(moveCorner(FULL_FRAME, 0, { x: -0.25, y: 0.125 })).toEqual([{ x: -0.25, y: 0.125 }, ...FULL_FRAME.slice(1)]);
});
