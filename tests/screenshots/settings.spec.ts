import { readFileSync } from 'node:fs';

import {
  captureScreen,
  fillFields,
  getButton,
  openApp,
  pickFile,
  pressButton,
  PRO_YEAR,
  receiveSharedFile,
  restartApp,
  test,
} from './support';

test('settings', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/settings', fileFault: 'exportFails' });
  await captureScreen(page, 'settings');
  await pressButton(page, /^Export jobs as CSV/);
  await captureScreen(page, 'settings-export-failed');
});

test('settings on the free plan', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await captureScreen(page, 'settings-free');
  await pressButton(page, /^Saved costs/);
  await captureScreen(page, 'saved-costs-empty');
});

test('business details', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/settings/business' });
  await pickFile(page, 'Add your logo', { name: 'notes.png', content: 'not an image' });
  await captureScreen(page, 'business-logo-refused');
  await pickFile(page, 'Add your logo', {
    name: 'logo.png',
    content: readFileSync('assets/icon.png'),
  });
  await captureScreen(page, 'business');
  await pressButton(page, /^Currency, /);
  await fillFields(page, { 'Search currencies': 'euro' });
  await pressButton(page, /^EUR/);
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'business-currency-dialog');
  await pressButton(page, 'Only new jobs');
  await page.getByText('Changes saved').waitFor();
  await restartApp(page, '/jobs/outside-tap/quote');
  await captureScreen(page, 'quote-with-logo');
});

test('defaults', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/settings/defaults' });
  await captureScreen(page, 'defaults');
  await fillFields(page, { 'Next quote number': '15422' });
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'defaults-number-dialog');
});

test('saved costs', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/settings/saved-costs' });
  await captureScreen(page, 'saved-costs');
  await pressButton(page, /sed on \d+ jobs/);
  await captureScreen(page, 'saved-cost-sheet');
});

test('backup and restore', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/settings/backup' });
  await captureScreen(page, 'backup');
  await pressButton(page, 'Back up now');
  const { content } = await receiveSharedFile(page);
  await captureScreen(page, 'backup-saved-dialog');
  await openApp(page, { sampleData: 'awkwardContent', path: '/settings/backup' });
  await pickFile(page, 'Choose a backup file', {
    name: 'cut.jsonl',
    content: content.slice(0, 9000),
  });
  await captureScreen(page, 'restore-refused');
  await pickFile(page, 'Choose a backup file', {
    name: 'backup.jsonl',
    content: content.replace('Northside Plumbing', 'Northside Heating'),
  });
  await getButton(page, 'Restore this backup').waitFor();
  await captureScreen(page, 'restore-preview');
});
