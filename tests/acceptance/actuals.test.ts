import { screen } from 'expo-router/testing-library';

import { buildCostLine, buildJob, buildSentJob } from '../support/builders';
import { buildCompletedJob } from '../support/completed-job';
import { addCost } from '../support/editor-actions';
import { renderApp } from '../support/render-app';
import { getInput, pressButton } from '../support/user-actions';

const url = '/jobs/job-1/actuals';

test('actual labour inherits the estimate’s rate and unit', async () => {
  const costLines = [buildCostLine({ kind: 'labour', unit: 'day', unitCost: 300 })];
  await renderApp({ jobs: [buildSentJob({ status: 'accepted', costLines })], url });
  await pressButton('Record a cost');

  expect(getInput('Day rate')).toHaveDisplayValue('300.00');
});

test('the free plan shows totals and no comparison', async () => {
  await renderApp({ jobs: [buildCompletedJob()], url });

  expect(screen.getByLabelText('Actual cost, £950.00')).toBeOnTheScreen();
  expect(screen.queryByText(/£383\.33|\+£100\.00/)).toBeNull();
});

test('buying Pro from the prompt returns to the comparison', async () => {
  await renderApp({ jobs: [buildCompletedJob()], url });
  await pressButton('Unlock the comparison');
  await pressButton(/^Get Pro/);

  expect(screen.getByLabelText(/^Actual profit, £383\.33/)).toBeOnTheScreen();
});

test('a kind without an actual line reads "Not recorded"', async () => {
  await renderApp({ jobs: [buildCompletedJob()], isPro: true, url });

  expect(screen.getByLabelText(/^Overheads, .*Not recorded, £100\.00 estimated/)).toBeOnTheScreen();
});

test('one tap copies a kind’s estimate', async () => {
  await renderApp({ jobs: [buildCompletedJob()], url });
  await pressButton('Overheads, £100.00 estimated, Use estimate');

  expect(screen.getByLabelText('Actual cost, £1,050.00')).toBeOnTheScreen();
});

test('a failed write keeps the sheet open with its values', async () => {
  const { services } = await renderApp({ jobs: [buildSentJob({ status: 'accepted' })], url });
  services.storage.failsWrites = true;
  await addCost('Record a cost', { Hours: '12' });

  expect(screen.getByText('Cost not saved')).toBeOnTheScreen();
  expect(getInput('Hours')).toHaveDisplayValue('12');
});

test('Undo restores a removed actual line', async () => {
  await renderApp({ jobs: [buildCompletedJob()], url });
  await pressButton(/^Material, 1 at/);
  await pressButton('Remove');
  await pressButton('Undo');

  expect(screen.getByLabelText('Actual cost, £950.00')).toBeOnTheScreen();
});

test('a link to the actuals of a draft explains why none can be recorded', async () => {
  await renderApp({ jobs: [buildJob()], url });

  expect(screen.getByText(/once this job is marked as accepted/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record a cost' })).toBeNull();
});

test('with several labour rates, actual labour starts at that of the costliest line', async () => {
  const costLines = [
    buildCostLine({ kind: 'labour', quantity: 10, unitCost: 15 }),
    buildCostLine({ kind: 'labour', quantity: 64, unitCost: 35 }),
  ];
  await renderApp({ jobs: [buildSentJob({ status: 'accepted', costLines })], url });
  await pressButton('Record a cost');

  expect(getInput('Hourly rate')).toHaveDisplayValue('35.00');
});

test('copying an estimate does not record its allowance as spent', async () => {
  const costLines = [
    buildCostLine({ unitCost: 300 }),
    buildCostLine({ unitCost: 30, isContingency: true }),
  ];
  await renderApp({ jobs: [buildSentJob({ status: 'accepted', costLines })], url });
  await pressButton(/^Materials, .*Use estimate/);

  expect(screen.getByLabelText('Actual cost, £300.00')).toBeOnTheScreen();
});
