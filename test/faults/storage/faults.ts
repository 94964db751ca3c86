/** An `onStep` that keeps the disk as a crash would leave it: before the first step, and within and after each. */
export function recordCrashes(device) {
  const crashes = [];
  const keep = (when) => crashes.push({ when, disk: device.copyDisk() });
  let stepCount = 0;

  function onStep({ name, run, tear }) {
    if (stepCount++ === 0) keep(`before step 1, ${name}`);
    if (tear) device.pretending(tear, () => keep(`within step ${stepCount}, ${name}`));
    // These stand-ins have done their work by the time that they return, so no other step can come between.
    const done = run();
    keep(`after step ${stepCount}, ${name}`);
    return done;
  }

  return { onStep, crashes, countSteps: () => stepCount };
}

function failing(message, fails) {
  let count = 0;
  return async (step) => {
    if (!fails(++count, step)) return step.run();
    await step.tear?.();
    throw new Error(`${message}: ${step.name}`);
  };
}

/** Each gives an `onStep` that starts to fail at the step `number`. */
export const FAILURES = {
  'a full disk': (number) => failing('No space left', (count, { needsSpace }) => count >= number && needsSpace),
  'one failed write': (number) => failing('Input/output error', (count) => count === number),
};
