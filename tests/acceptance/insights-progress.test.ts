import { screen } from 'expo-router/testing-library';

import { buildCostLine, buildJobs } from '../support/builders';
import { renderApp } from '../support/render-app';
import { advanceTime, openTab } from '../support/user-actions';

function buildCompletedJobs(jobCount) {
  const costLines = [buildCostLine({ phase: 'actual', unitCost: 4 })];
  return buildJobs(jobCount, { status: 'completed', chosenPrice: 10, costLines });
}

function renderInsights(jobCount, configure) {
  const jobs = buildCompletedJobs(jobCount);
  return renderApp({ url: '/insights', isPro: true, jobs, configure });
}

function suspendBatches(services) {
  services.clock.yieldToEventLoop = () => new Promise(() => {});
}

test('shows progress while it adds up many jobs', async () => {
  await renderInsights(600, suspendBatches);
  expect(screen.getByRole('progressbar', { name: 'Adding up your jobs' })).toBeTruthy();
});

test('shows the revenue of many jobs once they are added up', async () => {
  await renderInsights(600);
  expect(screen.getAllByText(/£6,000/)).not.toHaveLength(0);
});

test('shows the revenue of a few jobs without waiting', async () => {
  await renderInsights(3, suspendBatches);
  expect(screen.getAllByText(/£30/)).not.toHaveLength(0);
});

test('opens without waiting once the jobs were added up after launch', async () => {
  const app = await renderApp({ url: '/settings', isPro: true, jobs: buildCompletedJobs(600) });
  await advanceTime(2000);
  suspendBatches(app.services);
  await openTab('Insights');

  expect(screen.getByLabelText('Revenue, £6,000.00')).toBeOnTheScreen();
});
