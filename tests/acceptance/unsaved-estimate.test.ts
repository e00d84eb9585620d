import { act, screen } from 'expo-router/testing-library';

import { buildJob, buildJobs } from '../support/builders';
import { addCost, enterJobDetails } from '../support/editor-actions';
import { renderApp } from '../support/render-app';
import { advanceTime, getInput, pressButton, typeText } from '../support/user-actions';

async function killDuringNewJob(options) {
  const app = await renderApp({ url: '/jobs/new', ...options });
  await enterJobDetails('Fix leaking tap');
  await addCost('Add labour', { Hours: '2' });
  await advanceTime(1000);
  return app.restart();
}

test('the next launch continues an estimate that was open at a kill', async () => {
  await killDuringNewJob();
  await pressButton('Continue');

  expect(getInput('Job title')).toHaveDisplayValue('Fix leaking tap');
  expect(screen.getByLabelText('Estimated cost, £100.00')).toBeOnTheScreen();
});

test('an unsaved estimate takes no slot and no quote number', async () => {
  const app = await killDuringNewJob();

  expect(screen.getByText('0 of 3 editable')).toBeOnTheScreen();
  expect((await app.readDatabase()).nextQuoteNumber).toBe(1);
});

test('moving to the background stores the estimate at once', async () => {
  const app = await renderApp({ url: '/jobs/new' });
  typeText('Job title', 'Fix leaking tap');
  await act(async () => app.services.application.setForeground(false));
  await app.restart();

  expect(screen.getByText(/unsaved changes to “Fix leaking tap”/)).toBeOnTheScreen();
});

test('saving a continued estimate deletes the unsaved estimate', async () => {
  const app = await killDuringNewJob();
  await pressButton('Continue');
  await pressButton('Save job');
  await advanceTime(1000);

  expect((await app.readDatabase()).unsavedEstimates).toEqual({});
});

test('the offer can be discarded from Jobs', async () => {
  const app = await killDuringNewJob();
  await pressButton('Discard');
  await pressButton('Discard');

  expect((await app.readDatabase()).unsavedEstimates).toEqual({});
});

test('discarding in the editor leaves nothing to continue', async () => {
  const app = await renderApp({ url: '/jobs/new' });
  typeText('Job title', 'Fix leaking tap');
  await advanceTime(1000);
  await pressButton('Close');
  await pressButton('Discard');
  await advanceTime(1000);

  expect((await app.readDatabase()).unsavedEstimates).toEqual({});
});

test('starting another job keeps the earlier unsaved estimate', async () => {
  const app = await killDuringNewJob();
  await pressButton('New job');
  typeText('Job title', 'Second job');
  await advanceTime(1000);
  await app.restart();

  expect(screen.getAllByText(/unsaved changes/)).toHaveLength(2);
});

test('unsaved changes to a stored job reopen in its editor', async () => {
  const app = await renderApp({ jobs: [buildJob()], url: '/jobs/job-1/edit' });
  typeText('Job title', 'New title');
  await advanceTime(1000);
  await app.restart();
  await pressButton('Continue');

  expect(screen.getByText('Edit Q-0001')).toBeOnTheScreen();
  expect(getInput('Job title')).toHaveDisplayValue('New title');
});

test('an edit that a lapse of Pro interrupts resumes after a purchase', async () => {
  const app = await renderApp({ jobs: buildJobs(4), isPro: true, url: '/jobs/job-1/edit' });
  typeText('Job title', 'New title');
  await advanceTime(1000);
  app.services.billing.expireSubscription();
  await app.returnToForeground();
  await pressButton('Unlock with Pro');
  await pressButton(/^Get Pro/);

  expect(getInput('Job title')).toHaveDisplayValue('New title');
});
