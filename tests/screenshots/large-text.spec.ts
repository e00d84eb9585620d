import {
  captureScreen,
  fillFields,
  openApp,
  pressButton,
  PRO_YEAR,
  scrollToText,
  test,
} from './support';

const SCREENS = {
  jobs: '/',
  job: '/jobs/washroom',
  editor: '/jobs/washroom/edit',
  actuals: '/jobs/washroom/actuals',
  insights: '/insights',
  clients: '/clients',
  settings: '/settings',
  business: '/settings/business',
  calculator: '/price?cost=1000',
};

for (const [name, path] of Object.entries(SCREENS)) {
  test(`large text ${name}`, async ({ page }) => {
    await openApp(page, { ...PRO_YEAR, textSize: 'largest', path });
    await captureScreen(page, `large-text-${name}`);
    await page.mouse.move(100, 300);
    await page.mouse.wheel(0, page.viewportSize().height * 0.8);
    await captureScreen(page, `large-text-${name}-scrolled`);
  });
}

test('large text sheet and dialog', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, textSize: 'largest', path: '/jobs/washroom/edit' });
  await scrollToText(page, 'Estimated cost');
  await captureScreen(page, 'large-text-price');
  await pressButton(page, 'Add material');
  await fillFields(page, { 'Cost each': '11.40' });
  await captureScreen(page, 'large-text-cost-sheet');
  await pressButton(page, 'Close');
  await captureScreen(page, 'large-text-dialog');
});
