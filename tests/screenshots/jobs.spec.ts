import {
  advanceClock,
  captureScreen,
  chooseOption,
  fillFields,
  openApp,
  pressButton,
  PRO_YEAR,
  scrollToText,
  test,
} from './support';

const DAY_MS = 24 * 60 * 60 * 1000;

test('no jobs', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'jobs-empty');
});

test('a year of jobs', async ({ page }) => {
  await openApp(page, PRO_YEAR);
  await captureScreen(page, 'jobs');
  await fillFields(page, { 'Search jobs, clients or quotes': 'zzz' });
  await captureScreen(page, 'jobs-no-match');
  await pressButton(page, 'Clear search');
  await advanceClock(page, 31 * DAY_MS);
  await captureScreen(page, 'jobs-backup-prompt');
});

test('an empty filter', async ({ page }) => {
  await openApp(page, { sampleData: 'threeJobs' });
  await chooseOption(page, 'Completed, 0');
  await captureScreen(page, 'jobs-empty-filter');
});

test('locked jobs', async ({ page }) => {
  await openApp(page, { sampleData: 'fiveJobs', plan: 'expired' });
  await captureScreen(page, 'jobs-locked');
  await pressButton(page, /^Kitchen pipework/);
  await captureScreen(page, 'job-locked');
  await pressButton(page, 'View estimate');
  await captureScreen(page, 'editor-locked');
  await pressButton(page, 'Close');
  await pressButton(page, 'View actuals');
  await captureScreen(page, 'actuals-locked');
});

test('job detail', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/jobs/washroom' });
  await captureScreen(page, 'job');
  await pressButton(page, 'Mark as completed');
  await captureScreen(page, 'job-status-dialog');
  await pressButton(page, 'Not yet');
  await pressButton(page, 'Delete job');
  await captureScreen(page, 'job-delete-dialog');
  await pressButton(page, 'Keep job');
  await pressButton(page, /^Deadline, /);
  await captureScreen(page, 'job-deadline-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, /^Notes, /);
  await captureScreen(page, 'job-notes-sheet');
  await pressButton(page, 'Close');
  await scrollToText(page, 'History');
  await captureScreen(page, 'job-history');
});

test('reminders', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/jobs/washroom', notificationPermission: 'denied' });
  await pressButton(page, /^Reminder, /);
  await captureScreen(page, 'reminder-sheet');
  await pressButton(page, /^Remind me/);
  await captureScreen(page, 'reminder-permission-denied');
  await pressButton(page, /^Reminder, /);
  await captureScreen(page, 'reminder-edit-sheet');
});

test('a sent quote that expires and is declined', async ({ page }) => {
  await openApp(page, { sampleData: 'threeJobs', path: '/jobs/flat-4-bathroom' });
  await captureScreen(page, 'job-sent-reminder-due');
  await pressButton(page, 'Mark as done');
  await advanceClock(page, 31 * DAY_MS);
  await captureScreen(page, 'job-expired');
  await pressButton(page, 'Declined');
  await pressButton(page, 'Mark as declined');
  await captureScreen(page, 'job-declined');
});

test('clients', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/clients' });
  await captureScreen(page, 'clients');
  await fillFields(page, { 'Search clients': 'harb' });
  await pressButton(page, /^Harbour Bakery/);
  await captureScreen(page, 'client');
  await pressButton(page, 'Edit client');
  await captureScreen(page, 'client-edit-sheet');
});

test('no clients', async ({ page }) => {
  await openApp(page, { path: '/clients' });
  await captureScreen(page, 'clients-empty');
});

test('a client without jobs', async ({ page }) => {
  await openApp(page, { sampleData: 'threeJobs', path: '/jobs/outside-tap' });
  await pressButton(page, 'Delete job');
  await pressButton(page, 'Delete job');
  await page.getByRole('tab', { name: 'Clients' }).click();
  await pressButton(page, /^Old Mill/);
  await captureScreen(page, 'client-without-jobs');
});
