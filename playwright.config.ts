import { defineConfig } from '@playwright/test';
import { readPorts } from './dev/nodeEnvironment';
import { getLoopbackUrl, LOOPBACK_HOST } from './dev/ports';
import { findChromium } from './dev/runner/prerequisites';
import { PHONE_VIEWPORT } from './tests/browser/support/viewports';

const TIME_ZONE = 'Europe/London';

// Test code must calculate the same local dates as the page.
process.env.TZ = TIME_ZONE;

export default defineConfig({
  outputDir: 'build/playwright',
  tsconfig: 'tsconfig.node.json',
  reporter: 'list',
  timeout: 90_000,
  // The first call of each function waits for a cold emulator process.
  expect: { timeout: 20_000 },
  workers: 2,
  use: {
    baseURL: getLoopbackUrl(readPorts().preview),
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`],
    },
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
});
