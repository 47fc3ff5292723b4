import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const PREVIEW_PORT = 8090;

/** `PREVIEW_URL` selects a preview that is already running, such as that of `npm run dev`. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
}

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
  ],
  webServer: runningPreviewUrl
    ? undefined
    : { command: `sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`, url: baseURL },
});
