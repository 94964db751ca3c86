import { describe, expect, test } from 'vitest';
import { distance, scaleQuad } from '@/domain/perspective';
import { FULL_FRAME, MIN_CONFIDENCE } from '@/domain/scan';
import { detectEdges, detectInPixels } from '@/engine/edges/detect';
import { mean } from '@/engine/edges/measures';
import { encodeJpeg, encodePng } from '@/engine/images/codecs';
import { HAZARDS, makeEmptyScene, makeFlatPage, makeScene } from '../../support/scenes';
import { Canvas, grey } from '../../support/scenes/canvas';
import { overlap } from '../../support/scenes/overlap';
import { makeRandom } from '../../support/scenes/random';

const DOCUMENTS = ['sheet', 'card', 'receipt'];
const SMALL = { width: 480, height: 640 };

const seeds = (count, first = 0) => Array.from({ length: count }, (_, i) => first + i);

/** In pixels. It also proves the corners' order. */
function worstCornerError({ corners }, scene) {
  const truth = scaleQuad(scene.corners, scene.pixels);
  return Math.max(...scaleQuad(corners, scene.pixels).map((corner, i) => distance(corner, truth[i])));
}

function expectWhole(pixels) {
  const { corners, confidence } = detectInPixels(pixels);
  expect(confidence).toBeLessThan(MIN_CONFIDENCE);
  expect(corners).toEqual(FULL_FRAME);
}

describe('a document', () => {
  test.each(DOCUMENTS)('%s on a plain desk: each corner is within 3 pixels', (document) => {
    for (const seed of seeds(5)) {
      const scene = makeScene(seed, { document });
      expect(worstCornerError(detectInPixels(scene.pixels), scene), `seed ${seed}`).toBeLessThan(3);
    }
  });

  test('is found five times in six under each hazard, with a mean overlap of 0.96 over all', () => {
    const overlaps = HAZARDS.flatMap((hazard, i) => {
      const scores = seeds(6, 100 + 10 * i).map((seed) => {
        const { pixels, corners } = makeScene(seed, { ...SMALL, document: DOCUMENTS[seed % 3], hazards: [hazard] });
        return overlap(detectInPixels(pixels), corners);
      });
      expect(scores.filter((score) => score > 0.9).length, hazard).toBeGreaterThanOrEqual(5);
      return scores;
    });
    expect(mean(overlaps, (score) => score)).toBeGreaterThanOrEqual(0.96);
  });

  test('in a large photo is outlined more finely than the working copy allows', () => {
    const scene = makeScene(7, { width: 1800, height: 2400 });
    expect(worstCornerError(detectInPixels(scene.pixels), scene)).toBeLessThan(3);
  });

  test('keeps a corner that is out of the frame where it really is', () => {
    const isOutside = ({ x, y }) => Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) > 0.5;
    const scenes = seeds(4)
      .map((seed) => makeScene(seed, { ...SMALL, hazards: ['cornerOut'] }))
      .filter(({ corners }) => corners.filter(isOutside).length === 1);
    expect(scenes).not.toHaveLength(0);
    for (const scene of scenes) expect(worstCornerError(detectInPixels(scene.pixels), scene)).toBeLessThan(5);
  });

  test('is found though it is blank and exactly level', () => {
    const photo = new Canvas(600, 800);
    photo.box(0, 0, 600, 800, grey(60));
    photo.box(90, 100, 420, 594, grey(240));
    const [topLeft, , bottomRight] = scaleQuad(detectInPixels(photo).corners, photo);
    expect(distance(topLeft, { x: 90, y: 100 })).toBeLessThan(1.5);
    expect(distance(bottomRight, { x: 510, y: 694 })).toBeLessThan(1.5);
  });
});

describe('the whole frame is kept', () => {
  test('for nine in ten desks with no document', () => {
    const kept = mean(seeds(20, 300), (seed) => {
      const pixels = makeEmptyScene(seed, {
        ...SMALL,
        hazards: [['clutter', 'cables', 'shadow', 'whiteDesk'][seed % 4]],
      });
      return Number(detectInPixels(pixels).confidence < MIN_CONFIDENCE);
    });
    expect(kept).toBeGreaterThanOrEqual(0.9);
  });

  test.each(seeds(12))('for borderless page %i, whatever tables and pictures it holds', (seed) => {
    expectWhole(makeFlatPage(seed));
  });

  test.each([
    [1, 1],
    [32, 32],
    [5000, 3],
    [40, 800],
    [640, 480],
  ])('for %i × %i pixels of white, or of noise', (width, height) => {
    const [photo, random] = [new Canvas(width, height), makeRandom(width)];
    expectWhole(photo);
    photo.fill(() => grey(random.between(0, 255)));
    expectWhole(photo);
  });
});

describe('detectEdges', () => {
  test.each([
    ['JPEG', (pixels) => encodeJpeg(pixels, { quality: 60 })],
    ['PNG', encodePng],
  ])('reads a %s file', async (_, encode) => {
    const scene = makeScene(8, SMALL);
    const detection = await detectEdges({ image: await encode(scene.pixels) });
    expect(detection.size).toEqual(SMALL);
    expect(worstCornerError(detection, scene)).toBeLessThan(3);
  });

  test('refuses a file that is no picture', async () => {
    await expect(detectEdges({ image: new TextEncoder().encode('%PDF-1.7') })).rejects.toMatchObject({
      code: 'unsupportedImage',
    });
  });
});

test('overlap counts only what is in the frame, and gives 0 when nothing was found', () => {
  const shifted = (by) => FULL_FRAME.map(({ x, y }) => ({ x: x + by, y }));
  expect(overlap({ corners: shifted(0.5), confidence: 1 }, shifted(-0.25))).toBeCloseTo(0.25);
  expect(overlap({ corners: FULL_FRAME, confidence: 0.5 }, FULL_FRAME)).toBe(0);
});
