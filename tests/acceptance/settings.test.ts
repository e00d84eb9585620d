import { screen } from 'expo-router/testing-library';

import { buildJob, buildJobs } from '../support/builders';
import { buildPickedFile } from '../support/device-fakes';
import { enterJobDetails } from '../support/editor-actions';
import { renderApp } from '../support/render-app';
import { getInput, getPreviewHtml, pressButton, typeText } from '../support/user-actions';

async function chooseEuros() {
  await pressButton(/^Currency, /);
  typeText('Search currencies', 'euro');
  await pressButton(/^EUR/);
  await pressButton('Save changes');
}

test('Settings shows the disclaimer and the version', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.getByText(/not tax, legal or accounting advice/)).toBeOnTheScreen();
  expect(screen.getByText('Quotewright 1.0.0')).toBeOnTheScreen();
});

test('a changed business name reaches a draft’s quote', async () => {
  const app = await renderApp({ jobs: [buildJob()], url: '/settings/business' });
  typeText('Business name', 'Northside Heating');
  await pressButton('Save changes');
  await app.restart('/jobs/job-1/quote');

  expect(getPreviewHtml()).toContain('Northside Heating');
});

test('leaving changed business details asks first', async () => {
  await renderApp({ url: '/settings/business' });
  typeText('Business name', 'Northside Heating');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['Switch drafts', 'EUR'],
  ['Only new jobs', 'GBP'],
])(
  'after a currency change, "%s" leaves a draft in %s with its amounts',
  async (answer, currency) => {
    const app = await renderApp({ jobs: [buildJob()], url: '/settings/business' });
    await chooseEuros();
    await pressButton(answer);

    expect((await app.readDatabase()).jobs['job-1']).toMatchObject({
      currency,
      chosenPrice: 1333.33,
    });
  },
);

test('a new job starts from the defaults', async () => {
  await renderApp({ url: '/settings/defaults' });
  typeText('Target margin', '40');
  await pressButton('Save changes');
  await pressButton('New job');

  expect(getInput('Target margin')).toHaveDisplayValue('40');
});

test('raising the next quote number to 15422 gives Q-15422', async () => {
  await renderApp({ url: '/settings/defaults' });
  typeText('Next quote number', '15422');
  await pressButton('Save changes');
  await pressButton('Use this number');
  await pressButton('New job');
  await enterJobDetails();
  await pressButton('Save job');

  expect(screen.getByText('Quote Q-15422')).toBeOnTheScreen();
});

test('the next quote number cannot go back to a used one', async () => {
  await renderApp({ jobs: buildJobs(2), url: '/settings/defaults' });
  typeText('Next quote number', '2');

  expect(screen.getByText(/^Use 3 or higher/)).toBeOnTheScreen();
});

test('a picked logo is embedded in the quote', async () => {
  const app = await renderApp({ jobs: [buildJob()], url: '/settings/business' });
  app.services.files.pickedFile = buildPickedFile('image');
  await pressButton('Add your logo');
  await pressButton('Save changes');
  await app.restart('/jobs/job-1/quote');

  expect(getPreviewHtml()).toContain('src="data:image/png;base64,AAAA"');
});

test('an unreadable image is refused with its cause', async () => {
  const { services } = await renderApp({ url: '/settings/business' });
  services.files.pickedFile = buildPickedFile('not an image');
  services.images.encodeImage = () => Promise.reject(new Error('Simulated decoding failure'));
  await pressButton('Add your logo');

  expect(screen.getByText(/not an image this phone can read/)).toBeOnTheScreen();
});

test('Pro exports every job as CSV', async () => {
  const { services } = await renderApp({ jobs: buildJobs(2), isPro: true, url: '/settings' });
  await pressButton(/^Export jobs as CSV/);

  expect(services.files.sharedFiles[0].text).toMatch(
    /^\uFEFFReference,.*\r\nQ-0001,.*\r\nQ-0002,.*\r\n$/,
  );
});

test('a failed export says so and shares nothing', async () => {
  const { services } = await renderApp({ jobs: buildJobs(2), isPro: true, url: '/settings' });
  services.files.failsWrites = true;
  await pressButton(/^Export jobs as CSV/);

  expect(screen.getByText('Jobs not exported')).toBeOnTheScreen();
  expect(services.files.sharedFiles).toEqual([]);
});
