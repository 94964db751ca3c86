import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chain, intersection, mapPoint, mapRect } from '@/domain/matrix';
import { ANCHORS, layOutWatermark } from '@/domain/watermark';

const A4 = { width: 595, height: 842 };
const WORD = { x: 0, y: 0, width: 3000, height: 700 };
const sizes = (min, max) => fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });

function areasOf(mark, style, page) {
  const { copies, toPage } = layOutWatermark(mark, style, page);
  return copies.map((copy) => mapRect(chain(copy, toPage), { x: 0, y: 0, ...mark }));
}

test('every copy of a mark stays on the page, at any position, angle and size', () => {
  const styles = fc.record({
    position: fc.constantFrom(...ANCHORS, 'tiled'),
    rotationDeg: fc.integer({ min: -180, max: 180 }),
    fontSize: fc.integer({ min: 8, max: 160 }),
  });
  const staysOn = (mark, style, page) =>
    areasOf(mark, style, page).every(
      ({ x, y, width, height }) => x > 0 && y > 0 && x + width < page.width && y + height < page.height,
    );
  fc.assert(fc.property(sizes(100, 90_000), styles, sizes(3, 14_400), staysOn), { numRuns: 500 });
});

test('a mark that fits keeps its font size, and sits at the margin', () => {
  const [area] = areasOf(WORD, { position: 'br', rotationDeg: 0, fontSize: 40 }, A4);
  expect([area.width, area.height, area.x + area.width, area.y + area.height].map(Math.round)).toEqual([
    120, 28, 571, 818,
  ]);
});

test('a positive angle rises to the right', () => {
  const [copy] = layOutWatermark(WORD, { position: 'c', rotationDeg: 45, fontSize: 40 }, A4).copies;
  expect(mapPoint(copy, { x: WORD.width, y: 0 }).y).toBeLessThan(mapPoint(copy, WORD).y);
});

test('tiles never touch, and a limited number still covers a poster', () => {
  const tiles = areasOf(WORD, { position: 'tiled', rotationDeg: 30, fontSize: 8 }, { width: 5000, height: 5000 });
  expect(tiles).toHaveLength(24 * 24);
  expect(tiles.filter((tile) => intersection(tile, tiles[30]))).toHaveLength(1);
  expect(Math.min(tiles.at(-1).x, tiles.at(-1).y)).toBeGreaterThan(4700);
});
