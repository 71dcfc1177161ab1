import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium.mjs';

const baseURL = `http://127.0.0.1:${process.env.PORT ?? 4173}`;

// A test's page lives for seconds, which is too short for V8's optimisers to earn back their CPU.
const SHORT_LIVED = [
  '--js-flags=--max-lazy --no-opt --no-maglev --liftoff-only --single-threaded-gc',
  '--disable-gpu',
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: { ...launchOptions, args: [...launchOptions.args, ...SHORT_LIVED] },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
  },
  webServer: { command: 'node scripts/serveBuild.mjs', url: baseURL },
});
