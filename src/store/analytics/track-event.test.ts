import { buildCostLine } from '../../../tests/support/builders';
import { createTestServices } from '../../../tests/support/create-test-services';
import { createTestStore } from '../../../tests/support/create-test-store';
import { saveNewJob } from '../../../tests/support/estimate-builders';
import { createStore } from '../create-store';
import { saveActualLine } from '../jobs/actuals-thunks';
import { deleteJob } from '../jobs/job-thunks';
import { changeJobStatus } from '../jobs/status-thunks';
import { updatePrefs } from '../prefs/prefs-thunks';
import { selectCurrentQuote } from '../quote/quote-selectors';
import { shareQuote } from '../quote/quote-thunks';
import { setReminder } from '../reminders/reminder-thunks';

import { trackEvent } from './track-event';

const TRACK_SCREEN = trackEvent('screenViewed', { screen: '/' });

test('sends an event by default after setup', async () => {
  const { store, services } = await createTestStore();

  store.dispatch(TRACK_SCREEN);

  expect(services.analytics.events).toEqual([{ name: 'screenViewed', props: { screen: '/' } }]);
});

test('sends nothing before the stored preferences have loaded', () => {
  const services = createTestServices();

  createStore(services).dispatch(TRACK_SCREEN);

  expect(services.analytics.events).toEqual([]);
});

test('sends nothing before the first-run notice has been passed', async () => {
  const { store, services } = await createTestStore({ business: null });

  store.dispatch(TRACK_SCREEN);

  expect(services.analytics.events).toEqual([]);
});

test('sends nothing once the toggle is off', async () => {
  const { store, services } = await createTestStore();
  await store.dispatch(updatePrefs({ analyticsEnabled: false }));

  await saveNewJob(store);

  expect(services.analytics.events).toEqual([]);
});

test('sends nothing for a save that failed', async () => {
  const { store, services } = await createTestStore();
  services.storage.failsWrites = true;

  await expect(saveNewJob(store)).rejects.toThrow();

  expect(services.analytics.events).toEqual([]);
});

test('the events of a whole job carry only counts', async () => {
  const { store, services, getDatabase } = await createTestStore({ isPro: true });

  await saveNewJob(store);
  const quote = selectCurrentQuote(store.getState(), getDatabase().jobs['new-job']);
  await store.dispatch(shareQuote('new-job', quote));
  await store.dispatch(changeJobStatus('new-job', 'sent'));
  await store.dispatch(
    setReminder('new-job', { fireAt: '2099-01-01T09:00:00.000Z', message: 'Call' }),
  );
  await store.dispatch(changeJobStatus('new-job', 'accepted'));
  await store.dispatch(saveActualLine('new-job', buildCostLine()));
  await store.dispatch(deleteJob('new-job'));

  expect(services.analytics.events).toEqual([
    { name: 'jobCreated', props: { jobsCount: 1, costLineCount: 4 } },
    { name: 'quoteShared', props: {} },
    { name: 'jobStatusChanged', props: {} },
    { name: 'reminderSet', props: {} },
    { name: 'jobStatusChanged', props: {} },
    { name: 'actualsRecorded', props: { costLineCount: 1 } },
    { name: 'jobDeleted', props: { jobsCount: 0 } },
  ]);
});
