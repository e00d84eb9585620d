import { buildSentJob } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import { setStoreTime } from '../../../tests/support/store-time';
import { selectNotificationPermission } from '../session/session-slice';

import { completeReminder, deleteReminder, setReminder } from './reminder-thunks';

const TOMORROW = { fireAt: '2027-01-11T09:00:00.000Z', message: 'Ask about the tiles' };
const NEXT_WEEK = { fireAt: '2027-01-17T09:00:00.000Z', message: '' };

async function createReminderStore(options) {
  const testStore = await createTestStore({ jobs: [buildSentJob()], isPro: true, ...options });
  setStoreTime(testStore, '2027-01-10T12:00:00.000Z');
  const { notifications } = testStore.services;
  return {
    ...testStore,
    notifications,
    getReminders: () => testStore.getDatabase().jobs['job-1'].reminders,
    getScheduled: () => [...notifications.scheduled.values()],
  };
}

test('the free plan refuses a reminder without asking for permission', async () => {
  const { store, notifications } = await createReminderStore({ isPro: false });

  await expect(store.dispatch(setReminder('job-1', TOMORROW))).rejects.toMatchObject({
    code: 'proRequired',
  });

  expect(notifications.promptCount).toBe(0);
});

test('the first reminder asks for permission', async () => {
  const { store, notifications } = await createReminderStore();

  await store.dispatch(setReminder('job-1', TOMORROW));

  expect(notifications.promptCount).toBe(1);
});

test('schedules a notification that names the client and opens the job', async () => {
  const { store, getScheduled } = await createReminderStore();

  await store.dispatch(setReminder('job-1', TOMORROW));

  expect(getScheduled()).toMatchObject([
    {
      jobId: 'job-1',
      title: 'Follow up Harbour Bakery',
      body: TOMORROW.message,
      fireAt: TOMORROW.fireAt,
    },
  ]);
});

test('a reminder without a message names the quote', async () => {
  const { store, getScheduled } = await createReminderStore();

  await store.dispatch(setReminder('job-1', NEXT_WEEK));

  expect(getScheduled()).toMatchObject([{ body: 'Q-0001, Refit staff washroom' }]);
});

test('saves the reminder and records the denial when permission is denied', async () => {
  const { store, notifications, getReminders } = await createReminderStore();
  notifications.promptResponse = 'denied';

  await store.dispatch(setReminder('job-1', TOMORROW));

  expect(getReminders()).toMatchObject([TOMORROW]);
  expect(selectNotificationPermission(store.getState())).toBe('denied');
});

test('a second reminder replaces the pending one and its notification', async () => {
  const { store, getReminders, getScheduled } = await createReminderStore();
  await store.dispatch(setReminder('job-1', TOMORROW));

  await store.dispatch(setReminder('job-1', NEXT_WEEK));

  expect(getReminders()).toMatchObject([NEXT_WEEK]);
  expect(getScheduled()).toMatchObject([{ fireAt: NEXT_WEEK.fireAt }]);
});

test('a scheduling failure changes nothing', async () => {
  const { store, notifications, getReminders } = await createReminderStore();
  await store.dispatch(setReminder('job-1', TOMORROW));
  notifications.failsScheduling = true;

  await expect(store.dispatch(setReminder('job-1', NEXT_WEEK))).rejects.toMatchObject({
    code: 'notificationFailed',
  });

  expect(getReminders()).toMatchObject([TOMORROW]);
});

test('a failed write of a new reminder leaves no notification', async () => {
  const { store, services, getScheduled } = await createReminderStore();
  services.storage.failsWrites = true;

  await expect(store.dispatch(setReminder('job-1', TOMORROW))).rejects.toMatchObject({
    code: 'storageWriteFailed',
  });

  expect(getScheduled()).toEqual([]);
});

test('a failed write of an edit restores the earlier notification', async () => {
  const { store, services, getScheduled } = await createReminderStore();
  await store.dispatch(setReminder('job-1', TOMORROW));
  services.storage.failsWrites = true;

  await expect(store.dispatch(setReminder('job-1', NEXT_WEEK))).rejects.toThrow();

  expect(getScheduled()).toMatchObject([{ fireAt: TOMORROW.fireAt }]);
});

test('a failed write of a postponed due reminder leaves no notification', async () => {
  const testStore = await createReminderStore();
  const { store, services, getScheduled } = testStore;
  await store.dispatch(setReminder('job-1', TOMORROW));
  setStoreTime(testStore, '2027-01-12T12:00:00.000Z');
  services.storage.failsWrites = true;

  await expect(store.dispatch(setReminder('job-1', NEXT_WEEK))).rejects.toThrow();

  expect(getScheduled()).toEqual([]);
});

test('a new reminder keeps the one that is done', async () => {
  const { store, getReminders } = await createReminderStore();
  await store.dispatch(setReminder('job-1', TOMORROW));
  await store.dispatch(completeReminder('job-1'));

  await store.dispatch(setReminder('job-1', NEXT_WEEK));

  expect(getReminders()).toMatchObject([{ done: true }, { done: false }]);
});

test('deletes the pending reminder', async () => {
  const { store, getReminders } = await createReminderStore();
  await store.dispatch(setReminder('job-1', TOMORROW));

  await store.dispatch(deleteReminder('job-1'));

  expect(getReminders()).toEqual([]);
});
