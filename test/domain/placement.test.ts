import fc from 'fast-check';
import { expect, test } from 'vitest';
import { movedBy, rectOnPage, scaledBy, stretchedBy } from '@/domain/placement';

const A4 = { width: 595, height: 842 };
const INITIALS = { page: 1, x: 535, y: 812, width: 60, height: 30 };

test('no drag, pull or pinch takes an item off the page, out of shape or out of sight', () => {
  const distance = fc.integer({ min: -2000, max: 2000 });
  const check = (shift, factor) => {
    for (const rect of [
      movedBy(INITIALS, shift, A4),
      stretchedBy(INITIALS, shift, A4),
      scaledBy(INITIALS, factor, A4),
    ]) {
      expect(
        Math.min(rect.x, rect.y, A4.width - rect.x - rect.width, A4.height - rect.y - rect.height),
      ).toBeGreaterThan(-1e-6);
      expect(rect.width / rect.height).toBeCloseTo(2);
      expect(rect.width).toBeGreaterThan(7.99);
    }
  };
  fc.assert(fc.property(fc.record({ x: distance, y: distance }), fc.double({ min: 0, max: 50, noNaN: true }), check));
});

test('a repeat keeps its size and its corner on a page of another shape, and shrinks only to fit', () => {
  const pages = [A4, { width: 842, height: 595 }, { width: 30, height: 100 }];
  expect(rectOnPage(INITIALS, 2, pages)).toBeNull();
  expect(rectOnPage({ ...INITIALS, repeats: true }, 2, pages)).toEqual({ x: 782, y: 565, width: 60, height: 30 });
  expect(rectOnPage({ ...INITIALS, repeats: true }, 3, pages)).toEqual({ x: 0, y: 85, width: 30, height: 15 });
});
