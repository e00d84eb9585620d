import { screen } from 'expo-router/testing-library';

import { buildJob, buildSentJob } from '../support/builders';
import { buildCompletedJob } from '../support/completed-job';
import { renderApp } from '../support/render-app';
import { doubleTap, getPreviewHtml, pressButton, typeText } from '../support/user-actions';

const url = '/jobs/job-1';

async function readJob(app) {
  return (await app.readDatabase()).jobs['job-1'];
}

test('a status change waits for its confirmation', async () => {
  const app = await renderApp({ jobs: [buildSentJob()], url });
  await pressButton('Mark as accepted');
  await pressButton('Not yet');

  expect((await readJob(app)).status).toBe('sent');
});

test('a confirmed status change appears in the history', async () => {
  await renderApp({ jobs: [buildSentJob()], url });
  await pressButton('Mark as accepted');
  await pressButton('Mark as accepted');

  expect(screen.getByLabelText('Sent to accepted, 10 Jan, 09:41')).toBeOnTheScreen();
});

test('a double tap on a status change moves one step', async () => {
  const app = await renderApp({ jobs: [buildSentJob()], url });
  await doubleTap('Mark as accepted');
  await doubleTap('Mark as accepted');

  expect((await readJob(app)).statusEvents).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Not yet' })).toBeNull();
});

test('the previous step of the stepper moves the job back', async () => {
  const app = await renderApp({ jobs: [buildSentJob()], url });
  await pressButton(/^Draft, /);
  await pressButton('Move back to draft');

  expect((await readJob(app)).status).toBe('draft');
});

test('the stepper cannot skip a step', async () => {
  await renderApp({ jobs: [buildJob()], url });
  expect(screen.getByRole('button', { name: 'Accepted' })).toBeDisabled();
});

test('a failed status change says so and changes nothing', async () => {
  const { services } = await renderApp({ jobs: [buildSentJob()], url });
  services.storage.failsWrites = true;
  await pressButton('Mark as accepted');
  await pressButton('Mark as accepted');

  expect(screen.getByText('Status not changed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Sent.*current status/ })).toBeOnTheScreen();
});

test('completing a job without actuals offers to record them', async () => {
  const app = await renderApp({ jobs: [buildSentJob({ status: 'accepted' })], url });
  await pressButton('Mark as completed');
  await pressButton('Mark as completed');
  await pressButton('Record actuals');

  expect(app.getPathname()).toBe('/jobs/job-1/actuals');
});

test('Record actuals is disabled before the job is accepted', async () => {
  await renderApp({ jobs: [buildSentJob()], url });
  expect(screen.getByRole('button', { name: 'Record actuals' })).toBeDisabled();
});

test('a completed job shows its actual profit on Pro', async () => {
  await renderApp({ jobs: [buildCompletedJob()], isPro: true, url });
  expect(screen.getByText('£383.33 actual profit')).toBeOnTheScreen();
});

test('notes are saved', async () => {
  const app = await renderApp({ jobs: [buildJob()], url });
  await pressButton(/^Notes, /);
  typeText('Notes', 'Stopcock is behind the ovens');
  await pressButton('Save notes');

  expect((await readJob(app)).notes).toBe('Stopcock is behind the ovens');
});

test('the deadline can be removed', async () => {
  const app = await renderApp({ jobs: [buildJob({ deadline: '2027-01-15' })], url });
  await pressButton(/^Deadline, /);
  await pressButton('Remove deadline');

  expect((await readJob(app)).deadline).toBeNull();
});

test('declining the delete prompt keeps the job', async () => {
  const app = await renderApp({ jobs: [buildJob()], url });
  await pressButton('Delete job');
  await pressButton('Keep job');

  expect(await readJob(app)).toBeDefined();
});

test('a declined job leaves the pipeline and gets its own filter', async () => {
  await renderApp({ jobs: [buildSentJob()], url });
  await pressButton('Declined');
  await pressButton('Mark as declined');
  await pressButton('Back');

  expect(screen.getByLabelText(/^Open pipeline, £0\.00/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Declined, 1' })).toBeOnTheScreen();
});

test('a declined job can be reopened', async () => {
  const app = await renderApp({
    jobs: [buildSentJob({ declinedAt: '2027-01-05T09:00:00.000Z' })],
    url,
  });
  await pressButton('Reopen quote');
  await pressButton('Reopen quote');

  expect(await readJob(app)).toMatchObject({ status: 'sent', declinedAt: null });
});

test('renewing an expired quote gives it new dates', async () => {
  await renderApp({ jobs: [buildSentJob()], url, now: new Date(2027, 2, 1, 9) });
  await pressButton('Renew the quote');
  await pressButton('Move back to draft');

  expect(getPreviewHtml()).toContain('1 March 2027');
});

test('a duplicate has the same estimate and a new reference, without history or actuals', async () => {
  const app = await renderApp({ jobs: [buildCompletedJob({ deadline: '2027-01-08' })], url });
  await pressButton('Duplicate job');
  await pressButton('Save job');

  const copy = Object.values((await app.readDatabase()).jobs).find(({ id }) => id !== 'job-1');
  expect(copy).toMatchObject({
    quoteRef: 'Q-0002',
    status: 'draft',
    chosenPrice: 1333.33,
    deadline: null,
    statusEvents: [],
    costLines: Array(4).fill({ phase: 'estimate' }),
  });
});
