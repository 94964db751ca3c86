import { expect, test } from 'vitest';
import { areaInView, confine, zoomAround } from '@/components/page/camera';
import { framesBetween, layOutColumn, layOutPage, partWithin } from '@/components/page/page-layout';

const viewport = { width: 400, height: 700 };
const A4 = { width: 595, height: 842 };
const RECEIPT = { width: 200, height: 4000 };
const SLIVER = { width: 14_400, height: 3 };

test('zoom keeps the point under the fingers still, and stays within its range', () => {
  const { bounds } = layOutColumn(Array(9).fill(A4), viewport);
  const [start, focus] = [
    { x: 0, y: 1000, zoom: 1 },
    { x: 100, y: 300 },
  ];
  expect(zoomAround(start, focus, 3, bounds)).toEqual({ x: 200, y: 3600, zoom: 3 });
  expect(zoomAround(start, focus, 99, bounds).zoom).toBe(5);
  expect(zoomAround(start, focus, 0.2, bounds)).toEqual(start);
});

test.each([A4, RECEIPT, SLIVER])('a single page of %o starts whole and centred, and can fill the width', (size) => {
  const { frames, bounds } = layOutPage([size], 1, viewport);
  const camera = confine({ x: 500, y: -500, zoom: 1 }, bounds);
  expect(partWithin(frames[0], areaInView(camera, viewport))).toEqual({ x: 0, y: 0, width: 1, height: 1 });
  expect(frames[0].x + frames[0].width / 2 - camera.x).toBeCloseTo(200);
  expect(frames[0].width * bounds.maxZoom).toBeGreaterThan(380);
});

test('5,000 pages of mixed shapes keep their shapes, never overlap, and are found by position', () => {
  const sizes = Array.from(
    { length: 5000 },
    (_, index) => [A4, SLIVER, RECEIPT, { width: 3, height: 14_400 }][index % 4],
  );
  const { frames } = layOutColumn(sizes, viewport);
  const isMisplaced = (frame, index) =>
    Math.abs((frame.width / frame.height) * (sizes[index].height / sizes[index].width) - 1) > 1e-9 ||
    framesBetween(frames, frame.y, frame.y + frame.height).some((found) => found !== frame);
  expect(frames.filter(isMisplaced)).toEqual([]);
});
