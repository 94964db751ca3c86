import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './test/e2e/support/browser';

/** Set APP_URL to test against a running `npm run dev` instead of a fresh build. */
const runningApp = process.env.APP_URL;
const builtApp = 'http://localhost:4173';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: runningApp ?? builtApp,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningApp
    ? undefined
    : { command: 'npm run build:web && sirv dev/dist --port 4173 --quiet', url: builtApp, timeout: 900_000 },
});
