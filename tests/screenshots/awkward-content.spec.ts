import {
  addCost,
  captureScreen,
  confirmDialog,
  enterJobDetails,
  fillFields,
  getButton,
  openApp,
  pressButton,
  restartApp,
  scrollToText,
  test,
} from './support';

const AWKWARD = { sampleData: 'awkwardContent', plan: 'pro' };

const AWKWARD_SCREENS = {
  jobs: '/',
  clients: '/clients',
  'long-client': '/clients/long-name',
  'long-job': '/jobs/long-title',
  'long-editor': '/jobs/long-title/edit',
  'long-quote': '/jobs/long-title/quote',
  'large-job': '/jobs/large-total',
  'large-actuals': '/jobs/large-total/actuals',
  'yen-editor': '/jobs/yen/edit',
  'right-to-left-job': '/jobs/right-to-left',
  'many-lines-editor': '/jobs/many-lines/edit',
};

for (const [name, path] of Object.entries(AWKWARD_SCREENS)) {
  test(`awkward ${name}`, async ({ page }) => {
    await openApp(page, { ...AWKWARD, path });
    await captureScreen(page, `awkward-${name}`);
  });
}

test('a large price', async ({ page }) => {
  await openApp(page, { ...AWKWARD, path: '/jobs/large-total/edit' });
  await scrollToText(page, 'Suggested price');
  await captureScreen(page, 'awkward-large-price');
});

test('a large loss', async ({ page }) => {
  await openApp(page, { ...AWKWARD, path: '/jobs/large-total' });
  await pressButton(page, 'Mark as completed');
  await confirmDialog(page);
  await getButton(page, 'See what it cost').waitFor();
  await restartApp(page, '/insights');
  await captureScreen(page, 'awkward-insights-loss');
});

test('euros on a German phone', async ({
  browser,
  viewport,
  colorScheme,
  deviceScaleFactor,
  baseURL,
}) => {
  const page = await browser.newPage({
    locale: 'de-DE',
    viewport,
    colorScheme,
    deviceScaleFactor,
    baseURL,
  });
  await openApp(page, { sampleData: 'freshInstall' });
  await fillFields(page, { 'Business name': 'Müller Sanitär', 'Tax rate': '19' });
  await pressButton(page, 'Save and start');
  await pressButton(page, 'New job');
  await enterJobDetails(page, 'Bad sanieren', 'Bäckerei Schön');
  await addCost(page, 'Add labour', { Hours: '37,5', 'Hourly rate': '62,50' });
  await scrollToText(page, 'Suggested price');
  await captureScreen(page, 'awkward-german-price');
  await pressButton(page, 'Add material');
  await fillFields(page, { 'Cost each': '2.375' });
  await captureScreen(page, 'awkward-german-ambiguous');
  await page.close();
});
