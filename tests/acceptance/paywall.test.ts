import { screen } from 'expo-router/testing-library';

import { buildJob, buildJobs, buildSentJob } from '../support/builders';
import { renderApp } from '../support/render-app';
import {
  advanceTime,
  doubleTap,
  getInput,
  pressButton,
  waitUntilIdle,
} from '../support/user-actions';

function renderPaywall(outcome = 'succeed') {
  return renderApp({ url: '/paywall', configure: ({ billing }) => (billing.outcome = outcome) });
}

test('the paywall shows the price from the billing service', async () => {
  await renderPaywall();
  expect(screen.getByRole('button', { name: 'Get Pro for £4.99 / month' })).toBeEnabled();
});

test('a slow offer shows that the price is loading', async () => {
  await renderPaywall('slow');
  expect(screen.getByRole('button', { name: 'Loading the price' })).toBeBusy();
});

test('a failed offer can be loaded again', async () => {
  const { services } = await renderPaywall('unreachable');
  services.billing.outcome = 'succeed';
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /^Get Pro/ })).toBeOnTheScreen();
});

test('without store billing, the paywall says that purchases are unavailable', async () => {
  await renderPaywall('unavailable');

  expect(screen.getByText(/Purchases are not available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Get Pro/ })).toBeNull();
});

test('a slow purchase disables both buttons', async () => {
  const { services } = await renderPaywall();
  services.billing.outcome = 'slow';
  await pressButton(/^Get Pro/);

  expect(screen.getByRole('button', { name: /^Get Pro/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

test.each([
  ['refuse', /You cancelled/],
  ['unreachable', /could not be reached/],
])(
  'a purchase with the outcome "%s" is explained and changes nothing',
  async (outcome, message) => {
    const app = await renderPaywall();
    app.services.billing.outcome = outcome;
    await pressButton(/^Get Pro/);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect((await app.readDatabase()).entitlement.isPro).toBe(false);
  },
);

test('a double tap on the purchase button buys once', async () => {
  const { services } = await renderPaywall();
  await doubleTap(/^Get Pro/);

  expect(services.billing.purchaseCount).toBe(1);
});

test('a purchase that ends after the paywall was closed does not navigate', async () => {
  const app = await renderApp({ url: '/settings' });
  await pressButton(/^Subscription/);
  app.services.billing.outcome = 'slow';
  await pressButton(/^Get Pro/);
  await pressButton('Close');
  await pressButton(/^Defaults/);
  await advanceTime(5000);

  expect(app.getPathname()).toBe('/settings/defaults');
});

test('restoring without a subscription says there is nothing to restore', async () => {
  await renderPaywall();
  await pressButton('Restore purchases');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('restoring from Settings activates Pro', async () => {
  const { services } = await renderApp({ url: '/settings' });
  services.billing.activateSubscription();
  await pressButton('Restore purchases');

  expect(screen.getByText('Active until 9 February 2027')).toBeOnTheScreen();
});

test('a purchase at the free limit continues into the editor', async () => {
  await renderApp({ jobs: buildJobs(3) });
  await pressButton('New job');
  await pressButton(/^Get Pro/);

  expect(getInput('Job title')).toBeOnTheScreen();
});

test('a purchase from the reminder row continues into the reminder sheet', async () => {
  await renderApp({ jobs: [buildSentJob()], url: '/jobs/job-1' });
  await pressButton(/^Reminder, /);
  await pressButton(/^Get Pro/);
  await waitUntilIdle();

  expect(screen.getByRole('button', { name: /^Remind me/ })).toBeOnTheScreen();
});

test('a purchase from the export row continues into the export', async () => {
  const { services } = await renderApp({ jobs: [buildJob()], url: '/settings' });
  await pressButton(/^Export jobs as CSV/);
  await pressButton(/^Get Pro/);

  expect(services.files.sharedFiles).toMatchObject([{ type: 'csv' }]);
});

test('closing the paywall exports nothing', async () => {
  const { services } = await renderApp({ jobs: [buildJob()], url: '/settings' });
  await pressButton(/^Export jobs as CSV/);
  await pressButton('Close');

  expect(services.files.sharedFiles).toEqual([]);
});
