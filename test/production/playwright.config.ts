import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config';

export default defineConfig({
  testMatch: '*.check.ts',
  outputDir: '../../test-results/production',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 90_000 },
  reporter: 'list',
  use: { ...journeys.use, actionTimeout: 60_000 },
});
