import { screen } from 'expo-router/testing-library';

import { buildClient, buildJob, buildSentJob } from '../support/builders';
import { renderApp } from '../support/render-app';
import { pressButton, typeText } from '../support/user-actions';

const DENTAL = buildClient({ id: 'client-2', name: 'Elm Road Dental' });

test('a client’s row shows the job count and the open value', async () => {
  await renderApp({ jobs: [buildSentJob(), buildJob({ id: 'job-2' })], url: '/clients' });

  expect(
    screen.getByRole('button', { name: 'Harbour Bakery, 2 jobs, £1,333.33 open' }),
  ).toBeOnTheScreen();
});

test('the Clients tab can be searched', async () => {
  await renderApp({ clients: [buildClient(), DENTAL], url: '/clients' });
  typeText('Search clients', 'dent');

  expect(screen.getByText('Elm Road Dental')).toBeOnTheScreen();
  expect(screen.queryByText('Harbour Bakery')).toBeNull();
});

test('a client’s page lists only their jobs', async () => {
  const jobs = [buildJob(), buildJob({ id: 'job-2', title: 'Outside tap', clientId: DENTAL.id })];
  await renderApp({ clients: [buildClient(), DENTAL], jobs, url: '/clients/client-2' });

  expect(screen.getByText('Outside tap')).toBeOnTheScreen();
  expect(screen.queryByText('Refit staff washroom')).toBeNull();
});

test('a renamed client is renamed in the system search index', async () => {
  const { services } = await renderApp({ jobs: [buildJob()], url: '/clients/client-1' });
  await pressButton('Edit client');
  typeText('Client name', 'Quay Café');
  await pressButton('Save client');

  expect(services.systemSearch.records.get('/jobs/job-1').title).toContain('Quay Café');
});

test('"New job for this client" fills in the client', async () => {
  await renderApp({ clients: [DENTAL], url: '/clients/client-2' });
  await pressButton('New job for this client');

  expect(screen.getByRole('button', { name: 'Client, Elm Road Dental' })).toBeOnTheScreen();
});

test('a client without jobs can be deleted', async () => {
  const app = await renderApp({ clients: [DENTAL], url: '/clients/client-2' });
  await pressButton('Delete client');
  await pressButton('Delete client');

  expect((await app.readDatabase()).clients).toEqual({});
});

test('a client with jobs cannot be deleted', async () => {
  await renderApp({ jobs: [buildJob()], url: '/clients/client-1' });

  expect(screen.getByRole('button', { name: 'Edit client' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete client' })).toBeNull();
});
