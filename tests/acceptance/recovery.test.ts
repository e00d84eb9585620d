import { screen } from 'expo-router/testing-library';

import { buildJob, buildJobs } from '../support/builders';
import { renderApp } from '../support/render-app';
import { advanceTime, pressButton } from '../support/user-actions';

function renderWithJobValue(value) {
  return renderApp({
    jobs: buildJobs(2),
    configure: ({ storage }) => storage.values.set('quotewright/jobs/job-1', value),
  });
}

test('after a failed read, Try again restarts the app', async () => {
  const { services } = await renderApp({ configure: ({ storage }) => (storage.failsReads = true) });
  await pressButton('Try again');

  expect(services.application.reloadApp).toHaveBeenCalled();
});

test('a read that never ends shows the recovery state', async () => {
  await renderApp({
    configure: ({ storage }) => (storage.getAllKeys = () => new Promise(() => {})),
  });
  await advanceTime(5000);

  expect(screen.getByText('Still opening your jobs')).toBeOnTheScreen();
});

test('data from a newer version asks for an update and cannot be set aside', async () => {
  await renderWithJobValue('{"schemaVersion":2,"record":{}}');

  expect(screen.getByText('Update Quotewright')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue with the rest' })).toBeNull();
});

test('the user can continue past a corrupt job', async () => {
  await renderWithJobValue('{');
  await pressButton('Continue with the rest');
  await pressButton('Set aside and continue');

  expect(screen.getByRole('button', { name: /^Job 2,/ })).toBeOnTheScreen();
});

test('the readable records can be shared as a backup without any write', async () => {
  const { services } = await renderWithJobValue('{');
  await pressButton('Back up what is readable');

  expect(services.files.sharedFiles[0].text).toContain('"title":"Job 2"');
  expect(services.storage.writtenKeys).toEqual([]);
});

test('a screen that throws shows its error state, and Go back leaves it', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const app = await renderApp({
    jobs: [buildJob()],
    url: '/jobs/job-1/quote',
    configure: ({ views }) => {
      views.HtmlView = () => {
        throw new Error('Simulated render failure');
      };
    },
  });
  expect(screen.getByText('This screen could not open')).toBeOnTheScreen();

  await pressButton('Go back');

  expect(app.getPathname()).toBe('/');
});
