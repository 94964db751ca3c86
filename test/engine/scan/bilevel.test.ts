import { expect, test } from 'vitest';
import { encodePng } from '@/engine/images/codecs';
import { packBilevel, writeScan } from '@/engine/scan/operations';
import { placedImages } from '../../support/printed-photos';
import { readPdf } from '../../support/read-pdf';
import { makeRandom } from '../../support/scenes/random';

const RUNS = [...Array(64).keys(), ...Array.from({ length: 42 }, (_, index) => 64 * (index + 1) + index)];
const random = makeRandom(1);

test.each([
  ['every run length', 5600, RUNS.length * 2, (x, y) => y % 2 === 1 && x >= RUNS[y >> 1] && x < 2 * RUNS[y >> 1]],
  ['noise of every density', 203, 200, (_, y) => random.chance(y / 199)],
  ['one black pixel', 1, 1, () => true],
])('another reader gets back %s exactly', async (_, width, height, isBlack) => {
  const levels = Uint8Array.from({ length: width * height }, (_, at) =>
    isBlack(at % width, Math.floor(at / width)) ? 0 : 255,
  );
  const data = new Uint8ClampedArray(levels.length * 4).map((_, at) => (at % 4 === 3 ? 255 : levels[at >> 2]));
  const image = await packBilevel({ image: await encodePng({ data, width, height }) });
  const frame = { x: 0, y: 0, width: 100, height: 100 };
  const { bytes } = await writeScan({ sheets: [{ points: frame, pictures: [{ image, frame }] }] });

  const [{ bits, pixels }] = placedImages(readPdf(bytes));
  expect(bits).toBe(1);
  expect(levels.findIndex((level, at) => pixels.data[at * 3] !== level)).toBe(-1);
});
