import { screen } from 'expo-router/testing-library';

import { GERMAN_LOCALE } from '../support/locales';
import { renderApp } from '../support/render-app';
import { getInput, pressButton, typeText } from '../support/user-actions';

test('setup requires the business name', async () => {
  const app = await renderApp({ business: null });
  await pressButton('Save and start');

  expect(screen.getByText('Enter your business name')).toBeOnTheScreen();
  expect((await app.readDatabase()).business).toBeNull();
});

test('setup takes the currency and tax label from the region', async () => {
  await renderApp({ business: null, locale: GERMAN_LOCALE });

  expect(screen.getByRole('button', { name: 'Currency, EUR €' })).toBeOnTheScreen();
  expect(getInput('Tax label')).toHaveDisplayValue('MwSt.');
});

test('a currency can be found by its name', async () => {
  await renderApp({ business: null });
  await pressButton(/^Currency, /);
  typeText('Search currencies', 'swiss');
  await pressButton(/^CHF/);

  expect(screen.getByRole('button', { name: 'Currency, CHF' })).toBeOnTheScreen();
});

test('a failed write keeps the setup form open with its values', async () => {
  const { services } = await renderApp({ business: null });
  services.storage.failsWrites = true;
  typeText('Business name', 'Northside Plumbing');
  await pressButton('Save and start');

  expect(screen.getByText('Business not saved')).toBeOnTheScreen();
  expect(getInput('Business name')).toHaveDisplayValue('Northside Plumbing');
});

test('setup is not shown again after a restart', async () => {
  const app = await renderApp({ business: null });
  typeText('Business name', 'Northside Plumbing');
  await pressButton('Save and start');
  await app.restart();

  expect(screen.getByText('Price your first job')).toBeOnTheScreen();
});

test('the splash screen is hidden once the data has loaded', async () => {
  const { services } = await renderApp();
  expect(services.application.hideSplashScreen).toHaveBeenCalled();
});
