import { test as base, expect } from '@playwright/test';

const ON_DEVICE = /^(blob:|data:|about:|(http|ws):\/\/localhost[:/])/;

/** Every browser test fails on a console error, and on a request to anything but localhost. */
export const test = base.extend({
  watchdog: [
    async ({ context }, runTest) => {
      const faults = [];
      context.on('console', (message) => message.type() === 'error' && faults.push(`Console: ${message.text()}`));
      context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack ?? error.error()}`));
      context.on('request', (request) => ON_DEVICE.test(request.url()) || faults.push(`Request: ${request.url()}`));
      // A dev server would reload the page whenever a file is saved.
      if (process.env.APP_URL) await context.routeWebSocket(/localhost/, () => {});
      await runTest(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
