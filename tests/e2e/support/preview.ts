import type { Page } from '@playwright/test';

import type { PreviewFile } from '../../../dev/browser/documents';
import { SCENARIO_STORAGE_KEY, type Scenario } from '../../../dev/scenario/scenario';

const DEFAULT_START_TIME = '2027-01-10T09:41:00Z';
const BLANK_PATH = '/blank-page';
/** Allows for a development server that bundles on the first request. */
const LAUNCH_TIMEOUT_MS = 90_000;

interface LaunchOptions extends Partial<Omit<Scenario, 'clockOffsetMs'>> {
  path?: string;
  /** The app's clock starts at this instant and keeps running, also across a restart. */
  startTime?: string;
}

/** Launches the app. By default it is set up, has no jobs and is on the free plan. */
export async function openApp(
  page: Page,
  { path = '/', startTime = DEFAULT_START_TIME, ...options }: LaunchOptions = {},
): Promise<void> {
  const clockOffsetMs = Date.parse(startTime) - Date.now();
  const scenario: Partial<Scenario> = { sampleData: 'noJobs', ...options, clockOffsetMs };

  // localStorage is writable only from a page of the app's origin, and the app must not run yet.
  await page.route(BLANK_PATH, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto(BLANK_PATH);
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: SCENARIO_STORAGE_KEY,
    value: JSON.stringify(scenario),
  });
  await restartApp(page, path);
}

/** Launches the app again at `path`, with its stored data and scenario. */
export async function restartApp(page: Page, path = '/'): Promise<void> {
  await page.goto(path, { timeout: LAUNCH_TIMEOUT_MS });
  await page.waitForFunction(() => window.preview, null, { timeout: LAUNCH_TIMEOUT_MS });
}

/** Takes effect at once, except for `sampleData` and the read faults, which need `restartApp`. */
export function updateScenario(page: Page, changes: Partial<Scenario>): Promise<void> {
  return page.evaluate((changes) => window.preview.controller.updateScenario(changes), changes);
}

export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  const { clockOffsetMs } = await page.evaluate(() => window.preview.controller.getScenario());
  await updateScenario(page, { clockOffsetMs: clockOffsetMs + durationMs });
}

export function simulateSearchRequest(page: Page, href: string): Promise<void> {
  return page.evaluate((href) => window.preview.controller.simulateSearchRequest(href), href);
}

export function simulateNotificationTap(page: Page, jobId: string): Promise<void> {
  return page.evaluate((jobId) => window.preview.controller.simulateNotificationTap(jobId), jobId);
}

export function getScheduledNotifications(page: Page) {
  return page.evaluate(() => window.preview.controller.getScheduledNotifications());
}

/** Waits for the share sheet, closes it and returns the file that it offered. */
export async function receiveSharedFile(page: Page): Promise<PreviewFile> {
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  await shareSheet.getByRole('button', { name: 'Close' }).click();
  return page.evaluate(() => window.preview.sharedFiles.at(-1));
}
