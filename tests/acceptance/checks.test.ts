import { screen } from 'expo-router/testing-library';

import {
  buildBusinessProfile,
  buildClient,
  buildJob,
  buildJobs,
  buildSentJob,
} from '../support/builders';
import {
  addCost,
  enterJobDetails,
  enterWashroomEstimate,
  submitCost,
} from '../support/editor-actions';
import { renderApp } from '../support/render-app';
import {
  chooseOption,
  getInput,
  openTab,
  pressButton,
  pressControl,
  typeText,
  waitUntilIdle,
} from '../support/user-actions';

test('check 1: setup leads to the empty Jobs list with 0 of 3 editable', async () => {
  await renderApp({ business: null });
  typeText('Business name', 'Northside Plumbing');
  await pressButton('Save and start');

  expect(screen.getByText('Price your first job')).toBeOnTheScreen();
  expect(screen.getByText('0 of 3 editable')).toBeOnTheScreen();
});

test('check 2: a cost of 1,000.00 at a 25 % margin suggests 1,333.33', async () => {
  await renderApp({ business: buildBusinessProfile({ defaultMarginPct: 10 }) });
  await pressButton('New job');
  await enterWashroomEstimate();

  expect(screen.getByLabelText('Estimated cost, £1,000.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Suggested price, £1,333.33')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profit, 25.0 % margin, £333.33')).toBeOnTheScreen();
});

test('check 3: tax at 20 % is 266.67 and the client total is 1,600.00', async () => {
  await renderApp({ jobs: [buildJob({ taxRatePct: 0 })], url: '/jobs/job-1/edit' });
  typeText('Tax rate', '20');

  expect(screen.getByLabelText('VAT, £266.67')).toBeOnTheScreen();
  expect(getInput('Client total')).toHaveDisplayValue('1600.00');
});

test('check 4: a margin of 100 % shows the range error and saves nothing', async () => {
  const app = await renderApp({ url: '/jobs/new' });
  await enterJobDetails();
  typeText('Target margin', '100');
  await pressButton('Save job');

  expect(screen.getByText('Margin must be between 0 and 95 %')).toBeOnTheScreen();
  expect((await app.readDatabase()).jobs).toEqual({});
});

test('check 5: sharing a quote opens the share sheet with its PDF', async () => {
  const { services } = await renderApp({ jobs: [buildJob()], url: '/jobs/job-1' });
  await pressButton('Quote');
  await pressButton('Share');
  await pressButton('I understand');

  const [{ html }] = services.printer.createdPdfs;
  for (const text of [
    'Northside Plumbing',
    'Q-0001',
    'Strip out the existing WC and basin.',
    '£266.67',
    '£1,600.00',
    'Payment within 14 days of completion.',
  ]) {
    expect(html).toContain(text);
  }
  expect(services.files.sharedFiles).toMatchObject([
    { type: 'pdf', uri: 'file:///cache/Q-0001 Harbour Bakery.pdf' },
  ]);
});

test('check 6: a fourth free job opens the paywall until one job is deleted', async () => {
  const app = await renderApp({ jobs: buildJobs(3) });
  await pressButton('New job');
  expect(screen.getByText(/using all 3 free jobs/)).toBeOnTheScreen();
  expect(Object.keys((await app.readDatabase()).jobs)).toHaveLength(3);

  await pressButton('Close');
  await pressButton(/^Job 1,/);
  await pressButton('Delete job');
  await pressButton('Delete job');
  await pressButton('New job');
  await enterJobDetails();
  await pressButton('Save job');
  expect(screen.getByText('Quote Q-0004')).toBeOnTheScreen();
});

test('check 7: the pipeline sums the prices of sent and accepted jobs', async () => {
  const jobs = [
    buildSentJob({ id: 'sent', chosenPrice: 1000 }),
    buildSentJob({ id: 'accepted', status: 'accepted', chosenPrice: 500 }),
    buildJob({ id: 'draft', chosenPrice: 800 }),
    buildSentJob({ id: 'completed', status: 'completed', chosenPrice: 300 }),
  ];
  await renderApp({ jobs, isPro: true });

  expect(screen.getByLabelText(/^Open pipeline, £1,500\.00/)).toBeOnTheScreen();
});

test('check 8: actuals of 950 give a profit of 383.33 and a labour variance of +100', async () => {
  await renderApp({
    jobs: [buildSentJob({ status: 'accepted' })],
    isPro: true,
    url: '/jobs/job-1',
  });
  await pressButton('Record actuals');
  await addCost('Record a cost', { Hours: '12' });
  await pressButton('Record a cost');
  await chooseOption('Material');
  await submitCost({ 'Cost each': '350' });

  expect(
    screen.getByLabelText('Actual profit, £383.33. 28.7 % margin on £950.00 of costs'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Labour, \+£100\.00/)).toBeOnTheScreen();
});

test('check 9: after Pro expires, the 2 oldest of 5 jobs are locked and all 5 export', async () => {
  const { services, returnToForeground } = await renderApp({ jobs: buildJobs(5), isPro: true });
  services.billing.expireSubscription();
  await returnToForeground();

  const rowLabels = screen
    .getAllByRole('button', { name: /^Job \d,/ })
    .map((row) => row.props.accessibilityLabel);
  expect(rowLabels.map((label) => label.includes('Locked'))).toEqual([
    false,
    false,
    false,
    true,
    true,
  ]);

  await pressButton('Export all jobs');
  expect(services.files.sharedFiles[0].text.match(/Q-000\d/g)).toHaveLength(5);

  await pressButton(/^Job 1,/);
  await pressButton('View estimate');
  expect(screen.queryByRole('button', { name: 'Save job' })).toBeNull();
});

test('check 10: with notifications denied, a reminder is saved and the banner shows', async () => {
  const app = await renderApp({
    jobs: [buildSentJob()],
    isPro: true,
    url: '/jobs/job-1',
    configure: ({ notifications }) => (notifications.permission = 'denied'),
  });
  await pressButton(/^Reminder, /);
  await chooseOption('Tomorrow');
  await pressButton(/^Remind me/);

  expect((await app.readDatabase()).jobs['job-1'].reminders).toMatchObject([
    { fireAt: new Date(2027, 0, 11, 9).toISOString(), done: false },
  ]);
  expect(screen.getByRole('button', { name: 'Turn on notifications' })).toBeOnTheScreen();
});

test('check 11: searching "harb" lists the job for Harbour Bakery', async () => {
  await renderApp({
    clients: [buildClient(), buildClient({ id: 'client-2', name: 'Elm Road Dental' })],
    jobs: [buildJob(), buildJob({ id: 'job-2', title: 'Outside tap', clientId: 'client-2' })],
  });
  typeText('Search jobs, clients or quotes', 'harb');
  await waitUntilIdle();

  expect(screen.getByText('Refit staff washroom')).toBeOnTheScreen();
  expect(screen.queryByText('Outside tap')).toBeNull();
});

test('check 12: with analytics off, creating a job sends no event', async () => {
  const { services } = await renderApp();
  await openTab('Settings');
  const earlierEvents = [...services.analytics.events];
  await pressControl('switch', /^Share usage counts/);
  await pressButton('New job');
  await enterJobDetails();
  await pressButton('Save job');

  expect(screen.getByText('Quote Q-0001')).toBeOnTheScreen();
  expect(earlierEvents).not.toEqual([]);
  expect(services.analytics.events).toEqual(earlierEvents);
});
