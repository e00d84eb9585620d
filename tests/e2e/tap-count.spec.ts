import { expect, getInput, openApp, pressButton, test } from './support';

/** Opens Jobs and counts every click from then on. */
async function openJobsAndCountTaps(page) {
  await openApp(page, { sampleData: 'typicalYear', plan: 'pro' });
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
}

async function readTapCountAtShareSheet(page) {
  await page.getByRole('dialog', { name: 'Share sheet' }).waitFor();
  return page.evaluate(() => window.tapCount);
}

/** Types without a tap, so the field must already have the focus. */
async function typeIntoFocusedField(page, label, text) {
  await expect(getInput(page, label)).toBeFocused();
  await page.keyboard.type(text);
}

test('a repeat of an earlier job takes at most 5 taps', async ({ page }) => {
  await openJobsAndCountTaps(page);
  await pressButton(page, /^Refit staff washroom/);
  await pressButton(page, 'Duplicate job');
  await pressButton(page, 'Save job');
  await pressButton(page, 'Share');

  expect(await readTapCountAtShareSheet(page)).toBeLessThanOrEqual(5);
});

test('a new client’s job with four saved costs takes at most 16 taps', async ({ page }) => {
  await openJobsAndCountTaps(page);
  await pressButton(page, 'New job');
  await typeIntoFocusedField(page, 'Job title', 'New bathroom');
  await pressButton(page, /^Client, /);
  await typeIntoFocusedField(page, 'Client name', 'Mrs Patel');
  await pressButton(page, 'Done');

  await pressButton(page, 'Add labour');
  const descriptions = ['Fit suite', '15 mm copper', 'Van and', 'Skip hire'];
  for (const description of descriptions) {
    await typeIntoFocusedField(page, 'Description', description);
    await pressButton(page, new RegExp(`^Use ${description}`));
    await typeIntoFocusedField(page, description === 'Fit suite' ? 'Hours' : 'Quantity', '2');
    await pressButton(page, description === descriptions.at(-1) ? /^Add £/ : 'Add another');
  }
  await pressButton(page, 'Save job');
  await pressButton(page, 'Share');

  expect(await readTapCountAtShareSheet(page)).toBeLessThanOrEqual(16);
});
