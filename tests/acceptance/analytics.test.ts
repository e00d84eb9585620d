import { screen } from 'expo-router/testing-library';

import { buildSentJob } from '../support/builders';
import { addCost, enterJobDetails } from '../support/editor-actions';
import { renderApp } from '../support/render-app';
import { press, typeText } from '../support/user-actions';

test('nothing is sent before the first-run notice has been passed', async () => {
  const { services } = await renderApp({ business: null });

  expect(screen.getByText(/We count which features get used/)).toBeOnTheScreen();
  expect(services.analytics.events).toEqual([]);
});

test('a screen is named by its route pattern, without its id or query', async () => {
  const { services } = await renderApp({
    jobs: [buildSentJob()],
    url: '/jobs/job-1/quote?revision=1',
  });

  expect(services.analytics.events.at(-1)).toEqual({
    name: 'screenViewed',
    props: { screen: '/jobs/[id]/quote' },
  });
});

test('no name, text or amount typed during a whole flow appears in any event', async () => {
  const { services } = await renderApp({ business: null, isPro: true });
  typeText('Business name', 'Private business');
  await press('Save and start');
  await press('New job');
  await enterJobDetails('Private title', 'Private client');
  await addCost('Add material', { Description: 'Private part', 'Cost each': '7777' });
  typeText('Your price', '9999');
  await press('Save job');
  await press('Share');
  await press('I understand');
  await press('Mark as sent');
  await press('Back');
  typeText('Search jobs, clients or quotes', 'Private');
  await press(/^Private title/);
  await press('Mark as accepted');
  await press('Mark as accepted');
  await press(/^Reminder, /);
  typeText('Message', 'Private message');
  await press(/^Remind me/);
  await press('Record actuals');
  await addCost('Record a cost', { 'Cost each': '8888' });

  const { events } = services.analytics;
  expect(events.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'jobCreated',
      'quoteShared',
      'jobStatusChanged',
      'reminderSet',
      'actualsRecorded',
    ]),
  );
  expect(JSON.stringify(events)).not.toMatch(/private|7777|8888|9999|id-\d/i);
});
