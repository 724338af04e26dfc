import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = 8790;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      // Phones do not hint fonts, and hinting changes the width of text.
      args: ['--font-render-hinting=none'],
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 1_800_000 },
  ],
  // PREVIEW_URL names a server that is already running, such as that of `npm run dev`.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: `npm run build:preview && cd dev && expo serve --port ${PORT}`, port: PORT, timeout: 900_000 },
});
