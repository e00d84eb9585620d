import { captureScreen, fillFields, openApp, pressButton, PRO_YEAR, test } from './support';

test('business setup', async ({ page }) => {
  await openApp(page, { sampleData: 'freshInstall' });
  await captureScreen(page, 'setup');
  await fillFields(page, { 'Tax rate': '120' });
  await pressButton(page, 'Save and start');
  await captureScreen(page, 'setup-errors');
  await pressButton(page, /^Currency, /);
  await captureScreen(page, 'setup-currency-sheet');
  await fillFields(page, { 'Search currencies': 'doubloon' });
  await captureScreen(page, 'setup-currency-no-match');
});

test('restore on first run', async ({ page }) => {
  await openApp(page, { sampleData: 'freshInstall' });
  await pressButton(page, 'Restore a backup');
  await captureScreen(page, 'setup-restore');
});

for (const [storageFault, name] of Object.entries({
  readsFail: 'recovery-read-failed',
  newerVersionRecord: 'recovery-newer-version',
  slowRead: 'recovery-slow-read',
})) {
  test(name, async ({ page }) => {
    await openApp(page, { sampleData: 'threeJobs', storageFault });
    await captureScreen(page, name);
  });
}

test('a corrupt record', async ({ page }) => {
  await openApp(page, { sampleData: 'threeJobs', storageFault: 'corruptRecord' });
  await captureScreen(page, 'recovery-corrupt');
  await pressButton(page, 'Continue with the rest');
  await captureScreen(page, 'recovery-corrupt-dialog');
});

for (const [path, name] of Object.entries({
  '/jobs/deleted': 'link-stale-job',
  '/nowhere': 'link-unknown',
  '/price?cost=12abc&margin=120': 'link-malformed-price',
  '/search?q=harb': 'link-search',
})) {
  test(name, async ({ page }) => {
    await openApp(page, { ...PRO_YEAR, path });
    await captureScreen(page, name);
  });
}
