import { screen } from 'expo-router/testing-library';

import { buildCostLine, buildJobs } from '../support/builders';
import { renderApp } from '../support/render-app';

function renderInsights(jobCount, configure) {
  const costLines = [buildCostLine({ phase: 'actual', unitCost: 4 })];
  const jobs = buildJobs(jobCount, { status: 'completed', chosenPrice: 10, costLines });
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
