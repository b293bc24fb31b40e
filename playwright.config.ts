import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './content/src/rendering/chromium-path';
import { CHROMIUM_ARGUMENTS } from './dev/chromium-arguments';
import { PHONE_CONTEXT_OPTIONS } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  workers: 2,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: CHROMIUM_ARGUMENTS,
    },
    // The service worker precaches the whole build in each context. Specs that need it allow it.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
