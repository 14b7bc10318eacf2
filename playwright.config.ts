import { defineConfig } from '@playwright/test';
import { VIEWPORTS } from './e2e/maker';
import { launchOptions } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.build/test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: VIEWPORTS.landscape,
    serviceWorkers: 'block',
    actionTimeout: 20_000,
  },
});
