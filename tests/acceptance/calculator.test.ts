import { screen } from 'expo-router/testing-library';

import { buildJobs } from '../support/builders';
import { GERMAN_LOCALE } from '../support/locales';
import { renderApp } from '../support/render-app';
import { getInput, pressButton, typeText } from '../support/user-actions';

test('the calculator prices a cost with the default margin and tax', async () => {
  await renderApp();
  await pressButton('Price calculator');
  typeText('What the job costs you', '1000');

  expect(screen.getByLabelText('Suggested price, £1,333.33')).toBeOnTheScreen();
  expect(screen.getByLabelText('Client total, £1,600.00')).toBeOnTheScreen();
});

test('the calculator works at the free limit', async () => {
  await renderApp({ jobs: buildJobs(3), url: '/price?cost=101&margin=30&tax=20' });
  expect(screen.getByLabelText('Client total, £173.15')).toBeOnTheScreen();
});

test('a link’s decimal point is a decimal point on a decimal-comma phone', async () => {
  await renderApp({ url: '/price?cost=2.375', locale: GERMAN_LOCALE });
  expect(getInput('What the job costs you')).toHaveDisplayValue('2,375');
});

test('"Start a job from this" carries the figures into the editor', async () => {
  await renderApp({ url: '/price?cost=101&margin=30&tax=20' });
  await pressButton('Start a job from this');

  expect(getInput('Client total')).toHaveDisplayValue('173.15');
});

test('a job cannot be started from an invalid figure', async () => {
  await renderApp({ url: '/price' });
  typeText('What the job costs you', '12abc');

  expect(screen.getByRole('button', { name: 'Start a job from this' })).toBeDisabled();
});
