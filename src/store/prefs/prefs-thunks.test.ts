import { createTestStore, launchStore } from '../../../tests/support/create-test-store';

import { dismissTip, updatePrefs } from './prefs-thunks';

test('turning analytics off survives a restart', async () => {
  const { store, services } = await createTestStore();
  await store.dispatch(updatePrefs({ analyticsEnabled: false }));

  const { getDatabase } = await launchStore(services);

  expect(getDatabase().prefs.analyticsEnabled).toBe(false);
});

test('stores each dismissed tip once', async () => {
  const { store, services } = await createTestStore();
  const tipIds = ['actuals', 'suggestedPrice', 'actuals'];
  await Promise.all(tipIds.map((tipId) => store.dispatch(dismissTip(tipId))));

  const { getDatabase } = await launchStore(services);

  expect(getDatabase().prefs.dismissedTips).toEqual(['actuals', 'suggestedPrice']);
});
