import { defineConfig } from '@playwright/test';
import { chromiumPath } from './test/harness/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.journey.ts',
  globalSetup: './test/journeys/support/seed-template.ts',
  fullyParallel: true,
  workers: 2,
  // Only there to end a hang: no journey may fail because the machine is busy.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'zh-CN',
    // No date may depend on the device's zone, so every journey runs far from Shanghai.
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
});
