import {defineConfig} from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    {name: 'app', testIgnore: 'package.spec.ts'},
    {name: 'package', testMatch: 'package.spec.ts'},
  ],
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  // How Chromium is found and started is in e2e/rig/chromium.ts.
  use: {
    locale: 'en-GB',
    viewport: {width: 390, height: 844},
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
