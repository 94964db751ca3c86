import { expect } from '@playwright/test';
import { decodePng, findInk, gapBetween, GREEN } from '../../support/ink';
import { pagePixels } from '../../support/read-pdf';
import { button } from './app';

const PIXELS_PER_POINT = 3;

/** Large enough for a point of the page to be about two pixels of a screenshot. */
export const LARGE_SCREEN = { width: 590, height: 1100 };

export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });

/** The ink of `hue` in a screenshot of `picture`, once it and the page's green landmarks show and hold still. */
export async function seeInk(picture, hue) {
  let seen;
  await expect(async () => {
    const before = seen;
    const pixels = decodePng(await picture.screenshot());
    seen = { ink: findInk(pixels, hue), landmarks: findInk(pixels, GREEN) };
    expect(Object.values(seen)).not.toContain(null);
    expect(seen).toEqual(before);
  }).toPass({ intervals: [50], timeout: 45_000 });
  return seen;
}

/** The same ink in the saved page must have its edges and its centre within a point of where they were seen. */
export function expectAsSeen(seen, bytes, pageNumber, hue) {
  const pixels = pagePixels(bytes, pageNumber, { dpi: 72 * PIXELS_PER_POINT });
  const [ink, landmarks] = [findInk(pixels, hue), findInk(pixels, GREEN)];
  for (const [start, end, centre] of [
    ['left', 'right', 'x'],
    ['top', 'bottom', 'y'],
  ]) {
    const scale = (landmarks[end] - landmarks[start]) / (seen.landmarks[end] - seen.landmarks[start]);
    const previewed = [start, end, centre].map(
      (part) => landmarks[start] + (seen.ink[part] - seen.landmarks[start]) * scale,
    );
    const gap = gapBetween(previewed, [ink[start], ink[end], ink[centre]]) / PIXELS_PER_POINT;
    expect(gap, `page ${pageNumber}, along ${centre}`).toBeLessThan(1);
  }
  expect(Math.abs(ink.strongest - seen.ink.strongest), `page ${pageNumber}, colour`).toBeLessThan(8);
}

/** Drags from the middle of `target`. */
export async function drag(page, target, x, y) {
  await target.hover();
  const box = await target.boundingBox();
  const from = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.down();
  await page.mouse.move(from.x + x, from.y + y, { steps: 12 });
  await page.mouse.up();
}

/** Draws one stroke on the pad, through points measured from its top left. */
export async function stroke(page, [first, ...rest]) {
  const pad = page.getByRole('group', { name: 'Drawing area' });
  await pad.hover();
  const { x: left, y: top } = await pad.boundingBox();
  await page.mouse.move(left + first[0], top + first[1]);
  await page.mouse.down();
  for (const [x, y] of rest) await page.mouse.move(left + x, top + y);
  await page.mouse.up();
}

/** From the Sign tool: draws a new signature, which then lies on the page. */
export async function drawAndPlace(page, points) {
  await button(page, 'Add signature').click();
  await button(page, 'Draw a signature').click();
  await radio(page, 'Blue').click();
  await radio(page, 'Thick').click();
  await stroke(page, points);
  await button(page, 'Save signature').click();
  await expect(page.getByRole('checkbox', { name: 'Repeat on every page' })).not.toBeChecked();
}
