import { expect, openApp, test } from './support';

test('opens the Jobs list of a business that is set up', async ({ page }) => {
  await openApp(page, { sampleData: 'threeJobs' });

  await expect(page.getByRole('heading', { name: 'Jobs', exact: true })).toBeVisible();
});
