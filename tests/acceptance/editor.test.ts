import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildClient, buildJob, buildJobs } from '../support/builders';
import { enterJobDetails, enterWashroomEstimate } from '../support/editor-actions';
import { renderApp } from '../support/render-app';
import {
  chooseOption,
  doubleTap,
  getInput,
  getPreviewHtml,
  pressButton,
  typeText,
  waitUntilIdle,
} from '../support/user-actions';

const EDITOR = { jobs: [buildJob()], url: '/jobs/job-1/edit' };

test('saving a new job opens its quote', async () => {
  await renderApp({ url: '/jobs/new' });
  await enterJobDetails();
  await enterWashroomEstimate();
  await pressButton('Save job');

  expect(getPreviewHtml()).toContain('£1,600.00');
});

test('a job without a title or client is refused at those fields', async () => {
  await renderApp({ url: '/jobs/new' });
  await pressButton('Save job');

  expect(screen.getByText('Give the job a title')).toBeOnTheScreen();
  expect(screen.getByText('Enter the client’s name')).toBeOnTheScreen();
});

test('a title over the limit is refused as it is typed, and is not cut', async () => {
  await renderApp(EDITOR);
  typeText('Job title', 'a'.repeat(201));

  expect(screen.getByText('Use 200 characters or fewer')).toBeOnTheScreen();
  expect(getInput('Job title')).toHaveDisplayValue('a'.repeat(201));
});

test('choosing an existing client creates no second client', async () => {
  const app = await renderApp({ clients: [buildClient()], url: '/jobs/new' });
  typeText('Job title', 'Outside tap');
  await pressButton(/^Client, /);
  await pressButton(/^Harbour Bakery/);
  await pressButton('Save job');

  expect(Object.keys((await app.readDatabase()).clients)).toEqual(['client-1']);
});

test('changing the client drops the previous client’s contact', async () => {
  await renderApp(EDITOR);
  await pressButton(/^Client, /);
  await pressButton('Harbour Bakery, Change client');

  expect(getInput('Contact')).toHaveDisplayValue('');
});

test('a deadline preset sets the deadline', async () => {
  const app = await renderApp(EDITOR);
  await pressButton(/^Deadline, /);
  await chooseOption('In 2 weeks');
  await pressButton(/^Set for/);
  await pressButton('Save job');

  expect((await app.readDatabase()).jobs['job-1'].deadline).toBe('2027-01-24');
});

test('the job’s own terms reach the quote', async () => {
  await renderApp({ url: '/jobs/new' });
  await enterJobDetails();
  await pressButton(/^Terms, /);
  typeText('Terms', 'Half up front.');
  await pressButton('Done');
  await pressButton('Save job');

  expect(getPreviewHtml()).toContain('Half up front.');
});

test('the price follows the margin until the user types one', async () => {
  await renderApp(EDITOR);
  typeText('Target margin', '50');

  expect(getInput('Your price')).toHaveDisplayValue('2000.00');
});

test('a typed price stays when the margin changes', async () => {
  await renderApp(EDITOR);
  typeText('Your price', '1300');
  typeText('Target margin', '50');

  expect(getInput('Client total')).toHaveDisplayValue('1560.00');
});

test('"Use suggested price" returns to the suggestion', async () => {
  await renderApp(EDITOR);
  typeText('Your price', '1300');
  await pressButton('Use suggested price');

  expect(getInput('Your price')).toHaveDisplayValue('1333.33');
});

test('a price below cost is labelled as a loss', async () => {
  await renderApp(EDITOR);
  typeText('Your price', '800');

  expect(screen.getByLabelText(/^Loss, −25\.0 % margin, .*−£200\.00$/)).toBeOnTheScreen();
});

test('a client total of 95 at 20 % sets a price of 79.17 and tax of 15.83', async () => {
  await renderApp({ url: '/jobs/new' });
  typeText('Client total', '95');

  expect(getInput('Your price')).toHaveDisplayValue('79.17');
  expect(screen.getByLabelText('VAT, £15.83')).toBeOnTheScreen();
});

