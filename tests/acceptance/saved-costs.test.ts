import { screen } from 'expo-router/testing-library';

import { buildCostLine, buildJob, buildSavedCost } from '../support/builders';
import { addCost, enterJobDetails } from '../support/editor-actions';
import { renderApp } from '../support/render-app';
import { pressButton, typeText } from '../support/user-actions';

const url = '/settings/saved-costs';
const VALVE = buildSavedCost();
const PIPE = buildSavedCost({
  id: 'pipe',
  description: 'Copper pipe',
  unit: 'm',
  unitCost: 3.79,
  useCount: 5,
});

function getSuggestions() {
  return screen
    .getAllByRole('button', { name: /^Use .*, £/ })
    .map((chip) => chip.props.accessibilityLabel);
}

test('a saved job’s cost is suggested on the next job', async () => {
  await renderApp({ url: '/jobs/new' });
  await enterJobDetails();
  await addCost('Add material', { Description: 'Flexi hose', 'Cost each': '4.75' });
  await pressButton('Save job');
  await pressButton('Back');
  await pressButton('New job');
  await pressButton('Add material');

  expect(getSuggestions()).toEqual(['Use Flexi hose, £4.75']);
});

test('the most used cost is suggested first', async () => {
  await renderApp({ savedCosts: [VALVE, PIPE], url: '/jobs/new' });
  await pressButton('Add material');

  expect(getSuggestions()).toEqual(['Use Copper pipe, £3.79', 'Use Isolation valve, £3.20']);
});

test('typing narrows the suggestions', async () => {
  await renderApp({ savedCosts: [VALVE, PIPE], url: '/jobs/new' });
  await pressButton('Add material');
  typeText('Description', 'valv');

  expect(getSuggestions()).toEqual(['Use Isolation valve, £3.20']);
});

test('one tap on a suggestion fills the line', async () => {
  await renderApp({ savedCosts: [PIPE], url: '/jobs/new' });
  await pressButton('Add material');
  await pressButton(/^Use Copper pipe/);
  await pressButton('Add £3.79');

  expect(
    screen.getByRole('button', { name: 'Copper pipe, 1 m at £3.79, £3.79' }),
  ).toBeOnTheScreen();
});

test('Settings searches the saved costs', async () => {
  await renderApp({ savedCosts: [VALVE, PIPE], url });
  typeText('Search saved costs', 'pipe');

  expect(screen.getByText('Copper pipe')).toBeOnTheScreen();
  expect(screen.queryByText('Isolation valve')).toBeNull();
});

test('editing a saved cost changes no job', async () => {
  const job = buildJob({
    costLines: [buildCostLine({ description: 'Isolation valve', unitCost: 3.2 })],
  });
  const app = await renderApp({ savedCosts: [VALVE], jobs: [job], url });
  await pressButton(/^Isolation valve/);
  typeText('Cost each', '4');
  await pressButton('Save cost');

  expect(await app.readDatabase()).toMatchObject({
    savedCosts: { [VALVE.id]: { unitCost: 4 } },
    jobs: { [job.id]: job },
  });
});

test('a saved cost can be deleted', async () => {
  await renderApp({ savedCosts: [VALVE], url });
  await pressButton(/^Isolation valve/);
  await pressButton('Delete');

  expect(screen.getByText('No saved costs yet')).toBeOnTheScreen();
});

test('Undo restores a deleted saved cost', async () => {
  await renderApp({ savedCosts: [VALVE], url });
  await pressButton(/^Isolation valve/);
  await pressButton('Delete');
  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^Isolation valve/ })).toBeOnTheScreen();
});
