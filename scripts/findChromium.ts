import { execSync } from 'node:child_process';

/** Returns `CHROMIUM_PATH`, or the path of the Chromium on `PATH`. Playwright downloads no browser. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
}