test('an unreachable client total names the nearest lower one', async () => {
  await renderApp({ url: '/jobs/new' });
  typeText('Client total', '950.01');

  expect(screen.getByText(/so the total is £950\.00/)).toBeOnTheScreen();
});

test('the markup is shown beside the margin', async () => {
  await renderApp(EDITOR);
  expect(screen.getByText('Same as a 33.3 % markup')).toBeOnTheScreen();
});

test('the price bar has a text equivalent', async () => {
  await renderApp(EDITOR);
  expect(
    screen.getByRole('img', { name: /^Price breakdown: Labour £500\.00, .*Profit £333\.33$/ }),
  ).toBeOnTheScreen();
});

test('a screen reader can adjust the margin ruler', async () => {
  await renderApp(EDITOR);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(getInput('Target margin')).toHaveDisplayValue('26');
});

test('a step of the margin ruler plays a haptic tick', async () => {
  const { services } = await renderApp(EDITOR);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(services.haptics.playedFeedback).toEqual(['selection']);
});

test('a failed write keeps the editor open with its values', async () => {
  const { services } = await renderApp(EDITOR);
  services.storage.failsWrites = true;
  typeText('Job title', 'New title');
  await pressButton('Save job');

  expect(screen.getByText('Job not saved')).toBeOnTheScreen();
  expect(getInput('Job title')).toHaveDisplayValue('New title');
});

test('a double tap on Save creates one job', async () => {
  const app = await renderApp({ url: '/jobs/new' });
  await enterJobDetails();
  await doubleTap('Save job');

  expect((await app.readDatabase()).nextQuoteNumber).toBe(2);
});

test('closing an unchanged editor does not ask', async () => {
  const app = await renderApp(EDITOR);
  await pressButton('Close');

  expect(app.getPathname()).toBe('/');
});

test('declining to discard keeps the changes in the editor', async () => {
  await renderApp(EDITOR);
  typeText('Job title', 'New title');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(getInput('Job title')).toHaveDisplayValue('New title');
});

test('discarding leaves the job as it was', async () => {
  await renderApp(EDITOR);
  typeText('Job title', 'New title');
  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByText('Refit staff washroom')).toBeOnTheScreen();
});

test('the list shows an edit after saving', async () => {
  await renderApp(EDITOR);
  typeText('Job title', 'New title');
  await pressButton('Save job');

  expect(screen.getByRole('button', { name: /^New title, / })).toBeOnTheScreen();
});

test('a dismissed tip stays dismissed after a restart', async () => {
  const app = await renderApp({ url: '/jobs/new' });
  await pressButton('Dismiss tip');
  await app.restart('/jobs/new');

  expect(screen.queryByText(/suggested price follows/)).toBeNull();
});

test('a typed price shows its own markup beside its margin', async () => {
  await renderApp(EDITOR);
  typeText('Your price', '1300');

  expect(screen.getByLabelText('Profit, 23.1 % margin, 30.0 % markup, £300.00')).toBeOnTheScreen();
});

test('a shortfall that rounds to zero is not labelled as a loss', async () => {
  await renderApp({ url: '/jobs/new?cost=6.2425&margin=0' });
  expect(screen.getByLabelText('Profit, 0.0 % margin, £0.00')).toBeOnTheScreen();
});

test('saving over a change from another screen asks first', async () => {
  const { services } = await renderApp(EDITOR);
  act(() => services.systemSearch.sendRequest('/jobs/job-1'));
  await waitUntilIdle();
  await pressButton(/^Deadline, /);
  await pressButton(/^Set for/);
  await pressButton('Back');
  await pressButton('Save job');

  expect(screen.getByText('Replace the newer changes?')).toBeOnTheScreen();
});

test('saving a new job after Pro has lapsed opens the paywall with the number to delete', async () => {
  const app = await renderApp({ jobs: buildJobs(5), isPro: true, url: '/jobs/new' });
  await enterJobDetails();
  app.services.billing.expireSubscription();
  await app.returnToForeground();
  await pressButton('Save job');

  expect(screen.getByText(/delete 3 to free a slot/)).toBeOnTheScreen();
});
