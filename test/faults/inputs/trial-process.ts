import { Worker } from 'node:worker_threads';
import { toFailure } from '@/domain/errors';
import { judge } from './judge';
import { TRIALS } from './trials';

const caps = new Float64Array(new SharedArrayBuffer(16)).fill(Infinity);
new Worker(new URL('watchdog.js', import.meta.url), { workerData: { caps }, execArgv: [] }).unref();

const innermost = (error) => (error?.cause ? innermost(error.cause) : error);

async function attempt({ kind, trial, input }) {
  const bytes = new Uint8Array(input.paddedTo ?? input.bytes.length);
  bytes.set(input.bytes);
  let result;
  try {
    result = await TRIALS[kind][trial]({ ...input, bytes });
  } catch (error) {
    const { code, details } = toFailure(error);
    return { outcome: code, details, cause: innermost(error)?.stack };
  }
  try {
    [result ?? []].flat().forEach((output) => judge(output, kind === 'pdf' ? input : undefined));
    return { outcome: 'result' };
  } catch (error) {
    return { outcome: 'unreadable result', cause: error.message };
  }
}

process.on('message', async ({ cpuMs, memoryBytes, ...request }) => {
  caps.set([process.cpuUsage().user / 1000 + cpuMs, process.memoryUsage.rss() + memoryBytes]);
  const reply = await attempt(request);
  caps.fill(Infinity);
  process.send(reply);
});

process.send(Object.fromEntries(Object.entries(TRIALS).map(([kind, trials]) => [kind, Object.keys(trials)])));
