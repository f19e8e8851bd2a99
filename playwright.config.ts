import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT, getChromiumOptions } from './dev/browser';
import { APP_URL } from './e2e/support/addresses';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    baseURL: APP_URL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: 'node --enable-source-maps server/build/e2e.js',
    url: `${APP_URL}/api/health`,
    timeout: 120_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
