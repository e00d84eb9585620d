import { screen } from 'expo-router/testing-library';

import { buildCostLine, buildJob, buildSentJob } from '../support/builders';
import { buildCompletedJob } from '../support/completed-job';
import { renderApp } from '../support/render-app';
import { chooseOption, getInput, getPreviewHtml, pressButton } from '../support/user-actions';

const NOVEMBER = '2026-11-15T12:00:00.000Z';

function renderInsights(jobs) {
  return renderApp({ jobs, isPro: true, url: '/insights' });
}

function buildOverrunHistory() {
  return ['a', 'b', 'c'].map((id) =>
    buildCompletedJob({
      id,
      costLines: [
        buildCostLine({ kind: 'labour', quantity: 10, unitCost: 50 }),
        buildCostLine({ kind: 'labour', phase: 'actual', quantity: 11.8, unitCost: 50 }),
      ],
    }),
  );
}

test('the free plan sees an offer instead of figures', async () => {
  await renderApp({ jobs: [buildCompletedJob()], url: '/insights' });

  expect(screen.getByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
  expect(screen.queryByText(/£/)).toBeNull();
});

test('Insights is empty until a job is completed with actuals', async () => {
  await renderInsights([buildSentJob({ status: 'completed' })]);
  expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
});

test('Insights shows revenue, actual profit and the average overrun', async () => {
  await renderInsights([buildCompletedJob()]);

  expect(screen.getByLabelText('Revenue, £1,333.33')).toBeOnTheScreen();
  expect(screen.getByLabelText('Actual profit on 1 completed job, £383.33')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average overrun, +18.8 %')).toBeOnTheScreen();
});

test('Insights shows the share of decided quotes that were won', async () => {
  await renderInsights([buildCompletedJob(), buildSentJob({ id: 'lost', declinedAt: NOVEMBER })]);
  expect(screen.getByLabelText('Quotes won, 50 %')).toBeOnTheScreen();
});

test('the period narrows the figures', async () => {
  await renderInsights([
    buildCompletedJob(),
    buildCompletedJob({ id: 'earlier', completedAt: NOVEMBER }),
  ]);
  await pressButton('Period, All time');
  await pressButton('This month');

  expect(screen.getByLabelText('Revenue, £1,333.33')).toBeOnTheScreen();
});

test('a month of the chart reads its loss and can be selected', async () => {
  await renderInsights([
    buildCompletedJob(),
    buildCompletedJob({ id: 'earlier', hours: 30, completedAt: NOVEMBER }),
  ]);
  await chooseOption('November 2026, £1,333.33 revenue, £516.67 loss');

  expect(screen.getByText('£516.67 loss')).toBeOnTheScreen();
});

test('the chart pages back to earlier months', async () => {
  await renderInsights([
    buildCompletedJob(),
    buildCompletedJob({ id: 'earlier', completedAt: '2026-03-15T12:00:00.000Z' }),
  ]);
  await pressButton('Earlier months');

  expect(screen.getByRole('radio', { name: /^March 2026/ })).toBeOnTheScreen();
});

test('a job that ran over opens from Insights', async () => {
  const app = await renderInsights([buildCompletedJob()]);
  await pressButton(/^Refit staff washroom, Q-0001/);

  expect(app.getPathname()).toBe('/jobs/job-1');
});

test('a job left out of the profit links to its actuals', async () => {
  const app = await renderInsights([
    buildCompletedJob(),
    buildSentJob({ id: 'bare', title: 'Bare', status: 'completed' }),
  ]);
  await pressButton('Jobs without actuals');
  await pressButton(/^Bare, /);

  expect(app.getPathname()).toBe('/jobs/bare/actuals');
});

test('the editor says what a job would make at the recent overrun', async () => {
  await renderApp({
    jobs: [...buildOverrunHistory(), buildJob()],
    isPro: true,
    url: '/jobs/job-1/edit',
  });

  expect(
    screen.getByText(
      'Labour ran 18 % over on your last 3 jobs. At that rate this job makes £243.33.',
    ),
  ).toBeOnTheScreen();
});

test('an allowance is offered once per kind', async () => {
  await renderApp({
    jobs: [...buildOverrunHistory(), buildJob()],
    isPro: true,
    url: '/jobs/job-1/edit',
  });
  await pressButton('Add a £90.00 allowance');

  expect(screen.getByLabelText('Estimated cost, £1,090.00')).toBeOnTheScreen();
  expect(screen.queryByText(/Labour ran/)).toBeNull();
});

test('the client never sees an allowance', async () => {
  const app = await renderApp({
    jobs: [...buildOverrunHistory(), buildJob({ quoteLayout: 'eachItem' })],
    isPro: true,
    url: '/jobs/job-1/edit',
  });
  await pressButton('Add a £90.00 allowance');
  await pressButton('Save job');
  await app.restart('/jobs/job-1/quote');

  expect(getPreviewHtml()).not.toContain('allowance');
});

test('the free plan gets no overrun hint', async () => {
  const job = buildJob({ createdAt: '2027-01-09T09:00:00.000Z' });
  await renderApp({ jobs: [...buildOverrunHistory(), job], url: '/jobs/job-1/edit' });

  expect(getInput('Job title')).toBeOnTheScreen();
  expect(screen.queryByText(/Labour ran/)).toBeNull();
});
