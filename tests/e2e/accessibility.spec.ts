import { expect, getButton, openApp, pressButton, test } from './support';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = 'input, textarea, button, [role="slider"], [tabindex="0"]';

/** Each screen, and the buttons that open its sheets. */
const SCREENS = {
  '/': [],
  '/clients': [],
  '/clients/harbour-bakery': ['Edit client'],
  '/insights': [/^Period/],
  '/settings': [],
  '/settings/business': [/^Currency/, /^Default terms/],
  '/settings/defaults': [],
  '/settings/saved-costs': [/^Skip hire/],
  '/settings/backup': [],
  '/jobs/washroom': [/^Deadline/, /^Reminder/, /^Notes/],
  '/jobs/washroom/edit': [/^Client, /, 'Add labour', 'Add material'],
  '/jobs/washroom/quote': [],
  '/jobs/washroom/actuals': [],
  '/paywall': [],
  '/price': [],
};

/** Describes each exposed control that lacks a role, a name or the minimum size. */
function findControlFaults(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        if (!control.checkVisibility() || control.closest('[aria-hidden="true"]')) return [];
        const isInput = control.matches('input, textarea');
        const name = control.getAttribute('aria-label') ?? control.textContent;
        const { width, height } = (
          isInput ? control.parentElement : control
        ).getBoundingClientRect();
        const hasRole = isInput || control.matches('button, [role]');
        const isValid = hasRole && name && Math.round(Math.min(width, height)) >= minSize;
        return isValid
          ? []
          : [`"${name}": ${width} × ${height}, role ${control.getAttribute('role')}`];
      }),
    MIN_TARGET_SIZE,
  );
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [path, sheetButtons] of Object.entries(SCREENS)) {
  test(`every control on ${path} has a role, a name and a 48 dp target`, async ({ page }) => {
    await openApp(page, { sampleData: 'typicalYear', plan: 'pro', path });
    await page.getByRole('heading').first().waitFor();
    await expect.poll(() => findControlFaults(page)).toEqual([]);

    for (const buttonName of sheetButtons) {
      await pressButton(page, buttonName);
      await expect(page.getByRole('heading')).toHaveCount(1);
      await getButton(page, 'Close').hover();
      await expect.poll(() => findControlFaults(page)).toEqual([]);
      await pressButton(page, 'Close');
    }
  });
}
