import { writeFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { test } from '../../e2e/support';

export * from '../../e2e/support';

export const PRO_YEAR = { sampleData: 'typicalYear', plan: 'pro' };

const SAMPLE_INTERVAL_MS = 300;
/** Bounds the wait on a screen that never stops changing. */
const MAX_SAMPLE_COUNT = 8;

/** Writes screenshots/<size>-<theme>/<name>.png once the screen has stopped changing. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(() => document.fonts.ready);

  // Sheets and toasts animate in JavaScript, which Playwright cannot fast-forward.
  let image = Buffer.alloc(0);
  for (let sampleCount = 0; sampleCount < MAX_SAMPLE_COUNT; sampleCount += 1) {
    await page.waitForTimeout(SAMPLE_INTERVAL_MS);
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
  }

  const variant = test.info().project.name.replace('screenshots-', '');
  const outputDirectory = path.join(__dirname, '../../../screenshots', variant);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${name}.png`), image);
}

/** Scrolls the topmost screen so that the element with `text` is at its top. */
export function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  return element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
}
