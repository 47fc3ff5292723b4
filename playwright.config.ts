import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PREVIEW_PORT = 8090;

/** `PREVIEW_URL` selects a preview that is already running, such as that of `npm run dev`. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: !!process.env.CI,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screenshots.ts' },
    { name: 'bench', testMatch: '**/*.bench.ts' },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : { command: `sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`, url: baseURL },
});
