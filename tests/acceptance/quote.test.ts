import { screen } from 'expo-router/testing-library';

import { buildCostLine, buildJob, buildSentJob } from '../support/builders';
import { enterJobDetails } from '../support/editor-actions';
import { US_LOCALE } from '../support/locales';
import { renderApp } from '../support/render-app';
import {
  chooseOption,
  doubleTap,
  getPreviewHtml,
  pressButton,
  pressControl,
  typeText,
} from '../support/user-actions';

const prefs = { isDisclaimerAcknowledged: true };
const DRAFT_QUOTE = { jobs: [buildJob({ notes: 'Pays late' })], prefs, url: '/jobs/job-1/quote' };
const SENT_JOB = { jobs: [buildSentJob()], prefs, url: '/jobs/job-1' };

async function changeSentPrice() {
  await pressButton('Edit estimate');
  typeText('Your price', '1400');
  await pressButton('Save job');
}

test('the shared PDF is the HTML of the preview', async () => {
  const { services } = await renderApp(DRAFT_QUOTE);
  const previewHtml = getPreviewHtml();
  await pressButton('Share');

  expect(services.printer.createdPdfs[0].html).toBe(previewHtml);
});

test.each(['By category', 'Each item', 'One price'])(
  'the layout "%s" reveals no cost, profit or note',
  async (layout) => {
    await renderApp(DRAFT_QUOTE);
    await chooseOption(layout);

    expect(getPreviewHtml()).not.toMatch(
      /£(1,000\.00|500\.00|300\.00|50\.00|333\.33)|Van and insurance|Pays late/,
    );
  },
);

test('the chosen layout is the default for the next job', async () => {
  await renderApp(DRAFT_QUOTE);
  await chooseOption('Each item');
  await pressButton('Back');
  await pressButton('New job');
  await enterJobDetails();
  await pressButton('Save job');

  expect(screen.getByRole('radio', { name: 'Each item' })).toBeChecked();
});

test('a phone in the United States gets US Letter', async () => {
  const { services } = await renderApp({ ...DRAFT_QUOTE, locale: US_LOCALE });
  await pressButton('Share');

  expect(services.printer.createdPdfs[0].paperSize).toBe('letter');
});

test('Print opens the print dialog with the quote', async () => {
  const { services } = await renderApp(DRAFT_QUOTE);
  await pressButton('Print');

  expect(services.printer.printedHtml).toEqual([getPreviewHtml()]);
});

test('the disclaimer is shown on the first share only', async () => {
  const { services } = await renderApp({ jobs: [buildSentJob()], url: '/jobs/job-1/quote' });
  await pressButton('Share');
  await pressButton('I understand');
  await pressButton('Share');

  expect(services.files.sharedFiles).toHaveLength(2);
});

test('sharing a draft offers to mark it as sent, and declining leaves it a draft', async () => {
  const app = await renderApp(DRAFT_QUOTE);
  await pressButton('Share');
  await pressButton('Not yet');

  expect((await app.readDatabase()).jobs['job-1'].status).toBe('draft');
});

test('Mark as sent changes the status once confirmed', async () => {
  const app = await renderApp(DRAFT_QUOTE);
  await pressButton('Mark as sent');
  await pressButton('Mark as sent');

  expect((await app.readDatabase()).jobs['job-1'].status).toBe('sent');
});

test('a double tap on Share opens one share sheet', async () => {
  const { services } = await renderApp(DRAFT_QUOTE);
  await doubleTap('Share');

  expect(services.files.sharedFiles).toHaveLength(1);
});

test('Retry after a failed render shares the quote as it is then shown', async () => {
  const { services } = await renderApp(DRAFT_QUOTE);
  services.printer.failsRendering = true;
  await pressButton('Share');
  services.printer.failsRendering = false;
  await chooseOption('Each item');
  await pressButton('Retry');

  expect(services.printer.createdPdfs[0].html).toContain('Waste removal');
});

