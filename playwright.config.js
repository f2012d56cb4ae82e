import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './e2e/support/browser';

const PREVIEW_PORT = 4173;
// Set E2E_BASE_URL to test a preview that is already running, such as that of `npm run dev`.
const E2E_BASE_URL = process.env.E2E_BASE_URL;

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // Seeds run under Node, and so meet the faults described in dev/jest/retryEmulatorFaults.js.
  retries: process.env.CI ? 2 : 0,
  timeout: 120000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    baseURL: E2E_BASE_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 30000,
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300000,
      use: { deviceScaleFactor: 1.5 },
    },
    { name: 'bench', testDir: 'bench/screens', timeout: 600000 },
  ],
  webServer: E2E_BASE_URL
    ? undefined
    : {
        command: `sirv dev/build --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
      },
});
