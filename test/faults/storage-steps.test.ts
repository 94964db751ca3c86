import { afterAll, expect, test } from 'vitest';
import { toFailure } from '@/domain/errors';
import { once } from '@/domain/once';
import { furnish } from './storage/acts';
import { makeDevice } from './storage/device';
import { FAILURES, recordCrashes } from './storage/faults';
import { holdingsOf } from './storage/holdings';
import { LAUNCHES } from './storage/launches';
import { WRITES } from './storage/writes';

const counts = { 'storage steps': 0, 'crash points': 0, 'full disks and failed writes': 0 };

afterAll(() => void process.stdout.write(`Tried: ${JSON.stringify(counts)}\n`));

const furnishedDisk = once(async () => {
  const device = makeDevice();
  await furnish(await device.launch(new Map()));
  return device.copyDisk();
});

async function launchFully(device, disk, onStep) {
  const app = await device.launch(disk, onStep);
  await app.scanner.settled();
  return app;
}

/** Runs `attempt(onStep)` under every fault, and gives each disk that is left. Only a failure has an `outcome`. */
async function* afterEveryFault(device, attempt) {
  const { onStep, crashes, countSteps } = recordCrashes(device);
  await attempt(onStep);
  expect(countSteps()).toBeGreaterThan(0);
  counts['storage steps'] += countSteps();
  counts['crash points'] += crashes.length;
  yield* crashes.map(({ when, disk }) => ({ fault: `A crash ${when}`, disk }));
  for (const [name, failingAt] of Object.entries(FAILURES)) {
    for (let number = 1; number <= countSteps(); number++) {
      const outcome = await attempt(failingAt(number)).then(
        () => 'done',
        (error) => toFailure(error).code,
      );
      counts['full disks and failed writes']++;
      yield { fault: `${name} at step ${number}`, disk: device.copyDisk(), outcome };
    }
  }
}

function expectBetween(things, before, after, fault) {
  expect.soft([...before, ...after], fault).toEqual(expect.arrayContaining(things));
  expect.soft(things, fault).toEqual(expect.arrayContaining(before.filter((thing) => after.includes(thing))));
}

test.each(Object.entries(WRITES))(
  '%s: any fault leaves the old state or the new, and no stray file',
  async (_, write) => {
    const { prepare, act, check, inParts, unasked, failsAs } = write;
    const device = makeDevice();
    const prepared = await device.launch(await furnishedDisk());
    const given = await prepare?.(prepared);
    const [start, { things: before }] = [device.copyDisk(), await holdingsOf(prepared)];
    await act(prepared, given);
    const { things: after } = await holdingsOf(prepared);

    async function attempt(onStep) {
      let isReady = false;
      const app = await device.launch(start, (step) => (isReady ? onStep(step) : step.run()));
      // The launch has emptied the shared folder.
      for (const [path, bytes] of start) if (path.startsWith('cache/')) app.files.contents.set(path, bytes);
      isReady = true;
      await act(app, given);
    }

    for await (const { fault, disk, outcome } of afterEveryFault(device, attempt)) {
      const app = await launchFully(device, disk);
      const { things, strays } = await holdingsOf(app);
      const told = unasked ? undefined : outcome;
      expect.soft(strays, fault).toEqual([]);
      if (told) expect.soft(['done', 'storageFailed', failsAs], fault).toContain(told);
      if (told === 'done') expect.soft(things, fault).toEqual(after);
      else if (inParts) expectBetween(things, before, after, fault);
      else if (told) expect.soft(things, fault).toEqual(before);
      else expect.soft([before, after], fault).toContainEqual(things);
      await check?.(app, device.copyDisk(), start);
    }
  },
);

test.each(Object.entries(LAUNCHES))('%s: after any fault, the next launch ends the same way', async (_, makeDisk) => {
  const device = makeDevice();
  const start = await makeDisk(device, await furnishedDisk());
  const { things } = await holdingsOf(await launchFully(device, start));
  for await (const { fault, disk } of afterEveryFault(device, (onStep) => launchFully(device, start, onStep))) {
    expect.soft(await holdingsOf(await launchFully(device, disk)), fault).toEqual({ things, strays: [] });
  }
});

test('the app starts on a disk with no room at all, and finishes erasing a plain file', async () => {
  const device = makeDevice();
  const start = await LAUNCHES['finishing a Protect'](device, await furnishedDisk());
  const { things } = await holdingsOf(await device.launch(start));
  expect(await holdingsOf(await device.launch(start, FAILURES['a full disk'](1)))).toEqual({ things, strays: [] });
});