test('a deposit is printed with the balance', async () => {
  await renderApp(DRAFT_QUOTE);
  await pressButton('Edit estimate');
  typeText('Deposit', '30');
  await pressButton('Save job');

  expect(getPreviewHtml()).toMatch(/£480\.00[^]*£1,120\.00/);
});

test('a sent quote keeps its date and its client after a rename', async () => {
  await renderApp(SENT_JOB);
  await pressControl('link', 'Harbour Bakery');
  await pressButton('Edit client');
  typeText('Client name', 'Quay Café');
  await pressButton('Save client');
  await pressButton('Back');
  await pressButton('Quote');

  expect(getPreviewHtml()).toMatch(/Harbour Bakery[^]*4 January 2027/);
});

test('changing a sent quote warns with the old and new totals', async () => {
  await renderApp(SENT_JOB);
  await changeSentPrice();

  expect(screen.getByText(/goes from £1,600\.00 to £1,680\.00/)).toBeOnTheScreen();
});

test('sharing a changed quote issues revision 2, dated today', async () => {
  const { services } = await renderApp(SENT_JOB);
  await changeSentPrice();
  await pressButton('Save changes');
  await pressButton('Share the new quote');
  await pressButton('Share');

  expect(services.printer.createdPdfs[0].html).toMatch(
    /Revision 2[^]*10 January 2027[^]*£1,680\.00/,
  );
});

test('the re-share prompt ends once the quote is shared', async () => {
  await renderApp(SENT_JOB);
  await changeSentPrice();
  await pressButton('Save changes');
  await pressButton('Share the new quote');
  await pressButton('Share');
  await pressButton('Back');

  expect(screen.queryByText(/changed this job since/)).toBeNull();
});

test('the original quote opens from the history after a change', async () => {
  await renderApp(SENT_JOB);
  await changeSentPrice();
  await pressButton('Save changes');
  await pressButton(/^Original quote/);

  expect(getPreviewHtml()).toContain('£1,600.00');
});

test('a failed share stores no revision and keeps the re-share prompt', async () => {
  const app = await renderApp({
    jobs: [buildSentJob({ hasUnsharedChanges: true })],
    prefs,
    url: '/jobs/job-1/quote',
  });
  app.services.files.shareFile = () => Promise.reject(new Error('Simulated share failure'));
  await pressButton('Share');

  expect((await app.readDatabase()).jobs['job-1']).toMatchObject({
    hasUnsharedChanges: true,
    quoteRevisions: [{ quote: { revision: 1 } }],
  });
});

async function shareDraftThenWait() {
  const app = await renderApp(DRAFT_QUOTE);
  await pressButton('Share');
  await pressButton('Not yet');
  jest.setSystemTime(new Date(2027, 0, 15, 9));
  await app.returnToForeground();
}

test('a draft that is marked as sent days after sharing keeps the dates of its PDF', async () => {
  await shareDraftThenWait();
  await pressButton('Mark as sent');
  await pressButton('Mark as sent');

  expect(getPreviewHtml()).toContain('10 January 2027');
});

test('a draft that changed after sharing is dated when it is marked as sent', async () => {
  await shareDraftThenWait();
  await chooseOption('One price');
  await pressButton('Mark as sent');
  await pressButton('Mark as sent');

  expect(getPreviewHtml()).toContain('15 January 2027');
});

test('a draft can be shared when storage is full', async () => {
  const { services } = await renderApp(DRAFT_QUOTE);
  services.storage.failsWrites = true;
  await pressButton('Share');

  expect(services.files.sharedFiles).toHaveLength(1);
});

test('marking a new quote as sent offers to open its job', async () => {
  const app = await renderApp(DRAFT_QUOTE);
  await pressButton('Mark as sent');
  await pressButton('Mark as sent');
  await pressButton('Open job');

  expect(app.getPathname()).toBe('/jobs/job-1');
});

test('a quote whose only category is Other prints the job title instead', async () => {
  await renderApp({
    ...DRAFT_QUOTE,
    jobs: [buildJob({ costLines: [buildCostLine({ kind: 'other' })] })],
  });
  expect(getPreviewHtml()).not.toContain('>Other<');
});
