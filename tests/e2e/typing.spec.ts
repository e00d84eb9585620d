import { expect, getInput, openApp, pressButton, test } from './support';

const EDITOR = { sampleData: 'threeJobs', path: '/jobs/washroom/edit' };

for (const [rowName, label] of [
  [/^Scope, /, 'Scope'],
  [/^Client, /, 'Contact'],
]) {
  test(`text is inserted at the caret in ${label}`, async ({ page }) => {
    await openApp(page, EDITOR);
    await pressButton(page, rowName);
    await getInput(page, label).click();
    await page.keyboard.press('Control+Home');
    await page.keyboard.type('The quick brown fox ');

    await expect(getInput(page, label)).toHaveValue(/^The quick brown fox /);
  });
}

test('deleting the last digits of a price keeps its magnitude', async ({ page }) => {
  await openApp(page, EDITOR);
  await getInput(page, 'Your price').click();
  await page.keyboard.press('End', { delay: 100 });
  await page.keyboard.press('End');
  for (let keyCount = 0; keyCount < 4; keyCount += 1) await page.keyboard.press('Backspace');

  await expect(page.getByLabel('Client total, £159.60')).toBeVisible();
});
