import { fireEvent, screen } from 'expo-router/testing-library';

import { buildBusinessProfile, buildCostLine, buildJob } from '../support/builders';
import { addCost, submitCost } from '../support/editor-actions';
import { GERMAN_LOCALE } from '../support/locales';
import { renderApp } from '../support/render-app';
import { doubleTap, getInput, pressButton, typeText, waitUntilIdle } from '../support/user-actions';

const EDITOR = { jobs: [buildJob()], url: '/jobs/job-1/edit' };

test('a new labour line starts at the default rate', async () => {
  await renderApp({ url: '/jobs/new' });
  await pressButton('Add labour');

  expect(getInput('Hourly rate')).toHaveDisplayValue('50.00');
});

test('switching to days clears the prefilled hourly rate', async () => {
  await renderApp({ url: '/jobs/new' });
  await pressButton('Add labour');
  await pressButton('Unit, Hours');

  expect(getInput('Day rate')).toHaveDisplayValue('');
});

test('without a default rate, labour starts at the latest job’s rate and unit', async () => {
  const costLines = [buildCostLine({ kind: 'labour', unit: 'day', unitCost: 300 })];
  const business = buildBusinessProfile({ defaultLabourRate: 0 });
  await renderApp({ business, jobs: [buildJob({ costLines })], url: '/jobs/new' });
  await pressButton('Add labour');

  expect(getInput('Day rate')).toHaveDisplayValue('300.00');
});

test('a line shows its unit', async () => {
  await renderApp({ url: '/jobs/new' });
  await addCost('Add material', { Quantity: '18.5', Unit: 'm²', 'Cost each': '24.99' });

  expect(screen.getByText('18.5 m² at £24.99')).toBeOnTheScreen();
});

test('text that is not a number is refused at its field', async () => {
  await renderApp({ url: '/jobs/new' });
  await pressButton('Add material');
  typeText('Cost each', '12abc');
  await pressButton('Add cost');

  expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
});

test('an ambiguous number on a decimal-comma phone asks which is meant', async () => {
  await renderApp({ url: '/jobs/new', locale: GERMAN_LOCALE });
  await pressButton('Add material');
  typeText('Cost each', '2.375');

  expect(screen.getByText('Do you mean 2375 or 2,375?')).toBeOnTheScreen();
});

test('"Add another" adds the line and keeps the sheet open for the next', async () => {
  await renderApp({ url: '/jobs/new' });
  await pressButton('Add material');
  typeText('Cost each', '10');
  await pressButton('Add another');
  await submitCost({ 'Cost each': '5' });

  expect(screen.getByLabelText('Estimated cost, £15.00')).toBeOnTheScreen();
});

test('a double tap on Add adds one line', async () => {
  await renderApp({ url: '/jobs/new' });
  await pressButton('Add material');
  typeText('Cost each', '10');
  await doubleTap('Add £10.00');

  expect(screen.getByLabelText('Estimated cost, £10.00')).toBeOnTheScreen();
});

test('the return key of the last field adds the line', async () => {
  await renderApp({ url: '/jobs/new' });
  await pressButton('Add material');
  typeText('Cost each', '10');
  fireEvent(getInput('Cost each'), 'submitEditing');
  await waitUntilIdle();

  expect(screen.getByLabelText('Estimated cost, £10.00')).toBeOnTheScreen();
});

test('editing a line updates the estimate', async () => {
  await renderApp(EDITOR);
  await pressButton(/^Waste removal/);
  typeText('Cost each', '150');
  await pressButton('Save £150.00');

  expect(screen.getByLabelText('Estimated cost, £1,050.00')).toBeOnTheScreen();
});

test('removing a line updates the estimate', async () => {
  await renderApp(EDITOR);
  await pressButton(/^Waste removal/);
  await pressButton('Remove');

  expect(screen.getByLabelText('Estimated cost, £900.00')).toBeOnTheScreen();
});

test('Undo returns a removed line to its index', async () => {
  const app = await renderApp(EDITOR);
  await pressButton(/^WC, basin/);
  await pressButton('Remove');
  await pressButton('Undo');
  await pressButton('Save job');

  expect((await app.readDatabase()).jobs['job-1'].costLines).toEqual(EDITOR.jobs[0].costLines);
});

test('Undo is withdrawn when the editor closes', async () => {
  await renderApp(EDITOR);
  await pressButton(/^WC, basin/);
  await pressButton('Remove');
  await pressButton('Save job');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('closing the sheet with typed text asks first', async () => {
  await renderApp({ url: '/jobs/new' });
  await pressButton('Add material');
  typeText('Description', 'Copper pipe');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the 501st line is refused with the limit', async () => {
  const costLines = Array.from({ length: 500 }, () => buildCostLine());
  await renderApp({ jobs: [buildJob({ costLines })], url: '/jobs/job-1/edit' });
  await addCost('Add material', { 'Cost each': '1' });

  expect(screen.getByText(/up to 500 costs/)).toBeOnTheScreen();
});

test('earlier lines of a long estimate show on request', async () => {
  const costLines = Array.from({ length: 31 }, (_, index) =>
    buildCostLine({ description: `Line ${index + 1}` }),
  );
  await renderApp({ jobs: [buildJob({ costLines })], url: '/jobs/job-1/edit' });
  await pressButton('Show earlier costs (1)');

  expect(screen.getByText('Line 1')).toBeOnTheScreen();
});

test('"Add another" prefills the next labour line with the rate and unit just used', async () => {
  await renderApp({ url: '/jobs/new' });
  await pressButton('Add labour');
  await pressButton('Unit, Hours');
  typeText('Days', '2');
  typeText('Day rate', '300');
  await pressButton('Add another');

  expect(getInput('Day rate')).toHaveDisplayValue('300.00');
});
