import { expect, test, vi } from 'vitest';
import { makePdf } from '../../support/make-pdf';
import { addDocument, nodeRuntime } from '../../support/node-runtime';

const allow = { print: true, copy: true, edit: true };

async function setUp({ used = 0 } = {}) {
  const counter = { securityOps: used };
  const quotaCheck = { getUsage: async (date) => ({ date, ...counter }), recordUse: async (meter) => counter[meter]++ };
  const runtime = await nodeRuntime({ quotaCheck, subscription: {} });
  const record = await addDocument(runtime, 'Lease', await makePdf());
  const protect = ({ password = 'secret12', beforeSaving } = {}) =>
    runtime.jobs.start({
      terms: { meter: 'securityOps' },
      async work(job) {
        const source = { bytes: await job.uploadFile(record.filePath) };
        const pdf = await job.run('addProtection', { source, password, allow });
        await beforeSaving?.();
        return job.save([{ pdf, replaces: record }]);
      },
    });
  async function expectUntouched() {
    expect(await runtime.library.find(record.id)).toEqual(record);
    expect([...runtime.files.contents.keys()]).toEqual([record.filePath]);
    expect(runtime.jobs.active.getState()).toEqual({});
    expect(counter.securityOps).toBe(used);
  }
  return { ...runtime, record, counter, protect, expectUntouched };
}

/** Acts once the job's call for that step is under way. */
function during(step, jobs, act) {
  let hasActed = false;
  jobs.active.subscribe((active) => {
    if (hasActed || !Object.values(active).some((job) => job.step === step)) return;
    hasActed = true;
    queueMicrotask(act);
  });
}

const blockedIn = (jobs, { id }) => vi.waitFor(() => expect(jobs.active.getState()[id].phase).toBe('blocked'));

test('a saved job costs one use, and its progress only rises', async () => {
  const { jobs, protect, counter } = await setUp();
  const shown = [];
  jobs.active.subscribe((active) => shown.push(...Object.values(active).map(({ progress }) => progress)));
  expect(await protect().outcome).toMatchObject({ phase: 'done', result: [{ needsPassword: true }] });
  expect(counter.securityOps).toBe(1);
  expect(shown).toEqual(shown.toSorted((a, b) => a - b));
  expect([shown[0], shown.at(-1)]).toEqual([0, 1]);
});

test('a failed job costs nothing', async () => {
  const { protect, expectUntouched } = await setUp();
  expect(await protect({ password: 'abc' }).outcome).toMatchObject({ failure: { code: 'invalidPassword' } });
  await expectUntouched();
});

test.each(['reading', 'working', 'saving'])('Cancel while %s leaves nothing, and the next job works', async (step) => {
  const { jobs, protect, expectUntouched } = await setUp();
  during(step, jobs, () => started.cancel());
  const started = protect();
  expect(await started.outcome).toEqual({ phase: 'cancelled' });
  await expectUntouched();
  expect((await protect().outcome).phase).toBe('done');
});

test('Cancel that comes after the commit has begun reports the saved document', async () => {
  const { files, protect } = await setUp();
  const { move } = files;
  files.move = (...paths) => move(...paths).then(started.cancel);
  const started = protect();
  expect((await started.outcome).phase).toBe('done');
});

test.each(['working', 'saving'])('an engine that dies while %s fails the job, and the next job works', async (step) => {
  const { jobs, engine, protect, expectUntouched } = await setUp();
  during(step, jobs, engine.restart);
  expect(await protect().outcome).toMatchObject({ failure: { code: 'engineStopped' } });
  await expectUntouched();
  expect((await protect().outcome).phase).toBe('done');
});

test('an input that is deleted during its job stays deleted', async () => {
  const { library, files, record, protect } = await setUp();
  const { outcome } = protect({ beforeSaving: () => library.erase([record.id]) });
  expect(await outcome).toMatchObject({ failure: { code: 'fileMissing' } });
  expect(files.contents.size).toBe(0);
});

test('under 50 MB of free space blocks the save', async () => {
  const { files, protect, expectUntouched } = await setUp();
  files.freeBytes = async () => 49_999_999;
  expect(await protect().outcome).toMatchObject({ failure: { code: 'lowStorage', details: { limit: 50 } } });
  await expectUntouched();
  files.freeBytes = async () => 50_000_000;
  expect((await protect().outcome).phase).toBe('done');
});

test('a job over the quota waits, and is cancelled if nothing is bought', async () => {
  const { jobs, protect, expectUntouched } = await setUp({ used: 3 });
  const started = protect();
  await blockedIn(jobs, started);
  jobs.resumeBlocked();
  expect(await started.outcome).toEqual({ phase: 'cancelled' });
  await expectUntouched();
});

test('a job over the quota goes on after a purchase, and is not counted', async () => {
  const { jobs, access, counter, protect } = await setUp({ used: 3 });
  const started = protect();
  await blockedIn(jobs, started);
  await access.adopt({ isPro: true, lastVerifiedAt: new Date().toISOString() });
  jobs.resumeBlocked();
  expect((await started.outcome).phase).toBe('done');
  expect(counter.securityOps).toBe(3);
});
