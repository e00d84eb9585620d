import { screen } from 'expo-router/testing-library';

import { buildJobs } from '../support/builders';
import { enterJobDetails } from '../support/editor-actions';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

const FOUR_JOBS = { jobs: buildJobs(4), prefs: { isDisclaimerAcknowledged: true } };

test('a locked job says why it is locked and offers no status change', async () => {
  await renderApp({ ...FOUR_JOBS, url: '/jobs/job-1' });

  expect(screen.getByText(/the free plan edits your 3 newest jobs/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as sent' })).toBeNull();
});

test('a link to a locked job’s editor is read-only', async () => {
  await renderApp({ ...FOUR_JOBS, url: '/jobs/job-1/edit' });

  expect(screen.getByLabelText('Client total, £1,600.00')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Job title')).toBeNull();
});

test('a link to a locked job’s actuals is read-only', async () => {
  await renderApp({ jobs: buildJobs(4, { status: 'accepted' }), url: '/jobs/job-1/actuals' });

  expect(screen.getByText(/^View-only/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record a cost' })).toBeNull();
});

test('a locked job’s quote can be shared', async () => {
  const { services } = await renderApp({ ...FOUR_JOBS, url: '/jobs/job-1/quote' });
  await pressButton('Share');

  expect(services.files.sharedFiles).toHaveLength(1);
});

test('a locked job can be deleted', async () => {
  const app = await renderApp({ ...FOUR_JOBS, url: '/jobs/job-1' });
  await pressButton('Delete job');
  await pressButton('Delete job');

  expect((await app.readDatabase()).jobs['job-1']).toBeUndefined();
});

test('deleting a newer job unlocks the oldest', async () => {
  await renderApp({ ...FOUR_JOBS, url: '/jobs/job-4' });
  await pressButton('Delete job');
  await pressButton('Delete job');

  expect(
    screen.getByRole('button', { name: 'Job 1, Harbour Bakery, £1,600.00, Draft' }),
  ).toBeOnTheScreen();
});

test('duplicating at the free limit opens the paywall', async () => {
  await renderApp({ jobs: buildJobs(3), url: '/jobs/job-3' });
  await pressButton('Duplicate job');

  expect(screen.getByText(/using all 3 free jobs/)).toBeOnTheScreen();
});

test('saving the third free job opens its quote and not the paywall', async () => {
  await renderApp({ jobs: buildJobs(2), url: '/jobs/new' });
  await enterJobDetails();
  await pressButton('Save job');

  expect(screen.getByText('Quote Q-0003')).toBeOnTheScreen();
});

test('a locked job’s reminder stays and cannot be edited', async () => {
  const reminders = [
    { id: 'reminder-1', fireAt: new Date(2027, 0, 12, 9).toISOString(), message: '', done: false },
  ];
  const [oldestJob, ...newerJobs] = buildJobs(4);
  await renderApp({ jobs: [{ ...oldestJob, reminders }, ...newerJobs], url: '/jobs/job-1' });

  expect(screen.getByText('12 Jan, 09:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Reminder/ })).toBeNull();
});
