import { availableParallelism } from 'node:os';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { makeMutation } from './inputs/mutation';
import { makeOriginals } from './inputs/originals';
import { FAULTS, watchedTrials } from './inputs/watched';

const CAPS = { cpuMs: 20_000, memoryBytes: 1300e6 };

const seeds = Array.from({ length: Number(process.env.MUTATIONS ?? 25) }, (_, index) => index + 1);
const laneCount = process.env.MUTATIONS ? availableParallelism() : 1;
const lanes = Array.from({ length: laneCount }, watchedTrials);
const counts = {};
let originals;

beforeAll(async () => {
  // A PDF holds the time of its making.
  vi.setSystemTime('2020-01-01T12:00Z');
  originals = await makeOriginals();
  vi.useRealTimers();
});

afterAll(() => {
  lanes.forEach((lane) => lane.end());
  process.stdout.write(`Outcomes of ${seeds.length} mutated files: ${JSON.stringify(counts)}\n`);
});

test.each([
  ['pdf', 'report'],
  ['image', 'photo'],
  ['text', 'UTF-8'],
  ['zip', 'archive'],
])('a sound %s gives a result in every tool', async (kind, name) => {
  const replies = await lanes[0].run({ kind, input: { bytes: originals[kind][name] }, ...CAPS });
  expect(replies.filter(({ outcome }) => outcome !== 'result')).toEqual([]);
});

test.concurrent.each(seeds)('mutation %i gives a sound result or a clear error in every tool', async (seed) => {
  const { kind, label, input } = await makeMutation(originals, seed);
  const [freest] = lanes.toSorted((a, b) => a.backlog() - b.backlog());
  const replies = await freest.run({ kind, input, ...CAPS });
  for (const { outcome } of replies) counts[outcome] = (counts[outcome] ?? 0) + 1;
  expect(
    replies.filter(({ outcome }) => FAULTS.includes(outcome)),
    label,
  ).toEqual([]);
});
