import { expect, test } from 'vitest';
import { tilesOver, wholePageWidthPx } from '@/services/rendering/tiles';

test('a whole page is drawn at the size asked for, unless that is too large', () => {
  expect(wholePageWidthPx({ width: 595, height: 842 }, 1110)).toBe(1110);
  expect(wholePageWidthPx({ width: 200, height: 8000 }, 1110)).toBe(102);
  expect(wholePageWidthPx({ width: 3000, height: 3000 }, 9000)).toBe(2000);
});

test('tiles cover what is in view, and stop at the edge of the page', () => {
  expect(tilesOver({ x: 0.5, y: 0.9, width: 0.5, height: 0.1 }, { width: 2000, height: 3000 })).toEqual([
    { x: 768, y: 2304, width: 768, height: 696 },
    { x: 1536, y: 2304, width: 464, height: 696 },
  ]);
});

test('a page that is out of view has no tiles', () => {
  expect(tilesOver({ x: 0, y: 1, width: 1, height: 0 }, { width: 2000, height: 3000 })).toEqual([]);
});
