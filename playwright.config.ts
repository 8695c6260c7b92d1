import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

import { DEV_SERVER_PORT, PREVIEW_PORT } from './e2e/support/ports';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium'),
      // Hinting rounds glyph widths to whole pixels, which phones do not.
      args: ['--font-render-hinting=none'],
    },
  },
  webServer: [
    {
      command: `sirv dev/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
      port: PREVIEW_PORT,
    },
    { command: `npm run dev -- --localhost --port ${DEV_SERVER_PORT}`, port: DEV_SERVER_PORT },
  ],
  projects: [
    { name: 'dev-server', testDir: 'e2e/dev-server' },
    // Runs second, so that Metro does not compete with it for the CPU.
    { name: 'flows', testDir: 'e2e/flows', dependencies: ['dev-server'] },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'e2e/benchmark', timeout: 1_800_000 },
  ],
});
