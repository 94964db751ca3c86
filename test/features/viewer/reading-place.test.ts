import { expect, test } from 'vitest';
import { areaInView } from '@/components/page/camera';
import { layOutColumn, partWithin } from '@/components/page/page-layout';
import { cameraOnPage, cameraOnRect, pageBeingRead } from '@/features/viewer/reading-place';

const viewport = { width: 400, height: 700 };
const columnOf = (width, height) => layOutColumn(Array(20).fill({ width, height }), viewport);
const TOP = { x: 0, y: 0, zoom: 1 };

test.each([1, 3])('at zoom %i, the page that was gone to is the one being read', (zoom) => {
  const layout = columnOf(595, 842);
  const pages = [1, 2, 11, 19, 20];
  expect(pages.map((page) => pageBeingRead(layout, cameraOnPage(layout, { ...TOP, zoom }, page)))).toEqual(pages);
});

test('with several short pages on the screen, the first and the last are still reached', () => {
  const layout = columnOf(600, 150);
  expect(pageBeingRead(layout, TOP)).toBe(1);
  expect(pageBeingRead(layout, cameraOnPage(layout, TOP, 20))).toBe(20);
});

test('a match is brought into view, and one that is in view moves nothing', () => {
  const layout = columnOf(595, 842);
  const match = { x: 0.8, y: 0.7, width: 0.1, height: 0.02 };
  const camera = cameraOnRect(layout, { ...TOP, zoom: 4 }, 12, match);
  const shown = partWithin(layout.frames[11], areaInView(camera, viewport));
  expect(partWithin(match, shown)).toEqual({ x: 0, y: 0, width: 1, height: 1 });
  expect(cameraOnRect(layout, camera, 12, { ...match, y: 0.72 })).toEqual(camera);
});
