import {
  captureScreen,
  confirmDialog,
  getButton,
  openApp,
  pressButton,
  PRO_YEAR,
  restartApp,
  scrollToText,
  test,
  updateScenario,
} from './support';

test('actuals on Pro', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/jobs/washroom/actuals' });
  await captureScreen(page, 'actuals');
  await scrollToText(page, 'Not recorded yet');
  await captureScreen(page, 'actuals-lines');
});

test('actuals on the free plan', async ({ page }) => {
  await openApp(page, { sampleData: 'threeJobs', path: '/jobs/washroom/actuals' });
  await captureScreen(page, 'actuals-free');
});

test('no actuals', async ({ page }) => {
  await openApp(page, { sampleData: 'threeJobs', plan: 'pro', path: '/jobs/flat-4-bathroom' });
  await pressButton(page, 'Mark as accepted');
  await confirmDialog(page);
  await pressButton(page, 'Mark as completed');
  await confirmDialog(page);
  await getButton(page, 'Later').waitFor();
  await captureScreen(page, 'job-actuals-offer');
  await pressButton(page, 'Record actuals');
  await captureScreen(page, 'actuals-empty');
  await restartApp(page, '/insights');
  await captureScreen(page, 'insights-empty');
});

test('insights', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/jobs/washroom' });
  await pressButton(page, 'Mark as completed');
  await confirmDialog(page);
  await getButton(page, 'See what it cost').waitFor();
  await restartApp(page, '/insights');
  await captureScreen(page, 'insights');
  await scrollToText(page, 'Jobs that ran over most');
  await captureScreen(page, 'insights-overruns');
  await pressButton(page, /^Jobs with/);
  await captureScreen(page, 'insights-incomplete-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, /^Period, /);
  await captureScreen(page, 'insights-period-sheet');
});

test('insights on the free plan', async ({ page }) => {
  await openApp(page, { path: '/insights' });
  await captureScreen(page, 'insights-free');
});

test('buying Pro', async ({ page }) => {
  await openApp(page, { sampleData: 'threeJobs', path: '/jobs/new' });
  await captureScreen(page, 'paywall');
  await pressButton(page, 'Restore purchases');
  await captureScreen(page, 'paywall-nothing-to-restore');
  await updateScenario(page, { billingOutcome: 'refuse' });
  await pressButton(page, /^Get Pro/);
  await captureScreen(page, 'paywall-cancelled');
  await updateScenario(page, { billingOutcome: 'unreachable' });
  await pressButton(page, /^Get Pro/);
  await captureScreen(page, 'paywall-failed');
  await updateScenario(page, { billingOutcome: 'slow' });
  await pressButton(page, /^Get Pro/);
  await captureScreen(page, 'paywall-purchasing');
  await page.getByText('Welcome to Pro').waitFor();
  await captureScreen(page, 'paywall-success');
  await restartApp(page, '/paywall');
  await captureScreen(page, 'subscription');
});

for (const [billingOutcome, name] of Object.entries({
  slow: 'paywall-loading',
  unreachable: 'paywall-offer-failed',
  unavailable: 'paywall-unavailable',
})) {
  test(name, async ({ page }) => {
    await openApp(page, { billingOutcome, path: '/paywall' });
    await captureScreen(page, name);
  });
}

test('insights over ten years', async ({ page }) => {
  await openApp(page, { sampleData: 'fiveThousandJobs', plan: 'pro', path: '/insights' });
  await page.getByText('Revenue', { exact: true }).waitFor();
  await captureScreen(page, 'insights-ten-years');
});
