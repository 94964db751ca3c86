import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { operateCamera } from '@/services/scans/camera-operator';
import { memoryFiles } from '../../support/memory-files';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const wait = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

function runCamera(durationOf = () => 300) {
  const files = memoryFiles();
  const log = { samples: [], exposing: 0, mostAtOnce: 0, exposures: 0 };
  const operator = operateCamera(files, {
    async expose(kind) {
      const location = `cache/Camera/${kind}-${++log.exposures}`;
      log.mostAtOnce = Math.max(log.mostAtOnce, ++log.exposing);
      await wait(durationOf(kind));
      log.exposing--;
      files.contents.set(location, Buffer.from(kind));
      return location;
    },
    examine: async (sample) => sample,
    onSample: (seen) => log.samples.push(seen),
  });
  return { files, log, operator };
}

test('a double tap during a sample takes one photo after it, and no file is left', async () => {
  const { files, log, operator } = runCamera();
  const kept = [];
  await vi.advanceTimersByTimeAsync(500);
  for (let tap = 0; tap < 2; tap++)
    operator.capture(async (photo) => void kept.push(String(files.contents.get(photo))));
  await vi.advanceTimersByTimeAsync(1800);
  operator.stop();
  await vi.runAllTimersAsync();

  expect(kept).toEqual(['photo']);
  expect(log.mostAtOnce).toBe(1);
  expect(log.samples).toEqual(['cache/Camera/sample-1', 'cache/Camera/sample-4']);
  expect(files.contents.size).toBe(0);
});

test('a photo that comes too late fails the capture and is deleted, and sampling goes on', async () => {
  const { files, log, operator } = runCamera((kind) => (kind === 'photo' ? 20_000 : 300));
  const outcome = operator.capture(async () => {}).catch(({ code }) => code);
  await vi.advanceTimersByTimeAsync(15_000);
  operator.stop();
  await vi.runAllTimersAsync();

  expect(await outcome).toBe('cameraFailed');
  expect(log.samples.length).toBeGreaterThan(2);
  expect(files.contents.size).toBe(0);
});
