import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './support/chromium.js';
import {RUN_FOLDER} from './support/buildPreview.js';

export default defineConfig({
  testMatch: '*.journey.js',
  globalSetup: './support/buildPreview.js',
  outputDir: path.join(RUN_FOLDER, 'results'),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
