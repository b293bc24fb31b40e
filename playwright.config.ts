import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './content/src/rendering/chromium-path';
import { PHONE_CONTEXT_OPTIONS } from './test/support/chromium';

const DISABLED_FEATURES = [
  // For each context, Chromium otherwise renders the address bar's popups and starts spare renderers.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess',
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults.
  'AimEnabled,AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose,HttpsFirstBalancedModeAutoEnable,HttpsUpgrades,LensOverlay,MediaRouter',
  'NetworkTimeServiceQuerying,OptimizationHints,PaintHolding,PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView,TcpPortRandomizationWin,ThirdPartyStoragePartitioning',
].join();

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
      // Without a GPU, software compositing takes less CPU time than an emulated one.
      args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES}`],
    },
    // The service worker precaches the whole build in each context. Specs that need it allow it.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
