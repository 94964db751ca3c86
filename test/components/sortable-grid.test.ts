import fc from 'fast-check';
import { expect, test } from 'vitest';
import { edgeScrollSpeed, originOf, placeAt, placeDuringMove } from '@/components/sortable/grid';
import { withMove } from '@/domain/move';

const GRID = { count: 10, columns: 3, cellWidth: 100, cellHeight: 150 };
const INDEXES = [...Array(GRID.count).keys()];

test('cells stand aside to just where the move will put them', () => {
  const agree = fc.property(fc.nat(9), fc.nat(9), (from, to) => {
    const shown = INDEXES.map((index) => (index === from ? to : placeDuringMove(index, from, to)));
    expect(shown).toEqual(INDEXES.map((index) => withMove(INDEXES, from, to).indexOf(index)));
  });
  fc.assert(agree, { seed: 4 });
});

test('a point is in the cell that is drawn there, or else in the nearest', () => {
  expect(INDEXES.map((index) => placeAt(GRID, originOf(GRID, index)))).toEqual(INDEXES);
  expect(placeAt(GRID, { x: 900, y: -400 })).toBe(2);
});

test('only the edges scroll, each its own way', () => {
  expect([5, 300, 595].map((y) => Math.sign(edgeScrollSpeed(y, 600)))).toEqual([-1, 0, 1]);
});
