import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/find-chromium';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8199);
const STATIC_PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const screenshotProjects = [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${viewport.width}x${viewport.height}-${colorScheme}`,
    testDir: 'tests/screenshots',
    use: { viewport, colorScheme, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? STATIC_PREVIEW_URL,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu', '--disable-quic'],
    },
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'benchmark', testDir: 'benchmarks/screens', workers: 1, timeout: 600_000 },
    ...screenshotProjects,
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run build:preview && npx serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
        url: STATIC_PREVIEW_URL,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
        timeout: 600_000,
      },
});
