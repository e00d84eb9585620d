import { screen } from 'expo-router/testing-library';

import { buildClient, buildJob, buildJobs, buildSentJob } from '../support/builders';
import { renderApp } from '../support/render-app';
import {
  advanceTime,
  chooseOption,
  pressButton,
  typeText,
  waitUntilIdle,
} from '../support/user-actions';

function getJobTitles() {
  const rows = screen.queryAllByRole('button', { name: /, £[\d,.]+, / });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function searchFor(query) {
  typeText('Search jobs, clients or quotes', query);
  await waitUntilIdle();
}

const DRAFT_AND_SENT = {
  jobs: [buildJob({ id: 'draft', title: 'Draft job' }), buildSentJob({ title: 'Sent job' })],
};

test('a row reads as one sentence with the client total', async () => {
  await renderApp({ jobs: [buildJob({ deadline: '2027-01-15' })] });

  expect(
    screen.getByRole('button', {
      name: 'Refit staff washroom, Harbour Bakery, £1,600.00, Draft, due Friday',
    }),
  ).toBeOnTheScreen();
});

test('an overdue deadline is red', async () => {
  await renderApp({ jobs: [buildJob({ deadline: '2027-01-08' })] });

  expect(screen.getByText('2 days overdue')).toHaveStyle({ color: '#c62f2f' });
});

test('a deadline of today becomes overdue at midnight', async () => {
  await renderApp({
    jobs: [buildJob({ deadline: '2027-01-10' })],
    now: new Date(2027, 0, 10, 23, 59),
  });
  expect(screen.getByText('due today')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
});

test('the due count covers today to day 7', async () => {
  const jobs = ['2027-01-09', '2027-01-10', '2027-01-17', '2027-01-18'].map((deadline) =>
    buildJob({ id: deadline, deadline }),
  );
  await renderApp({ jobs, isPro: true });

  expect(screen.getByLabelText(/2 jobs due within 7 days/)).toBeOnTheScreen();
});

test('the pipeline says how many jobs in another currency it leaves out', async () => {
  await renderApp({ jobs: [buildSentJob({ currency: 'EUR' })] });

  expect(screen.getByText('Leaves out 1 job in another currency.')).toBeOnTheScreen();
});

test('a status chip shows its count and filters the list', async () => {
  await renderApp(DRAFT_AND_SENT);
  await chooseOption('Sent, 1');

  expect(getJobTitles()).toEqual(['Sent job']);
});

test('a filter with no jobs offers every status', async () => {
  await renderApp(DRAFT_AND_SENT);
  await chooseOption('Completed, 0');
  await pressButton('Show every status');

  expect(getJobTitles()).toHaveLength(2);
});

test.each(['q-0001', 'BASIN', 'bakery refit', 'cafe'])(
  'the search "%s" finds the job',
  async (query) => {
    await renderApp({
      jobs: [buildJob()],
      clients: [buildClient({ name: 'Harbour Bakery Café' })],
    });
    await searchFor(query);

    expect(getJobTitles()).toEqual(['Refit staff washroom']);
  },
);

test('a search with no match offers all jobs', async () => {
  await renderApp(DRAFT_AND_SENT);
  await searchFor('zzz');
  await pressButton('Show all jobs');

  expect(getJobTitles()).toHaveLength(2);
});

test('the slot meter counts the editable jobs', async () => {
  await renderApp({ jobs: buildJobs(2) });
  expect(screen.getByText('2 of 3 editable')).toBeOnTheScreen();
});

test('Pro has no slot meter', async () => {
  await renderApp({ jobs: buildJobs(2), isPro: true });
  expect(screen.queryByText(/editable/)).toBeNull();
});

test('an expired quote reads Expired and stays in the pipeline', async () => {
  await renderApp({ jobs: [buildSentJob()], now: new Date(2027, 1, 4, 9) });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Open pipeline, £1,333\.33/)).toBeOnTheScreen();
});

test('the search tip names only what the phone supports', async () => {
  const capabilities = { systemSearch: false, voiceAssistant: false, jobShortcuts: true };
  await renderApp({
    jobs: [buildJob()],
    configure: ({ systemSearch }) => (systemSearch.capabilities = capabilities),
  });

  expect(
    screen.getByText(
      'Search by job, client or quote number. Touch and hold the app icon for your latest jobs.',
    ),
  ).toBeOnTheScreen();
});
