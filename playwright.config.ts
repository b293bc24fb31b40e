import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './content/src/rendering/chromium-path';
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
    // Without a GPU, software compositing takes less CPU time than an emulated one.
    launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
