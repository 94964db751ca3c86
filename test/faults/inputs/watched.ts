import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';

const ENDINGS = { SIGTERM: 'hung', SIGKILL: 'over the memory cap' };
/** For work that waits for ever, and so never reaches its cap on processor time. */
const PATIENCE_MS = 100_000;

/** Outcomes that are neither a result nor a message that names the cause. */
export const FAULTS = [...Object.values(ENDINGS), 'crashed', 'unreadable result', 'unexpected', 'engineStopped'];

function nextReply(child) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => child.kill('SIGTERM'), PATIENCE_MS);
    const settle = (reply) => {
      clearTimeout(timer);
      child.removeAllListeners('message').removeAllListeners('exit');
      resolve(reply);
    };
    child.on('message', settle).on('exit', (_, signal) => settle({ outcome: ENDINGS[signal] ?? 'crashed' }));
  });
}

/** Runs trials in a child process, which is replaced whenever its watchdog ends it. */
export function watchedTrials() {
  const inTurn = pLimit(1);
  let child;
  let trialsByKind;

  async function start() {
    if (child?.connected) return;
    child = fork(fileURLToPath(new URL('trial-process.ts', import.meta.url)), {
      execArgv: ['--import', 'tsx'],
      serialization: 'advanced',
      // The decoders print a line about each damaged file.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    trialsByKind = await nextReply(child);
  }

  async function runOne(request) {
    await start();
    child.send(request);
    const reply = await nextReply(child);
    if (child.signalCode || child.exitCode !== null) child = undefined;
    return { trial: request.trial, ...reply };
  }

  return {
    /** Puts `input` through every trial for its `kind`. Each may take `cpuMs`, and `memoryBytes` more memory. */
    run: ({ only, ...request }) =>
      inTurn(async () => {
        await start();
        const replies = [];
        for (const trial of only ?? trialsByKind[request.kind]) replies.push(await runOne({ ...request, trial }));
        return replies;
      }),
    backlog: () => inTurn.activeCount + inTurn.pendingCount,
    end: () => void child?.kill(),
  };
}
