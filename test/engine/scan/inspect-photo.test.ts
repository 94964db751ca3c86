import { expect, test } from 'vitest';
import { inspectPhoto } from '@/engine/scan/operations';
import { asJpeg, photograph, printed, shaken } from '../../support/printed-photos';

const SAMPLE = { width: 540, height: 720 };
const inspect = (photo, knownFingerprints = []) => inspectPhoto({ image: asJpeg(photo), knownFingerprints });

test('a shaken photo is blurred, and neither a sharp page nor a blank one is', async () => {
  const sharp = photograph(await printed(), { width: 1050, height: 1400 });
  expect((await inspect(sharp)).isBlurred).toBe(false);
  expect((await inspect(photograph(await printed({ lines: 0 }), SAMPLE))).isBlurred).toBe(false);
  for (const length of [9, 30]) expect((await inspect(shaken(sharp, length))).isBlurred).toBe(true);
});

test('a page is known again upside down and in other light, and the next page of the same book is not', async () => {
  const page = await printed({ seed: 1 });
  const { fingerprint } = await inspect(photograph(page, { width: 1050, height: 1400 }));
  const again = photograph(page, { ...SAMPLE, turn: 3.1, pitch: 0.2, light: (x) => Array(3).fill(0.6 + 0.4 * x) });
  expect((await inspect(again, [fingerprint])).isKnown).toBe(true);
  expect((await inspect(photograph(await printed({ seed: 2 }), SAMPLE), [fingerprint])).isKnown).toBe(false);
});
