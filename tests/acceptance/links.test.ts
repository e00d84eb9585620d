import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildJob, buildJobs } from '../support/builders';
import { enterJobDetails } from '../support/editor-actions';
import { renderApp } from '../support/render-app';
import {
  advanceTime,
  getInput,
  pressButton,
  typeText,
  waitUntilIdle,
} from '../support/user-actions';

const jobs = [buildJob()];

/** Each route that the system can request, with text that only its screen shows. */
const REQUESTS = [
  ['/jobs/job-1', 'Edit estimate'],
  ['/jobs/new', 'Save job'],
  ['/search?q=harb', 'Search'],
  ['/clients?q=harb', '1 job'],
  ['/clients', '1 job'],
  ['/price?cost=1000&margin=25', 'Start a job from this'],
];

async function sendRequest({ services }, href) {
  act(() => services.systemSearch.sendRequest(href));
  await waitUntilIdle();
}

test.each(REQUESTS)('the request %s opens its screen from a cold start', async (href, text) => {
  await renderApp({ jobs, configure: ({ systemSearch }) => systemSearch.sendRequest(href) });
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each(REQUESTS)('the request %s opens its screen from a warm start', async (href, text) => {
  const app = await renderApp({ jobs, url: '/settings/backup' });
  await sendRequest(app, href);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each(REQUESTS)('the link %s changes no job, client or counter', async (url) => {
  const { services } = await renderApp({ jobs, url });
  await advanceTime(2000);

  expect(services.storage.writtenKeys.filter((key) => key !== 'quotewright/entitlement')).toEqual(
    [],
  );
});

test('Back from a linked screen leads to Jobs', async () => {
  const app = await renderApp({ jobs, url: '/jobs/job-1' });
  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

test('a link waits for first-run setup', async () => {
  await renderApp({ business: null, url: '/price?cost=1000&margin=25' });
  typeText('Business name', 'Northside Plumbing');
  await pressButton('Save and start');

  expect(screen.getByLabelText('Suggested price, £1,333.33')).toBeOnTheScreen();
});

test('a system request waits for first-run setup', async () => {
  const app = await renderApp({ business: null });
  await sendRequest(app, '/price');
  typeText('Business name', 'Northside Plumbing');
  await pressButton('Save and start');

  expect(app.getPathname()).toBe('/price');
});

test('a link that arrives during first-run setup opens after it', async () => {
  const app = await renderApp({ business: null });
  const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1);
  act(() => handleUrl({ url: 'quotewright://price' }));
  typeText('Business name', 'Northside Plumbing');
  await pressButton('Save and start');

  expect(app.getPathname()).toBe('/price');
});

test('a request closes an open sheet', async () => {
  const app = await renderApp({ jobs, url: '/jobs/job-1' });
  await pressButton(/^Notes, /);
  await sendRequest(app, '/price');

  expect(screen.getByRole('button', { name: 'Start a job from this' })).toBeOnTheScreen();
});

test('a second search request replaces the first', async () => {
  const app = await renderApp({ jobs, url: '/search?q=zzz' });
  await sendRequest(app, '/search?q=harb');

  expect(screen.getByText('Refit staff washroom')).toBeOnTheScreen();
});

test('a request does not discard an open estimate', async () => {
  const app = await renderApp({ jobs, url: '/jobs/new' });
  typeText('Job title', 'Fix leaking tap');
  await sendRequest(app, '/jobs/job-1');
  await pressButton('Back');

  expect(getInput('Job title')).toHaveDisplayValue('Fix leaking tap');
});

test('the New job shortcut opens the paywall at the free limit', async () => {
  const app = await renderApp({ jobs: buildJobs(3) });
  await sendRequest(app, '/jobs/new');

  expect(screen.getByText(/using all 3 free jobs/)).toBeOnTheScreen();
});

test.each([
  ['/jobs/deleted', 'Job not found'],
  ['/jobs/constructor', 'Job not found'],
  ['/jobs/deleted/edit', 'Job not found'],
  ['/jobs/job-1/quote?revision=9', 'Quote not found'],
  ['/clients/deleted', 'Client not found'],
  ['/jobs/new?copyOf=deleted', 'This link cannot start a job'],
  ['/jobs/new?margin=120', 'This link cannot start a job'],
  ['/price?margin=120', /Margin must be between 0 and 95/],
  ['/price?cost=1&cost=2', /Cost is given more than once/],
  ['/nowhere/at/all', 'Nothing here'],
])('the link %s shows "%s"', async (url, text) => {
  await renderApp({ jobs, url });
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each(['/search', '/clients'])('an oversized query to %s names the limit', async (path) => {
  await renderApp({ jobs, url: `${path}?q=${'a'.repeat(201)}` });
  expect(screen.getByText(/up to 200 characters/)).toBeOnTheScreen();
});

test('an indexing failure does not fail a save', async () => {
  await renderApp({
    url: '/jobs/new',
    configure: ({ systemSearch }) => (systemSearch.isFailing = true),
  });
  await enterJobDetails();
  await pressButton('Save job');

  expect(screen.getByText('Quote Q-0001')).toBeOnTheScreen();
});
