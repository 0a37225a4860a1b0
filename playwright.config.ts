import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/preview/findChromium';

const PREVIEW_PORT = 8090;
/** Set PREVIEW_URL to test a running `npm run dev` instead of the release build in dev/dist. */
const externalUrl = process.env.PREVIEW_URL;
const baseURL = externalUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  webServer: externalUrl
    ? undefined
    : {
        command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        url: baseURL,
      },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'scripts/screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
    },
    { name: 'bench', testDir: 'scripts/bench', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
});
