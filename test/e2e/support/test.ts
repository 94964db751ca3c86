import { test as base, expect } from '@playwright/test';
import { readStorage } from './storage';

const ON_DEVICE = /^(blob:|data:|about:|(http|ws):\/\/localhost[:/])/;

/** A shorter one could be in a stored file by chance. */
const TELLING_LENGTH = 8;

async function collectTypedPasswords(context) {
  const passwords = new Set();
  await context.exposeFunction(
    'notePassword',
    (typed) => void (typed.length >= TELLING_LENGTH && passwords.add(typed)),
  );
  await context.addInitScript(() =>
    addEventListener('input', ({ target }) => target.type === 'password' && notePassword(target.value)),
  );
  return passwords;
}

/**
 * Every browser test fails on a console error, on a request to anything but localhost,
 * and on a typed password that ends up in storage or in the log.
 */
export const test = base.extend({
  watchdog: [
    async ({ context, page }, runTest) => {
      const faults = [];
      const log = [];
      context.on('console', (message) => {
        log.push(message.text());
        if (message.type() === 'error') faults.push(`Console: ${message.text()}`);
      });
      context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack ?? error.error()}`));
      context.on('request', (request) => ON_DEVICE.test(request.url()) || faults.push(`Request: ${request.url()}`));
      const passwords = await collectTypedPasswords(context);
      // A dev server would reload the page whenever a file is saved.
      if (process.env.APP_URL) await context.routeWebSocket(/localhost/, () => {});

      await runTest(faults);

      const places = passwords.size > 0 ? { ...(await readStorage(page)), 'the log': log.join('\n') } : {};
      for (const [place, contents] of Object.entries(places)) {
        if ([...passwords].some((password) => contents.includes(password))) faults.push(`A password is in ${place}`);
      }
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
