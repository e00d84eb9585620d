import { screen } from 'expo-router/testing-library';

import { buildSentJob } from '../support/builders';
import { addCost, enterJobDetails } from '../support/editor-actions';
import { renderApp } from '../support/render-app';
import { pressButton, typeText } from '../support/user-actions';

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
  await pressButton('Save and start');
  await pressButton('New job');
  await enterJobDetails('Private title', 'Private client');
  await addCost('Add material', { Description: 'Private part', 'Cost each': '7777' });
  typeText('Your price', '9999');
  await pressButton('Save job');
  await pressButton('Share');
  await pressButton('I understand');
  await pressButton('Mark as sent');
  await pressButton('Back');
  typeText('Search jobs, clients or quotes', 'Private');
  await pressButton(/^Private title/);
  await pressButton('Mark as accepted');
  await pressButton('Mark as accepted');
  await pressButton(/^Reminder, /);
  typeText('Message', 'Private message');
  await pressButton(/^Remind me/);
  await pressButton('Record actuals');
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
