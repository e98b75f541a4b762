import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config';

export default defineConfig({
  ...journeys,
  testDir: '.',
  testMatch: '*.shots.ts',
  globalSetup: '../journeys/support/seed-template.ts',
  timeout: 240_000,
  use: {
    ...journeys.use,
    screenshot: 'off',
    // Without a graphics card, drawing through an emulated one costs far more.
    launchOptions: { ...journeys.use.launchOptions, args: ['--disable-gpu'] },
  },
});
