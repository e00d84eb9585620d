import {
  expect,
  getButton,
  getScheduledNotifications,
  openApp,
  pressButton,
  simulateNotificationTap,
  simulateSearchRequest,
  test,
} from './support';

test('a search request from the scenario controls opens its results', async ({ page }) => {
  await openApp(page, { sampleData: 'typicalYear', path: '/settings' });
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await simulateSearchRequest(page, '/search?q=harb');

  await expect(getButton(page, /^Refit staff washroom/)).toBeVisible();
});

test('tapping a scheduled notification opens its job', async ({ page }) => {
  await openApp(page, { sampleData: 'threeJobs', plan: 'pro', path: '/jobs/washroom' });
  await pressButton(page, /^Reminder, /);
  await pressButton(page, /^Remind me/);
  await pressButton(page, 'Back');
  const [{ jobId }] = await getScheduledNotifications(page);
  await simulateNotificationTap(page, jobId);

  await expect(page.getByRole('heading', { name: 'Refit staff washroom' })).toBeVisible();
});
