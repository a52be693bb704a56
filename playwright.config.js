import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const TIME_ZONE = 'Europe/London';
const EXPORT_PORT = 4173;

// Fixtures are built in this process, so it must share the browser's zone.
process.env.TZ = TIME_ZONE;

// With RUNUP_URL the tests use that running server; otherwise the dev entry is exported and served.
const runningServerUrl = process.env.RUNUP_URL;
const exportServer = {
  command: `npm run export:web && serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${EXPORT_PORT} dev/build`,
  url: `http://127.0.0.1:${EXPORT_PORT}`,
  env: { NO_UPDATE_CHECK: '1' },
  timeout: 600_000,
};

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  webServer: runningServerUrl ? undefined : exportServer,
  use: {
    baseURL: runningServerUrl ?? exportServer.url,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    // Phones draw text without hinting, which changes its width.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/journeys' },
    { name: 'timings', testDir: 'e2e/timings' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      fullyParallel: true,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
