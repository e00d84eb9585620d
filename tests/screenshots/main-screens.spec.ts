import { captureScreen, expect, openApp, test } from './support';

const PRO = { sampleData: 'typicalYear', plan: 'pro' };

const SCREENS = {
  setup: { sampleData: 'freshInstall' },
  'jobs-empty': {},
  jobs: PRO,
  'jobs-locked': { sampleData: 'fiveJobs', plan: 'expired' },
  'job-detail': { ...PRO, path: '/jobs/washroom' },
  editor: { ...PRO, path: '/jobs/washroom/edit' },
  'editor-new': { path: '/jobs/new' },
  quote: { ...PRO, path: '/jobs/outside-tap/quote' },
  actuals: { ...PRO, path: '/jobs/washroom/actuals' },
  insights: { ...PRO, path: '/insights' },
  clients: { ...PRO, path: '/clients' },
  settings: { ...PRO, path: '/settings' },
  paywall: { sampleData: 'threeJobs', path: '/jobs/new' },
  calculator: { path: '/price?cost=1000&margin=25' },
  backup: { ...PRO, path: '/settings/backup' },
  defaults: { ...PRO, path: '/settings/defaults' },
};

for (const [name, options] of Object.entries(SCREENS)) {
  test(name, async ({ page }) => {
    await openApp(page, options);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureScreen(page, name);
  });
}
