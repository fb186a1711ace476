import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/acceptance/servePreview.ts',
  // The API's address is built into the preview, so there is one server, for one test at a time.
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
});
