import { buildJobs } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import { setStoreTime } from '../../../tests/support/store-time';
import { updateClient } from '../clients/client-thunks';
import { deleteJob } from '../jobs/job-thunks';
import { setJobDeclined } from '../jobs/status-thunks';
import { startBackgroundSync } from '../start-background-sync';

import { enableNotifications, reconcileNotifications } from './notification-thunks';
import { selectDueReminders } from './reminder-selectors';
import { completeReminder, deleteReminder } from './reminder-thunks';

const FIRST_FIRE_AT = '2027-01-11T09:00:00.000Z';
const HOUR_MS = 60 * 60 * 1000;

/** Sent jobs on the free plan with reminders an hour apart, `job-1` first, already reconciled. */
async function createReconciledStore(jobCount = 1, permission = 'granted') {
  const jobs = buildJobs(jobCount, { status: 'sent' }).map((job, index) => {
    const fireAt = new Date(Date.parse(FIRST_FIRE_AT) + index * HOUR_MS).toISOString();
    return {
      ...job,
      reminders: [{ id: `reminder-${index + 1}`, fireAt, message: '', done: false }],
    };
  });
  const testStore = await createTestStore({ jobs });
  const { notifications } = testStore.services;
  notifications.permission = permission;
  setStoreTime(testStore, '2027-01-10T12:00:00.000Z');
  await testStore.store.dispatch(reconcileNotifications());
  const getScheduledJobIds = () => [...notifications.scheduled.values()].map(({ jobId }) => jobId);
  return { ...testStore, notifications, getScheduledJobIds };
}

test('schedules only the soonest 60 reminders', async () => {
  const { getScheduledJobIds } = await createReconciledStore(61);

  expect(getScheduledJobIds()).toEqual(buildJobs(60).map(({ id }) => id));
});

test('schedules the 61st reminder once the first is due', async () => {
  const testStore = await createReconciledStore(61);
  setStoreTime(testStore, FIRST_FIRE_AT);

  await testStore.store.dispatch(reconcileNotifications());

  expect(testStore.getScheduledJobIds()).toContain('job-61');
});

test('keeps the undelivered notification of a due reminder', async () => {
  const testStore = await createReconciledStore();
  setStoreTime(testStore, FIRST_FIRE_AT);

  await testStore.store.dispatch(reconcileNotifications());

  expect(testStore.getScheduledJobIds()).toEqual(['job-1']);
});

test('keeps the notification of a locked job', async () => {
  const { getScheduledJobIds } = await createReconciledStore(4);

  expect(getScheduledJobIds()).toContain('job-1');
});

test.each([
  ['a declined job', setJobDeclined('job-1', true)],
  ['a deleted job', deleteJob('job-1')],
  ['a reminder that is done', completeReminder('job-1')],
  ['a deleted reminder', deleteReminder('job-1')],
])('cancels the notification of %s', async (_, thunk) => {
  const { store, getScheduledJobIds } = await createReconciledStore();
  await store.dispatch(thunk);

  await store.dispatch(reconcileNotifications());

  expect(getScheduledJobIds()).toEqual([]);
});

test('schedules the notification of a reopened job again', async () => {
  const { store, getScheduledJobIds } = await createReconciledStore();

  for (const isDeclined of [true, false]) {
    await store.dispatch(setJobDeclined('job-1', isDeclined));
    await store.dispatch(reconcileNotifications());
  }

  expect(getScheduledJobIds()).toEqual(['job-1']);
});

test('the background sync renames a notification after its client', async () => {
  const { store, services, notifications } = await createReconciledStore();
  const stopSync = startBackgroundSync(store, services);

  await store.dispatch(updateClient('client-1', { name: 'Quay Cafe', contact: '' }));
  await new Promise((resolve) => setTimeout(resolve));
  stopSync();

  expect(notifications.scheduled.get('reminder-1').title).toBe('Follow up Quay Cafe');
});

test('does not schedule an unchanged notification again', async () => {
  const { store, notifications } = await createReconciledStore();
  const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

  await store.dispatch(reconcileNotifications());

  expect(scheduleNotification).not.toHaveBeenCalled();
});

test('neither prompts nor schedules without permission', async () => {
  const { notifications, getScheduledJobIds } = await createReconciledStore(1, 'undetermined');

  expect(notifications.promptCount).toBe(0);
  expect(getScheduledJobIds()).toEqual([]);
});

test('logs a scheduling failure', async () => {
  const { store, services, notifications } = await createReconciledStore(1, 'denied');
  Object.assign(notifications, { permission: 'granted', failsScheduling: true });

  await store.dispatch(reconcileNotifications());

  expect(services.logger.loggedErrors).toMatchObject([{ operation: 'reconcileNotifications' }]);
});

test('enabling notifications through the prompt schedules the saved reminders', async () => {
  const { store, getScheduledJobIds } = await createReconciledStore(1, 'undetermined');

  await store.dispatch(enableNotifications());

  expect(getScheduledJobIds()).toEqual(['job-1']);
});

test('enabling notifications after a denial opens the system settings', async () => {
  const { store, services } = await createReconciledStore(1, 'denied');

  await store.dispatch(enableNotifications());

  expect(services.application.openSystemSettings).toHaveBeenCalled();
});

test.each([
  ['is not due before its time', 1, '2027-01-11T08:59:59.999Z', false],
  ['is due at its time', 1, FIRST_FIRE_AT, true],
  ['stays due after 7 days', 1, '2027-01-18T09:00:00.001Z', true],
  ['of a locked job is due for 7 days', 4, '2027-01-18T09:00:00.000Z', true],
  ['of a locked job stops being due after 7 days', 4, '2027-01-18T09:00:00.001Z', false],
])('a reminder %s', async (_, jobCount, now, expected) => {
  const testStore = await createReconciledStore(jobCount);

  setStoreTime(testStore, now);

  const dueReminders = selectDueReminders(testStore.store.getState());
  expect(dueReminders.some(({ job }) => job.id === 'job-1')).toBe(expected);
});
