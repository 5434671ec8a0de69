import {availableParallelism} from 'node:os';
import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './support/chromium.js';
import {RUN_FOLDER} from './support/buildPreview.js';

export default defineConfig({
  // The walks are the longest, so they start first.
  projects: [
    {name: 'walks', testMatch: 'walk.journey.js'},
    {
      name: 'journeys',
      testMatch: '*.journey.js',
      testIgnore: 'walk.journey.js',
    },
  ],
  globalSetup: './support/buildPreview.js',
  outputDir: path.join(RUN_FOLDER, 'results'),
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
